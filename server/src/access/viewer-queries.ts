import sql, { join, type Sql } from 'sql-template-tag';
import type { ReadContext } from '../sync/context.js';
import { getCalendarDate } from '../utils/dates.js';
import type { Member } from './members.js';

/** For reads whose statement count is independent of the number of organizations. */
export interface ViewerContext extends Omit<ReadContext, 'member'> {
  /** At least one, and at most one per organization. */
  members: Member[];
}

/** SQL relation `viewer`, with one row per member. `today` is in the organization's time zone. */
export function buildViewerTable({ members, now }: ViewerContext): Sql {
  const rows = members.map(
    ({ orgId, unitIds, modules, timeZone }) =>
      sql`(${orgId}::uuid, ${unitIds}::uuid[], ${modules}::text[], ${getCalendarDate(now, timeZone)}::date)`,
  );
  return sql`(VALUES ${join(rows)}) AS viewer (org_id, unit_ids, modules, today)`;
}

/** SQL condition: `unitColumn` is null (organization-wide) or within the scope of the `viewer` row. */
export function isInViewerScope(unitColumn: Sql): Sql {
  return sql`(viewer.unit_ids IS NULL OR ${unitColumn} IS NULL OR ${unitColumn} = ANY (viewer.unit_ids))`;
}

/** SQL relation `month`: the calendar month of `viewer.today`. */
export const VIEWER_MONTH = sql`LATERAL (
  SELECT start::date AS first_date, (start + interval '1 month')::date - 1 AS last_date
  FROM date_trunc('month', viewer.today::timestamp) AS start
) AS month`;
