import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { configureModule } from '../organization/factories.js';
import { createPerson, setEmployment } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import {
  attachCertificate,
  createHeldTraining,
  createTraining,
  fetchDashboard,
  issueCertificates,
  markAttendance,
  TRAINING_FIELDS,
} from './factories.js';

const RETRAINING = { plannedAt: '2026-05-20T06:00:00.000Z' };

let admin: TestClient;

beforeEach(async () => {
  clock.setNow('2026-06-01T09:00:00Z');
  admin = await createAdminClient();
});

describe('training topics', () => {
  it('starts an organization with the statutory topics', async () => {
    const topics = await admin.listRecords('trainingTopic');

    expect(topics.map((topic) => topic.statutoryKind)).toEqual(['basic', 'induction', 'emergency', 'firstAid']);
  });

  it('keeps statutoryKind through a rename', async () => {
    const { topicId } = await createTraining(admin);

    const response = await admin.put(`/training-topics/${topicId}`, { name: 'Annual training', baseVersion: 1 });

    expect(response.body).toMatchObject({ name: 'Annual training', statutoryKind: 'basic' });
  });

  it('republishes trainings and attendance after a rename', async () => {
    const { topicId } = await createHeldTraining(admin, [await createPerson(admin)]);
    const { cursor } = await admin.pullChanges();

    await admin.put(`/training-topics/${topicId}`, { name: 'Annual', baseVersion: 1 });

    expect((await admin.pullChanges(cursor)).records).toMatchObject({
      training: [{ topic: 'Annual' }],
      attendance: [{ topic: 'Annual' }],
    });
  });

  it('returns 422 for a name that differs only in Turkish letter case', async () => {
    await admin.createRecord('training-topics', { name: 'İş izni' });

    const response = await admin.put(`/training-topics/${randomUUID()}`, { name: 'İŞ İZNİ' });

    expect(response.body.errors).toMatchObject([{ field: 'name', code: 'topic_name_taken' }]);
  });

  it('returns 409 when deleting a statutory topic', async () => {
    const [topic] = await admin.listRecords('trainingTopic');

    expect((await admin.delete(`/training-topics/${topic!.id}`)).body.code).toBe('topic_statutory');
  });

  it('creates the topic of a training that names an unknown one', async () => {
    const { topicId } = await createTraining(admin, { topic: 'Work at height' });

    expect((await admin.listRecords('trainingTopic')).at(-1)).toMatchObject({ id: topicId, name: 'Work at height' });
  });
});

describe('saving a training', () => {
  it('assigns it to its creator by default', async () => {
    expect(await createTraining(admin)).toMatchObject({ assigneeId: admin.userId, status: 'planned' });
  });

  it('returns 422 for an assignee who cannot read trainings', async () => {
    const { userId } = await createMemberClient(admin, 'field');

    const response = await admin.put(`/trainings/${randomUUID()}`, { ...TRAINING_FIELDS, assigneeId: userId });

    expect(response.body.errors).toMatchObject([{ field: 'assigneeId', code: 'assignee_cannot_read_trainings' }]);
  });

  it.each([
    ['2027-01-31T06:00:00Z', 1, '2027-02-28'],
    ['2028-01-31T06:00:00Z', 1, '2028-02-29'],
    ['2028-02-29T06:00:00Z', 12, '2029-02-28'],
    ['2026-08-31T06:00:00Z', 3, '2026-11-30'],
    ['2027-01-31T21:30:00Z', 1, '2027-03-01'],
    ['2027-01-31T06:00:00Z', null, null],
  ])('makes %s plus %s months valid until %s in Istanbul', async (plannedAt, validMonths, validUntil) => {
    expect(await createTraining(admin, { plannedAt, validMonths })).toMatchObject({ validUntil });
  });

  it('returns 422 when a held training is moved past today', async () => {
    const { id } = await createHeldTraining(admin, [await createPerson(admin)]);

    const response = await admin.put(`/trainings/${id}`, { ...TRAINING_FIELDS, plannedAt: '2026-06-02T06:00:00Z' });

    expect(response.body.errors).toMatchObject([{ field: 'plannedAt', code: 'training_in_future' }]);
  });
});

describe('expired trainings in the score', () => {
  it('counts a training once, whatever its attendee count', async () => {
    const training = await createHeldTraining(admin, [await createPerson(admin), await createPerson(admin)]);

    expect(await fetchDashboard(admin)).toMatchObject({ score: 95, expiredTrainings: { ids: [training.id] } });
  });

  it.each([
    ['2026-03-10T20:59:00Z', 100],
    ['2026-03-10T21:00:00Z', 95],
  ])('expires at midnight in Istanbul: at %s the score is %i', async (now, expectedScore) => {
    await createHeldTraining(admin, [await createPerson(admin)]);

    clock.setNow(now);

    expect((await fetchDashboard(admin)).score).toBe(expectedScore);
  });

  it('restores the score after retraining', async () => {
    const person = await createPerson(admin);
    await createHeldTraining(admin, [person]);

    await createHeldTraining(admin, [person], RETRAINING);

    expect((await fetchDashboard(admin)).score).toBe(100);
  });

  it('ignores an old training that is recorded after its retraining', async () => {
    const person = await createPerson(admin);
    await createHeldTraining(admin, [person], RETRAINING);

    await createHeldTraining(admin, [person]);

    expect((await fetchDashboard(admin)).score).toBe(100);
  });

  it('keeps counting after a training of another topic', async () => {
    const person = await createPerson(admin);
    await createHeldTraining(admin, [person]);

    await createHeldTraining(admin, [person], { ...RETRAINING, topic: 'First aid' });

    expect((await fetchDashboard(admin)).score).toBe(95);
  });

  it('keeps counting after an absence from the retraining', async () => {
    const person = await createPerson(admin);
    await createHeldTraining(admin, [person]);

    await markAttendance(admin, await createTraining(admin, RETRAINING), [person], { present: false }).expect(200);

    expect((await fetchDashboard(admin)).score).toBe(95);
  });

  it('counts again when the retraining is deleted', async () => {
    const person = await createPerson(admin);
    await createHeldTraining(admin, [person]);
    const retraining = await createHeldTraining(admin, [person], RETRAINING);

    await admin.delete(`/trainings/${retraining.id}`).expect(204);

    expect((await fetchDashboard(admin)).score).toBe(95);
  });

  it('does not count a leaver', async () => {
    const person = await createPerson(admin);
    await createHeldTraining(admin, [person]);

    await setEmployment(admin, person.id, { status: 'terminated' });

    expect((await fetchDashboard(admin)).score).toBe(100);
  });

  it('does not count an attendee outside the unit scope', async () => {
    const ops = await createMemberClient(admin, 'ops', { unitScope: [(await createUnit(admin)).id] });

    await createHeldTraining(admin, [await createPerson(admin, { unitId: (await createUnit(admin)).id })]);

    expect((await fetchDashboard(ops)).score).toBe(100);
  });

  it('counts nothing while the safety module is disabled', async () => {
    await createHeldTraining(admin, [await createPerson(admin)]);

    await configureModule(admin, 'safety', { isEnabled: false });

    expect((await fetchDashboard(admin)).score).toBe(100);
  });
});

describe('training deadlines', () => {
  it('has the start of a planned training', async () => {
    const { plannedAt } = await createTraining(admin);

    expect(await admin.listRecords('deadline')).toMatchObject([{ kind: 'trainingStart', dueAt: plannedAt }]);
  });

  it('has only the expiry of the latest held training', async () => {
    const person = await createPerson(admin);
    await createHeldTraining(admin, [person]);

    await createHeldTraining(admin, [person], RETRAINING);

    expect(await admin.listRecords('deadline')).toMatchObject([{ kind: 'trainingExpiry', dueDate: '2027-05-20' }]);
  });

  it('drops the expiry when the only attendee without a retraining is removed', async () => {
    const [retrained, removed] = [await createPerson(admin), await createPerson(admin)];
    await createHeldTraining(admin, [retrained, removed]);
    const retraining = await createHeldTraining(admin, [retrained], RETRAINING);
    const attendance = (await admin.listRecords('attendance')).find(({ personId }) => personId === removed.id)!;

    await admin.delete(`/attendances/${attendance.id}`).expect(204);

    expect(await admin.listRecords('deadline')).toMatchObject([{ linkId: retraining.id }]);
  });

  it('drops the expiry when the last attendee leaves', async () => {
    const person = await createPerson(admin);
    await createHeldTraining(admin, [person]);

    await setEmployment(admin, person.id, { status: 'terminated' });

    expect(await admin.listRecords('deadline')).toEqual([]);
  });
});

describe('a change of time zone', () => {
  const AFTER_MIDNIGHT = { plannedAt: '2026-03-10T01:00:00+03:00' };

  async function moveToLondon(): Promise<void> {
    await admin.put('', { name: 'Test Kimya', timeZone: 'Europe/London' }).expect(200);
  }

  it('moves the end of validity with the day of the training', async () => {
    await createHeldTraining(admin, [await createPerson(admin)], AFTER_MIDNIGHT);
    const { cursor } = await admin.pullChanges();

    await moveToLondon();

    expect((await admin.pullChanges(cursor)).records).toMatchObject({
      training: [{ validUntil: '2027-03-09' }],
      attendance: [{ validUntil: '2027-03-09' }],
      deadline: [{ dueDate: '2027-03-09' }],
    });
  });

  it.each([
    ['clears', AFTER_MIDNIGHT, null],
    ['keeps', RETRAINING, expect.any(String)],
  ])('%s the certificate PDF of a training with %j', async (_outcome, fields, certificateUrl) => {
    await issueCertificates(admin, await createHeldTraining(admin, [await createPerson(admin)], fields)).expect(200);
    await attachCertificate(admin, (await admin.listRecords('attendance'))[0]!);

    await moveToLondon();

    expect(await admin.listRecords('attendance')).toMatchObject([{ certificateUrl }]);
  });
});
