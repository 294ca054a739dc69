components:
  schemas:
    HazardClassRules:
      type: object
      required:
        - hazardClass
        - firstTrainingHours
        - repeatTrainingHours
        - trainingRenewalYears
        - riskReviewYears
        - examinationYears
        - employeesPerTeamMember
        - employeesPerFirstAider
        - specialistMinutesPerEmployee
        - physicianMinutesPerEmployee
      properties:
        hazardClass: { type: string, enum: [low, hazardous, veryHazardous] }
        firstTrainingHours: { type: integer }
        repeatTrainingHours: { type: integer }
        trainingRenewalYears: { type: integer }
        riskReviewYears: { type: integer, description: Also the renewal period of an emergency plan. }
        examinationYears: { type: integer }
        employeesPerTeamMember: { type: integer, description: 'For each fire, rescue and protection team, rounded up.' }
        employeesPerFirstAider: { type: integer, description: Rounded up. }
        specialistMinutesPerEmployee: { type: integer, description: Per month. }
        physicianMinutesPerEmployee: { type: integer, description: Per month. }
    Regulations:
      type: object
      description: Figures of Turkish law that prefill forms and advise. Only `riskScales` can block a write.
      required: [checkedOn, hazardClasses, inductionHours, drillIntervalMonths, accidentNoticeBusinessDays]
      properties:
        checkedOn: { type: string, description: 'The month in which the figures were last checked, as YYYY-MM.' }
        inductionHours: { type: integer }
        drillIntervalMonths: { type: integer }
        accidentNoticeBusinessDays: { type: integer, description: The period for notifying SGK of an accident. }
        hazardClasses:
          type: object
          required: [low, hazardous, veryHazardous]
          properties:
            low: { $ref: '#/components/schemas/HazardClassRules' }
            hazardous: { $ref: '#/components/schemas/HazardClassRules' }
            veryHazardous: { $ref: '#/components/schemas/HazardClassRules' }
