paths:
  /organizations/{orgId}/exports/organization:
    parameters: [$ref: '#/components/parameters/OrgId']
    get:
      operationId: exportOrganization
      summary: Download every record that the admin may read, with one sheet per record type
      description: Sheets and columns have this API's type and field names in every language.
      parameters: [$ref: '#/components/parameters/Language']
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['organization:export'] }
