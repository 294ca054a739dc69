import { findRequiredTeamSize, getTeamStaffing } from '@/models/emergencyTeams';
import type { Schemas } from '@/types/api';
import { createId } from '@/utils/ids';
import { FakeServer } from '../support/fakeServer';
import { TestPhone } from '../support/testPhone';
import { putPerson } from './safetyRecords';

it.each([
  ['firefighting', 30, 1],
  ['firefighting', 31, 2],
  ['firstAid', 31, 4],
  ['evacuation', 31, null],
] as const)(
  'sizes a %s team for %i employees of the highest hazard class at %s',
  async (kind, employeeCount, expectedSize) => {
    const server = new FakeServer();
    server.putRecord('organization', { id: server.orgId, hazardClass: 'veryHazardous' });
    for (let index = 0; index < employeeCount; index += 1) putPerson(server);
    const { replica } = await new TestPhone(server).signIn();

    expect(await findRequiredTeamSize(replica, kind, null)).toBe(expectedSize);
  },
);

describe('a company-wide rescue team of a low-hazard organization', () => {
  const VERY_HAZARDOUS = { hazardClass: 'veryHazardous', branchHazardClass: 'veryHazardous' } as const;

  let server: FakeServer;

  beforeEach(() => {
    server = new FakeServer();
    server.putRecord('organization', { id: server.orgId, hazardClass: 'low' });
  });

  function putStaffedUnit(employeeCount: number, fields: Partial<Schemas['Unit']> = {}): string {
    const id = createId();
    server.putRecord('unit', { id, name: 'Plant', pathIds: fields.parentId ? [fields.parentId, id] : [id], ...fields });
    for (let index = 0; index < employeeCount; index += 1) putPerson(server, { unitId: id });
    return id;
  }

  async function findTeamSize(): Promise<number | null> {
    return findRequiredTeamSize((await new TestPhone(server).signIn()).replica, 'rescue', null);
  }

  it("is sized by each branch's own hazard class", async () => {
    putStaffedUnit(50);
    putStaffedUnit(31, VERY_HAZARDOUS);

    expect(await findTeamSize()).toBe(1 + 2);
  });

  it('is rounded up for each workplace, as on the server', async () => {
    putStaffedUnit(1, VERY_HAZARDOUS);
    putStaffedUnit(1, VERY_HAZARDOUS);

    expect(await findTeamSize()).toBe(2);
  });

  it('is rounded up once for a branch and its department', async () => {
    putStaffedUnit(1, { parentId: putStaffedUnit(1, VERY_HAZARDOUS), branchHazardClass: 'veryHazardous' });

    expect(await findTeamSize()).toBe(1);
  });
});

it('does not count a member who has left', async () => {
  const server = new FakeServer();
  const employee = putPerson(server, { status: 'terminationPending' });
  const leaver = putPerson(server, { status: 'terminated' });
  const team = server.putRecord('emergencyTeam', { kind: 'rescue', unitId: null, memberIds: [employee.id, leaver.id] });
  const { replica } = await new TestPhone(server).signIn();

  expect(await getTeamStaffing(replica, team)).toMatchObject({ members: [employee], formerMembers: [leaver] });
});
