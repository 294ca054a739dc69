paths:
  /organizations/{orgId}/actions/{id}:
    parameters: &writeParameters
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveAction
      summary: Create or edit an action
      description: The module and the source are set on creation. A verified action cannot be edited.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ActionInput' } } }
      responses: &actionResponses
        '200': { $ref: '#/components/responses/Action' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAction
      summary: Delete an action that is neither verified nor the only one of a high risk
      responses: &deletionResponses
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/actions/{id}/start:
    parameters: *writeParameters
    post:
      operationId: startAction
      summary: Move an open action to inProgress
      responses: *actionResponses
  /organizations/{orgId}/actions/{id}/complete:
    parameters: *writeParameters
    post:
      operationId: completeAction
      summary: Move an open or inProgress action to done, with optional evidence
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/components/schemas/ActionCompletion' } } }
      responses: *actionResponses
  /organizations/{orgId}/actions/{id}/verify:
    parameters: *writeParameters
    post:
      operationId: verifyAction
      summary: Move a done action to verified
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/components/schemas/ActionVerification' } } }
      responses: *actionResponses
  /organizations/{orgId}/actions/{id}/return:
    parameters: *writeParameters
    post:
      operationId: returnAction
      summary: Move a done action back to inProgress, with a reason
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ActionReturn' } } }
      responses: *actionResponses
  /organizations/{orgId}/action-comments/{id}:
    parameters: *writeParameters
    put:
      operationId: saveActionComment
      summary: Comment on an action, or edit one's own comment
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ActionCommentInput' } } }
      responses:
        '200':
          description: The stored comment.
          content: { application/json: { schema: { $ref: '#/components/schemas/ActionComment' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteActionComment
      summary: Delete one's own comment on an action that is not verified
      responses: *deletionResponses
  /organizations/{orgId}/exports/actions:
    parameters: [$ref: '#/components/parameters/OrgId']
    get:
      operationId: exportActions
      summary: Download one module's action register
      parameters:
        - $ref: '#/components/parameters/Language'
        - name: module
          in: query
          description: '`safety` by default.'
          schema: { $ref: '#/components/schemas/ServiceModule' }
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Action:
      description: The stored action.
      content: { application/json: { schema: { $ref: '#/components/schemas/Action' } } }
  schemas:
    Permission:
      enum:
        - 'safetyAction:read'
        - 'safetyAction:readOwn'
        - 'safetyAction:write'
        - 'hazmatAction:read'
        - 'hazmatAction:readOwn'
        - 'hazmatAction:write'
        - 'action:verify'
    ErrorCode: { enum: [action_not_open, action_not_active, action_not_done, action_returned, action_verified] }
    NotificationCategory: { enum: [action] }
    FeedRecords:
      properties:
        action:
          type: array
          items: { $ref: '#/components/schemas/Action' }
          x-search-fields: [description]
          x-indexed-fields: [sourceId, [ownerUserId, status, dueAt], [module, status, closedAt, dueAt, ownerUserId]]
        actionComment:
          type: array
          items: { $ref: '#/components/schemas/ActionComment' }
          x-indexed-fields: [actionId]
    ActionStatus: { type: string, enum: [open, inProgress, done, verified] }
    ActionSourceType:
      type: [string, 'null']
      enum: [riskItem, audit, incident, measurement, workplaceAnalysis, visit, drill, null]
    ActionPlan:
      type: object
      required: [description, ownerUserId, dueAt]
      properties:
        description: { $ref: '#/components/schemas/LongText' }
        ownerUserId: { $ref: '#/components/schemas/Id' }
        dueAt: { $ref: '#/components/schemas/CalendarDate' }
        priority: { type: string, enum: [low, medium, high] }
        kind: { type: string, enum: [corrective, preventive] }
    NewAction:
      type: object
      description: An action that is created by the request that saves its source.
      unevaluatedProperties: false
      allOf:
        - { type: object, required: [id], properties: { id: { $ref: '#/components/schemas/Id' } } }
        - $ref: '#/components/schemas/ActionPlan'
    ActionContext:
      type: object
      required: [module]
      properties:
        module: { $ref: '#/components/schemas/ServiceModule' }
        sourceType: { $ref: '#/components/schemas/ActionSourceType' }
        sourceId: { $ref: '#/components/schemas/NullableId' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        photoUrls: { $ref: '#/components/schemas/PhotoUrls' }
    ActionFields:
      allOf: [$ref: '#/components/schemas/ActionPlan', $ref: '#/components/schemas/ActionContext']
    ActionInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/ActionFields']
    Action:
      type: object
      required: [priority, kind, sourceType, sourceId, unitId, photoUrls]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/ActionPlan'
        - $ref: '#/components/schemas/ActionContext'
        - type: object
          required: [status, completedAt, closedAt]
          properties:
            status: { $ref: '#/components/schemas/ActionStatus' }
            completedAt: { $ref: '#/components/schemas/NullableCalendarDate' }
            closedAt: { $ref: '#/components/schemas/NullableCalendarDate' }
            returnCount: { type: integer, description: Incremented by each return. 0 if absent. }
    ActionCommentContent:
      type: object
      properties:
        text: { $ref: '#/components/schemas/NullableLongText' }
        photoUrls: { $ref: '#/components/schemas/PhotoUrls' }
    ActionCompletion:
      type: object
      description: Text or photos are stored as a comment of kind evidence, under `commentId` if given.
      unevaluatedProperties: false
      allOf:
        - type: object
          properties:
            commentId: { $ref: '#/components/schemas/Id' }
            completedAt: { $ref: '#/components/schemas/CalendarDate', description: Today if absent or in the future. }
            returnCount:
              type: integer
              minimum: 0
              description: >-
                The action's `returnCount` as the client knew it. A value below the stored one is refused with
                `action_returned`. Not checked if absent.
        - $ref: '#/components/schemas/ActionCommentContent'
    ActionVerification:
      type: object
      additionalProperties: false
      properties:
        closedAt:
          $ref: '#/components/schemas/CalendarDate'
          description: Today if absent, in the future or before the action's `completedAt`.
    ActionReturn:
      type: object
      description: The reason is stored as a comment of kind returnReason, under `commentId` if given.
      additionalProperties: false
      required: [reason]
      properties:
        commentId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/LongText' }
    ActionCommentInput:
      type: object
      unevaluatedProperties: false
      allOf:
        - $ref: '#/components/schemas/EditMetadata'
        - { type: object, required: [actionId], properties: { actionId: { $ref: '#/components/schemas/Id' } } }
        - $ref: '#/components/schemas/ActionCommentContent'
    ActionComment:
      type: object
      required: [text, photoUrls]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/ActionCommentContent'
        - type: object
          required: [actionId, kind]
          properties:
            actionId: { $ref: '#/components/schemas/Id' }
            kind: { type: string, enum: [comment, evidence, returnReason] }
