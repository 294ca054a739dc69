import { configure, render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { listFeatureScreens } from '@/app/navigation/featureScreens';
import { RootStack } from '@/app/navigation/RootStack';
import { SessionProvider } from '@/app/navigation/SessionProvider';
import { Stack } from '@/components/screen/stack';
import { AppContext } from '@/hooks/useAppContext';
import { connectPush } from '@/services/push/connectPush';
import { createPreferenceStore } from '@/services/session/preferences';
import type { FeatureManifest } from '@/types/features';
import type { RouteList, RouteName, ScreenProps } from '@/types/navigation';
import type { TestPhone } from './testPhone';

configure({ asyncUtilTimeout: 20_000 });

/** Renders one feature's screens on a signed-in phone, opened at `routeName`. */
export function renderScreen<Name extends RouteName>(
  phone: TestPhone,
  feature: FeatureManifest,
  routeName: Name,
  params?: RouteList[Name],
): void {
  const features = [feature];
  const context = {
    services: { ...phone.device, DatePicker: () => null },
    sessionManager: phone.sessionManager,
    preferences: createPreferenceStore(phone.device.settingsStore),
    push: connectPush(phone.device, phone.sessionManager, Promise.resolve()),
    features,
  };

  function LauncherScreen({ navigation }: ScreenProps<'Tabs'>): null {
    useEffect(() => navigation.dispatch({ type: 'NAVIGATE', payload: { name: routeName, params } }), [navigation]);
    return null;
  }

  render(
    <AppContext value={context}>
      <SessionProvider session={phone.sessionManager.findSession()!}>
        <RootStack>
          <Stack.Screen name="Tabs" component={LauncherScreen} />
          {listFeatureScreens(features, 'listScreens')}
          {listFeatureScreens(features, 'detailScreens')}
          {listFeatureScreens(features, 'formScreens')}
        </RootStack>
      </SessionProvider>
    </AppContext>,
  );
}
