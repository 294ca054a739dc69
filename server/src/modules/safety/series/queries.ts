import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { WriteContext } from '../../../sync/context.js';
import { markRecordsChanged } from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';

/** Periodic records of one unit with equal `keyColumns`. The newest supersedes the due dates of the others. */
export interface Series {
  type: RecordType;
  keyColumns: string[];
  dateColumn: string;
}

/** SQL condition: the row aliased `other` is in the series of the table's own row. */
function isSameSeries({ type, keyColumns }: Series): Sql {
  const conditions = keyColumns.map((column) => raw(`other.${column} = ${type.table}.${column}`));
  return sql`
    other.org_id = ${raw(type.table)}.org_id AND other.unit_id IS NOT DISTINCT FROM ${raw(type.table)}.unit_id
    AND ${join(conditions, ' AND ')}`;
}

function getSortKey({ dateColumn }: Series, alias: string): Sql {
  return raw(`(${alias}.${dateColumn}, ${alias}.created_at, ${alias}.id)`);
}

/** The newest row of each of the organization's series, found with one sort. */
export function selectNewestInSeries(series: Series, orgId: Sql): Sql {
  const { table } = series.type;
  const columns = raw(['unit_id', ...series.keyColumns].join(', '));
  return sql`
    SELECT DISTINCT ON (${columns}) * FROM ${raw(table)} WHERE org_id = ${orgId}
    ORDER BY ${columns}, ${getSortKey(series, table)} DESC`;
}

/** SQL condition for single rows of the series' table. Over a whole table it is quadratic. */
export function isNewestInSeries(series: Series): Sql {
  return sql`NOT EXISTS (
    SELECT FROM ${raw(series.type.table)} AS other
    WHERE ${isSameSeries(series)} AND ${getSortKey(series, 'other')} > ${getSortKey(series, series.type.table)})`;
}

/**
 * Marks as changed the newest other record in the series of record `id`, whose deadline depends on it.
 * Call it before the record leaves a series, and after it joins one.
 */
export async function markSeriesChanged(context: WriteContext, series: Series, id: string): Promise<void> {
  const table = raw(series.type.table);
  const other = await context.database.findRow<{ id: string }>(sql`
    SELECT other.id FROM ${table} JOIN ${table} AS other ON ${isSameSeries(series)} AND other.id <> ${id}
    WHERE ${table}.org_id = ${context.member.orgId} AND ${table}.id = ${id}
    ORDER BY ${getSortKey(series, 'other')} DESC LIMIT 1`);
  if (other) await markRecordsChanged(context, series.type.name, [other.id]);
}
