import type { Member } from '../../access/members.js';
import { hasPermission } from '../../access/permissions.js';
import { API_SPECIFICATION } from '../../http/specification.js';
import type { ReadContext } from '../context.js';
import type { RecordType } from '../record-type.js';

const DASHBOARD_SOURCE_TYPES = API_SPECIFICATION.components.schemas.Dashboard['x-source-types'];

/** If false, the member's replica holds no record of `type`, because a change of permissions resets it. */
export function canReadType(member: Member, { readPermissions }: RecordType): boolean {
  return readPermissions?.some((permission) => hasPermission(member, permission)) ?? true;
}

/**
 * The types whose changes the member's feed skips. An unreadable source of the dashboard is not among them, unless a
 * readable type has the same table: every member sees the score, and the app fetches it when a page names a source.
 */
export function listSkippedTypeNames({ registry, member }: ReadContext): string[] {
  const types = [...registry.recordTypes.values()];
  const readableTables = types.filter((type) => canReadType(member, type)).map(({ table }) => table);
  return types
    .filter((type) => !canReadType(member, type))
    .filter(({ name, table }) => !DASHBOARD_SOURCE_TYPES.includes(name) || readableTables.includes(table))
    .map(({ name }) => name);
}
