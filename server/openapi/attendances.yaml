paths:
  /organizations/{orgId}/trainings/{id}/add-attendees:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: addAttendees
      summary: Add people to a training
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AttendeeSelection' } } }
      responses:
        '200': { $ref: '#/components/responses/Training' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/trainings/{id}/mark-attendance:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: markAttendance
      summary: 'Mark people present or absent, adding those who are not listed'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceMarks' } } }
      responses:
        '200': { $ref: '#/components/responses/Training' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/trainings/{id}/issue-certificates:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: issueCertificates
      summary: Number the certificate of each person present who has none
      responses:
        '200': { $ref: '#/components/responses/Training' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/attendances/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    delete:
      operationId: deleteAttendance
      summary: Remove an attendee and revoke their certificate
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/attendances/{id}/attach-certificate:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: attachCertificate
      summary: Store the PDF of a numbered certificate that has none
      description: A PDF whose `certificateNo` or `training` is outdated is discarded, and the request succeeds.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CertificateFile' } } }
      responses:
        '200': { $ref: '#/components/responses/Attendance' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Attendance:
      description: The stored attendance.
      content: { application/json: { schema: { $ref: '#/components/schemas/Attendance' } } }
  schemas:
    ErrorCode: { enum: [training_in_future, training_not_held, attendee_certified, certificate_not_issued] }
    FeedRecords:
      properties:
        attendance:
          type: array
          items: { $ref: '#/components/schemas/Attendance' }
          x-search-fields: [topic]
          x-indexed-fields: [trainingId, personId, topicId]
    AttendeeSelection:
      type: object
      additionalProperties: false
      required: [personIds]
      properties:
        personIds: { type: array, minItems: 1, maxItems: 1000, items: { $ref: '#/components/schemas/Id' } }
    AttendanceMarks:
      type: object
      additionalProperties: false
      required: [personIds, present]
      properties:
        personIds: { type: array, minItems: 1, maxItems: 1000, items: { $ref: '#/components/schemas/Id' } }
        present: { type: boolean }
        markedAt:
          {
            $ref: '#/components/schemas/Instant',
            description: 'When the user marked. Of two marks for one person, the later wins.',
          }
    CertificateFile:
      type: object
      additionalProperties: false
      required: [certificateUrl]
      properties:
        certificateUrl: { $ref: '#/components/schemas/FileUrl' }
        certificateNo: { $ref: '#/components/schemas/NullableShortText', description: The number that the PDF shows. }
        training: { $ref: '#/components/schemas/CertifiedTraining' }
    CertifiedTraining:
      type: object
      description: The values of the Training that the PDF shows.
      additionalProperties: false
      required: [topicId, plannedAt, durationHours, delivery, trainer, provider, validUntil]
      properties:
        topicId: { $ref: '#/components/schemas/Id' }
        plannedAt: { $ref: '#/components/schemas/Instant' }
        durationHours: { type: number }
        delivery: { type: string, enum: [faceToFace, remote] }
        trainer: { $ref: '#/components/schemas/ShortText' }
        provider: { $ref: '#/components/schemas/NullableShortText' }
        validUntil: { $ref: '#/components/schemas/NullableCalendarDate' }
    Attendance:
      type: object
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - type: object
          description: id is the first 18 characters of trainingId followed by the last 18 of personId.
          required: [trainingId, personId, present, markedAt, certificateNo, certifiedAt, certificateUrl]
          properties:
            trainingId: { $ref: '#/components/schemas/Id' }
            personId: { $ref: '#/components/schemas/Id' }
            present: { type: boolean }
            markedAt: { $ref: '#/components/schemas/NullableInstant' }
            certificateNo: { $ref: '#/components/schemas/NullableShortText' }
            certifiedAt: { $ref: '#/components/schemas/NullableCalendarDate' }
            certificateUrl: { $ref: '#/components/schemas/NullableFileUrl' }
            isAnonymized: { type: boolean, description: 'The person was anonymized, so no certificate PDF is stored.' }
        - type: object
          description: Copied from the training, which may be outside the unit scope of a member who sees the person.
          required: [topicId, topic, plannedAt, validUntil]
          properties:
            topicId: { $ref: '#/components/schemas/Id' }
            topic: { $ref: '#/components/schemas/ShortText' }
            plannedAt: { $ref: '#/components/schemas/Instant' }
            validUntil: { $ref: '#/components/schemas/NullableCalendarDate' }
