import type { Schemas } from '../../../api.js';
import { calculateFieldChanges } from '../../../sync/audit.js';
import type { WriteContext } from '../../../sync/context.js';
import { createRecordEdit, getRecord } from '../../../sync/records.js';
import { resolveApproverIds } from '../approvers.js';
import { notifyRequestStatus } from './notifications.js';
import { approvalRequestType, insertRequest } from './queries.js';

export type RequestedChange = Schemas['ApprovalContent'] & { requesterId: string };

/** What the end of a request does to its subject. */
export interface ApprovalOutcomes {
  applyChange(context: WriteContext, change: RequestedChange): Promise<void>;
  /** After a rejection or withdrawal. */
  restoreSubject(context: WriteContext, change: RequestedChange): Promise<void>;
}

/** Opens a request. While the approvals module is disabled, it records the change and applies it at once. */
export async function submitForApproval(
  context: WriteContext,
  outcomes: ApprovalOutcomes,
  content: Schemas['ApprovalContent'],
): Promise<void> {
  const needsApproval = context.member.modules.includes('approvals');
  const approverIds = needsApproval ? await resolveApproverIds(context, content) : [];
  const edit = createRecordEdit(context);
  await insertRequest(context, edit, content, approverIds);

  // A disabled module's record cannot be read back, so the event is built from the input.
  const { kind, effectiveDate } = content;
  context.auditEvents.push({
    action: needsApproval ? 'create' : 'skipApproval',
    recordType: 'approvalRequest',
    recordId: edit.id,
    recordTitle: content.subjectName,
    fieldChanges: calculateFieldChanges(undefined, { kind, effectiveDate, approverIds }),
  });

  if (needsApproval) notifyRequestStatus(context, await getRecord(context, approvalRequestType, edit.id));
  else await outcomes.applyChange(context, { ...content, requesterId: context.member.userId });
}
