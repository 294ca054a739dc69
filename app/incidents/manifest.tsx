import { Stack } from '@/components/screen/stack';
import type { IncidentType } from '@/models/incidents';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { FeatureManifest } from '@/types/features';
import { AccidentNoticesCard } from './AccidentNoticesCard';
import { listIncidentActivities } from './fieldActivities';
import { IncidentDetailScreen } from './IncidentDetailScreen';
import { IncidentFormScreen } from './IncidentFormScreen';
import { IncidentListScreen } from './IncidentListScreen';
import { IncidentSelectionScreen } from './IncidentSelectionScreen';
import { InvestigationFormScreen } from './InvestigationFormScreen';
import { SgkNoticeFormScreen } from './SgkNoticeFormScreen';
import { IncidentEntryTiles, IncidentsTile } from './tiles';

declare module '@/types/navigation' {
  interface RouteParameters {
    IncidentList: undefined;
    IncidentSelection: { title: string; ids: string[] };
    IncidentDetail: { id: string };
    IncidentForm: { id?: string; type?: IncidentType };
    InvestigationForm: { id: string; refusedCommand?: QueuedWrite };
    SgkNoticeForm: { id: string; refusedCommand?: QueuedWrite };
  }
}

export const incidentsFeature: FeatureManifest = {
  listScreens: (
    <>
      <Stack.Screen name="IncidentList" component={IncidentListScreen} />
      <Stack.Screen name="IncidentSelection" component={IncidentSelectionScreen} />
    </>
  ),
  detailScreens: <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />,
  formScreens: (
    <>
      <Stack.Screen name="IncidentForm" component={IncidentFormScreen} />
      <Stack.Screen name="InvestigationForm" component={InvestigationFormScreen} />
      <Stack.Screen name="SgkNoticeForm" component={SgkNoticeFormScreen} />
    </>
  ),
  dashboardCards: [{ order: 11, permissions: ['incident:recordSgkNotice'], Component: AccidentNoticesCard }],
  tiles: [
    {
      menu: 'safety',
      order: 50,
      permissions: ['incident:read', 'incident:readOwn', 'incident:readAccidents'],
      Component: IncidentsTile,
    },
  ],
  fieldEntries: [{ order: 10, permissions: ['incident:write'], Component: IncidentEntryTiles }],
  fieldActivitySources: [{ order: 10, permissions: ['incident:write'], listActivities: listIncidentActivities }],
  recordLinks: [
    {
      type: 'incident',
      icon: 'warning-outline',
      open: (navigation, id) => navigation.navigate('IncidentDetail', { id }),
      edit: (navigation, id) => navigation.navigate('IncidentForm', { id }),
      commandForms: {
        investigate: (navigation, refusedCommand) =>
          navigation.navigate('InvestigationForm', { id: refusedCommand.request.recordId, refusedCommand }),
        'record-sgk-notice': (navigation, refusedCommand) =>
          navigation.navigate('SgkNoticeForm', { id: refusedCommand.request.recordId, refusedCommand }),
      },
    },
  ],
};
