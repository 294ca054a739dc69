import { requirePermission } from '../../../access/permissions.js';
import type { ModuleName, Schemas } from '../../../api.js';
import { ValidationError } from '../../../http/errors.js';
import type { WriteContext } from '../../../sync/context.js';
import { applyCommand, getRecord } from '../../../sync/records.js';
import { prepareApprovalsDisabling } from '../../approvals/requests/service.js';
import { organizationType } from '../profile/queries.js';
import { updateModules } from './queries.js';

const SIGNABLE_MODULES: ModuleName[] = ['safety', 'hr', 'approvals'];

function applySetting(modules: ModuleName[], module: ModuleName, isIncluded: boolean | undefined): ModuleName[] {
  if (isIncluded === undefined || isIncluded === modules.includes(module)) return modules;
  return isIncluded ? [...modules, module] : modules.filter((name) => name !== module);
}

/** The feed's cursor covers the enabled modules, so every replica is rebuilt after a module is switched. */
export async function configureModule(
  context: WriteContext,
  module: ModuleName,
  { isEnabled, requiresSignature }: Schemas['ModuleSettings'],
): Promise<Schemas['Organization']> {
  requirePermission(context.member, 'module:write');
  if (requiresSignature && !SIGNABLE_MODULES.includes(module)) {
    const message = `module ${module} has no approvals to sign`;
    throw new ValidationError({ field: 'requiresSignature', code: 'invalid', message });
  }
  if (module === 'approvals' && isEnabled === false) await prepareApprovalsDisabling(context);

  const organization = await getRecord(context, organizationType, context.member.orgId);
  const modules = applySetting(organization.modules, module, isEnabled);
  const signatureModules = applySetting(organization.signatureModules, module, requiresSignature);
  return applyCommand(context, organizationType, organization, 'configureModule', () =>
    updateModules(context, modules, signatureModules),
  );
}
