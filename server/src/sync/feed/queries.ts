import sql, { raw, type Sql } from 'sql-template-tag';
import type { Member } from '../../access/members.js';
import type { ReadContext } from '../context.js';
import type { RecordType } from '../record-type.js';

export interface FeedHead {
  restoreEpoch: string;
  lastSequence: number;
}

export interface ChangeGroup {
  recordType: string;
  changeCount: number;
  lastSequence: number;
}

export interface SequenceRange {
  after: number;
  through: number;
  /** Removals at or below this sequence number predate the replica, and are left out. */
  removalsAfter: number;
}

/** JSON arrays as text, or null when empty. */
interface SerializedChanges {
  recordsJson: string | null;
  removedIdsJson: string | null;
}

/** SQL condition: the row of `changes` is in the member's feed, after sequence number `after`. */
function isInFeed(member: Member, after: number): Sql {
  // With IS NULL instead of coalesce, the planner can expect so few rows that it sorts the whole feed for each page.
  return sql`changes.org_id = ${member.orgId} AND changes.change_seq > ${after}
    AND coalesce(changes.recipient_id = ${member.userId}, ${member.userId} = ANY (changes.reader_ids), true)`;
}

export function selectFeedHead(orgId: string | null): Sql {
  return sql`
    SELECT restore_epoch AS "restoreEpoch",
      coalesce((SELECT max(change_seq) FROM changes WHERE org_id = ${orgId}), 0) AS "lastSequence"
    FROM installation`;
}

/** Summarizes, by record type, the first `limit` changes after sequence number `after`. */
export function listChangeGroups(
  { database, member }: ReadContext,
  after: number,
  limit: number,
  typeNames: string[] | undefined,
  skippedTypeNames: string[],
): Promise<ChangeGroup[]> {
  const hasRequestedType = typeNames ? sql`record_type = ANY (${typeNames})` : sql`true`;
  // The row estimate for <> ALL is too low, which also makes the planner sort the whole feed.
  const hasSkippedType = sql`ARRAY[record_type] <@ ${skippedTypeNames}`;
  return database.listRows(sql`
    SELECT record_type AS "recordType", count(*) AS "changeCount", max(change_seq) AS "lastSequence"
    FROM (
      SELECT record_type, change_seq FROM changes
      WHERE ${isInFeed(member, after)} AND ${hasRequestedType} AND NOT ${hasSkippedType}
      ORDER BY change_seq LIMIT ${limit}
    ) AS page
    GROUP BY record_type`);
}

/** The distinct link_type values among the changed records of `type`. */
export async function listLinkTypeNames(
  { database, member }: ReadContext,
  type: RecordType,
  range: SequenceRange,
): Promise<string[]> {
  const rows = await database.listRows<{ name: string }>(sql`
    SELECT DISTINCT record.link_type AS name
    FROM changes, LATERAL (
      SELECT link_type FROM ${raw(type.table)} WHERE org_id = changes.org_id AND id = changes.record_id LIMIT 1
    ) AS record
    WHERE ${isInFeed(member, range.after)} AND changes.change_seq <= ${range.through}
      AND changes.record_type = ${type.name}`);
  return rows.map((row) => row.name);
}

export function serializeChanges(
  { database, member }: ReadContext,
  type: RecordType,
  range: SequenceRange,
): Promise<SerializedChanges> {
  // LIMIT 1 keeps the lateral subquery a primary key lookup, even where table statistics are missing or stale.
  return database.getRow(sql`
    SELECT '[' || string_agg(record.body, ',') || ']' AS "recordsJson",
      (json_agg(changes.record_id) FILTER (WHERE record.body IS NULL AND changes.change_seq > ${range.removalsAfter}))::text
        AS "removedIdsJson"
    FROM changes
    LEFT JOIN LATERAL (
      SELECT row_to_json(visible)::text AS body FROM (${type.selectVisible(member)}) AS visible
      WHERE visible.id = changes.record_id LIMIT 1
    ) AS record ON true
    WHERE ${isInFeed(member, range.after)} AND changes.change_seq <= ${range.through}
      AND changes.record_type = ${type.name}`);
}
