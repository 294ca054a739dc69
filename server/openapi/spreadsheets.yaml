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
  schemas:
    ErrorCode:
      enum:
        - spreadsheet_too_large
        - spreadsheet_too_many_rows
        - spreadsheet_unreadable
        - spreadsheet_legacy_format
        - spreadsheet_unclosed_quote
        - spreadsheet_empty
        - wrong_encoding
    TextEncoding: { type: string, description: Of a CSV file. UTF-8 by default., enum: [utf-8, windows-1254, utf-16] }
