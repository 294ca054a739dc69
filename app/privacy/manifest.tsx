import { Stack } from '@/components/screen/stack';
import type { FeatureManifest } from '@/types/features';
import { DeletionRequestDetailScreen } from './DeletionRequestDetailScreen';
import { DeletionRequestFormScreen } from './DeletionRequestFormScreen';
import { DeletionRequestListScreen } from './DeletionRequestListScreen';
import { DeletionRequestsTile } from './DeletionRequestsTile';
import { ErasureReviewScreen } from './review/ErasureReviewScreen';
import { OrganizationDataSection, OwnDataSection } from './settingsSections';

declare module '@/types/navigation' {
  interface RouteParameters {
    DeletionRequestList: undefined;
    DeletionRequestDetail: { id: string };
    DeletionRequestForm: { id?: string; isOwn?: boolean };
    ErasureReview: { id: string };
  }
}

export const privacyFeature: FeatureManifest = {
  // The list is a detail screen because Settings, which opens it, covers the tab bar.
  detailScreens: (
    <>
      <Stack.Screen name="DeletionRequestList" component={DeletionRequestListScreen} />
      <Stack.Screen name="DeletionRequestDetail" component={DeletionRequestDetailScreen} />
      <Stack.Screen name="ErasureReview" component={ErasureReviewScreen} />
    </>
  ),
  formScreens: <Stack.Screen name="DeletionRequestForm" component={DeletionRequestFormScreen} />,
  tiles: [
    { menu: 'organization', order: 80, permissions: ['deletionRequest:manage'], Component: DeletionRequestsTile },
  ],
  settingsSections: [
    { order: 60, Component: OwnDataSection },
    { order: 65, permissions: ['deletionRequest:manage', 'organization:export'], Component: OrganizationDataSection },
  ],
  recordLinks: [
    {
      type: 'deletionRequest',
      icon: 'person-remove-outline',
      open: (navigation, id) => navigation.navigate('DeletionRequestDetail', { id }),
      edit: (navigation, id) => navigation.navigate('DeletionRequestForm', { id }),
    },
  ],
};
