import { randomUUID } from 'node:crypto';
import { listDutyCandidates, SAFETY_TEAM_DUTIES } from '@/models/organization';
import { listMatchingNodes, listUnitTree } from '@/models/units';
import { TestPhone } from '../support/testPhone';

it('finds a unit with its ancestors, ignoring case and Turkish letters', async () => {
  const phone = new TestPhone();
  const [branchId, matchId, siblingId] = [randomUUID(), randomUUID(), randomUUID()];
  phone.server.putRecord('unit', { id: branchId, name: 'Gebze', parentId: null, pathIds: [branchId] });
  phone.server.putRecord('unit', { id: matchId, name: 'Üretim', parentId: branchId, pathIds: [branchId, matchId] });
  phone.server.putRecord('unit', { id: siblingId, name: 'Depo', parentId: branchId, pathIds: [branchId, siblingId] });
  await phone.signIn();

  const nodes = listMatchingNodes(await listUnitTree(phone.replica), 'URETIM');

  expect(nodes.map((node) => node.name)).toEqual(['Gebze', 'Üretim']);
});

it('keeps an assigned specialist among the candidates after a change of role', async () => {
  const phone = new TestPhone();
  const { server } = phone;
  const assignee = server.putRecord('member', { name: 'Assigned', role: 'field', hasAccess: true });
  server.putRecord('member', { name: 'Not assigned', role: 'field', hasAccess: true });
  server.putRecord('organization', { id: server.orgId, specialistUserId: assignee.id });
  await phone.signIn();

  expect(await listDutyCandidates(phone.replica, SAFETY_TEAM_DUTIES[0])).toMatchObject([{ name: 'Assigned' }]);
});
