import { setTimeout } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createDatabase, createPool, type Database } from './database/database.js';
import type { Clock } from './gateways/clock.js';
import type { FileStorage } from './gateways/file-storage.js';
import type { Mailer } from './gateways/mailer.js';
import type { TransportGateway } from './gateways/transport.js';
import type { Registry } from './modules/manifest.js';
import { REGISTRY } from './modules/registry.js';
import type { Settings } from './settings.js';
import type { SaveQueue } from './sync/group-commit.js';
import { createRealtime, type Realtime } from './sync/realtime.js';

const POOL_CLOSE_TIMEOUT_MS = 3000;

/** What an entry point hands in. */
export interface Dependencies {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  fileStorage: FileStorage;
  transportGateway: TransportGateway;
}

/** The dependencies and open connections that requests, jobs and commands share. */
export interface Runtime extends Dependencies {
  pool: Pool;
  database: Database;
  registry: Registry;
  realtime: Realtime;
  saveQueues: Map<string, SaveQueue>;
}

export function createRuntime(dependencies: Dependencies): Runtime {
  const pool = createPool(dependencies.settings.databaseUrl, dependencies.logger);
  const realtime = createRealtime(pool, dependencies.logger);
  return { ...dependencies, pool, database: createDatabase(pool), registry: REGISTRY, realtime, saveQueues: new Map() };
}

export async function closeRuntime(runtime: Runtime): Promise<void> {
  await runtime.realtime.close();
  // The socket adapter never releases a connection that it was still opening, and the pool would wait for it.
  await Promise.race([runtime.pool.end(), setTimeout(POOL_CLOSE_TIMEOUT_MS, undefined, { ref: false })]);
}
