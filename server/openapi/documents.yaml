paths:
  /organizations/{orgId}/documents/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveDocument
      summary: Create or edit a document of a person, a unit or the company
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DocumentInput' } } }
      responses:
        '200':
          description: The stored document.
          content: { application/json: { schema: { $ref: '#/components/schemas/Document' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteDocument
      summary: Delete a document
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['personDocument:write', 'companyDocument:write'] }
    FeedRecords:
      properties:
        document:
          type: array
          items: { $ref: '#/components/schemas/Document' }
          x-search-fields: [name]
          x-indexed-fields: [ownerId]
    DocumentFields:
      type: object
      required: [ownerType, ownerId, name, url]
      properties:
        ownerType: { type: string, enum: [person, organization, unit] }
        ownerId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/ShortText' }
        url: { $ref: '#/components/schemas/FileUrl' }
        expiresAt: { $ref: '#/components/schemas/NullableCalendarDate' }
    DocumentInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/DocumentFields']
    Document:
      type: object
      required: [expiresAt]
      allOf: [$ref: '#/components/schemas/RecordMetadata', $ref: '#/components/schemas/DocumentFields']
