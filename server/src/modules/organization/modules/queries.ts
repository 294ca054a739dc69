import sql from 'sql-template-tag';
import type { ModuleName } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';

export async function updateModules(
  { database, member }: WriteContext,
  modules: ModuleName[],
  signatureModules: ModuleName[],
): Promise<void> {
  await database.execute(sql`
    UPDATE organizations SET modules = ${modules}, signature_modules = ${signatureModules} WHERE id = ${member.orgId}`);
}
