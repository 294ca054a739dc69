paths:
  /organizations/{orgId}/obligations:
    parameters: [$ref: '#/components/parameters/OrgId']
    get:
      operationId: getObligations
      summary: Get the legal obligations of each registered workplace in the member's unit scope
      responses:
        '200':
          description: The organization's own workplace, then its registered branches by name.
          content: { application/json: { schema: { $ref: '#/components/schemas/ObligationReport' } } }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['obligation:read'] }
    Regulations:
      required: [representativeBands, committeeMinEmployeeCount]
      properties:
        representativeBands:
          type: array
          description: Ascending by head count.
          items:
            type: object
            required: [minEmployeeCount, representativeCount]
            properties: { minEmployeeCount: { type: integer }, representativeCount: { type: integer } }
        committeeMinEmployeeCount: { type: integer }
    ObligationKind:
      type: string
      enum:
        - riskAnalysis
        - emergencyPlan
        - drill
        - firefightingTeam
        - rescueTeam
        - protectionTeam
        - firstAidTeam
        - employeeRepresentative
        - safetyCommitteeMember
        - basicTraining
        - examination
        - specialistMinutes
        - physicianMinutes
    Obligation:
      type: object
      required: [kind, status, required, actual]
      properties:
        kind: { $ref: '#/components/schemas/ObligationKind' }
        status:
          type: string
          description: Monthly minutes are `pending` while this month is short and the previous month was not.
          enum: [met, pending, missing]
        required: { type: integer }
        actual: { type: integer }
        recordId: { $ref: '#/components/schemas/Id', description: 'The analysis, plan or drill that expires first.' }
        validUntil: { $ref: '#/components/schemas/CalendarDate', description: The last valid day of `recordId`. }
    Workplace:
      type: object
      required: [branchId, name, hazardClass, sgkNo, unitIds, isPartial, employeeCount, obligations]
      properties:
        branchId: { $ref: '#/components/schemas/NullableId', description: Null for the organization's own workplace. }
        name: { type: [string, 'null'], description: The organization's name if the branch is outside the unit scope. }
        hazardClass: { type: [string, 'null'], enum: [low, hazardous, veryHazardous, null] }
        sgkNo: { type: [string, 'null'] }
        unitIds:
          type: array
          description: The workplace's units in the member's scope, ancestors first.
          items: { $ref: '#/components/schemas/Id' }
        isPartial: { type: boolean, description: 'The workplace has units outside the scope, which are not counted.' }
        employeeCount: { type: integer }
        obligations:
          type: array
          description: Those that apply to the workplace, and whose records the member may read.
          items: { $ref: '#/components/schemas/Obligation' }
    ObligationReport:
      type: object
      required: [calculatedAt, workplaces]
      properties:
        calculatedAt: { $ref: '#/components/schemas/Instant' }
        workplaces: { type: array, items: { $ref: '#/components/schemas/Workplace' } }
