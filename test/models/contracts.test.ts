import { findLegalMinutes, findMonthMinutes, listContractMonths } from '@/models/contracts';
import type { Replica } from '@/services/database/replica';
import type { Schemas } from '@/types/api';
import { createId } from '@/utils/ids';
import { FakeServer } from '../support/fakeServer';
import { TestPhone } from '../support/testPhone';
import { putPerson } from './safetyRecords';

const CONTRACT = {
  startAt: '2026-11-16',
  endAt: '2027-02-07',
  monthlyMinutes: 960,
  deliveredMinutes: { '2026-11': 500, '2027-01': 320 },
  proratedMinutes: { '2026-11': 480, '2027-02': 240 },
  syncState: 'synced',
} as const;

it('lists the months up to today, newest first', () => {
  expect(listContractMonths(CONTRACT, '2027-01-31')).toMatchObject([
    { firstDate: '2027-01-01', deliveredMinutes: 320 },
    { firstDate: '2026-12-01', deliveredMinutes: 0 },
    { firstDate: '2026-11-01', deliveredMinutes: 500 },
  ]);
});

it.each([
  ['2026-11-15', 0],
  ['2030-01-01', 4],
])('lists only months of the term on %s', (today, expectedCount) => {
  expect(listContractMonths(CONTRACT, today)).toHaveLength(expectedCount);
});

it.each([
  ['2026-11-20', 480],
  ['2026-12-20', 960],
  ['2027-02-01', 240],
])('owes the prorated minutes, else the monthly ones, in the month of %s', (date, expectedMinutes) => {
  expect(findMonthMinutes(CONTRACT, date)?.owedMinutes).toBe(expectedMinutes);
});

it('has no minutes while an edit is pending', () => {
  expect(findMonthMinutes({ ...CONTRACT, syncState: 'pending' }, '2026-11-20')).toBeNull();
});

describe('the legal minutes for one employee at the head office and two at a very hazardous branch', () => {
  const branchId = createId();

  async function openReplica(hazardClass: Schemas['Organization']['hazardClass']): Promise<Replica> {
    const server = new FakeServer();
    server.putRecord('organization', { id: server.orgId, hazardClass });
    server.putRecord('unit', { id: branchId, name: 'Plant', pathIds: [branchId], branchHazardClass: 'veryHazardous' });
    for (const unitId of [null, branchId, branchId]) putPerson(server, { unitId });
    putPerson(server, { unitId: branchId, status: 'terminated' });
    return (await new TestPhone(server).signIn()).replica;
  }

  it.each([
    ['safety', 10 + 2 * 40],
    ['physician', 5 + 2 * 15],
  ])("use each employee's own hazard class in a company-wide %s contract", async (kind, minutes) => {
    expect(await findLegalMinutes(await openReplica('low'), kind, null)).toEqual({ minutes, employeeCount: 3 });
  });

  it("count only the branch in the branch's contract", async () => {
    expect(await findLegalMinutes(await openReplica(null), 'safety', branchId)).toEqual({
      minutes: 80,
      employeeCount: 2,
    });
  });

  it('are null while an employee has no hazard class', async () => {
    expect(await findLegalMinutes(await openReplica(null), 'safety', null)).toBeNull();
  });
});
