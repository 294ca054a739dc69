paths:
  /me/portfolio:
    get:
      operationId: getPortfolio
      summary: Summarize each of the user's organizations, within their role and unit scope there
      responses:
        '200':
          description: Lowest score first, then most missing obligations, then by name.
          content: { application/json: { schema: { $ref: '#/components/schemas/Portfolio' } } }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    OwedMinutes:
      type: object
      required: [kind, minutes]
      properties:
        kind: { type: string, description: 'The service, as in the `kind` of a contract.' }
        minutes: { type: integer, description: The greater of this month's legal and contractual shortfalls. }
    PortfolioEntry:
      type: object
      required:
        [orgId, orgName, score, complianceLevel, counts, employeeCount, obligationCount, missingCount, owedMinutes]
      properties:
        orgId: { $ref: '#/components/schemas/Id' }
        orgName: { type: [string, 'null'] }
        score: { type: integer }
        complianceLevel: { $ref: '#/components/schemas/ComplianceLevel' }
        counts:
          type: object
          required: [overdueActions, expiredTrainings, overdueAudits, overdueMeasurements]
          properties:
            overdueActions: { type: integer }
            expiredTrainings: { type: integer }
            overdueAudits: { type: integer }
            overdueMeasurements: { type: integer }
        employeeCount: { type: integer }
        obligationCount: { type: integer, description: The obligations that the member may read. }
        missingCount: { type: integer, description: Those of them whose status is `missing`. }
        owedMinutes: { type: array, items: { $ref: '#/components/schemas/OwedMinutes' } }
    Portfolio:
      type: object
      required: [calculatedAt, entries]
      properties:
        calculatedAt: { $ref: '#/components/schemas/Instant' }
        entries: { type: array, items: { $ref: '#/components/schemas/PortfolioEntry' } }
