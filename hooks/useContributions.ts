import type { Contribution, FeatureManifest, RecordLink } from '@/types/features';
import { useAppContext } from './useAppContext';
import { useMembership, useSession } from './useSession';

/** One list of every feature's manifest, reduced to what the member may use, in order. */
export function useContributions<Entry extends Contribution>(
  selectEntries: (feature: FeatureManifest) => Entry[] | undefined,
): Entry[] {
  const { permissions } = useMembership();
  const { memberships } = useSession().account;
  return useAppContext()
    .features.flatMap((feature) => selectEntries(feature) ?? [])
    .filter((entry) => entry.permissions?.some((permission) => permissions.includes(permission)) ?? true)
    .filter(({ minOrganizationCount = 0 }) => memberships.length >= minOrganizationCount)
    .sort((first, second) => first.order - second.order);
}

/** Returns a function that finds how a record type is opened. */
export function useRecordLinks(): (type: string) => RecordLink | undefined {
  const links = useAppContext().features.flatMap((feature) => feature.recordLinks ?? []);
  return (type) => links.find((link) => link.type === type);
}
