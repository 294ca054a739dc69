import { ConflictError } from '../../../http/errors.js';
import type { ReadContext } from '../../../sync/context.js';
import { findPendingRequest } from './queries.js';

/** A pending request locks its person and its application, and with the application its offers. */
export async function requireNoPendingRequest(context: ReadContext, personOrApplicationId: string): Promise<void> {
  const request = await findPendingRequest(context, personOrApplicationId);
  if (request)
    throw new ConflictError('subject_locked', `The record is locked by pending approval request ${request.id}.`);
}
