paths:
  /organizations/{orgId}/medical-notes/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveMedicalNote
      summary: Create or edit a medical note
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MedicalNoteInput' } } }
      responses:
        '200':
          description: The stored note.
          content: { application/json: { schema: { $ref: '#/components/schemas/MedicalNote' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteMedicalNote
      summary: Delete a medical note
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['medicalNote:read', 'medicalNote:write'] }
    FeedRecords:
      properties:
        # No x-search-fields: the app uses the first of them as a record's name, for example in a task's link.
        medicalNote:
          type: array
          items: { $ref: '#/components/schemas/MedicalNote' }
          x-indexed-fields: [personId]
    MedicalNoteFields:
      type: object
      description: Only its author, and the physicians who were granted it, read a note and its files.
      required: [personId, notedAt, text]
      properties:
        personId: { $ref: '#/components/schemas/Id' }
        notedAt: { $ref: '#/components/schemas/CalendarDate' }
        text: { $ref: '#/components/schemas/LongText' }
        fileUrls: { type: array, maxItems: 20, uniqueItems: true, items: { $ref: '#/components/schemas/FileUrl' } }
    MedicalNoteInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/MedicalNoteFields']
    MedicalNote:
      type: object
      required: [fileUrls]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/MedicalNoteFields'
