paths:
  /organizations/{orgId}/responsibilities/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveResponsibility
      summary: Create or edit a responsibility
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResponsibilityInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Responsibility' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteResponsibility
      summary: Delete a responsibility
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Responsibility:
      description: The stored responsibility.
      content: { application/json: { schema: { $ref: '#/components/schemas/Responsibility' } } }
  schemas:
    Permission: { enum: ['responsibility:read', 'responsibility:write'] }
    ErrorCode: { enum: [duty_already_assigned] }
    FeedRecords:
      properties:
        responsibility:
          type: array
          items: { $ref: '#/components/schemas/Responsibility' }
          x-search-fields: [duty, notes]
          x-indexed-fields: [personId, kind]
    ResponsibilityFields:
      type: object
      required: [personId, duty]
      properties:
        personId: { $ref: '#/components/schemas/Id' }
        duty: { $ref: '#/components/schemas/ShortText' }
        kind:
          {
            type: string,
            description: 'Identifies a common duty in any language. If absent, other.',
            enum:
              [
                employeeRepresentative,
                safetyCommitteeMember,
                employerRepresentative,
                supportStaff,
                equipmentOfficer,
                wasteOfficer,
                other,
              ],
          }
        assignedAt: { $ref: '#/components/schemas/NullableCalendarDate' }
        notes: { $ref: '#/components/schemas/NullableLongText' }
        letterUrl: { $ref: '#/components/schemas/NullableFileUrl' }
    ResponsibilityInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/ResponsibilityFields']
    Responsibility:
      type: object
      required: [kind, assignedAt, notes, letterUrl]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/ResponsibilityFields'
        - type: object
          properties:
            endedAt:
              $ref: '#/components/schemas/NullableCalendarDate'
              description: The termination date of the employment in which it was assigned.
