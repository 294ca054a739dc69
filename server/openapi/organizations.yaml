paths:
  /organizations/{orgId}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveOrganization
      summary: Edit the company profile
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrganizationInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Organization' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Organization:
      description: The stored organization.
      content: { application/json: { schema: { $ref: '#/components/schemas/Organization' } } }
  schemas:
    Permission: { enum: ['organization:write'] }
    FeedRecords:
      properties:
        organization: { type: array, items: { $ref: '#/components/schemas/Organization' } }
    NullableSgkNo: { type: [string, 'null'], pattern: '^\d{26}$' }
    OrganizationProfile:
      type: object
      properties:
        taxOffice: { $ref: '#/components/schemas/NullableShortText' }
        taxNo: { type: [string, 'null'], pattern: '^\d{10,11}$' }
        sgkNo: { $ref: '#/components/schemas/NullableSgkNo' }
        address: { type: [string, 'null'], maxLength: 500 }
        district: { $ref: '#/components/schemas/NullableShortText' }
        province: { $ref: '#/components/schemas/NullableShortText' }
        phone: { $ref: '#/components/schemas/NullablePhone' }
        email: { $ref: '#/components/schemas/NullableEmail' }
        hazardClass: { $ref: '#/components/schemas/HazardClass' }
        naceCode: { type: [string, 'null'], pattern: '^\d{6}$' }
        timeZone:
          type: string
          description: An IANA time zone name. It stays unchanged if absent.
          maxLength: 60
          pattern: '^(UTC|[A-Za-z]+(/[\w+-]+)+)$'
        specialistUserId: { $ref: '#/components/schemas/NullableId' }
        physicianUserId: { $ref: '#/components/schemas/NullableId' }
    OrganizationFields:
      allOf:
        - { type: object, required: [name], properties: { name: { $ref: '#/components/schemas/ShortText' } } }
        - $ref: '#/components/schemas/OrganizationProfile'
    OrganizationInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/OrganizationFields']
    Organization:
      type: object
      required:
        [
          taxOffice,
          taxNo,
          sgkNo,
          address,
          district,
          province,
          phone,
          email,
          hazardClass,
          naceCode,
          timeZone,
          specialistUserId,
          physicianUserId,
        ]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/OrganizationProfile'
        - type: object
          required: [name, modules, signatureModules]
          properties:
            name: { type: [string, 'null'], description: Null until the first admin completes onboarding. }
            modules: { type: array, items: { $ref: '#/components/schemas/ModuleName' } }
            signatureModules:
              type: array
              description: The modules whose approvals require a drawn signature.
              items: { $ref: '#/components/schemas/ModuleName' }
