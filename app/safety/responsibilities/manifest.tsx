import { Stack } from '@/components/screen/stack';
import type { Responsibility } from '@/models/responsibilities';
import type { FeatureManifest } from '@/types/features';
import { PersonDuties } from './PersonDuties';
import { ResponsibilitiesTile } from './ResponsibilitiesTile';
import { ResponsibilityDetailScreen } from './ResponsibilityDetailScreen';
import { ResponsibilityFormScreen } from './ResponsibilityFormScreen';
import { ResponsibilityListScreen } from './ResponsibilityListScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    ResponsibilityList: undefined;
    ResponsibilityDetail: { id: string };
    ResponsibilityForm: { id?: string; personId?: string; kind?: Responsibility['kind'] };
  }
}

export const responsibilitiesFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="ResponsibilityList" component={ResponsibilityListScreen} />,
  detailScreens: <Stack.Screen name="ResponsibilityDetail" component={ResponsibilityDetailScreen} />,
  formScreens: <Stack.Screen name="ResponsibilityForm" component={ResponsibilityFormScreen} />,
  tiles: [{ menu: 'safety', order: 100, permissions: ['responsibility:read'], Component: ResponsibilitiesTile }],
  personJobSections: [{ order: 10, permissions: ['responsibility:read'], Component: PersonDuties }],
  recordLinks: [
    {
      type: 'responsibility',
      icon: 'id-card-outline',
      open: (navigation, id) => navigation.navigate('ResponsibilityDetail', { id }),
      edit: (navigation, id) => navigation.navigate('ResponsibilityForm', { id }),
    },
  ],
};
