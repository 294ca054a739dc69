import sql, { type Sql } from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../access/queries.js';
import { isInViewerScope } from '../../../access/viewer-queries.js';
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

export const JOIN_TOPICS = sql`
  JOIN training_topics AS topics ON topics.org_id = trainings.org_id AND topics.id = trainings.topic_id`;

export const trainingType: RecordType<Schemas['Training']> = {
  name: 'training',
  table: 'trainings',
  readPermissions: ['training:read'],
  parents: [{ type: 'trainingTopic', column: 'topic_id' }],
  getTitle: (training) => training.topic,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('trainings')}, unit_id AS "unitId", topic_id AS "topicId", topics.name AS topic,
      format_instant(planned_at) AS "plannedAt", trainings.duration_hours AS "durationHours", delivery, location, trainer,
      provider, assignee_id AS "assigneeId", trainings.valid_months AS "validMonths", valid_until AS "validUntil", status
    FROM trainings ${JOIN_TOPICS}
    WHERE trainings.org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)}
      AND ${isPermitted(member, 'training:read')}`,
};

/** The unit of each employee who attended the row of `trainings`, is not anonymized and has no later training of the topic. */
export const SELECT_HOLDER_UNITS = sql`
  SELECT people.unit_id FROM attendances
  JOIN people ON people.org_id = attendances.org_id AND people.id = attendances.person_id
  WHERE attendances.org_id = trainings.org_id AND training_id = trainings.id AND is_latest AND is_identified_employee`;

/** SQL condition: one of the people of `SELECT_HOLDER_UNITS` meets `personCondition`. */
function hasCurrentHolder(personCondition: Sql = sql`true`): Sql {
  return sql`EXISTS (${SELECT_HOLDER_UNITS} AND ${personCondition})`;
}

const DEADLINE_COLUMNS = sql`
  trainings.org_id, trainings.id AS record_id, unit_id, topics.name AS title, assignee_id AS recipient_id`;

export const trainingDeadlineSources: DeadlineSource[] = [
  {
    kind: 'trainingStart',
    recordType: trainingType,
    label: { en: 'Training', tr: 'Eğitim' },
    selectDeadlines: sql`
      SELECT ${DEADLINE_COLUMNS}, NULL::date AS due_date, planned_at AS due_at
      FROM trainings ${JOIN_TOPICS} WHERE status = 'planned'`,
  },
  {
    kind: 'trainingExpiry',
    recordType: trainingType,
    label: { en: 'Training renewal', tr: 'Eğitim yenileme' },
    selectDeadlines: sql`
      SELECT ${DEADLINE_COLUMNS}, valid_until AS due_date, NULL::timestamptz AS due_at
      FROM trainings ${JOIN_TOPICS} WHERE valid_until IS NOT NULL AND ${hasCurrentHolder()}`,
  },
];

export const SELECT_EXPIRED_TRAINING_IDS = sql`
  SELECT id FROM trainings
  WHERE org_id = viewer.org_id AND ${isInViewerScope(sql`unit_id`)} AND valid_until < viewer.today
    AND ${hasCurrentHolder(isInViewerScope(sql`people.unit_id`))}`;

export async function upsertTraining(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['TrainingFields'] & Pick<Schemas['Training'], 'topicId' | 'assigneeId' | 'validUntil'>,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO trainings (${EDIT_COLUMNS}, unit_id, topic_id, planned_at, duration_hours, delivery, location, trainer,
      provider, assignee_id, valid_months, valid_until)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.topicId}, ${fields.plannedAt}, ${fields.durationHours},
      ${fields.delivery ?? 'faceToFace'}, ${fields.location}, ${fields.trainer}, ${fields.provider},
      ${fields.assigneeId}, ${fields.validMonths}, ${fields.validUntil})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, topic_id = excluded.topic_id,
      planned_at = excluded.planned_at, duration_hours = excluded.duration_hours, delivery = excluded.delivery,
      location = excluded.location, trainer = excluded.trainer, provider = excluded.provider,
      assignee_id = excluded.assignee_id, valid_months = excluded.valid_months, valid_until = excluded.valid_until`);
}

/** Ignores visibility. */
export function listTrainingValidities({
  database,
  member,
}: ReadContext): Promise<Pick<Schemas['Training'], 'id' | 'plannedAt' | 'validMonths' | 'validUntil'>[]> {
  return database.listRows(sql`
    SELECT id, format_instant(planned_at) AS "plannedAt", valid_months AS "validMonths", valid_until AS "validUntil"
    FROM trainings WHERE org_id = ${member.orgId}`);
}

export async function updateValidUntil(
  { database, member }: WriteContext,
  id: string,
  validUntil: string | null,
): Promise<void> {
  await database.execute(sql`
    UPDATE trainings SET valid_until = ${validUntil} WHERE org_id = ${member.orgId} AND id = ${id}`);
}

/** Derives the training's status from its attendance rows. */
export async function updateTrainingStatus({ database, member }: WriteContext, trainingId: string): Promise<void> {
  await database.execute(sql`
    UPDATE trainings SET status = derived.status
    FROM (
      SELECT CASE WHEN count(*) = 0 THEN 'planned' WHEN count(*) = count(certificate_no) THEN 'certified' ELSE 'held' END
      FROM attendances WHERE org_id = ${member.orgId} AND training_id = ${trainingId} AND present
    ) AS derived (status)
    WHERE org_id = ${member.orgId} AND id = ${trainingId} AND trainings.status <> derived.status`);
}
