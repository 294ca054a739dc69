import { beforeEach, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { grantNotes, MEDICAL_NOTE_FIELDS } from '../health/factories.js';
import { createPerson } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { eraseSubject, SUBJECT } from './factories.js';

const { fullName } = SUBJECT;
const TEXT = `Brought in by ${fullName}`;

let admin: TestClient;
let physician: TestClient;
let fields: Schemas['MedicalNoteFields'];
let notePath: string;

beforeEach(async () => {
  admin = await createAdminClient();
  physician = await createMemberClient(admin, 'physician');
  fields = { ...MEDICAL_NOTE_FIELDS, personId: (await createPerson(admin)).id, text: TEXT };
  notePath = `/medical-notes/${(await physician.createRecord<{ id: string }>('medical-notes', fields)).id}`;
});

function eraseName(subjectName: string): Promise<void> {
  return eraseSubject(admin, { subjectType: 'other', subjectName });
}

it("redacts the subject's name in another employee's note", async () => {
  await eraseName(fullName);

  expect(await physician.listRecords('medicalNote')).toMatchObject([{ text: 'Brought in by [deleted]' }]);
});

it('keeps a name that could mean a namesake', async () => {
  await createPerson(admin, { fullName });

  await eraseName(fullName);

  expect(await physician.listRecords('medicalNote')).toMatchObject([{ text: TEXT }]);
});

it('redacts the conflict notification that quotes the note', async () => {
  const colleague = await createMemberClient(admin, 'physician');
  await grantNotes(physician, colleague);
  await colleague.put(notePath, { ...fields, text: 'Other text' }).expect(200);

  await eraseName(fullName);

  expect(await physician.listRecords('notification')).toMatchObject([
    { fieldChanges: { text: { from: 'Brought in by [deleted]' } } },
  ]);
});

it('refuses a queued edit of a redacted note', async () => {
  await eraseName(fullName);

  expect((await physician.put(notePath, { ...fields, baseVersion: 1 })).body.code).toBe('record_redacted');
});

it('accepts a queued edit of a note that does not name the subject', async () => {
  await eraseName('Cemal Bulut');

  expect((await physician.put(notePath, { ...fields, baseVersion: 1 })).body.version).toBe(2);
});
