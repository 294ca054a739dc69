paths:
  /organizations/{orgId}/changes:
    parameters: [$ref: '#/components/parameters/OrgId']
    get:
      operationId: getChanges
      summary: Get the next page of the member's change feed
      parameters:
        - { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 5000 } }
        - name: types
          in: query
          allowReserved: true
          description: Comma-separated record types. All types by default.
          schema: { type: string, maxLength: 2000, pattern: '^[A-Za-z]+(,[A-Za-z]+)*$' }
      responses:
        '200':
          description: Records changed after the cursor.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeedPage' } } }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ErrorCode: { enum: [invalid_cursor] }
    FeedRecords:
      type: object
      description: >-
        One property per record type. Its `x-search-fields` are the text that a replica searches, and the first is its
        alphabetical order. Its `x-indexed-fields` are those that a replica filters or sorts by.
      additionalProperties: false
      properties: {}
    FeedPage:
      type: object
      required: [records, removedIds, cursor, hasNextPage, isReset]
      properties:
        records: { $ref: '#/components/schemas/FeedRecords' }
        removedIds:
          type: object
          description: An empty list names a changed source type of the dashboard that the member cannot read.
          additionalProperties: { type: array, items: { $ref: '#/components/schemas/Id' } }
        cursor: { type: string, description: Opaque. }
        hasNextPage: { type: boolean }
        isReset:
          type: boolean
          description: The cursor no longer applies. This page starts a full download that replaces the replica.
