import sql, { type Sql } from 'sql-template-tag';
import { isOneOf, type Page, type RecordFilter, type Replica } from '@/services/database/replica';
import type { Overlay } from '@/services/database/overlays';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { foldText } from '@/utils/text';
import { listSubtreeIds } from './units';
import { buildCommand, buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Person = LocalRecord<'person'>;

export interface PersonFilter {
  /** `employed` is active or leaving. */
  status: Person['status'] | 'employed' | 'all';
  /** This unit and all units below it. */
  unitId?: string | null;
  /** A name, a job title, or the first digits of a national ID. */
  search?: string;
  /** The server refuses a new record about an anonymized person. */
  excludesAnonymized?: boolean;
}

const PEOPLE: Collection<'person'> = { type: 'person', path: '/people' };

/** SQL condition: the person whose JSON is `personBody` is active or leaving. */
export function isEmployed(personBody: Sql = sql`body`): Sql {
  // The negation keeps SQLite on the name index, so a page needs no sort.
  return sql`${personBody} ->> 'status' NOT IN ('candidate', 'terminated')`;
}

/** SQL condition: the person whose JSON is `personBody` is not anonymized. */
export function isIdentified(personBody: Sql = sql`body`): Sql {
  return sql`${personBody} ->> 'isAnonymized' IS NOT TRUE`;
}

/** Whether a hire request opened the file, and its person has never been employed. */
export function isCandidateFile({ status, terminationDate }: Person): boolean {
  return status === 'candidate' && !terminationDate;
}

function splitName(fullName: string): string[] {
  const unaccentedName = foldText(fullName)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return unaccentedName.match(/[^\s,.]+/g) ?? [];
}

/** The server's condition for reusing a file: the first word of either name occurs in the other. */
export function hasSameGivenName(firstFullName: string, secondFullName: string): boolean {
  const firstWords = splitName(firstFullName);
  const secondWords = splitName(secondFullName);
  return secondWords.includes(firstWords[0] ?? '') || firstWords.includes(secondWords[0] ?? '');
}

function hasStatus(status: PersonFilter['status']): Sql {
  if (status === 'all') return sql`true`;
  return status === 'employed' ? isEmployed() : sql`body ->> 'status' = ${status}`;
}

export async function buildPersonFilter(
  replica: Replica,
  { status, unitId, search = '', excludesAnonymized }: PersonFilter,
): Promise<Required<RecordFilter>> {
  const isInUnit = unitId ? isOneOf(sql`body ->> 'unitId'`, await listSubtreeIds(replica, unitId)) : sql`true`;
  const isIncluded = excludesAnonymized ? isIdentified() : sql`true`;
  const where = sql`${hasStatus(status)} AND ${isInUnit} AND ${isIncluded}`;
  const digits = search.replace(/\s/g, '');
  if (!/^\d{4,}$/.test(digits)) return { where, search };

  const hasNationalId = sql`id IN (
    SELECT id FROM ${replica.selectRecords('personIdentity')} WHERE instr(body ->> 'nationalId', ${digits}) = 1)`;
  return { where: sql`${where} AND ${hasNationalId}`, search: '' };
}

/** In Turkish name order. */
export async function listPeople(replica: Replica, filter: PersonFilter, page?: Page): Promise<Person[]> {
  return replica.listRecords('person', { ...(await buildPersonFilter(replica, filter)), page });
}

export async function countPeople(replica: Replica, filter: PersonFilter): Promise<number> {
  return replica.countRecords('person', await buildPersonFilter(replica, filter));
}

export async function countPeopleByStatus(
  replica: Replica,
  unitId: string | null,
): Promise<Record<PersonFilter['status'], number>> {
  const { where } = await buildPersonFilter(replica, { status: 'all', unitId });
  const rows = await replica.listRows<{ status: Person['status']; count: number }>(sql`
    SELECT body ->> 'status' AS status, count(*) AS count FROM ${replica.selectRecords('person')} WHERE ${where} GROUP BY 1`);
  const counts = { candidate: 0, active: 0, terminationPending: 0, terminated: 0 };
  for (const { status, count } of rows) counts[status] = count;
  const employed = counts.active + counts.terminationPending;
  return { ...counts, employed, all: employed + counts.candidate + counts.terminated };
}

export async function findPersonByNationalId(
  replica: Replica,
  nationalId: string,
  excludedId: string,
): Promise<Person | null> {
  const [identity] = await replica.listRows<{ id: string }>(sql`
    SELECT id FROM ${replica.selectRecords('personIdentity')}
    WHERE body ->> 'nationalId' = ${nationalId} AND id <> ${excludedId}`);
  return replica.findRecord('person', identity?.id);
}

/** In Turkish name order. People outside the member's scope are absent. */
export function listPeopleByIds(replica: Replica, ids: string[]): Promise<Person[]> {
  // The unary plus makes SQLite look the ids up instead of scanning the name index.
  return replica.listRecords('person', { where: isOneOf(sql`id`, ids), orderBy: sql`+sort_key` });
}

/** The employee count of each unit together with the units below it. A unit with none is absent. */
export async function getHeadCounts(replica: Replica): Promise<Record<string, number>> {
  const rows = await replica.listRows<{ unitId: string; count: number }>(sql`
    SELECT path.value AS unitId, sum(direct.count) AS count
    FROM (
      SELECT body ->> 'unitId' AS unit_id, count(*) AS count
      FROM ${replica.selectRecords('person')} WHERE ${isEmployed()} GROUP BY 1
    ) AS direct
    JOIN ${replica.selectRecords('unit')} AS unit ON unit.id = direct.unit_id
    JOIN json_each(unit.body, '$.pathIds') AS path
    GROUP BY path.value`);
  return Object.fromEntries(rows.map(({ unitId, count }) => [unitId, count]));
}

export function buildPersonSave(target: EditTarget<'person'>, fields: Schemas['PersonFields']): WriteRequest {
  const { id, existing } = target;
  const { fullName, unitId = null, jobTitle = null, hireDate = null, ...identityFields } = fields;
  const request = buildSave(PEOPLE, target, {
    fields: { fullName, unitId, jobTitle, hireDate },
    title: fullName,
    newRecord: { fullName, unitId, jobTitle, hireDate, status: 'active', terminationDate: null },
  });
  const identity: Overlay = {
    type: 'personIdentity',
    id,
    kind: existing ? 'update' : 'create',
    fields: identityFields,
  };
  return { ...request, body: { ...request.body, ...identityFields }, overlays: [...request.overlays, identity] };
}

/** Employs `person` with their existing file. An empty identity field keeps the stored value. */
export function buildPersonActivation(person: Person, fields: Schemas['PersonFields'], now: Date): WriteRequest {
  const { fullName, unitId = null, jobTitle = null, hireDate = null, ...identityFields } = fields;
  const jobFields = { fullName, unitId, jobTitle, hireDate };
  const request = buildCommand(PEOPLE, person.id, {
    command: 'activate',
    body: { ...jobFields, ...identityFields, baseVersion: person.version, updatedAt: now.toISOString() },
    title: fullName,
    changes: { ...jobFields, status: 'active', terminationDate: null },
  });
  const identity: Overlay = {
    type: 'personIdentity',
    id: person.id,
    kind: 'update',
    fields: Object.fromEntries(Object.entries(identityFields).filter(([, value]) => value)),
  };
  return { ...request, overlays: [...request.overlays, identity] };
}

export function buildPersonDeletion(person: Person): WriteRequest {
  return buildDeletion(PEOPLE, person.id, person.fullName);
}
