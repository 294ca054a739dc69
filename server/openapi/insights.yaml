components:
  schemas:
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
