paths:
  /organizations/{orgId}/brands/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveBrand
      summary: Create or edit the organization's one brand, whose id equals orgId
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BrandInput' } } }
      responses:
        '200':
          description: The stored brand.
          content: { application/json: { schema: { $ref: '#/components/schemas/Brand' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['brand:read', 'brand:write'] }
    ErrorCode: { enum: [logo_invalid] }
    FeedRecords:
      properties:
        brand: { type: array, items: { $ref: '#/components/schemas/Brand' } }
    BrandFields:
      type: object
      description: Where `displayName` or `headerText` is null, the letterhead takes it from the company profile.
      required: [accentColor]
      properties:
        logoUrl: { $ref: '#/components/schemas/NullableFileUrl' }
        accentColor: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
        displayName: { $ref: '#/components/schemas/NullableShortText' }
        headerText: { type: [string, 'null'], maxLength: 400 }
        footerText: { $ref: '#/components/schemas/NullableShortText' }
    BrandInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/BrandFields']
    Brand:
      type: object
      required: [logoUrl, displayName, headerText, footerText]
      allOf: [$ref: '#/components/schemas/RecordMetadata', $ref: '#/components/schemas/BrandFields']
