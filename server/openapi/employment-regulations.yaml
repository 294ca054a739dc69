components:
  schemas:
    TerminationReason:
      type: string
      enum: [resignation, dismissal, justCause, probation, mutualAgreement, contractEnd, retirement, other]
    Regulations:
      required: [employment]
      properties:
        employment:
          type: object
          required: [noticePeriods, noticeReasons, exitNoticeDays]
          properties:
            noticePeriods:
              type: array
              description: Ascending by length of service.
              items:
                type: object
                required: [minServiceMonths, weeks]
                properties: { minServiceMonths: { type: integer }, weeks: { type: integer } }
            noticeReasons:
              type: array
              description: The termination reasons to which a notice period applies.
              items: { $ref: '#/components/schemas/TerminationReason' }
            exitNoticeDays: { type: integer, description: The days within which SGK is told of an exit. }
