paths:
  /organizations/{orgId}/worked-hours/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveWorkedHours
      summary: Enter or correct the hours worked in one month
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkedHoursInput' } } }
      responses:
        '200':
          description: The stored entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkedHours' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteWorkedHours
      summary: Delete an entry of hours worked
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['workedHours:read', 'workedHours:write'] }
    ErrorCode: { enum: [hours_already_entered, hours_in_future] }
    FeedRecords:
      properties:
        workedHours:
          type: array
          items: { $ref: '#/components/schemas/WorkedHours' }
          x-indexed-fields: [month]
    MonthStart: { type: string, pattern: '^2[01]\d\d-(0[1-9]|1[0-2])-01$', description: The first day of a month. }
    WorkedHoursFields:
      type: object
      description: The hours of a unit include those of the units below it. A null `unitId` is the whole organization.
      required: [month, hours]
      properties:
        month: { $ref: '#/components/schemas/MonthStart' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        hours: { type: integer, minimum: 1, maximum: 100000000 }
    WorkedHoursInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/WorkedHoursFields']
    WorkedHours:
      type: object
      required: [unitId]
      allOf: [$ref: '#/components/schemas/RecordMetadata', $ref: '#/components/schemas/WorkedHoursFields']
