import sql from 'sql-template-tag';
import type { Database } from '../database/database.js';
import { NotFoundError } from '../http/errors.js';
import type { WriteContext } from './context.js';

/** Resolves to a sequence number above the organization's earlier changes and below those of this transaction. */
export async function lockOrganization(database: Database, orgId: string): Promise<number> {
  const row = await database.findRow<{ sequence: number }>(sql`
    SELECT nextval('change_sequence') AS sequence
    FROM (SELECT FROM organizations WHERE id = ${orgId} FOR NO KEY UPDATE) AS locked`);
  if (!row) throw new NotFoundError('organization', orgId);
  return row.sequence;
}

/** Resolves to false if the user already committed a write with `key`. A rollback releases the key. */
export async function claimIdempotencyKey({ database, member }: WriteContext, key: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO idempotency_keys (user_id, key) VALUES (${member.userId}, ${key}) ON CONFLICT DO NOTHING`);
  return rowCount === 1;
}

export async function insertAuditEvents({ database, member, now, auditEvents }: WriteContext): Promise<void> {
  if (auditEvents.length === 0) return;
  await database.execute(sql`
    INSERT INTO audit_events (org_id, actor_id, created_at, action, record_type, record_id, record_title, field_changes,
      was_visible_to_admins)
    SELECT ${member.orgId}, ${member.userId}, ${now}, event.*
    FROM jsonb_to_recordset(${JSON.stringify(auditEvents)})
      AS event (action text, "recordType" text, "recordId" uuid, "recordTitle" text, "fieldChanges" jsonb,
        "wasVisibleToAdmins" boolean)`);
}
