import { beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { createPerson, movePerson } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import {
  attachCertificate,
  createCertifiedAttendance,
  createHeldTraining,
  createTraining,
  issueCertificates,
  markAttendance,
  TRAINING_FIELDS,
} from './factories.js';

let admin: TestClient;
let person: Schemas['PersonWithIdentity'];

beforeEach(async () => {
  clock.setNow('2025-03-10T12:00:00Z');
  admin = await createAdminClient();
  person = await createPerson(admin);
});

async function getAttendance({ id }: { id: string }): Promise<Schemas['Attendance']> {
  return (await admin.listRecords('attendance')).find(({ personId }) => personId === id)!;
}

describe('marking attendance', () => {
  it('derives the id from the training and the person', async () => {
    const training = await createHeldTraining(admin, [person]);

    expect((await getAttendance(person)).id).toBe(training.id.slice(0, 18) + person.id.slice(18));
  });

  it('keeps the marks of two devices for different attendees', async () => {
    const safety = await createMemberClient(admin, 'safety');
    const colleague = await createPerson(admin);
    const training = await createTraining(admin);

    await markAttendance(admin, training, [person], { markedAt: '2025-03-10T11:00:00Z' });
    await markAttendance(safety, training, [colleague], { markedAt: '2025-03-10T10:00:00Z' });

    expect(await admin.listRecords('attendance')).toMatchObject([{ present: true }, { present: true }]);
  });

  it('keeps the later of two marks for one attendee', async () => {
    const training = await createTraining(admin);

    await markAttendance(admin, training, [person], { markedAt: '2025-03-10T11:00:00Z' });
    await markAttendance(admin, training, [person], { markedAt: '2025-03-10T10:00:00Z', present: false }).expect(200);

    expect((await getAttendance(person)).present).toBe(true);
  });

  it('keeps a mark when the attendee is added again', async () => {
    const training = await createHeldTraining(admin, [person]);

    await admin.post(`/trainings/${training.id}/add-attendees`, { personIds: [person.id, person.id] }).expect(200);

    expect(await admin.listRecords('attendance')).toMatchObject([{ present: true }]);
  });

  it('returns the training to planned when nobody is present', async () => {
    const training = await createHeldTraining(admin, [person]);

    const response = await markAttendance(admin, training, [person], { present: false });

    expect(response.body.status).toBe('planned');
  });

  it('returns 422 before the day of the training', async () => {
    const training = await createTraining(admin, { plannedAt: '2025-03-11T06:00:00Z' });

    expect((await markAttendance(admin, training, [person])).body.errors).toMatchObject([
      { code: 'training_in_future' },
    ]);
  });

  it("sends attendance to the readers of the person's new unit", async () => {
    const newUnit = await createUnit(admin);
    const oldUnit = await createUnit(admin);
    const ops = await createMemberClient(admin, 'ops', { unitScope: [newUnit.id] });
    const transferee = await createPerson(admin, { unitId: oldUnit.id });
    await createHeldTraining(admin, [transferee], { unitId: oldUnit.id });
    const { cursor } = await ops.pullChanges();

    await movePerson(admin, transferee, newUnit.id);

    expect((await ops.pullChanges(cursor)).records.attendance).toMatchObject([{ validUntil: '2026-03-10' }]);
  });
});

describe('certificates', () => {
  it('numbers those present in Turkish name order', async () => {
    const second = await createPerson(admin, { fullName: 'Deniz Er' });
    const first = await createPerson(admin, { fullName: 'Çağla Er' });

    const response = await issueCertificates(admin, await createHeldTraining(admin, [second, first]));

    expect(response.body.status).toBe('certified');
    expect([await getAttendance(first), await getAttendance(second)]).toMatchObject([
      { certificateNo: '2025-00001' },
      { certificateNo: '2025-00002' },
    ]);
  });

  it('gives an absent attendee no number', async () => {
    const training = await createHeldTraining(admin, [await createPerson(admin)]);
    await markAttendance(admin, training, [person], { present: false });

    await issueCertificates(admin, training).expect(200);

    expect((await getAttendance(person)).certificateNo).toBeNull();
  });

  it('refuses a PDF for an absent attendee', async () => {
    await markAttendance(admin, await createTraining(admin), [person], { present: false });

    expect(await attachCertificate(admin, await getAttendance(person))).toMatchObject({
      code: 'certificate_not_issued',
    });
  });

  it('changes nothing when issued twice', async () => {
    const { trainingId } = await createCertifiedAttendance(admin, person);
    const { cursor } = await admin.pullChanges();

    await issueCertificates(admin, { id: trainingId }).expect(200);

    expect((await admin.pullChanges(cursor)).records).toEqual({});
  });

  it('numbers only the late attendee in a second issue', async () => {
    const training = { id: (await createCertifiedAttendance(admin, person)).trainingId };
    const lateAttendee = await createPerson(admin, { fullName: 'Abdullah Er' });
    await markAttendance(admin, training, [lateAttendee]);

    await issueCertificates(admin, training);

    expect([await getAttendance(person), await getAttendance(lateAttendee)]).toMatchObject([
      { certificateNo: '2025-00001' },
      { certificateNo: '2025-00002' },
    ]);
  });

  it('returns 409 while nobody is present', async () => {
    expect((await issueCertificates(admin, await createTraining(admin))).body.code).toBe('training_not_held');
  });

  it('keeps the first of two PDFs', async () => {
    const attendance = await attachCertificate(admin, await createCertifiedAttendance(admin, person));

    expect(await attachCertificate(admin, attendance)).toEqual(attendance);
  });

  it('returns 409 when a certified attendee is marked absent', async () => {
    const { trainingId } = await createCertifiedAttendance(admin, person);

    const response = await markAttendance(admin, { id: trainingId }, [person], { present: false });

    expect(response.body.code).toBe('attendee_certified');
  });

  it('does not reuse the number of a revoked certificate', async () => {
    const revoked = await createCertifiedAttendance(admin, person);
    await admin.delete(`/attendances/${revoked.id}`).expect(204);

    expect((await createCertifiedAttendance(admin, person)).certificateNo).toBe('2025-00002');
  });

  it.each([
    ['clears', { trainer: 'Can Aksu' }, null],
    ['keeps', { location: 'Room 2' }, expect.any(String)],
  ])('%s the PDF after the edit %j', async (_outcome, changes, certificateUrl) => {
    const { trainingId } = await attachCertificate(admin, await createCertifiedAttendance(admin, person));

    await admin.put(`/trainings/${trainingId}`, { ...TRAINING_FIELDS, ...changes }).expect(200);

    expect(await getAttendance(person)).toMatchObject({ certificateNo: '2025-00001', certificateUrl });
  });
});

describe('a PDF that was rendered offline', () => {
  let attendance: Schemas['Attendance'];
  let file: Schemas['CertificateFile'];

  beforeEach(async () => {
    attendance = await createCertifiedAttendance(admin, person);
    const { topicId, plannedAt, durationHours, delivery, trainer, provider, validUntil } = (
      await admin.listRecords('training')
    )[0]!;
    file = {
      certificateUrl: await admin.uploadFile(),
      certificateNo: attendance.certificateNo,
      training: { topicId, plannedAt, durationHours, delivery, trainer, provider, validUntil },
    };
  });

  async function sendFile(): Promise<Schemas['Attendance']> {
    return (await admin.post(`/attendances/${attendance.id}/attach-certificate`, file).expect(200)).body;
  }

  it.each([
    ['discarded', { trainer: 'Can Aksu' }, null],
    ['discarded', { validMonths: 24 }, null],
    ['stored', { location: 'Room 2' }, expect.any(String)],
  ])('is %s if it arrives after the edit %j', async (_outcome, changes, certificateUrl) => {
    await admin.put(`/trainings/${attendance.trainingId}`, { ...TRAINING_FIELDS, ...changes }).expect(200);

    expect(await sendFile()).toMatchObject({ certificateUrl });
  });

  it('is discarded if it shows a revoked number', async () => {
    const training = { id: attendance.trainingId };
    await admin.delete(`/attendances/${attendance.id}`).expect(204);
    await markAttendance(admin, training, [person]).expect(200);
    await issueCertificates(admin, training).expect(200);

    expect(await sendFile()).toMatchObject({ certificateNo: '2025-00002', certificateUrl: null });
  });
});
