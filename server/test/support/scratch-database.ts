import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, DEV_DATABASE_URL, getDatabaseName, replaceDatabaseName } from '../../dev/database.js';
import { migrateDatabase } from '../../src/database/migrations.js';

/** Resolves to the URL of a new, migrated database: a copy of the one at `templateUrl`, if given. */
export async function createScratchDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, `baret_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl, templateUrl && getDatabaseName(templateUrl));
  if (!templateUrl) await migrateDatabase(databaseUrl);
  return databaseUrl;
}
