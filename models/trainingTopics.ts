import sql from 'sql-template-tag';
import type { Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type TrainingTopic = LocalRecord<'trainingTopic'>;

const TOPICS: Collection<'trainingTopic'> = { type: 'trainingTopic', path: '/training-topics' };

/** The basic training first, then the topics that everyone needs, then the other statutory ones. */
export function listTrainingTopics(replica: Replica): Promise<TrainingTopic[]> {
  return replica.listRecords('trainingTopic', {
    orderBy: sql`
      body ->> 'statutoryKind' IS NOT 'basic', body ->> 'isRequiredForAll' DESC, body ->> 'statutoryKind' IS NULL, sort_key`,
  });
}

export function buildTrainingTopicSave(
  target: EditTarget<'trainingTopic'>,
  fields: Required<Schemas['TrainingTopicFields']>,
): WriteRequest {
  return buildSave(TOPICS, target, { fields, title: fields.name, newRecord: { ...fields, statutoryKind: null } });
}

export function buildTrainingTopicDeletion(topic: Pick<TrainingTopic, 'id' | 'name'>): WriteRequest {
  return buildDeletion(TOPICS, topic.id, topic.name);
}
