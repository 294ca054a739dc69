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

export const approvalPolicyType: RecordType<Schemas['ApprovalPolicy']> = {
  name: 'approvalPolicy',
  table: 'approval_policies',
  readPermissions: ['approval:readAll'],
  getTitle: () => '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('approval_policies')}, kind, approver_ids AS "approverIds"
    FROM approval_policies
    WHERE org_id = ${member.orgId} AND ${isPermitted(member, 'approval:readAll')}`,
};

export async function upsertApprovalPolicy(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['ApprovalPolicyFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO approval_policies (${EDIT_COLUMNS}, kind, approver_ids)
    VALUES (${listEditValues(edit)}, ${fields.kind}, ${fields.approverIds})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, kind = excluded.kind, approver_ids = excluded.approver_ids`);
}

export async function listPolicyApproverIds(
  { database, member }: ReadContext,
  kind: Schemas['ApprovalKind'],
): Promise<string[]> {
  const policy = await database.findRow<{ approverIds: string[] }>(sql`
    SELECT approver_ids AS "approverIds" FROM approval_policies WHERE org_id = ${member.orgId} AND kind = ${kind}`);
  return policy?.approverIds ?? [];
}

/** The earliest admin, preferring one who has accepted their invitation. */
export async function getFirstAdminId({ database, member }: ReadContext): Promise<string> {
  const { id } = await database.getRow<{ id: string }>(sql`
    SELECT id FROM memberships
    WHERE org_id = ${member.orgId} AND role = 'admin' AND status <> 'disabled'
    ORDER BY status = 'active' DESC, created_at, id LIMIT 1`);
  return id;
}
