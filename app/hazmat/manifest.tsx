import { Stack } from '@/components/screen/stack';
import type { MaterialFilter } from '@/models/materials';
import type { DisplayStatus } from '@/models/transportDeclarations';
import type { FeatureManifest } from '@/types/features';
import { DeclarationDetailScreen } from './declarations/DeclarationDetailScreen';
import { DeclarationFormScreen } from './declarations/DeclarationFormScreen';
import { DeclarationListScreen } from './declarations/DeclarationListScreen';
import type { DeclarationOrigin } from './declarations/initialFields';
import { HazmatDashboardCard } from './HazmatDashboardCard';
import { MaterialDetailScreen } from './materials/MaterialDetailScreen';
import { MaterialFormScreen } from './materials/MaterialFormScreen';
import { MaterialListScreen } from './materials/MaterialListScreen';
import { SafetyDataSheetDownloader } from './materials/SafetyDataSheetDownloader';
import { TransportSetupScreen } from './setup/TransportSetupScreen';
import { DeclarationsTile, MaterialsTile, TransportSetupTile, TransportSummaryTile, WorkPlanTile } from './tiles';
import { TransportSummaryScreen } from './TransportSummaryScreen';
import { WorkPlanCalendarSection } from './workPlan/WorkPlanCalendarSection';
import { WorkPlanItemFormScreen } from './workPlan/WorkPlanItemFormScreen';
import { WorkPlanScreen } from './workPlan/WorkPlanScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    DeclarationList: { status?: DisplayStatus };
    DeclarationDetail: { id: string };
    DeclarationForm: DeclarationOrigin & { id?: string; shouldSend?: boolean };
    MaterialList: { group?: MaterialFilter['group'] };
    MaterialDetail: { id: string };
    MaterialForm: { id?: string };
    WorkPlan: { itemId?: string };
    WorkPlanItemForm: { id?: string; year?: number; month?: number };
    TransportSummary: undefined;
    TransportSetup: undefined;
  }
}

export const hazmatFeature: FeatureManifest = {
  listScreens: (
    <>
      <Stack.Screen name="DeclarationList" component={DeclarationListScreen} />
      <Stack.Screen name="MaterialList" component={MaterialListScreen} />
    </>
  ),
  detailScreens: (
    <>
      <Stack.Screen name="DeclarationDetail" component={DeclarationDetailScreen} />
      <Stack.Screen name="MaterialDetail" component={MaterialDetailScreen} />
      <Stack.Screen name="WorkPlan" component={WorkPlanScreen} />
      <Stack.Screen name="TransportSummary" component={TransportSummaryScreen} />
    </>
  ),
  formScreens: (
    <>
      <Stack.Screen name="DeclarationForm" component={DeclarationFormScreen} />
      <Stack.Screen name="MaterialForm" component={MaterialFormScreen} />
      <Stack.Screen name="WorkPlanItemForm" component={WorkPlanItemFormScreen} />
      <Stack.Screen name="TransportSetup" component={TransportSetupScreen} />
    </>
  ),
  tiles: [
    { menu: 'hazmat', order: 10, permissions: ['transportDeclaration:read'], Component: DeclarationsTile },
    { menu: 'hazmat', order: 20, permissions: ['material:read'], Component: MaterialsTile },
    { menu: 'hazmat', order: 50, permissions: ['workPlanItem:read'], Component: WorkPlanTile },
    { menu: 'hazmat', order: 60, permissions: ['transportDeclaration:read'], Component: TransportSummaryTile },
    { menu: 'hazmat', order: 100, permissions: ['transportCredentials:write'], Component: TransportSetupTile },
  ],
  dashboardCards: [{ order: 53, permissions: ['transportDeclaration:write'], Component: HazmatDashboardCard }],
  calendarSections: [{ order: 10, permissions: ['workPlanItem:read'], Component: WorkPlanCalendarSection }],
  effects: [{ order: 90, permissions: ['material:read'], Component: SafetyDataSheetDownloader }],
  recordLinks: [
    {
      type: 'transportDeclaration',
      icon: 'bus-outline',
      open: (navigation, id) => navigation.navigate('DeclarationDetail', { id }),
      edit: (navigation, id) => navigation.navigate('DeclarationForm', { id }),
    },
    {
      type: 'material',
      icon: 'flask-outline',
      open: (navigation, id) => navigation.navigate('MaterialDetail', { id }),
      edit: (navigation, id) => navigation.navigate('MaterialForm', { id }),
    },
    {
      type: 'workPlanItem',
      icon: 'calendar-outline',
      open: (navigation, itemId) => navigation.navigate('WorkPlan', { itemId }),
      edit: (navigation, id) => navigation.navigate('WorkPlanItemForm', { id }),
    },
  ],
};
