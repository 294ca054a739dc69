paths:
  /organizations/{orgId}/emergency-teams/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveEmergencyTeam
      summary: Create or edit an emergency team
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmergencyTeamInput' } } }
      responses:
        '200': { $ref: '#/components/responses/EmergencyTeam' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteEmergencyTeam
      summary: Delete an emergency team
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    EmergencyTeam:
      description: The stored emergency team.
      content: { application/json: { schema: { $ref: '#/components/schemas/EmergencyTeam' } } }
  schemas:
    Permission: { enum: ['emergency:read', 'emergency:write'] }
    FeedRecords:
      properties:
        emergencyTeam:
          type: array
          items: { $ref: '#/components/schemas/EmergencyTeam' }
    EmergencyTeamKind: { type: string, enum: [firefighting, rescue, protection, firstAid, evacuation] }
    EmergencyTeamFields:
      type: object
      required: [kind, memberIds]
      properties:
        kind: { $ref: '#/components/schemas/EmergencyTeamKind' }
        memberIds:
          {
            type: array,
            description: People outside the caller's unit scope are neither listed nor removed.,
            maxItems: 2000,
            items: { $ref: '#/components/schemas/Id' },
          }
        leaderId: { $ref: '#/components/schemas/NullableId', description: The leader is always a member. }
        unitId: { $ref: '#/components/schemas/NullableId' }
        planUrl: { $ref: '#/components/schemas/NullableFileUrl' }
    EmergencyTeamInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/EmergencyTeamFields']
    EmergencyTeam:
      type: object
      required: [leaderId, unitId, planUrl]
      allOf: [$ref: '#/components/schemas/RecordMetadata', $ref: '#/components/schemas/EmergencyTeamFields']
