paths:
  /organizations/{orgId}/audit-events:
    parameters: [$ref: '#/components/parameters/OrgId']
    get:
      operationId: listAuditEvents
      summary: Get a page of the audit log, newest first
      parameters:
        - $ref: '#/components/parameters/BeforeEventId'
        - { name: actorId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: recordType, in: query, schema: { type: string, pattern: '^[A-Za-z]{1,50}$' } }
        - { name: action, in: query, schema: { type: string, pattern: '^[A-Za-z]{1,50}$' } }
        - name: lastDate
          in: query
          description: Leaves out events after this day of the organization's time zone.
          schema: { $ref: '#/components/schemas/CalendarDate' }
      responses:
        '200': { $ref: '#/components/responses/AuditEventPage' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/audit-events/{recordType}/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - { name: recordType, in: path, required: true, schema: { type: string, pattern: '^[A-Za-z]{1,50}$' } }
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listRecordHistory
      summary: Get a page of the events of one record that the member may read, newest first
      parameters: [$ref: '#/components/parameters/BeforeEventId']
      responses:
        '200': { $ref: '#/components/responses/AuditEventPage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    BeforeEventId:
      name: beforeId
      in: query
      description: The previous page's `nextBeforeId`.
      schema: { type: integer, minimum: 1, maximum: 9007199254740991 }
  responses:
    AuditEventPage:
      description: Up to 50 events.
      content: { application/json: { schema: { $ref: '#/components/schemas/AuditEventPage' } } }
  schemas:
    Permission: { enum: ['auditLog:read'] }
    AuditEventPage:
      type: object
      required: [events, nextBeforeId]
      properties:
        events: { type: array, items: { $ref: '#/components/schemas/AuditEvent' } }
        nextBeforeId: { type: [integer, 'null'], description: Null on the last page. }
    AuditEvent:
      type: object
      required: [id, actorId, action, recordType, recordId, recordTitle, changes, createdAt]
      properties:
        id: { type: integer }
        actorId: { $ref: '#/components/schemas/Id' }
        action: { type: string, description: '`create`, `update`, `delete`, `discardEdit`, or a command name.' }
        recordType: { type: string }
        recordId: { type: [string, 'null'], description: Null if the record is deleted or hidden from the reader. }
        recordTitle: { type: [string, 'null'], description: Null if the record is hidden from the reader. }
        changes: { type: array, items: { $ref: '#/components/schemas/AuditFieldChange' } }
        createdAt: { type: string, format: date-time }
    AuditFieldChange:
      type: object
      description: '`from` and `to` are absent while the field is null in the record as the reader sees it.'
      required: [field]
      properties:
        field: { type: string }
        from: {}
        to: {}
