import { randomUUID } from 'node:crypto';
import { requirePermission } from '../../../../access/permissions.js';
import { requireWritableUnit } from '../../../../access/scope.js';
import type { Language, Schemas } from '../../../../api.js';
import { ConflictError, ValidationError } from '../../../../http/errors.js';
import type { WriteContext } from '../../../../sync/context.js';
import { markChildRecordsChanged } from '../../../../sync/queries.js';
import { createRecordEdit, deleteRecord, getRecord, type Saved, saveRecord } from '../../../../sync/records.js';
import { findTopicByName, trainingTopicType, upsertTrainingTopic } from './queries.js';
import { STATUTORY_TOPICS } from './statutory-topics.js';

export async function addStatutoryTopics(context: WriteContext, language: Language): Promise<void> {
  for (const { statutoryKind, text, ...fields } of STATUTORY_TOPICS) {
    await upsertTrainingTopic(context, createRecordEdit(context), { ...fields, ...text[language] }, statutoryKind);
  }
}

export async function saveTrainingTopic(
  context: WriteContext,
  id: string,
  input: Schemas['TrainingTopicInput'],
): Promise<Saved<Schemas['TrainingTopic']>> {
  requirePermission(context.member, 'training:write');
  await requireWritableUnit(context, null);
  const duplicate = await findTopicByName(context, input.name);
  if (duplicate && duplicate.id !== id) {
    throw new ValidationError({ field: 'name', code: 'topic_name_taken', message: `is used by topic ${duplicate.id}` });
  }
  return saveRecord(context, trainingTopicType, id, input, async (edit, existing) => {
    await upsertTrainingTopic(context, edit, input);
    if (existing && existing.name !== input.name) await markChildRecordsChanged(context, 'trainingTopic', [id]);
  });
}

export async function deleteTrainingTopic(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'training:write');
  await requireWritableUnit(context, null);
  await deleteRecord(context, trainingTopicType, id, ({ statutoryKind }) => {
    if (statutoryKind) throw new ConflictError('topic_statutory', `Topic ${id} has statutoryKind ${statutoryKind}.`);
  });
}

/** The topic with `topicId`, else the one named `topic`, which is created if necessary. */
export async function resolveTopic(
  context: WriteContext,
  { topicId, topic: name }: Schemas['TrainingFields'],
): Promise<Schemas['TrainingTopic']> {
  if (topicId) return getRecord(context, trainingTopicType, topicId);
  const existing = await findTopicByName(context, name);
  if (existing) return existing;
  const id = randomUUID();
  await saveTrainingTopic(context, id, { name, updatedAt: context.now.toISOString() });
  return getRecord(context, trainingTopicType, id);
}
