components:
  schemas:
    ErrorCode: { enum: [signature_required, signature_invalid] }
    SignatureInput:
      type: object
      additionalProperties: false
      properties:
        signatureUrl: { $ref: '#/components/schemas/NullableFileUrl' }
    Signature:
      type: [object, 'null']
      description: Records an internal approval. It is not a qualified signature under Law 5070.
      required: [url, signerId, signedAt, contentHash]
      properties:
        url: { $ref: '#/components/schemas/FileUrl' }
        signerId: { $ref: '#/components/schemas/Id' }
        signedAt: { $ref: '#/components/schemas/Instant' }
        contentHash: { type: string, description: SHA-256 of the signed content as JSON with sorted keys. }
