paths:
  /organizations/{orgId}/medical-notes/{id}:
    parameters: &noteParameters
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
  /organizations/{orgId}/medical-notes/{id}/review:
    parameters: *noteParameters
    post:
      operationId: reviewMedicalNote
      summary: Redact or keep texts of a medical note that a completed deletion request matched
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MedicalReviewInput' } } }
      responses:
        '200':
          description: The reviewed note.
          content: { application/json: { schema: { $ref: '#/components/schemas/MedicalNote' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ErrorCode: { enum: [review_outdated] }
    NotificationCategory: { enum: [medicalReview] }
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
      description: A note and its files are read by its author and its grantees, until they cease to be active physicians.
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
        - type: object
          properties:
            pendingRedactions:
              type: [array, 'null']
              items: { type: string }
              description: Texts in the note, its history or its file names that a deletion request matched, until reviewed.
    MedicalReviewInput:
      type: object
      description: Each text is one of the note's `pendingRedactions`. Those that neither list holds stay pending.
      additionalProperties: false
      required: [redactedTexts, keptTexts]
      properties:
        redactedTexts: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/LongText' } }
        keptTexts: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/LongText' } }
