import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Replica } from '@/services/database/replica';
import type { ApiRecord, LocalRecord, RecordTypeName } from '@/types/api';

const MAX_SERIES_LENGTH = 24;

/** Periodic records with equal `keyFields`. The newest supersedes the due dates of the others. */
export interface Series<Type extends RecordTypeName> {
  type: Type;
  keyFields: (keyof ApiRecord<Type> & string)[];
  dateField: keyof ApiRecord<Type> & string;
}

function getFieldExpression(field: string): Sql {
  return raw(`body ->> '${field}'`);
}

export function getSeriesOrder({ dateField }: { dateField: string }): Sql {
  return sql`${getFieldExpression(dateField)} DESC, body ->> 'createdAt' DESC, id DESC`;
}

/** SQL condition on a record of the series' type. */
export function isNewestInSeries<Type extends RecordTypeName>(replica: Replica, series: Series<Type>): Sql {
  const partition = join(series.keyFields.map(getFieldExpression));
  // The parts have fixed lengths, so this sorts as `getSeriesOrder` does. A window function is several times slower.
  const sortKey = sql`concat(${getFieldExpression(series.dateField)}, body ->> 'createdAt', id)`;
  return sql`id IN (
    SELECT id FROM (SELECT id, max(${sortKey}) FROM ${replica.selectRecords(series.type)} GROUP BY ${partition}))`;
}

export async function listNewestIds<Type extends RecordTypeName>(
  replica: Replica,
  series: Series<Type>,
): Promise<string[]> {
  const rows = await replica.listRows<{ id: string }>(sql`
    SELECT id FROM ${replica.selectRecords(series.type)} WHERE ${isNewestInSeries(replica, series)}`);
  return rows.map((row) => row.id);
}

/** The latest records in the series of record `id`, newest first. */
export async function listSeries<Type extends RecordTypeName>(
  replica: Replica,
  series: Series<Type>,
  id: string,
): Promise<LocalRecord<Type>[]> {
  const record = await replica.findRecord(series.type, id);
  if (!record) return [];
  const conditions = series.keyFields.map((field) => sql`${getFieldExpression(field)} IS ${record[field]}`);
  return replica.listRecords(series.type, {
    where: join(conditions, ' AND '),
    orderBy: getSeriesOrder(series),
    page: { limit: MAX_SERIES_LENGTH, offset: 0 },
  });
}
