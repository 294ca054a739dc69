import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildNewAction } from '../actions/factories.js';
import { createFirm } from '../organization/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock, runScheduledJob } from '../support/test-server.js';
import { CONTRACT_FIELDS, createContract, createVisit, VISIT_FIELDS } from './factories.js';

const NEXT_TERM = { startAt: '2028-01-01', endAt: '2028-12-31' };

let admin: TestClient;
let firmId: string;

beforeEach(async () => {
  clock.setNow('2027-03-01T06:00:00Z');
  admin = await createAdminClient();
  firmId = (await createFirm(admin)).id;
});

describe('a contract', () => {
  it('returns 422 if it ends before it starts', async () => {
    const response = await admin.put(`/contracts/${randomUUID()}`, { ...CONTRACT_FIELDS, firmId, endAt: '2026-12-31' });

    expect(response.body.errors).toMatchObject([{ field: 'endAt', code: 'contract_ends_before_start' }]);
  });

  it.each([
    ['2026-11-16', '2027-02-07', { '2026-11': 480, '2027-02': 240 }],
    ['2027-04-11', '2027-04-20', { '2027-04': 320 }],
    ['2027-01-01', '2027-12-31', { '2027-01': 960, '2027-12': 960 }],
  ])('from %s to %s prorates its first and last month by days', async (startAt, endAt, expectedMinutes) => {
    const contract = await createContract(admin, { firmId, startAt, endAt });

    expect(contract.proratedMinutes).toEqual(expectedMinutes);
  });

  it('reminds its creator 7 days before it ends', async () => {
    const contract = await createContract(admin, { firmId });

    clock.setNow('2027-12-24T08:00:00+03:00');
    await runScheduledJob('sendReminders');

    expect(await admin.listRecords('notification')).toMatchObject([
      { linkId: contract.id, body: '31 December (in 7 days)' },
    ]);
  });

  it('has no deadline once it is renewed', async () => {
    await createContract(admin, { firmId });

    const renewal = await createContract(admin, { firmId, ...NEXT_TERM });

    expect(await admin.listRecords('deadline')).toMatchObject([{ linkId: renewal.id }]);
  });

  it('regains its deadline when the renewal is deleted', async () => {
    const contract = await createContract(admin, { firmId });
    const renewal = await createContract(admin, { firmId, ...NEXT_TERM });

    await admin.delete(`/contracts/${renewal.id}`);

    expect(await admin.listRecords('deadline')).toMatchObject([{ linkId: contract.id }]);
  });

  it('cannot be deleted while it has visits', async () => {
    const contract = await createContract(admin, { firmId });
    await createVisit(admin, { firmId });

    expect((await admin.delete(`/contracts/${contract.id}`)).body).toMatchObject({
      status: 409,
      code: 'contract_has_visits',
    });
  });

  it('cannot move to the other module', async () => {
    const contract = await createContract(admin, { firmId });

    const response = await admin.put(`/contracts/${contract.id}`, { ...CONTRACT_FIELDS, firmId, module: 'hazmat' });

    expect(response.body.errors).toMatchObject([{ field: 'module' }]);
  });
});

describe('delivered minutes', () => {
  it("are summed by month, including visits outside the reader's scope", async () => {
    const ops = await createMemberClient(admin, 'ops', { unitScope: [(await createUnit(admin)).id] });
    const unitId = (await createUnit(admin, { name: 'Laboratory' })).id;
    await createContract(admin, { firmId });

    for (const date of ['2027-01-01', '2027-01-31', '2027-02-01'])
      await createVisit(admin, { firmId, unitId, date, minutes: 90 });

    expect((await ops.listRecords('contract'))[0]?.deliveredMinutes).toEqual({ '2027-01': 180, '2027-02': 90 });
  });

  it('include a visit that was saved before the contract', async () => {
    await createVisit(admin, { firmId, date: '2027-01-05', minutes: 90 });

    const contract = await createContract(admin, { firmId });

    expect(contract.deliveredMinutes).toEqual({ '2027-01': 90 });
  });

  it('exclude a visit that a corrected term leaves out', async () => {
    const { id } = await createContract(admin, { firmId });
    await createVisit(admin, { firmId, date: '2027-01-05' });

    const response = await admin.put(`/contracts/${id}`, { ...CONTRACT_FIELDS, firmId, startAt: '2027-01-06' });

    expect(response.body.deliveredMinutes).toEqual({});
  });

  it("exclude the previous firm's visits once the firm is corrected", async () => {
    const { id } = await createContract(admin, { firmId });
    await createVisit(admin, { firmId });
    const otherFirm = await createFirm(admin, { taxNo: '9876543210' });

    const response = await admin.put(`/contracts/${id}`, { ...CONTRACT_FIELDS, firmId: otherFirm.id });

    expect(response.body.deliveredMinutes).toEqual({});
  });

  it("exclude the specialist's visits once the service is corrected to physician", async () => {
    const { id } = await createContract(admin, { firmId, kind: 'safety' });
    await createVisit(await createMemberClient(admin, 'safety'), { firmId, minutes: 240 });
    await createVisit(await createMemberClient(admin, 'physician'), { firmId, minutes: 60 });

    const response = await admin.put(`/contracts/${id}`, { ...CONTRACT_FIELDS, firmId, kind: 'physician' });

    expect(response.body.deliveredMinutes).toEqual({ '2027-01': 60 });
  });

  it('keep a visit whose user chose the contract through an edit of its minutes', async () => {
    const { id } = await createContract(admin, { firmId, kind: 'safety' });
    await createVisit(await createMemberClient(admin, 'physician'), { firmId, contractId: id, minutes: 60 });

    const response = await admin.put(`/contracts/${id}`, { ...CONTRACT_FIELDS, firmId, monthlyMinutes: 480 });

    expect(response.body.deliveredMinutes).toEqual({ '2027-01': 60 });
  });

  it.each<[string, (path: string) => Test]>([
    ['is deleted', (path) => admin.delete(path)],
    ['moves to the next term', (path) => admin.put(path, { ...CONTRACT_FIELDS, firmId, ...NEXT_TERM })],
  ])('include a visit that two contracts covered once the other one %s', async (_name, correctContract) => {
    const contract = await createContract(admin, { firmId });
    const duplicate = await createContract(admin, { firmId });
    await createVisit(admin, { firmId, minutes: 90 });
    const { cursor } = await admin.pullChanges();

    await correctContract(`/contracts/${duplicate.id}`);

    expect((await admin.pullChanges(cursor)).records.contract).toContainEqual(
      expect.objectContaining({ id: contract.id, deliveredMinutes: { '2027-01': 90 } }),
    );
  });

  it('are synced again when a visit is deleted', async () => {
    await createContract(admin, { firmId });
    const visit = await createVisit(admin, { firmId });
    const { cursor } = await admin.pullChanges();

    await admin.delete(`/visits/${visit.id}`);

    expect((await admin.pullChanges(cursor)).records.contract?.[0]?.deliveredMinutes).toEqual({});
  });
});

describe('a visit', () => {
  it('by in-house staff has no firm and no contract', async () => {
    await createContract(admin, { firmId });

    expect(await createVisit(admin)).toMatchObject({ firmId: null, contractId: null });
  });

  it("entered by a field user counts toward the contract for the visitor's role", async () => {
    const field = await createMemberClient(admin, 'field');
    const physician = await createMemberClient(admin, 'physician');
    await createContract(admin, { firmId, kind: 'safety' });
    const contract = await createContract(admin, { firmId, kind: 'physician' });

    const visit = await createVisit(field, { firmId, visitorUserId: physician.userId });

    expect(visit.contractId).toBe(contract.id);
  });

  it("by a physician does not count toward the specialist's contract", async () => {
    const physician = await createMemberClient(admin, 'physician');
    await createContract(admin, { firmId, kind: 'safety' });

    expect(await createVisit(physician, { firmId })).toMatchObject({ contractId: null });
  });

  it.each([{ date: '2028-01-01' }, { firmId: null }, { module: 'hazmat' }])(
    'returns 422 for a contract that does not cover %o',
    async (fields) => {
      const contract = await createContract(admin, { firmId });
      const visit = { ...VISIT_FIELDS, visitorUserId: admin.userId, firmId, contractId: contract.id, ...fields };

      const response = await admin.put(`/visits/${randomUUID()}`, visit);

      expect(response.body.errors).toMatchObject([{ field: 'contractId', code: 'visit_outside_contract' }]);
    },
  );

  it("turns a recommendation into an action of the visit's module", async () => {
    const recommendation = { id: randomUUID(), text: 'Replace the faded placards.' };
    const visit = await createVisit(admin, { module: 'hazmat', recommendations: [recommendation] });
    const action = buildNewAction(admin.userId);

    const response = await admin.post(`/visits/${visit.id}/create-action`, {
      recommendationId: recommendation.id,
      action,
    });

    expect(response.body.actionIds).toEqual({ [recommendation.id]: action.id });
    expect(await admin.listRecords('action')).toMatchObject([{ id: action.id, module: 'hazmat', sourceId: visit.id }]);
  });
});
