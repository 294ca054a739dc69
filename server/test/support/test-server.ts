import { runOnce } from 'graphile-worker';
import { createRunnerOptions } from '../../src/jobs/runner.js';
import { createLogger } from '../../src/logger.js';
import type { Runtime } from '../../src/runtime.js';
import { FakeClock, FakeMailer } from './fakes.js';
import { createScratchServer, type ScratchServer } from './scratch-server.js';

export const clock = new FakeClock();
export const mailer = new FakeMailer();
/** The log of the current test. */
export const logLines: string[] = [];

let current: (ScratchServer & { url: string }) | undefined;

export async function startTestServer(templateDatabaseUrl: string): Promise<void> {
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const server = await createScratchServer({ clock, mailer, logger }, { templateDatabaseUrl });
  current = { ...server, url: `http://127.0.0.1:${await server.listen()}` };
}

/** The server of the current test file. */
export function getTestServer(): ScratchServer & { url: string } {
  if (!current) throw new Error('The test server is not started.');
  return current;
}

export function getRuntime(): Runtime {
  return getTestServer().runtime;
}

/** Runs every queued job that is due. */
export function runQueuedJobs(): Promise<void> {
  return runOnce(createRunnerOptions(getRuntime()));
}

export function runScheduledJob(name: string, runtime: Runtime = getRuntime()): Promise<void> {
  const job = runtime.registry.scheduledJobs.find((candidate) => candidate.name === name);
  if (!job) throw new Error(`No scheduled job is named ${name}.`);
  return job.run(runtime);
}
