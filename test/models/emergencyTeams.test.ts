import { findRequiredTeamSize, getTeamStaffing } from '@/models/emergencyTeams';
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

it('does not count a member who has left', async () => {
  const server = new FakeServer();
  const employee = putPerson(server, { status: 'terminationPending' });
  const leaver = putPerson(server, { status: 'terminated' });
  const team = server.putRecord('emergencyTeam', { kind: 'rescue', unitId: null, memberIds: [employee.id, leaver.id] });
  const { replica } = await new TestPhone(server).signIn();

  expect(await getTeamStaffing(replica, team)).toMatchObject({ members: [employee], formerMembers: [leaver] });
});
