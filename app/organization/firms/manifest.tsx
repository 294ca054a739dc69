import { Stack } from '@/components/screen/stack';
import type { Firm } from '@/models/firms';
import type { FeatureManifest } from '@/types/features';
import { FirmsTile } from '../tiles';
import { FirmDetailScreen } from './FirmDetailScreen';
import { FirmFormScreen } from './FirmFormScreen';
import { FirmListScreen } from './FirmListScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    FirmList: undefined;
    FirmDetail: { id: string };
    FirmForm: { id?: string; kind?: Firm['kind'] };
  }
}

export const firmsFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="FirmList" component={FirmListScreen} />,
  detailScreens: <Stack.Screen name="FirmDetail" component={FirmDetailScreen} />,
  formScreens: <Stack.Screen name="FirmForm" component={FirmFormScreen} />,
  tiles: [{ menu: 'organization', order: 40, permissions: ['firm:write'], Component: FirmsTile }],
  recordLinks: [
    { type: 'firm', icon: 'link-outline', open: (navigation, id) => navigation.navigate('FirmDetail', { id }) },
  ],
};
