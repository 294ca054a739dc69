paths:
  /organizations/{orgId}/workplace-analyses/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveWorkplaceAnalysis
      summary: Create or edit a workplace analysis
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkplaceAnalysisInput' } } }
      responses:
        '200': { $ref: '#/components/responses/WorkplaceAnalysis' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteWorkplaceAnalysis
      summary: Delete a workplace analysis
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    WorkplaceAnalysis:
      description: The stored workplace analysis.
      content: { application/json: { schema: { $ref: '#/components/schemas/WorkplaceAnalysis' } } }
  schemas:
    Permission: { enum: ['workplaceAnalysis:read', 'workplaceAnalysis:write'] }
    FeedRecords:
      properties:
        workplaceAnalysis:
          type: array
          items: { $ref: '#/components/schemas/WorkplaceAnalysis' }
          x-search-fields: [title, laboratory, findings]
          x-indexed-fields: [sampledAt]
    WorkplaceAnalysisFields:
      type: object
      required: [kind, title, result, sampledAt]
      properties:
        kind: { type: string, enum: [water, surface, air, other] }
        title: { $ref: '#/components/schemas/ShortText' }
        result: { type: string, enum: [compliant, nonCompliant, awaited] }
        sampledAt: { $ref: '#/components/schemas/CalendarDate' }
        nextDueAt: { $ref: '#/components/schemas/NullableCalendarDate' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        laboratory: { $ref: '#/components/schemas/NullableShortText' }
        findings: { $ref: '#/components/schemas/NullableLongText' }
        reportUrl: { $ref: '#/components/schemas/NullableFileUrl' }
    WorkplaceAnalysisInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/WorkplaceAnalysisFields']
    WorkplaceAnalysis:
      type: object
      required: [nextDueAt, unitId, laboratory, findings, reportUrl]
      allOf: [$ref: '#/components/schemas/RecordMetadata', $ref: '#/components/schemas/WorkplaceAnalysisFields']
