import { Logger, parseCronItems, run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Runtime } from '../runtime.js';
import type { JobPayload } from './job.js';

const JOB_CONCURRENCY = 4;

function isJobPayload(payload: unknown): payload is JobPayload {
  return typeof payload === 'object' && payload !== null && 'orgId' in payload && 'recordId' in payload;
}

export function createRunnerOptions(runtime: Runtime): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of runtime.registry.scheduledJobs) taskList[job.name] = () => job.run(runtime);
  for (const job of runtime.registry.queuedJobs) {
    taskList[job.name] = (payload) => {
      if (!isJobPayload(payload)) throw new Error(`The payload of job ${job.name} lacks orgId or recordId.`);
      return job.run(runtime, payload);
    };
  }
  // The library's own message repeats the error's text, which can name a mail recipient.
  const logger = new Logger(() => (level, _message, metadata) => {
    if (String(level) === 'error') runtime.logger.error({ error: metadata?.error }, 'Job failed');
  });
  return { pgPool: runtime.pool, taskList, logger, noHandleSignals: true };
}

export function startJobRunner(runtime: Runtime): Promise<Runner> {
  // The next tick repeats the work of a failed one.
  const cronItems = runtime.registry.scheduledJobs.map((job) => ({
    task: job.name,
    match: job.cronPattern,
    options: { maxAttempts: 1 },
  }));
  return run({
    ...createRunnerOptions(runtime),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
