import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { EDIT_COLUMNS, listEditValues, listMetadataColumns, type RecordEdit } from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';

export const approvalRequestType: RecordType<Schemas['ApprovalRequest']> = {
  name: 'approvalRequest',
  table: 'approval_requests',
  readPermissions: ['approval:decide'],
  getTitle: (request) => request.subjectName,
  // An offer request holds a salary, so its requester and approvers lose it when their role changes.
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('approval_requests')}, kind, subject_id AS "subjectId", subject_name AS "subjectName",
      application_id AS "applicationId", person_id AS "personId", unit_id AS "unitId", job_title AS "jobTitle",
      effective_date AS "effectiveDate", offer_terms AS "offerTerms", termination, created_by AS "requesterId",
      approver_ids AS "approverIds", jsonb_array_length(approved_steps) AS step, approved_steps AS "approvedSteps", status,
      reason, approved_steps -> -1 -> 'signature' ->> 'url' AS "signatureUrl", format_instant(decided_at) AS "decidedAt"
    FROM approval_requests
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND ${isPermitted(member, 'approval:decide')}
      AND (${isPermitted(member, 'approval:readAll')} OR ${member.userId} = ANY (approver_ids || created_by))
      AND (kind <> 'hire' OR ${member.modules.includes('hr')})
      AND (kind <> 'offer' OR ${isPermitted(member, 'recruitment:manage')})`,
};

/** A request with no approvers is stored as approved. */
export async function insertRequest(
  { database, now }: WriteContext,
  edit: RecordEdit,
  content: Schemas['ApprovalContent'],
  approverIds: string[],
): Promise<void> {
  const isPending = approverIds.length > 0;
  await database.execute(sql`
    INSERT INTO approval_requests (${EDIT_COLUMNS}, kind, subject_id, subject_name, application_id, person_id, unit_id,
      job_title, effective_date, offer_terms, termination, approver_ids, status, decided_at)
    VALUES (${listEditValues(edit)}, ${content.kind}, ${content.subjectId}, ${content.subjectName}, ${content.applicationId},
      ${content.personId}, ${content.unitId}, ${content.jobTitle}, ${content.effectiveDate}, ${content.offerTerms},
      ${content.termination}, ${approverIds}, ${isPending ? 'pending' : 'approved'}, ${isPending ? null : now})`);
}

export async function appendApprovedStep(
  { database, member, now }: WriteContext,
  id: string,
  step: Schemas['ApprovalStep'],
  isLastStep: boolean,
): Promise<void> {
  await database.execute(sql`
    UPDATE approval_requests
    SET approved_steps = approved_steps || ${JSON.stringify([step])}::jsonb,
      status = ${isLastStep ? 'approved' : 'pending'}, decided_at = ${isLastStep ? now : null}
    WHERE org_id = ${member.orgId} AND id = ${id}`);
}

export async function closeRequest(
  { database, member, now }: WriteContext,
  id: string,
  status: 'rejected' | 'withdrawn',
  reason: string | null,
): Promise<void> {
  await database.execute(sql`
    UPDATE approval_requests SET status = ${status}, reason = ${reason}, decided_at = ${now}
    WHERE org_id = ${member.orgId} AND id = ${id}`);
}

export async function updateApproverIds(
  { database, member }: WriteContext,
  id: string,
  approverIds: string[],
): Promise<void> {
  await database.execute(sql`
    UPDATE approval_requests SET approver_ids = ${approverIds} WHERE org_id = ${member.orgId} AND id = ${id}`);
}

/** Over the whole organization, whatever the member may read. */
export function listPendingRequests({
  database,
  member,
}: ReadContext): Promise<Pick<Schemas['ApprovalRequest'], 'id' | 'kind'>[]> {
  return database.listRows(sql`
    SELECT id, kind FROM approval_requests WHERE org_id = ${member.orgId} AND status = 'pending'`);
}

export function findPendingRequest(
  { database, member }: ReadContext,
  personOrApplicationId: string,
): Promise<{ id: string } | undefined> {
  return database.findRow(sql`
    SELECT id FROM approval_requests
    WHERE org_id = ${member.orgId} AND status = 'pending' AND ${personOrApplicationId} IN (person_id, application_id)`);
}
