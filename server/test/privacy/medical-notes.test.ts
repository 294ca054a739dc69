import { beforeEach, describe, expect, it } from 'vitest';
import type { Test } from 'supertest';
import type { Schemas } from '../../src/api.js';
import { grantNotes, MEDICAL_NOTE_FIELDS } from '../health/factories.js';
import { configureModule } from '../organization/factories.js';
import { createPerson } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { dumpDatabase, filterLines } from './dumps.js';
import { createDeletionRequest, eraseSubject, fetchPreview, SUBJECT } from './factories.js';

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

function reviewNote(input: Partial<Schemas['MedicalReviewInput']>): Test {
  return physician.post(`${notePath}/review`, { redactedTexts: [], keptTexts: [], ...input });
}

async function fetchNote(): Promise<Schemas['MedicalNote'] | undefined> {
  return (await physician.listRecords('medicalNote'))[0];
}

async function listNoteActionsInAuditLog(): Promise<string[]> {
  const { body } = await admin.get('/audit-events').query({ recordType: 'medicalNote' }).expect(200);
  return body.events.map(({ action }: Schemas['AuditEvent']) => action);
}

describe('completing a deletion request', () => {
  it("leaves the text and history of another employee's note unchanged", async () => {
    await eraseName('Brought in');

    expect(await fetchNote()).toMatchObject({ text: TEXT, version: 1 });
    expect((await physician.get(notePath.replace('medical-notes', 'audit-events/medicalNote'))).text).toContain(TEXT);
  });

  it('accepts a queued edit of a note that names the subject', async () => {
    await eraseName(fullName);

    const response = await physician.put(notePath, { ...fields, baseVersion: 1 });

    expect(response.body).toMatchObject({ version: 2, pendingRedactions: [fullName] });
  });

  it('marks no note that does not name the subject', async () => {
    await eraseName('Cemal Bulut');

    expect(await fetchNote()).toMatchObject({ pendingRedactions: null });
    expect(await physician.listRecords('notification')).toEqual([]);
  });

  it('marks a note that names the subject only in its history', async () => {
    await physician.put(notePath, { ...fields, text: 'Other text' }).expect(200);

    await eraseName(fullName);

    expect(await fetchNote()).toMatchObject({ pendingRedactions: [fullName] });
  });

  it('marks a note while the module is disabled', async () => {
    await configureModule(admin, 'health', { isEnabled: false }).expect(200);

    await eraseName(fullName);

    await configureModule(admin, 'health', { isEnabled: true }).expect(200);
    expect(await fetchNote()).toMatchObject({ pendingRedactions: [fullName] });
  });

  it('notifies the reader of two marked notes once', async () => {
    await physician.createRecord('medical-notes', fields);

    await eraseName(fullName);

    expect(await physician.listRecords('notification')).toMatchObject([{ category: 'medicalReview' }]);
  });

  it('does not notify a physician who holds no marked note', async () => {
    const colleague = await createMemberClient(admin, 'physician');

    await eraseName(fullName);

    expect(await colleague.listRecords('notification')).toEqual([]);
  });

  it("keeps the reader's notification out of a later preview", async () => {
    await eraseName(fullName);
    const [notification] = await physician.listRecords('notification');

    const request = await createDeletionRequest(admin, { subjectType: 'other', subjectName: notification!.title });

    expect((await fetchPreview(admin, request)).mentions).toEqual([]);
  });

  it('redacts the history of a deleted note, which has no reader', async () => {
    await physician.put(notePath, { ...fields, text: 'Brought in by Nazlı Çoban' }).expect(200);
    await physician.delete(notePath).expect(204);

    await eraseName('Nazlı Çoban');

    expect(filterLines(await dumpDatabase(), ['Nazlı Çoban'])).toEqual([]);
  });
});

describe("a physician's review", () => {
  it('redacts only the chosen text', async () => {
    await eraseName('Brought in');
    await eraseName(fullName);

    const response = await reviewNote({ redactedTexts: [fullName], keptTexts: ['Brought in'] });

    expect(response.body).toMatchObject({ text: 'Brought in by [deleted]', pendingRedactions: null });
  });

  it('leaves a text that it does not name pending', async () => {
    await eraseName('Brought in');
    await eraseName(fullName);

    const response = await reviewNote({ keptTexts: ['Brought in'] });

    expect(response.body).toMatchObject({ text: TEXT, version: 1, pendingRedactions: [fullName] });
  });

  it('redacts a text with regular expression metacharacters', async () => {
    const phone = '+90 (532) 987 65 43';
    await physician.put(notePath, { ...fields, text: `Call ${phone}` }).expect(200);
    await eraseSubject(admin, { subjectType: 'other', subjectName: 'Cemal Bulut', phone: SUBJECT.phone });

    expect((await reviewNote({ redactedTexts: [phone] })).body.text).toBe('Call [deleted]');
  });

  it('redacts the name of an attached file', async () => {
    const fileUrl = await physician.uploadFile(undefined, `${fullName}.jpg`);
    await physician.put(notePath, { ...fields, fileUrls: [fileUrl] }).expect(200);
    await eraseName(fullName);

    await reviewNote({ redactedTexts: [fullName] }).expect(200);

    expect((await physician.downloadFile(fileUrl)).headers['content-disposition']).toContain('[deleted].jpg');
  });

  it('redacts the conflict notification that quotes the note', async () => {
    const colleague = await createMemberClient(admin, 'physician');
    await grantNotes(physician, colleague);
    await colleague.put(notePath, { ...fields, text: 'Other text' }).expect(200);
    await eraseName(fullName);

    await reviewNote({ redactedTexts: [fullName] }).expect(200);

    const notifications = await physician.listRecords('notification');
    expect(notifications.find(({ category }) => category === 'overwrittenEdit')).toMatchObject({
      fieldChanges: { text: { from: 'Brought in by [deleted]' } },
    });
  });

  it('refuses a queued edit of the redacted note', async () => {
    await eraseName(fullName);

    await reviewNote({ redactedTexts: [fullName] }).expect(200);

    expect((await physician.put(notePath, { ...fields, baseVersion: 1 })).body.code).toBe('record_redacted');
  });

  it('returns 409 for a text that is not pending', async () => {
    const response = await reviewNote({ redactedTexts: [fullName] });

    expect(response.body).toMatchObject({ status: 409, code: 'review_outdated' });
  });

  it.each([
    { decision: 'redactedTexts', expectedActions: ['update', 'create'] },
    { decision: 'keptTexts', expectedActions: ['create'] },
  ])('with $decision shows no match in the audit log', async ({ decision, expectedActions }) => {
    await eraseName(fullName);

    await reviewNote({ [decision]: [fullName] }).expect(200);

    expect(await listNoteActionsInAuditLog()).toEqual(expectedActions);
  });
});
