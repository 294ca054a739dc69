import { Stack } from '@/components/screen/stack';
import type { FeatureManifest } from '@/types/features';
import { InboxBadge } from './InboxBadge';
import { InboxScreen } from './InboxScreen';
import { NotificationSettings } from './NotificationSettings';
import { PermissionPrompt } from './PermissionPrompt';
import { PushEffects } from './PushEffects';
import { ReplacedEditScreen } from './ReplacedEditScreen';

declare module '@/types/navigation' {
  interface RouteParameters {
    Inbox: undefined;
    /** `id` is the notification's. */
    ReplacedEdit: { id: string };
  }
}

export const inboxFeature: FeatureManifest = {
  listScreens: <Stack.Screen name="Inbox" component={InboxScreen} />,
  detailScreens: <Stack.Screen name="ReplacedEdit" component={ReplacedEditScreen} />,
  tabs: [
    {
      order: 50,
      routeName: 'Inbox',
      titleKey: 'inbox.tab',
      icon: 'file-tray-outline',
      activeIcon: 'file-tray',
      Badge: InboxBadge,
    },
  ],
  dashboardCards: [{ order: 45, Component: PermissionPrompt }],
  settingsSections: [{ order: 30, Component: NotificationSettings }],
  effects: [{ order: 30, Component: PushEffects }],
};
