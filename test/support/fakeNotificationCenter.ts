import type { MessageHandler, NotificationCenter, PushMessage, PushPermission } from '@/services/push/types';

export class FakeNotificationCenter implements NotificationCenter {
  readonly presentedMessages: PushMessage[] = [];
  permission: PushPermission = 'granted';
  /** The message whose tap starts the app. */
  launchMessage: PushMessage | undefined;

  private readonly scheduledIds = new Set<string>();

  listScheduledIds(): string[] {
    return [...this.scheduledIds];
  }

  async configure(): Promise<void> {}

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    this.permission = 'granted';
  }

  async presentMessage(message: PushMessage): Promise<void> {
    this.presentedMessages.push(message);
  }

  async scheduleMessage({ id }: PushMessage): Promise<void> {
    this.scheduledIds.add(id);
  }

  async cancelMessage(id: string): Promise<void> {
    this.scheduledIds.delete(id);
  }

  async clearMessages(): Promise<void> {
    this.scheduledIds.clear();
  }

  onOpen(handler: MessageHandler): () => void {
    if (this.launchMessage) handler(this.launchMessage);
    return () => {};
  }
}
