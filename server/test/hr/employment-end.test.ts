import { readFile } from 'node:fs/promises';
import type { Test } from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { createClassifiedOrganization, fetchObligations, insertEmployees } from '../compliance/factories.js';
import { configureModule } from '../organization/factories.js';
import {
  activatePerson,
  createPerson,
  createPpeIssue,
  createQualification,
  PPE_ITEM_FIELDS,
} from '../personnel/factories.js';
import { buildPersonSubject, eraseSubject } from '../privacy/factories.js';
import { createEmergencyTeam } from '../safety/factories.js';
import type { TestClient } from '../support/client.js';
import { createMemberClient } from '../support/organization.js';
import { clock, getRuntime } from '../support/test-server.js';
import { approveRequest, createHireRequest, createTerminationRequest } from './factories.js';

const TERMINATION_DATE = '2026-12-31';
const DUTY_FIELDS = { kind: 'employeeRepresentative', duty: 'Representative', assignedAt: '2026-06-01' };

let admin: TestClient;
let personId: string;
let nationalId: string;

beforeEach(async () => {
  clock.setNow('2027-01-15T09:00:00Z');
  admin = await createClassifiedOrganization();
  const person = await createPerson(admin, { fullName: 'Zeynep Arslan' });
  personId = person.id;
  nationalId = person.nationalId!;
});

function createDuty(): Promise<Schemas['Responsibility']> {
  return admin.createRecord('responsibilities', { personId, ...DUTY_FIELDS });
}

async function terminatePerson(terminationDate = TERMINATION_DATE): Promise<void> {
  await approveRequest(admin, await createTerminationRequest(admin, { personId, terminationDate })).expect(200);
}

async function rehirePerson(): Promise<void> {
  await approveRequest(admin, await createHireRequest(admin, {}, nationalId)).expect(200);
}

async function terminateAndRehirePerson(): Promise<void> {
  await terminatePerson();
  await rehirePerson();
}

describe('a termination', () => {
  it('ends a duty that the requester may not read', async () => {
    await createDuty();
    const hr = await createMemberClient(admin, 'hr');
    await configureModule(admin, 'approvals', { isEnabled: false });

    await hr.post(`/people/${personId}/request-termination`, {
      terminationDate: TERMINATION_DATE,
      reason: 'resignation',
    });

    expect(await admin.listRecords('responsibility')).toMatchObject([{ endedAt: TERMINATION_DATE }]);
  });

  it('ends equipment that was issued after a backdated last day', async () => {
    await createPpeIssue(admin, personId, { issuedAt: '2027-01-05' });

    await terminatePerson();

    expect(await admin.listRecords('ppeIssue')).toMatchObject([{ endedAt: TERMINATION_DATE, isSuperseded: true }]);
  });

  it('still lists the ended equipment for the handover', async () => {
    const { item } = await createPpeIssue(admin, personId);

    await terminatePerson();

    expect((await admin.get(`/people/${personId}/termination-summary`)).body).toMatchObject({ equipment: [item] });
  });

  it('ends nothing if it is cancelled', async () => {
    await createDuty();
    await createEmergencyTeam(admin, { memberIds: [personId] });
    await terminatePerson('2027-03-31');

    await admin.post(`/people/${personId}/cancel-termination`).expect(200);

    expect((await admin.pullChanges()).records).toMatchObject({
      responsibility: [{ endedAt: null }],
      emergencyTeam: [{ memberIds: [personId] }],
    });
  });
});

describe('a team membership of an earlier employment', () => {
  it('leaves the team in the feed', async () => {
    await createEmergencyTeam(admin, { leaderId: personId });
    await terminatePerson();
    const { cursor } = await admin.pullChanges();

    await rehirePerson();

    expect((await admin.pullChanges(cursor)).records.emergencyTeam).toMatchObject([{ memberIds: [], leaderId: null }]);
  });

  it('meets no obligation', async () => {
    await createEmergencyTeam(admin, { memberIds: [personId] });

    await terminateAndRehirePerson();

    expect((await fetchObligations(admin)).rescueTeam).toMatchObject({ actual: 0 });
  });

  it('counts after a new appointment', async () => {
    const { id, kind } = await createEmergencyTeam(admin, { leaderId: personId });
    await terminateAndRehirePerson();

    const response = await admin.put(`/emergency-teams/${id}`, { kind, memberIds: [personId], baseVersion: 1 });

    expect(response.body).toMatchObject({ memberIds: [personId], leaderId: null });
  });
});

describe('a duty of an earlier employment', () => {
  it('meets no obligation', async () => {
    await insertEmployees(admin, 2);
    await createDuty();

    await terminateAndRehirePerson();

    expect((await fetchObligations(admin)).employeeRepresentative).toMatchObject({ actual: 0 });
  });

  it('can be assigned again', async () => {
    await createDuty();
    await terminateAndRehirePerson();

    expect(await createDuty()).toMatchObject({ endedAt: null });
  });

  it('stays ended when it is edited beside its successor', async () => {
    const { id } = await createDuty();
    await terminateAndRehirePerson();
    await createDuty();

    const response = await admin.put(`/responsibilities/${id}`, { personId, ...DUTY_FIELDS, baseVersion: 1 });

    expect(response.body).toMatchObject({ endedAt: TERMINATION_DATE });
  });

  it('is current when it is edited to name another person', async () => {
    const { id } = await createDuty();
    await terminatePerson();
    const fields = { ...DUTY_FIELDS, personId: (await createPerson(admin)).id };

    const response = await admin.put(`/responsibilities/${id}`, { ...fields, baseVersion: 1 });

    expect(response.body).toMatchObject({ endedAt: null });
  });
});

describe('equipment of an earlier employment', () => {
  async function listDeadlineIds(linkType: string): Promise<string[]> {
    const deadlines = await admin.listRecords('deadline');
    return deadlines.filter((deadline) => deadline.linkType === linkType).map(({ linkId }) => linkId);
  }

  it('has no deadline, unlike a qualification', async () => {
    await createPpeIssue(admin, personId);
    const qualification = await createQualification(admin, personId, { expiresAt: '2029-06-01' });

    await terminateAndRehirePerson();

    expect(await listDeadlineIds('ppeIssue')).toEqual([]);
    expect(await listDeadlineIds('qualification')).toEqual([qualification.id]);
  });

  it('includes an issue that was recorded after the termination', async () => {
    await terminatePerson();
    await createPpeIssue(admin, personId);

    await rehirePerson();

    expect(await listDeadlineIds('ppeIssue')).toEqual([]);
  });

  it('excludes an item that was issued for the return', async () => {
    await terminatePerson();
    const { id } = await createPpeIssue(admin, personId, { issuedAt: '2027-01-15' });

    await rehirePerson();

    expect(await listDeadlineIds('ppeIssue')).toEqual([id]);
  });

  it('does not supersede a current issue with an earlier date', async () => {
    await createPpeIssue(admin, personId, { issuedAt: '2026-07-01' });
    await terminateAndRehirePerson();

    const { id } = await createPpeIssue(admin, personId, PPE_ITEM_FIELDS);

    expect(await listDeadlineIds('ppeIssue')).toEqual([id]);
  });
});

it('lists nothing of an earlier employment for the next handover', async () => {
  await createDuty();
  await createPpeIssue(admin, personId);
  await createEmergencyTeam(admin, { memberIds: [personId] });

  await terminateAndRehirePerson();

  const response = await admin.get(`/people/${personId}/termination-summary`);
  expect(response.body).toMatchObject({ equipment: [], teamKinds: [], duties: [] });
});

describe('activating a former employee', () => {
  function activateFormerEmployee(hireDate: string | null = '2027-01-01'): Test {
    return activatePerson(admin, personId, { fullName: 'Zeynep Kaya', nationalId, jobTitle: 'Welder', hireDate });
  }

  it('is refused while the HR module is enabled', async () => {
    await terminatePerson();

    expect((await activateFormerEmployee()).body).toMatchObject({ status: 409, code: 'hire_request_required' });
  });

  describe('with the HR module disabled', () => {
    beforeEach(async () => {
      await configureModule(admin, 'hr', { isEnabled: false });
    });

    it('starts the entered job and clears the termination date', async () => {
      await terminatePerson();

      await activateFormerEmployee().expect(200);

      expect(await admin.listRecords('person')).toMatchObject([
        { id: personId, status: 'active', terminationDate: null, jobTitle: 'Welder', hireDate: '2027-01-01' },
      ]);
    });

    it('ends the equipment, duties and team memberships of the earlier employment', async () => {
      await createDuty();
      await createEmergencyTeam(admin, { memberIds: [personId] });
      await terminatePerson();
      await createPpeIssue(admin, personId);

      await activateFormerEmployee().expect(200);

      expect((await admin.pullChanges()).records).toMatchObject({
        ppeIssue: [{ endedAt: TERMINATION_DATE }],
        responsibility: [{ endedAt: TERMINATION_DATE }],
        emergencyTeam: [{ memberIds: [] }],
      });
    });

    it('keeps a new team membership when it is repeated', async () => {
      await terminatePerson();
      await activateFormerEmployee().expect(200);
      await createEmergencyTeam(admin, { memberIds: [personId] });

      await activateFormerEmployee().expect(200);

      expect(await admin.listRecords('emergencyTeam')).toMatchObject([{ memberIds: [personId] }]);
    });

    it.each([
      [TERMINATION_DATE, 'rehire_too_early'],
      [null, 'required'],
    ])('refuses hireDate %s with %s', async (hireDate, code) => {
      await terminatePerson();

      expect((await activateFormerEmployee(hireDate)).body).toMatchObject({ errors: [{ field: 'hireDate', code }] });
    });

    it('is refused for an anonymized person', async () => {
      await terminatePerson();
      await eraseSubject(admin, buildPersonSubject({ id: personId }));

      expect((await activateFormerEmployee()).body).toMatchObject({ status: 409, code: 'record_anonymized' });
    });
  });
});

describe('migration 0191', () => {
  async function rerunBackfill(): Promise<void> {
    const { pool } = getRuntime();
    for (const table of ['ppe_issues', 'responsibilities', 'emergency_team_members']) {
      await pool.query(`UPDATE ${table} SET ended_at = NULL WHERE org_id = $1`, [admin.orgId]);
    }
    await pool.query(await readFile('migrations/0191_backfill_ended_holdings.sql', 'utf8'));
  }

  it.each([
    ['former', terminatePerson],
    ['rehired', terminateAndRehirePerson],
  ])('ends the equipment and duties of a %s employee', async (_name, changeEmployment) => {
    await createDuty();
    await createPpeIssue(admin, personId);
    await changeEmployment();

    await rerunBackfill();

    const expected = [{ endedAt: TERMINATION_DATE }];
    expect((await admin.pullChanges()).records).toMatchObject({ responsibility: expected, ppeIssue: expected });
  });

  it('keeps a rehired employee only in a team that was saved since', async () => {
    await createEmergencyTeam(admin, { memberIds: [personId] });
    await terminateAndRehirePerson();
    clock.setNow('2027-01-15T10:00:00Z');
    const { id } = await createEmergencyTeam(admin, { memberIds: [personId] });

    await rerunBackfill();

    const teams = await admin.listRecords('emergencyTeam');
    expect(teams.filter(({ memberIds }) => memberIds.length > 0)).toMatchObject([{ id }]);
  });
});
