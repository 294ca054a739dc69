import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../../access/queries.js';
import type { Schemas } from '../../../../api.js';
import type { ReadContext, WriteContext } from '../../../../sync/context.js';
import { EDIT_COLUMNS, listMetadataColumns, markRecordsChanged } from '../../../../sync/queries.js';
import type { RecordType } from '../../../../sync/record-type.js';
import { JOIN_TOPICS } from '../queries.js';

export interface Marks {
  personIds: string[];
  present: boolean;
  markedAt: Date;
}

const JOIN_TRAININGS = sql`JOIN trainings ON trainings.org_id = attendances.org_id AND trainings.id = training_id`;

export const attendanceType: RecordType<Schemas['Attendance']> = {
  name: 'attendance',
  table: 'attendances',
  readPermissions: ['training:read'],
  parents: [
    { type: 'person', column: 'person_id' },
    { type: 'training', column: 'training_id' },
  ],
  getTitle: (attendance) => attendance.topic,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('attendances')}, training_id AS "trainingId", person_id AS "personId", present,
      format_instant(marked_at) AS "markedAt", certificate_no AS "certificateNo", certified_at AS "certifiedAt",
      certificate_url AS "certificateUrl", topic_id AS "topicId", topics.name AS topic,
      format_instant(planned_at) AS "plannedAt", valid_until AS "validUntil", people.is_anonymized AS "isAnonymized"
    FROM attendances ${JOIN_TRAININGS} ${JOIN_TOPICS}
    JOIN people ON people.org_id = attendances.org_id AND people.id = person_id
    WHERE attendances.org_id = ${member.orgId} AND ${isInScope(member, sql`people.unit_id`)}
      AND ${isPermitted(member, 'training:read')}`,
};

/** Includes people outside the member's unit scope. */
export async function listAttendeeIds({ database, member }: ReadContext, trainingId: string): Promise<string[]> {
  const rows = await database.listRows<{ id: string }>(sql`
    SELECT person_id AS id FROM attendances WHERE org_id = ${member.orgId} AND training_id = ${trainingId}`);
  return rows.map((row) => row.id);
}

/** The id derives from the training and the person, so that offline phones agree on it. */
export async function insertAttendances(
  { database, member, deviceId, now }: WriteContext,
  trainingId: string,
  personIds: string[],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO attendances (${EDIT_COLUMNS}, training_id, person_id)
    SELECT ${member.orgId}, (left(${trainingId}, 18) || right(person_id::text, 18))::uuid, 1, ${now}, ${member.userId},
      ${now}, ${member.userId}, ${deviceId}, ${trainingId}, person_id
    FROM unnest(${personIds}::uuid[]) AS person_id
    ON CONFLICT (org_id, training_id, person_id) DO NOTHING`);
}

/** Counts the certificates of the people whose stored mark `marks` would replace. */
export async function countAffectedCertificates(
  { database, member }: ReadContext,
  trainingId: string,
  { personIds, markedAt }: Marks,
): Promise<number> {
  return database.execute(sql`
    SELECT 1 FROM attendances
    WHERE org_id = ${member.orgId} AND training_id = ${trainingId} AND person_id = ANY (${personIds})
      AND marked_at <= ${markedAt} AND certificate_no IS NOT NULL`);
}

/** A stored mark that is later than `markedAt` stays. */
export async function updateMarks(
  { database, member }: WriteContext,
  trainingId: string,
  { personIds, present, markedAt }: Marks,
): Promise<void> {
  await database.execute(sql`
    UPDATE attendances SET present = ${present}, marked_at = ${markedAt}
    WHERE org_id = ${member.orgId} AND training_id = ${trainingId} AND person_id = ANY (${personIds})
      AND (marked_at IS NULL OR marked_at <= ${markedAt})`);
}

/** Recomputes is_latest for the people, and with it the expiry deadlines of the trainings whose rows change. */
export async function updateLatestAttendances(context: WriteContext, personIds: string[]): Promise<void> {
  const { orgId } = context.member;
  const changedRows = await context.database.listRows<{ trainingId: string }>(sql`
    WITH latest AS (
      SELECT DISTINCT ON (person_id, topic_id) attendances.id
      FROM attendances ${JOIN_TRAININGS}
      WHERE attendances.org_id = ${orgId} AND person_id = ANY (${personIds}) AND present
      ORDER BY person_id, topic_id, planned_at DESC, valid_until DESC, training_id
    )
    UPDATE attendances SET is_latest = NOT is_latest
    WHERE org_id = ${orgId} AND person_id = ANY (${personIds}) AND is_latest <> (id IN (SELECT id FROM latest))
    RETURNING training_id AS "trainingId"`);
  await markRecordsChanged(context, 'training', [...new Set(changedRows.map((row) => row.trainingId))]);
}

export async function deleteAttendances({ database, member }: WriteContext, trainingId: string): Promise<void> {
  await database.execute(sql`DELETE FROM attendances WHERE org_id = ${member.orgId} AND training_id = ${trainingId}`);
}
