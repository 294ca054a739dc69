components:
  parameters:
    Language:
      name: language
      in: query
      description: The language of titles and values. The account's by default.
      schema: { $ref: '#/components/schemas/Language' }
  responses:
    Workbook:
      description: An .xlsx file.
      content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {} }
