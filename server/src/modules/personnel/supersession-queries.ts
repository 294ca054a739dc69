import sql, { raw, type Sql } from 'sql-template-tag';
import type { WriteContext } from '../../sync/context.js';

export interface SupersessionRule {
  /** Has the columns person_id and is_superseded. */
  table: string;
  /** The expressions that the rows of one series share. */
  partitionBy: Sql;
  /** Sorts the current row of a series first. */
  orderBy: Sql;
}

/** Marks all but the first row of each series of `personIds` as superseded. */
export async function updateSupersededRows(
  { database, member }: WriteContext,
  { table, partitionBy, orderBy }: SupersessionRule,
  personIds: string[],
): Promise<void> {
  await database.execute(sql`
    UPDATE ${raw(table)} AS stored SET is_superseded = ranked.is_superseded
    FROM (
      SELECT id, 1 < row_number() OVER (PARTITION BY ${partitionBy} ORDER BY ${orderBy}, created_at DESC, id) AS is_superseded
      FROM ${raw(table)} WHERE org_id = ${member.orgId} AND person_id = ANY (${personIds})
    ) AS ranked
    WHERE org_id = ${member.orgId} AND stored.id = ranked.id AND stored.is_superseded <> ranked.is_superseded`);
}
