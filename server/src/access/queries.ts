import sql, { type Sql } from 'sql-template-tag';
import type { Language, ModuleName, Permission, Role } from '../api.js';
import type { Database } from '../database/database.js';
import type { Member } from './members.js';
import { hasPermission } from './permissions.js';

export interface MemberRow {
  orgId: string;
  orgName: string | null;
  timeZone: string;
  modules: ModuleName[];
  userId: string;
  name: string;
  email: string;
  language: Language;
  role: Role;
  firmId: string | null;
  firmName: string | null;
  /** The units that the admin chose. */
  unitScope: string[];
  /** `unitScope` and every unit below it; null for the whole organization. */
  unitIds: string[] | null;
}

export const SELECT_MEMBERS = sql`
  SELECT org_id AS "orgId", org_name AS "orgName", time_zone AS "timeZone", modules, user_id AS "userId", name, email,
    language, role, firm_id AS "firmId", firm_name AS "firmName", unit_scope AS "unitScope", unit_ids AS "unitIds"
  FROM active_members`;

export function findMemberRow(database: Database, orgId: string, userId: string): Promise<MemberRow | undefined> {
  return database.findRow(sql`${SELECT_MEMBERS} WHERE org_id = ${orgId} AND user_id = ${userId}`);
}

export function listMemberRowsOfUser(database: Database, userId: string): Promise<MemberRow[]> {
  return database.listRows(sql`${SELECT_MEMBERS} WHERE user_id = ${userId} ORDER BY org_name COLLATE "tr-x-icu"`);
}

export function listMemberRows(
  database: Database,
  orgId: string,
  userIds: string[],
  roles: Role[],
): Promise<MemberRow[]> {
  return database.listRows(sql`
    ${SELECT_MEMBERS} WHERE org_id = ${orgId} AND (user_id = ANY (${userIds}) OR role = ANY (${roles}))`);
}

export function getOrganizationAccess(
  database: Database,
  orgId: string,
): Promise<Pick<MemberRow, 'orgId' | 'orgName' | 'timeZone' | 'modules'>> {
  return database.getRow(sql`
    SELECT id AS "orgId", name AS "orgName", time_zone AS "timeZone", modules FROM organizations WHERE id = ${orgId}`);
}

export async function hasUnit(database: Database, orgId: string, unitId: string): Promise<boolean> {
  return (await database.execute(sql`SELECT 1 FROM units WHERE org_id = ${orgId} AND id = ${unitId}`)) > 0;
}

/** SQL condition: `unitColumn` is null (organization-wide) or within the member's scope. */
export function isInScope(member: Member, unitColumn: Sql): Sql {
  if (member.unitIds === null) return sql`true`;
  return sql`(${unitColumn} IS NULL OR ${unitColumn} = ANY (${member.unitIds}::uuid[]))`;
}

/** SQL condition: the member has `permission`. */
export function isPermitted(member: Member, permission: Permission): Sql {
  return hasPermission(member, permission) ? sql`true` : sql`false`;
}
