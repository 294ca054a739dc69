import { Stack } from '@/components/screen/stack';
import type { Drill } from '@/models/drills';
import type { EmergencyTeam } from '@/models/emergencyTeams';
import type { FeatureManifest } from '@/types/features';
import { DrillDetailScreen } from './DrillDetailScreen';
import { DrillFormScreen } from './DrillFormScreen';
import { EmergencyFileDownloader } from './EmergencyFileDownloader';
import { EmergencyScreen } from './EmergencyScreen';
import { EmergencyTile } from './EmergencyTile';
import { PlanDetailScreen } from './PlanDetailScreen';
import { PlanFormScreen } from './PlanFormScreen';
import { TeamDetailScreen } from './TeamDetailScreen';
import { TeamFormScreen } from './TeamFormScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    Emergency: undefined;
    EmergencyTeamDetail: { id: string };
    EmergencyTeamForm: { id?: string; kind?: EmergencyTeam['kind']; unitId?: string };
    EmergencyPlanDetail: { id: string };
    EmergencyPlanForm: { id?: string; unitId?: string };
    DrillDetail: { id: string };
    /** A new drill continues the series of `previous`. */
    DrillForm: { id?: string; previous?: Drill; unitId?: string };
  }
}

export const emergencyFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="Emergency" component={EmergencyScreen} />,
  detailScreens: (
    <>
      <Stack.Screen name="EmergencyTeamDetail" component={TeamDetailScreen} />
      <Stack.Screen name="EmergencyPlanDetail" component={PlanDetailScreen} />
      <Stack.Screen name="DrillDetail" component={DrillDetailScreen} />
    </>
  ),
  formScreens: (
    <>
      <Stack.Screen name="EmergencyTeamForm" component={TeamFormScreen} />
      <Stack.Screen name="EmergencyPlanForm" component={PlanFormScreen} />
      <Stack.Screen name="DrillForm" component={DrillFormScreen} />
    </>
  ),
  tiles: [{ menu: 'safety', order: 70, permissions: ['emergency:read'], Component: EmergencyTile }],
  effects: [{ order: 70, permissions: ['emergency:read'], Component: EmergencyFileDownloader }],
  recordLinks: [
    {
      type: 'emergencyTeam',
      icon: 'people-outline',
      open: (navigation, id) => navigation.navigate('EmergencyTeamDetail', { id }),
      edit: (navigation, id) => navigation.navigate('EmergencyTeamForm', { id }),
    },
    {
      type: 'emergencyPlan',
      icon: 'map-outline',
      open: (navigation, id) => navigation.navigate('EmergencyPlanDetail', { id }),
      edit: (navigation, id) => navigation.navigate('EmergencyPlanForm', { id }),
    },
    {
      type: 'drill',
      icon: 'megaphone-outline',
      open: (navigation, id) => navigation.navigate('DrillDetail', { id }),
      edit: (navigation, id) => navigation.navigate('DrillForm', { id }),
    },
  ],
};
