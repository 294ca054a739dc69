import { beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { inviteMember } from '../organization/factories.js';
import { buildOwnFields, eraseSubject } from '../privacy/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { grantNotes, MEDICAL_NOTE_FIELDS, putMember } from './factories.js';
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

    const response = await putMember(admin, admin, { role: 'physician' });

    expect(response.body).toMatchObject({ status: 422, errors: [{ code: 'physician_self_appointed' }] });
  });
});

describe('an account that an admin makes a physician', () => {
  let appointee: TestClient;

  beforeEach(async () => {
    appointee = await createMemberClient(admin, 'hr');
    await putMember(admin, appointee, { role: 'physician' }).expect(200);
  });

  it('gets the examination and no note from the feed', async () => {
    const page = await appointee.pullChanges();

    expect(page.records.examination).toHaveLength(1);
    expectNoMedicalContent(page, note);
  });

  it.each([
    ['the file', () => appointee.downloadFile(fileUrl)],
    ['the history', () => appointee.get(`/audit-events/medicalNote/${note.id}`)],
    ['a PUT that would lose a conflict', () => putNote(appointee, note, { updatedAt: EARLIER_INSTANT })],
    ['a DELETE', () => appointee.delete(`/medical-notes/${note.id}`)],
    [
      'a grant to itself',
      () => appointee.post(`/medical-access/${appointee.userId}/grant`, { noteCount: 1, isSubscribed: true }),
    ],
  ])('gets 404 for %s', async (_name, send) => {
    expect((await send()).status).toBe(404);
  });

  it("cannot attach the note's file to a note of its own", async () => {
    expect((await putNewNoteWithFile(appointee, note.personId, fileUrl)).body).toMatchObject({
      status: 409,
      code: 'file_missing',
    });
  });

  it('gets no note once its author is deactivated', async () => {
    await admin.post(`/members/${physician.userId}/deactivate`).expect(200);

    expectNoMedicalContent(await appointee.pullChanges(), note);
  });

  it('gets no note under the address of an erased author, whose user id it has', async () => {
    const { email, userId } = physician;
    await createMemberClient(await createAdminClient(), 'field', { email });
    await eraseSubject(admin, buildOwnFields(physician));

    const reinvited = await createMemberClient(admin, 'physician', { email });

    expect(reinvited.userId).toBe(userId);
    expectNoMedicalContent(await reinvited.pullChanges(), note);
  });
});

describe('a physician who becomes an admin', () => {
  it('loses the conflict notification that quotes the note', async () => {
    const colleague = await createMemberClient(admin, 'physician');
    await grantNotes(physician, colleague);
    await putNote(colleague, note, { updatedAt: EARLIER_INSTANT }).expect(200);
    expect(JSON.stringify(await colleague.listRecords('notification'))).toContain(MEDICAL_NOTE_FIELDS.text);

    await putMember(admin, colleague, { role: 'admin' }).expect(200);

    expectNoMedicalContent(await colleague.pullChanges(), note);
  });

  it('can neither download nor attach the file that they uploaded', async () => {
    await putMember(admin, physician, { role: 'admin' }).expect(200);

    expect((await physician.downloadFile(fileUrl)).status).toBe(404);
    expect((await putIncidentWithFile(physician, fileUrl)).status).toBe(409);
  });

  it.each([
    ['an edit', () => putNote(physician, note, { fileUrls: [] }).expect(200)],
    ['a deletion', () => physician.delete(`/medical-notes/${note.id}`).expect(204)],
  ])('can neither download nor attach their file that %s detached', async (_name, detachFile) => {
    await detachFile();
    await putMember(admin, physician, { role: 'admin' }).expect(200);

    expect((await physician.downloadFile(fileUrl)).status).toBe(404);
    expect((await putIncidentWithFile(physician, fileUrl)).status).toBe(409);
  });
});

describe('a physician', () => {
  it('is notified when a member is made a physician', async () => {
    await putMember(admin, await createMemberClient(admin, 'hr'), { role: 'physician' }).expect(200);

    expect(await physician.listRecords('notification')).toMatchObject([{ category: 'medicalAccess' }]);
  });

  it('is notified when a physician is invited', async () => {
    await inviteMember(admin, { role: 'physician' });

    expect(await physician.listRecords('notification')).toMatchObject([{ category: 'medicalAccess' }]);
  });
});
