import sql, { type Sql } from 'sql-template-tag';
import { translateKey } from '@/locales/i18n';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas, ServiceModule } from '@/types/api';
import { formatDate } from '@/utils/format';
import { type ActionSource, buildActionOverlay } from './actions';
import { matchesSearch } from './recordSearch';
import { buildCommand, buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Visit = LocalRecord<'visit'>;

interface VisitScope {
  module: ServiceModule;
  contractId?: string;
}

export interface VisitFilter extends VisitScope {
  view: 'all' | 'mine' | 'withRecommendations';
  search: string;
}

const VISITS: Collection<'visit'> = { type: 'visit', path: '/visits' };
const NEWEST_FIRST = sql`body ->> 'date' DESC, body ->> 'createdAt' DESC`;

function getViewConditions(userId: string): Record<VisitFilter['view'], Sql> {
  return {
    all: sql`true`,
    mine: sql`${userId} IN (body ->> 'visitorUserId', body ->> 'createdBy')`,
    withRecommendations: sql`json_array_length(body, '$.recommendations') > 0`,
  };
}

function getScopeCondition({ module, contractId }: VisitScope): Sql {
  return sql`body ->> 'module' = ${module} AND ${contractId ? sql`body ->> 'contractId' = ${contractId}` : sql`true`}`;
}

export function listVisits(replica: Replica, { view, search, ...scope }: VisitFilter, page: Page): Promise<Visit[]> {
  const where = sql`
    ${matchesSearch(replica, search)} AND ${getScopeCondition(scope)} AND ${getViewConditions(replica.userId)[view]}`;
  return replica.listRecords('visit', { where, orderBy: NEWEST_FIRST, page });
}

export function countVisitsByView(replica: Replica, scope: VisitScope): Promise<Record<VisitFilter['view'], number>> {
  return replica.countByCondition('visit', getViewConditions(replica.userId), getScopeCondition(scope));
}

function getVisitActionSource({ id, module, unitId }: Visit): ActionSource {
  return { module, sourceType: 'visit', sourceId: id, unitId };
}

function formatVisitTitle(date: string): string {
  return translateKey('visits.datedTitle', { date: formatDate(date) });
}

export function buildVisitSave(target: EditTarget<'visit'>, fields: Required<Schemas['VisitFields']>): WriteRequest {
  return buildSave(VISITS, target, {
    fields,
    title: formatVisitTitle(fields.date),
    newRecord: { ...fields, actionIds: {} },
  });
}

export function buildRecommendationAction(
  visit: Visit,
  recommendationId: string,
  action: Schemas['NewAction'],
): WriteRequest {
  const request = buildCommand(VISITS, visit.id, {
    command: 'create-action',
    body: { recommendationId, action } satisfies Schemas['RecommendationActionInput'],
    title: action.description,
    changes: { actionIds: { ...visit.actionIds, [recommendationId]: action.id } },
  });
  return { ...request, overlays: [...request.overlays, buildActionOverlay(getVisitActionSource(visit), action)] };
}

export function buildVisitDeletion({ id, date }: Visit): WriteRequest {
  return buildDeletion(VISITS, id, formatVisitTitle(date));
}

/** An edit's draft is keyed by the visit's id, and a new visit's by its module. */
export function getVisitDraftKey(idOrModule: string): string {
  return `visit:${idOrModule}`;
}
