import sql, { type Sql } from 'sql-template-tag';
import { translateKey } from '@/locales/i18n';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { getToday } from '@/utils/dates';
import { matchesSearch } from './recordSearch';
import { getSeriesOrder, isNewestInSeries, type Series } from './series';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export const ANALYSIS_KINDS = ['water', 'surface', 'air', 'other'] as const;
export const ANALYSIS_VIEWS = ['latest', 'nonCompliant', 'overdue', 'all'] as const;

export type WorkplaceAnalysis = LocalRecord<'workplaceAnalysis'>;
export type AnalysisView = (typeof ANALYSIS_VIEWS)[number];

export const ANALYSIS_SERIES: Series<'workplaceAnalysis'> = {
  type: 'workplaceAnalysis',
  keyFields: ['kind', 'title', 'unitId'],
  dateField: 'sampledAt',
};

const ANALYSES: Collection<'workplaceAnalysis'> = { type: 'workplaceAnalysis', path: '/workplace-analyses' };

function getViewConditions(replica: Replica): Record<AnalysisView, Sql> {
  const isNewest = isNewestInSeries(replica, ANALYSIS_SERIES);
  return {
    latest: isNewest,
    nonCompliant: sql`${isNewest} AND body ->> 'result' = 'nonCompliant'`,
    overdue: sql`${isNewest} AND body ->> 'nextDueAt' < ${getToday()}`,
    all: sql`true`,
  };
}

export function listWorkplaceAnalyses(
  replica: Replica,
  { view, search }: { view: AnalysisView; search: string },
  page: Page,
): Promise<WorkplaceAnalysis[]> {
  const isMatch = matchesSearch(replica, search, ANALYSIS_KINDS, (kind) => translateKey(`analyses.kinds.${kind}`));
  const where = sql`${getViewConditions(replica)[view]} AND ${isMatch}`;
  return replica.listRecords('workplaceAnalysis', { where, orderBy: getSeriesOrder(ANALYSIS_SERIES), page });
}

export function countWorkplaceAnalyses(replica: Replica): Promise<Record<AnalysisView, number>> {
  return replica.countByCondition('workplaceAnalysis', getViewConditions(replica));
}

export function buildWorkplaceAnalysisSave(
  target: EditTarget<'workplaceAnalysis'>,
  fields: Required<Schemas['WorkplaceAnalysisFields']>,
): WriteRequest {
  return buildSave(ANALYSES, target, { fields, title: fields.title, newRecord: fields });
}

export function buildWorkplaceAnalysisDeletion(analysis: WorkplaceAnalysis): WriteRequest {
  return buildDeletion(ANALYSES, analysis.id, analysis.title);
}
