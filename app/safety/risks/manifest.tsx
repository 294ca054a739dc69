import { Stack } from '@/components/screen/stack';
import { getSourceAnalysisId } from '@/models/riskCopies';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { FeatureManifest } from '@/types/features';
import { RevisionCorrectionFormScreen } from './RevisionCorrectionFormScreen';
import { RiskAnalysisApprovalScreen } from './RiskAnalysisApprovalScreen';
import { RiskAnalysisCopyFormScreen } from './RiskAnalysisCopyFormScreen';
import { RiskAnalysisDetailScreen } from './RiskAnalysisDetailScreen';
import { RiskAnalysisFormScreen } from './RiskAnalysisFormScreen';
import { RiskAnalysisListScreen } from './RiskAnalysisListScreen';
import { RiskItemDetailScreen } from './RiskItemDetailScreen';
import { RiskItemFormScreen } from './RiskItemFormScreen';
import { RisksTile } from './RisksTile';

declare module '@/types/navigation' {
  interface RouteParameters {
    RiskAnalysisList: undefined;
    RiskAnalysisDetail: { id: string };
    RiskAnalysisForm: { id?: string; unitId?: string };
    RiskAnalysisCopyForm: { id: string; refusedCommand?: QueuedWrite };
    RevisionCorrectionForm: { refusedCommand: QueuedWrite };
    RiskAnalysisApproval: { id: string };
    RiskItemDetail: { id: string };
    /** `id` to edit a hazard, or `analysisId` to add one. */
    RiskItemForm: { id?: string; analysisId?: string };
  }
}

export const risksFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="RiskAnalysisList" component={RiskAnalysisListScreen} />,
  detailScreens: (
    <>
      <Stack.Screen name="RiskAnalysisDetail" component={RiskAnalysisDetailScreen} />
      <Stack.Screen name="RiskItemDetail" component={RiskItemDetailScreen} />
    </>
  ),
  formScreens: (
    <>
      <Stack.Screen name="RiskAnalysisForm" component={RiskAnalysisFormScreen} />
      <Stack.Screen name="RiskAnalysisCopyForm" component={RiskAnalysisCopyFormScreen} />
      <Stack.Screen name="RevisionCorrectionForm" component={RevisionCorrectionFormScreen} />
      <Stack.Screen name="RiskAnalysisApproval" component={RiskAnalysisApprovalScreen} />
      <Stack.Screen name="RiskItemForm" component={RiskItemFormScreen} />
    </>
  ),
  tiles: [{ menu: 'safety', order: 10, permissions: ['risk:read'], Component: RisksTile }],
  recordLinks: [
    {
      type: 'riskAnalysis',
      icon: 'analytics-outline',
      open: (navigation, id) => navigation.navigate('RiskAnalysisDetail', { id }),
      edit: (navigation, id) => navigation.navigate('RiskAnalysisForm', { id }),
      commandForms: {
        revise: (navigation, refusedCommand) => navigation.navigate('RevisionCorrectionForm', { refusedCommand }),
        copy: (navigation, refusedCommand) =>
          navigation.navigate('RiskAnalysisCopyForm', {
            id: getSourceAnalysisId(refusedCommand.request),
            refusedCommand,
          }),
      },
    },
    {
      type: 'riskItem',
      icon: 'analytics-outline',
      open: (navigation, id) => navigation.navigate('RiskItemDetail', { id }),
      edit: (navigation, id) => navigation.navigate('RiskItemForm', { id }),
    },
  ],
};
