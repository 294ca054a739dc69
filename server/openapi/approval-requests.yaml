paths:
  /organizations/{orgId}/approval-requests/{id}/approve:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: approveRequest
      summary: Approve the current step
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignatureInput' } } }
      responses:
        '200': { $ref: '#/components/responses/ApprovalRequest' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/approval-requests/{id}/reject:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: rejectRequest
      summary: Reject the request at the current step
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
      responses:
        '200': { $ref: '#/components/responses/ApprovalRequest' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/approval-requests/{id}/withdraw:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: withdrawRequest
      summary: Withdraw one's own request
      responses:
        '200': { $ref: '#/components/responses/ApprovalRequest' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /organizations/{orgId}/approval-requests/{id}/replace-approver:
    parameters:
      - $ref: '#/components/parameters/OrgId'
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/IdempotencyKey'
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: replaceApprover
      summary: Replace an approver who can no longer decide
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApproverReplacement' } } }
      responses:
        '200': { $ref: '#/components/responses/ApprovalRequest' }
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    ApprovalRequest:
      description: The stored approval request.
      content: { application/json: { schema: { $ref: '#/components/schemas/ApprovalRequest' } } }
  schemas:
    Permission: { enum: ['approval:decide', 'approval:readAll'] }
    NotificationCategory: { enum: [approval] }
    ErrorCode:
      {
        enum: [subject_locked, approvals_pending, request_not_pending, approval_out_of_order, approver_not_replaceable],
      }
    FeedRecords:
      properties:
        approvalRequest:
          type: array
          items: { $ref: '#/components/schemas/ApprovalRequest' }
          x-search-fields: [subjectName, jobTitle]
          x-indexed-fields: [status, applicationId, personId]
    ApprovalKind: { type: string, enum: [hire, termination, offer] }
    ApproverReplacement:
      type: object
      additionalProperties: false
      required: [approverId, replacementId]
      properties:
        approverId: { $ref: '#/components/schemas/Id' }
        replacementId: { $ref: '#/components/schemas/Id' }
    ApprovalStep:
      type: object
      required: [approverId, approvedAt, signature]
      properties:
        approverId: { $ref: '#/components/schemas/Id' }
        approvedAt: { $ref: '#/components/schemas/Instant' }
        signature: { $ref: '#/components/schemas/Signature' }
    ApprovalContent:
      type: object
      description: What the approvers decide on and sign. It is fixed when the request is made.
      required:
        [
          kind,
          subjectId,
          subjectName,
          applicationId,
          personId,
          unitId,
          jobTitle,
          effectiveDate,
          offerTerms,
          termination,
        ]
      properties:
        kind: { $ref: '#/components/schemas/ApprovalKind' }
        subjectId:
          {
            $ref: '#/components/schemas/Id',
            description: "A hire's application, a termination's person, or the offer.",
          }
        subjectName: { type: string }
        applicationId: { $ref: '#/components/schemas/NullableId' }
        personId: { $ref: '#/components/schemas/NullableId' }
        unitId: { $ref: '#/components/schemas/NullableId' }
        jobTitle: { $ref: '#/components/schemas/NullableShortText' }
        effectiveDate: { $ref: '#/components/schemas/CalendarDate', description: The first or last working day. }
        offerTerms:
          type: [object, 'null']
          required: [salary, salaryBasis, terms]
          properties:
            salary: { type: number }
            salaryBasis: { type: string, enum: [gross, net] }
            terms: { $ref: '#/components/schemas/NullableLongText' }
        termination:
          type: [object, 'null']
          required: [reason, note, noticeWeeks]
          properties:
            reason: { $ref: '#/components/schemas/TerminationReason' }
            note: { $ref: '#/components/schemas/NullableLongText' }
            noticeWeeks: { type: [integer, 'null'] }
    ApprovalRequest:
      type: object
      allOf:
        - $ref: '#/components/schemas/RecordMetadata'
        - $ref: '#/components/schemas/ApprovalContent'
        - type: object
          required: [requesterId, approverIds, step, approvedSteps, status, reason, signatureUrl, decidedAt]
          properties:
            requesterId: { $ref: '#/components/schemas/Id' }
            approverIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
            step:
              {
                type: integer,
                description: 'The index in `approverIds` of the approver who decides next, or who rejected.',
              }
            approvedSteps: { type: array, items: { $ref: '#/components/schemas/ApprovalStep' } }
            status: { type: string, enum: [pending, approved, rejected, withdrawn] }
            reason: { $ref: '#/components/schemas/NullableLongText', description: The reason for a rejection. }
            signatureUrl:
              { $ref: '#/components/schemas/NullableFileUrl', description: The last approved step's signature. }
            decidedAt: { $ref: '#/components/schemas/NullableInstant' }
