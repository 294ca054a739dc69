import type { Response } from 'express';
import { runTransaction } from '../database/queries.js';
import type { ReadContext } from '../sync/context.js';
import { getReadContext } from './handlers.js';

/** Runs an aggregating `read` on one snapshot and without JIT compilation, and sends its result. */
export async function respondFromSnapshot(
  response: Response,
  read: (context: ReadContext) => Promise<object>,
): Promise<void> {
  const context = getReadContext(response);
  const { pool } = response.locals.runtime;
  response.json(await runTransaction(pool, 'snapshot', (database) => read({ ...context, database })));
}
