import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: ['test/support/template-database.ts'],
    setupFiles: ['test/support/setup.ts'],
    // Each file has its own database and server, so a worker can reuse its loaded modules.
    isolate: false,
    // Bounded by PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
