import type { TestProject } from 'vitest/node';
import { dropDatabase } from '../../dev/database.js';
import { createScratchDatabase } from './scratch-database.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database for the whole run. Each test file copies it, which is several times faster. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const databaseUrl = await createScratchDatabase();
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
