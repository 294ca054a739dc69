import { requirePermission } from '../../access/permissions.js';
import type { Schemas } from '../../api.js';
import { ValidationError } from '../../http/errors.js';
import type { ReadContext } from '../../sync/context.js';
import type { RecordType } from '../../sync/record-type.js';
import { findRecordModule } from './queries.js';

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

/** Requires `permission` in the module of record `id`. Passes if there is no such record. */
export async function requireRecordPermission(
  context: ReadContext,
  type: RecordType,
  id: string,
  permission: 'Action:readOwn' | `${'Action' | 'Audit' | 'Checklist' | 'Contract' | 'Visit'}:write`,
): Promise<void> {
  const module = await findRecordModule(context, type, id);
  if (module) requirePermission(context.member, `${module}${permission}`);
}
