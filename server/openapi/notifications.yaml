components:
  schemas:
    FeedRecords:
      properties:
        notification:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
          x-search-fields: [title, body]
          x-indexed-fields: [createdAt, readAt]
    NotificationCategory: { type: string, enum: [assignment, overwrittenEdit] }
    Notification:
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - type: object
          required: [userId, category, title, body, linkType, linkId, readAt]
          properties:
            userId: { $ref: '#/components/schemas/Id' }
            category: { $ref: '#/components/schemas/NotificationCategory' }
            title: { type: string }
            body: { type: string }
            linkType: { type: string }
            linkId: { $ref: '#/components/schemas/Id' }
            readAt: { $ref: '#/components/schemas/NullableInstant' }
