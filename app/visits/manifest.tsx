import { Stack } from '@/components/screen/stack';
import type { Contract } from '@/models/contracts';
import { parseWithSchema } from '@/services/api/schemas';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas, ServiceModule } from '@/types/api';
import type { FeatureManifest } from '@/types/features';
import type { Navigation } from '@/types/navigation';
import { ContractDetailScreen } from './ContractDetailScreen';
import { ContractFormScreen } from './ContractFormScreen';
import { ContractListScreen } from './ContractListScreen';
import { listVisitActivities } from './fieldActivities';
import { RecommendationActionFormScreen } from './RecommendationActionFormScreen';
import { ContractsTile, VisitEntryTile, VisitsTile } from './tiles';
import { VisitDetailScreen } from './VisitDetailScreen';
import { VisitFormScreen } from './VisitFormScreen';
import { VisitListScreen } from './VisitListScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    VisitList: { module: ServiceModule; contractId?: string };
    VisitDetail: { id: string };
    VisitForm: {
      id?: string;
      module?: ServiceModule;
      contract?: Pick<Contract, 'id' | 'firmId' | 'unitId'>;
      unitId?: string;
      visitor?: Pick<Schemas['Member'], 'id' | 'firmId'>;
    };
    RecommendationActionForm: {
      visitId: string;
      recommendationId: string;
      refusedCommand?: QueuedWrite;
    };
    ContractList: { module: ServiceModule };
    ContractDetail: { id: string };
    ContractForm: { id?: string; initialValues?: Partial<Schemas['ContractFields']>; isRenewal?: boolean };
  }
}

const MODULES: ServiceModule[] = ['safety', 'hazmat'];

function openActionCorrection(navigation: Navigation, refusedCommand: QueuedWrite): void {
  const { recordId: visitId, body } = refusedCommand.request;
  const recommendationId = parseWithSchema('RecommendationActionInput', body)?.recommendationId;
  if (recommendationId) navigation.navigate('RecommendationActionForm', { visitId, recommendationId, refusedCommand });
}

export const visitsFeature: FeatureManifest = {
  listScreens: (
    <>
      <Stack.Screen name="VisitList" component={VisitListScreen} />
      <Stack.Screen name="ContractList" component={ContractListScreen} />
    </>
  ),
  detailScreens: (
    <>
      <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
      <Stack.Screen name="ContractDetail" component={ContractDetailScreen} />
    </>
  ),
  formScreens: (
    <>
      <Stack.Screen name="VisitForm" component={VisitFormScreen} />
      <Stack.Screen name="RecommendationActionForm" component={RecommendationActionFormScreen} />
      <Stack.Screen name="ContractForm" component={ContractFormScreen} />
    </>
  ),
  tiles: MODULES.flatMap((module) => [
    {
      menu: module,
      order: 80,
      permissions: [`${module}Visit:read`, `${module}Visit:write`],
      Component: () => <VisitsTile module={module} />,
    },
    {
      menu: module,
      order: 90,
      permissions: [`${module}Contract:read`],
      Component: () => <ContractsTile module={module} />,
    },
  ]),
  fieldEntries: MODULES.map((module, index) => ({
    order: 30 + index,
    permissions: [`${module}Visit:write`],
    Component: () => <VisitEntryTile module={module} />,
  })),
  fieldActivitySources: MODULES.map((module, index) => ({
    order: 30 + index,
    permissions: [`${module}Visit:write`],
    listActivities: (replica, limit) => listVisitActivities(replica, module, limit),
  })),
  recordLinks: [
    {
      type: 'visit',
      icon: 'walk-outline',
      open: (navigation, id) => navigation.navigate('VisitDetail', { id }),
      edit: (navigation, id) => navigation.navigate('VisitForm', { id }),
      commandForms: { 'create-action': openActionCorrection },
    },
    {
      type: 'contract',
      icon: 'document-text-outline',
      open: (navigation, id) => navigation.navigate('ContractDetail', { id }),
      edit: (navigation, id) => navigation.navigate('ContractForm', { id }),
    },
  ],
};
