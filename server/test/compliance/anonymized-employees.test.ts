import { beforeEach, expect, it } from 'vitest';
import { createExamination } from '../health/factories.js';
import { createPerson, createPpeIssue, createQualification } from '../personnel/factories.js';
import { buildPersonSubject, eraseSubject, SUBJECT } from '../privacy/factories.js';
import { createHeldTraining, fetchDashboard } from '../safety/factories.js';
import type { TestClient } from '../support/client.js';
import { createMemberClient } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import { createClassifiedOrganization, fetchObligations } from './factories.js';

let admin: TestClient;
let subject: { id: string };
let colleague: { id: string };

beforeEach(async () => {
  clock.setNow('2027-01-15T09:00:00Z');
  admin = await createClassifiedOrganization();
  subject = await createPerson(admin, SUBJECT);
  colleague = await createPerson(admin);
});

function anonymizeSubject(): Promise<void> {
  return eraseSubject(admin, buildPersonSubject(subject));
}

async function createCurrentRecords(person: { id: string }): Promise<void> {
  const topic = (await admin.listRecords('trainingTopic')).find(({ statutoryKind }) => statutoryKind === 'basic')!;
  await createHeldTraining(admin, [person], { topic: topic.name, plannedAt: '2027-01-04T06:00:00.000Z' });
  const physician = await createMemberClient(admin, 'physician');
  await createExamination(physician, person.id, { examinedAt: '2027-01-04', nextDueAt: '2028-01-04' });
  await createQualification(admin, person.id, { expiresAt: '2028-01-04' });
  await createPpeIssue(admin, person.id, { replaceBy: '2028-01-04' });
}

it('restores the score once every attendee who is not anonymized is retrained', async () => {
  await createHeldTraining(admin, [subject, colleague]);
  await anonymizeSubject();

  await createHeldTraining(admin, [colleague], { plannedAt: '2027-01-04T06:00:00.000Z' });

  expect((await fetchDashboard(admin)).score).toBe(100);
});

it('does not count an expired training whose only attendee is anonymized', async () => {
  await createHeldTraining(admin, [subject]);

  await anonymizeSubject();

  expect((await fetchDashboard(admin)).expiredTrainings.count).toBe(0);
});

it('requires no training or examination of an anonymized employee', async () => {
  await createCurrentRecords(colleague);

  await anonymizeSubject();

  const expected = { required: 1, actual: 1, status: 'met' };
  expect(await fetchObligations(admin)).toMatchObject({ basicTraining: expected, examination: expected });
});

it("does not count an anonymized employee's training or examination toward a colleague's", async () => {
  await createCurrentRecords(subject);

  await anonymizeSubject();

  const expected = { required: 1, actual: 0, status: 'missing' };
  expect(await fetchObligations(admin)).toMatchObject({ basicTraining: expected, examination: expected });
});

it('keeps an anonymized employee in the head count', async () => {
  await anonymizeSubject();

  expect((await fetchObligations(admin)).specialistMinutes?.required).toBe(2 * 40);
});

it.each(['trainingExpiry', 'examinationDue', 'qualificationExpiry', 'ppeReplacement'])(
  'deletes the %s deadline of an anonymized employee',
  async (kind) => {
    await createCurrentRecords(subject);
    expect(await admin.listRecords('deadline')).toContainEqual(expect.objectContaining({ kind }));

    await anonymizeSubject();

    expect(await admin.listRecords('deadline')).not.toContainEqual(expect.objectContaining({ kind }));
  },
);
