paths:
  /organizations/{orgId}/invitations:
    parameters: [$ref: '#/components/parameters/OrgId', $ref: '#/components/parameters/IdempotencyKey']
    post:
      operationId: inviteMember
      summary: Add a member and mail the invitation
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvitationInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Member' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/members/{id}:
    parameters: &memberParameters
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveMember
      summary: Change a member's name, phone, role, unit scope or firm
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberInput' } } }
      responses: &memberResponses
        '200': { $ref: '#/components/responses/Member' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: withdrawInvitation
      summary: Remove an invitee who has not joined, and their account if it has no other membership
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/members/{id}/resend-invitation:
    parameters: *memberParameters
    post:
      operationId: resendInvitation
      summary: Mail an open invitation again
      responses: *memberResponses
  /organizations/{orgId}/members/{id}/deactivate:
    parameters: *memberParameters
    post:
      operationId: deactivateMember
      summary: End a member's access to this organization
      responses: *memberResponses
  /organizations/{orgId}/members/{id}/reactivate:
    parameters: *memberParameters
    post:
      operationId: reactivateMember
      summary: Restore the status that a member had before deactivation
      responses: *memberResponses
components:
  responses:
    Member:
      description: The stored member.
      content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
  schemas:
    Permission: { enum: ['member:write'] }
    ErrorCode:
      { enum: [already_member, last_admin, admin_restricted, member_not_invited, invitee_assigned, person_linked] }
    FeedRecords:
      properties:
        member: { type: array, items: { $ref: '#/components/schemas/Member' }, x-search-fields: [name, email] }
    MemberFields:
      type: object
      required: [role, unitScope]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        unitScope:
          type: array
          description: These units and all below them. Empty means the whole organization.
          maxItems: 500
          uniqueItems: true
          items: { $ref: '#/components/schemas/Id' }
        firmId: { $ref: '#/components/schemas/NullableId' }
        phone: { $ref: '#/components/schemas/NullablePhone' }
        personId: { $ref: '#/components/schemas/NullableId' }
    MemberEditFields:
      allOf:
        - $ref: '#/components/schemas/MemberFields'
        - { type: object, properties: { name: { $ref: '#/components/schemas/ShortText' } } }
    MemberInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/MemberEditFields']
    InvitationInput:
      type: object
      unevaluatedProperties: false
      allOf:
        - $ref: '#/components/schemas/MemberFields'
        - type: object
          required: [email, name]
          properties:
            email: { $ref: '#/components/schemas/Email' }
            name: { $ref: '#/components/schemas/ShortText' }
    Member:
      type: object
      description: A user's membership. Its id is the user's id.
      required: [phone, personId, firmId]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/MemberFields'
        - type: object
          required: [name, email, status, hasAccess]
          properties:
            hasAccess:
              { type: boolean, description: False for a deactivated member or a consultant of an unlinked firm. }
            name: { type: string }
            email:
              type: [string, 'null']
              description: >-
                Like `phone`, null unless the reader manages users or is this member, or this member is the assigned
                specialist or physician.
            status: { $ref: '#/components/schemas/UserStatus' }
