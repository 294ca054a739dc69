import sql from 'sql-template-tag';
import type { Overlay } from '@/services/database/overlays';
import { isOneOf, type Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { addToDate, getToday } from '@/utils/dates';
import { buildSave, type Collection, type EditTarget } from './writes';

export type Action = LocalRecord<'action'>;

/** The record that an action is raised from. */
export interface ActionSource {
  module: Schemas['ActionModule'];
  sourceType: NonNullable<Schemas['ActionSourceType']>;
  sourceId: string;
  unitId: string | null;
}

const ACTIONS: Collection<'action'> = { type: 'action', path: '/actions' };
const DEFAULT_DAYS_UNTIL_DUE = 14;

export function listSourceActions(replica: Replica, sourceIds: string[]): Promise<Action[]> {
  const where = isOneOf(sql`body ->> 'sourceId'`, sourceIds);
  return replica.listRecords('action', { where, orderBy: sql`body ->> 'createdAt', sort_key` });
}

export function createDefaultActionPlan(ownerUserId: string): Schemas['ActionPlan'] {
  const dueAt = addToDate(getToday(), DEFAULT_DAYS_UNTIL_DUE, 'day');
  return { description: '', ownerUserId, dueAt, priority: 'medium', kind: 'corrective' };
}

function buildNewRecord(fields: Schemas['ActionFields']): Omit<Schemas['Action'], keyof Schemas['RecordMetadata']> {
  return {
    priority: 'medium',
    kind: 'corrective',
    sourceType: null,
    sourceId: null,
    unitId: null,
    photoUrls: [],
    ...fields,
    status: 'open',
    completedAt: null,
    closedAt: null,
  };
}

export function buildActionSave(target: EditTarget<'action'>, fields: Schemas['ActionFields']): WriteRequest {
  return buildSave(ACTIONS, target, { fields, title: fields.description, newRecord: buildNewRecord(fields) });
}

/** For a write that creates the action together with its source. */
export function buildActionOverlay(source: ActionSource, { id, ...plan }: Schemas['NewAction']): Overlay {
  return { type: 'action', id, kind: 'create', fields: buildNewRecord({ ...plan, ...source }) };
}
