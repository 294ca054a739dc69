import { expect, it } from 'vitest';
import { createAction } from '../actions/factories.js';
import { createIncident } from '../incidents/factories.js';
import { createAdminClient } from '../support/organization.js';
import { configureModule, fetchAccount } from './factories.js';

it("resets the feed without a disabled module's records", async () => {
  const admin = await createAdminClient();
  await createIncident(admin);
  const { cursor } = await admin.pullChanges();

  await configureModule(admin, 'safety', { isEnabled: false }).expect(200);

  const page = await admin.pullChanges(cursor);
  expect(page.isReset).toBe(true);
  expect(page.records.incident).toBeUndefined();
});

it("removes a disabled module's permissions from the account", async () => {
  const admin = await createAdminClient();

  await configureModule(admin, 'safety', { isEnabled: false }).expect(200);

  expect((await fetchAccount(admin)).memberships[0]?.permissions).not.toContain('incident:write');
});

it("leaves a disabled module's overdue action out of the score", async () => {
  const admin = await createAdminClient();
  await createAction(admin, { module: 'safety', dueAt: '2020-01-01' });

  await configureModule(admin, 'safety', { isEnabled: false }).expect(200);

  expect((await admin.get('/dashboard')).body.score).toBe(100);
});

it('returns the records when the module is enabled again', async () => {
  const admin = await createAdminClient();
  const incident = await createIncident(admin);
  await configureModule(admin, 'safety', { isEnabled: false }).expect(200);
  const { cursor } = await admin.pullChanges();

  await configureModule(admin, 'safety', { isEnabled: true }).expect(200);

  expect((await admin.pullChanges(cursor)).records.incident).toEqual([incident]);
});

it("keeps a module's signature requirement while it is disabled", async () => {
  const admin = await createAdminClient();
  await configureModule(admin, 'hr', { requiresSignature: true }).expect(200);

  expect((await configureModule(admin, 'hr', { isEnabled: false })).body.signatureModules).toEqual(['hr']);
});

it('returns 422 for a signature requirement on a module without approvals', async () => {
  const response = await configureModule(await createAdminClient(), 'brand', { requiresSignature: true });

  expect(response.body.errors).toMatchObject([{ field: 'requiresSignature' }]);
});
