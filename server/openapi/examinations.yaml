paths:
  /organizations/{orgId}/examinations/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveExamination
      summary: Create or edit a health examination
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ExaminationInput' } } }
      responses:
        '200':
          description: The stored examination.
          content: { application/json: { schema: { $ref: '#/components/schemas/Examination' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteExamination
      summary: Delete a health examination
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['examination:read', 'examination:write'] }
    ErrorCode: { enum: [examination_in_future, next_examination_too_early] }
    FeedRecords:
      properties:
        examination:
          type: array
          items: { $ref: '#/components/schemas/Examination' }
          x-indexed-fields: [personId]
    ExaminationFields:
      type: object
      description: What the employer may know. Findings belong in a MedicalNote.
      required: [personId, kind, examinedAt, result, nextDueAt]
      properties:
        personId: { $ref: '#/components/schemas/Id' }
        kind: { type: string, enum: [preEmployment, periodic, returnToWork] }
        examinedAt: { $ref: '#/components/schemas/CalendarDate' }
        result: { type: string, enum: [fit, fitWithRestrictions, unfit] }
        restrictions:
          type: [string, 'null']
          maxLength: 2000
          description: Required for the result `fitWithRestrictions`, and stored as null for any other.
        nextDueAt: { $ref: '#/components/schemas/CalendarDate' }
    ExaminationInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/ExaminationFields']
    Examination:
      type: object
      required: [restrictions]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/ExaminationFields'
