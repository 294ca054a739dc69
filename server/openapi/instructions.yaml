paths:
  /organizations/{orgId}/instructions/{id}:
    parameters: &recordParameters
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveInstruction
      summary: Create or edit a job instruction
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InstructionInput' } } }
      responses: &instructionResponses
        '200':
          description: The stored instruction.
          content: { application/json: { schema: { $ref: '#/components/schemas/InstructionWithAcknowledgements' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteInstruction
      summary: Delete an instruction with its acknowledgements
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/instructions/{id}/acknowledge:
    parameters: *recordParameters
    post:
      operationId: acknowledgeInstruction
      summary: Record that people have read an instruction
      description: Adds to the stored acknowledgements. A person who is recorded twice keeps the earlier time.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AcknowledgementInput' } } }
      responses: *instructionResponses
  /organizations/{orgId}/instructions/{id}/withdraw-acknowledgement:
    parameters: *recordParameters
    post:
      operationId: withdrawAcknowledgement
      summary: Remove an acknowledgement that was recorded by mistake
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AcknowledgementWithdrawalInput' } } }
      responses: *instructionResponses
components:
  schemas:
    Permission: { enum: ['instruction:write'] }
    FeedRecords:
      properties:
        instruction: { type: array, items: { $ref: '#/components/schemas/Instruction' }, x-search-fields: [title] }
        acknowledgement:
          type: array
          items: { $ref: '#/components/schemas/Acknowledgement' }
          x-indexed-fields: [instructionId, personId]
    InstructionFields:
      type: object
      required: [title, fileUrl]
      properties:
        title: { $ref: '#/components/schemas/ShortText' }
        fileUrl: { $ref: '#/components/schemas/FileUrl' }
        unitId: { $ref: '#/components/schemas/NullableId' }
    InstructionInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/InstructionFields']
    Instruction:
      type: object
      description: It applies to the employees of its unit and of the units below it.
      required: [unitId]
      allOf: [$ref: '#/components/schemas/RecordMetadata', $ref: '#/components/schemas/InstructionFields']
    InstructionWithAcknowledgements:
      allOf:
        - $ref: '#/components/schemas/Instruction'
        - type: object
          required: [ackPersonIds]
          properties:
            ackPersonIds:
              type: array
              description: Within the caller's unit scope. The feed sends one `acknowledgement` record for each instead.
              items: { $ref: '#/components/schemas/Id' }
    AcknowledgementInput:
      type: object
      additionalProperties: false
      required: [personIds]
      properties:
        personIds:
          { type: array, minItems: 1, maxItems: 500, uniqueItems: true, items: { $ref: '#/components/schemas/Id' } }
        acknowledgedAt: { $ref: '#/components/schemas/Instant' }
    AcknowledgementWithdrawalInput:
      type: object
      additionalProperties: false
      required: [personId]
      properties: { personId: { $ref: '#/components/schemas/Id' } }
    Acknowledgement:
      type: object
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - type: object
          required: [instructionId, personId, acknowledgedAt]
          properties:
            instructionId: { $ref: '#/components/schemas/Id' }
            personId: { $ref: '#/components/schemas/Id' }
            acknowledgedAt: { $ref: '#/components/schemas/Instant' }
