import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../../database/database.js';

/** What the mail may say about an accident: nothing about the person, the injury or the event itself. */
export interface UnreportedAccident {
  orgId: string;
  id: string;
  occurredAt: string;
  sgkDueAt: string;
  unitName: string | null;
  timeZone: string;
}

export interface MailClaim {
  orgId: string;
  incidentId: string;
  userId: string;
  sentOn: string;
}

const SELECT_UNREPORTED_ACCIDENTS = sql`
  SELECT incidents.org_id AS "orgId", incidents.id, occurred_at AS "occurredAt", sgk_due_at AS "sgkDueAt",
    units.name AS "unitName", time_zone AS "timeZone"
  FROM incidents
  JOIN organizations ON organizations.id = incidents.org_id
  LEFT JOIN units ON units.org_id = incidents.org_id AND units.id = incidents.unit_id
  WHERE incidents.type = 'accident' AND sgk_reference IS NULL AND sgk_due_at IS NOT NULL`;

export function findUnreportedAccident(
  database: Database,
  orgId: string,
  id: string,
): Promise<UnreportedAccident | undefined> {
  return database.findRow(sql`${SELECT_UNREPORTED_ACCIDENTS} AND incidents.org_id = ${orgId} AND incidents.id = ${id}`);
}

/** Over the organizations whose local time at `now` has reached `startHour`. */
export function listUnreportedAccidents(
  database: Database,
  now: Date,
  startHour: number,
): Promise<UnreportedAccident[]> {
  return database.listRows(sql`
    ${SELECT_UNREPORTED_ACCIDENTS} AND extract(hour FROM ${now}::timestamptz AT TIME ZONE time_zone) >= ${startHour}`);
}

/** Resolves to false if the mail was delivered, or if another claim on it has not expired. */
export async function insertMailClaim(database: Database, claim: MailClaim, now: Date): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO accident_mails (org_id, incident_id, user_id, sent_on, claim_expires_at)
    VALUES (${claim.orgId}, ${claim.incidentId}, ${claim.userId}, ${claim.sentOn},
      ${now}::timestamptz + interval '10 minutes')
    ON CONFLICT (org_id, incident_id, user_id, sent_on) DO UPDATE SET claim_expires_at = excluded.claim_expires_at
    WHERE accident_mails.claim_expires_at < ${now}`);
  return rowCount === 1;
}

function isClaimRow({ orgId, incidentId, userId, sentOn }: MailClaim): Sql {
  return sql`org_id = ${orgId} AND incident_id = ${incidentId} AND user_id = ${userId} AND sent_on = ${sentOn}`;
}

export async function markMailDelivered(database: Database, claim: MailClaim): Promise<void> {
  await database.execute(sql`UPDATE accident_mails SET claim_expires_at = NULL WHERE ${isClaimRow(claim)}`);
}

export async function deleteMailClaim(database: Database, claim: MailClaim): Promise<void> {
  await database.execute(sql`DELETE FROM accident_mails WHERE ${isClaimRow(claim)}`);
}
