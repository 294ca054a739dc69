import { addPermissions, findMember, getMember, SYSTEM_USER_ID } from '../../../access/members.js';
import { requirePermission } from '../../../access/permissions.js';
import type { ModuleName, Schemas } from '../../../api.js';
import { ConflictError, ForbiddenError } from '../../../http/errors.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { applyCommand, getRecord } from '../../../sync/records.js';
import { hireOutcomes } from '../../hr/applications/hire.js';
import { offerOutcomes } from '../../hr/offers/service.js';
import { terminationOutcomes } from '../../hr/terminations/service.js';
import { createSignature } from '../../signatures/service.js';
import { canApprove, requireApprover } from '../approvers.js';
import { notifyRequestStatus } from './notifications.js';
import {
  appendApprovedStep,
  approvalRequestType,
  closeRequest,
  listPendingRequests,
  updateApproverIds,
} from './queries.js';
import type { ApprovalOutcomes } from './submission.js';

type ApprovalRequest = Schemas['ApprovalRequest'];

const OUTCOMES: Record<Schemas['ApprovalKind'], ApprovalOutcomes> = {
  hire: hireOutcomes,
  termination: terminationOutcomes,
  offer: offerOutcomes,
};

async function getPendingRequest(context: ReadContext, id: string): Promise<ApprovalRequest> {
  requirePermission(context.member, 'approval:decide');
  const request = await getRecord(context, approvalRequestType, id);
  if (request.status !== 'pending')
    throw new ConflictError('request_not_pending', `Request ${id} has status ${request.status}; expected pending.`);
  return request;
}

function requireCurrentApprover({ member }: ReadContext, { id, approverIds, step }: ApprovalRequest): void {
  if (!approverIds.includes(member.userId))
    throw new ForbiddenError('forbidden', `User ${member.userId} is not an approver of request ${id}.`);
  if (approverIds[step] !== member.userId)
    throw new ConflictError('approval_out_of_order', `Step ${step} of request ${id} belongs to another approver.`);
}

function getSignedContent(request: ApprovalRequest): object {
  const { id, kind, subjectId, subjectName, unitId, jobTitle, effectiveDate, offerTerms, termination } = request;
  return { id, kind, subjectId, subjectName, unitId, jobTitle, effectiveDate, offerTerms, termination };
}

/** A context with full access to `modules`, under the member's name. */
async function createUnrestrictedContext(context: WriteContext, modules: ModuleName[]): Promise<WriteContext> {
  const { orgId, userId, name, language } = context.member;
  const systemMember = addPermissions(context.registry, {
    ...(await getMember(context, orgId, SYSTEM_USER_ID)),
    modules,
  });
  return { ...context, member: { ...systemMember, userId, name, language } };
}

async function applyOutcome(context: WriteContext, request: ApprovalRequest): Promise<void> {
  // An ops approver may not read the application or CV.
  const unrestrictedContext = await createUnrestrictedContext(context, context.member.modules);
  const outcomes = OUTCOMES[request.kind];
  if (request.status === 'approved') await outcomes.applyChange(unrestrictedContext, request);
  else await outcomes.restoreSubject(unrestrictedContext, request);
}

async function applyDecision(
  context: WriteContext,
  request: ApprovalRequest,
  action: string,
  update: () => Promise<void>,
): Promise<ApprovalRequest> {
  const updated = await applyCommand(context, approvalRequestType, request, action, update);
  if (updated.status !== 'pending') await applyOutcome(context, updated);
  notifyRequestStatus(context, updated);
  return updated;
}

export async function approveRequest(
  context: WriteContext,
  id: string,
  { signatureUrl }: Schemas['SignatureInput'],
): Promise<ApprovalRequest> {
  const request = await getPendingRequest(context, id);
  requireCurrentApprover(context, request);
  const signature = await createSignature(context, {
    module: request.kind === 'offer' ? 'hr' : 'approvals',
    record: { type: approvalRequestType, id },
    content: getSignedContent(request),
    signatureUrl,
    otherFileUrls: request.approvedSteps.map((step) => step.signature?.url),
  });
  const step = { approverId: context.member.userId, approvedAt: context.now.toISOString(), signature };
  const isLastStep = request.step === request.approverIds.length - 1;
  return applyDecision(context, request, 'approve', () => appendApprovedStep(context, id, step, isLastStep));
}

export async function rejectRequest(
  context: WriteContext,
  id: string,
  { reason }: Schemas['ReasonInput'],
): Promise<ApprovalRequest> {
  const request = await getPendingRequest(context, id);
  requireCurrentApprover(context, request);
  return applyDecision(context, request, 'reject', () => closeRequest(context, id, 'rejected', reason));
}

export async function withdrawRequest(context: WriteContext, id: string): Promise<ApprovalRequest> {
  const request = await getPendingRequest(context, id);
  if (request.requesterId !== context.member.userId)
    throw new ForbiddenError('forbidden', `User ${context.member.userId} is not the requester of request ${id}.`);
  return applyDecision(context, request, 'withdraw', () => closeRequest(context, id, 'withdrawn', null));
}

/**
 * Throws while a pending request can be decided. Those that the disabled hr module hides are withdrawn, because they
 * would lock their subjects with nobody able to decide them.
 */
export async function prepareApprovalsDisabling(context: WriteContext): Promise<void> {
  const { modules } = context.member;
  const requests = await listPendingRequests(context);
  const visibleRequest = requests.find(({ kind }) => kind === 'termination' || modules.includes('hr'));
  if (visibleRequest) {
    throw new ConflictError('approvals_pending', `Module approvals has pending request ${visibleRequest.id}.`);
  }

  const hrContext = await createUnrestrictedContext(context, [...modules, 'hr']);
  for (const { id } of requests) {
    const request = await getRecord(hrContext, approvalRequestType, id);
    const withdrawn = await applyCommand(hrContext, approvalRequestType, request, 'withdraw', () =>
      closeRequest(hrContext, id, 'withdrawn', null),
    );
    await applyOutcome(hrContext, withdrawn);
  }
}

/** Refuses an approver who can still decide, so that an admin cannot bypass one. */
export async function replaceApprover(
  context: WriteContext,
  id: string,
  { approverId, replacementId }: Schemas['ApproverReplacement'],
): Promise<ApprovalRequest> {
  requirePermission(context.member, 'approvalPolicy:write');
  const request = await getPendingRequest(context, id);
  const index = request.approverIds.indexOf(approverId, request.step);
  const approver = await findMember(context, context.member.orgId, approverId);
  if (index === -1 || (approver && canApprove(approver, request))) {
    throw new ConflictError(
      'approver_not_replaceable',
      `User ${approverId} has no open step in request ${id}, or can still decide it.`,
    );
  }
  await requireApprover(context, 'replacementId', replacementId, request);

  const updated = await applyCommand(context, approvalRequestType, request, 'replaceApprover', () =>
    updateApproverIds(context, id, request.approverIds.with(index, replacementId)),
  );
  if (index === request.step) notifyRequestStatus(context, updated);
  return updated;
}
