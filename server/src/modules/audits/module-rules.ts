import type { Schemas } from '../../api.js';
import { ValidationError } from '../../http/errors.js';

/** Throws 422 on request field `field` if `record` exists and belongs to another module. */
export function requireSameModule(
  field: string,
  module: Schemas['AuditModule'],
  record: { id: string; module: Schemas['AuditModule'] } | undefined,
): void {
  if (!record || record.module === module) return;
  const message = `record ${record.id} has module ${record.module}; expected ${module}`;
  throw new ValidationError({ field, code: 'invalid', message });
}
