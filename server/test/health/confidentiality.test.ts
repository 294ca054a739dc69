import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { SYSTEM_USER_ID } from '../../src/access/members.js';
import type { Schemas } from '../../src/api.js';
import { medicalNoteType } from '../../src/modules/health/medical-notes/queries.js';
import { findRecord } from '../../src/sync/queries.js';
import { executeWrite } from '../../src/sync/write-path.js';
import { INCIDENT_FIELDS } from '../incidents/factories.js';
import { createDeletionRequest, eraseSubject, fetchPreview } from '../privacy/factories.js';
import { JPEG_BYTES, sendRequest, type TestClient } from '../support/client.js';
import { createMemberClient } from '../support/organization.js';
import { getRuntime, logLines } from '../support/test-server.js';
import { createTask, TASK_FIELDS } from '../tasks/factories.js';
import { grantNotes, MEDICAL_NOTE_FIELDS, revokeNotes } from './factories.js';
import {
  createNoteFixture,
  EARLIER_INSTANT,
  expectNoMedicalContent,
  putIncidentWithFile,
  putNewNoteWithFile,
  putNote,
} from './note-fixture.js';

let admin: TestClient;
let physician: TestClient;
let note: Schemas['MedicalNote'];
let fileUrl: string;

beforeEach(async () => {
  ({ admin, physician, note, fileUrl } = await createNoteFixture());
});

describe('an admin', () => {
  it('gets the examination and no note from the feed', async () => {
    const page = await admin.pullChanges();

    expect(page.records.examination).toHaveLength(1);
    expectNoMedicalContent(page, note);
  });

  it('gets no note from a feed narrowed to its type', async () => {
    expect(await admin.listRecords('medicalNote')).toEqual([]);
  });

  it('gets 403, not the winning record, for a PUT that would lose a conflict', async () => {
    const response = await putNote(admin, note, { updatedAt: EARLIER_INSTANT }).expect(403);

    expectNoMedicalContent(response.body, note);
  });

  it('gets no record from a PUT that replays an Idempotency-Key', async () => {
    await admin.put(`/incidents/${randomUUID()}`, INCIDENT_FIELDS).set('Idempotency-Key', 'key-1').expect(200);

    const response = await putNote(admin, note).set('Idempotency-Key', 'key-1');

    expect(response.status).toBe(204);
  });

  it("gets 404 for the note's history", async () => {
    expect((await admin.get(`/audit-events/medicalNote/${note.id}`)).status).toBe(404);
  });

  it('sees audit events without the id, title or values of the note', async () => {
    await putNote(physician, note).expect(200);
    await physician.delete(`/medical-notes/${note.id}`).expect(204);

    const { body } = await admin.get('/audit-events').query({ recordType: 'medicalNote' }).expect(200);

    expect(body.events).toMatchObject(Array(3).fill({ recordId: null, recordTitle: null, changes: [] }));
  });

  it('sees no content of an existing note in the audit log', async () => {
    expectNoMedicalContent((await admin.get('/audit-events').expect(200)).body, note);
  });

  it('cannot link a task to the note', async () => {
    const task = { ...TASK_FIELDS, assigneeId: admin.userId, linkType: 'medicalNote', linkId: note.id };

    const response = await admin.put(`/tasks/${randomUUID()}`, task);

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'linkId' }] });
  });

  it('gains nothing from an assigned task that links to the note', async () => {
    await createTask(physician, { assigneeId: admin.userId, linkType: 'medicalNote', linkId: note.id });

    expectNoMedicalContent(await admin.pullChanges(), note);
    expect((await admin.downloadFile(fileUrl)).status).toBe(404);
  });

  it('gains nothing from a record of their own that has the id of the note', async () => {
    await admin.put(`/incidents/${note.id}`, INCIDENT_FIELDS).expect(200);

    expectNoMedicalContent((await admin.get(`/audit-events/incident/${note.id}`).expect(200)).body, note);
    expect((await admin.downloadFile(fileUrl)).status).toBe(404);
  });

  it("cannot attach the note's file to another record", async () => {
    expect((await putIncidentWithFile(admin, fileUrl)).body).toMatchObject({ status: 409, code: 'file_missing' });
  });

  it('can neither download nor attach the file of a deleted note', async () => {
    await physician.delete(`/medical-notes/${note.id}`).expect(204);

    expect((await admin.downloadFile(fileUrl)).status).toBe(404);
    expect((await putIncidentWithFile(admin, fileUrl)).status).toBe(409);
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
      return [page.records, page.removedIds].map((lists) =>
        Object.fromEntries(Object.entries(lists).map(([type, list]) => [type, list.length])),
      );
    }

    expect(await observeErasure('hearing loss')).toEqual(await observeErasure('back pain'));
  });
});

describe('a physician', () => {
  it('cannot attach their upload to a revoked note to another note', async () => {
    const colleague = await createMemberClient(admin, 'physician');
    await grantNotes(physician, colleague);
    const url = await colleague.uploadFile();
    await putNote(colleague, note, { fileUrls: [url], baseVersion: 1 }).expect(200);
    await revokeNotes(physician, colleague);

    expect((await putNewNoteWithFile(colleague, note.personId, url)).body).toMatchObject({
      status: 409,
      code: 'file_missing',
    });
  });

  it('attaches the file of a deleted note after uploading its bytes again', async () => {
    await physician.delete(`/medical-notes/${note.id}`).expect(204);
    await sendRequest('put', fileUrl, physician.token).attach('file', JPEG_BYTES, 'photo.jpg').expect(200);

    expect((await putNewNoteWithFile(physician, note.personId, fileUrl)).body.fileUrls).toEqual([fileUrl]);
  });

  it('restores a file that an earlier edit detached from the same note', async () => {
    await putNote(physician, note, { fileUrls: [] }).expect(200);

    expect((await putNote(physician, note, { fileUrls: [fileUrl] })).body.fileUrls).toEqual([fileUrl]);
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
