paths:
  /organizations/{orgId}/qualifications/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveQualification
      summary: Create or edit a person's qualification
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/QualificationInput' } } }
      responses:
        '200':
          description: The stored qualification.
          content: { application/json: { schema: { $ref: '#/components/schemas/Qualification' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteQualification
      summary: Delete a qualification
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['qualification:read', 'qualification:write'] }
    FeedRecords:
      properties:
        qualification:
          type: array
          items: { $ref: '#/components/schemas/Qualification' }
          x-search-fields: [kind, number]
          x-indexed-fields: [personId, expiresAt]
    QualificationFields:
      type: object
      required: [personId, kind]
      properties:
        personId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/ShortText' }
        number: { $ref: '#/components/schemas/NullableShortText' }
        expiresAt: { $ref: '#/components/schemas/NullableCalendarDate' }
    QualificationInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/QualificationFields']
    Qualification:
      type: object
      required: [number, expiresAt]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/QualificationFields'
        - type: object
          required: [isSuperseded]
          properties:
            isSuperseded: { type: boolean, description: The person holds one of the same kind that lasts longer. }
