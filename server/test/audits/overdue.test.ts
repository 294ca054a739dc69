import { beforeEach, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { configureModule } from '../organization/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import { AUDIT_FIELDS, createAudit, createChecklist } from './factories.js';

const OVERDUE_DATES = { date: '2026-12-01', nextDueAt: '2027-01-09' };

async function fetchOverdueAudits(client: TestClient): Promise<Schemas['ComplianceCount']> {
  return (await client.get('/dashboard').expect(200)).body.overdueAudits;
}

// 00:30 on 10 January in Istanbul.
beforeEach(() => clock.setNow('2027-01-09T21:30:00Z'));

it("counts an audit that was due yesterday in the organization's time zone", async () => {
  const admin = await createAdminClient();

  const audit = await createAudit(admin, OVERDUE_DATES);

  expect(await fetchOverdueAudits(admin)).toEqual({ count: 1, ids: [audit.id] });
});

it('does not count an audit that is due today', async () => {
  const admin = await createAdminClient();

  await createAudit(admin, { nextDueAt: '2027-01-10' });

  expect((await fetchOverdueAudits(admin)).count).toBe(0);
});

it('clears the overdue audit when a newer one is saved', async () => {
  const admin = await createAdminClient();
  const series = { unitId: (await createUnit(admin)).id, checklistId: (await createChecklist(admin)).id };
  await createAudit(admin, { ...series, ...OVERDUE_DATES });

  await createAudit(await createMemberClient(admin, 'field'), series);

  expect((await fetchOverdueAudits(admin)).count).toBe(0);
});

it('keeps a deadline for the newest audit only', async () => {
  const admin = await createAdminClient();
  await createAudit(admin, OVERDUE_DATES);

  const audit = await createAudit(admin, { nextDueAt: '2027-02-10' });

  expect(await admin.listRecords('deadline')).toMatchObject([{ linkId: audit.id, dueDate: '2027-02-10' }]);
});

it.each<[string, (admin: TestClient) => Promise<Partial<Schemas['AuditFields']>>]>([
  ['another module', async () => ({ module: 'hazmat' })],
  ['another unit', async (admin) => ({ unitId: (await createUnit(admin)).id })],
  ['another checklist', async (admin) => ({ checklistId: (await createChecklist(admin)).id })],
  ['an earlier date', async () => ({ date: '2026-11-01' })],
])('keeps the overdue audit after one with %s', async (_name, prepareFields) => {
  const admin = await createAdminClient();
  const audit = await createAudit(admin, OVERDUE_DATES);

  await createAudit(admin, await prepareFields(admin));

  expect((await fetchOverdueAudits(admin)).ids).toEqual([audit.id]);
});

it('counts the audit again when the newer one is deleted', async () => {
  const admin = await createAdminClient();
  const audit = await createAudit(admin, OVERDUE_DATES);
  const newerAudit = await createAudit(admin);

  await admin.delete(`/audits/${newerAudit.id}`).expect(204);

  expect((await fetchOverdueAudits(admin)).ids).toEqual([audit.id]);
});

it('counts the audit again when the newer one moves to another unit', async () => {
  const admin = await createAdminClient();
  const audit = await createAudit(admin, OVERDUE_DATES);
  const newerAudit = await createAudit(admin);

  await admin.put(`/audits/${newerAudit.id}`, { ...AUDIT_FIELDS, unitId: (await createUnit(admin)).id }).expect(200);

  expect((await fetchOverdueAudits(admin)).ids).toEqual([audit.id]);
});

it('gives the count without ids for the audits that a role may not read', async () => {
  const admin = await createAdminClient();
  await createAudit(admin, { ...OVERDUE_DATES, module: 'hazmat' });

  const safety = await createMemberClient(admin, 'safety');

  expect(await fetchOverdueAudits(safety)).toEqual({ count: 1, ids: [] });
});

it('does not count an audit outside the unit scope', async () => {
  const admin = await createAdminClient();
  await createAudit(admin, { ...OVERDUE_DATES, unitId: (await createUnit(admin)).id });

  const safety = await createMemberClient(admin, 'safety', { unitScope: [(await createUnit(admin)).id] });

  expect((await fetchOverdueAudits(safety)).count).toBe(0);
});

it('does not count an audit of a disabled module', async () => {
  const admin = await createAdminClient();
  await createAudit(admin, OVERDUE_DATES);

  await configureModule(admin, 'safety', { isEnabled: false });

  expect((await fetchOverdueAudits(admin)).count).toBe(0);
});
