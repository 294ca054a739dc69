import sql, { type Sql } from 'sql-template-tag';
import type { Schemas } from '../../../api.js';
import type { Database } from '../../../database/database.js';
import type { ReadContext } from '../../../sync/context.js';
import { SELECT_HOLDER_UNITS } from '../../safety/trainings/queries.js';
import type { Period } from '../period.js';

const MAX_SNAPSHOT_COUNT = 24;

/** Items that lower the score of the same unit scopes. */
export interface ScoreItemGroup {
  unitId: string | null;
  /** Set for expired trainings, which count only if a holder's unit is also in scope. */
  holderUnitIds: (string | null)[] | null;
  count: number;
}

export interface ScoreSnapshot {
  date: string;
  itemGroups: ScoreItemGroup[];
}

export function listScoreItemGroups(
  { database, member }: ReadContext,
  dashboard: Schemas['Dashboard'],
): Promise<ScoreItemGroup[]> {
  const isCounted = ({ ids }: Schemas['ComplianceCount']): Sql => sql`org_id = ${member.orgId} AND id = ANY (${ids})`;
  return database.listRows(sql`
    SELECT unit_id AS "unitId", holder_unit_ids AS "holderUnitIds", count(*)
    FROM (
      SELECT unit_id, ARRAY(SELECT DISTINCT unit_id FROM (${SELECT_HOLDER_UNITS}) AS holder ORDER BY 1) AS holder_unit_ids
      FROM trainings WHERE ${isCounted(dashboard.expiredTrainings)}
      UNION ALL SELECT unit_id, NULL FROM actions WHERE ${isCounted(dashboard.overdueActions)}
      UNION ALL SELECT unit_id, NULL FROM audits WHERE ${isCounted(dashboard.overdueAudits)}
      UNION ALL SELECT unit_id, NULL FROM measurements WHERE ${isCounted(dashboard.overdueMeasurements)}
    ) AS item
    GROUP BY unit_id, holder_unit_ids`);
}

/** The organizations that have no snapshot for the date of `now` in their own time zone, with that date. */
export function listMissingSnapshots(database: Database, now: Date): Promise<{ orgId: string; date: string }[]> {
  return database.listRows(sql`
    SELECT id AS "orgId", today AS date
    FROM organizations, LATERAL (SELECT (${now}::timestamptz AT TIME ZONE time_zone)::date AS today) AS local_time
    WHERE NOT EXISTS (SELECT FROM score_snapshots WHERE org_id = organizations.id AND date = today)`);
}

export async function insertScoreSnapshot(
  database: Database,
  orgId: string,
  { date, itemGroups }: ScoreSnapshot,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO score_snapshots (org_id, date, item_groups) VALUES (${orgId}, ${date}, ${JSON.stringify(itemGroups)})
    ON CONFLICT DO NOTHING`);
}

/** An evenly spaced sample that ends with the period's newest snapshot, oldest first. */
export function listSampledSnapshots({ database, member }: ReadContext, period: Period): Promise<ScoreSnapshot[]> {
  return database.listRows(sql`
    SELECT date, item_groups AS "itemGroups"
    FROM (
      SELECT date, item_groups, row_number() OVER (ORDER BY date DESC) - 1 AS row_index, count(*) OVER () AS row_count
      FROM score_snapshots
      WHERE org_id = ${member.orgId} AND date BETWEEN ${period.firstDate} AND ${period.lastDate}
    ) AS numbered
    WHERE row_index % ceil(row_count::numeric / ${MAX_SNAPSHOT_COUNT}) = 0
    ORDER BY date`);
}
