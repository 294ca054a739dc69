import { Stack } from '@/components/screen/stack';
import type { Schemas } from '@/types/api';
import type { FeatureManifest } from '@/types/features';
import { MembersTile } from '../tiles';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MemberFormScreen } from './MemberFormScreen';
import { MemberListScreen } from './MemberListScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    /** `unitId` narrows the list to the members whose scope names that unit. */
    MemberList: { unitId?: string };
    MemberDetail: { id: string };
    /** Without `id`, an invitation that `role` and `firmId` prefill. */
    MemberForm: { id?: string; role?: Schemas['Role']; firmId?: string };
  }
}

export const membersFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="MemberList" component={MemberListScreen} />,
  detailScreens: <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />,
  formScreens: <Stack.Screen name="MemberForm" component={MemberFormScreen} />,
  tiles: [{ menu: 'organization', order: 30, permissions: ['member:write'], Component: MembersTile }],
  setupSteps: [
    {
      order: 40,
      permissions: ['member:write'],
      icon: 'mail-outline',
      titleKey: 'members.setupTitle',
      descriptionKey: 'members.setupDescription',
      isDone: async (replica) => (await replica.countRecords('member')) > 1,
      open: (navigation) => navigation.navigate('MemberForm', {}),
    },
  ],
  recordLinks: [
    { type: 'member', icon: 'key-outline', open: (navigation, id) => navigation.navigate('MemberDetail', { id }) },
  ],
};
