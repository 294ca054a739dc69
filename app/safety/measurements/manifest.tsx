import { Stack } from '@/components/screen/stack';
import type { Measurement, MeasurementView } from '@/models/measurements';
import type { FeatureManifest } from '@/types/features';
import { MeasurementDetailScreen } from './MeasurementDetailScreen';
import { MeasurementFormScreen } from './MeasurementFormScreen';
import { MeasurementListScreen } from './MeasurementListScreen';
import { MeasurementsTile } from './MeasurementsTile';

declare module '@/types/navigation' {
  interface RouteParameters {
    MeasurementList: { view: MeasurementView };
    MeasurementDetail: { id: string };
    /** A new measurement continues the series of `previous`. */
    MeasurementForm: { id?: string; previous?: Measurement };
  }
}

export const measurementsFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="MeasurementList" component={MeasurementListScreen} />,
  detailScreens: <Stack.Screen name="MeasurementDetail" component={MeasurementDetailScreen} />,
  formScreens: <Stack.Screen name="MeasurementForm" component={MeasurementFormScreen} />,
  tiles: [{ menu: 'safety', order: 60, permissions: ['measurement:read'], Component: MeasurementsTile }],
  complianceLinks: [
    {
      name: 'overdueMeasurements',
      order: 40,
      open: (navigation) => navigation.navigate('MeasurementList', { view: 'overdue' }),
    },
  ],
  recordLinks: [
    {
      type: 'measurement',
      icon: 'speedometer-outline',
      open: (navigation, id) => navigation.navigate('MeasurementDetail', { id }),
      edit: (navigation, id) => navigation.navigate('MeasurementForm', { id }),
    },
  ],
};
