import sql, { type Sql } from 'sql-template-tag';
import { translateKey as t } from '@/locales/i18n';
import { isOneOf, type Page, type RecordFilter, type Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { addToDate, getToday } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { buildPersonFilter, type Person } from './people';
import { findHazardClassRules } from './regulations';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Examination = LocalRecord<'examination'>;

/** A person with their newest examination. */
export type PersonFitness = Person & { examination: Examination | null };

export const FITNESS_CATEGORIES = ['due', 'restricted', 'all', 'candidates'] as const;
export type FitnessCategory = (typeof FITNESS_CATEGORIES)[number];

export interface FitnessFilter {
  /** Every category but `candidates` holds employees only. */
  category: FitnessCategory;
  unitId: string | null;
  search?: string;
}

export const DUE_WINDOW_DAYS = 30;

const EXAMINATIONS: Collection<'examination'> = { type: 'examination', path: '/examinations' };
const NEWEST_FIRST = sql`body ->> 'examinedAt' DESC, body ->> 'createdAt' DESC, id`;

/** SQL expression: `field` of the newest examination of the person whose row has the alias `record`. */
function selectNewestValue(replica: Replica, field: 'nextDueAt' | 'result'): Sql {
  // The unary plus removes the column's affinity, which would keep SQLite from using the personId index.
  return sql`(
    SELECT body ->> ${field} FROM ${replica.selectRecords('examination')}
    WHERE body ->> 'personId' = +record.id ORDER BY ${NEWEST_FIRST} LIMIT 1)`;
}

function isInCategory(replica: Replica, category: FitnessCategory): Sql {
  if (category === 'restricted') return sql`${selectNewestValue(replica, 'result')} <> 'fit'`;
  if (category !== 'due') return sql`true`;
  const lastDueDate = addToDate(getToday(), DUE_WINDOW_DAYS, 'day');
  return sql`coalesce(${selectNewestValue(replica, 'nextDueAt')} <= ${lastDueDate}, true)`;
}

async function buildFitnessFilter(replica: Replica, { category, ...filter }: FitnessFilter): Promise<RecordFilter> {
  const status = category === 'candidates' ? 'candidate' : 'employed';
  const { where, search } = await buildPersonFilter(replica, { ...filter, status, excludesAnonymized: true });
  return { where: sql`${where} AND ${isInCategory(replica, category)}`, search };
}

/** In name order, except that `due` starts with those never examined and continues by due date. */
export async function listFitness(replica: Replica, filter: FitnessFilter, page: Page): Promise<PersonFitness[]> {
  const people = await replica.listRecords('person', {
    ...(await buildFitnessFilter(replica, filter)),
    orderBy: filter.category === 'due' ? sql`${selectNewestValue(replica, 'nextDueAt')}, sort_key` : undefined,
    page,
  });
  const examinations = await listExaminations(
    replica,
    people.map((person) => person.id),
  );
  return people.map((person) => ({
    ...person,
    examination: examinations.find(({ personId }) => personId === person.id) ?? null,
  }));
}

export async function countFitness(replica: Replica, filter: FitnessFilter): Promise<number> {
  return replica.countRecords('person', await buildFitnessFilter(replica, filter));
}

export async function countFitnessByCategory(
  replica: Replica,
  unitId: string | null,
): Promise<Record<FitnessCategory, number>> {
  const counts = { due: 0, restricted: 0, all: 0, candidates: 0 };
  for (const category of FITNESS_CATEGORIES) counts[category] = await countFitness(replica, { category, unitId });
  return counts;
}

/** Newest first. */
export function listExaminations(replica: Replica, personIds: string[]): Promise<Examination[]> {
  return replica.listRecords('examination', {
    where: isOneOf(sql`body ->> 'personId'`, personIds),
    orderBy: NEWEST_FIRST,
  });
}

/** What a person's next examination starts with. `intervalYears` is null while no hazard class is set. */
export async function findExaminationDefaults(
  replica: Replica,
  personId: string | undefined,
): Promise<{ kind: Examination['kind']; intervalYears: number | null } | null> {
  const person = await replica.findRecord('person', personId);
  if (!person) return null;
  const wasExamined = (await listExaminations(replica, [person.id])).length > 0;
  return {
    kind: wasExamined && person.status !== 'candidate' ? 'periodic' : 'preEmployment',
    intervalYears: (await findHazardClassRules(replica, person.unitId))?.examinationYears ?? null,
  };
}

function formatExaminationTitle({ kind, examinedAt }: Schemas['ExaminationFields']): string {
  return joinParts(t(`health.kinds.${kind}`), formatDate(examinedAt));
}

export function buildExaminationSave(
  target: EditTarget<'examination'>,
  values: Required<Schemas['ExaminationFields']>,
): WriteRequest {
  const fields = { ...values, restrictions: values.result === 'fitWithRestrictions' ? values.restrictions : null };
  return buildSave(EXAMINATIONS, target, { fields, title: formatExaminationTitle(fields), newRecord: fields });
}

export function buildExaminationDeletion(examination: Examination): WriteRequest {
  return buildDeletion(EXAMINATIONS, examination.id, formatExaminationTitle(examination));
}
