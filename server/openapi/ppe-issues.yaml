paths:
  /organizations/{orgId}/ppe-issues:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: distributePpe
      summary: Issue one item of protective equipment to several people
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PpeDistributionInput' } } }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/ppe-issues/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: savePpeIssue
      summary: Create or edit an issue of protective equipment
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PpeIssueInput' } } }
      responses:
        '200':
          description: The stored issue.
          content: { application/json: { schema: { $ref: '#/components/schemas/PpeIssue' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePpeIssue
      summary: Delete an issue of protective equipment
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['ppeIssue:read', 'ppeIssue:write'] }
    ErrorCode: { enum: [replacement_before_issue] }
    FeedRecords:
      properties:
        ppeIssue:
          type: array
          items: { $ref: '#/components/schemas/PpeIssue' }
          x-search-fields: [item]
          x-indexed-fields: [personId, replaceBy]
    PpeItemFields:
      type: object
      required: [item, issuedAt]
      properties:
        item: { $ref: '#/components/schemas/ShortText' }
        issuedAt: { $ref: '#/components/schemas/CalendarDate' }
        replaceBy: { $ref: '#/components/schemas/NullableCalendarDate' }
    PpeIssueFields:
      type: object
      allOf:
        - $ref: '#/components/schemas/PpeItemFields'
        - { type: object, required: [personId], properties: { personId: { $ref: '#/components/schemas/Id' } } }
    PpeIssueInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/PpeIssueFields']
    PpeDistributionInput:
      type: object
      unevaluatedProperties: false
      allOf:
        - $ref: '#/components/schemas/PpeItemFields'
        - type: object
          required: [issues]
          properties:
            issues:
              type: array
              description: The id and recipient of each new record.
              minItems: 1
              maxItems: 500
              items:
                type: object
                additionalProperties: false
                required: [id, personId]
                properties:
                  id: { $ref: '#/components/schemas/Id' }
                  personId: { $ref: '#/components/schemas/Id' }
    PpeIssue:
      type: object
      required: [replaceBy]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/PpeIssueFields'
        - type: object
          required: [isSuperseded]
          properties:
            isSuperseded:
              type: boolean
              description: Not current. The person has since been issued the same item again, or `endedAt` is set.
            endedAt:
              $ref: '#/components/schemas/NullableCalendarDate'
              description: The termination date of the employment in which it was issued.
