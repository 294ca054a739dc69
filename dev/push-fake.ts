import { showNewMessages } from '@/services/push/messages';
import type { MessageHandler, PushGateway, PushMessage, PushPermission, WorkspaceFinder } from '@/services/push/types';
import type { Workspace } from '@/services/session/workspace';

declare global {
  /** The gateway of the browser preview, for its console and the end-to-end tests. */
  var pushFake: FakePushGateway;
}

/** A gateway that needs no device service. It delivers only when `deliverStoredNotifications` is called. */
export class FakePushGateway implements PushGateway {
  permission: PushPermission = 'granted';

  private readonly messageHandlers = new Set<MessageHandler>();
  private readonly openHandlers = new Set<MessageHandler>();
  private deliveredMessages: PushMessage[] = [];
  private workspace: Workspace | undefined;

  constructor(private readonly findWorkspace: WorkspaceFinder) {}

  /** Syncs, and delivers the server's new notifications. Resolves to every message delivered since registration. */
  async deliverStoredNotifications(): Promise<PushMessage[]> {
    const { workspace } = this;
    if (!workspace) return [];
    await workspace.sync.syncAll();
    await showNewMessages(workspace, async (message) => {
      this.deliveredMessages.push(message);
      this.messageHandlers.forEach((handler) => handler(message));
    });
    return this.deliveredMessages;
  }

  /** Simulates a tap on `message` in the notification tray. */
  openMessage(message: PushMessage): void {
    this.openHandlers.forEach((handler) => handler(message));
  }

  async register(userId: string): Promise<void> {
    this.workspace = this.findWorkspace(userId);
  }

  async unregister(): Promise<void> {
    this.workspace = undefined;
    this.deliveredMessages = [];
  }

  async deliverMessages(): Promise<void> {}

  onMessage(handler: MessageHandler): () => void {
    this.messageHandlers.add(handler);
    return () => this.messageHandlers.delete(handler);
  }

  onOpen(handler: MessageHandler): () => void {
    this.openHandlers.add(handler);
    return () => this.openHandlers.delete(handler);
  }

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    this.permission = 'granted';
  }
}
