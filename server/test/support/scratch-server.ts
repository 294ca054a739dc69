import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { RequestHandler } from 'express';
import { createDatabaseIfMissing, DEV_DATABASE_URL, dropDatabase, replaceDatabaseName } from '../../dev/database.js';
import { createDevDependencies } from '../../dev/dependencies.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import type { Dependencies } from '../../src/runtime.js';
import { createServer, type Server } from '../../src/server.js';

export interface ScratchServer extends Server {
  fileStorageDirectory: string;
}

/** A server on a new database and file directory, both of which `close` deletes. Port 0 takes a free port. */
export async function createScratchServer(
  overrides: Partial<Dependencies>,
  port = 0,
  middleware: RequestHandler[] = [],
): Promise<ScratchServer> {
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, `baret_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const fileStorageDirectory = await mkdtemp(path.join(tmpdir(), 'baret-files-'));

  const dependencies = createDevDependencies({ databaseUrl, host: '127.0.0.1', port, fileStorageDirectory });
  const server = createServer({ ...dependencies, ...overrides }, middleware);
  return {
    ...server,
    fileStorageDirectory,
    async close() {
      await server.close();
      await dropDatabase(databaseUrl);
      await rm(fileStorageDirectory, { recursive: true });
    },
  };
}
