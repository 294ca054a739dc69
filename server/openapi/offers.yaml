paths:
  /organizations/{orgId}/offers/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveOffer
      summary: Create or edit a draft offer
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OfferInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Offer' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteOffer
      summary: Delete a draft offer
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/offers/{id}/submit:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: submitOffer
      summary: Submit a draft offer for approval
      responses:
        '200': { $ref: '#/components/responses/Offer' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/offers/{id}/accept:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: acceptOffer
      summary: Record that the candidate accepted a sent offer
      responses:
        '200': { $ref: '#/components/responses/Offer' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/offers/{id}/decline:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: declineOffer
      summary: Record that the candidate declined a sent or accepted offer
      responses:
        '200': { $ref: '#/components/responses/Offer' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/offers/{id}/revise:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: reviseOffer
      summary: Return a sent or accepted offer to draft
      responses:
        '200': { $ref: '#/components/responses/Offer' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Offer:
      description: The stored offer.
      content: { application/json: { schema: { $ref: '#/components/schemas/Offer' } } }
  schemas:
    ErrorCode: { enum: [offer_exists, offer_status_mismatch, salary_precision] }
    FeedRecords:
      properties:
        offer:
          type: array
          items: { $ref: '#/components/schemas/Offer' }
          x-indexed-fields: [applicationId, status]
    OfferFields:
      type: object
      required: [applicationId, salary, startAt]
      properties:
        applicationId: { $ref: '#/components/schemas/Id' }
        salary:
          { type: number, exclusiveMinimum: 0, maximum: 100000000, description: 'Lira per month, to two decimals.' }
        salaryBasis: { type: string, enum: [gross, net] }
        startAt: { $ref: '#/components/schemas/CalendarDate' }
        terms: { $ref: '#/components/schemas/NullableLongText' }
    OfferInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/OfferFields']
    Offer:
      type: object
      required: [salaryBasis, terms]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/OfferFields'
        - type: object
          required: [status]
          properties: { status: { type: string, enum: [draft, pendingApproval, sent, accepted, declined] } }
