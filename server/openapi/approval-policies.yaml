paths:
  /organizations/{orgId}/approval-policies/{id}:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    put:
      operationId: saveApprovalPolicy
      summary: Set the ordered approvers of one kind of request
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalPolicyInput' } } }
      responses:
        '200': { $ref: '#/components/responses/ApprovalPolicy' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    ApprovalPolicy:
      description: The stored approver list.
      content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalPolicy' } } }
  schemas:
    Permission: { enum: ['approvalPolicy:write'] }
    ErrorCode: { enum: [approver_role_invalid] }
    FeedRecords:
      properties:
        approvalPolicy: { type: array, items: { $ref: '#/components/schemas/ApprovalPolicy' } }
    Account:
      properties:
        approverRoles:
          type: object
          description: The roles that can approve each kind of request.
          required: [hire, termination, offer]
          properties:
            hire: { type: array, items: { $ref: '#/components/schemas/Role' } }
            termination: { type: array, items: { $ref: '#/components/schemas/Role' } }
            offer: { type: array, items: { $ref: '#/components/schemas/Role' } }
    ApprovalPolicyFields:
      type: object
      required: [kind, approverIds]
      properties:
        kind: { $ref: '#/components/schemas/ApprovalKind' }
        approverIds:
          type: array
          description: Empty means the first admin.
          maxItems: 10
          uniqueItems: true
          items: { $ref: '#/components/schemas/Id' }
    ApprovalPolicyInput:
      type: object
      unevaluatedProperties: false
      allOf: [$ref: '#/components/schemas/EditMetadata', $ref: '#/components/schemas/ApprovalPolicyFields']
    ApprovalPolicy:
      type: object
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/ApprovalPolicyFields'
