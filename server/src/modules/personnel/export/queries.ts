import sql, { type Sql } from 'sql-template-tag';
import { hasPermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import type { ReadContext } from '../../../sync/context.js';
import { personType, personWithIdentityType } from '../people/queries.js';

export type ExportedPerson = Schemas['Person'] & Partial<Schemas['PersonIdentity']>;

export interface PersonFilter {
  status?: Schemas['PersonStatus'] | 'employed' | 'all';
  unitId?: string;
  search?: string;
}

function hasStatus(status: PersonFilter['status'] = 'all'): Sql {
  if (status === 'all') return sql`true`;
  return status === 'employed'
    ? sql`person.status IN ('active', 'terminationPending')`
    : sql`person.status = ${status}`;
}

export function listExportedPeople(
  { database, member }: ReadContext,
  { status, unitId }: PersonFilter,
): Promise<ExportedPerson[]> {
  const type = hasPermission(member, 'personIdentity:read') ? personWithIdentityType : personType;
  const isInUnit = unitId
    ? sql`person."unitId" IN (SELECT id FROM units WHERE org_id = ${member.orgId} AND ${unitId} = ANY (path_ids))`
    : sql`true`;
  return database.listRows(sql`
    SELECT * FROM (${type.selectVisible(member)}) AS person
    WHERE ${hasStatus(status)} AND ${isInUnit}
    ORDER BY "fullName" COLLATE "tr-x-icu"`);
}
