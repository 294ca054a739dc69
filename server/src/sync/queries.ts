import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Member } from '../access/members.js';
import type { ApiRecord, RecordTypeName } from '../api.js';
import type { ReadContext, WriteContext } from './context.js';
import type { RecordType } from './record-type.js';

/** The values of the columns that every record table has. */
export interface RecordEdit {
  orgId: string;
  id: string;
  version: number;
  userId: string;
  deviceId: string | null;
  receivedAt: Date;
  updatedAt: Date;
}

export interface EditState {
  isDeleted: boolean;
  isAnonymized: boolean | null;
  /** The version that the last redaction produced. */
  redactedVersion: number | null;
  updatedBy: string | null;
  deviceId: string | null;
}

/** For INSERT: the columns that `listEditValues` fills. */
export const EDIT_COLUMNS = sql`org_id, id, version, created_at, created_by, updated_at, updated_by, device_id`;

/** For ON CONFLICT DO UPDATE SET. */
export const EDIT_ASSIGNMENTS = sql`
  version = excluded.version, updated_at = excluded.updated_at, updated_by = excluded.updated_by,
  device_id = excluded.device_id`;

export function listEditValues(edit: RecordEdit): Sql {
  const { orgId, id, version, receivedAt, userId, updatedAt, deviceId } = edit;
  return join([orgId, id, version, receivedAt, userId, updatedAt, userId, deviceId]);
}

/** For a plain UPDATE ... SET. */
export function listEditAssignments({ version, updatedAt, userId, deviceId }: RecordEdit): Sql {
  return sql`version = ${version}, updated_at = ${updatedAt}, updated_by = ${userId}, device_id = ${deviceId}`;
}

/** For SELECT: the RecordMetadata fields of `table`. */
export function listMetadataColumns(table: string): Sql {
  return raw(`
    ${table}.id, ${table}.org_id AS "orgId", ${table}.version, format_instant(${table}.updated_at) AS "updatedAt",
    format_instant(${table}.created_at) AS "createdAt", ${table}.created_by AS "createdBy"`);
}

/** Resolves to undefined if the record does not exist or the member may not read it. */
export async function findRecord<Entity extends ApiRecord>(
  { database, member }: ReadContext,
  type: RecordType<Entity>,
  id: string,
): Promise<Entity | undefined> {
  // Serialized as the feed does it. The driver also parses one column faster than thirty.
  const row = await database.findRow<{ body: Entity }>(sql`
    SELECT row_to_json(record) AS body FROM (${type.selectVisible(member)}) AS record WHERE id = ${id}`);
  return row?.body;
}

/** Those of `members` who may read the record. */
export async function filterReaders(
  { database }: ReadContext,
  members: Member[],
  type: RecordType,
  id: string,
): Promise<Member[]> {
  if (members.length === 0) return [];
  const checks = members.map(
    (member) => sql`EXISTS (SELECT FROM (${type.selectVisible(member)}) AS record WHERE id = ${id})`,
  );
  const { canRead } = await database.getRow<{ canRead: boolean[] }>(sql`SELECT ARRAY[${join(checks)}] AS "canRead"`);
  return members.filter((_member, index) => canRead[index]);
}

/** Resolves to undefined if no record ever had `id`. */
export function findEditState(
  { database, member }: ReadContext,
  type: RecordType,
  id: string,
): Promise<EditState | undefined> {
  return database.findRow(sql`
    SELECT record.id IS NULL AS "isDeleted", record.is_anonymized AS "isAnonymized", record.updated_by AS "updatedBy",
      record.device_id AS "deviceId", changes.redacted_version AS "redactedVersion"
    FROM changes
    LEFT JOIN ${raw(type.table)} AS record ON record.org_id = changes.org_id AND record.id = changes.record_id
    WHERE changes.org_id = ${member.orgId} AND changes.record_type = ${type.name} AND changes.record_id = ${id}`);
}

export async function deleteRecordRow({ database, member }: WriteContext, type: RecordType, id: string): Promise<void> {
  await database.execute(sql`
    WITH detached AS (
      DELETE FROM file_attachments WHERE org_id = ${member.orgId} AND record_type = ${type.name} AND record_id = ${id}
    )
    DELETE FROM ${raw(type.table)} WHERE org_id = ${member.orgId} AND id = ${id}`);
}

/** Gives new sequence numbers to records whose derived fields or deadlines depend on another record's change. */
export async function markRecordsChanged(
  { database, member }: WriteContext,
  type: RecordTypeName,
  ids: string[],
): Promise<void> {
  await database.execute(sql`
    UPDATE changes SET change_seq = nextval('change_sequence')
    WHERE org_id = ${member.orgId} AND record_type = ${type} AND record_id = ANY (${ids})`);
}

/**
 * Gives new sequence numbers to the records that declare `parentType` in their `parents`, and to their children in
 * turn, so that the feed re-evaluates their visibility. Call it when a parent's unit, owner or assignee changes.
 */
export async function markChildRecordsChanged(
  context: WriteContext,
  parentType: RecordTypeName,
  parentIds: string[],
): Promise<void> {
  if (parentIds.length === 0) return;
  for (const childType of context.registry.recordTypes.values()) {
    for (const parent of childType.parents ?? []) {
      if (parent.type !== parentType) continue;
      const children = await context.database.listRows<{ id: string }>(sql`
        UPDATE changes SET change_seq = nextval('change_sequence')
        FROM ${raw(childType.table)} AS child
        WHERE child.org_id = ${context.member.orgId} AND child.${raw(parent.column)} = ANY (${parentIds})
          AND changes.org_id = child.org_id AND changes.record_type = ${childType.name} AND changes.record_id = child.id
        RETURNING child.id`);
      await markChildRecordsChanged(
        context,
        childType.name,
        children.map((child) => child.id),
      );
    }
  }
}
