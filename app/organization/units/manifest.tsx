import { Stack } from '@/components/screen/stack';
import type { FeatureManifest } from '@/types/features';
import { UnitsTile } from '../tiles';
import { UnitDetailScreen } from './UnitDetailScreen';
import { UnitFormScreen } from './UnitFormScreen';
import { UnitRecordListScreen } from './UnitRecordListScreen';
import { UnitTreeScreen } from './UnitTreeScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    UnitTree: undefined;
    UnitDetail: { id: string };
    UnitRecordList: { unitId: string };
    UnitForm: { id?: string; parentId?: string };
  }
}

export const unitsFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="UnitTree" component={UnitTreeScreen} />,
  detailScreens: (
    <>
      <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
      <Stack.Screen name="UnitRecordList" component={UnitRecordListScreen} />
    </>
  ),
  formScreens: <Stack.Screen name="UnitForm" component={UnitFormScreen} />,
  tiles: [{ menu: 'organization', order: 20, Component: UnitsTile }],
  setupSteps: [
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
    { type: 'unit', icon: 'git-network-outline', open: (navigation, id) => navigation.navigate('UnitDetail', { id }) },
  ],
};
