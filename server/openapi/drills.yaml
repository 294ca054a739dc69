paths:
  /organizations/{orgId}/drills/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveDrill
      summary: Create or edit a drill
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DrillInput' } } }
      responses:
        '200': { $ref: '#/components/responses/Drill' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteDrill
      summary: Delete a drill
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Drill:
      description: The stored drill.
      content: { application/json: { schema: { $ref: '#/components/schemas/Drill' } } }
  schemas:
    Permission: { enum: ['drill:read', 'drill:write'] }
    FeedRecords:
      properties:
        drill:
          type: array
          items: { $ref: '#/components/schemas/Drill' }
          x-search-fields: [scenario, findings]
          x-indexed-fields: [heldAt]
    DrillFields:
      type: object
      required: [kind, scenario, heldAt]
      properties:
        kind: { type: string, enum: [fire, earthquake, chemicalSpill, firstAid, other] }
        scenario: { $ref: '#/components/schemas/ShortText' }
        heldAt: { $ref: '#/components/schemas/CalendarDate' }
        nextDueAt: { $ref: '#/components/schemas/NullableCalendarDate' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        participantCount: { type: [integer, 'null'], minimum: 1, maximum: 1000000 }
        durationMinutes: { type: [number, 'null'], exclusiveMinimum: 0, maximum: 1440 }
        findings: { $ref: '#/components/schemas/NullableLongText' }
        reportUrl: { $ref: '#/components/schemas/NullableFileUrl' }
    DrillInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/DrillFields']
    Drill:
      type: object
      required: [nextDueAt, unitId, participantCount, durationMinutes, findings, reportUrl]
      allOf: [$ref: '#/components/schemas/RecordMetadata', $ref: '#/components/schemas/DrillFields']
