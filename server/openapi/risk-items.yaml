paths:
  /organizations/{orgId}/risk-items/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveRiskItem
      summary: Create or edit a hazard of a draft risk analysis
      description: An item of level high or veryHigh needs `action`, unless it has an action already.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RiskItemInput' } } }
      responses:
        '200':
          description: The stored item.
          content: { application/json: { schema: { $ref: '#/components/schemas/RiskItem' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteRiskItem
      summary: Delete a hazard of a draft risk analysis, keeping its actions
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ErrorCode: { enum: [risk_action_required, risk_only_action, risk_item_limit] }
    FeedRecords:
      properties:
        riskItem:
          type: array
          items: { $ref: '#/components/schemas/RiskItem' }
          x-search-fields: [hazard, controls]
          x-indexed-fields: [[analysisId, level, score], [originId, isActionRequired]]
    Regulations:
      required: [riskScales]
      properties:
        riskScales:
          type: object
          required: [matrix, fineKinney]
          properties:
            matrix: { $ref: '#/components/schemas/RiskScale' }
            fineKinney: { $ref: '#/components/schemas/RiskScale' }
    RiskLevel: { type: string, enum: [low, medium, acceptable, possible, substantial, high, veryHigh] }
    RiskBand:
      type: object
      required: [level, minScore, isActionRequired]
      properties:
        level: { $ref: '#/components/schemas/RiskLevel' }
        minScore: { type: number }
        isActionRequired: { type: boolean }
    RiskScale:
      type: object
      description: The values that each factor admits. The score is the product of the factors.
      required: [likelihood, frequency, severity, bands]
      properties:
        likelihood: { type: array, items: { type: number } }
        frequency: { type: array, items: { type: number }, description: Empty if the method has no such factor. }
        severity: { type: array, items: { type: number } }
        bands: { type: array, items: { $ref: '#/components/schemas/RiskBand' }, description: Highest first. }
    RiskItemContent:
      type: object
      required: [analysisId, hazard, likelihood, severity]
      properties:
        analysisId: { $ref: '#/components/schemas/Id' }
        hazard: { type: string, maxLength: 500, pattern: '\S' }
        likelihood: { type: number, minimum: 0.1, maximum: 10, description: The probability in Fine-Kinney. }
        frequency: { type: [number, 'null'], minimum: 0.5, maximum: 10, description: Fine-Kinney only. }
        severity: { type: integer, minimum: 1, maximum: 100 }
        controls: { $ref: '#/components/schemas/NullableLongText' }
        residualLikelihood: { type: [number, 'null'], minimum: 0.1, maximum: 10 }
        residualFrequency: { type: [number, 'null'], minimum: 0.5, maximum: 10 }
        residualSeverity: { type: [integer, 'null'], minimum: 1, maximum: 100 }
        photoUrls: { $ref: '#/components/schemas/PhotoUrls' }
    RiskItemFields:
      allOf:
        - $ref: '#/components/schemas/RiskItemContent'
        - { type: object, properties: { action: { $ref: '#/components/schemas/NewAction' } } }
    RiskItemInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/RiskItemFields']
    RiskItemScores:
      type: object
      required: [score, level, isActionRequired, residualScore, residualLevel]
      properties:
        score: { type: number }
        level: { $ref: '#/components/schemas/RiskLevel' }
        isActionRequired: { type: boolean }
        residualScore: { type: [number, 'null'] }
        residualLevel: { oneOf: [$ref: '#/components/schemas/RiskLevel', type: 'null'] }
    RiskItem:
      type: object
      required: [frequency, controls, residualLikelihood, residualFrequency, residualSeverity, photoUrls]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/RiskItemContent'
        - $ref: '#/components/schemas/RiskItemScores'
        - type: object
          description: '`originId` is the id of this hazard in the first revision that holds it.'
          required: [originId]
          properties:
            originId: { $ref: '#/components/schemas/Id' }
