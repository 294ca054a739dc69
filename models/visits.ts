import sql, { join, type Sql } from 'sql-template-tag';
import { translateKey } from '@/locales/i18n';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas, ServiceModule } from '@/types/api';
import { formatDate } from '@/utils/format';
import { type ActionSource, buildActionOverlay } from './actions';
import { buildCommand, buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Visit = LocalRecord<'visit'>;

export interface VisitFilter {
  module: ServiceModule;
  contractId?: string;
  view: 'all' | 'mine' | 'withRecommendations';
  search: string;
}

const VISITS: Collection<'visit'> = { type: 'visit', path: '/visits' };
const NEWEST_FIRST = sql`body ->> 'date' DESC, body ->> 'createdAt' DESC`;

function matchesFilter({ userId }: Replica, { module, contractId, view }: Omit<VisitFilter, 'search'>): Sql {
  const conditions = [sql`body ->> 'module' = ${module}`];
  if (contractId) conditions.push(sql`body ->> 'contractId' = ${contractId}`);
  if (view === 'mine') conditions.push(sql`${userId} IN (body ->> 'visitorUserId', body ->> 'createdBy')`);
  if (view === 'withRecommendations') conditions.push(sql`json_array_length(body, '$.recommendations') > 0`);
  return join(conditions, ' AND ');
}

export function listVisits(replica: Replica, filter: VisitFilter, page: Page): Promise<Visit[]> {
  return replica.listRecords('visit', {
    where: matchesFilter(replica, filter),
    search: filter.search,
    orderBy: NEWEST_FIRST,
    page,
  });
}

export async function countVisitsByView(
  replica: Replica,
  scope: Pick<VisitFilter, 'module' | 'contractId'>,
): Promise<Record<VisitFilter['view'], number>> {
  const countView = (view: VisitFilter['view']): Promise<number> =>
    replica.countRecords('visit', { where: matchesFilter(replica, { ...scope, view }) });
  return {
    all: await countView('all'),
    mine: await countView('mine'),
    withRecommendations: await countView('withRecommendations'),
  };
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
