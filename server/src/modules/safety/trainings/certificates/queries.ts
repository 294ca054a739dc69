import sql from 'sql-template-tag';
import { isInScope } from '../../../../access/queries.js';
import type { Schemas } from '../../../../api.js';
import type { ReadContext, WriteContext } from '../../../../sync/context.js';

/** Ignores visibility, because a transferred person's certificate can belong to a training outside the unit scope. */
export function getCertifiedTraining(
  { database, member }: ReadContext,
  trainingId: string,
): Promise<Schemas['CertifiedTraining']> {
  return database.getRow(sql`
    SELECT topic_id AS "topicId", format_instant(planned_at) AS "plannedAt", duration_hours AS "durationHours", delivery,
      trainer, provider, valid_until AS "validUntil"
    FROM trainings WHERE org_id = ${member.orgId} AND id = ${trainingId}`);
}

/** Gives the next numbers of the year, such as 2027-00042, to the people in scope who were present and have none. */
export async function assignCertificateNumbers(
  { database, member }: WriteContext,
  trainingId: string,
  today: string,
): Promise<void> {
  await database.execute(sql`
    WITH recipients AS (
      SELECT attendances.id,
        row_number() OVER (ORDER BY people.full_name COLLATE "tr-x-icu" DESC) - 1 AS offset_from_last
      FROM attendances
      JOIN people ON people.org_id = attendances.org_id AND people.id = person_id
      WHERE attendances.org_id = ${member.orgId} AND training_id = ${trainingId} AND present AND certificate_no IS NULL
        AND ${isInScope(member, sql`people.unit_id`)}
    ), counter AS (
      INSERT INTO certificate_counters (org_id, year, last_number)
      SELECT ${member.orgId}, extract(year FROM ${today}::date), count(*) FROM recipients
      ON CONFLICT (org_id, year) DO UPDATE SET last_number = certificate_counters.last_number + excluded.last_number
      RETURNING year, last_number
    )
    UPDATE attendances
    SET certificate_no = year || '-' || to_char(last_number - offset_from_last, 'FM999900000'), certified_at = ${today}
    FROM recipients, counter
    WHERE attendances.org_id = ${member.orgId} AND attendances.id = recipients.id`);
}

export async function updateCertificateUrl(
  { database, member }: WriteContext,
  attendanceId: string,
  url: string,
): Promise<void> {
  await database.execute(sql`
    UPDATE attendances SET certificate_url = ${url} WHERE org_id = ${member.orgId} AND id = ${attendanceId}`);
}

export async function clearCertificateFiles({ database, member }: WriteContext, trainingId: string): Promise<void> {
  await database.execute(sql`
    WITH cleared AS (
      UPDATE attendances SET certificate_url = NULL
      WHERE org_id = ${member.orgId} AND training_id = ${trainingId} AND certificate_url IS NOT NULL
      RETURNING id
    )
    DELETE FROM file_attachments
    WHERE org_id = ${member.orgId} AND record_type = 'attendance' AND record_id IN (SELECT id FROM cleared)`);
}
