paths:
  /organizations/{orgId}/materials/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveMaterial
      summary: Create or edit a material
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MaterialInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Material' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteMaterial
      summary: Delete a material
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Material:
      description: The stored material.
      content: { application/json: { schema: { $ref: '#/components/schemas/Material' } } }
  schemas:
    Permission: { enum: ['material:read', 'material:write'] }
    FeedRecords:
      properties:
        material:
          type: array
          items: { $ref: '#/components/schemas/Material' }
          x-search-fields: [shippingName, unNumber, tradeName, storageLocation]
    MaterialFields:
      allOf:
        - $ref: '#/components/schemas/AdrClassification'
        - type: object
          required: [shippingName, adrClass]
          properties:
            shippingName: { $ref: '#/components/schemas/ShortText' }
            adrClass: { $ref: '#/components/schemas/AdrClass' }
            tradeName: { $ref: '#/components/schemas/NullableShortText' }
            unitId: { $ref: '#/components/schemas/NullableId' }
            storageLocation: { $ref: '#/components/schemas/NullableShortText' }
            storedQuantity: { type: [number, 'null'], minimum: 0, maximum: 1000000000 }
            storedQuantityUnit: { type: string, enum: [kg, L] }
            safetyDataSheetUrl: { $ref: '#/components/schemas/NullableFileUrl' }
            safetyDataSheetReviewAt: { $ref: '#/components/schemas/NullableCalendarDate' }
    Material:
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/MaterialFields'
        - { type: object, required: [unitId], properties: { unitId: { $ref: '#/components/schemas/NullableId' } } }
    MaterialInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/MaterialFields']
