import querystring from 'node:querystring';
import type { Request, RequestHandler, Response } from 'express';
import type { ApiRecord } from '../api.js';
import { type ClientWrite, executeClientWrite } from '../sync/client-writes.js';
import type { ReadContext, WriteContext } from '../sync/context.js';
import { executeGroupedSave } from '../sync/group-commit.js';
import { findRecord } from '../sync/queries.js';
import type { RecordType } from '../sync/record-type.js';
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

function getWriter(request: Request, response: Response): Omit<ClientWrite, 'apply'> {
  const { orgId, userId } = response.locals.member;
  return { orgId, userId, deviceId: request.get('Device-Id'), idempotencyKey: request.get('Idempotency-Key') };
}

function sendResult(response: Response, result: unknown): void {
  if (result === undefined) response.status(204).end();
  else response.json(result);
}

/**
 * Runs `apply` on the write path and sends its result, or 204 if it has none.
 * For a repeated Idempotency-Key it runs `readReplayResult` instead.
 */
export async function respondToWrite<Result>(
  request: Request,
  response: Response,
  apply: (context: WriteContext) => Promise<Result>,
  readReplayResult?: (context: ReadContext) => Promise<Result | undefined>,
): Promise<void> {
  const write = { ...getWriter(request, response), apply, readReplayResult };
  sendResult(response, await executeClientWrite(response.locals.runtime, write));
}

/** The handler of a PUT, DELETE or command whose `:id` is a record of `type`. The validator has checked the body. */
export function handleRecordWrite<Entity extends ApiRecord, Input>(
  type: RecordType<Entity>,
  apply: (context: WriteContext, id: string, input: Input) => Promise<Entity | void>,
): RequestHandler<{ id: string }> {
  return async (request, response) => {
    const { runtime } = response.locals;
    const { id } = request.params;
    const write: ClientWrite = {
      ...getWriter(request, response),
      apply: (context) => apply(context, id, request.body),
      readReplayResult: (context) => findRecord(context, type, id),
    };
    const canGroup = request.method === 'PUT' && type.hasIndependentSaves;
    const result = canGroup ? executeGroupedSave(runtime, type.name, id, write) : executeClientWrite(runtime, write);
    sendResult(response, await result);
  };
}
