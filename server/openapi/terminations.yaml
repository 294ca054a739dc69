paths:
  /organizations/{orgId}/people/{id}/request-termination:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: requestTermination
      summary: Request the termination of an active employee
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TerminationInput' } } }
      responses:
        '200': { $ref: '#/components/responses/LeavingPerson' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/people/{id}/cancel-termination:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: cancelTermination
      summary: Cancel an approved termination before its date
      responses:
        '200': { $ref: '#/components/responses/LeavingPerson' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/people/{id}/termination-summary:
    parameters: [$ref: '#/components/parameters/OrgId', $ref: '#/components/parameters/Id']
    get:
      operationId: getTerminationSummary
      summary: Get a person's notice period and what they still hold
      responses:
        '200':
          description: The summary as of today.
          content: { application/json: { schema: { $ref: '#/components/schemas/TerminationSummary' } } }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    LeavingPerson:
      description: The person with their new status.
      content: { application/json: { schema: { $ref: '#/components/schemas/Person' } } }
  schemas:
    Permission: { enum: ['termination:request', 'termination:cancel'] }
    ErrorCode: { enum: [person_not_active, termination_before_hire, termination_not_scheduled] }
    TerminationInput:
      type: object
      additionalProperties: false
      required: [terminationDate, reason]
      properties:
        terminationDate: { $ref: '#/components/schemas/CalendarDate' }
        reason: { $ref: '#/components/schemas/TerminationReason' }
        note: { $ref: '#/components/schemas/NullableLongText' }
    TerminationSummary:
      type: object
      required: [noticeWeeks, equipment, teamKinds, duties]
      properties:
        noticeWeeks: { type: [integer, 'null'], description: 'By length of service, or null without a hire date.' }
        equipment: { type: array, items: { type: string } }
        teamKinds: { type: array, items: { $ref: '#/components/schemas/EmergencyTeamKind' } }
        duties: { type: array, items: { type: string } }
