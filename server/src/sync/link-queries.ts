import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Member } from '../access/members.js';
import type { WriteContext } from './context.js';
import type { RecordType } from './record-type.js';

/** SQL condition: the member may read the record that `table` names in its link_type and link_id columns. */
export function canReadLink(member: Member, table: string, linkedTypes: RecordType[]): Sql {
  if (linkedTypes.length === 0) return sql`false`;
  // Unlike EXISTS, a scalar subquery is never planned as a hash of all of the organization's records.
  const branches = linkedTypes.map(
    (type) => sql`
      WHEN ${type.name} THEN
        (SELECT true FROM (${type.selectVisible(member)}) AS linked WHERE linked.id = ${raw(table)}.link_id LIMIT 1)`,
  );
  return sql`CASE ${raw(table)}.link_type ${join(branches, '')} END`;
}

/**
 * Gives new sequence numbers to the notifications and deadlines of the records that changed after `startSequence`, so
 * that the feed re-evaluates their visibility. Resolves to the ids of those records, by type.
 */
export async function markLinksChanged(
  { database, member }: WriteContext,
  startSequence: number,
): Promise<Map<string, string[]>> {
  const rows = await database.listRows<{ recordType: string; ids: string[] }>(sql`
    WITH changed AS (
      SELECT org_id, record_type, record_id FROM changes WHERE org_id = ${member.orgId} AND change_seq > ${startSequence}
    ), marked AS (
      INSERT INTO changes (org_id, record_type, record_id)
      SELECT link.org_id, link.record_type, link.id
      FROM changed, LATERAL (
        SELECT org_id, 'notification' AS record_type, id, link_type FROM notifications WHERE link_id = changed.record_id
        UNION ALL
        SELECT org_id, 'deadline', id, link_type FROM deadlines WHERE link_id = changed.record_id
        -- OFFSET 0 keeps this an index lookup per changed record, whatever the table statistics say.
        OFFSET 0
      ) AS link
      WHERE link.org_id = changed.org_id AND link.link_type = changed.record_type
      ON CONFLICT (org_id, record_type, record_id) DO UPDATE SET change_seq = excluded.change_seq
    )
    SELECT record_type AS "recordType", array_agg(record_id) AS ids FROM changed GROUP BY record_type`);
  return new Map(rows.map((row) => [row.recordType, row.ids]));
}
