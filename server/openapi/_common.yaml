openapi: 3.1.0
info:
  title: Baret API
  version: 0.3.0
  description: >-
    Records, workflow commands and the change feed of the Baret app. Every response carries the server's time in the
    `Baret-Server-Time` header.
servers: [{ url: / }]
security: [{ bearerToken: [] }]
paths:
  /health:
    get:
      operationId: getHealth
      summary: Report whether the database answers
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema: { type: object, required: [status], properties: { status: { type: string, enum: [ok] } } }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }
  parameters:
    OrgId: { name: orgId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated key has no second effect.
      schema: { type: string, pattern: '^[\w.:-]{1,100}$' }
    DeviceId:
      name: Device-Id
      in: header
      description: Consecutive edits from one device never conflict with each other.
      schema: { type: string, pattern: '^[\w.:-]{1,100}$' }
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    NoContent:
      description: The request took effect, and there is no record that the caller may read.
  schemas:
    Id: { type: string, pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
    NullableId: { type: [string, 'null'], pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
    # The date-time format also admits leap seconds and offsets without minutes, which Date cannot parse.
    Instant:
      {
        type: string,
        format: date-time,
        pattern: '^(19|2[01])\d\d-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d+)?(Z|[+-]\d\d:\d\d)$',
      }
    NullableInstant:
      {
        type: [string, 'null'],
        format: date-time,
        pattern: '^(19|2[01])\d\d-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d+)?(Z|[+-]\d\d:\d\d)$',
      }
    CalendarDate: { type: string, format: date, pattern: '^(19|2[01])' }
    NullableCalendarDate: { type: [string, 'null'], format: date, pattern: '^(19|2[01])' }
    ShortText: { type: string, maxLength: 200, pattern: '\S' }
    NullableShortText: { type: [string, 'null'], maxLength: 200 }
    LongText: { type: string, maxLength: 10000, pattern: '\S' }
    NullableLongText: { type: [string, 'null'], maxLength: 10000 }
    Email: { type: string, maxLength: 254, pattern: '^\s*[\w.%+''-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+\s*$' }
    NullableEmail:
      { type: [string, 'null'], maxLength: 254, pattern: '^\s*[\w.%+''-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+\s*$' }
    NullablePhone: { type: [string, 'null'], pattern: '^\s*\+?[\d ().-]{7,25}$' }
    FileUrl: { type: string, pattern: '^/organizations/[0-9a-f-]{36}/files/[0-9a-f-]{36}$' }
    NullableFileUrl: { type: [string, 'null'], pattern: '^/organizations/[0-9a-f-]{36}/files/[0-9a-f-]{36}$' }
    PhotoUrls: { type: array, maxItems: 20, uniqueItems: true, items: { $ref: '#/components/schemas/FileUrl' } }
    Latitude: { type: [number, 'null'], minimum: -90, maximum: 90 }
    Longitude: { type: [number, 'null'], minimum: -180, maximum: 180 }
    Language: { type: string, enum: [en, tr] }
    Role: { type: string, enum: [admin, safety, hazmat, hr, ops, field, physician] }
    ModuleName: { type: string, enum: [safety, hazmat, hr, approvals, brand, health] }
    HazardClass: { type: [string, 'null'], enum: [low, hazardous, veryHazardous, null] }
    Permission: { type: string, enum: [] }
    ReasonInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties: { reason: { $ref: '#/components/schemas/LongText' } }
    EditMetadata:
      type: object
      required: [updatedAt]
      properties:
        updatedAt:
          type: string
          format: date-time
          pattern: ':\d\d:[0-5]\d(\.\d+)?([Zz]|[+-]\d\d:?\d\d)$'
          description: When the user made the edit. Unlike an Instant it may be in any year, as a wrong clock's is.
        baseVersion: { type: integer, minimum: 0, maximum: 2147483647, description: The version that the user edited. }
    RecordMetadata:
      type: object
      required: [id, orgId, version, updatedAt, createdAt, createdBy]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        createdBy: { $ref: '#/components/schemas/Id' }
        isAnonymized:
          type: boolean
          description: On people, members and incidents. If true, a PUT of the record, or of a record about that person, is refused.
    ErrorCode:
      type: string
      enum:
        - bad_request
        - unauthenticated
        - forbidden
        - module_disabled
        - not_found
        - record_deleted
        - record_anonymized
        - record_in_use
        - duplicate
        - too_large
        - validation_failed
        - required
        - invalid
        - unknown_reference
        - unit_required
        - assignee_out_of_scope
        - rate_limited
        - server_busy
        - storage_full
        - internal_error
    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field: { type: string, description: Dotted path of the field in the request. }
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
    Problem:
      type: object
      required: [status, code, title, detail]
      properties:
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        title: { type: string }
        detail: { type: string }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
