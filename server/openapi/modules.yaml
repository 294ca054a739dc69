paths:
  /organizations/{orgId}/modules/{module}/configure:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - { name: module, in: path, required: true, schema: { $ref: '#/components/schemas/ModuleName' } }
      - $ref: '#/components/parameters/IdempotencyKey'
    post:
      operationId: configureModule
      summary: Enable or disable a module, or its signature requirement
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ModuleSettings' } } }
      responses:
        '200': { $ref: '#/components/responses/Organization' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['module:write'] }
    ModuleSettings:
      type: object
      description: An absent setting stays unchanged.
      additionalProperties: false
      minProperties: 1
      properties:
        isEnabled: { type: boolean }
        requiresSignature: { type: boolean, description: 'True is admitted for `safety`, `hr` and `approvals` only.' }
