import type { Member } from '../access/members.js';
import type { Database } from '../database/database.js';
import type { Registry } from '../modules/manifest.js';
import type { PendingNotificationRequest } from '../modules/notifications/service.js';
import type { AuditEvent } from './audit.js';

export interface ReadContext {
  database: Database;
  registry: Registry;
  member: Member;
  now: Date;
}

/** A transaction that holds the organization's lock. */
export interface WriteContext extends ReadContext {
  deviceId: string | null;
  /** Stored with the transaction. Append through `addAuditEvent`. */
  auditEvents: AuditEvent[];
  /** Stored with the transaction. Append through `notifyMembers`. */
  notificationRequests: PendingNotificationRequest[];
  /** Users whose access this write changes. Their sockets are re-authorized after the commit. */
  accessChangedUserIds: string[];
}
