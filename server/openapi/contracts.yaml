paths:
  /organizations/{orgId}/contracts/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveContract
      summary: Create or edit a service contract
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ContractInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Contract' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteContract
      summary: Delete a service contract
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Contract:
      description: The stored contract.
      content: { application/json: { schema: { $ref: '#/components/schemas/Contract' } } }
  schemas:
    Permission: { enum: ['safetyContract:read', 'safetyContract:write', 'hazmatContract:read', 'hazmatContract:write'] }
    ErrorCode: { enum: [contract_ends_before_start, contract_has_visits] }
    FeedRecords:
      properties:
        contract: { type: array, items: { $ref: '#/components/schemas/Contract' }, x-search-fields: [kind, notes] }
    ContractFields:
      type: object
      required: [firmId, kind, startAt, endAt, monthlyMinutes]
      properties:
        module: { $ref: '#/components/schemas/ServiceModule' }
        firmId: { $ref: '#/components/schemas/Id' }
        kind:
          $ref: '#/components/schemas/ShortText'
          description: The service. The app offers safety, physician, healthStaff, hazmat and other.
        unitId: { $ref: '#/components/schemas/NullableId' }
        startAt: { $ref: '#/components/schemas/CalendarDate' }
        endAt: { $ref: '#/components/schemas/CalendarDate' }
        monthlyMinutes: { type: integer, minimum: 0, maximum: 1000000 }
        fileUrl: { $ref: '#/components/schemas/NullableFileUrl' }
        notes: { $ref: '#/components/schemas/NullableLongText' }
    ContractInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/ContractFields']
    Contract:
      type: object
      required: [module, unitId, fileUrl, notes]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/ContractFields'
        - type: object
          required: [deliveredMinutes]
          properties:
            deliveredMinutes:
              type: object
              description: By YYYY-MM, over all of the contract's visits, whatever the reader's unit scope.
              additionalProperties: { type: integer }
            proratedMinutes:
              type: object
              description: The minutes owed in the term's first and last month, by YYYY-MM. Other months owe `monthlyMinutes`.
              additionalProperties: { type: integer }
