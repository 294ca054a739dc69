paths:
  /organizations/{orgId}/exports/people:
    parameters: [$ref: '#/components/parameters/OrgId']
    get:
      operationId: exportPeople
      summary: Download the personnel list, with the columns that the member may read
      parameters:
        - $ref: '#/components/parameters/Language'
        - name: status
          in: query
          description: '`employed` is `active` or `terminationPending`. All people by default.'
          schema: { type: string, enum: [all, employed, candidate, active, terminationPending, terminated] }
        - {
            name: unitId,
            in: query,
            description: Includes the units below it.,
            schema: { $ref: '#/components/schemas/Id' },
          }
        - {
            name: search,
            in: query,
            allowReserved: true,
            allowEmptyValue: true,
            schema: { type: string, maxLength: 200 },
          }
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Problem' }
