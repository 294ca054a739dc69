paths:
  /organizations/{orgId}/emergency-plans/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveEmergencyPlan
      summary: Create or edit an emergency plan
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmergencyPlanInput' } } }
      responses:
        '200': { $ref: '#/components/responses/EmergencyPlan' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteEmergencyPlan
      summary: Delete an emergency plan
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    EmergencyPlan:
      description: The stored emergency plan.
      content: { application/json: { schema: { $ref: '#/components/schemas/EmergencyPlan' } } }
  schemas:
    FeedRecords:
      properties:
        emergencyPlan:
          type: array
          items: { $ref: '#/components/schemas/EmergencyPlan' }
          x-search-fields: [title, assemblyPoint]
    EmergencyPlanFields:
      type: object
      required: [title, preparedAt, renewAt]
      properties:
        title: { $ref: '#/components/schemas/ShortText' }
        preparedAt: { $ref: '#/components/schemas/CalendarDate' }
        renewAt: { $ref: '#/components/schemas/CalendarDate' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        assemblyPoint: { $ref: '#/components/schemas/NullableShortText' }
        instructions: { $ref: '#/components/schemas/NullableLongText' }
        fileUrl: { $ref: '#/components/schemas/NullableFileUrl' }
    EmergencyPlanInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/EmergencyPlanFields']
    EmergencyPlan:
      type: object
      required: [unitId, assemblyPoint, instructions, fileUrl]
      allOf: [$ref: '#/components/schemas/RecordMetadata', $ref: '#/components/schemas/EmergencyPlanFields']
