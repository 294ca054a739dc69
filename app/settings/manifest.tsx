import { Stack } from '@/components/screen/stack';
import type { FeatureManifest } from '@/types/features';
import { DeviceListScreen } from './DeviceListScreen';
import { LanguageSync } from './LanguageSync';
import { NameFormScreen } from './NameFormScreen';
import { PasswordFormScreen } from './PasswordFormScreen';
import { AccountSection, AppearanceSection, SecuritySection } from './sections';
import { SettingsScreen } from './SettingsScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    Settings: undefined;
    DeviceList: undefined;
    NameForm: undefined;
    PasswordForm: undefined;
  }
}

export const settingsFeature: FeatureManifest = {
  detailScreens: (
    <>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DeviceList" component={DeviceListScreen} />
    </>
  ),
  formScreens: (
    <>
      <Stack.Screen name="NameForm" component={NameFormScreen} />
      <Stack.Screen name="PasswordForm" component={PasswordFormScreen} />
    </>
  ),
  drawerLinks: [
    {
      order: 90,
      icon: 'settings-outline',
      titleKey: 'settings.title',
      open: (navigation) => navigation.navigate('Settings'),
    },
  ],
  settingsSections: [
    { order: 10, Component: AccountSection },
    { order: 20, Component: AppearanceSection },
    { order: 40, Component: SecuritySection },
  ],
  effects: [{ order: 81, Component: LanguageSync }],
};
