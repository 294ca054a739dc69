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

/**
 * Resolves to those of `writes` that are new: each has no key, or is the first of its user with that key.
 * A rollback releases the keys.
 */
export async function claimIdempotencyKeys<Write extends { userId: string; idempotencyKey?: string }>(
  { database }: WriteContext,
  writes: Write[],
): Promise<Write[]> {
  const rows = await database.listRows<{ claim: string }>(sql`
    INSERT INTO idempotency_keys (user_id, key)
    SELECT * FROM unnest(${writes.map((write) => write.userId)}::uuid[], ${writes.map((write) => write.idempotencyKey)}::text[])
      AS request (user_id, key)
    WHERE key IS NOT NULL
    ON CONFLICT DO NOTHING RETURNING user_id || ':' || key AS claim`);
  const claims = new Set(rows.map((row) => row.claim));
  return writes.filter(
    ({ userId, idempotencyKey }) => idempotencyKey === undefined || claims.delete(`${userId}:${idempotencyKey}`),
  );
}

export async function insertAuditEvents({ database, member, now, auditEvents }: WriteContext): Promise<void> {
  if (auditEvents.length === 0) return;
  await database.execute(sql`
    INSERT INTO audit_events (org_id, actor_id, created_at, action, record_type, record_id, record_title, field_changes,
      was_visible_to_admins)
    SELECT ${member.orgId}, coalesce("actorId", ${member.userId}), ${now}, action, "recordType", "recordId", "recordTitle",
      "fieldChanges", "wasVisibleToAdmins"
    FROM jsonb_to_recordset(${JSON.stringify(auditEvents)})
      AS event ("actorId" uuid, action text, "recordType" text, "recordId" uuid, "recordTitle" text,
        "fieldChanges" jsonb, "wasVisibleToAdmins" boolean)`);
}
