import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

/** Applies pending migrations from `migrations/` in the working directory, and resolves to their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
  const migrations = await runner({
    databaseUrl,
    dir: 'migrations',
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}
