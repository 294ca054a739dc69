import { parseArgs } from 'node:util';
import { listMembersOfUser, SYSTEM_USER_ID } from '../access/members.js';
import { findUserWithAccess } from '../modules/accounts/account/queries.js';
import { grantOrphanedNotes } from '../modules/health/medical-access/service.js';
import { createProductionDependencies } from '../production-dependencies.js';
import { closeRuntime, createRuntime } from '../runtime.js';
import { executeWrite } from '../sync/write-path.js';
import { normalizeEmail } from '../utils/text.js';

const { email, organization } = parseArgs({
  options: { email: { type: 'string' }, organization: { type: 'string' } },
}).values;
if (!email) {
  console.error('Usage: npm run grant-medical-notes -- --email ADDRESS --organization ID');
  process.exit(2);
}

const runtime = createRuntime(createProductionDependencies());
try {
  const user = await findUserWithAccess(runtime.database, normalizeEmail(email));
  const memberships = (user ? await listMembersOfUser(runtime, user.id) : []).filter(
    ({ role }) => role === 'physician',
  );
  const physician = memberships.find(({ orgId }) => orgId === organization);
  if (physician) {
    const noteCount = await executeWrite(runtime, { orgId: physician.orgId, userId: SYSTEM_USER_ID }, (context) =>
      grantOrphanedNotes(context, physician.userId),
    );
    console.log(`Medical notes granted to ${physician.email}: ${noteCount}.`);
  } else if (memberships.length > 0) {
    console.error(`--organization must be the id of an organization in which ${email} is an active physician:`);
    for (const { orgId, orgName } of memberships) console.error(`  ${orgId}  ${orgName ?? ''}`);
    process.exitCode = 2;
  } else {
    console.error(`${email} is not an active physician in any organization.`);
    process.exitCode = 2;
  }
} finally {
  await closeRuntime(runtime);
}
