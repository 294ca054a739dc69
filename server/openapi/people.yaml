paths:
  /organizations/{orgId}/people/{id}:
    parameters: &recordParameters
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: savePerson
      summary: Create or edit a person and their identity details
      description: >-
        A `nationalId` that another file has is refused with `national_id_taken`, whatever that file's status.
        `activatePerson` employs someone who already has a file.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PersonInput' } } }
      responses:
        '200':
          description: The stored person.
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonWithIdentity' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePerson
      summary: Delete a person whom no record refers to
      description: The application and closed hire requests of a candidate who was never employed stay, without `personId`.
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/people/{id}/activate:
    parameters: *recordParameters
    post:
      operationId: activatePerson
      summary: Employ a person who already has a personnel file
      description: |
        Activates the file of a rejected or withdrawn hire with the given fields. An empty `birthDate`, `phone` or
        `email` keeps the stored value. `nationalId` must be the file's, and `fullName` must have the file's given name
        (`national_id_name_mismatch`). A pending request refuses it with `subject_locked`, and an anonymized person with
        `record_anonymized`.

        While module `hr` is disabled it also rehires a terminated person: `hireDate` must follow `terminationDate`
        (`rehire_too_early`), which is cleared, and the equipment, duties and team memberships of the earlier employment
        end. While `hr` is enabled the answer is `hire_request_required`.

        It succeeds for a person who is already employed, because two clients can queue it. Then no empty field erases a
        value, a field that the file lacks is added, and the later `updatedAt` wins the others, as in a PUT.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PersonInput' } } }
      responses:
        '200':
          description: The stored person.
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonWithIdentity' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Permission: { enum: ['person:write', 'personIdentity:read'] }
    ErrorCode:
      {
        enum:
          [
            national_id_taken,
            national_id_name_mismatch,
            hire_after_termination,
            hire_request_required,
            rehire_too_early,
          ],
      }
    FeedRecords:
      properties:
        person:
          type: array
          items: { $ref: '#/components/schemas/Person' }
          x-search-fields: [fullName, jobTitle]
          x-indexed-fields: [status, [unitId, status]]
        personIdentity:
          type: array
          items: { $ref: '#/components/schemas/PersonIdentity' }
          x-indexed-fields: [nationalId]
    NationalId: { type: string, pattern: '^\d{11}$' }
    PersonStatus: { type: string, enum: [candidate, active, terminationPending, terminated] }
    PersonJobFields:
      type: object
      required: [fullName]
      properties:
        fullName: { $ref: '#/components/schemas/ShortText' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        jobTitle: { $ref: '#/components/schemas/NullableShortText' }
        hireDate: { $ref: '#/components/schemas/NullableCalendarDate' }
    PersonPrivateFields:
      type: object
      properties:
        birthDate: { $ref: '#/components/schemas/NullableCalendarDate' }
        phone: { $ref: '#/components/schemas/NullablePhone' }
        email: { $ref: '#/components/schemas/NullableEmail' }
    PersonFields:
      type: object
      allOf:
        - $ref: '#/components/schemas/PersonJobFields'
        - $ref: '#/components/schemas/PersonPrivateFields'
        - type: object
          required: [nationalId]
          properties: { nationalId: { $ref: '#/components/schemas/NationalId' } }
    PersonInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/PersonFields']
    Person:
      type: object
      description: What every role reads about a person.
      required: [unitId, jobTitle, hireDate]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/PersonJobFields'
        - type: object
          required: [status, terminationDate]
          properties:
            status: { $ref: '#/components/schemas/PersonStatus' }
            terminationDate: { $ref: '#/components/schemas/NullableCalendarDate' }
    PersonIdentity:
      type: object
      description: The restricted fields of the person with the same id.
      required: [birthDate, phone, email]
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/PersonPrivateFields'
        - type: object
          required: [nationalId]
          properties: { nationalId: { type: [string, 'null'], description: Null once the person is anonymized. } }
    PersonWithIdentity:
      type: object
      allOf: [$ref: '#/components/schemas/Person', $ref: '#/components/schemas/PersonIdentity']
