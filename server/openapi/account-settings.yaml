paths:
  /me/name:
    put:
      operationId: setName
      summary: Change the user's name, also in each of their organizations
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NameInput' } } }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /me/language:
    put:
      operationId: setLanguage
      summary: Change the language of the user's mail and notifications
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LanguageInput' } } }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /me/sessions:
    get:
      operationId: listSessions
      summary: List the user's signed-in devices, the current one first
      responses:
        '200':
          description: The unexpired sessions.
          content:
            application/json: { schema: { type: array, items: { $ref: '#/components/schemas/DeviceSession' } } }
        default: { $ref: '#/components/responses/Problem' }
  /me/sessions/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    delete:
      operationId: revokeSession
      summary: Sign out one of the user's devices
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    NameInput:
      type: object
      additionalProperties: false
      required: [name]
      properties: { name: { $ref: '#/components/schemas/ShortText' } }
    LanguageInput:
      type: object
      additionalProperties: false
      required: [language]
      properties: { language: { $ref: '#/components/schemas/Language' } }
    DeviceSession:
      type: object
      required: [id, deviceName, createdAt, lastUsedAt, isCurrent]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deviceName: { type: [string, 'null'] }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time, description: Accurate to one hour. }
        isCurrent: { type: boolean }
