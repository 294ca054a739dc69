paths:
  /organizations/{orgId}/firms/{id}:
    parameters: &firmParameters
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveFirm
      summary: Link a new firm, or edit one
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FirmInput' } } }
      responses: &firmResponses
        '200': { $ref: '#/components/responses/Firm' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteFirm
      summary: Delete a firm that nothing refers to
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/firms/{id}/unlink:
    parameters: *firmParameters
    post:
      operationId: unlinkFirm
      summary: End the access of all the firm's consultants
      responses: *firmResponses
  /organizations/{orgId}/firms/{id}/link:
    parameters: *firmParameters
    post:
      operationId: linkFirm
      summary: Restore the access of an unlinked firm's consultants
      responses: *firmResponses
components:
  responses:
    Firm:
      description: The stored firm.
      content: { application/json: { schema: { $ref: '#/components/schemas/Firm' } } }
  schemas:
    Permission: { enum: ['firm:write'] }
    ErrorCode: { enum: [firm_exists, firm_unlinked] }
    FeedRecords:
      properties:
        firm: { type: array, items: { $ref: '#/components/schemas/Firm' }, x-search-fields: [name, taxNo] }
    FirmFields:
      type: object
      required: [name, kind, taxNo]
      properties:
        name: { $ref: '#/components/schemas/ShortText' }
        kind: { type: string, enum: [safety, hazmat, hr] }
        taxNo: { type: string, pattern: '^\d{10,11}$' }
        phone: { $ref: '#/components/schemas/NullablePhone' }
        email: { $ref: '#/components/schemas/NullableEmail' }
    FirmInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/FirmFields']
    Firm:
      type: object
      description: One organization's link to a consultancy.
      required: [phone, email]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/FirmFields'
        - { type: object, required: [isLinked], properties: { isLinked: { type: boolean } } }
