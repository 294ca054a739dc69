import sql from 'sql-template-tag';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { getToday } from '@/utils/dates';
import { matchesSearch } from './recordSearch';
import { buildCommand, buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Incident = LocalRecord<'incident'>;
export type IncidentType = Incident['type'];

export interface IncidentFilter {
  view: IncidentType | 'all' | 'unclosed';
  search: string;
}

const INCIDENTS: Collection<'incident'> = { type: 'incident', path: '/incidents' };
const NEWEST_FIRST = sql`body ->> 'occurredAt' DESC`;

const VIEW_CONDITIONS = {
  all: sql`true`,
  unclosed: sql`body ->> 'status' IN ('open', 'investigated')`,
  nearMiss: sql`body ->> 'type' = 'nearMiss'`,
  accident: sql`body ->> 'type' = 'accident'`,
};

export function listIncidents(replica: Replica, { view, search }: IncidentFilter, page: Page): Promise<Incident[]> {
  const where = sql`${matchesSearch(replica, search)} AND ${VIEW_CONDITIONS[view]}`;
  return replica.listRecords('incident', { where, orderBy: NEWEST_FIRST, page });
}

export function listUnreportedAccidents(replica: Replica, limit: number): Promise<Incident[]> {
  return replica.listRecords('incident', {
    where: sql`${VIEW_CONDITIONS.accident} AND body ->> 'sgkReference' IS NULL`,
    orderBy: sql`body ->> 'sgkDueAt'`,
    page: { limit, offset: 0 },
  });
}

export function isSgkNoticePending({ type, sgkReference }: Incident): boolean {
  return type === 'accident' && sgkReference === null;
}

export function listOwnIncidents(replica: Replica, limit: number): Promise<Incident[]> {
  const where = sql`body ->> 'createdBy' = ${replica.userId}`;
  return replica.listRecords('incident', { where, orderBy: NEWEST_FIRST, page: { limit, offset: 0 } });
}

export async function countIncidentsByView(replica: Replica): Promise<Record<IncidentFilter['view'], number>> {
  const all = await replica.countRecords('incident');
  const accident = await replica.countRecords('incident', { where: VIEW_CONDITIONS.accident });
  const unclosed = await replica.countRecords('incident', { where: VIEW_CONDITIONS.unclosed });
  return { all, unclosed, accident, nearMiss: all - accident };
}

export function countIncidentsSince(replica: Replica, instant: string): Promise<number> {
  return replica.countRecords('incident', { where: sql`body ->> 'occurredAt' >= ${instant}` });
}

export function buildIncidentSave(target: EditTarget<'incident'>, fields: Schemas['IncidentFields']): WriteRequest {
  return buildSave(INCIDENTS, target, {
    fields,
    title: fields.description,
    newRecord: {
      unitId: null,
      lat: null,
      lng: null,
      photoUrls: [],
      lostDays: 0,
      isFatal: false,
      incapacityDegree: 0,
      personId: null,
      injury: null,
      witnesses: null,
      ...fields,
      status: 'open',
      rootCause: null,
      rootCauseCategory: null,
      investigationNotes: null,
      investigatedBy: null,
      closedAt: null,
      sgkDueAt: null,
      sgkReference: null,
      sgkReportedAt: null,
    },
  });
}

export function buildInvestigation(
  { id, existing }: EditTarget<'incident'>,
  body: Schemas['InvestigationInput'],
  userId: string,
): WriteRequest {
  return buildCommand(INCIDENTS, id, {
    command: 'investigate',
    body,
    title: existing?.description ?? '',
    changes: { ...body, status: 'investigated', investigatedBy: userId },
  });
}

export function buildSgkNotice(
  { id, existing }: EditTarget<'incident'>,
  input: Schemas['SgkNoticeInput'],
): WriteRequest {
  // The server's default would be the day of the sync.
  const body = { ...input, sgkReportedAt: input.sgkReportedAt ?? getToday() };
  return buildCommand(INCIDENTS, id, {
    command: 'record-sgk-notice',
    body,
    title: existing?.description ?? '',
    changes: body,
  });
}

export function buildIncidentClosure({ id, description }: Incident, now: Date): WriteRequest {
  const body = { closedAt: now.toISOString() };
  return buildCommand(INCIDENTS, id, {
    command: 'close',
    body,
    title: description,
    changes: { ...body, status: 'closed' },
  });
}

export function buildIncidentReopening({ id, description, rootCause }: Incident): WriteRequest {
  const status = rootCause === null ? 'open' : 'investigated';
  return buildCommand(INCIDENTS, id, { command: 'reopen', title: description, changes: { status, closedAt: null } });
}

export function buildIncidentDeletion(incident: Incident): WriteRequest {
  return buildDeletion(INCIDENTS, incident.id, incident.description);
}

/** An edit's draft is keyed by the incident's id, and a new report's by the type that it was opened with. */
export function getIncidentDraftKey(idOrType: string): string {
  return `incident:${idOrType}`;
}
