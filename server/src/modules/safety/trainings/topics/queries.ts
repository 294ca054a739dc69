import sql from 'sql-template-tag';
import { isPermitted } from '../../../../access/queries.js';
import type { Schemas } from '../../../../api.js';
import type { ReadContext, WriteContext } from '../../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../../sync/queries.js';
import type { RecordType } from '../../../../sync/record-type.js';

type TrainingTopic = Schemas['TrainingTopic'];

export const trainingTopicType: RecordType<TrainingTopic> = {
  name: 'trainingTopic',
  table: 'training_topics',
  readPermissions: ['training:read'],
  getTitle: (topic) => topic.name,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('training_topics')}, name, statutory_kind AS "statutoryKind",
      is_required_for_all AS "isRequiredForAll", duration_hours AS "durationHours", valid_months AS "validMonths", contents
    FROM training_topics
    WHERE org_id = ${member.orgId} AND ${isPermitted(member, 'training:read')}`,
};

/** Ignores letter case and surrounding spaces. */
export function findTopicByName({ database, member }: ReadContext, name: string): Promise<TrainingTopic | undefined> {
  return database.findRow(sql`
    ${trainingTopicType.selectVisible(member)}
      AND lower(name COLLATE "tr-x-icu") = lower(${name.trim()}::text COLLATE "tr-x-icu")`);
}

/** `statutoryKind` is set once, when the topic is created. */
export async function upsertTrainingTopic(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['TrainingTopicFields'],
  statutoryKind: TrainingTopic['statutoryKind'] = null,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO training_topics (${EDIT_COLUMNS}, name, statutory_kind, is_required_for_all, duration_hours, valid_months,
      contents)
    VALUES (${listEditValues(edit)}, ${fields.name.trim()}, ${statutoryKind}, ${fields.isRequiredForAll ?? false},
      ${fields.durationHours}, ${fields.validMonths}, ${fields.contents})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, name = excluded.name,
      is_required_for_all = excluded.is_required_for_all, duration_hours = excluded.duration_hours,
      valid_months = excluded.valid_months, contents = excluded.contents`);
}
