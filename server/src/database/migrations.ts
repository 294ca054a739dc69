import { Logger, runMigrations } from 'graphile-worker';
import { readdir } from 'node:fs/promises';
import type { Database } from './database.js';
import { listAppliedMigrations } from './queries.js';

const MIGRATION_DIRECTORY = 'migrations';

export async function listPendingMigrations(database: Database): Promise<string[]> {
  const appliedNames = await listAppliedMigrations(database);
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  return fileNames.filter(
    (fileName) => fileName.endsWith('.sql') && !appliedNames.includes(fileName.replace('.sql', '')),
  );
}

/** Applies pending migrations from `migrations/` in the working directory, and resolves to their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
  // Loaded here, because a running server would only spend memory on it.
  const { runner } = await import('node-pg-migrate');
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}
