paths:
  /organizations/{orgId}/visits/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveVisit
      summary: Create or edit a visit
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VisitInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Visit' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteVisit
      summary: Delete a visit
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/visits/{id}/create-action:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: createRecommendationAction
      summary: Create an action from one of the visit's recommendations
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RecommendationActionInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Visit' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Visit:
      description: The stored visit.
      content: { application/json: { schema: { $ref: '#/components/schemas/Visit' } } }
  schemas:
    Permission:
      enum: ['safetyVisit:read', 'safetyVisit:readOwn', 'safetyVisit:write', 'hazmatVisit:read', 'hazmatVisit:write']
    ErrorCode: { enum: [visit_outside_contract] }
    FeedRecords:
      properties:
        visit:
          type: array
          items: { $ref: '#/components/schemas/Visit' }
          x-search-fields: [notes]
          x-indexed-fields: [date, contractId]
    Recommendation:
      type: object
      additionalProperties: false
      required: [id, text]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        text: { type: string, maxLength: 2000, pattern: '\S' }
    VisitFields:
      type: object
      required: [visitorUserId, date]
      properties:
        module: { $ref: '#/components/schemas/ServiceModule' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        minutes: { type: integer, minimum: 0, maximum: 1440 }
        unitId: { $ref: '#/components/schemas/NullableId' }
        visitorUserId: { $ref: '#/components/schemas/Id' }
        firmId: { $ref: '#/components/schemas/NullableId', description: Null for in-house staff. }
        contractId:
          $ref: '#/components/schemas/NullableId'
          description: If a request has none, the server takes the firm's contract that covers the visit.
        notes: { $ref: '#/components/schemas/NullableLongText' }
        recommendations: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Recommendation' } }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        photoUrls: { $ref: '#/components/schemas/PhotoUrls' }
    VisitInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/VisitFields']
    Visit:
      type: object
      required: [module, minutes, unitId, firmId, contractId, notes, recommendations, lat, lng, photoUrls]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/VisitFields'
        - type: object
          required: [actionIds]
          properties:
            actionIds:
              type: object
              description: By recommendation id. The action may since have been deleted.
              additionalProperties: { $ref: '#/components/schemas/Id' }
    RecommendationActionInput:
      type: object
      additionalProperties: false
      required: [recommendationId, action]
      properties:
        recommendationId: { $ref: '#/components/schemas/Id' }
        action: { $ref: '#/components/schemas/NewAction' }
