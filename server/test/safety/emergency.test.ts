import { describe, expect, it } from 'vitest';
import { createPerson, movePerson } from '../personnel/factories.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { createEmergencyTeam, DRILL_FIELDS, PLAN_FIELDS } from './factories.js';

async function createTeamWithLeaderOutOfScope() {
  const admin = await createAdminClient();
  const unitId = (await createUnit(admin)).id;
  const safety = await createMemberClient(admin, 'safety', { unitScope: [unitId] });
  const leader = await createPerson(admin, { unitId: (await createUnit(admin)).id });
  const team = await createEmergencyTeam(admin, { unitId, leaderId: leader.id });
  return { admin, safety, unitId, leader, team };
}

describe('emergency teams', () => {
  it('makes the leader a member', async () => {
    const admin = await createAdminClient();
    const { id } = await createPerson(admin);

    expect(await createEmergencyTeam(admin, { leaderId: id })).toMatchObject({ leaderId: id, memberIds: [id] });
  });

  it('hides a member outside the unit scope', async () => {
    const { safety } = await createTeamWithLeaderOutOfScope();

    expect(await safety.listRecords('emergencyTeam')).toMatchObject([{ leaderId: null, memberIds: [] }]);
  });

  it('keeps a member whom the editor cannot see', async () => {
    const { admin, safety, unitId, leader, team } = await createTeamWithLeaderOutOfScope();

    await safety
      .put(`/emergency-teams/${team.id}`, { kind: 'rescue', unitId, memberIds: [], baseVersion: 1 })
      .expect(200);

    expect(await admin.listRecords('emergencyTeam')).toMatchObject([{ leaderId: leader.id, memberIds: [leader.id] }]);
  });

  it('republishes the team when a member moves into scope', async () => {
    const { admin, safety, unitId, leader } = await createTeamWithLeaderOutOfScope();
    const { cursor } = await safety.pullChanges();

    await movePerson(admin, leader, unitId);

    expect((await safety.pullChanges(cursor)).records.emergencyTeam).toMatchObject([{ memberIds: [leader.id] }]);
  });
});

describe('emergency deadlines', () => {
  it('has the renewal of a plan', async () => {
    const admin = await createAdminClient();

    await admin.createRecord('emergency-plans', PLAN_FIELDS);

    expect(await admin.listRecords('deadline')).toMatchObject([{ dueDate: PLAN_FIELDS.renewAt }]);
  });

  it('has only the newest drill of a kind', async () => {
    const admin = await createAdminClient();
    await admin.createRecord('drills', DRILL_FIELDS);

    await admin.createRecord('drills', { ...DRILL_FIELDS, heldAt: '2026-03-01', nextDueAt: '2027-03-01' });

    expect(await admin.listRecords('deadline')).toMatchObject([{ dueDate: '2027-03-01' }]);
  });
});
