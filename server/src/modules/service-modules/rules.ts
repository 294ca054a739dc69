import type { Schemas } from '../../api.js';
import { ValidationError } from '../../http/errors.js';

/** Throws 422 on request field `field` if `record` exists and does not belong to `module`. */
export function requireSameModule(
  module: Schemas['ServiceModule'],
  record: { module: unknown } | undefined,
  field = 'module',
): void {
  if (!record || record.module === module) return;
  const message = `the record has module ${String(record.module)}; the request has ${module}`;
  throw new ValidationError({ field, code: 'invalid', message });
}
