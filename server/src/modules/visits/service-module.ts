import type { Schemas } from '../../api.js';
import { ValidationError } from '../../http/errors.js';

/** A contract or visit follows its module's permissions, so it never moves to the other module. */
export function requireSameModule(module: Schemas['ServiceModule'], existing: { module: string } | undefined): void {
  if (!existing || existing.module === module) return;
  throw new ValidationError({ field: 'module', code: 'invalid', message: `must be ${existing.module}` });
}
