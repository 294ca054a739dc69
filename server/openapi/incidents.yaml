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
components:
  responses:
    Incident:
      description: The stored incident.
      content: { application/json: { schema: { $ref: '#/components/schemas/Incident' } } }
  schemas:
    Permission: { enum: ['incident:read', 'incident:readOwn', 'incident:readAccidents', 'incident:write'] }
    NotificationCategory: { enum: [incident] }
    FeedRecords:
      properties:
        incident:
          type: array
          items: { $ref: '#/components/schemas/Incident' }
          x-search-fields: [description]
          x-indexed-fields: [occurredAt, type]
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
    IncidentInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/IncidentFields']
    Incident:
      type: object
      required: [unitId, lat, lng, photoUrls, lostDays]
      allOf: [$ref: '#/components/schemas/RecordMetadata', $ref: '#/components/schemas/IncidentFields']
