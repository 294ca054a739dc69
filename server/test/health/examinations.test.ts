import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { createPerson, movePerson, setEmployment } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock, runScheduledJob } from '../support/test-server.js';
import { createExamination, createMedicalNote, EXAMINATION_FIELDS } from './factories.js';

let admin: TestClient;
let physician: TestClient;
let person: Schemas['PersonWithIdentity'];

beforeEach(async () => {
  clock.setNow('2027-03-01T09:00:00Z');
  admin = await createAdminClient();
  physician = await createMemberClient(admin, 'physician');
  person = await createPerson(admin);
});

async function listDueDates(): Promise<string[]> {
  return (await physician.listRecords('deadline')).map((deadline) => deadline.dueDate);
}

describe('saving an examination', () => {
  it.each([
    ['examinedAt', 'examination_in_future', { examinedAt: '2027-03-02' }],
    ['nextDueAt', 'next_examination_too_early', { nextDueAt: '2025-05-31' }],
    ['restrictions', 'required', { result: 'fitWithRestrictions', restrictions: ' ' }],
  ])('returns 422 on %s with code %s', async (field, code, fields) => {
    const body = { ...EXAMINATION_FIELDS, personId: person.id, ...fields };

    const response = await physician.put(`/examinations/${randomUUID()}`, body);

    expect(response.body).toMatchObject({ status: 422, errors: [{ field, code }] });
  });

  it('stores no restrictions for the result fit', async () => {
    const examination = await createExamination(physician, person.id, { restrictions: 'No night shifts' });

    expect(examination.restrictions).toBeNull();
  });

  it("removes a person's examinations and notes from a scope that the person leaves", async () => {
    const [warehouse, laboratory] = [await createUnit(admin), await createUnit(admin, { name: 'Laboratory' })];
    const worker = await createPerson(admin, { unitId: warehouse.id });
    const scopedPhysician = await createMemberClient(admin, 'physician', { unitScope: [warehouse.id] });
    const examination = await createExamination(scopedPhysician, worker.id);
    const note = await createMedicalNote(scopedPhysician, worker.id);
    const { cursor } = await scopedPhysician.pullChanges();

    await movePerson(admin, worker, laboratory.id);

    const { removedIds } = await scopedPhysician.pullChanges(cursor);
    expect(removedIds).toMatchObject({ examination: [examination.id], medicalNote: [note.id] });
  });
});

describe('the next examination date', () => {
  it('is that of the newest examination, whatever the order of entry', async () => {
    await createExamination(physician, person.id, { examinedAt: '2027-02-01', nextDueAt: '2028-02-01' });
    await createExamination(physician, person.id, { examinedAt: '2026-05-01', nextDueAt: '2027-05-01' });

    expect(await listDueDates()).toEqual(['2028-02-01']);
  });

  it('returns to the previous examination when the newest is deleted', async () => {
    await createExamination(physician, person.id, { nextDueAt: '2027-05-01' });
    const newest = await createExamination(physician, person.id, { examinedAt: '2027-02-01' });

    await physician.delete(`/examinations/${newest.id}`).expect(204);

    expect(await listDueDates()).toEqual(['2027-05-01']);
  });

  it('ends with the employment', async () => {
    await createExamination(physician, person.id);

    await setEmployment(admin, person.id, { status: 'terminated' });

    expect(await listDueDates()).toEqual([]);
  });

  it('is reminded to the physician 7 days ahead, without the result', async () => {
    await createExamination(physician, person.id, { result: 'unfit', nextDueAt: '2027-03-10' });
    clock.setNow('2027-03-03T09:00:00Z');

    await runScheduledJob('sendReminders');

    expect(await physician.listRecords('notification')).toMatchObject([
      { title: 'Health examination: Ali Yılmaz', body: '10 March (in 7 days)' },
    ]);
  });
});
