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

// Forms look like modals but are cards. On iOS, a screen that opens from a native modal becomes a page sheet with
// other insets, and stacked modals stay on screen when the navigator unmounts, such as when the session expires.
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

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
      <Stack.Group navigationKey={firstRoute} screenOptions={FORM_OPTIONS}>
        {listFeatureScreens(FEATURES, 'formScreens')}
      </Stack.Group>
    </RootStack>
  );
}
