import { Stack } from '@/components/screen/stack';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { FeatureManifest } from '@/types/features';
import { ApplicationCorrectionFormScreen } from './applications/ApplicationCorrectionFormScreen';
import { ApplicationDetailScreen } from './applications/ApplicationDetailScreen';
import { HireFormScreen } from './applications/HireFormScreen';
import { InterviewListScreen } from './applications/InterviewListScreen';
import { PipelineScreen } from './applications/PipelineScreen';
import { CandidateDetailScreen } from './candidates/CandidateDetailScreen';
import { CandidateFormScreen } from './candidates/CandidateFormScreen';
import { CandidateListScreen } from './candidates/CandidateListScreen';
import { OfferDetailScreen } from './offers/OfferDetailScreen';
import { OfferFormScreen } from './offers/OfferFormScreen';
import { OfferListScreen } from './offers/OfferListScreen';
import { PostingDetailScreen } from './postings/PostingDetailScreen';
import { PostingFormScreen } from './postings/PostingFormScreen';
import { PostingListScreen } from './postings/PostingListScreen';
import { CandidatesTile, InterviewsTile, OffersTile, PostingsTile } from './tiles';

declare module '@/types/navigation' {
  interface RouteParameters {
    PostingList: undefined;
    PostingDetail: { id: string };
    PostingForm: { id?: string };
    Pipeline: { postingId: string };
    CandidateList: undefined;
    CandidateDetail: { id: string };
    /** With `postingId`, the new candidate is also added to that posting. */
    CandidateForm: { id?: string; postingId?: string };
    ApplicationDetail: { id: string };
    ApplicationCorrectionForm: { kind: 'move' | 'interview' | 'rejection'; refusedCommand: QueuedWrite };
    InterviewList: undefined;
    HireForm: { applicationId: string };
    OfferList: undefined;
    OfferDetail: { id: string };
    /** A new offer needs `applicationId`. */
    OfferForm: { id?: string; applicationId?: string };
  }
}

export const hrFeature: FeatureManifest = {
  listScreens: (
    <>
      <Stack.Screen name="PostingList" component={PostingListScreen} />
      <Stack.Screen name="Pipeline" component={PipelineScreen} />
      <Stack.Screen name="CandidateList" component={CandidateListScreen} />
      <Stack.Screen name="InterviewList" component={InterviewListScreen} />
      <Stack.Screen name="OfferList" component={OfferListScreen} />
    </>
  ),
  detailScreens: (
    <>
      <Stack.Screen name="PostingDetail" component={PostingDetailScreen} />
      <Stack.Screen name="CandidateDetail" component={CandidateDetailScreen} />
      <Stack.Screen name="ApplicationDetail" component={ApplicationDetailScreen} />
      <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
    </>
  ),
  formScreens: (
    <>
      <Stack.Screen name="PostingForm" component={PostingFormScreen} />
      <Stack.Screen name="CandidateForm" component={CandidateFormScreen} />
      <Stack.Screen name="OfferForm" component={OfferFormScreen} />
      <Stack.Screen name="ApplicationCorrectionForm" component={ApplicationCorrectionFormScreen} />
      <Stack.Screen name="HireForm" component={HireFormScreen} />
    </>
  ),
  tiles: [
    { menu: 'hr', order: 10, permissions: ['posting:read'], Component: PostingsTile },
    { menu: 'hr', order: 20, permissions: ['recruitment:manage'], Component: CandidatesTile },
    { menu: 'hr', order: 30, permissions: ['recruitment:manage'], Component: InterviewsTile },
    { menu: 'hr', order: 40, permissions: ['recruitment:manage'], Component: OffersTile },
  ],
  recordLinks: [
    {
      type: 'posting',
      icon: 'megaphone-outline',
      open: (navigation, id) => navigation.navigate('PostingDetail', { id }),
      edit: (navigation, id) => navigation.navigate('PostingForm', { id }),
    },
    {
      type: 'candidate',
      icon: 'person-outline',
      open: (navigation, id) => navigation.navigate('CandidateDetail', { id }),
      edit: (navigation, id) => navigation.navigate('CandidateForm', { id }),
    },
    {
      type: 'application',
      icon: 'chatbubbles-outline',
      open: (navigation, id) => navigation.navigate('ApplicationDetail', { id }),
      commandForms: {
        move: (navigation, refusedCommand) =>
          navigation.navigate('ApplicationCorrectionForm', { kind: 'move', refusedCommand }),
        'schedule-interview': (navigation, refusedCommand) =>
          navigation.navigate('ApplicationCorrectionForm', { kind: 'interview', refusedCommand }),
        reject: (navigation, refusedCommand) =>
          navigation.navigate('ApplicationCorrectionForm', { kind: 'rejection', refusedCommand }),
      },
    },
    {
      type: 'offer',
      icon: 'document-text-outline',
      open: (navigation, id) => navigation.navigate('OfferDetail', { id }),
      edit: (navigation, id) => navigation.navigate('OfferForm', { id }),
    },
  ],
};
