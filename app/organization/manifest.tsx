import { Stack } from '@/components/screen/stack';
import { findOrganization } from '@/models/organization';
import type { FeatureManifest } from '@/types/features';
import { CompanyProfileFormScreen } from './CompanyProfileFormScreen';
import { CompanyProfileScreen } from './CompanyProfileScreen';
import { CompanyProfileTile } from './tiles';
import { UnitFormScreen } from './UnitFormScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    CompanyProfile: undefined;
    CompanyProfileForm: undefined;
    UnitForm: { id?: string; parentId?: string };
  }
}

export const organizationFeature: FeatureManifest = {
  detailScreens: <Stack.Screen name="CompanyProfile" component={CompanyProfileScreen} />,
  formScreens: (
    <>
      <Stack.Screen name="CompanyProfileForm" component={CompanyProfileFormScreen} />
      <Stack.Screen name="UnitForm" component={UnitFormScreen} />
    </>
  ),
  tiles: [{ menu: 'organization', order: 10, Component: CompanyProfileTile }],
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
      isDone: async (replica) => Boolean((await findOrganization(replica))?.taxNo),
      open: (navigation) => navigation.navigate('CompanyProfileForm'),
    },
    {
      order: 20,
      permissions: ['unit:write'],
      icon: 'git-network-outline',
      titleKey: 'organization.setup.unitTitle',
      descriptionKey: 'organization.setup.unitDescription',
      isDone: async (replica) => (await replica.countRecords('unit')) > 0,
      open: (navigation) => navigation.navigate('UnitForm', {}),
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
