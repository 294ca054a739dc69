paths:
  /organizations/{orgId}/incidents/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveIncident
      summary: Create or edit an incident
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/IncidentInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Incident' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteIncident
      summary: Delete an incident
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/incidents/{id}/investigate:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: investigateIncident
      summary: Record or correct the investigation
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvestigationInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Incident' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/incidents/{id}/record-sgk-notice:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: recordSgkNotice
      summary: Record or correct the reference of an accident's SGK notice
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SgkNoticeInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Incident' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/incidents/{id}/close:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: closeIncident
      summary: Close an incident
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/components/schemas/IncidentClosure' } } }
      responses:
        '200': { $ref: '#/components/responses/Incident' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/incidents/{id}/reopen:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: reopenIncident
      summary: Reopen a closed incident
      responses:
        '200': { $ref: '#/components/responses/Incident' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/exports/incidents:
    parameters: [$ref: '#/components/parameters/OrgId']
    get:
      operationId: exportIncidents
      summary: Export the register of the incidents that the member may read
      parameters: [$ref: '#/components/parameters/Language']
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Incident:
      description: The stored incident.
      content: { application/json: { schema: { $ref: '#/components/schemas/Incident' } } }
  schemas:
    Permission:
      enum:
        - 'incident:read'
        - 'incident:readOwn'
        - 'incident:readAccidents'
        - 'incident:write'
        - 'incident:investigate'
        - 'incident:recordSgkNotice'
    ErrorCode:
      enum:
        - incident_closed
        - incident_not_closed
        - incident_not_open
        - incident_not_accident
        - investigation_required
        - sgk_reference_required
        - notice_before_accident
        - accident_after_notice
    NotificationCategory: { enum: [incident] }
    FeedRecords:
      properties:
        incident:
          type: array
          items: { $ref: '#/components/schemas/Incident' }
          x-search-fields: [description]
          x-indexed-fields: [occurredAt, type, status]
    IncidentFields:
      type: object
      required: [type, occurredAt, description]
      properties:
        type: { type: string, enum: [nearMiss, accident] }
        description: { $ref: '#/components/schemas/LongText' }
        occurredAt: { $ref: '#/components/schemas/Instant' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        photoUrls: { $ref: '#/components/schemas/PhotoUrls' }
        lostDays: { type: integer, minimum: 0, maximum: 7500 }
        isFatal: { type: boolean }
        incapacityDegree: { type: number, minimum: 0, maximum: 100, description: 'Permanent incapacity, in percent.' }
        personId: { $ref: '#/components/schemas/NullableId' }
        injury: { $ref: '#/components/schemas/NullableShortText' }
        witnesses: { type: [string, 'null'], maxLength: 2000 }
    IncidentInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/IncidentFields']
    Incident:
      type: object
      required: [unitId, lat, lng, photoUrls, lostDays, isFatal, incapacityDegree, personId, injury, witnesses]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/IncidentFields'
        - type: object
          required:
            - status
            - rootCause
            - rootCauseCategory
            - investigationNotes
            - investigatedBy
            - closedAt
            - sgkDueAt
            - sgkReference
            - sgkReportedAt
          properties:
            status: { type: string, enum: [open, investigated, closed] }
            rootCause: { $ref: '#/components/schemas/NullableLongText' }
            rootCauseCategory: { oneOf: [$ref: '#/components/schemas/RootCauseCategory', type: 'null'] }
            investigationNotes: { $ref: '#/components/schemas/NullableLongText' }
            investigatedBy: { $ref: '#/components/schemas/NullableId' }
            closedAt: { $ref: '#/components/schemas/NullableInstant' }
            sgkDueAt: { $ref: '#/components/schemas/NullableCalendarDate' }
            sgkReference: { $ref: '#/components/schemas/NullableShortText' }
            sgkReportedAt: { $ref: '#/components/schemas/NullableCalendarDate' }
    RootCauseCategory: { type: string, enum: [equipment, environment, procedure, training, behavior, management] }
    InvestigationInput:
      type: object
      additionalProperties: false
      required: [rootCause, rootCauseCategory]
      properties:
        rootCause: { $ref: '#/components/schemas/LongText' }
        rootCauseCategory: { $ref: '#/components/schemas/RootCauseCategory' }
        investigationNotes: { $ref: '#/components/schemas/NullableLongText' }
    IncidentClosure:
      type: object
      additionalProperties: false
      properties:
        closedAt: { $ref: '#/components/schemas/Instant', description: Now if absent or in the future. }
    SgkNoticeInput:
      type: object
      additionalProperties: false
      required: [sgkReference]
      description: '`sgkReportedAt` defaults to today.'
      properties:
        sgkReference: { $ref: '#/components/schemas/ShortText' }
        sgkReportedAt: { $ref: '#/components/schemas/NullableCalendarDate' }
