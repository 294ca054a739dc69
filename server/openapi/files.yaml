paths:
  /organizations/{orgId}/files/{id}:
    parameters: [$ref: '#/components/parameters/OrgId', $ref: '#/components/parameters/Id']
    put:
      operationId: uploadFile
      summary: Upload a JPEG, PNG or PDF of at most 25 MB
      description: Files are immutable. Uploading the same bytes again succeeds.
      parameters: [$ref: '#/components/parameters/IdempotencyKey']
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { type: object, required: [file], properties: { file: { type: string, format: binary } } }
      responses:
        '200':
          description: The stored file.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoredFile' } } }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: downloadFile
      summary: Download a file of a readable record
      responses:
        '200':
          description: The file's bytes.
          content: { image/jpeg: {}, image/png: {}, application/pdf: {} }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ErrorCode: { enum: [file_missing, file_type_unsupported, file_immutable] }
    StoredFile:
      type: object
      required: [id, url, name, contentType, byteCount, sha256]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        url: { $ref: '#/components/schemas/FileUrl' }
        name: { type: string }
        contentType: { type: string }
        byteCount: { type: integer }
        sha256: { type: string }
