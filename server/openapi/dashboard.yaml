paths:
  /organizations/{orgId}/dashboard:
    parameters: [$ref: '#/components/parameters/OrgId']
    get:
      operationId: getDashboard
      summary: Get the compliance score of the member's unit scope
      responses:
        '200':
          description: The score and its counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/Dashboard' } } }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ComplianceLevel: { type: string, enum: [green, amber, red] }
    ComplianceCount:
      type: object
      required: [count, ids]
      properties:
        count: { type: integer }
        ids:
          type: array
          description: Empty for a role that may not read the counted records.
          items: { $ref: '#/components/schemas/Id' }
    Dashboard:
      type: object
      description: Changes only with the date, the member's access, or a record of one of `x-source-types`.
      x-source-types: [organization, action, audit, measurement, training, attendance, person, personIdentity]
      required:
        [score, complianceLevel, calculatedAt, overdueActions, expiredTrainings, overdueAudits, overdueMeasurements]
      properties:
        score: { type: integer }
        complianceLevel: { $ref: '#/components/schemas/ComplianceLevel' }
        calculatedAt: { $ref: '#/components/schemas/Instant' }
        overdueActions: { $ref: '#/components/schemas/ComplianceCount' }
        expiredTrainings: { $ref: '#/components/schemas/ComplianceCount' }
        overdueAudits: { $ref: '#/components/schemas/ComplianceCount' }
        overdueMeasurements: { $ref: '#/components/schemas/ComplianceCount' }
