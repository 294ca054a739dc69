import sql, { type Sql } from 'sql-template-tag';
import type { Overlay } from '@/services/database/overlays';
import { isOneOf, type Page, type Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { addToDate, getToday, toCalendarDate } from '@/utils/dates';
import { createId } from '@/utils/ids';
import { buildCommentOverlay, hasCommentContent } from './actionComments';
import { getNamesById } from './recordText';
import { listSubtreeIds } from './units';
import { buildCommand, buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Action = LocalRecord<'action'>;
export type ActionView = 'active' | 'overdue' | 'mine' | 'toVerify' | 'verified';

/** The record that an action is raised from. */
export interface ActionSource {
  module: Schemas['ServiceModule'];
  sourceType: NonNullable<Schemas['ActionSourceType']>;
  sourceId: string;
  unitId: string | null;
}

interface ActionScope {
  /** Both modules if absent. */
  module?: Schemas['ServiceModule'];
  /** Includes the units below it. */
  unitId?: string | null;
}

interface ActionFilter extends ActionScope {
  view: ActionView;
  search?: string;
}

const ACTIONS: Collection<'action'> = { type: 'action', path: '/actions' };
const DEFAULT_DAYS_UNTIL_DUE = 14;
const IS_UNFINISHED = sql`body ->> 'status' IN ('open', 'inProgress')`;
const MOST_URGENT_FIRST = sql`body ->> 'status' = 'done', body ->> 'dueAt', body ->> 'priority' <> 'high', id`;
const LAST_CLOSED_FIRST = sql`body ->> 'closedAt' DESC, id`;

function getViewConditions(userId: string): Record<ActionView, Sql> {
  return {
    active: sql`body ->> 'status' IN ('open', 'inProgress', 'done')`,
    overdue: sql`${IS_UNFINISHED} AND body ->> 'dueAt' < ${getToday()}`,
    mine: sql`${IS_UNFINISHED} AND body ->> 'ownerUserId' = ${userId}`,
    toVerify: sql`body ->> 'status' = 'done'`,
    verified: sql`body ->> 'status' = 'verified'`,
  };
}

async function getScopeCondition(replica: Replica, { module, unitId }: ActionScope): Promise<Sql> {
  const isInModule = module ? sql`body ->> 'module' = ${module}` : sql`true`;
  const isInUnit = unitId ? isOneOf(sql`body ->> 'unitId'`, await listSubtreeIds(replica, unitId)) : sql`true`;
  return sql`${isInModule} AND ${isInUnit}`;
}

export async function listActions(replica: Replica, filter: ActionFilter, page: Page): Promise<Action[]> {
  const { view, search } = filter;
  const where = sql`${getViewConditions(replica.userId)[view]} AND ${await getScopeCondition(replica, filter)}`;
  const orderBy = view === 'verified' ? LAST_CLOSED_FIRST : MOST_URGENT_FIRST;
  return replica.listRecords('action', { where, search, orderBy, page });
}

export async function countActionsByView(replica: Replica, scope: ActionScope): Promise<Record<ActionView, number>> {
  return replica.countByCondition('action', getViewConditions(replica.userId), await getScopeCondition(replica, scope));
}

export function listSourceActions(replica: Replica, sourceIds: string[]): Promise<Action[]> {
  const where = isOneOf(sql`body ->> 'sourceId'`, sourceIds);
  return replica.listRecords('action', { where, orderBy: sql`body ->> 'createdAt', sort_key` });
}

/** Finds the action by `id`, or as the parent of comment `commentId`. */
export async function findAction(
  replica: Replica,
  { id, commentId }: { id?: string; commentId?: string },
): Promise<Action | null> {
  return replica.findRecord('action', id ?? (await replica.findRecord('actionComment', commentId))?.actionId);
}

/** Empty for a source that has no name, and null for one that is not in the replica. */
export async function findSourceName(replica: Replica, sourceId: string): Promise<string | null> {
  if ((await replica.listRecordsOfAnyType([sourceId])).length === 0) return null;
  return (await getNamesById(replica, sourceId))[sourceId] ?? '';
}

export function getDefaultDueDate(): string {
  return addToDate(getToday(), DEFAULT_DAYS_UNTIL_DUE, 'day');
}

export function createDefaultActionPlan(ownerUserId: string): Schemas['ActionPlan'] {
  return { description: '', ownerUserId, dueAt: getDefaultDueDate(), priority: 'medium', kind: 'corrective' };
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

/** The plans of those `actions` that exist only within a refused write of their source. */
export function listRefusedPlans(actions: Action[]): Schemas['NewAction'][] {
  return actions
    .filter(({ syncState, version }) => syncState === 'rejected' && version === 0)
    .map(({ id, description, ownerUserId, dueAt, priority, kind }) => ({
      id,
      description,
      ownerUserId,
      dueAt,
      priority,
      kind,
    }));
}

/** For a write that creates the action together with its source. */
export function buildActionOverlay(source: ActionSource, { id, ...plan }: Schemas['NewAction']): Overlay {
  return { type: 'action', id, kind: 'create', fields: buildNewRecord({ ...plan, ...source }) };
}

export function buildActionDeletion({ id, description }: Action): WriteRequest {
  return buildDeletion(ACTIONS, id, description);
}

export function buildActionStart({ id, description }: Action): WriteRequest {
  return buildCommand(ACTIONS, id, { command: 'start', title: description, changes: { status: 'inProgress' } });
}

export function buildActionCompletion(
  { id, description, returnCount = 0 }: Action,
  commentId: string,
  evidence: Schemas['ActionCommentContent'],
  now: Date,
): WriteRequest {
  const completedAt = toCalendarDate(now);
  const request = buildCommand(ACTIONS, id, {
    command: 'complete',
    body: { commentId, completedAt, returnCount, ...evidence },
    title: description,
    changes: { status: 'done', completedAt },
  });
  if (hasCommentContent(evidence)) {
    request.overlays.push(buildCommentOverlay(commentId, { ...evidence, actionId: id, kind: 'evidence' }));
  }
  return request;
}

export function buildActionVerification({ id, description }: Action, now: Date): WriteRequest {
  const closedAt = toCalendarDate(now);
  return buildCommand(ACTIONS, id, {
    command: 'verify',
    body: { closedAt },
    title: description,
    changes: { status: 'verified', closedAt },
  });
}

export function buildActionReturn({ id, description, returnCount = 0 }: Action, reason: string): WriteRequest {
  const commentId = createId();
  const request = buildCommand(ACTIONS, id, {
    command: 'return',
    body: { commentId, reason },
    title: description,
    changes: { status: 'inProgress', completedAt: null, returnCount: returnCount + 1 },
  });
  request.overlays.push(buildCommentOverlay(commentId, { text: reason, actionId: id, kind: 'returnReason' }));
  return request;
}
