import sql from 'sql-template-tag';
import type { Database, Reader, Transaction } from './database';

/** The last response to a GET whose result the server calculates, kept for offline use. */
export interface StoredResponse<Body> {
  body: Body;
  fetchedAt: string;
}

export async function findResponse<Body>(reader: Reader, path: string): Promise<StoredResponse<Body> | null> {
  const [row] = await reader.listRows<StoredResponse<string>>(
    sql`SELECT body, fetched_at AS fetchedAt FROM responses WHERE path = ${path}`,
  );
  return row ? { body: JSON.parse(row.body), fetchedAt: row.fetchedAt } : null;
}

export function storeResponse(database: Database, path: string, body: unknown, now: Date): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(sql`
      INSERT OR REPLACE INTO responses (path, body, fetched_at) VALUES (${path}, ${JSON.stringify(body)}, ${now.toISOString()})`);
    transaction.markChanged(path);
  });
}

export async function deleteResponses(transaction: Transaction, pathPrefix: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM responses WHERE instr(path, ${pathPrefix}) = 1`);
  transaction.markChanged('responses');
}
