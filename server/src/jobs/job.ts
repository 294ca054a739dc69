import type { Runtime } from '../runtime.js';

/** Ids only, so that the job table holds no personal data. The job reads the record's current state. */
export interface JobPayload {
  orgId: string;
  recordId: string;
}

/** Runs once per `enqueueJob`, after the commit. A thrown error retries it with exponential backoff. */
export interface QueuedJob {
  name: string;
  run(runtime: Runtime, payload: JobPayload): Promise<void>;
}

/** Runs on one instance per tick of `cronPattern`, in UTC. */
export interface ScheduledJob {
  name: string;
  cronPattern: string;
  run(runtime: Runtime): Promise<void>;
}
