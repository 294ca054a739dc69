paths:
  /organizations/{orgId}/imports/people:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: importPeople
      summary: Create and update people from an .xlsx or .csv file of at most 10 MB and 50,000 rows
      description: >-
        People are matched by national ID, and an empty cell keeps the stored value. If any row is faulty nothing is
        stored, and the 422 names each cause in a field such as `rows.3.nationalId`.
      parameters:
        - name: dryRun
          in: query
          description: Reports what would happen, faulty rows included, and stores nothing.
          schema: { type: boolean }
        - { name: encoding, in: query, schema: { $ref: '#/components/schemas/TextEncoding' } }
        - name: columns
          in: query
          description: The field of each column, from the left. By default it is matched by the column's title.
          explode: false
          allowReserved: true
          schema: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/ImportField' } }
        - name: omitMissingUnits
          in: query
          description: >-
            Treats a unit that does not exist as an empty cell. By default it is created if the member has `unit:write`,
            and its rows are faulty otherwise.
          schema: { type: boolean }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { type: object, required: [file], properties: { file: { type: string, format: binary } } }
      responses:
        '200':
          description: What the import did, or would do.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportReport' } } }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/imports/people/template:
    parameters: [$ref: '#/components/parameters/OrgId']
    get:
      operationId: getPeopleTemplate
      summary: Download an empty workbook with the columns that the import reads
      parameters: [$ref: '#/components/parameters/Language']
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ErrorCode:
      enum:
        - import_column_missing
        - import_value_missing
        - import_text_too_long
        - import_letters_lost
        - import_extra_cells
        - import_national_id_invalid
        - import_national_id_scientific
        - import_national_id_repeated
        - import_date_invalid
        - import_date_month_first
        - import_phone_invalid
        - import_email_invalid
        - import_unit_missing
        - import_unit_ambiguous
        - import_too_many_units
        - import_person_out_of_scope
        - import_person_locked
    ImportField:
      type: string
      enum: [fullName, firstName, lastName, nationalId, jobTitle, unit, hireDate, birthDate, phone, email, ignored]
    ImportColumn:
      type: object
      required: [title, field, example]
      properties:
        title: { type: string, description: "The header cell, or else the column's letter." }
        field: { $ref: '#/components/schemas/ImportField' }
        example: { type: string }
    ImportChange:
      type: object
      required: [field, from, to]
      properties:
        field: { $ref: '#/components/schemas/ImportField' }
        from: { type: [string, 'null'] }
        to: { type: string }
    ImportError:
      type: object
      required: [field, column, value, code]
      properties:
        field: { $ref: '#/components/schemas/ImportField' }
        column: { type: string }
        value: { type: string }
        code: { $ref: '#/components/schemas/ErrorCode' }
        otherRowNumber: { type: integer, description: The earlier row with the same national ID. }
    ImportRow:
      type: object
      required: [rowNumber, fullName, changes, errors]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet program numbers it. }
        fullName: { type: string }
        changes: { type: array, items: { $ref: '#/components/schemas/ImportChange' } }
        errors: { type: array, items: { $ref: '#/components/schemas/ImportError' } }
    ImportRowGroup:
      type: object
      required: [count, rows]
      properties:
        count: { type: integer }
        rows: { type: array, description: The first 100., items: { $ref: '#/components/schemas/ImportRow' } }
    ImportReport:
      type: object
      required: [sheetName, columns, missingFields, missingUnits, new, changed, faulty, unchangedCount]
      properties:
        sheetName: { type: [string, 'null'], description: Null for a .csv file. }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        missingFields:
          type: array
          description: Required fields without a column. No row is examined while there is one.
          items: { $ref: '#/components/schemas/ImportField' }
        missingUnits: { type: array, items: { type: string } }
        new: { $ref: '#/components/schemas/ImportRowGroup' }
        changed: { $ref: '#/components/schemas/ImportRowGroup' }
        faulty: { $ref: '#/components/schemas/ImportRowGroup' }
        unchangedCount: { type: integer }
