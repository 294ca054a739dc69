import { Stack } from '@/components/screen/stack';
import type { FeatureManifest } from '@/types/features';
import { WorkedHoursFormScreen } from './hours/WorkedHoursFormScreen';
import { WorkedHoursListScreen } from './hours/WorkedHoursListScreen';
import { InsightsScreen } from './InsightsScreen';
import { InsightsTile } from './InsightsTile';

declare module '@/types/navigation' {
  interface RouteParameters {
    Insights: undefined;
    WorkedHoursList: undefined;
    WorkedHoursForm: { id?: string; month?: string; unitId?: string | null };
  }
}

export const insightsFeature: FeatureManifest = {
  listScreens: (
    <>
      <Stack.Screen name="Insights" component={InsightsScreen} />
      <Stack.Screen name="WorkedHoursList" component={WorkedHoursListScreen} />
    </>
  ),
  formScreens: <Stack.Screen name="WorkedHoursForm" component={WorkedHoursFormScreen} />,
  tiles: [{ menu: 'modules', order: 20, permissions: ['insights:read'], Component: InsightsTile }],
  recordLinks: [
    {
      type: 'workedHours',
      icon: 'time-outline',
      open: (navigation) => navigation.navigate('WorkedHoursList'),
      edit: (navigation, id) => navigation.navigate('WorkedHoursForm', { id }),
    },
  ],
};
