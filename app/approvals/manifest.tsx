import { Stack } from '@/components/screen/stack';
import { type ApprovalGroup, countWaitingRequests } from '@/models/approvals';
import type { FeatureManifest } from '@/types/features';
import { ApprovalDetailScreen } from './ApprovalDetailScreen';
import { ApprovalListScreen } from './ApprovalListScreen';
import { ApprovalPolicyScreen } from './ApprovalPolicyScreen';
import { ApprovalsDashboardCard, ApprovalsInboxSection, ApprovalsTile, ApproversTile } from './contributions';
import { EmploymentSection } from './EmploymentSection';
import { TerminationFormScreen } from './TerminationFormScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    ApprovalList: { group: ApprovalGroup };
    ApprovalDetail: { id: string };
    ApprovalPolicy: undefined;
    TerminationForm: { personId: string };
  }
}

export const approvalsFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="ApprovalList" component={ApprovalListScreen} />,
  detailScreens: (
    <>
      {/* A full-screen back swipe would compete with a signature's strokes. */}
      <Stack.Screen
        name="ApprovalDetail"
        component={ApprovalDetailScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="ApprovalPolicy" component={ApprovalPolicyScreen} />
    </>
  ),
  formScreens: <Stack.Screen name="TerminationForm" component={TerminationFormScreen} />,
  tiles: [
    { menu: 'modules', order: 5, permissions: ['approval:decide'], Component: ApprovalsTile },
    { menu: 'organization', order: 45, permissions: ['approvalPolicy:write'], Component: ApproversTile },
  ],
  dashboardCards: [{ order: 30, permissions: ['approval:decide'], Component: ApprovalsDashboardCard }],
  inboxSections: [
    {
      order: 10,
      permissions: ['approval:decide'],
      Component: ApprovalsInboxSection,
      countPending: countWaitingRequests,
    },
  ],
  personJobSections: [{ order: 20, permissions: ['termination:request'], Component: EmploymentSection }],
  recordLinks: [
    {
      type: 'approvalRequest',
      icon: 'create-outline',
      open: (navigation, id) => navigation.navigate('ApprovalDetail', { id }),
    },
    { type: 'approvalPolicy', icon: 'list-outline', open: (navigation) => navigation.navigate('ApprovalPolicy') },
  ],
};
