import sql from 'sql-template-tag';
import type { Database } from './database';
import { isOneOf } from './replica';

/** `showAt` is null for a message that was shown at once. */
export async function storeShownMessages(
  database: Database,
  messages: { id: string; showAt: string | null }[],
): Promise<void> {
  if (messages.length === 0) return;
  await database.runTransaction((transaction) =>
    transaction.execute(sql`
      INSERT OR REPLACE INTO shown_messages (id, show_at) SELECT value ->> 'id', value ->> 'showAt' FROM json_each(${messages})`),
  );
}

/** The messages that the system will show after `now`. */
export async function listScheduledMessageIds(database: Database, now: Date): Promise<string[]> {
  const rows = await database.listRows<{ id: string }>(
    sql`SELECT id FROM shown_messages WHERE show_at > ${now.toISOString()}`,
  );
  return rows.map((row) => row.id);
}

export async function deleteShownMessages(database: Database, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await database.runTransaction((transaction) =>
    transaction.execute(sql`DELETE FROM shown_messages WHERE ${isOneOf(sql`id`, ids)}`),
  );
}
