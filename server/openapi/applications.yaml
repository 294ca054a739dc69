paths:
  /organizations/{orgId}/applications/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveApplication
      summary: Add a candidate to an open posting
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApplicationInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Application' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteApplication
      summary: Delete an application and its offers, unless an approval request refers to it
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/applications/{id}/move:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: moveApplication
      summary: Move an application to another stage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApplicationMove' } } }
      responses:
        '200': { $ref: '#/components/responses/Application' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/applications/{id}/schedule-interview:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: scheduleInterview
      summary: Set the interview time and move to the interview stage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InterviewInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Application' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/applications/{id}/reject:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: rejectApplication
      summary: Reject an application
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Application' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/applications/{id}/request-hire:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: requestHire
      summary: Request the hire of an applicant at the offer stage
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HireInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Application' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Application:
      description: The stored application.
      content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
  schemas:
    ErrorCode: { enum: [already_applied, posting_not_open, application_closed, application_not_at_offer] }
    FeedRecords:
      properties:
        application:
          type: array
          items: { $ref: '#/components/schemas/Application' }
          x-indexed-fields: [postingId, candidateId, stage]
    ApplicationFields:
      type: object
      required: [postingId, candidateId]
      properties:
        postingId: { $ref: '#/components/schemas/Id' }
        candidateId: { $ref: '#/components/schemas/Id' }
    ApplicationInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/ApplicationFields']
    ApplicationMove:
      type: object
      additionalProperties: false
      required: [stage]
      properties: { stage: { type: string, enum: [applied, screening, interview, offer] } }
    InterviewInput:
      type: object
      additionalProperties: false
      required: [interviewAt]
      properties: { interviewAt: { $ref: '#/components/schemas/Instant' } }
    HireInput:
      type: object
      additionalProperties: false
      description: >-
        What the personnel file lacks. `nationalId` is required unless an earlier request opened the file, and then
        corrects it. `hireDate` defaults to the offer's start date, and `unitId` and `jobTitle` to the posting's.
      properties:
        nationalId: { $ref: '#/components/schemas/NationalId' }
        birthDate: { $ref: '#/components/schemas/NullableCalendarDate' }
        hireDate: { $ref: '#/components/schemas/CalendarDate' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        jobTitle: { $ref: '#/components/schemas/ShortText' }
    Application:
      type: object
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/ApplicationFields'
        - type: object
          required: [stage, stageChangedAt, interviewAt, rejectionReason, personId]
          properties:
            stage: { type: string, enum: [applied, screening, interview, offer, hired, rejected] }
            stageChangedAt: { $ref: '#/components/schemas/Instant' }
            interviewAt: { $ref: '#/components/schemas/NullableInstant' }
            rejectionReason: { $ref: '#/components/schemas/NullableLongText' }
            personId: { $ref: '#/components/schemas/NullableId' }
