import sql, { type Sql } from 'sql-template-tag';
import { translateKey } from '@/locales/i18n';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas, ServiceModule } from '@/types/api';
import { getToday } from '@/utils/dates';
import { type ActionSource, buildActionOverlay, listRefusedPlans, listSourceActions } from './actions';
import { calculateAuditScore, countAnswers } from './auditAnswers';
import { matchesSearch } from './recordSearch';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Audit = LocalRecord<'audit'>;

export interface AuditFilter {
  module: ServiceModule;
  view: 'all' | 'overdue' | Audit['result'];
  search: string;
}

/** A new audit that is not finished. Its questions may lack answers. */
export interface AuditDraft extends Pick<Audit, 'module' | 'title' | 'unitId' | 'sections'> {
  draftKey: string;
  savedAt: string;
}

export const NEW_AUDIT_DRAFT_PREFIX = 'audit:new:';

const AUDITS: Collection<'audit'> = { type: 'audit', path: '/audits' };
const NEWEST_FIRST = sql`body ->> 'date' DESC, body ->> 'createdAt' DESC`;

function getViewConditions(): Record<AuditFilter['view'], Sql> {
  return {
    all: sql`true`,
    overdue: sql`body ->> 'isLatest' AND body ->> 'nextDueAt' < ${getToday()}`,
    findings: sql`body ->> 'result' = 'findings'`,
    pass: sql`body ->> 'result' = 'pass'`,
  };
}

export function listAudits(replica: Replica, { module, view, search }: AuditFilter, page: Page): Promise<Audit[]> {
  const where = sql`${matchesSearch(replica, search)} AND body ->> 'module' = ${module} AND ${getViewConditions()[view]}`;
  return replica.listRecords('audit', { where, orderBy: NEWEST_FIRST, page });
}

export function countAuditsByView(
  replica: Replica,
  module: ServiceModule,
): Promise<Record<AuditFilter['view'], number>> {
  return replica.countByCondition('audit', getViewConditions(), sql`body ->> 'module' = ${module}`);
}

export function countAuditsOfChecklist(replica: Replica, checklistId: string): Promise<number> {
  return replica.countRecords('audit', { where: sql`body ->> 'checklistId' = ${checklistId}` });
}

export function listOwnAudits(replica: Replica, limit: number): Promise<Audit[]> {
  const where = sql`body ->> 'createdBy' = ${replica.userId}`;
  return replica.listRecords('audit', { where, orderBy: NEWEST_FIRST, page: { limit, offset: 0 } });
}

export async function listAuditDrafts(replica: Replica): Promise<AuditDraft[]> {
  const rows = await replica.readTable('drafts').listRows<{ draftKey: string; savedAt: string; fields: string }>(sql`
    SELECT key AS draftKey, draft ->> 'savedAt' AS savedAt, draft -> 'values' AS fields
    FROM drafts WHERE org_id = ${replica.orgId} AND instr(key, ${NEW_AUDIT_DRAFT_PREFIX}) = 1 ORDER BY savedAt DESC`);
  return rows.map(({ fields, ...row }) => ({ ...JSON.parse(fields), ...row }));
}

/** The actions of a refused audit that never reached the server. Its correction has to carry them again. */
export async function listRefusedActions(replica: Replica, auditId: string | null): Promise<Schemas['NewAction'][]> {
  const audit = await replica.findRecord('audit', auditId);
  if (audit?.syncState !== 'rejected') return [];
  const actionIds = audit.sections.flatMap((section) => section.questions.map((question) => question.actionId));
  return listRefusedPlans(await listSourceActions(replica, [audit.id])).filter(({ id }) => actionIds.includes(id));
}

export function getAuditTitle({ title }: { title?: string | null }): string {
  return title || translateKey('audits.audit');
}

export function getAuditSource({ id, module, unitId }: Pick<Audit, 'id' | 'module' | 'unitId'>): ActionSource {
  return { module, unitId, sourceType: 'audit', sourceId: id };
}

export function buildAuditSave(
  target: EditTarget<'audit'>,
  fields: Required<Schemas['AuditFields']>,
  actions: Schemas['NewAction'][],
): WriteRequest {
  const { id } = target;
  const score = calculateAuditScore(countAnswers(fields.sections));
  const request = buildSave(AUDITS, target, {
    fields,
    title: getAuditTitle(fields),
    newRecord: { ...fields, score, isLatest: true },
  });
  const actionOverlays = actions.map((action) => buildActionOverlay(getAuditSource({ ...fields, id }), action));
  return {
    ...request,
    body: { ...request.body, actions },
    overlays: [...request.overlays, { type: 'audit', id, kind: 'update', fields: { score } }, ...actionOverlays],
  };
}

export function buildAuditDeletion(audit: Audit): WriteRequest {
  return buildDeletion(AUDITS, audit.id, getAuditTitle(audit));
}
