import { deleteShownMessages, listScheduledMessageIds, storeShownMessages } from '@/services/database/shownMessages';
import type { Workspace } from '@/services/session/workspace';
import { listNearestReminders, showNewMessages } from './messages';
import type { MessageHandler, NotificationCenter, PushGateway, PushPermission, WorkspaceFinder } from './types';

const WATCHED_TOPICS = ['notification', 'notificationSetting', 'deadline', 'task'];
// The system refuses a time that has passed on the phone's clock. The server's notification covers such a reminder.
const MIN_LEAD_TIME_MS = 30_000;

/**
 * Push without a vendor. The socket and the background task sync the replica; this gateway shows the notifications that
 * arrive there, and schedules the nearest reminders with the system so that they fire while the app is closed.
 */
export class LocalPushGateway implements PushGateway {
  private readonly handlers = new Set<MessageHandler>();
  /** By id, as JSON. Empty at start, so each start renews the alarms that Android drops on a force stop. */
  private readonly scheduledMessages = new Map<string, string>();
  private registration: { workspace: Workspace; unsubscribe(): void } | undefined;
  private lastOperation = Promise.resolve();
  private nextDelivery: Promise<void> | undefined;

  constructor(
    private readonly center: NotificationCenter,
    private readonly findWorkspace: WorkspaceFinder,
  ) {}

  async register(userId: string): Promise<void> {
    await this.runExclusively(async () => {
      const workspace = this.findWorkspace(userId);
      if (!workspace) return;
      const unsubscribe = workspace.database.subscribe((topics) => {
        if (WATCHED_TOPICS.some((topic) => topics.has(topic))) void this.deliverMessages();
      });
      this.registration = { workspace, unsubscribe };
      await this.center.configure();
    });
    await this.deliverMessages();
  }

  unregister(): Promise<void> {
    return this.runExclusively(async () => {
      if (!this.registration) return;
      const { database, getNow } = this.registration.workspace;
      this.registration.unsubscribe();
      this.registration = undefined;
      this.scheduledMessages.clear();
      await this.center.clearMessages();
      await deleteShownMessages(database, await listScheduledMessageIds(database, getNow()));
    });
  }

  deliverMessages(): Promise<void> {
    this.nextDelivery ??= this.runExclusively(async () => {
      this.nextDelivery = undefined;
      if (!this.registration) return;
      const { workspace } = this.registration;
      const isGranted = (await this.center.getPermission()) === 'granted';
      await showNewMessages(workspace, async (message) => {
        if (isGranted) await this.center.presentMessage(message);
        this.handlers.forEach((handler) => handler(message));
      });
      if (isGranted) await this.renewSchedule(workspace);
    });
    return this.nextDelivery;
  }

  onMessage(handler: MessageHandler): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  onOpen(handler: MessageHandler): () => void {
    return this.center.onOpen(handler);
  }

  getPermission(): Promise<PushPermission> {
    return this.center.getPermission();
  }

  async requestPermission(): Promise<void> {
    await this.center.requestPermission();
    await this.deliverMessages();
  }

  private async renewSchedule(workspace: Workspace): Promise<void> {
    const { database } = workspace;
    const earliestTime = new Date(workspace.getNow().getTime() + MIN_LEAD_TIME_MS);
    const reminders = await listNearestReminders(workspace, earliestTime);

    // A reminder whose time has passed is never cancelled, because Android can fire it late.
    const scheduledIds = await listScheduledMessageIds(database, earliestTime);
    const staleIds = scheduledIds.filter((id) => !reminders.some((reminder) => reminder.id === id));
    for (const id of staleIds) {
      await this.center.cancelMessage(id);
      this.scheduledMessages.delete(id);
    }
    await deleteShownMessages(database, staleIds);

    const changed = reminders.filter(
      (reminder) => this.scheduledMessages.get(reminder.id) !== JSON.stringify(reminder),
    );
    for (const reminder of changed) await this.center.scheduleMessage(reminder);
    await storeShownMessages(database, changed);
    changed.forEach((reminder) => this.scheduledMessages.set(reminder.id, JSON.stringify(reminder)));
  }

  /** Keeps a sign-out from interleaving with a delivery. The next delivery repeats the work of a failed one. */
  private runExclusively(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation
      .then(operation)
      .catch((error: unknown) => console.warn('Delivering notifications failed.', error));
    return this.lastOperation;
  }
}
