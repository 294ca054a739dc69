import sql from 'sql-template-tag';
import { isPermitted } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';
import type { DeadlineSource } from '../../manifest.js';

export type DeletionRequest = Schemas['DeletionRequest'];

export const deletionRequestType: RecordType<DeletionRequest> = {
  name: 'deletionRequest',
  table: 'deletion_requests',
  getTitle: (request) => request.subjectName,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('deletion_requests')}, subject_type AS "subjectType", subject_id AS "subjectId",
      subject_name AS "subjectName", national_id AS "nationalId", phone, email, note, received_at AS "receivedAt",
      due_at AS "dueAt", status, refusal_reason AS "refusalReason", format_instant(closed_at) AS "closedAt"
    FROM deletion_requests
    WHERE org_id = ${member.orgId}
      AND (${isPermitted(member, 'deletionRequest:manage')} OR (subject_type = 'member' AND subject_id = ${member.userId}))`,
};

/** Tells every phone that a request was completed, and nothing about its subject. */
export const erasureType: RecordType = {
  name: 'erasure',
  table: 'deletion_requests',
  getTitle: () => '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('deletion_requests')} FROM deletion_requests
    WHERE org_id = ${member.orgId} AND status = 'completed'`,
};

export const deletionDeadlineSource: DeadlineSource = {
  kind: 'deletionRequestDue',
  recordType: deletionRequestType,
  label: { en: 'Deletion request', tr: 'Veri silme talebi' },
  // The recipient is the admin who logged the request, else the first admin who is not its subject.
  selectDeadlines: sql`
    SELECT org_id, id AS record_id, NULL::uuid AS unit_id, subject_name AS title, due_at AS due_date,
      NULL::timestamptz AS due_at,
      (
        SELECT id FROM memberships WHERE org_id = request.org_id AND role = 'admin' AND status = 'active'
        ORDER BY id IS NOT DISTINCT FROM request.subject_id, id <> request.created_by, created_at LIMIT 1
      ) AS recipient_id
    FROM deletion_requests AS request WHERE status = 'pending'`,
};

export async function upsertDeletionRequest(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['DeletionRequestFields'] & Pick<DeletionRequest, 'subjectName' | 'receivedAt' | 'dueAt'>,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO deletion_requests (${EDIT_COLUMNS}, subject_type, subject_id, subject_name, national_id, phone, email, note,
      received_at, due_at)
    VALUES (${listEditValues(edit)}, ${fields.subjectType}, ${fields.subjectId}, ${fields.subjectName}, ${fields.nationalId},
      ${fields.phone}, ${fields.email}, ${fields.note}, ${fields.receivedAt}, ${fields.dueAt})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, subject_type = excluded.subject_type,
      subject_id = excluded.subject_id, subject_name = excluded.subject_name, national_id = excluded.national_id,
      phone = excluded.phone, email = excluded.email, note = excluded.note, received_at = excluded.received_at,
      due_at = excluded.due_at`);
}

export function listPendingRequests(
  { database, member }: ReadContext,
  subjectIds: string[],
): Promise<DeletionRequest[]> {
  return database.listRows(sql`
    SELECT * FROM (${deletionRequestType.selectVisible(member)}) AS request
    WHERE status = 'pending' AND "subjectId" = ANY (${subjectIds})`);
}

/** Also removes the identifiers that were entered with the request, from its audit events too. */
export async function updateAsClosed(
  { database, member, now }: WriteContext,
  id: string,
  status: Exclude<DeletionRequest['status'], 'pending'>,
  refusalReason: string | null = null,
): Promise<void> {
  await database.execute(sql`
    WITH cleared AS (
      UPDATE audit_events SET field_changes = field_changes - '{nationalId,phone,email}'::text[]
      WHERE org_id = ${member.orgId} AND record_type = 'deletionRequest' AND record_id = ${id}
    )
    UPDATE deletion_requests
    SET status = ${status}, refusal_reason = ${refusalReason}, closed_at = ${now}, national_id = NULL, phone = NULL, email = NULL
    WHERE org_id = ${member.orgId} AND id = ${id}`);
}
