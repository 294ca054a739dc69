import sql, { type Sql } from 'sql-template-tag';
import { isOneOf, type Page, type Replica } from '@/services/database/replica';
import { getStartInstant, getToday } from '@/utils/dates';
import { type ExpiryState, getWarningLimit } from './expiry';
import { buildPersonFilter, type Person } from './people';

export const MATRIX_VIEWS = ['all', 'expired', 'expiring', 'never', 'valid'] as const;
export type MatrixView = (typeof MATRIX_VIEWS)[number];

/** A person's latest attended training of a topic. */
export interface MatrixCell {
  attendanceId: string;
  personId: string;
  topicId: string;
  plannedAt: string;
  validUntil: string | null;
  state: ExpiryState;
}

export type MatrixRow = Person & { cells: MatrixCell[] };

export interface TopicScope {
  topicId: string;
  /** This unit and all units below it. */
  unitId: string | null;
}

const TRAINABLE_EMPLOYEES = { status: 'employed', excludesAnonymized: true } as const;

function selectCells(replica: Replica, condition: Sql): Sql {
  const today = getToday();
  // Materializing parses each body once, and lets `condition` choose the index instead of GROUP BY.
  // SQLite takes the bare columns of a group from the row with its max(). Of two trainings at one time, the one
  // that is valid longer counts, as on the server.
  return sql`(
    WITH attended AS MATERIALIZED (
      SELECT id, body ->> 'personId' AS personId, body ->> 'topicId' AS topicId, body ->> 'plannedAt' AS plannedAt,
        body ->> 'validUntil' AS validUntil
      FROM ${replica.selectRecords('attendance')} WHERE ${condition} AND body ->> 'present')
    SELECT id AS attendanceId, personId, topicId, plannedAt, validUntil,
      max(plannedAt || coalesce(validUntil, '9999')) AS sortKey,
      CASE WHEN validUntil < ${today} THEN 'expired' WHEN validUntil <= ${getWarningLimit(today)} THEN 'expiring'
        ELSE 'valid' END AS state
    FROM attended GROUP BY personId, topicId)`;
}

function selectTopicCells(replica: Replica, topicId: string): Sql {
  return selectCells(replica, sql`body ->> 'topicId' = ${topicId}`);
}

/** SQL condition on a person. */
function isInView(replica: Replica, topicId: string, view: MatrixView): Sql {
  if (view === 'all') return sql`true`;
  const trainedIds = sql`SELECT personId FROM ${selectTopicCells(replica, topicId)}`;
  return view === 'never' ? sql`id NOT IN (${trainedIds})` : sql`id IN (${trainedIds} WHERE state = ${view})`;
}

export function listMatrixCells(replica: Replica, personIds: string[]): Promise<MatrixCell[]> {
  return replica.listRows(sql`
    SELECT attendanceId, personId, topicId, plannedAt, validUntil, state
    FROM ${selectCells(replica, isOneOf(sql`body ->> 'personId'`, personIds))}`);
}

/** Employees in name order. `view` is their state in `topicId`. */
export async function listMatrixRows(
  replica: Replica,
  { topicId, unitId, view, search }: TopicScope & { view: MatrixView; search: string },
  page: Page,
): Promise<MatrixRow[]> {
  const filter = await buildPersonFilter(replica, { ...TRAINABLE_EMPLOYEES, unitId, search });
  const where = sql`${isInView(replica, topicId, view)} AND ${filter.where}`;
  const people = await replica.listRecords('person', { ...filter, where, page });
  const cells = await listMatrixCells(
    replica,
    people.map((person) => person.id),
  );
  return people.map((person) => ({ ...person, cells: cells.filter((cell) => cell.personId === person.id) }));
}

export async function countMatrixStates(
  replica: Replica,
  { topicId, unitId }: TopicScope,
): Promise<Record<MatrixView, number>> {
  const { where } = await buildPersonFilter(replica, { ...TRAINABLE_EMPLOYEES, unitId });
  const all = await replica.countRecords('person', { where });
  const counts = await replica.getRow<Record<ExpiryState, number>>(sql`
    SELECT count(*) FILTER (WHERE state = 'valid') AS valid, count(*) FILTER (WHERE state = 'expiring') AS expiring,
      count(*) FILTER (WHERE state = 'expired') AS expired
    FROM ${selectTopicCells(replica, topicId)}
    WHERE personId IN (SELECT id FROM ${replica.selectRecords('person')} WHERE ${where})`);
  return { ...counts, all, never: all - counts.valid - counts.expiring - counts.expired };
}

/**
 * The employees whose training of the topic is expired or expiring, or missing where everyone needs it.
 * Those who are listed for an upcoming training of the topic are left out.
 */
export async function listDuePersonIds(replica: Replica, { topicId, unitId }: TopicScope): Promise<string[]> {
  const topic = await replica.findRecord('trainingTopic', topicId);
  const { where } = await buildPersonFilter(replica, { ...TRAINABLE_EMPLOYEES, unitId });
  const trainedIds = sql`SELECT personId FROM ${selectTopicCells(replica, topicId)}`;
  const isDue = topic?.isRequiredForAll
    ? sql`id NOT IN (${trainedIds} WHERE state = 'valid')`
    : sql`id IN (${trainedIds} WHERE state <> 'valid')`;
  const upcomingTrainingIds = sql`
    SELECT id FROM ${replica.selectRecords('training')}
    WHERE body ->> 'topicId' = ${topicId} AND body ->> 'plannedAt' >= ${getStartInstant(getToday(), 'day')}`;
  const rows = await replica.listRows<{ id: string }>(sql`
    SELECT id FROM ${replica.selectRecords('person')}
    WHERE ${isDue} AND ${where} AND id NOT IN (
      SELECT body ->> 'personId' FROM ${replica.selectRecords('attendance')}
      WHERE body ->> 'trainingId' IN (${upcomingTrainingIds}) AND body ->> 'markedAt' IS NULL)
    ORDER BY sort_key`);
  return rows.map((row) => row.id);
}
