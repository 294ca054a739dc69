paths:
  /organizations/{orgId}/audits/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveAudit
      summary: Create or edit an audit, with the actions that it raises
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AuditInput' } } }
      responses:
        '200':
          description: The stored audit.
          content: { application/json: { schema: { $ref: '#/components/schemas/Audit' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAudit
      summary: Delete an audit
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission:
      enum:
        - 'safetyAudit:read'
        - 'safetyAudit:readOwn'
        - 'safetyAudit:write'
        - 'hazmatAudit:read'
        - 'hazmatAudit:readOwn'
        - 'hazmatAudit:write'
    ErrorCode: { enum: [too_many_audit_photos] }
    FeedRecords:
      properties:
        audit:
          type: array
          items: { $ref: '#/components/schemas/Audit' }
          x-search-fields: [title, findings]
          x-indexed-fields: [date]
    AuditQuestion:
      type: object
      additionalProperties: false
      required: [text, answer]
      properties:
        text: { $ref: '#/components/schemas/QuestionText' }
        answer: { type: string, enum: [pass, fail, notApplicable] }
        note: { type: [string, 'null'], maxLength: 2000 }
        photoUrls: { $ref: '#/components/schemas/PhotoUrls' }
        actionId: { $ref: '#/components/schemas/NullableId' }
    AuditSection:
      type: object
      additionalProperties: false
      required: [title, questions]
      properties:
        title: { $ref: '#/components/schemas/ShortText' }
        questions: { type: array, minItems: 1, maxItems: 50, items: { $ref: '#/components/schemas/AuditQuestion' } }
    AuditFields:
      type: object
      required: [module, date, result]
      properties:
        module: { $ref: '#/components/schemas/ServiceModule' }
        title: { $ref: '#/components/schemas/NullableShortText' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        checklistId: { $ref: '#/components/schemas/NullableId' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        result: { type: string, enum: [pass, findings], description: Stored as `findings` if any answer is `fail`. }
        findings: { $ref: '#/components/schemas/NullableLongText' }
        nextDueAt: { $ref: '#/components/schemas/NullableCalendarDate' }
        sections:
          type: array
          description: The audit's own copy of the checklist's questions. Empty for a quick result.
          maxItems: 20
          items: { $ref: '#/components/schemas/AuditSection' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        photoUrls: { $ref: '#/components/schemas/PhotoUrls' }
    AuditSubmission:
      type: object
      allOf:
        - $ref: '#/components/schemas/AuditFields'
        - type: object
          properties:
            actions:
              type: array
              description: Actions to create with the audit as their source. A question names its own in `actionId`.
              maxItems: 200
              items: { $ref: '#/components/schemas/NewAction' }
    AuditInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/AuditSubmission']
    Audit:
      type: object
      required: [title, unitId, checklistId, findings, nextDueAt, sections, lat, lng, photoUrls]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/AuditFields'
        - type: object
          required: [score, isLatest]
          properties:
            score:
              type: [integer, 'null']
              description: The percentage of passes among passes and fails, rounded down. Null if there are neither.
            isLatest:
              type: boolean
              description: Whether it is the newest audit of its module, unit and checklist. Only that one falls due.
