import type { Pool } from 'pg';
import sql from 'sql-template-tag';
import { createDatabase, type Database } from './database.js';

// JIT compilation of a statement with many visibility subqueries takes longer than running it.
const BEGIN_STATEMENTS = {
  write: `BEGIN; SET LOCAL lock_timeout = '3s'; SET LOCAL jit = off`,
  snapshot: 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY; SET LOCAL jit = off',
};

export async function runTransaction<Result>(
  pool: Pool,
  mode: keyof typeof BEGIN_STATEMENTS,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query(BEGIN_STATEMENTS[mode]);
    const result = await callback(createDatabase(client));
    const { command } = await client.query('COMMIT');
    // PostgreSQL answers COMMIT with ROLLBACK, and no error, when the callback swallowed a failed statement.
    if (command !== 'COMMIT') throw new Error(`COMMIT ended as ${command}.`);
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

export async function pingDatabase(database: Database): Promise<void> {
  await database.execute(sql`SELECT 1`);
}

export async function listAppliedMigrations(database: Database): Promise<string[]> {
  const { hasTable } = await database.getRow<{ hasTable: boolean }>(
    sql`SELECT to_regclass('migrations') IS NOT NULL AS "hasTable"`,
  );
  const rows = hasTable ? await database.listRows<{ name: string }>(sql`SELECT name FROM migrations`) : [];
  return rows.map((row) => row.name);
}
