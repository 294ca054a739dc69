import type { Permission, Role } from '../api.js';
import type { Database } from '../database/database.js';
import { NotFoundError } from '../http/errors.js';
import type { Registry } from '../modules/manifest.js';
import type { ReadContext } from '../sync/context.js';
import {
  findMemberRow,
  getOrganizationAccess,
  listMemberRows,
  listMemberRowsOfUser,
  type MemberRow,
} from './queries.js';

/** The actor of jobs and commands. It has every permission of the enabled modules. */
export const SYSTEM_USER_ID = '00000000-0000-0000-0000-000000000000';

export interface Member extends MemberRow {
  permissions: Permission[];
  /** What the role would also have if every module were enabled. */
  disabledPermissions: Permission[];
}

/** Members with one of `userIds` or one of `roles`. */
export interface MemberFilter {
  userIds?: string[];
  roles?: Role[];
}

interface MemberSource {
  database: Database;
  registry: Registry;
}

export function addPermissions(registry: Registry, row: MemberRow): Member {
  const member: Member = { ...row, permissions: [], disabledPermissions: [] };
  for (const { permission, roles, module } of registry.permissionGrants) {
    if (row.userId !== SYSTEM_USER_ID && !roles.includes(row.role)) continue;
    const isEnabled = module === undefined || row.modules.includes(module);
    (isEnabled ? member.permissions : member.disabledPermissions).push(permission);
  }
  return member;
}

async function getSystemMemberRow(database: Database, orgId: string): Promise<MemberRow> {
  return {
    ...(await getOrganizationAccess(database, orgId)),
    userId: SYSTEM_USER_ID,
    name: 'Baret',
    email: '',
    language: 'tr',
    role: 'admin',
    firmId: null,
    firmName: null,
    unitScope: [],
    unitIds: null,
  };
}

export async function findMember(
  { database, registry }: MemberSource,
  orgId: string,
  userId: string,
): Promise<Member | undefined> {
  const row = await findMemberRow(database, orgId, userId);
  return row && addPermissions(registry, row);
}

/** Throws 404 unless the user has an active membership and, for a consultant, a linked firm. */
export async function getMember(source: MemberSource, orgId: string, userId: string): Promise<Member> {
  if (userId === SYSTEM_USER_ID)
    return addPermissions(source.registry, await getSystemMemberRow(source.database, orgId));
  const member = await findMember(source, orgId, userId);
  if (!member) throw new NotFoundError('organization', orgId);
  return member;
}

export async function listMembers(context: ReadContext, { userIds = [], roles = [] }: MemberFilter): Promise<Member[]> {
  const rows = await listMemberRows(context.database, context.member.orgId, userIds, roles);
  return rows.map((row) => addPermissions(context.registry, row));
}

export async function listMembersOfUser({ database, registry }: MemberSource, userId: string): Promise<Member[]> {
  return (await listMemberRowsOfUser(database, userId)).map((row) => addPermissions(registry, row));
}
