paths:
  /organizations/{orgId}/insights:
    parameters: [$ref: '#/components/parameters/OrgId']
    get:
      operationId: getInsights
      summary: Get trends and accident rates within the member's role and unit scope
      parameters:
        - name: year
          in: query
          description: A calendar year. By default the period is this month and the 11 before it.
          schema: { type: integer, minimum: 2000, maximum: 2100 }
      responses:
        '200':
          description: The figures, each with the ids of the records that it counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/Insights' } } }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['insights:read'] }
    Regulations:
      required: [accidentRates]
      properties:
        accidentRates:
          type: object
          required: [referenceHours, daysPerDeath, daysPerIncapacityDegree]
          properties:
            referenceHours: { type: integer, description: Both rates are per this many hours worked. }
            daysPerDeath: { type: integer }
            daysPerIncapacityDegree: { type: integer }
    Insights:
      type: object
      description: A section is null if the member may not read its records.
      required: [calculatedAt, scores, incidents, actions]
      properties:
        calculatedAt: { $ref: '#/components/schemas/Instant' }
        scores: { type: array, description: Oldest first., items: { $ref: '#/components/schemas/ScorePoint' } }
        incidents: { oneOf: [$ref: '#/components/schemas/IncidentInsights', type: 'null'] }
        actions: { oneOf: [$ref: '#/components/schemas/ActionInsights', type: 'null'] }
    RecordIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
    ScorePoint:
      type: object
      required: [date, score, complianceLevel]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        score: { type: integer }
        complianceLevel: { $ref: '#/components/schemas/ComplianceLevel' }
    IncidentGroup:
      type: object
      required: [accidentIds, nearMissIds]
      properties:
        accidentIds: { $ref: '#/components/schemas/RecordIds' }
        nearMissIds: { $ref: '#/components/schemas/RecordIds' }
    IncidentInsights:
      type: object
      required: [lastAccident, byMonth, byUnit, rates]
      properties:
        lastAccident:
          type: [object, 'null']
          description: The newest accident, whatever the period.
          required: [id, date]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            date: { $ref: '#/components/schemas/CalendarDate' }
        byMonth:
          type: array
          description: Twelve months, oldest first.
          items:
            allOf:
              - $ref: '#/components/schemas/IncidentGroup'
              - { type: object, required: [month], properties: { month: { $ref: '#/components/schemas/MonthStart' } } }
        byUnit:
          type: array
          description: The units that have incidents of their own, most incidents first.
          items:
            allOf:
              - $ref: '#/components/schemas/IncidentGroup'
              - {
                  type: object,
                  required: [unitId],
                  properties: { unitId: { $ref: '#/components/schemas/NullableId' } },
                }
        rates:
          description: Null while no hours worked are entered for the period within the member's unit scope.
          oneOf: [$ref: '#/components/schemas/AccidentRates', type: 'null']
    AccidentRates:
      type: object
      required:
        [
          frequencyRate,
          severityRate,
          hours,
          monthCount,
          accidentIds,
          excludedAccidentIds,
          lostDays,
          deathCount,
          incapacityDegrees,
        ]
      properties:
        frequencyRate: { type: number }
        severityRate: { type: number }
        hours: { type: integer }
        monthCount: { type: integer, description: The months that have hours. }
        accidentIds: { $ref: '#/components/schemas/RecordIds' }
        excludedAccidentIds:
          type: array
          description: Accidents whose month and unit have no hours, and that therefore count toward neither rate.
          items: { $ref: '#/components/schemas/Id' }
        lostDays: { type: integer }
        deathCount: { type: integer }
        incapacityDegrees: { type: number }
    ActionInsights:
      type: object
      description: The actions verified in the period, by calendar days from creation to verification.
      required: [closedCount, onTimeCount, medianDays, ranges]
      properties:
        closedCount: { type: integer }
        onTimeCount: { type: integer, description: Those completed by their due date. }
        medianDays: { type: [number, 'null'] }
        ranges:
          type: array
          items:
            type: object
            required: [minDays, maxDays, ids]
            properties:
              minDays: { type: integer }
              maxDays: { type: [integer, 'null'] }
              ids: { $ref: '#/components/schemas/RecordIds' }
