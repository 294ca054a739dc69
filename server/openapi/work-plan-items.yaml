paths:
  /organizations/{orgId}/work-plan-items/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveWorkPlanItem
      summary: Create or edit a work plan item
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkPlanItemInput' } } }
      responses:
        '200': { $ref: '#/components/responses/WorkPlanItem' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteWorkPlanItem
      summary: Delete a work plan item
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/work-plan-items/{id}/complete:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: completeWorkPlanItem
      summary: Mark a work plan item as done
      responses:
        '200': { $ref: '#/components/responses/WorkPlanItem' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/work-plan-items/{id}/reopen:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: reopenWorkPlanItem
      summary: Mark a work plan item as planned
      responses:
        '200': { $ref: '#/components/responses/WorkPlanItem' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    WorkPlanItem:
      description: The stored work plan item.
      content: { application/json: { schema: { $ref: '#/components/schemas/WorkPlanItem' } } }
  schemas:
    Permission: { enum: ['workPlanItem:read', 'workPlanItem:write'] }
    FeedRecords:
      properties:
        workPlanItem:
          {
            type: array,
            items: { $ref: '#/components/schemas/WorkPlanItem' },
            x-search-fields: [title],
            x-indexed-fields: [year],
          }
    WorkPlanItemFields:
      type: object
      required: [title, year, month]
      properties:
        title: { $ref: '#/components/schemas/ShortText' }
        year: { type: integer, minimum: 2000, maximum: 2100 }
        month: { type: integer, minimum: 1, maximum: 12 }
        unitId: { $ref: '#/components/schemas/NullableId' }
        notes: { $ref: '#/components/schemas/NullableLongText' }
    WorkPlanItem:
      type: object
      required: [unitId, notes, status]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/WorkPlanItemFields'
        - { type: object, required: [status], properties: { status: { type: string, enum: [planned, done] } } }
    WorkPlanItemInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/WorkPlanItemFields']
