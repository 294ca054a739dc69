paths:
  /auth/login:
    post:
      operationId: signInWithPassword
      summary: Sign in with e-mail and password
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordSignInInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Token' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/code/request:
    post:
      operationId: requestSignInCode
      summary: Mail a one-time code
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequestInput' } } }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/code/verify:
    post:
      operationId: signInWithCode
      summary: Sign in with a one-time code
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeSignInInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Token' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the request's token
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getAccount
      summary: Get the signed-in user and their active memberships
      responses:
        '200':
          description: The account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Problem' }
  /me/password:
    put:
      operationId: setPassword
      summary: Set the password and revoke the user's other tokens
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordInput' } } }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Token:
      description: A bearer token.
      content: { application/json: { schema: { $ref: '#/components/schemas/Token' } } }
  schemas:
    ErrorCode: { enum: [no_access, invalid_credentials, invalid_code, wrong_password, mail_unavailable] }
    Token: { type: object, required: [token], properties: { token: { type: string } } }
    PasswordSignInInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 200 }
        deviceName: { $ref: '#/components/schemas/NullableShortText' }
        language: { $ref: '#/components/schemas/Language' }
    CodeRequestInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        language: { $ref: '#/components/schemas/Language' }
    CodeSignInInput:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, pattern: '^\d{6}$' }
        deviceName: { $ref: '#/components/schemas/NullableShortText' }
        language: { $ref: '#/components/schemas/Language' }
    PasswordInput:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: { type: string, minLength: 10, maxLength: 200 }
        currentPassword:
          type: [string, 'null']
          maxLength: 200
          description: Required to replace a password, except within 30 minutes of a sign-in by code.
    Account:
      type: object
      required: [user, memberships, regulations]
      properties:
        regulations: { $ref: '#/components/schemas/Regulations' }
        user: { $ref: '#/components/schemas/User' }
        memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }
    User:
      type: object
      required: [id, authId, email, name, orgIds, status, language, hasPassword]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        authId:
          { type: string, description: 'The identity that signs in. Baret keeps its own accounts, so it equals `id`.' }
        orgIds:
          type: array
          description: The organizations that the user has access to.
          items: { $ref: '#/components/schemas/Id' }
        status:
          $ref: '#/components/schemas/UserStatus'
          description: '`disabled` while `orgIds` is empty. Never `invited`, because reading the account accepts its invitations.'
        email: { type: string }
        name: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        hasPassword: { type: boolean }
    UserStatus: { type: string, enum: [invited, active, disabled] }
    Membership:
      type: object
      required: [userId, orgId, orgName, role, unitScope, firmId, firmName, modules, permissions]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        orgName: { type: [string, 'null'], description: Null until the first admin completes onboarding. }
        role: { $ref: '#/components/schemas/Role' }
        unitScope: { type: array, items: { $ref: '#/components/schemas/Id' } }
        firmId: { $ref: '#/components/schemas/NullableId' }
        firmName: { type: [string, 'null'] }
        modules: { type: array, items: { $ref: '#/components/schemas/ModuleName' } }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
