import sql, { type Sql } from 'sql-template-tag';
import type { SqliteConnection, SqliteValue } from '@/services/device/types';
import { migrateDatabase } from './migrations';

export interface Reader {
  listRows<Row>(statement: Sql): Promise<Row[]>;
}

export interface Transaction extends Reader {
  /** Resolves to the changed row count. */
  execute(statement: Sql): Promise<number>;
  /** Names a record type or table whose readers must query again after the commit. */
  markChanged(topic: string): void;
}

export interface Database extends Reader {
  runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (topics: ReadonlySet<string>) => void): () => void;
}

async function configureConnection(connection: SqliteConnection): Promise<void> {
  // FULL makes a commit survive power loss. secure_delete overwrites removed personal data.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;');
  // 16 MB and 32 MB. One feed page changes more than the defaults, a 2 MB cache and a 4 MB log, can hold.
  await connection.execAsync('PRAGMA cache_size = -16000; PRAGMA wal_autocheckpoint = 8000;');
}

function toSqliteValue(value: unknown): SqliteValue {
  if (typeof value === 'string' || typeof value === 'number') return value;
  if (typeof value === 'boolean') return Number(value);
  return value === null || value === undefined ? null : JSON.stringify(value);
}

/** Arrays and objects in a statement are bound as JSON text, and booleans as 0 or 1. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  await configureConnection(connection);
  await migrateDatabase(connection);
  const listeners = new Set<(topics: ReadonlySet<string>) => void>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  // On one connection, transactions cannot overlap, and a read inside another's transaction would see partial state.
  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  function listRows<Row>(statement: Sql): Promise<Row[]> {
    return connection.getAllAsync<Row>(statement.sql, statement.values.map(toSqliteValue));
  }

  async function runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const topics = new Set<string>();
    let result: Result;
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      result = await callback({
        listRows,
        execute: async (statement) =>
          (await connection.runAsync(statement.sql, statement.values.map(toSqliteValue))).changes,
        markChanged: (topic) => topics.add(topic),
      });
      await connection.execAsync('COMMIT');
    } catch (error) {
      // On a full disk SQLite has already rolled back, and ROLLBACK's own error would hide the cause.
      await connection.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
    if (topics.size > 0) listeners.forEach((listener) => listener(topics));
    return result;
  }

  return {
    listRows: (statement) => runExclusively(() => listRows(statement)),
    runTransaction: (callback) => runExclusively(() => runTransaction(callback)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Until this checkpoint, `secure_delete` leaves a deleted row in the database file and in earlier log frames. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  await database.listRows(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
