paths:
  /organizations/{orgId}/measurements/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveMeasurement
      summary: Create or edit a measurement
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MeasurementInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Measurement' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteMeasurement
      summary: Delete a measurement
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Measurement:
      description: The stored measurement.
      content: { application/json: { schema: { $ref: '#/components/schemas/Measurement' } } }
  schemas:
    Permission: { enum: ['measurement:read', 'measurement:write'] }
    FeedRecords:
      properties:
        measurement:
          type: array
          items: { $ref: '#/components/schemas/Measurement' }
          x-search-fields: [kind, notes]
          x-indexed-fields: [measuredAt, [kind, unitId, measuredAt, createdAt]]
    MeasurementFields:
      type: object
      required: [kind, value, unit, measuredAt, nextDueAt]
      properties:
        kind:
          {
            $ref: '#/components/schemas/ShortText',
            description: 'noise, dust, lighting, temperature, vibration, gas, or the name of a custom kind.',
          }
        value: { type: number, minimum: -1000000000, maximum: 1000000000 }
        unit: { type: string, maxLength: 20, pattern: '\S', description: 'The unit of value and limit, such as dB(A).' }
        limit: { type: [number, 'null'], minimum: -1000000000, maximum: 1000000000 }
        limitType:
          {
            type: string,
            enum: [maximum, minimum],
            description: 'If absent, minimum for lighting and maximum otherwise.',
          }
        measuredAt: { $ref: '#/components/schemas/CalendarDate' }
        nextDueAt: { $ref: '#/components/schemas/CalendarDate' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        notes: { $ref: '#/components/schemas/NullableLongText' }
        reportUrl: { $ref: '#/components/schemas/NullableFileUrl' }
    MeasurementInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/MeasurementFields']
    Measurement:
      type: object
      required: [limit, limitType, unitId, notes, reportUrl]
      allOf: [$ref: '#/components/schemas/RecordMetadata', $ref: '#/components/schemas/MeasurementFields']
