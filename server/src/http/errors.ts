import type { ErrorCode, Schemas } from '../api.js';

/** A refusal that is sent to the client. The codes are the ErrorCode enumeration of the OpenAPI file. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code: ErrorCode, message: string) {
    super(401, code, message);
  }
}

/** The member's role does not permit the operation. */
export class ForbiddenError extends ApiError {
  constructor(code: ErrorCode, message: string) {
    super(403, code, message);
  }
}

/** The resource does not exist, or is outside the member's scope. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string) {
    super(404, 'not_found', `No ${resourceName} with id ${id} is accessible.`);
  }
}

/** The record's state does not admit the operation. */
export class ConflictError extends ApiError {
  constructor(code: ErrorCode, message: string) {
    super(409, code, message);
  }
}

export class ValidationError extends ApiError {
  readonly fieldErrors: Schemas['FieldError'][];

  constructor(...fieldErrors: Schemas['FieldError'][]) {
    super(422, 'validation_failed', fieldErrors.map(({ field, message }) => `${field}: ${message}`).join('; '));
    this.fieldErrors = fieldErrors;
  }
}

/** The same request can succeed after `retryAfterSeconds`. */
export class RetryableError extends ApiError {
  constructor(
    status: 429 | 503 | 507,
    code: ErrorCode,
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super(status, code, message);
  }
}
