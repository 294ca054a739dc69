import sql, { join, type Sql } from 'sql-template-tag';
import { translateKey } from '@/locales/i18n';
import { isOneOf, type Page, type Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { OnlineRequest } from '@/services/sync/writes';
import type { LocalRecord, Schemas } from '@/types/api';
import { addToDate } from '@/utils/dates';
import { splitSearchTerms } from '@/utils/text';
import { matchesSearch, selectMatchingRecords } from './recordSearch';
import { findHazardClassRules } from './regulations';
import { findRiskScale, type RiskScale } from './riskScales';
import { listQueueEntries } from './syncQueue';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type RiskAnalysis = LocalRecord<'riskAnalysis'>;
export type RiskAnalysisView = 'current' | 'draft' | 'approved' | 'superseded';

/** An analysis with what its screens need. */
export type RiskAnalysisDetail = RiskAnalysis & { subject: string; name: string; scale: RiskScale };

export interface LevelCount {
  analysisId: string;
  level: Schemas['RiskLevel'];
  count: number;
}

export type RiskAnalysisSummary = RiskAnalysis & { levelCounts: LevelCount[] };

export const RISK_ANALYSES: Collection<'riskAnalysis'> = { type: 'riskAnalysis', path: '/risk-analyses' };

/** The server-owned fields of a first revision that is not approved. */
export const DRAFT_STATE = {
  status: 'draft',
  revision: 1,
  previousId: null,
  isSuperseded: false,
  approvedBy: null,
  approvedAt: null,
  signature: null,
} as const;

const UNCLASSIFIED_REVIEW_YEARS = 1;

const VIEW_CONDITIONS: Record<RiskAnalysisView, Sql> = {
  current: sql`NOT body ->> 'isSuperseded'`,
  draft: sql`body ->> 'status' = 'draft'`,
  approved: sql`body ->> 'status' = 'approved' AND NOT body ->> 'isSuperseded'`,
  superseded: sql`body ->> 'isSuperseded'`,
};

/** SQL condition: every term of `search` occurs in the analysis's text, its unit's name or one of its hazards. */
function matchesAnalysisSearch(replica: Replica, search: string): Sql {
  const conditions = splitSearchTerms(search).map(
    (term) => sql`(${matchesSearch(replica, term)} OR id IN (
      SELECT body ->> 'analysisId' FROM ${selectMatchingRecords(replica, 'riskItem', term)}))`,
  );
  return join([sql`true`, ...conditions], ' AND ');
}

/** Highest level first. */
export function listLevelCounts(replica: Replica, analysisIds: string[]): Promise<LevelCount[]> {
  return replica.listRows(sql`
    SELECT body ->> 'analysisId' AS analysisId, body ->> 'level' AS level, count(*) AS count
    FROM ${replica.selectRecords('riskItem')} WHERE ${isOneOf(sql`body ->> 'analysisId'`, analysisIds)}
    GROUP BY analysisId, level ORDER BY max(body ->> 'score') DESC`);
}

export async function listRiskAnalyses(
  replica: Replica,
  { view, search }: { view: RiskAnalysisView; search: string },
  page: Page,
): Promise<RiskAnalysisSummary[]> {
  const where = sql`${VIEW_CONDITIONS[view]} AND ${matchesAnalysisSearch(replica, search)}`;
  const orderBy = sql`body ->> 'date' DESC, body ->> 'createdAt' DESC, id`;
  const analyses = await replica.listRecords('riskAnalysis', { where, orderBy, page });
  const levelCounts = await listLevelCounts(
    replica,
    analyses.map(({ id }) => id),
  );
  return analyses.map((analysis) => ({
    ...analysis,
    levelCounts: levelCounts.filter(({ analysisId }) => analysisId === analysis.id),
  }));
}

export function countRiskAnalysesByView(replica: Replica): Promise<Record<RiskAnalysisView, number>> {
  return replica.countByCondition('riskAnalysis', VIEW_CONDITIONS);
}

/** The high hazards of current analyses. One that is also in a draft revision counts once. */
export async function countHighRisks(replica: Replica): Promise<number> {
  const { count } = await replica.getRow<{ count: number }>(sql`
    SELECT count(DISTINCT body ->> 'originId') AS count FROM ${replica.selectRecords('riskItem')}
    WHERE body ->> 'isActionRequired' AND body ->> 'analysisId' IN (
      SELECT id FROM ${replica.selectRecords('riskAnalysis')} WHERE ${VIEW_CONDITIONS.current})`);
  return count;
}

export async function findRiskAnalysis(replica: Replica, id: string | undefined): Promise<RiskAnalysisDetail | null> {
  const analysis = await replica.findRecord('riskAnalysis', id);
  const scale = analysis && (await findRiskScale(replica, analysis.method));
  if (!analysis || !scale) return null;
  const unit = await replica.findRecord('unit', analysis.unitId);
  const subject = analysis.title ?? unit?.name ?? translateKey('common.wholeOrganization');
  return { ...analysis, scale, subject, name: translateKey('risks.name', { name: subject }) };
}

export async function findNextRevision(replica: Replica, id: string): Promise<RiskAnalysis | null> {
  return (await replica.listRecords('riskAnalysis', { where: sql`body ->> 'previousId' = ${id}` }))[0] ?? null;
}

/** The last approved successor of the analysis `id`, or that analysis itself. */
export async function findLatestApprovedRevision(replica: Replica, id: string): Promise<RiskAnalysisDetail | null> {
  const next = await findNextRevision(replica, id);
  return next?.status === 'approved' ? findLatestApprovedRevision(replica, next.id) : findRiskAnalysis(replica, id);
}

export async function hasUnsentChanges(replica: Replica, id: string): Promise<boolean> {
  return (await listQueueEntries(replica)).some(({ state, request: { method, path, body, recordType } }) => {
    // The deletion of an item does not name its analysis.
    const isItemDeletion = recordType === 'riskItem' && method === 'DELETE' && state === 'pending';
    return isItemDeletion || JSON.stringify([path, body]).includes(id);
  });
}

/** The shortest renewal period of the units' hazard classes. Null if none of them has a class. */
export async function findReviewYears(replica: Replica, unitIds: (string | null)[]): Promise<number | null> {
  const rules = await Promise.all(unitIds.map((unitId) => findHazardClassRules(replica, unitId)));
  const years = rules.flatMap((rule) => rule?.riskReviewYears ?? []);
  return years.length > 0 ? Math.min(...years) : null;
}

export function calculateAnalysisDates(date: string, reviewYears: number | null): Schemas['RiskAnalysisDates'] {
  return { date, nextReviewAt: addToDate(date, reviewYears ?? UNCLASSIFIED_REVIEW_YEARS, 'year') };
}

export function buildRiskAnalysisSave(
  target: EditTarget<'riskAnalysis'>,
  fields: Schemas['RiskAnalysisFields'],
  title: string,
): WriteRequest {
  const newRecord = { unitId: null, title: null, team: null, ...fields, ...DRAFT_STATE };
  return buildSave(RISK_ANALYSES, target, { fields, title, newRecord });
}

export function buildRiskAnalysisDeletion({ id, name }: RiskAnalysisDetail): WriteRequest {
  return buildDeletion(RISK_ANALYSES, id, name);
}

export function buildRiskAnalysisApproval(id: string, signatureUrl: string | null): OnlineRequest {
  return { method: 'POST', path: `${RISK_ANALYSES.path}/${id}/approve`, body: { signatureUrl } };
}
