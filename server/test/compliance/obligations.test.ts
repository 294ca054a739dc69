import { beforeEach, describe, expect, it } from 'vitest';
import { createExamination } from '../health/factories.js';
import { configureModule } from '../organization/factories.js';
import { createPerson, setEmployment } from '../personnel/factories.js';
import { approveRiskAnalysis, createRiskAnalysis, createRiskItem } from '../risks/factories.js';
import {
  createEmergencyTeam,
  createHeldTraining,
  DRILL_FIELDS,
  fetchDashboard,
  PLAN_FIELDS,
} from '../safety/factories.js';
import type { TestClient } from '../support/client.js';
import { createMemberClient, createUnit } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import { createVisit } from '../visits/factories.js';
import { createClassifiedOrganization, fetchObligations, fetchWorkplaces, insertEmployees } from './factories.js';

let admin: TestClient;

beforeEach(async () => {
  clock.setNow('2027-01-15T09:00:00Z');
  admin = await createClassifiedOrganization();
});

function createRegisteredBranch(): Promise<{ id: string }> {
  return createUnit(admin, { name: 'İzmir', type: 'branch', hazardClass: 'low' });
}

it('leaves the score at 100 while obligations are missing', async () => {
  await insertEmployees(admin, 5);

  expect((await fetchDashboard(admin)).score).toBe(100);
});

describe('workplaces', () => {
  it('counts an employee at the nearest registered branch', async () => {
    const outer = await createUnit(admin, { name: 'Ege', type: 'branch', hazardClass: 'low' });
    const inner = await createUnit(admin, { name: 'İzmir', type: 'branch', sgkNo: '2'.repeat(26), parentId: outer.id });
    await insertEmployees(admin, 3, (await createUnit(admin, { parentId: inner.id })).id);

    expect(await fetchWorkplaces(admin)).toMatchObject([
      { branchId: null, hazardClass: 'veryHazardous', employeeCount: 0 },
      { branchId: outer.id, hazardClass: 'low', employeeCount: 0 },
      { branchId: inner.id, hazardClass: 'low', employeeCount: 3 },
    ]);
  });

  it('counts an unregistered branch and people without a unit at the organization', async () => {
    await insertEmployees(admin, 3, (await createUnit(admin, { type: 'branch' })).id);
    await insertEmployees(admin, 2);

    expect(await fetchWorkplaces(admin)).toMatchObject([{ branchId: null, employeeCount: 5, isPartial: false }]);
  });

  it('returns only their branch to a member scoped to it', async () => {
    const branch = await createRegisteredBranch();
    const specialist = await createMemberClient(admin, 'safety', { unitScope: [branch.id] });

    expect(await fetchWorkplaces(specialist)).toMatchObject([{ name: 'İzmir', isPartial: false }]);
  });

  it('discloses nothing of a branch beyond the department in scope', async () => {
    const branch = await createRegisteredBranch();
    const department = await createUnit(admin, { parentId: branch.id });
    await insertEmployees(admin, 7, branch.id);
    await insertEmployees(admin, 2, department.id);
    const manager = await createMemberClient(admin, 'ops', { unitScope: [department.id] });

    expect(await fetchWorkplaces(manager)).toMatchObject([
      { name: 'Test Kimya', unitIds: [department.id], employeeCount: 2, isPartial: true },
    ]);
  });

  it('returns only training and examinations to HR', async () => {
    await insertEmployees(admin, 2);

    const obligations = await fetchObligations(await createMemberClient(admin, 'hr'));

    expect(Object.keys(obligations)).toEqual(['basicTraining', 'examination']);
  });

  it('omits the obligations of a disabled module', async () => {
    await insertEmployees(admin, 2);
    await configureModule(admin, 'safety', { isEnabled: false });

    expect(Object.keys(await fetchObligations(admin))).toEqual(['examination']);
  });
});

describe('periodic records', () => {
  it('does not count a draft risk analysis', async () => {
    await createRiskAnalysis(admin);

    expect((await fetchObligations(admin)).riskAnalysis).toMatchObject({ status: 'missing', actual: 0 });
  });

  it('limits an approved risk analysis to the legal period', async () => {
    const { id } = await createRiskAnalysis(admin, { date: '2027-01-04', nextReviewAt: '2099-01-04' });
    await createRiskItem(admin, id);
    await approveRiskAnalysis(admin, id);

    expect((await fetchObligations(admin)).riskAnalysis).toMatchObject({ status: 'met', validUntil: '2029-01-04' });
  });

  it("reports one unit's expired plan beside another's current plan", async () => {
    const unitId = (await createUnit(admin)).id;
    await admin.createRecord('emergency-plans', PLAN_FIELDS);
    const { id } = await admin.createRecord<{ id: string }>('emergency-plans', {
      ...PLAN_FIELDS,
      unitId,
      renewAt: '2027-01-14',
    });

    expect((await fetchObligations(admin)).emergencyPlan).toMatchObject({ required: 2, actual: 1, recordId: id });
  });

  it('replaces an expired plan with a newer one of the same unit', async () => {
    await admin.createRecord('emergency-plans', { ...PLAN_FIELDS, preparedAt: '2020-01-01', renewAt: '2022-01-01' });
    await admin.createRecord('emergency-plans', PLAN_FIELDS);

    expect((await fetchObligations(admin)).emergencyPlan).toMatchObject({ status: 'met', required: 1 });
  });

  it("does not count the organization's plan for a registered branch", async () => {
    const branch = await createRegisteredBranch();
    await admin.createRecord('emergency-plans', PLAN_FIELDS);

    expect((await fetchObligations(admin, branch.id)).emergencyPlan?.status).toBe('missing');
  });

  it.each([
    ['2027-01-15T20:59:00Z', 'met'],
    ['2027-01-15T21:00:00Z', 'missing'],
  ])('reports a drill of 15 January 2026 at %s as %s in Istanbul', async (now, expectedStatus) => {
    await admin.createRecord('drills', { ...DRILL_FIELDS, heldAt: '2026-01-15' });
    clock.setNow(now);

    expect((await fetchObligations(admin)).drill?.status).toBe(expectedStatus);
  });
});

describe('people', () => {
  it('counts a member of two teams of one kind once', async () => {
    const memberIds = [(await createPerson(admin)).id];
    await createEmergencyTeam(admin, { kind: 'rescue', memberIds });
    await createEmergencyTeam(admin, { kind: 'rescue', memberIds });

    expect(await fetchObligations(admin)).toMatchObject({ rescueTeam: { actual: 1 }, firstAidTeam: { actual: 0 } });
  });

  it('does not count a team member who has left', async () => {
    await insertEmployees(admin, 1);
    const { id } = await createPerson(admin);
    await createEmergencyTeam(admin, { kind: 'rescue', memberIds: [id] });
    await setEmployment(admin, id, { status: 'terminated' });

    expect((await fetchObligations(admin)).rescueTeam).toMatchObject({ status: 'missing', actual: 0 });
  });

  it.each(['employeeRepresentative', 'safetyCommitteeMember'] as const)('counts an appointed %s', async (kind) => {
    const [person] = await insertEmployees(admin, 50);
    await admin.createRecord('responsibilities', { personId: person!.id, kind, duty: 'Duty' });

    expect((await fetchObligations(admin))[kind]).toMatchObject({ status: 'met', actual: 1 });
  });

  it('counts only valid trainings of the basic topic', async () => {
    const plannedAt = '2026-06-01T06:00:00.000Z';
    await createHeldTraining(admin, [await createPerson(admin)], { plannedAt });
    await createHeldTraining(admin, [await createPerson(admin)], { plannedAt, validMonths: 6 });
    await createHeldTraining(admin, [await createPerson(admin)], { plannedAt, topic: 'First aid' });

    expect((await fetchObligations(admin)).basicTraining).toMatchObject({ required: 3, actual: 1 });
  });

  it('counts only examinations that are not overdue', async () => {
    const physician = await createMemberClient(admin, 'physician');
    await createExamination(physician, (await createPerson(admin)).id, { nextDueAt: '2027-01-15' });
    await createExamination(physician, (await createPerson(admin)).id, { nextDueAt: '2027-01-14' });

    expect((await fetchObligations(admin)).examination).toMatchObject({ required: 2, actual: 1 });
  });
});

describe('minutes', () => {
  it("attributes a visit by the visitor's role", async () => {
    await insertEmployees(admin, 10);
    await createVisit(await createMemberClient(admin, 'safety'), { minutes: 400 });
    await createVisit(await createMemberClient(admin, 'physician'), { minutes: 90 });
    await createVisit(admin, { minutes: 500 });

    expect(await fetchObligations(admin)).toMatchObject({
      specialistMinutes: { status: 'met', actual: 400 },
      physicianMinutes: { status: 'missing', actual: 90 },
    });
  });

  it.each([
    [400, 'pending'],
    [399, 'missing'],
  ])('reports a short month after %i of 400 minutes in the previous one as %s', async (minutes, status) => {
    await insertEmployees(admin, 10);
    await createVisit(await createMemberClient(admin, 'safety'), { date: '2026-12-31', minutes });

    expect((await fetchObligations(admin)).specialistMinutes).toMatchObject({ status, actual: 0 });
  });

  it("requires no minutes in the previous month for this month's hire", async () => {
    await createPerson(admin, { hireDate: '2027-01-01' });

    expect((await fetchObligations(admin)).specialistMinutes).toMatchObject({ status: 'pending', required: 40 });
  });
});
