paths:
  /organizations/{orgId}/transport-setup:
    parameters: [$ref: '#/components/parameters/OrgId']
    get:
      operationId: getTransportSetup
      summary: Report whether the transport system's address and the organization's credentials are set
      responses:
        '200':
          description: The state of the set-up. It holds neither the user name nor the password.
          content: { application/json: { schema: { $ref: '#/components/schemas/TransportSetup' } } }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/transport-credentials:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveTransportCredentials
      summary: Store the organization's U-ETDS credentials
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TransportCredentialsInput' } } }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTransportCredentials
      summary: Delete the organization's U-ETDS credentials
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['transportCredentials:write'] }
    TransportCredentialsFields:
      type: object
      required: [username, password]
      properties:
        username: { type: string, description: HTTP Basic admits no colon here., pattern: '^[^\s:]{1,100}$' }
        password: { type: string, minLength: 1, maxLength: 200 }
    TransportCredentialsInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/TransportCredentialsFields']
    TransportSetup:
      type: object
      required: [hasAddress, credentialsSavedAt]
      properties:
        hasAddress: { type: boolean }
        credentialsSavedAt: { $ref: '#/components/schemas/NullableInstant' }
