import sql, { type Sql } from 'sql-template-tag';
import { pickSchemaFields } from '@/services/api/schemas';
import { isOneOf, type Page, type Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { addToDate, toCalendarDate } from '@/utils/dates';
import { findDashboard } from './dashboard';
import { matchesSearch } from './recordSearch';
import { findHazardClassRules } from './regulations';
import { listTrainingTopics, type TrainingTopic } from './trainingTopics';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export const TRAINING_VIEWS = ['all', 'planned', 'held', 'certified', 'expired'] as const;
export const TRAININGS: Collection<'training'> = { type: 'training', path: '/trainings' };

export type Training = LocalRecord<'training'>;
export type TrainingFields = Required<Schemas['TrainingFields']>;
export type TrainingFormValues = TrainingFields & { personIds: string[] };
export type TrainingView = (typeof TRAINING_VIEWS)[number];
type TopicDefaults = Pick<Training, 'topicId' | 'topic' | 'durationHours' | 'validMonths'>;

const DEFAULT_DURATION_HOURS = 2;
const DEFAULT_RENEWAL_YEARS = 1;

export function calculateValidUntil({
  plannedAt,
  validMonths,
}: Pick<Training, 'plannedAt' | 'validMonths'>): string | null {
  return validMonths === null ? null : addToDate(toCalendarDate(plannedAt), validMonths, 'month');
}

/** The trainings that lower the compliance score. */
export async function listExpiredTrainingIds(replica: Replica): Promise<string[]> {
  return (await findDashboard(replica))?.expiredTrainings.ids ?? [];
}

async function getViewConditions(replica: Replica): Promise<Record<TrainingView, Sql>> {
  return {
    all: sql`true`,
    planned: sql`body ->> 'status' = 'planned'`,
    held: sql`body ->> 'status' = 'held'`,
    certified: sql`body ->> 'status' = 'certified'`,
    expired: isOneOf(sql`id`, await listExpiredTrainingIds(replica)),
  };
}

/** Planned trainings, soonest first, then the others, newest first. */
export async function listTrainings(
  replica: Replica,
  { view, search }: { view: TrainingView; search: string },
  page: Page,
): Promise<Training[]> {
  const orderBy = sql`
    iif(body ->> 'status' = 'planned', body ->> 'plannedAt', NULL) NULLS LAST, body ->> 'plannedAt' DESC, id`;
  const where = sql`${matchesSearch(replica, search)} AND ${(await getViewConditions(replica))[view]}`;
  return replica.listRecords('training', { where, orderBy, page });
}

export async function countTrainings(replica: Replica): Promise<Record<TrainingView, number>> {
  return replica.countByCondition('training', await getViewConditions(replica));
}

export function countTrainingsOfTopic(replica: Replica, topicId: string): Promise<number> {
  return replica.countRecords('training', { where: sql`body ->> 'topicId' = ${topicId}` });
}

/** What the topic and the hazard class prefill. */
function calculateTopicDefaults(topic: TrainingTopic, rules: Schemas['HazardClassRules'] | null): TopicDefaults {
  const statutoryHours = topic.statutoryKind === 'basic' ? rules?.firstTrainingHours : undefined;
  const renewalMonths = 12 * (rules?.trainingRenewalYears ?? DEFAULT_RENEWAL_YEARS);
  return {
    topicId: topic.id,
    topic: topic.name,
    durationHours: topic.durationHours ?? statutoryHours ?? DEFAULT_DURATION_HOURS,
    validMonths: topic.validMonths ?? (topic.statutoryKind === 'induction' ? null : renewalMonths),
  };
}

/** Without `topicId`, for the basic training. */
export async function findTopicDefaults(
  replica: Replica,
  topicId: string | undefined,
  unitId: string | null,
): Promise<TopicDefaults | null> {
  const topic = (await replica.findRecord('trainingTopic', topicId)) ?? (await listTrainingTopics(replica))[0];
  return topic ? calculateTopicDefaults(topic, await findHazardClassRules(replica, unitId)) : null;
}

export function buildTrainingSave(target: EditTarget<'training'>, values: TrainingFields): WriteRequest {
  const validUntil = calculateValidUntil(values);
  const request = buildSave(TRAININGS, target, {
    fields: pickSchemaFields('TrainingFields', values),
    title: values.topic,
    newRecord: { ...values, status: 'planned', validUntil },
  });
  request.overlays.push({ type: 'training', id: target.id, kind: 'update', fields: { validUntil } });
  return request;
}

export function buildTrainingDeletion(training: Training): WriteRequest {
  return buildDeletion(TRAININGS, training.id, training.topic);
}
