paths:
  /organizations/{orgId}/trainings/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveTraining
      summary: Create or edit a training
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrainingInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Training' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTraining
      summary: Delete a training
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Training:
      description: The stored training.
      content: { application/json: { schema: { $ref: '#/components/schemas/Training' } } }
  schemas:
    Permission: { enum: ['training:read', 'training:write'] }
    ErrorCode: { enum: [assignee_cannot_read_trainings] }
    Account:
      properties:
        trainingAssigneeRoles: { type: array, items: { $ref: '#/components/schemas/Role' } }
    FeedRecords:
      properties:
        training:
          type: array
          items: { $ref: '#/components/schemas/Training' }
          x-search-fields: [topic, trainer]
          x-indexed-fields: [plannedAt, status]
    TrainingFields:
      type: object
      required: [topic, plannedAt, durationHours, trainer, validMonths]
      properties:
        topic:
          {
            $ref: '#/components/schemas/ShortText',
            description: 'The name of the topic. Without topicId it selects the topic, or creates it.',
          }
        topicId: { $ref: '#/components/schemas/Id' }
        plannedAt: { $ref: '#/components/schemas/Instant' }
        durationHours: { type: number, exclusiveMinimum: 0, maximum: 1000 }
        trainer: { $ref: '#/components/schemas/ShortText' }
        validMonths:
          { type: [integer, 'null'], minimum: 1, maximum: 600, description: Null if the training does not expire. }
        delivery: { type: string, enum: [faceToFace, remote] }
        provider: { $ref: '#/components/schemas/NullableShortText' }
        location: { $ref: '#/components/schemas/NullableShortText' }
        assigneeId: { $ref: '#/components/schemas/Id', description: By default the creator. }
        unitId: { $ref: '#/components/schemas/NullableId' }
    TrainingInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/TrainingFields']
    Training:
      type: object
      required: [topicId, delivery, provider, location, assigneeId, unitId]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/TrainingFields'
        - type: object
          required: [status, validUntil]
          properties:
            status:
              {
                type: string,
                description: 'held once someone is present, and certified while everyone present has a certificate number.',
                enum: [planned, held, certified],
              }
            validUntil: { $ref: '#/components/schemas/NullableCalendarDate', description: The last day of validity. }
