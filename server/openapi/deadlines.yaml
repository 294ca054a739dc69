components:
  schemas:
    NotificationCategory: { enum: [reminder] }
    FeedRecords:
      properties:
        deadline:
          type: array
          items: { $ref: '#/components/schemas/Deadline' }
          x-search-fields: [title]
          x-indexed-fields: [dueDate]
    Reminder:
      type: object
      required: [id, dayOffset, remindAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
          description: Also the id of the notification that the server sends for it.
        dayOffset: { type: integer, description: Calendar days before the due date. }
        remindAt: { type: string, format: date-time }
    Deadline:
      description: An open date of the linked record. It is visible to exactly the readers of that record.
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - type: object
          required: [kind, label, title, linkType, linkId, unitId, dueDate, dueAt, reminders]
          properties:
            kind: { type: string }
            label: { type: object, required: [en, tr], properties: { en: { type: string }, tr: { type: string } } }
            title: { type: string }
            linkType: { type: string }
            linkId: { $ref: '#/components/schemas/Id' }
            unitId: { $ref: '#/components/schemas/NullableId' }
            dueDate: { type: string, format: date, description: In the organization's time zone. }
            dueAt: { type: [string, 'null'], format: date-time, description: Null for a deadline with no time of day. }
            reminders:
              type: array
              description: Empty unless the reader is their recipient.
              items: { $ref: '#/components/schemas/Reminder' }
