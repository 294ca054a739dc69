import sql, { join, type Sql } from 'sql-template-tag';
import { translateKey } from '@/locales/i18n';
import { isOneOf, type Page, type Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { splitSearchTerms } from '@/utils/text';
import { isEmployed, type Person } from './people';
import { matchesSearch } from './recordSearch';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Responsibility = LocalRecord<'responsibility'>;
export type DutyHolder = Person & { responsibilities: Responsibility[] };

export const DUTY_KINDS = [
  'employeeRepresentative',
  'safetyCommitteeMember',
  'employerRepresentative',
  'supportStaff',
  'equipmentOfficer',
  'wasteOfficer',
  'other',
] as const;
export const DUTY_VIEWS = ['all', 'employeeRepresentative', 'safetyCommitteeMember'] as const;
export type DutyView = (typeof DUTY_VIEWS)[number];

const RESPONSIBILITIES: Collection<'responsibility'> = { type: 'responsibility', path: '/responsibilities' };

/** A common duty is named in the reader's language. */
export function getDutyName({ kind, duty }: Pick<Responsibility, 'kind' | 'duty'>): string {
  return kind === 'other' ? duty : translateKey(`responsibilities.kinds.${kind}`);
}

/** Those that have ended come last. */
export function listResponsibilities(replica: Replica, personIds: string[]): Promise<Responsibility[]> {
  return replica.listRecords('responsibility', {
    where: isOneOf(sql`body ->> 'personId'`, personIds),
    orderBy: sql`body ->> 'endedAt' IS NOT NULL, body ->> 'createdAt', id`,
  });
}

/** An ended duty is listed until its holder is rehired, so that it can be given to someone else. */
function selectListedDuties(replica: Replica): Sql {
  return sql`(
    SELECT * FROM ${replica.selectRecords('responsibility')} AS duty
    WHERE duty.body ->> 'endedAt' IS NULL OR NOT EXISTS (
      SELECT 1 FROM ${replica.selectRecords('person')} AS person
      WHERE person.id = duty.body ->> 'personId' AND ${isEmployed(sql`person.body`)}))`;
}

/** The people who have a duty of `view`, and whose name or duties match every term of `search`. */
export async function listDutyHolders(
  replica: Replica,
  { view, search }: { view: DutyView; search: string },
  page: Page,
): Promise<DutyHolder[]> {
  const holderIds = sql`SELECT body ->> 'personId' FROM ${selectListedDuties(replica)}`;
  const conditions = [sql`id IN (${holderIds} WHERE ${view} IN ('all', body ->> 'kind'))`];
  for (const term of splitSearchTerms(search)) {
    const isMatchingDuty = matchesSearch(replica, term, DUTY_KINDS, (kind) => getDutyName({ kind, duty: '' }));
    conditions.push(sql`(instr(search_text, ${term}) > 0 OR id IN (${holderIds} WHERE ${isMatchingDuty}))`);
  }
  const people = await replica.listRecords('person', { where: join(conditions, ' AND '), page });
  const personIds = people.map((person) => person.id);
  const responsibilities = await replica.listRecords('responsibility', {
    where: sql`id IN (SELECT id FROM ${selectListedDuties(replica)} WHERE ${isOneOf(sql`body ->> 'personId'`, personIds)})`,
    orderBy: sql`body ->> 'createdAt', id`,
  });
  return people.map((person) => ({
    ...person,
    responsibilities: responsibilities.filter(({ personId }) => personId === person.id),
  }));
}

/** A common duty counts only while its holder is employed. */
export function countResponsibilities(replica: Replica): Promise<Record<DutyView, number>> {
  return replica.getRow(sql`
    SELECT count(*) AS "all",
      count(*) FILTER (WHERE is_employed AND kind = 'employeeRepresentative') AS employeeRepresentative,
      count(*) FILTER (WHERE is_employed AND kind = 'safetyCommitteeMember') AS safetyCommitteeMember
    FROM (
      SELECT duty.body ->> 'kind' AS kind, ${isEmployed(sql`person.body`)} AS is_employed
      FROM ${selectListedDuties(replica)} AS duty
      CROSS JOIN ${replica.selectRecords('person')} AS person ON person.id = duty.body ->> 'personId')`);
}

export function buildResponsibilitySave(
  target: EditTarget<'responsibility'>,
  fields: Required<Schemas['ResponsibilityFields']>,
): WriteRequest {
  return buildSave(RESPONSIBILITIES, target, { fields, title: getDutyName(fields), newRecord: fields });
}

export function buildResponsibilityDeletion(responsibility: Responsibility): WriteRequest {
  return buildDeletion(RESPONSIBILITIES, responsibility.id, getDutyName(responsibility));
}
