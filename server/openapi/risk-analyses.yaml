paths:
  /organizations/{orgId}/risk-analyses/{id}:
    parameters: &writeParameters
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveRiskAnalysis
      summary: Create or edit a draft risk analysis
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RiskAnalysisInput' } } }
      responses: &analysisResponses
        '200': { $ref: '#/components/responses/RiskAnalysis' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteRiskAnalysis
      summary: Delete a draft risk analysis and its items
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/risk-analyses/{id}/approve:
    parameters: *writeParameters
    post:
      operationId: approveRiskAnalysis
      summary: Approve and lock a draft, superseding its previous revision
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/components/schemas/SignatureInput' } } }
      responses: *analysisResponses
  /organizations/{orgId}/risk-analyses/{id}/revise:
    parameters: *writeParameters
    post:
      operationId: reviseRiskAnalysis
      summary: Create the next revision of an approved analysis, and return it
      description: The new draft holds a copy of every item. A copy shares the actions of its earlier revisions.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RiskAnalysisRevision' } } }
      responses: *analysisResponses
  /organizations/{orgId}/risk-analyses/{id}/copy:
    parameters: *writeParameters
    post:
      operationId: copyRiskAnalysis
      summary: Copy an analysis to a unit as an independent draft, and return it
      description: Actions are not copied, so the entry of each high item needs an `action`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RiskAnalysisCopy' } } }
      responses: *analysisResponses
components:
  responses:
    RiskAnalysis:
      description: The stored risk analysis.
      content: { application/json: { schema: { $ref: '#/components/schemas/RiskAnalysis' } } }
  schemas:
    Permission: { enum: ['risk:read', 'risk:write'] }
    ErrorCode:
      enum:
        - risk_analysis_approved
        - risk_analysis_not_approved
        - risk_analysis_revised
        - risk_analysis_empty
        - risk_method_locked
        - risk_unit_locked
    FeedRecords:
      properties:
        riskAnalysis:
          type: array
          items: { $ref: '#/components/schemas/RiskAnalysis' }
          x-search-fields: [title]
          x-indexed-fields: [previousId]
    RiskMethod: { type: string, enum: [matrix, fineKinney] }
    RiskAnalysisDates:
      type: object
      required: [date, nextReviewAt]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        nextReviewAt: { $ref: '#/components/schemas/CalendarDate' }
    RiskAnalysisFields:
      allOf:
        - $ref: '#/components/schemas/RiskAnalysisDates'
        - $ref: '#/components/schemas/RiskAnalysisSubject'
    RiskAnalysisSubject:
      type: object
      required: [method]
      properties:
        method: { $ref: '#/components/schemas/RiskMethod' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        title: { $ref: '#/components/schemas/NullableShortText' }
        team: { type: [string, 'null'], maxLength: 2000, description: The members of the assessment team. }
    RiskAnalysisInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/RiskAnalysisFields']
    RiskAnalysis:
      type: object
      required: [unitId, title, team]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/RiskAnalysisDates'
        - $ref: '#/components/schemas/RiskAnalysisSubject'
        - type: object
          required: [status, revision, previousId, isSuperseded, approvedBy, approvedAt, signature]
          properties:
            status: { type: string, enum: [draft, approved] }
            revision: { type: integer, description: Starts at 1. }
            previousId: { $ref: '#/components/schemas/NullableId' }
            isSuperseded: { type: boolean, description: A later revision is approved. }
            approvedBy: { $ref: '#/components/schemas/NullableId' }
            approvedAt: { $ref: '#/components/schemas/NullableInstant' }
            signature: { $ref: '#/components/schemas/Signature' }
    RiskItemCopy:
      type: object
      additionalProperties: false
      required: [sourceId, id]
      properties:
        sourceId: { $ref: '#/components/schemas/Id' }
        id: { $ref: '#/components/schemas/Id' }
        action: { $ref: '#/components/schemas/NewAction' }
    DerivedRiskAnalysis:
      allOf:
        - $ref: '#/components/schemas/RiskAnalysisDates'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            items:
              type: array
              description: >-
                The ids of the copied items, so that an offline client can edit them. The server generates an id for an
                item with no entry, and ignores an entry whose source item is gone.
              maxItems: 1000
              items: { $ref: '#/components/schemas/RiskItemCopy' }
    RiskAnalysisRevision:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/DerivedRiskAnalysis']
    RiskAnalysisCopy:
      type: object
      unevaluatedProperties: false
      allOf:
        - $ref: '#/components/schemas/DerivedRiskAnalysis'
        - { type: object, required: [unitId], properties: { unitId: { $ref: '#/components/schemas/Id' } } }
