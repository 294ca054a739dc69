import type { ErrorCode } from '../api.js';
import { ValidationError } from '../http/errors.js';

/** Requires that `dueDate`, the value of request field `field`, is absent or not before `startDate`. */
export function requireDateOrder(
  field: string,
  startDate: string,
  dueDate: string | null | undefined,
  code: ErrorCode = 'invalid',
): void {
  if (dueDate && dueDate < startDate) {
    throw new ValidationError({ field, code, message: `${dueDate} is before ${startDate}` });
  }
}
