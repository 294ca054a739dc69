import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { SYSTEM_USER_ID } from '../../src/access/members.js';
import type { Role, Schemas } from '../../src/api.js';
import { findRecord } from '../../src/sync/queries.js';
import { medicalNoteType } from '../../src/modules/health/medical-notes/queries.js';
import { executeWrite } from '../../src/sync/write-path.js';
import { INCIDENT_FIELDS } from '../incidents/factories.js';
import { inviteMember } from '../organization/factories.js';
import { createPerson } from '../personnel/factories.js';
import { buildOwnFields, createDeletionRequest, eraseSubject, fetchPreview } from '../privacy/factories.js';
import { JPEG_BYTES, sendRequest, type TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { getRuntime, logLines } from '../support/test-server.js';
import { createTask, TASK_FIELDS } from '../tasks/factories.js';
import {
  createExamination,
  createMedicalNote,
  grantNotes,
  MEDICAL_NOTE_FIELDS,
  putMember,
  revokeNotes,
} from './factories.js';

const EARLIER_INSTANT = '2020-01-01T00:00:00.000Z';

let admin: TestClient;
let physician: TestClient;
let note: Schemas['MedicalNote'];
let fileUrl: string;

beforeEach(async () => {
  admin = await createAdminClient();
  physician = await createMemberClient(admin, 'physician');
  const person = await createPerson(admin);
  await createExamination(physician, person.id);
  note = await createMedicalNote(physician, person.id);
  fileUrl = note.fileUrls[0]!;
});

function expectNoMedicalContent(value: unknown): void {
  expect(JSON.stringify(value)).not.toContain(MEDICAL_NOTE_FIELDS.text);
  expect(JSON.stringify(value)).not.toContain(fileUrl);
}

function putNote(client: TestClient, fields: Partial<Schemas['MedicalNoteInput']> = {}) {
  const { personId, notedAt } = note;
  return client.put(`/medical-notes/${note.id}`, { personId, notedAt, text: 'Other text', ...fields });
}

function putIncidentWithFile(client: TestClient) {
  return client.put(`/incidents/${randomUUID()}`, { ...INCIDENT_FIELDS, photoUrls: [fileUrl] });
}

function putNewNoteWithFile(client: TestClient, url = fileUrl) {
  return client.put(`/medical-notes/${randomUUID()}`, {
    ...MEDICAL_NOTE_FIELDS,
    personId: note.personId,
    fileUrls: [url],
  });
}

function putRole(client: TestClient, role: Role) {
  return putMember(admin, client, { role });
}

describe('an admin', () => {
  it('gets the examination and no note from the feed', async () => {
    const page = await admin.pullChanges();

    expect(page.records.examination).toHaveLength(1);
    expectNoMedicalContent(page);
  });

  it('gets no note from a feed narrowed to its type', async () => {
    expect(await admin.listRecords('medicalNote')).toEqual([]);
  });

  it('gets 403, not the winning record, for a PUT that would lose a conflict', async () => {
    const response = await putNote(admin, { updatedAt: EARLIER_INSTANT }).expect(403);

    expectNoMedicalContent(response.body);
  });

  it('gets no record from a PUT that replays an Idempotency-Key', async () => {
    await admin.put(`/incidents/${randomUUID()}`, INCIDENT_FIELDS).set('Idempotency-Key', 'key-1').expect(200);

    const response = await putNote(admin).set('Idempotency-Key', 'key-1');

    expect(response.status).toBe(204);
  });

  it("gets 404 for the note's history", async () => {
    expect((await admin.get(`/audit-events/medicalNote/${note.id}`)).status).toBe(404);
  });

  it('sees audit events without the id, title or values of the note', async () => {
    await putNote(physician).expect(200);
    await physician.delete(`/medical-notes/${note.id}`).expect(204);

    const { body } = await admin.get('/audit-events').query({ recordType: 'medicalNote' }).expect(200);

    expect(body.events).toMatchObject(Array(3).fill({ recordId: null, recordTitle: null, changes: [] }));
  });

  it('sees no content of an existing note in the audit log', async () => {
    expectNoMedicalContent((await admin.get('/audit-events').expect(200)).body);
  });

  it('cannot link a task to the note', async () => {
    const task = { ...TASK_FIELDS, assigneeId: admin.userId, linkType: 'medicalNote', linkId: note.id };

    const response = await admin.put(`/tasks/${randomUUID()}`, task);

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'linkId' }] });
  });

  it('gains nothing from an assigned task that links to the note', async () => {
    await createTask(physician, { assigneeId: admin.userId, linkType: 'medicalNote', linkId: note.id });

    expectNoMedicalContent(await admin.pullChanges());
    expect((await admin.downloadFile(fileUrl)).status).toBe(404);
  });

  it('gains nothing from a record of their own that has the id of the note', async () => {
    await admin.put(`/incidents/${note.id}`, INCIDENT_FIELDS).expect(200);

    expectNoMedicalContent((await admin.get(`/audit-events/incident/${note.id}`).expect(200)).body);
    expect((await admin.downloadFile(fileUrl)).status).toBe(404);
  });

  it("cannot attach the note's file to another record", async () => {
    expect((await putIncidentWithFile(admin)).body).toMatchObject({ status: 409, code: 'file_missing' });
  });

  it('can neither download nor attach the file of a deleted note', async () => {
    await physician.delete(`/medical-notes/${note.id}`).expect(204);

    expect((await admin.downloadFile(fileUrl)).status).toBe(404);
    expect((await putIncidentWithFile(admin)).status).toBe(409);
  });

  it("finds no note through the preview of a deletion request whose name is a note's words", async () => {
    const request = await createDeletionRequest(admin, { subjectType: 'other', subjectName: 'hearing loss' });
    const otherRequest = await createDeletionRequest(admin, { subjectType: 'other', subjectName: 'back pain' });

    expect(await fetchPreview(admin, request)).toEqual(await fetchPreview(admin, otherRequest));
  });

  it("cannot tell from the feed whether a completed deletion request matched a note's words", async () => {
    async function observeErasure(subjectName: string) {
      const { cursor } = await admin.pullChanges();
      await eraseSubject(admin, { subjectType: 'other', subjectName });
      const page = await admin.pullChanges(cursor);
      return { removedIds: page.removedIds.medicalNote, sequenceCount: parseInt(page.cursor) - parseInt(cursor) };
    }

    expect(await observeErasure('hearing loss')).toEqual(await observeErasure('back pain'));
  });

  it("cannot change the e-mail address of a physician's account", async () => {
    const fields = { role: 'physician', unitScope: [], email: 'other@example.com' };

    expect((await admin.put(`/members/${physician.userId}`, fields)).status).toBe(422);
  });

  it("cannot invite a physician's address a second time", async () => {
    const response = await inviteMember(admin, { email: physician.email.toUpperCase(), role: 'physician' });

    expect(response.body).toMatchObject({ status: 409, code: 'already_member' });
  });

  it('cannot take the physician role', async () => {
    await createMemberClient(admin, 'admin');

    const response = await putRole(admin, 'physician');

    expect(response.body).toMatchObject({ status: 422, errors: [{ code: 'physician_self_appointed' }] });
  });
});

describe('an account that an admin makes a physician', () => {
  let appointee: TestClient;

  beforeEach(async () => {
    appointee = await createMemberClient(admin, 'hr');
    await putRole(appointee, 'physician').expect(200);
  });

  it('gets the examination and no note from the feed', async () => {
    const page = await appointee.pullChanges();

    expect(page.records.examination).toHaveLength(1);
    expectNoMedicalContent(page);
  });

  it.each([
    ['the file', () => appointee.downloadFile(fileUrl)],
    ['the history', () => appointee.get(`/audit-events/medicalNote/${note.id}`)],
    ['a PUT that would lose a conflict', () => putNote(appointee, { updatedAt: EARLIER_INSTANT })],
    ['a DELETE', () => appointee.delete(`/medical-notes/${note.id}`)],
    [
      'a grant to itself',
      () => appointee.post(`/medical-access/${appointee.userId}/grant`, { noteCount: 1, isSubscribed: true }),
    ],
  ])('gets 404 for %s', async (_name, send) => {
    expect((await send()).status).toBe(404);
  });

  it("cannot attach the note's file to a note of its own", async () => {
    expect((await putNewNoteWithFile(appointee)).body).toMatchObject({ status: 409, code: 'file_missing' });
  });

  it('gets no note once its author is deactivated', async () => {
    await admin.post(`/members/${physician.userId}/deactivate`).expect(200);

    expectNoMedicalContent(await appointee.pullChanges());
  });

  it('gets no note under the address of an erased author, whose user id it has', async () => {
    const { email, userId } = physician;
    await createMemberClient(await createAdminClient(), 'field', { email });
    await eraseSubject(admin, buildOwnFields(physician));

    const reinvited = await createMemberClient(admin, 'physician', { email });

    expect(reinvited.userId).toBe(userId);
    expectNoMedicalContent(await reinvited.pullChanges());
  });
});

describe('a physician who becomes an admin', () => {
  it('loses the conflict notification that quotes the note', async () => {
    const colleague = await createMemberClient(admin, 'physician');
    await grantNotes(physician, colleague);
    await putNote(colleague, { updatedAt: EARLIER_INSTANT }).expect(200);
    expect(JSON.stringify(await colleague.listRecords('notification'))).toContain(MEDICAL_NOTE_FIELDS.text);

    await putRole(colleague, 'admin').expect(200);

    expectNoMedicalContent(await colleague.pullChanges());
  });

  it('can neither download nor attach the file that they uploaded', async () => {
    await putRole(physician, 'admin').expect(200);

    expect((await physician.downloadFile(fileUrl)).status).toBe(404);
    expect((await putIncidentWithFile(physician)).status).toBe(409);
  });

  it.each([
    ['an edit', () => putNote(physician, { fileUrls: [] }).expect(200)],
    ['a deletion', () => physician.delete(`/medical-notes/${note.id}`).expect(204)],
  ])('can neither download nor attach their file that %s detached', async (_name, detachFile) => {
    await detachFile();
    await putRole(physician, 'admin').expect(200);

    expect((await physician.downloadFile(fileUrl)).status).toBe(404);
    expect((await putIncidentWithFile(physician)).status).toBe(409);
  });
});

describe('a physician', () => {
  it('cannot attach their upload to a revoked note to another note', async () => {
    const colleague = await createMemberClient(admin, 'physician');
    await grantNotes(physician, colleague);
    const url = await colleague.uploadFile();
    await putNote(colleague, { fileUrls: [url], baseVersion: 1 }).expect(200);
    await revokeNotes(physician, colleague);

    expect((await putNewNoteWithFile(colleague, url)).body).toMatchObject({ status: 409, code: 'file_missing' });
  });

  it('attaches the file of a deleted note after uploading its bytes again', async () => {
    await physician.delete(`/medical-notes/${note.id}`).expect(204);
    await sendRequest('put', fileUrl, physician.token).attach('file', JPEG_BYTES, 'photo.jpg').expect(200);

    expect((await putNewNoteWithFile(physician)).body.fileUrls).toEqual([fileUrl]);
  });

  it('restores a file that an earlier edit detached from the same note', async () => {
    await putNote(physician, { fileUrls: [] }).expect(200);

    expect((await putNote(physician, { fileUrls: [fileUrl] })).body.fileUrls).toEqual([fileUrl]);
  });

  it('is notified when a member is made a physician', async () => {
    await putRole(await createMemberClient(admin, 'hr'), 'physician').expect(200);

    expect(await physician.listRecords('notification')).toMatchObject([{ category: 'medicalAccess' }]);
  });

  it('is notified when a physician is invited', async () => {
    await inviteMember(admin, { role: 'physician' });

    expect(await physician.listRecords('notification')).toMatchObject([{ category: 'medicalAccess' }]);
  });
});

it('hides a note from the system user, who runs jobs', async () => {
  const actor = { orgId: admin.orgId, userId: SYSTEM_USER_ID };

  const found = await executeWrite(getRuntime(), actor, (context) => findRecord(context, medicalNoteType, note.id));

  expect(found).toBeUndefined();
});

it("keeps a note's text out of the server log", () => {
  expect(logLines.join('')).not.toContain(MEDICAL_NOTE_FIELDS.text);
});
