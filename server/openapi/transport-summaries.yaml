paths:
  /organizations/{orgId}/transport-summaries/{year}:
    parameters: [$ref: '#/components/parameters/OrgId', $ref: '#/components/parameters/SummaryYear']
    get:
      operationId: getTransportSummary
      summary: Total by class the declared loads of one year in the member's unit scope
      responses:
        '200':
          description: The totals.
          content: { application/json: { schema: { $ref: '#/components/schemas/TransportSummary' } } }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/transport-summaries/{year}/export:
    parameters: [$ref: '#/components/parameters/OrgId', $ref: '#/components/parameters/SummaryYear']
    get:
      operationId: exportTransportSummary
      summary: Export the totals of one year, in tonnes
      parameters: [$ref: '#/components/parameters/Language']
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    SummaryYear: { name: year, in: path, required: true, schema: { type: integer, minimum: 2000, maximum: 2100 } }
  schemas:
    ClassTonnage:
      type: object
      required: [adrClass, packagesKg, tankKg, bulkKg, totalKg]
      properties:
        adrClass: { $ref: '#/components/schemas/NullableAdrClass' }
        packagesKg: { type: number }
        tankKg: { type: number }
        bulkKg: { type: number }
        totalKg: { type: number }
    TransportSummary:
      type: object
      description: A cancelled declaration is in no count and no total.
      required: [declaredCount, undeclaredCount, classes]
      properties:
        declaredCount: { type: integer, description: 'Declarations that were sent, or declared by the carrier.' }
        undeclaredCount: { type: integer, description: 'Other drafts, and queued or rejected declarations.' }
        classes: { type: array, items: { $ref: '#/components/schemas/ClassTonnage' } }
