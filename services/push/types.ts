import type { Workspace } from '@/services/session/workspace';
import type { Schemas } from '@/types/api';

/** `undetermined` means that the system will still show its prompt. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

/** What opening a notification needs. */
export type NotificationLink = Pick<Schemas['Notification'], 'id' | 'category' | 'linkType' | 'linkId'>;

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  orgId: string;
  /** Null for a summary of several notifications, which opens the inbox. */
  link: NotificationLink | null;
}

export interface ScheduledMessage extends PushMessage {
  showAt: string;
}

export type MessageHandler = (message: PushMessage) => void;

/** The workspace that syncs a user's notifications, or undefined unless they are signed in. */
export type WorkspaceFinder = (userId: string) => Workspace | undefined;

/** Delivers the notifications of all of a user's organizations, each once. Each `on` function returns its teardown. */
export interface PushGateway {
  register(userId: string): Promise<void>;
  /** Stops delivery, cancels every scheduled reminder, and clears the notification tray. */
  unregister(): Promise<void>;
  /** Delivers the synced notifications that are not delivered yet, and renews the reminder schedule. Never rejects. */
  deliverMessages(): Promise<void>;
  onMessage(handler: MessageHandler): () => void;
  /** Calls `handler` when the user taps a message, and for the tap that started the app. */
  onOpen(handler: MessageHandler): () => void;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
}

/** The operating system's notifications. Presenting or scheduling an id again replaces the earlier message. */
export interface NotificationCenter extends Pick<PushGateway, 'onOpen' | 'getPermission' | 'requestPermission'> {
  configure(): Promise<void>;
  presentMessage(message: PushMessage): Promise<void>;
  scheduleMessage(message: ScheduledMessage): Promise<void>;
  cancelMessage(id: string): Promise<void>;
  clearMessages(): Promise<void>;
}
