import { randomUUID } from 'node:crypto';
import { SYSTEM_USER_ID } from '../../../access/members.js';
import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import type { Runtime } from '../../../runtime.js';
import type { WriteContext } from '../../../sync/context.js';
import { type Saved, saveRecord } from '../../../sync/records.js';
import { executeWrite } from '../../../sync/write-path.js';
import { normalizeEmail } from '../../../utils/text.js';
import type { NewUser } from '../../accounts/account/queries.js';
import { addMember } from '../members/service.js';
import { insertEmptyOrganization, organizationType, updateOrganization } from './queries.js';

/** Creates an organization with no name or profile, and resolves to its first admin. */
export async function createOrganization(runtime: Runtime, admin: NewUser): Promise<Schemas['Member']> {
  const orgId = randomUUID();
  await insertEmptyOrganization(runtime.database, orgId, runtime.clock.getNow());
  return executeWrite(runtime, { orgId, userId: SYSTEM_USER_ID }, (context) =>
    addMember(context, admin, { role: 'admin', unitScope: [] }),
  );
}

export async function saveOrganization(
  context: WriteContext,
  input: Schemas['OrganizationInput'],
): Promise<Saved<Schemas['Organization']>> {
  requirePermission(context.member, 'organization:write');
  const fields = { ...input, email: input.email && normalizeEmail(input.email) };
  return saveRecord(context, organizationType, context.member.orgId, input, (edit) =>
    updateOrganization(context, edit, fields),
  );
}
