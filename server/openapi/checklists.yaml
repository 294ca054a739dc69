paths:
  /organizations/{orgId}/checklists/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveChecklist
      summary: Create or edit a checklist
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChecklistInput' } } }
      responses:
        '200':
          description: The stored checklist.
          content: { application/json: { schema: { $ref: '#/components/schemas/Checklist' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteChecklist
      summary: Delete a checklist that no audit has used
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission:
      enum: ['safetyChecklist:read', 'safetyChecklist:write', 'hazmatChecklist:read', 'hazmatChecklist:write']
    FeedRecords:
      properties:
        checklist:
          type: array
          items: { $ref: '#/components/schemas/Checklist' }
          x-search-fields: [name]
    QuestionText: { type: string, maxLength: 500, pattern: '\S' }
    ChecklistSection:
      type: object
      additionalProperties: false
      required: [title, questions]
      properties:
        title: { $ref: '#/components/schemas/ShortText' }
        questions:
          type: array
          minItems: 1
          maxItems: 50
          items:
            type: object
            additionalProperties: false
            required: [text]
            properties:
              text: { $ref: '#/components/schemas/QuestionText' }
    ChecklistFields:
      type: object
      required: [module, name, sections]
      properties:
        module: { $ref: '#/components/schemas/ServiceModule' }
        name: { $ref: '#/components/schemas/ShortText' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        intervalMonths:
          { type: [integer, 'null'], minimum: 1, maximum: 120, description: Prefills the next due date of an audit. }
        starterKey:
          { type: [string, 'null'], pattern: '^\w{1,40}$', description: The starter checklist that it was copied from. }
        isArchived: { type: boolean, description: An archived checklist is not offered for a new audit. }
        sections: { type: array, minItems: 1, maxItems: 20, items: { $ref: '#/components/schemas/ChecklistSection' } }
    ChecklistInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/ChecklistFields']
    Checklist:
      type: object
      required: [unitId, intervalMonths, starterKey, isArchived]
      allOf: [$ref: '#/components/schemas/RecordMetadata', $ref: '#/components/schemas/ChecklistFields']
