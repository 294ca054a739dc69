paths:
  /organizations/{orgId}/trademarks/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveTrademark
      summary: Create or edit a trademark
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrademarkInput' } } }
      responses:
        '200':
          description: The stored trademark.
          content: { application/json: { schema: { $ref: '#/components/schemas/Trademark' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTrademark
      summary: Delete a trademark
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['trademark:write'] }
    Regulations:
      required: [trademarkTermYears]
      properties:
        trademarkTermYears: { type: integer, description: 'From the filing date, and again from each renewal.' }
    FeedRecords:
      properties:
        trademark:
          type: array
          items: { $ref: '#/components/schemas/Trademark' }
          x-search-fields: [name, registrationNo]
    TrademarkFields:
      type: object
      required: [name, renewalAt]
      properties:
        name: { $ref: '#/components/schemas/ShortText' }
        registrationNo: { $ref: '#/components/schemas/NullableShortText' }
        classes: { $ref: '#/components/schemas/NullableShortText' }
        filedAt: { $ref: '#/components/schemas/NullableCalendarDate' }
        renewalAt: { $ref: '#/components/schemas/CalendarDate' }
        notes: { $ref: '#/components/schemas/NullableLongText' }
    TrademarkInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/TrademarkFields']
    Trademark:
      type: object
      required: [registrationNo, classes, filedAt, notes]
      allOf: [$ref: '#/components/schemas/RecordMetadata', $ref: '#/components/schemas/TrademarkFields']
