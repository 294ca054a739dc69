import { getMemberNames } from '@/models/members';
import { getUnitNames } from '@/models/units';
import { useReplicaQuery } from './useReplicaQuery';
import { useTranslate } from './useTranslate';

const SYSTEM_USER_ID = '00000000-0000-0000-0000-000000000000';

/** Returns a function that names a unit. Null is the whole organization. */
export function useUnitNames(): (unitId: string | null | undefined) => string {
  const t = useTranslate();
  const names = useReplicaQuery(getUnitNames).data;
  return (unitId) => (unitId ? (names?.[unitId] ?? '') : t('common.wholeOrganization'));
}

/** Returns a function that names a user. */
export function useMemberNames(): (userId: string | null | undefined) => string {
  const t = useTranslate();
  const names = useReplicaQuery(getMemberNames).data;
  return (userId) => {
    if (!userId || !names) return '';
    return userId === SYSTEM_USER_ID ? 'Baret' : (names[userId] ?? t('common.formerUser'));
  };
}
