import { STATUS_CODES } from 'node:http';
import type { NextFunction, Request, Response } from 'express';
import { error as validatorErrors } from 'express-openapi-validator';
import pg from 'pg';
import type { Schemas } from '../api.js';
import { ApiError, ConflictError, RetryableError, ValidationError } from './errors.js';

const MAX_FIELD_ERROR_COUNT = 50;
const SIZE_LIMIT_MESSAGE = 'The request exceeds a limit: 1 MB for a JSON body, 25 MB for a file.';
const CONNECTION_ERROR_PATTERN =
  /ECONNREFUSED|ECONNRESET|Connection terminated|timeout exceeded when trying to connect|not queryable/;

type SchemaViolation = InstanceType<typeof validatorErrors.BadRequest>['errors'][number];

function convertSchemaViolations(violations: SchemaViolation[]): ApiError {
  // One invalid field makes ajv report all its siblings as unevaluated.
  const specific = violations.filter(({ errorCode }) => !errorCode?.startsWith('unevaluatedProperties'));
  const fieldErrors = (specific.length > 0 ? specific : violations)
    .slice(0, MAX_FIELD_ERROR_COUNT)
    .map(({ path, errorCode, message }): Schemas['FieldError'] => ({
      field: path.split('/').slice(2).join('.') || 'body',
      code: errorCode?.startsWith('required') ? 'required' : 'invalid',
      message,
    }));
  return new ValidationError(...fieldErrors);
}

/** Classifies by SQLSTATE. The database's own message is withheld because it repeats row values. */
function convertDatabaseError({ code = '', constraint, column, message }: pg.DatabaseError): ApiError | undefined {
  const field = column ?? 'body';
  if (code === '23505') return new ConflictError('duplicate', `The values violate unique constraint ${constraint}.`);
  if (code === '23503' && message.startsWith('update or delete')) {
    return new ConflictError('record_in_use', `Another record refers to this one through ${constraint}.`);
  }
  if (code === '23503') {
    return new ValidationError({ field, code: 'unknown_reference', message: `violates foreign key ${constraint}` });
  }
  if (code === '23514') return new ValidationError({ field, code: 'invalid', message: `violates ${constraint}` });
  if (code.startsWith('22')) {
    return new ValidationError({
      field,
      code: 'invalid',
      message: `holds a value that cannot be stored (SQLSTATE ${code})`,
    });
  }
  // Raised by the trigger refuse_anonymized_person.
  if (code === 'BA001') return new ConflictError('record_anonymized', 'The record refers to an anonymized person.');
  if (code === '53100') return new RetryableError(507, 'storage_full', 'The database disk is full.', 60);
  if (/^(55P03|40|53|57|08)/.test(code)) {
    return new RetryableError(503, 'server_busy', `The database is busy or restarting (SQLSTATE ${code}).`, 2);
  }
  return undefined;
}

function convertError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof validatorErrors.BadRequest) return convertSchemaViolations(error.errors);
  if (error instanceof pg.DatabaseError) return convertDatabaseError(error);
  if (!(error instanceof Error)) return undefined;

  const code = 'code' in error ? error.code : '';
  if (code === 'ENOSPC' || code === 'EDQUOT')
    return new RetryableError(507, 'storage_full', 'The file storage is full.', 60);
  if (CONNECTION_ERROR_PATTERN.test(`${code} ${error.message}`)) {
    return new RetryableError(503, 'server_busy', 'The database is unreachable.', 2);
  }

  // Errors of the body parser, the router and the validator carry an HTTP status.
  const status = 'status' in error && typeof error.status === 'number' ? error.status : 500;
  if (status === 404) return new ApiError(404, 'not_found', 'No route matches the request path.');
  if (status === 413) return new ApiError(413, 'too_large', SIZE_LIMIT_MESSAGE);
  return status < 500 ? new ApiError(status, 'bad_request', error.message) : undefined;
}

export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  const apiError =
    convertError(error) ?? new ApiError(500, 'internal_error', 'The server failed to handle the request.');
  if (apiError.status >= 500) request.log.error({ error }, 'Request failed');
  if (response.headersSent) return next(error);

  if (apiError instanceof RetryableError) response.set('Retry-After', String(apiError.retryAfterSeconds));
  const problem: Schemas['Problem'] = {
    status: apiError.status,
    code: apiError.code,
    title: STATUS_CODES[apiError.status] ?? 'Error',
    detail: apiError.message,
    errors: apiError instanceof ValidationError ? apiError.fieldErrors : undefined,
  };
  response.status(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}
