import sql, { empty, join } from 'sql-template-tag';
import type { WriteContext } from '../../../sync/context.js';
import type { RecordType } from '../../../sync/record-type.js';
import { deleteUserWithoutMemberships } from '../../accounts/account/queries.js';
import {
  quoteIdentifier,
  type RecordReference,
  refersToAny,
  type TableColumn,
  type TextRow,
} from './search-queries.js';
import type { OwnershipPolicy } from './table-policies.js';

/** `values` are JSON values by column. PostgreSQL converts each to its column's type. */
export async function updateRowValues(
  { database }: WriteContext,
  { table, rowKey }: TextRow,
  values: Record<string, unknown>,
): Promise<void> {
  const columns = join(Object.keys(values).map(quoteIdentifier));
  const keyConditions = Object.entries(rowKey).map(([column, value]) => sql`${quoteIdentifier(column)} = ${value}`);
  await database.execute(sql`
    UPDATE ${quoteIdentifier(table)} AS target
    SET (${columns}) = (SELECT ${columns} FROM jsonb_populate_record(target, ${JSON.stringify(values)}))
    WHERE ${join(keyConditions, ' AND ')}`);
}

/** Gives the records a new version, below which `saveRecord` refuses edits. */
export async function updateAsRedacted(
  { database, member }: WriteContext,
  type: RecordType,
  ids: string[],
): Promise<void> {
  await database.execute(sql`
    WITH redacted AS (
      UPDATE ${quoteIdentifier(type.table)} SET version = version + 1 WHERE org_id = ${member.orgId} AND id = ANY (${ids})
      RETURNING id, version
    )
    UPDATE changes SET redacted_version = redacted.version
    FROM redacted WHERE org_id = ${member.orgId} AND record_type = ${type.name} AND record_id = redacted.id`);
}

export async function anonymizeRows(
  { database, member }: WriteContext,
  { table, nameColumn, clearedColumns = [] }: OwnershipPolicy,
  ids: string[],
  placeholderName: string,
): Promise<void> {
  const assignments = [
    sql`is_anonymized = true`,
    ...clearedColumns.map((column) => sql`${quoteIdentifier(column)} = DEFAULT`),
  ];
  await database.execute(sql`
    UPDATE ${quoteIdentifier(table)}
    SET ${join(assignments)} ${nameColumn ? sql`, ${quoteIdentifier(nameColumn)} = ${placeholderName}` : empty}
    WHERE org_id = ${member.orgId} AND id = ANY (${ids})`);
}

export async function deleteRows({ database, member }: WriteContext, table: string, ids: string[]): Promise<void> {
  await database.execute(
    sql`DELETE FROM ${quoteIdentifier(table)} WHERE org_id = ${member.orgId} AND id = ANY (${ids})`,
  );
}

/** Deletes the records' notifications. Their audit events keep only actor, action and time. */
export async function clearRecordHistory(
  { database, member }: WriteContext,
  records: RecordReference[],
  title: string,
): Promise<void> {
  await database.execute(sql`
    WITH deleted AS (DELETE FROM notifications WHERE org_id = ${member.orgId} AND ${refersToAny(records, 'link')})
    UPDATE audit_events SET record_title = ${title}, field_changes = '{}'
    WHERE org_id = ${member.orgId} AND ${refersToAny(records)}`);
}

/** A truncated title can end within a name, where no pattern matches. This removes its last three words. */
export async function shortenTruncatedTitles({ database, member }: WriteContext, recordIds: string[]): Promise<void> {
  await database.execute(sql`
    UPDATE audit_events SET record_title = regexp_replace(record_title, '( [^ ]*){1,3}…$', '…')
    WHERE org_id = ${member.orgId} AND record_id = ANY (${recordIds}) AND record_title LIKE '%…'`);
}

/** Inserts a deactivated copy of an anonymized membership, with `newId` and no account. */
export async function copyMembership({ database, member }: WriteContext, userId: string, newId: string): Promise<void> {
  const copiedColumns = sql`org_id, created_at, created_by, updated_at, updated_by, name, role, firm_id`;
  await database.execute(sql`
    INSERT INTO memberships (${copiedColumns}, id, is_anonymized, status, previous_status)
    SELECT ${copiedColumns}, ${newId}, true, 'disabled', 'disabled' FROM memberships
    WHERE org_id = ${member.orgId} AND id = ${userId}`);
}

export async function deleteUserNotifications({ database, member }: WriteContext, userId: string): Promise<void> {
  await database.execute(sql`DELETE FROM notifications WHERE org_id = ${member.orgId} AND user_id = ${userId}`);
}

export async function replaceIdInColumns(
  { database, member }: WriteContext,
  table: string,
  columns: TableColumn[],
  { oldId, newId }: { oldId: string; newId: string },
): Promise<void> {
  const assignments = columns.map(
    ({ name, type }) =>
      sql`${quoteIdentifier(name)} = replace(${quoteIdentifier(name)}::text, ${oldId}, ${newId})::${quoteIdentifier(type)}`,
  );
  await database.execute(sql`
    UPDATE ${quoteIdentifier(table)} SET ${join(assignments)}
    WHERE org_id = ${member.orgId} AND strpos(concat(${join(columns.map(({ name }) => quoteIdentifier(name)))}), ${oldId}) > 0`);
}

/** With the last membership it deletes the account. */
export async function deleteMembership({ database, member }: WriteContext, userId: string): Promise<void> {
  await database.execute(sql`DELETE FROM memberships WHERE org_id = ${member.orgId} AND id = ${userId}`);
  await deleteUserWithoutMemberships(database, userId);
}
