paths:
  /organizations/{orgId}/postings/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: savePosting
      summary: Create or edit a job posting
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PostingInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Posting' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePosting
      summary: Delete a posting that has no applications
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/postings/{id}/open:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: openPosting
      summary: Open a posting for applications
      responses:
        '200': { $ref: '#/components/responses/Posting' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/postings/{id}/close:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: closePosting
      summary: Close a posting to new applications
      responses:
        '200': { $ref: '#/components/responses/Posting' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Posting:
      description: The stored posting.
      content: { application/json: { schema: { $ref: '#/components/schemas/Posting' } } }
  schemas:
    Permission: { enum: ['posting:read', 'recruitment:manage'] }
    FeedRecords:
      properties:
        posting:
          type: array
          items: { $ref: '#/components/schemas/Posting' }
          x-search-fields: [title]
          x-indexed-fields: [status]
    PostingFields:
      type: object
      required: [title]
      properties:
        title: { $ref: '#/components/schemas/ShortText' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        openingCount: { type: integer, minimum: 1, maximum: 1000 }
        description: { $ref: '#/components/schemas/NullableLongText' }
    PostingInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/PostingFields']
    Posting:
      type: object
      required: [unitId, openingCount, description]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/PostingFields'
        - type: object
          required: [status]
          properties: { status: { type: string, enum: [draft, open, closed] } }
