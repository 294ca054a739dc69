import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { RecordTypeName } from '../../../api.js';
import type { ReadContext } from '../../../sync/context.js';
import type { RecordType } from '../../../sync/record-type.js';

const TEXT_TYPES = ['text', 'varchar', '_text', '_varchar', 'json', 'jsonb'];

export interface RecordReference {
  type: RecordTypeName;
  id: string;
}

export interface TableColumn {
  table: string;
  name: string;
  /** PostgreSQL's name of the underlying type. That of an array starts with an underscore. */
  type: string;
  isNullable: boolean;
  isKey: boolean;
}

/** A row with text, and the record that it is or belongs to. */
export interface TextRow {
  table: string;
  /** The values of the primary key, by column. */
  rowKey: Record<string, unknown>;
  /** The values of the text, text array and JSON columns. */
  values: Record<string, unknown>;
  recordType: RecordTypeName;
  recordId: string;
  /** The record is the subject's own. */
  isOwned: boolean;
}

/** For the searched tables whose rows are not records: their rows, with the record that each belongs to. */
const ROWS_WITH_RECORD: Record<string, Sql> = {
  audit_events: sql`SELECT * FROM audit_events`,
  notifications: sql`SELECT *, link_type AS record_type, link_id AS record_id FROM notifications`,
  deadlines: sql`SELECT *, link_type AS record_type, link_id AS record_id FROM deadlines`,
  transport_loads: sql`SELECT *, 'transportDeclaration' AS record_type, declaration_id AS record_id FROM transport_loads`,
  files: sql`
    SELECT files.*, record_type, record_id FROM files
    JOIN file_attachments ON file_attachments.org_id = files.org_id AND file_id = files.id`,
};

/** Of two record types on one table, this is the one that is registered first. */
export function getTableType({ registry }: ReadContext, table: string): RecordType {
  const type = [...registry.recordTypes.values()].find((candidate) => candidate.table === table);
  if (!type) throw new Error(`Table ${table} has no record type.`);
  return type;
}

/** The columns that can be written. */
export function listColumns({ database }: ReadContext): Promise<TableColumn[]> {
  return database.listRows(sql`
    SELECT table_name AS table, column_name AS name, udt_name AS type, is_nullable::boolean AS "isNullable",
      EXISTS (
        SELECT FROM pg_index
        WHERE indrelid = to_regclass(table_name) AND indisprimary AND ordinal_position = ANY (indkey)
      ) AS "isKey"
    FROM information_schema.columns
    WHERE table_schema = current_schema AND is_generated = 'NEVER'
    ORDER BY table_name, ordinal_position`);
}

export function quoteIdentifier(name: string): Sql {
  return raw(`"${name}"`);
}

/** SQL condition: the columns `<prefix>_type` and `<prefix>_id` name one of `records`. A person includes their identity. */
export function refersToAny(records: RecordReference[], prefix: 'record' | 'link' = 'record'): Sql {
  const idColumn = raw(`${prefix}_id`);
  const key = sql`replace(${raw(`${prefix}_type`)}, 'personIdentity', 'person') || ':' || ${idColumn}`;
  return sql`(${idColumn} = ANY (${records.map(({ id }) => id)}) AND ${key} = ANY (${records.map(({ type, id }) => `${type}:${id}`)}))`;
}

function buildJsonObject(columns: TableColumn[]): Sql {
  return sql`json_build_object(${join(columns.map(({ name }) => sql`${name}::text, ${quoteIdentifier(name)}`))})`;
}

/** The rows of `table` that match the regular expression `source`, or belong to one of `records`. */
export async function searchTable(
  context: ReadContext,
  table: string,
  columns: TableColumn[],
  { source, records }: { source?: string; records: RecordReference[] },
): Promise<TextRow[]> {
  const textColumns = columns.filter(({ type }) => TEXT_TYPES.includes(type));
  const rows =
    ROWS_WITH_RECORD[table] ??
    sql`SELECT *, ${getTableType(context, table).name}::text AS record_type, id AS record_id FROM ${quoteIdentifier(table)}`;
  const rowText = sql`concat_ws('|', ${join(textColumns.map(({ name }) => quoteIdentifier(name)))})`;
  const matchesSource = source ? sql`${rowText} ~ ${source}` : sql`false`;
  return context.database.listRows(sql`
    SELECT ${table}::text AS table, ${buildJsonObject(columns.filter(({ isKey }) => isKey))} AS "rowKey",
      ${buildJsonObject(textColumns)} AS values, record_type AS "recordType", record_id AS "recordId",
      ${refersToAny(records)} AS "isOwned"
    FROM (${rows}) AS searched
    WHERE org_id = ${context.member.orgId} AND (${refersToAny(records)} OR ${matchesSource})`);
}

/** Those of `ids` whose record is deleted, and was readable by every admin. */
export function listReadableDeletedRecords(
  { database, member }: ReadContext,
  type: RecordType,
  ids: string[],
): Promise<{ id: string }[]> {
  return database.listRows(sql`
    SELECT record_id AS id FROM audit_events
    WHERE org_id = ${member.orgId} AND record_type = ${type.name} AND record_id = ANY (${ids}) AND was_visible_to_admins`);
}

export function listNotificationsByActors(
  { database, member }: ReadContext,
  userIds: string[],
): Promise<{ id: string }[]> {
  return database.listRows(
    sql`SELECT id FROM notifications WHERE org_id = ${member.orgId} AND created_by = ANY (${userIds})`,
  );
}
