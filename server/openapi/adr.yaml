components:
  schemas:
    Regulations:
      required: [adr]
      properties:
        adr: { $ref: '#/components/schemas/AdrRules' }
    AdrRules:
      type: object
      description: The exemption of ADR 1.1.3.6.
      required: [maxExemptPoints, categoryMultipliers, reducedMultiplier, reducedMultiplierUnNumbers]
      properties:
        maxExemptPoints: { type: integer }
        categoryMultipliers:
          type: object
          description: Points per kilogram or litre, by transport category. Category 0 has none, and is never exempt.
          additionalProperties: { type: integer }
        reducedMultiplier: { type: integer, description: Replaces that of category 1 for reducedMultiplierUnNumbers. }
        reducedMultiplierUnNumbers: { type: array, items: { type: string } }
    AdrClass:
      {
        type: string,
        enum: ['1', '2.1', '2.2', '2.3', '3', '4.1', '4.2', '4.3', '5.1', '5.2', '6.1', '6.2', '7', '8', '9'],
      }
    NullableAdrClass:
      type: [string, 'null']
      enum: ['1', '2.1', '2.2', '2.3', '3', '4.1', '4.2', '4.3', '5.1', '5.2', '6.1', '6.2', '7', '8', '9', null]
    AdrClassification:
      type: object
      description: Section 14 of a safety data sheet.
      required: [unNumber]
      properties:
        unNumber: { type: string, pattern: '^\d{4}$' }
        shippingName: { $ref: '#/components/schemas/NullableShortText' }
        adrClass: { $ref: '#/components/schemas/NullableAdrClass' }
        subsidiaryClasses:
          { type: array, maxItems: 3, uniqueItems: true, items: { $ref: '#/components/schemas/AdrClass' } }
        packingGroup: { type: [string, 'null'], enum: [I, II, III, null] }
        transportCategory: { type: [integer, 'null'], minimum: 0, maximum: 4 }
        tunnelCode: { type: [string, 'null'], enum: [B, B1000C, B/D, B/E, C, C5000D, C/D, C/E, D, D/E, E, '-', null] }
        physicalState: { type: [string, 'null'], enum: [liquid, solid, liquefiedGas, compressedGas, null] }
        uetdsUnId:
          {
            type: [string, 'null'],
            maxLength: 20,
            description: "The Ministry's code for the substance, `unId` in U-ETDS.",
          }
    TransportLoad:
      allOf:
        - $ref: '#/components/schemas/AdrClassification'
        - type: object
          required: [quantityKg]
          properties:
            quantityKg: { type: number, minimum: 0.001, maximum: 1000000 }
            quantityLitres: { type: [number, 'null'], minimum: 0.001, maximum: 1000000 }
            packageCount: { type: [integer, 'null'], minimum: 1, maximum: 100000 }
            packageType: { $ref: '#/components/schemas/NullableShortText' }
    TransportMode: { type: string, enum: [packages, tank, bulk] }
    NullableProvinceCode: { type: [integer, 'null'], minimum: 1, maximum: 81, description: The province's plate code. }
    TransportTrip:
      type: object
      required: [vehiclePlate, departAt]
      properties:
        vehiclePlate: { type: string, pattern: '^ {0,9}[A-Za-z0-9][A-Za-z0-9 -]{2,19}$' }
        trailerPlate: { type: [string, 'null'], pattern: '^ {0,9}[A-Za-z0-9][A-Za-z0-9 -]{2,19}$' }
        transportMode: { $ref: '#/components/schemas/TransportMode' }
        departAt: { $ref: '#/components/schemas/Instant' }
        arriveAt: { $ref: '#/components/schemas/NullableInstant' }
        driverName: { $ref: '#/components/schemas/NullableShortText' }
        driverNationalId: { type: [string, 'null'], pattern: '^\d{11}$' }
        consignorName: { $ref: '#/components/schemas/NullableShortText' }
        consignorTaxNo: { type: [string, 'null'], pattern: '^\d{10,11}$' }
        originAddress: { $ref: '#/components/schemas/NullableShortText' }
        originDistrict: { $ref: '#/components/schemas/NullableShortText' }
        originProvinceCode: { $ref: '#/components/schemas/NullableProvinceCode' }
        consigneeName: { $ref: '#/components/schemas/NullableShortText' }
        consigneeTaxNo: { type: [string, 'null'], pattern: '^\d{10,11}$' }
        destinationAddress: { $ref: '#/components/schemas/NullableShortText' }
        destinationDistrict: { $ref: '#/components/schemas/NullableShortText' }
        destinationProvinceCode: { $ref: '#/components/schemas/NullableProvinceCode' }
    TransportFailureReason:
      type: [string, 'null']
      description: Why the transport system did not assess a declaration. Null if it did, and `error` is its own text.
      enum: [addressMissing, credentialsMissing, credentialsRefused, detailsMissing, unreachable, null]
