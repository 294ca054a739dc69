import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { RequestHandler } from 'express';
import { dropDatabase } from '../../dev/database.js';
import { createDevDependencies } from '../../dev/dependencies.js';
import type { Dependencies } from '../../src/runtime.js';
import { createServer, type Server } from '../../src/server.js';
import { createScratchDatabase } from './scratch-database.js';

interface ScratchServerOptions {
  /** By default a free port. */
  port?: number;
  middleware?: RequestHandler[];
  templateDatabaseUrl?: string;
}

export interface ScratchServer extends Server {
  fileStorageDirectory: string;
}

/** A server on a new database and file directory, both of which `close` deletes. */
export async function createScratchServer(
  overrides: Partial<Dependencies>,
  { port = 0, middleware, templateDatabaseUrl }: ScratchServerOptions = {},
): Promise<ScratchServer> {
  const databaseUrl = await createScratchDatabase(templateDatabaseUrl);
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
