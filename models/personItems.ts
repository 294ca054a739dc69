import sql, { join, type Sql } from 'sql-template-tag';
import type { Page, Replica } from '@/services/database/replica';
import type { LocalRecord, SyncState } from '@/types/api';
import { splitSearchTerms } from '@/utils/text';
import { type ExpiryState, getWarningLimit } from './expiry';
import { isEmployed, isIdentified } from './people';

/** What a person holds for a limited time: a qualification or an item of protective equipment. */
export type PersonItemType = 'qualification' | 'ppeIssue';
export type PersonItem = LocalRecord<'qualification'> | LocalRecord<'ppeIssue'>;
export type RegisterEntry = PersonItem & { personName: string };
export type ExpiryCounts = Record<ExpiryState | 'all', number>;

export interface RegisterFilter {
  type: PersonItemType;
  state: ExpiryState | 'all';
  search: string;
  today: string;
}

const MAX_SUGGESTION_COUNT = 30;
const INDEXED_DUE_DATES = { qualification: sql`item.body ->> 'expiresAt'`, ppeIssue: sql`item.body ->> 'replaceBy'` };
const DUE_DATE = sql`coalesce(${INDEXED_DUE_DATES.qualification}, ${INDEXED_DUE_DATES.ppeIssue})`;
const IS_CURRENT = sql`item.body ->> 'isSuperseded' IS NOT 1`;

export function getItemName(item: PersonItem): string {
  return 'kind' in item ? item.kind : item.item;
}

export function getItemDueDate(item: PersonItem): string | null {
  return 'kind' in item ? item.expiresAt : (item.replaceBy ?? null);
}

/** Whether it is equipment of an employment that has ended. Such an item is also superseded. */
export function hasItemEnded(item: PersonItem): boolean {
  return 'endedAt' in item && item.endedAt !== null;
}

function selectExpiryState(today: string): Sql {
  return sql`CASE WHEN ${DUE_DATE} < ${today} THEN 'expired' WHEN ${DUE_DATE} <= ${getWarningLimit(today)} THEN 'expiring' ELSE 'valid' END`;
}

/** CROSS JOIN makes SQLite scan the items and look each person up, and never the reverse. */
function selectCurrentItems(replica: Replica, type: PersonItemType): Sql {
  return sql`
    ${replica.selectRecords(type)} AS item CROSS JOIN ${replica.selectRecords('person')} AS person
    WHERE person.id = item.body ->> 'personId' AND ${IS_CURRENT} AND ${isEmployed(sql`person.body`)}
      AND ${isIdentified(sql`person.body`)}`;
}

async function countByExpiryState(replica: Replica, items: Sql, today: string): Promise<ExpiryCounts> {
  const rows = await replica.listRows<{ state: ExpiryState; count: number }>(sql`
    SELECT ${selectExpiryState(today)} AS state, count(*) AS count FROM ${items} GROUP BY state`);
  const counts = { all: 0, expired: 0, expiring: 0, valid: 0 };
  for (const { state, count } of rows) {
    counts[state] = count;
    counts.all += count;
  }
  return counts;
}

/** Leaves out the job title, so that "forklift" finds the licences and not every item of a forklift operator. */
function matchesTerm(replica: Replica, term: string): Sql {
  return sql`(instr(item.search_text, ${term}) > 0 OR item.body ->> 'personId' IN (
    SELECT id FROM ${replica.selectRecords('person')}
    WHERE instr(search_text, ${term}) BETWEEN 1 AND length(body ->> 'fullName')))`;
}

/** The current items of all employees, those that are due first at the top. */
export async function listRegisterEntries(
  replica: Replica,
  { type, state, search, today }: RegisterFilter,
  { limit, offset }: Page,
): Promise<RegisterEntry[]> {
  const conditions = [
    state === 'all' ? sql`true` : sql`${selectExpiryState(today)} = ${state}`,
    ...splitSearchTerms(search).map((term) => matchesTerm(replica, term)),
  ];
  // With a third ORDER BY term, SQLite sorts every item instead of reading the due date index.
  const rows = await replica.listRows<{ body: string; syncState: SyncState; personName: string }>(sql`
    SELECT json(item.body) AS body, item.sync_state AS syncState, person.body ->> 'fullName' AS personName
    FROM ${selectCurrentItems(replica, type)} AND ${join(conditions, ' AND ')}
    ORDER BY ${INDEXED_DUE_DATES[type]} NULLS LAST, person.sort_key || char(1) || item.id
    LIMIT ${limit} OFFSET ${offset}`);
  return rows.map(({ body, ...columns }) => ({ ...JSON.parse(body), ...columns }));
}

export function countRegisterEntries(replica: Replica, type: PersonItemType, today: string): Promise<ExpiryCounts> {
  return countByExpiryState(replica, selectCurrentItems(replica, type), today);
}

/** Counts the person's current qualifications, equipment and documents. */
export function countItemsOfPerson(replica: Replica, personId: string, today: string): Promise<ExpiryCounts> {
  const items = sql`(
    SELECT body FROM ${replica.selectRecords('qualification')} WHERE body ->> 'personId' = ${personId}
    UNION ALL SELECT body FROM ${replica.selectRecords('ppeIssue')} WHERE body ->> 'personId' = ${personId}
    UNION ALL SELECT body FROM ${replica.selectRecords('document')} WHERE body ->> 'ownerId' = ${personId}
  ) AS item WHERE ${IS_CURRENT}`;
  return countByExpiryState(replica, items, today);
}

/** Includes superseded items. Those that are due first come first. */
export function listItemsOfPerson(replica: Replica, type: PersonItemType, personId: string): Promise<PersonItem[]> {
  return replica.listRecords(type, {
    where: sql`body ->> 'personId' = ${personId}`,
    orderBy: sql`coalesce(body ->> 'expiresAt', body ->> 'replaceBy') NULLS LAST, sort_key`,
  });
}

/** The names that the organization already uses, the most frequent first. */
export async function listItemNames(replica: Replica, type: PersonItemType): Promise<string[]> {
  const rows = await replica.listRows<{ name: string }>(sql`
    SELECT coalesce(body ->> 'kind', body ->> 'item') AS name FROM ${replica.selectRecords(type)}
    GROUP BY sort_key ORDER BY count(*) DESC LIMIT ${MAX_SUGGESTION_COUNT}`);
  return rows.map((row) => row.name);
}
