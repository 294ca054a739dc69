import sql, { raw } from 'sql-template-tag';
import type { Schemas } from '../../../api.js';
import type { ReadContext } from '../../../sync/context.js';
import type { RecordType } from '../../../sync/record-type.js';
import type { Identifiers } from './patterns.js';

/** A membership, personnel file or candidate, with every identifier that it has or once had. */
export interface Profile extends Omit<Schemas['ErasureProfile'], 'isLinked'> {
  identifiers: Identifiers;
}

/** Includes deleted profiles, of which only audit events remain. Memberships come first. */
export function listProfiles({ database, member: { orgId } }: ReadContext): Promise<Profile[]> {
  return database.listRows(sql`
    WITH states (type, id, name, national_id, email, phone, is_anonymized, is_current) AS (
      SELECT 'person', id, full_name, national_id, email, phone, is_anonymized, true FROM people WHERE org_id = ${orgId}
      UNION ALL
      SELECT 'candidate', id, full_name, NULL, email, phone, is_anonymized, true FROM candidates WHERE org_id = ${orgId}
      UNION ALL
      SELECT 'member', id, memberships.name, NULL, email, phone, is_anonymized, true
      FROM memberships LEFT JOIN users USING (id) WHERE org_id = ${orgId}
      UNION ALL
      SELECT replace(record_type, 'personIdentity', 'person'), record_id,
        coalesce(field_changes -> 'fullName' ->> side, field_changes -> 'name' ->> side, record_title),
        field_changes -> 'nationalId' ->> side, field_changes -> 'email' ->> side, field_changes -> 'phone' ->> side,
        false, false
      FROM audit_events, unnest(ARRAY['from', 'to']) AS side
      WHERE org_id = ${orgId} AND record_type IN ('person', 'personIdentity', 'candidate', 'member')
    )
    SELECT type, id, coalesce(max(name) FILTER (WHERE is_current), max(name)) AS name,
      max(email) FILTER (WHERE is_current) AS email, NOT bool_or(is_current) AS "isDeleted",
      json_build_object(
        'names', array_remove(array_agg(DISTINCT nullif(name, '')), NULL),
        'nationalIds', array_remove(array_agg(DISTINCT national_id), NULL),
        'emails', array_remove(array_agg(DISTINCT trim(email)), NULL),
        'phones', array_remove(array_agg(DISTINCT phone), NULL)
      ) AS identifiers
    FROM states GROUP BY type, id HAVING NOT bool_or(is_anonymized)
    ORDER BY array_position(ARRAY['member', 'person', 'candidate'], type), id`);
}

/** The pairs of profiles that a membership's personnel file or a hire ties together. */
export function listProfileLinks({ database, member: { orgId } }: ReadContext): Promise<{ ids: string[] }[]> {
  return database.listRows(sql`
    SELECT ARRAY[id, person_id] AS ids FROM memberships WHERE org_id = ${orgId} AND person_id IS NOT NULL
    UNION
    SELECT ARRAY[candidate_id, person_id] FROM applications WHERE org_id = ${orgId} AND person_id IS NOT NULL`);
}

/** The records whose `column` holds one of `ownerIds`, and the deleted ones whose audit events show that it did. */
export function listOwnedRows(
  { database, member: { orgId } }: ReadContext,
  type: RecordType,
  column: string,
  ownerIds: string[],
): Promise<{ id: string; isDeleted: boolean }[]> {
  const auditedId =
    column === 'id' ? sql`record_id::text` : sql`field_changes -> ${column.replace(/_id$/, 'Id')}::text ->> 'to'`;
  return database.listRows(sql`
    SELECT id, false AS "isDeleted" FROM ${raw(type.table)} WHERE org_id = ${orgId} AND ${raw(column)} = ANY (${ownerIds})
    UNION
    SELECT record_id, true FROM audit_events
    WHERE org_id = ${orgId} AND record_type = ${type.name}
      AND ${auditedId} = ANY (${ownerIds})
      AND NOT EXISTS (SELECT FROM ${raw(type.table)} AS record WHERE record.org_id = ${orgId} AND record.id = record_id)`);
}
