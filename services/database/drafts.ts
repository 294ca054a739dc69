import sql from 'sql-template-tag';
import type { Database, Reader } from './database';

/** The unsaved input of a form. */
export interface Draft {
  key: string;
  /** Fixed when the form first opens, so that saving a restored draft twice cannot create two records. */
  recordId: string;
  /** The record's version when the edit began. */
  baseVersion?: number;
  values: Record<string, unknown>;
  savedAt: string;
}

export async function listDrafts(reader: Reader, orgId: string): Promise<Draft[]> {
  const rows = await reader.listRows<{ draft: string }>(sql`
    SELECT draft FROM drafts WHERE org_id = ${orgId} ORDER BY draft ->> 'savedAt' DESC`);
  return rows.map((row) => JSON.parse(row.draft));
}

export function saveDraft(database: Database, orgId: string, draft: Draft): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(
      sql`INSERT OR REPLACE INTO drafts (org_id, key, draft) VALUES (${orgId}, ${draft.key}, ${draft})`,
    );
    transaction.markChanged('drafts');
  });
}

export function deleteDraft(database: Database, orgId: string, key: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(sql`DELETE FROM drafts WHERE org_id = ${orgId} AND key = ${key}`);
    transaction.markChanged('drafts');
  });
}
