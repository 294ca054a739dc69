import { Stack } from '@/components/screen/stack';
import type { Permission, Schemas, ServiceModule } from '@/types/api';
import type { FeatureManifest } from '@/types/features';
import { AuditDetailScreen } from './AuditDetailScreen';
import { AuditListScreen } from './AuditListScreen';
import { AuditStartScreen } from './AuditStartScreen';
import { ChecklistDetailScreen } from './checklists/ChecklistDetailScreen';
import { ChecklistFormScreen } from './checklists/ChecklistFormScreen';
import { ChecklistListScreen } from './checklists/ChecklistListScreen';
import { listAuditActivities } from './fieldActivities';
import { AuditFormScreen } from './form/AuditFormScreen';
import { OverdueAuditListScreen } from './OverdueAuditListScreen';
import { AuditEntryTile, AuditsTile } from './tiles';

declare module '@/types/navigation' {
  interface RouteParameters {
    AuditList: { module: ServiceModule };
    OverdueAuditList: undefined;
    AuditStart: { module?: ServiceModule };
    AuditDetail: { id: string };
    /** `id` edits an audit and `draftKey` resumes one. The others prefill a new audit. */
    AuditForm: { id?: string; draftKey?: string } & Partial<
      Pick<Schemas['Audit'], 'module' | 'checklistId' | 'unitId' | 'title'>
    >;
    ChecklistList: { module: ServiceModule };
    ChecklistDetail: { id: string };
    ChecklistForm: { id?: string; module?: ServiceModule; starterKey?: string | null };
  }
}

const WRITE_PERMISSIONS: Permission[] = ['safetyAudit:write', 'hazmatAudit:write'];

export const auditsFeature: FeatureManifest = {
  listScreens: (
    <>
      <Stack.Screen name="AuditList" component={AuditListScreen} />
      <Stack.Screen name="OverdueAuditList" component={OverdueAuditListScreen} />
      <Stack.Screen name="ChecklistList" component={ChecklistListScreen} />
    </>
  ),
  detailScreens: (
    <>
      <Stack.Screen name="AuditStart" component={AuditStartScreen} />
      <Stack.Screen name="AuditDetail" component={AuditDetailScreen} />
      <Stack.Screen name="ChecklistDetail" component={ChecklistDetailScreen} />
    </>
  ),
  formScreens: (
    <>
      <Stack.Screen name="AuditForm" component={AuditFormScreen} />
      <Stack.Screen name="ChecklistForm" component={ChecklistFormScreen} />
    </>
  ),
  tiles: [
    {
      menu: 'safety',
      order: 40,
      permissions: ['safetyAudit:read', 'safetyAudit:readOwn'],
      Component: () => <AuditsTile module="safety" />,
    },
    {
      menu: 'hazmat',
      order: 30,
      permissions: ['hazmatAudit:read', 'hazmatAudit:readOwn'],
      Component: () => <AuditsTile module="hazmat" />,
    },
  ],
  fieldEntries: [{ order: 20, permissions: WRITE_PERMISSIONS, Component: AuditEntryTile }],
  fieldActivitySources: [{ order: 20, permissions: WRITE_PERMISSIONS, listActivities: listAuditActivities }],
  complianceLinks: [
    {
      name: 'overdueAudits',
      order: 30,
      permissions: ['safetyAudit:read', 'hazmatAudit:read'],
      open: (navigation) => navigation.navigate('OverdueAuditList'),
    },
  ],
  recordLinks: [
    {
      type: 'audit',
      icon: 'clipboard-outline',
      open: (navigation, id) => navigation.navigate('AuditDetail', { id }),
      edit: (navigation, id) => navigation.navigate('AuditForm', { id }),
    },
    {
      type: 'checklist',
      icon: 'list-outline',
      open: (navigation, id) => navigation.navigate('ChecklistDetail', { id }),
      edit: (navigation, id) => navigation.navigate('ChecklistForm', { id }),
    },
  ],
};
