paths:
  /organizations/{orgId}/units/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveUnit
      summary: Create, rename or move a unit
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UnitInput' } } }
      responses:
        '200':
          description: The stored unit.
          content: { application/json: { schema: { $ref: '#/components/schemas/Unit' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteUnit
      summary: Delete a unit that nothing refers to
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['unit:write'] }
    ErrorCode:
      { enum: [unit_cycle, unit_too_deep, unit_has_children, unit_has_people, unit_has_records, unit_in_scope] }
    FeedRecords:
      properties:
        unit: { type: array, items: { $ref: '#/components/schemas/Unit' }, x-search-fields: [name] }
    UnitFields:
      type: object
      required: [name, type]
      properties:
        name: { $ref: '#/components/schemas/ShortText' }
        type: { type: string, enum: [branch, department, annex] }
        parentId: { $ref: '#/components/schemas/NullableId' }
        hazardClass: { $ref: '#/components/schemas/HazardClass' }
        sgkNo: { $ref: '#/components/schemas/NullableSgkNo' }
    UnitInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/UnitFields']
    Unit:
      type: object
      required: [parentId, hazardClass, sgkNo]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/UnitFields'
        - type: object
          description: Derived from the units above this one, which a member with a unit scope may not see.
          required: [pathIds, branchHazardClass, branchSgkNo]
          properties:
            pathIds:
              type: array
              description: The ids from the root unit down to this one.
              items: { $ref: '#/components/schemas/Id' }
            branchHazardClass: { $ref: '#/components/schemas/HazardClass' }
            branchSgkNo: { $ref: '#/components/schemas/NullableSgkNo' }
