import { createStore, type StoreApi } from 'zustand/vanilla';
import { i18n } from '@/locales/i18n';
import type { DeviceServices } from '@/services/device/types';
import type { SessionManager } from '@/services/session/sessionManager';
import type { Workspace } from '@/services/session/workspace';
import type { PushGateway, PushMessage } from './types';

export interface Push {
  gateway: PushGateway;
  /** The message that the user tapped, until its organization's screens are ready to open it. */
  openedMessage: StoreApi<PushMessage | null>;
}

/** Ties the push gateway and the background task to the session. It needs no React tree, which a background start lacks. */
export function connectPush(
  services: DeviceServices,
  sessionManager: SessionManager,
  sessionRestored: Promise<void>,
): Push {
  const openedMessage = createStore<PushMessage | null>(() => null);
  let workspace: Workspace | undefined;
  const gateway = services.createPushGateway((userId) => (workspace?.userId === userId ? workspace : undefined));

  sessionManager.store.subscribe(() => {
    const current = sessionManager.findSession()?.workspace;
    if (current === workspace) return;
    if (workspace) void gateway.unregister();
    openedMessage.setState(null, true);
    workspace = current;
    if (workspace) void gateway.register(workspace.userId);
  });

  gateway.onOpen(async (message) => {
    await sessionRestored;
    if (!sessionManager.findSession()?.account.memberships.some(({ orgId }) => orgId === message.orgId)) return;
    openedMessage.setState(message, true);
    await sessionManager.chooseOrganization(message.orgId);
  });

  // Scheduled reminders hold translated text, and the permission can change while the app is in the background.
  i18n.on('languageChanged', () => void gateway.deliverMessages());
  services.watchConnectivity(() => void gateway.deliverMessages());

  services.registerBackgroundTask(async () => {
    await sessionRestored;
    await workspace?.sync.syncAll();
    await gateway.deliverMessages();
  });

  return { gateway, openedMessage };
}
