import type { ReactElement } from 'react';
import { FirstSyncScreen } from '@/app/auth/FirstSyncScreen';
import { OnboardingScreen } from '@/app/organization/OnboardingScreen';
import { Stack } from '@/components/screen/stack';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { findOrganization } from '@/models/organization';
import { findLastSyncTime } from '@/models/syncQueue';
import type { Replica } from '@/services/database/replica';
import { FailureScreen } from './FailureScreen';
import { FEATURES } from './features';
import { listFeatureScreens } from './featureScreens';
import { RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';

declare module '@/types/navigation' {
  interface RouteParameters {
    FirstSync: undefined;
    Onboarding: undefined;
  }
}

async function getFirstRoute(replica: Replica, canEditProfile: boolean): Promise<'FirstSync' | 'Onboarding' | 'Tabs'> {
  if (!(await findLastSyncTime(replica))) return 'FirstSync';
  return canEditProfile && (await findOrganization(replica))?.name === null ? 'Onboarding' : 'Tabs';
}

export function OrganizationNavigator(): ReactElement | null {
  const { data: firstRoute, error, retry } = useReplicaQuery(getFirstRoute, usePermission('organization:write'));
  if (!firstRoute) return error ? <FailureScreen onRetry={retry} /> : null;

  return (
    <RootStack>
      {firstRoute === 'FirstSync' && <Stack.Screen name="FirstSync" component={FirstSyncScreen} />}
      {firstRoute === 'Onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {firstRoute === 'Tabs' && <Stack.Screen name="Tabs" component={TabNavigator} />}
      {/* The key closes these when the first screen changes, so that one of them never becomes the stack's root. */}
      <Stack.Group navigationKey={firstRoute}>
        {/* Each tab has the lists too. Here they serve links from a detail screen. */}
        {listFeatureScreens(FEATURES, 'listScreens')}
        {listFeatureScreens(FEATURES, 'detailScreens')}
      </Stack.Group>
      <Stack.Group
        navigationKey={firstRoute}
        screenOptions={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
      >
        {listFeatureScreens(FEATURES, 'formScreens')}
      </Stack.Group>
    </RootStack>
  );
}
