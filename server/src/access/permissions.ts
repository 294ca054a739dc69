import type { ModuleName, Permission, Role } from '../api.js';
import { ForbiddenError } from '../http/errors.js';
import type { Member } from './members.js';

export interface PermissionGrant {
  permission: Permission;
  roles: Role[];
  /** The permission lapses while this module is disabled. */
  module?: ModuleName;
}

export function hasPermission(member: Member, permission: Permission): boolean {
  return member.permissions.includes(permission);
}

export function requirePermission(member: Member, permission: Permission): void {
  if (hasPermission(member, permission)) return;
  if (member.disabledPermissions.includes(permission)) {
    throw new ForbiddenError('module_disabled', `Permission ${permission} belongs to a disabled module.`);
  }
  throw new ForbiddenError('forbidden', `Role ${member.role} lacks permission ${permission}.`);
}
