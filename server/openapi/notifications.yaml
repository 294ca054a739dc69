paths:
  /organizations/{orgId}/notifications/{id}/mark-read:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
    post:
      operationId: markNotificationRead
      summary: Mark one of the member's notifications as read
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/notifications/mark-all-read:
    parameters: [$ref: '#/components/parameters/OrgId', $ref: '#/components/parameters/IdempotencyKey']
    post:
      operationId: markAllNotificationsRead
      summary: Mark the member's notifications as read
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MarkAllReadInput' } } }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/notification-settings/set-category:
    parameters: [$ref: '#/components/parameters/OrgId', $ref: '#/components/parameters/IdempotencyKey']
    post:
      operationId: setNotificationCategory
      summary: Enable or mute one category of the member's notifications
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationCategoryInput' } } }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    FeedRecords:
      properties:
        notification:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
          x-search-fields: [title, body]
          x-indexed-fields: [createdAt, readAt]
        notificationSetting: { type: array, items: { $ref: '#/components/schemas/NotificationSetting' } }
    NotificationCategory: { type: string, enum: [assignment, overwrittenEdit] }
    Notification:
      description: Visible to its recipient, for as long as they may read the linked record.
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - type: object
          required: [userId, category, title, body, linkType, linkId, readAt, fieldChanges]
          properties:
            userId: { $ref: '#/components/schemas/Id' }
            category: { $ref: '#/components/schemas/NotificationCategory' }
            title: { type: string }
            body: { type: string }
            linkType: { type: string }
            linkId: { $ref: '#/components/schemas/Id' }
            readAt: { $ref: '#/components/schemas/NullableInstant' }
            fieldChanges:
              type: object
              description: By field of an overwritten edit, the recipient's value and the value that replaced it.
              additionalProperties: { type: object, required: [from, to], properties: { from: {}, to: {} } }
    NotificationSetting:
      description: Its id is the user's id.
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - type: object
          required: [mutedCategories]
          properties:
            mutedCategories: { type: array, items: { $ref: '#/components/schemas/NotificationCategory' } }
    MarkAllReadInput:
      type: object
      additionalProperties: false
      required: [createdThrough]
      properties:
        createdThrough:
          $ref: '#/components/schemas/Instant'
          description: The creation time of the newest notification that the user saw. Later ones stay unread.
    NotificationCategoryInput:
      type: object
      additionalProperties: false
      required: [category, isEnabled]
      properties:
        category: { $ref: '#/components/schemas/NotificationCategory' }
        isEnabled: { type: boolean }
