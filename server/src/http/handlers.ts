import querystring from 'node:querystring';
import type { Request, RequestHandler, Response } from 'express';
import type { ApiRecord } from '../api.js';
import type { ReadContext, WriteContext } from '../sync/context.js';
import { findRecord } from '../sync/queries.js';
import type { RecordType } from '../sync/record-type.js';
import { executeWrite } from '../sync/write-path.js';
import { claimIdempotencyKey } from '../sync/write-queries.js';
import { ValidationError } from './errors.js';

export function getReadContext(response: Response): ReadContext {
  const { runtime, member } = response.locals;
  return { database: runtime.database, registry: runtime.registry, member, now: runtime.clock.getNow() };
}

/** The `file` field of a multipart request. */
export function getUploadedFile(request: Request): { name: string; bytes: Buffer } {
  const file = Array.isArray(request.files) ? request.files[0] : undefined;
  if (!file) throw new ValidationError({ field: 'file', code: 'required', message: 'must be a file part' });
  // React Native percent-encodes the name. PostgreSQL cannot store a decoded NUL.
  return { name: querystring.unescape(file.originalname).replaceAll('\0', ''), bytes: file.buffer };
}

/**
 * Runs `write` on the write path and sends its result, or 204 if it has none.
 * For a repeated Idempotency-Key it runs `readReplayResult` instead.
 */
export async function respondToWrite<Result>(
  request: Request,
  response: Response,
  write: (context: WriteContext) => Promise<Result>,
  readReplayResult?: (context: ReadContext) => Promise<Result | undefined>,
): Promise<void> {
  const { runtime, member } = response.locals;
  const idempotencyKey = request.get('Idempotency-Key');
  const actor = { orgId: member.orgId, userId: member.userId, deviceId: request.get('Device-Id') };

  const result = await executeWrite(runtime, actor, async (context) => {
    const isReplay = idempotencyKey !== undefined && !(await claimIdempotencyKey(context, idempotencyKey));
    return isReplay ? readReplayResult?.(context) : write(context);
  });

  if (result === undefined) response.status(204).end();
  else response.json(result);
}

/** The handler of a PUT, DELETE or command whose `:id` is a record of `type`. The validator has checked the body. */
export function handleRecordWrite<Entity extends ApiRecord, Input>(
  type: RecordType<Entity>,
  write: (context: WriteContext, id: string, input: Input) => Promise<Entity | void>,
): RequestHandler<{ id: string }> {
  return (request, response) =>
    respondToWrite(
      request,
      response,
      (context) => write(context, request.params.id, request.body),
      (context) => findRecord(context, type, request.params.id),
    );
}
