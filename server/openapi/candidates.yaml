paths:
  /organizations/{orgId}/candidates/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveCandidate
      summary: Create or edit a candidate
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CandidateInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Candidate' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCandidate
      summary: Delete a candidate who has no applications
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Candidate:
      description: The stored candidate.
      content: { application/json: { schema: { $ref: '#/components/schemas/Candidate' } } }
  schemas:
    FeedRecords:
      properties:
        candidate:
          type: array
          items: { $ref: '#/components/schemas/Candidate' }
          x-search-fields: [fullName, email, phone, notes]
    CandidateFields:
      type: object
      required: [fullName]
      properties:
        fullName: { $ref: '#/components/schemas/ShortText' }
        email: { $ref: '#/components/schemas/NullableEmail' }
        phone: { $ref: '#/components/schemas/NullablePhone' }
        cvUrl: { $ref: '#/components/schemas/NullableFileUrl' }
        notes: { $ref: '#/components/schemas/NullableLongText' }
        unitId: { $ref: '#/components/schemas/NullableId' }
    CandidateInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/CandidateFields']
    Candidate:
      type: object
      required: [email, phone, cvUrl, notes, unitId]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/CandidateFields'
