import { Stack } from '@/components/screen/stack';
import { findOrganization, listSafetyTeam } from '@/models/organization';
import type { FeatureManifest } from '@/types/features';
import { CompanyProfileFormScreen } from './CompanyProfileFormScreen';
import { CompanyProfileScreen } from './CompanyProfileScreen';
import { ModuleSettingsScreen } from './ModuleSettingsScreen';
import { SafetyTeam } from './SafetyTeam';
import { SafetyTeamFormScreen } from './SafetyTeamFormScreen';
import { CompanyProfileTile, ModuleSettingsTile } from './tiles';

declare module '@/types/navigation' {
  interface RouteParameters {
    CompanyProfile: undefined;
    CompanyProfileForm: undefined;
    SafetyTeamForm: undefined;
    ModuleSettings: undefined;
  }
}

export const organizationFeature: FeatureManifest = {
  detailScreens: (
    <>
      <Stack.Screen name="CompanyProfile" component={CompanyProfileScreen} />
      <Stack.Screen name="ModuleSettings" component={ModuleSettingsScreen} />
    </>
  ),
  formScreens: (
    <>
      <Stack.Screen name="CompanyProfileForm" component={CompanyProfileFormScreen} />
      <Stack.Screen name="SafetyTeamForm" component={SafetyTeamFormScreen} />
    </>
  ),
  tiles: [
    { menu: 'organization', order: 10, Component: CompanyProfileTile },
    { menu: 'organization', order: 50, permissions: ['module:write'], Component: ModuleSettingsTile },
  ],
  dashboardCards: [{ order: 60, Component: SafetyTeam }],
  drawerLinks: [
    {
      order: 10,
      icon: 'briefcase-outline',
      titleKey: 'organization.profile.title',
      open: (navigation) => navigation.navigate('CompanyProfile'),
    },
  ],
  setupSteps: [
    {
      order: 10,
      permissions: ['organization:write'],
      icon: 'briefcase-outline',
      titleKey: 'organization.setup.profileTitle',
      descriptionKey: 'organization.setup.profileDescription',
      async isDone(replica) {
        const organization = await findOrganization(replica);
        return Boolean(organization?.taxNo && organization.hazardClass);
      },
      open: (navigation) => navigation.navigate('CompanyProfileForm'),
    },
    {
      order: 50,
      permissions: ['organization:write'],
      icon: 'medkit-outline',
      titleKey: 'organization.setup.teamTitle',
      descriptionKey: 'organization.setup.teamDescription',
      isDone: async (replica) => (await listSafetyTeam(replica)).length > 0,
      open: (navigation) => navigation.navigate('SafetyTeamForm'),
    },
  ],
  recordLinks: [
    {
      type: 'organization',
      icon: 'briefcase-outline',
      open: (navigation) => navigation.navigate('CompanyProfile'),
      edit: (navigation) => navigation.navigate('CompanyProfileForm'),
    },
  ],
};
