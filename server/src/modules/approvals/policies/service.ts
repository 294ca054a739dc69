import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import { type Saved, saveRecord } from '../../../sync/records.js';
import { requireApprover } from '../approvers.js';
import { approvalPolicyType, upsertApprovalPolicy } from './queries.js';

/** Pending requests keep the approvers that they started with. */
export async function saveApprovalPolicy(
  context: WriteContext,
  id: string,
  input: Schemas['ApprovalPolicyInput'],
): Promise<Saved<Schemas['ApprovalPolicy']>> {
  requirePermission(context.member, 'approvalPolicy:write');
  for (const userId of input.approverIds) {
    await requireApprover(context, 'approverIds', userId, { kind: input.kind, unitId: null });
  }
  return saveRecord(context, approvalPolicyType, id, input, (edit) => upsertApprovalPolicy(context, edit, input));
}
