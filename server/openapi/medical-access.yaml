paths:
  /organizations/{orgId}/medical-access:
    parameters: [$ref: '#/components/parameters/OrgId']
    get:
      operationId: getMedicalAccess
      summary: List the other physicians, with the medical notes that the member can grant to or revoke from each
      responses:
        '200':
          description: The current state of access.
          content: { application/json: { schema: { $ref: '#/components/schemas/MedicalAccess' } } }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/medical-access/{id}/grant:
    parameters: &commandParameters
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
    post:
      operationId: grantMedicalAccess
      summary: Grant the physician with user id `id` the notes in their unit scope that the member reads now
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MedicalGrantInput' } } }
      responses: &commandResponses
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/medical-access/{id}/revoke:
    parameters: *commandParameters
    post:
      operationId: revokeMedicalAccess
      summary: Revoke the notes that the member wrote or granted from a physician, and from whomever that physician granted them
      responses: *commandResponses
components:
  schemas:
    ErrorCode: { enum: [grant_outdated, physician_self_appointed] }
    NotificationCategory: { enum: [medicalAccess] }
    MedicalGrantInput:
      type: object
      additionalProperties: false
      required: [noteCount, isSubscribed]
      properties:
        noteCount:
          type: integer
          minimum: 0
          description: The `grantableNoteCount` that the user confirmed. Any other current count refuses the request.
        isSubscribed: { type: boolean, description: Whether each note that the member writes later is granted too. }
    MedicalColleague:
      type: object
      required:
        [id, name, email, firmName, hasJoined, grantableNoteCount, revocableNoteCount, isSubscribed, hasOtherNotes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, description: An admin can change it. }
        email: { type: string, description: 'Identifies the account, and never changes.' }
        firmName: { type: [string, 'null'] }
        hasJoined: { type: boolean, description: False while the invitation is open. }
        grantableNoteCount: { type: integer }
        revocableNoteCount: { type: integer }
        isSubscribed: { type: boolean }
        hasOtherNotes: { type: boolean, description: The colleague holds a note that the member does not. }
    MedicalAccess:
      type: object
      description: Of the notes that the member does not hold, it gives neither the number nor the employees.
      required: [colleagues, hasOrphanedNotes, hasLockedOwnNotes]
      properties:
        colleagues: { type: array, items: { $ref: '#/components/schemas/MedicalColleague' } }
        hasOrphanedNotes: { type: boolean, description: A note exists that no active physician holds. }
        hasLockedOwnNotes:
          type: boolean
          description: The member wrote a note, and lost it when they ceased to be an active physician.
