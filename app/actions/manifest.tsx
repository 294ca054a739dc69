import { Stack } from '@/components/screen/stack';
import type { ActionSource, ActionView } from '@/models/actions';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { FeatureManifest, TileContribution } from '@/types/features';
import { ActionCommentFormScreen } from './ActionCommentFormScreen';
import { ActionCompletionFormScreen } from './ActionCompletionFormScreen';
import { ActionDetailScreen } from './ActionDetailScreen';
import { ActionFormScreen } from './ActionFormScreen';
import { ActionListScreen } from './ActionListScreen';
import { ActionSelectionScreen } from './ActionSelectionScreen';
import { ActionsTile } from './ActionsTile';
import { OverdueActionListScreen } from './OverdueActionListScreen';
import { OwnActionsCard } from './OwnActionsCard';

declare module '@/types/navigation' {
  interface RouteParameters {
    /** Both modules if `module` is absent. */
    ActionList: { module?: Schemas['ServiceModule']; view?: ActionView };
    OverdueActionList: undefined;
    ActionSelection: { title: string; ids: string[] };
    ActionDetail: { id: string } | { commentId: string };
    ActionForm: { id?: string; module?: Schemas['ServiceModule']; source?: ActionSource; description?: string };
    ActionCompletionForm: { actionId: string; refusedCommand?: QueuedWrite };
    /** `id` to edit a comment, or `actionId` to add one. */
    ActionCommentForm: { id?: string; actionId?: string; refusedCommand?: QueuedWrite };
  }
}

function createTile(module: Schemas['ServiceModule'], order: number): TileContribution {
  return {
    menu: module,
    order,
    permissions: [`${module}Action:read`, `${module}Action:write`],
    Component: () => <ActionsTile module={module} />,
  };
}

export const actionsFeature: FeatureManifest = {
  listScreens: (
    <>
      <Stack.Screen name="ActionList" component={ActionListScreen} />
      <Stack.Screen name="OverdueActionList" component={OverdueActionListScreen} />
      <Stack.Screen name="ActionSelection" component={ActionSelectionScreen} />
    </>
  ),
  detailScreens: <Stack.Screen name="ActionDetail" component={ActionDetailScreen} />,
  formScreens: (
    <>
      <Stack.Screen name="ActionForm" component={ActionFormScreen} />
      <Stack.Screen name="ActionCompletionForm" component={ActionCompletionFormScreen} />
      <Stack.Screen name="ActionCommentForm" component={ActionCommentFormScreen} />
    </>
  ),
  tiles: [createTile('safety', 20), createTile('hazmat', 40)],
  dashboardCards: [{ order: 55, Component: OwnActionsCard }],
  complianceLinks: [
    { order: 10, name: 'overdueActions', open: (navigation) => navigation.navigate('OverdueActionList') },
  ],
  recordLinks: [
    {
      type: 'action',
      icon: 'construct-outline',
      open: (navigation, id) => navigation.navigate('ActionDetail', { id }),
      edit: (navigation, id) => navigation.navigate('ActionForm', { id }),
      commandForms: {
        complete: (navigation, refusedCommand) =>
          navigation.navigate('ActionCompletionForm', { actionId: refusedCommand.request.recordId, refusedCommand }),
        return: (navigation, refusedCommand) =>
          navigation.navigate('ActionCommentForm', { actionId: refusedCommand.request.recordId, refusedCommand }),
      },
    },
    {
      type: 'actionComment',
      icon: 'chatbubble-outline',
      open: (navigation, commentId) => navigation.navigate('ActionDetail', { commentId }),
      edit: (navigation, id) => navigation.navigate('ActionCommentForm', { id }),
    },
  ],
};
