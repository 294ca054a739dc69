import { Stack } from '@/components/screen/stack';
import type { WorkplaceAnalysis } from '@/models/workplaceAnalyses';
import type { FeatureManifest } from '@/types/features';
import { AnalysesTile } from './AnalysesTile';
import { AnalysisDetailScreen } from './AnalysisDetailScreen';
import { AnalysisFormScreen } from './AnalysisFormScreen';
import { AnalysisListScreen } from './AnalysisListScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    WorkplaceAnalysisList: undefined;
    WorkplaceAnalysisDetail: { id: string };
    /** A new analysis continues the series of `previous`. */
    WorkplaceAnalysisForm: { id?: string; previous?: WorkplaceAnalysis };
  }
}

export const analysesFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="WorkplaceAnalysisList" component={AnalysisListScreen} />,
  detailScreens: <Stack.Screen name="WorkplaceAnalysisDetail" component={AnalysisDetailScreen} />,
  formScreens: <Stack.Screen name="WorkplaceAnalysisForm" component={AnalysisFormScreen} />,
  tiles: [{ menu: 'safety', order: 65, permissions: ['workplaceAnalysis:read'], Component: AnalysesTile }],
  recordLinks: [
    {
      type: 'workplaceAnalysis',
      icon: 'beaker-outline',
      open: (navigation, id) => navigation.navigate('WorkplaceAnalysisDetail', { id }),
      edit: (navigation, id) => navigation.navigate('WorkplaceAnalysisForm', { id }),
    },
  ],
};
