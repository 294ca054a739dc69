paths:
  /organizations/{orgId}/tasks/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveTask
      summary: Create or edit a task
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Task' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTask
      summary: Delete a task
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/tasks/{id}/complete:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
    post:
      operationId: completeTask
      summary: Mark a task as done. A done task stays as it is
      responses:
        '200': { $ref: '#/components/responses/Task' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/tasks/{id}/reopen:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
    post:
      operationId: reopenTask
      summary: Mark a task as open. An open task stays as it is
      responses:
        '200': { $ref: '#/components/responses/Task' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Task:
      description: The stored task.
      content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
  schemas:
    Permission: { enum: ['task:readAll', 'task:write'] }
    FeedRecords:
      properties:
        task:
          type: array
          items: { $ref: '#/components/schemas/Task' }
          x-search-fields: [title, notes]
          x-indexed-fields: [dueAt, linkId, [status, dueAt, assigneeId], [status, completedAt]]
    TaskFields:
      type: object
      required: [title, assigneeId, dueAt]
      properties:
        title: { $ref: '#/components/schemas/ShortText' }
        assigneeId: { $ref: '#/components/schemas/Id' }
        dueAt: { $ref: '#/components/schemas/Instant' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        notes: { $ref: '#/components/schemas/NullableLongText' }
        linkType: { type: [string, 'null'], pattern: '^[A-Za-z]{1,50}$', description: A record type of the feed. }
        linkId: { $ref: '#/components/schemas/NullableId' }
    TaskInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/TaskFields']
    Task:
      type: object
      required: [unitId, notes, linkType, linkId]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/TaskFields'
        - type: object
          required: [status, completedAt, completedBy]
          properties:
            status: { type: string, enum: [open, done] }
            completedAt: { $ref: '#/components/schemas/NullableInstant' }
            completedBy: { $ref: '#/components/schemas/NullableId' }
