paths:
  /organizations/{orgId}/training-topics/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveTrainingTopic
      summary: Create or edit a training topic
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrainingTopicInput' } } }
      responses:
        '200': { $ref: '#/components/responses/TrainingTopic' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTrainingTopic
      summary: Delete a training topic
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    TrainingTopic:
      description: The stored training topic.
      content: { application/json: { schema: { $ref: '#/components/schemas/TrainingTopic' } } }
  schemas:
    ErrorCode: { enum: [topic_name_taken, topic_statutory] }
    FeedRecords:
      properties:
        trainingTopic:
          type: array
          items: { $ref: '#/components/schemas/TrainingTopic' }
          x-search-fields: [name]
    TrainingTopicFields:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/ShortText' }
        isRequiredForAll: { type: boolean, description: Whether an employee who never had this training is due for it. }
        durationHours: { type: [number, 'null'], exclusiveMinimum: 0, maximum: 1000 }
        validMonths:
          {
            type: [integer, 'null'],
            minimum: 1,
            maximum: 600,
            description: 'If null, the hazard class decides. An induction then does not expire.',
          }
        contents: { type: [string, 'null'], maxLength: 1000, description: Printed on certificates. }
    TrainingTopicInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/TrainingTopicFields']
    TrainingTopic:
      type: object
      required: [isRequiredForAll, durationHours, validMonths, contents]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/TrainingTopicFields'
        - type: object
          required: [statutoryKind]
          properties:
            statutoryKind:
              {
                type: [string, 'null'],
                description: Identifies a statutory topic whatever its name.,
                enum: [basic, induction, emergency, firstAid, null],
              }
