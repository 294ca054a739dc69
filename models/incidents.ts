import sql from 'sql-template-tag';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Incident = LocalRecord<'incident'>;
export type IncidentType = Incident['type'];

export interface IncidentFilter {
  type: IncidentType | 'all';
  search: string;
}

const INCIDENTS: Collection<'incident'> = { type: 'incident', path: '/incidents' };
const NEWEST_FIRST = sql`body ->> 'occurredAt' DESC`;

export function listIncidents(replica: Replica, { type, search }: IncidentFilter, page: Page): Promise<Incident[]> {
  const where = type === 'all' ? undefined : sql`body ->> 'type' = ${type}`;
  return replica.listRecords('incident', { where, search, orderBy: NEWEST_FIRST, page });
}

export function listOwnIncidents(replica: Replica, limit: number): Promise<Incident[]> {
  const where = sql`body ->> 'createdBy' = ${replica.userId}`;
  return replica.listRecords('incident', { where, orderBy: NEWEST_FIRST, page: { limit, offset: 0 } });
}

export async function countIncidentsByType(replica: Replica): Promise<Record<IncidentFilter['type'], number>> {
  const all = await replica.countRecords('incident');
  const accident = await replica.countRecords('incident', { where: sql`body ->> 'type' = 'accident'` });
  return { all, accident, nearMiss: all - accident };
}

export function countIncidentsSince(replica: Replica, instant: string): Promise<number> {
  return replica.countRecords('incident', { where: sql`body ->> 'occurredAt' >= ${instant}` });
}

export function buildIncidentSave(target: EditTarget<'incident'>, fields: Schemas['IncidentFields']): WriteRequest {
  return buildSave(INCIDENTS, target, {
    fields,
    title: fields.description,
    newRecord: { unitId: null, lat: null, lng: null, photoUrls: [], lostDays: 0, ...fields },
  });
}

export function buildIncidentDeletion(incident: Incident): WriteRequest {
  return buildDeletion(INCIDENTS, incident.id, incident.description);
}

/** An edit's draft is keyed by the incident's id, and a new report's by the type that it was opened with. */
export function getIncidentDraftKey(idOrType: string): string {
  return `incident:${idOrType}`;
}
