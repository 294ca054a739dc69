paths:
  /organizations/{orgId}/deletion-requests/{id}:
    parameters: &requestParameters
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveDeletionRequest
      summary: File one's own deletion request or, as an admin, log or correct anyone's
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeletionRequestInput' } } }
      responses: &requestResponses
        '200':
          description: The stored request.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeletionRequest' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/deletion-requests/{id}/withdraw:
    parameters: *requestParameters
    post:
      operationId: withdrawDeletionRequest
      summary: Withdraw a pending request
      responses: *requestResponses
  /organizations/{orgId}/deletion-requests/{id}/decline:
    parameters: *requestParameters
    post:
      operationId: declineDeletionRequest
      summary: Decline a pending request, and mail the reason
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
      responses: *requestResponses
  /organizations/{orgId}/deletion-requests/{id}/complete:
    parameters: *requestParameters
    post:
      operationId: completeDeletionRequest
      summary: Delete, anonymize and redact what the preview listed, and mail the result
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ErasureInput' } } }
      responses: *requestResponses
  /organizations/{orgId}/deletion-requests/{id}/preview:
    parameters: [$ref: '#/components/parameters/OrgId', $ref: '#/components/parameters/Id']
    get:
      operationId: getErasurePreview
      summary: List what completing a pending request would change
      parameters:
        - name: includedIds
          in: query
          description: Comma-separated ids of the unlinked profiles that the admin identifies as the subject.
          allowReserved: true
          schema: { type: string, maxLength: 3700, pattern: '^[0-9a-f,-]+$' }
      responses:
        '200':
          description: The preview.
          content: { application/json: { schema: { $ref: '#/components/schemas/ErasurePreview' } } }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['deletionRequest:manage'] }
    ErrorCode:
      { enum: [deletion_pending, deletion_closed, own_deletion, preview_outdated, record_redacted, received_in_future] }
    NotificationCategory: { enum: [deletionRequest] }
    Regulations:
      required: [privacy]
      properties:
        privacy:
          type: object
          required: [responseDays, healthRetentionYears, socialSecurityRetentionYears]
          properties:
            responseDays: { type: integer, description: From the receipt of a deletion request. }
            healthRetentionYears: { type: integer, description: From the termination date. }
            socialSecurityRetentionYears: { type: integer, description: From the start of the year after termination. }
    FeedRecords:
      properties:
        deletionRequest:
          type: array
          items: { $ref: '#/components/schemas/DeletionRequest' }
          x-search-fields: [subjectName]
        erasure:
          type: array
          description: One per completed request. A client that receives one deletes its cached responses and unused files.
          items: { $ref: '#/components/schemas/RecordMetadata' }
    DeletionRequestFields:
      type: object
      description: From a member who is not an admin, only `note` is stored beside their own `subjectId`.
      required: [subjectType]
      properties:
        subjectType: { type: string, enum: [member, person, candidate, other] }
        subjectId: { $ref: '#/components/schemas/NullableId' }
        subjectName:
          { type: [string, 'null'], maxLength: 200, description: 'Required for `other`, and derived otherwise.' }
        nationalId: { type: [string, 'null'], pattern: '^\d{11}$' }
        phone: { $ref: '#/components/schemas/NullablePhone' }
        email: { $ref: '#/components/schemas/NullableEmail' }
        note: { $ref: '#/components/schemas/NullableLongText' }
        receivedAt: { $ref: '#/components/schemas/CalendarDate' }
    DeletionRequestInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/DeletionRequestFields']
    DeletionRequest:
      type: object
      required: [subjectId, nationalId, phone, email, note, receivedAt]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/DeletionRequestFields'
        - type: object
          required: [subjectName, dueAt, status, refusalReason, closedAt]
          properties:
            subjectName: { type: string }
            dueAt: { $ref: '#/components/schemas/CalendarDate' }
            status: { type: string, enum: [pending, completed, declined, withdrawn] }
            refusalReason: { type: [string, 'null'] }
            closedAt: { $ref: '#/components/schemas/NullableInstant' }
    ErasureInput:
      type: object
      additionalProperties: false
      required: [previewHash, includedIds, keptKeys]
      properties:
        previewHash: { type: string, pattern: '^[0-9a-f]{64}$' }
        includedIds: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/Id' } }
        keptKeys:
          type: array
          description: The keys of the mentions that refer to someone else. Every other mention is redacted.
          maxItems: 10000
          items: { type: string, maxLength: 100 }
    ErasureProfile:
      type: object
      description: A membership, personnel file or candidate that is, or may be, the subject's.
      required: [type, id, name, email, isDeleted, isLinked]
      properties:
        type: { type: string, enum: [member, person, candidate] }
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        email: { type: [string, 'null'] }
        isDeleted: { type: boolean, description: Only its audit events remain. }
        isLinked: { type: boolean, description: 'If false, it is erased only when `includedIds` lists it.' }
    ErasureCounts:
      type: array
      items:
        type: object
        required: [recordType, count]
        properties: { recordType: { type: string }, count: { type: integer } }
    ErasureMention:
      type: object
      description: A record that is not the subject's, and whose text, history or file names identify them.
      required: [key, recordType, title, createdAt, excerpts, isSuggested]
      properties:
        key: { type: string }
        recordType: { type: string }
        title: { type: [string, 'null'], description: 'Like `createdAt`, null if the record is deleted or hidden.' }
        createdAt: { $ref: '#/components/schemas/NullableInstant' }
        excerpts: { type: array, items: { type: string }, description: Empty if the admin may not read the record. }
        isSuggested: { type: boolean, description: False if it may refer to a namesake. }
    RetentionPeriod:
      type: object
      required: [kind, endsAt]
      properties:
        kind: { type: string, enum: [health, socialSecurity] }
        endsAt: { type: [string, 'null'], format: date, description: Null until the employment has an end date. }
    ErasurePreview:
      type: object
      required: [hash, blocker, resultEmail, profiles, deleted, anonymized, fileCount, mentions, retentionPeriods]
      properties:
        hash: { type: string, description: Completion is refused once the profiles or mentions differ from these. }
        blocker: { type: [string, 'null'], enum: [last_admin, own_deletion, null] }
        resultEmail: { type: [string, 'null'] }
        profiles: { type: array, items: { $ref: '#/components/schemas/ErasureProfile' } }
        deleted: { $ref: '#/components/schemas/ErasureCounts' }
        anonymized: { $ref: '#/components/schemas/ErasureCounts' }
        fileCount: { type: integer, description: 'Like `deleted`, it leaves out medical notes.' }
        mentions: { type: array, items: { $ref: '#/components/schemas/ErasureMention' } }
        retentionPeriods: { type: array, items: { $ref: '#/components/schemas/RetentionPeriod' } }
