import { parseArgs } from 'node:util';
import { API_SPECIFICATION } from '../http/specification.js';
import { sendInvitationMail } from '../modules/organization/members/invitation-mail.js';
import { createOrganization } from '../modules/organization/profile/service.js';
import { createProductionDependencies } from '../production-dependencies.js';
import { closeRuntime, createRuntime } from '../runtime.js';

const EMAIL_PATTERN = new RegExp(API_SPECIFICATION.components.schemas.Email.pattern);

const { email, name, language } = parseArgs({
  options: { email: { type: 'string' }, name: { type: 'string' }, language: { type: 'string', default: 'tr' } },
}).values;
if (!email || !EMAIL_PATTERN.test(email) || (language !== 'tr' && language !== 'en')) {
  console.error('Usage: npm run invite-admin -- --email ADDRESS [--name NAME] [--language tr|en]');
  process.exit(2);
}

const runtime = createRuntime(createProductionDependencies());
try {
  const admin = await createOrganization(runtime, { email, name: name ?? email.replace(/@.*/, ''), language });
  console.log(`Created organization ${admin.orgId}. ${email} can now sign in with a one-time code.`);
  await sendInvitationMail(runtime, { orgId: admin.orgId, recordId: admin.id });
  console.log('Mailed the invitation.');
} finally {
  await closeRuntime(runtime);
}
