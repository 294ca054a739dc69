import { createContext, useContext } from 'react';
import { findActiveMembership, type Session } from '@/services/session/sessionManager';
import type { Permission, Schemas } from '@/types/api';

// A context rather than a store subscription, so that signed-in screens unmount before they can see a sign-out.
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a signed-in user.');
  return session;
}

/** The user's membership of the open organization. */
export function useMembership(): Schemas['Membership'] {
  const membership = findActiveMembership(useSession());
  if (!membership) throw new Error('useMembership requires an open organization.');
  return membership;
}

export function usePermission(permission: Permission): boolean {
  return useMembership().permissions.includes(permission);
}

/**
 * Whether the member may change `record`. Only a member without a unit scope changes an organization-wide record.
 * An anonymized record admits workflow steps and no `:write` permission. For a record about a person, pass the person.
 */
export function useCanEdit(
  permission: Permission,
  record: { unitId?: string | null; isAnonymized?: boolean } | null | undefined,
): boolean {
  const { permissions, unitScope } = useMembership();
  if (record?.isAnonymized && permission.endsWith(':write')) return false;
  return permissions.includes(permission) && (unitScope.length === 0 || Boolean(record?.unitId));
}

/** The unit that a new record starts with. */
export function useDefaultUnitId(): string | null {
  return useMembership().unitScope[0] ?? null;
}
