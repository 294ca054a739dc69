paths:
  /organizations/{orgId}/transport-declarations/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveTransportDeclaration
      summary: Create or edit a transport declaration
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TransportDeclarationInput' } } }
      responses:
        '200': { $ref: '#/components/responses/TransportDeclaration' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTransportDeclaration
      summary: Delete a transport declaration
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/transport-declarations/{id}/send:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: sendTransportDeclaration
      summary: Queue a draft or rejected declaration for the transport system
      responses:
        '200': { $ref: '#/components/responses/TransportDeclaration' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/transport-declarations/{id}/mark-carrier-declared:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: markCarrierDeclared
      summary: Record that the carrier declared the shipment
      responses:
        '200': { $ref: '#/components/responses/TransportDeclaration' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/transport-declarations/{id}/unmark-carrier-declared:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: unmarkCarrierDeclared
      summary: Withdraw the record that the carrier declared the shipment
      responses:
        '200': { $ref: '#/components/responses/TransportDeclaration' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/transport-declarations/{id}/mark-cancelled:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: markDeclarationCancelled
      summary: Record that the trip of a sent declaration was cancelled in the transport system
      responses:
        '200': { $ref: '#/components/responses/TransportDeclaration' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/transport-declarations/{id}/unmark-cancelled:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: unmarkDeclarationCancelled
      summary: Withdraw the record that the trip was cancelled
      responses:
        '200': { $ref: '#/components/responses/TransportDeclaration' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    TransportDeclaration:
      description: The stored transport declaration.
      content: { application/json: { schema: { $ref: '#/components/schemas/TransportDeclaration' } } }
  schemas:
    Permission: { enum: ['transportDeclaration:read', 'transportDeclaration:write'] }
    NotificationCategory: { enum: [transport] }
    ErrorCode: { enum: [declaration_locked, declaration_not_sent, declared_by_carrier, arrival_before_departure] }
    FeedRecords:
      properties:
        transportDeclaration:
          type: array
          items: { $ref: '#/components/schemas/TransportDeclaration' }
          x-search-fields: [vehiclePlate, unNumber, shippingName, consigneeName, remoteRef]
          x-indexed-fields: [departAt, status]
    TransportDeclarationFields:
      description: A trip, with the fields of its first load inline.
      allOf:
        - $ref: '#/components/schemas/TransportLoad'
        - $ref: '#/components/schemas/TransportTrip'
        - type: object
          properties:
            unitId: { $ref: '#/components/schemas/NullableId' }
            additionalLoads: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/TransportLoad' } }
    TransportDeclaration:
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/TransportDeclarationFields'
        - $ref: '#/components/schemas/TransportState'
        - type: object
          required: [unitId, transportMode, additionalLoads]
          properties:
            unitId: { $ref: '#/components/schemas/NullableId' }
            transportMode: { $ref: '#/components/schemas/TransportMode' }
            additionalLoads: { type: array, items: { $ref: '#/components/schemas/TransportLoad' } }
    TransportState:
      type: object
      required:
        [status, isDeclaredByCarrier, remoteRef, remoteTripId, error, failureReason, missingFields, lastAttemptAt]
      properties:
        status: { type: string, enum: [draft, queued, sent, rejected] }
        isDeclaredByCarrier: { type: boolean, description: Such a declaration keeps the status `draft`. }
        isCancelled: { type: boolean, description: Such a declaration keeps the status `sent`. }
        remoteRef: { type: [string, 'null'], description: Set once the trip and every load are accepted. }
        remoteTripId:
          { type: [string, 'null'], description: 'Set once the trip is accepted, with or without its loads.' }
        error: { type: [string, 'null'] }
        failureReason: { $ref: '#/components/schemas/TransportFailureReason' }
        missingFields: { type: array, description: Dotted paths in the PUT body., items: { type: string } }
        lastAttemptAt:
          { $ref: '#/components/schemas/NullableInstant', description: When a queued declaration last got no answer. }
    TransportDeclarationInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/TransportDeclarationFields']
