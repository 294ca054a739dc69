import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { SYSTEM_USER_ID } from '../../src/access/members.js';
import type { Schemas } from '../../src/api.js';
import type { NewUser } from '../../src/modules/accounts/account/queries.js';
import { createSession } from '../../src/modules/accounts/sessions/service.js';
import { addMember } from '../../src/modules/organization/members/service.js';
import { createOrganization } from '../../src/modules/organization/profile/service.js';
import type { Runtime } from '../../src/runtime.js';
import { executeWrite } from '../../src/sync/write-path.js';

export interface TestAccount {
  orgId: string;
  userId: string;
  email: string;
  name: string;
  token: string;
}

export type TestAccountOptions = Partial<Schemas['MemberFields'] & NewUser & { orgId: string }>;

/** Creates an active, signed-in member of `options.orgId`, or the admin of a new, empty organization. */
export async function createTestAccount(runtime: Runtime, options: TestAccountOptions = {}): Promise<TestAccount> {
  const { orgId, role = 'admin', unitScope = [], firmId } = options;
  const { email = `${role}-${randomUUID()}@example.com`, name = `Test ${role}`, language = 'en' } = options;
  const user = { email, name, language };
  const member = orgId
    ? await executeWrite(runtime, { orgId, userId: SYSTEM_USER_ID }, (context) =>
        addMember(context, user, { role, unitScope, firmId }),
      )
    : await createOrganization(runtime, user);

  const token = await createSession(runtime, member.id, 'password', null);
  // The distant last_used_at prevents any extension, so the token stays valid wherever a test moves the clock.
  await runtime.database.execute(sql`
    WITH activated AS (UPDATE memberships SET status = 'active' WHERE org_id = ${member.orgId} AND id = ${member.id})
    UPDATE sessions SET last_used_at = '2100-01-01', expires_at = '2100-01-01' WHERE user_id = ${member.id}`);
  return { orgId: member.orgId, userId: member.id, email, name, token };
}
