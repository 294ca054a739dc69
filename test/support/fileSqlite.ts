import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import type { SqliteConnection } from '@/services/device/types';

interface FileSqlite extends SqliteConnection {
  /** Holds the database file and its write-ahead log. */
  directory: string;
  deleteDatabase(): void;
}

/** Native SQLite on a temporary file. Like expo-sqlite, it prepares a statement on every call. */
export function openFileSqlite(): FileSqlite {
  const directory = mkdtempSync(path.join(tmpdir(), 'baret-phone-'));
  const database = new DatabaseSync(path.join(directory, 'phone.db'));
  // expo-sqlite is compiled with SQLITE_TEMP_STORE=2.
  database.exec('PRAGMA temp_store = MEMORY');
  return {
    directory,
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, parameters) => ({ changes: Number(database.prepare(source).run(...parameters).changes) }),
    getAllAsync: async (source, parameters) => database.prepare(source).all(...parameters),
    deleteDatabase() {
      database.close();
      rmSync(directory, { recursive: true });
    },
  };
}
