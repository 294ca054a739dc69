import { beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { configureModule } from '../organization/factories.js';
import { createPerson } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import {
  createMedicalNote,
  createSuccessor,
  fetchMedicalAccess,
  grantNotes,
  listNoteIds,
  MEDICAL_NOTE_FIELDS,
  putMember,
  revokeNotes,
} from './factories.js';

let admin: TestClient;
let author: TestClient;
let colleague: TestClient;
let note: Schemas['MedicalNote'];

beforeEach(async () => {
  admin = await createAdminClient();
  author = await createPhysician();
  colleague = await createPhysician();
  const person = await createPerson(admin, { unitId: (await createUnit(admin)).id });
  note = await createMedicalNote(author, person.id);
});

function createPhysician(): Promise<TestClient> {
  return createMemberClient(admin, 'physician');
}

async function scopeToOtherUnit(client: TestClient): Promise<void> {
  await putMember(admin, client, { unitScope: [(await createUnit(admin, { name: 'Laboratory' })).id] }).expect(200);
}

describe('a grant', () => {
  it("adds the note to the reader's next pull", async () => {
    const { cursor } = await colleague.pullChanges();

    await grantNotes(author, colleague);

    expect((await colleague.pullChanges(cursor)).records.medicalNote).toEqual([note]);
  });

  it('does not cover a later note', async () => {
    await grantNotes(author, colleague);

    await createMedicalNote(author, note.personId);

    expect(await listNoteIds(colleague)).toEqual([note.id]);
  });

  it("gives the grantor none of the reader's notes", async () => {
    await grantNotes(colleague, author, { isSubscribed: true });

    expect(await listNoteIds(colleague)).toEqual([]);
  });

  it("does not extend to the units that an admin adds to the reader's scope", async () => {
    await scopeToOtherUnit(colleague);
    await grantNotes(author, colleague);

    await putMember(admin, colleague).expect(200);

    expect(await listNoteIds(colleague)).toEqual([]);
  });

  it("does not cover a note outside the grantor's scope", async () => {
    await scopeToOtherUnit(author);

    await grantNotes(author, colleague);

    expect(await listNoteIds(colleague)).toEqual([]);
  });

  it("does not override the reader's narrowed scope", async () => {
    await grantNotes(author, colleague);

    await scopeToOtherUnit(colleague);

    expect(await listNoteIds(colleague)).toEqual([]);
  });

  it('is refused whole if it covers more notes than the grantor confirmed', async () => {
    const response = await author.post(`/medical-access/${colleague.userId}/grant`, {
      noteCount: 0,
      isSubscribed: false,
    });

    expect(response.body).toMatchObject({ status: 409, code: 'grant_outdated' });
    expect(await listNoteIds(colleague)).toEqual([]);
  });

  it('is refused for a member who is not a physician', async () => {
    const response = await author.post(`/medical-access/${admin.userId}/grant`, { noteCount: 1, isSubscribed: false });

    expect(response.status).toBe(404);
  });

  it('notifies the reader', async () => {
    await grantNotes(author, colleague);

    expect(await colleague.listRecords('notification')).toMatchObject([{ category: 'medicalAccess' }]);
  });

  it('applies again once a disabled module is enabled', async () => {
    await grantNotes(author, colleague);

    await configureModule(admin, 'health', { isEnabled: false }).expect(200);
    await configureModule(admin, 'health', { isEnabled: true }).expect(200);

    expect(await listNoteIds(colleague)).toEqual([note.id]);
  });
});

describe('a subscription', () => {
  beforeEach(() => grantNotes(author, colleague, { isSubscribed: true }));

  it("covers the author's later note", async () => {
    const laterNote = await createMedicalNote(author, note.personId);

    expect(await listNoteIds(colleague)).toContain(laterNote.id);
  });

  it("does not cover a note that was outside the reader's scope when it was written", async () => {
    await scopeToOtherUnit(colleague);
    await createMedicalNote(author, note.personId);

    await putMember(admin, colleague).expect(200);

    expect(await listNoteIds(colleague)).toEqual([note.id]);
  });

  it('ends without a revocation of the earlier notes', async () => {
    await grantNotes(author, colleague, { isSubscribed: false });

    await createMedicalNote(author, note.personId);

    expect(await listNoteIds(colleague)).toEqual([note.id]);
  });

  it('gives notes that the author can revoke', async () => {
    await createMedicalNote(author, note.personId);

    await revokeNotes(author, colleague);

    expect(await listNoteIds(colleague)).toEqual([]);
  });

  it('ends with a revocation', async () => {
    await revokeNotes(author, colleague);

    await createMedicalNote(author, note.personId);

    expect(await listNoteIds(colleague)).toEqual([]);
  });
});

describe('a revocation', () => {
  it("removes the note, and the notification that quotes it, in the reader's next pull", async () => {
    await grantNotes(author, colleague);
    const edit = {
      ...MEDICAL_NOTE_FIELDS,
      personId: note.personId,
      text: 'Other text',
      updatedAt: '2020-01-01T00:00:00Z',
    };
    await colleague.put(`/medical-notes/${note.id}`, edit).expect(200);
    const { cursor, records } = await colleague.pullChanges();
    const notification = records.notification!.find(({ linkId }) => linkId === note.id)!;

    await revokeNotes(author, colleague);

    expect((await colleague.pullChanges(cursor)).removedIds).toEqual({
      medicalNote: [note.id],
      notification: [notification.id],
    });
  });

  it("leaves the reader's own notes", async () => {
    await grantNotes(author, colleague);
    const ownNote = await createMedicalNote(colleague, note.personId);
    await grantNotes(colleague, author);

    await revokeNotes(author, colleague);

    expect(await listNoteIds(colleague)).toEqual([ownNote.id]);
  });

  it('also applies to those who received the note through the reader', async () => {
    const successor = await createSuccessor(admin, author, colleague);

    await revokeNotes(author, colleague);

    expect(await listNoteIds(successor)).toEqual([]);
  });

  it('by the author applies to a note that another physician granted', async () => {
    const successor = await createSuccessor(admin, author, colleague);

    await revokeNotes(author, successor);

    expect(await listNoteIds(successor)).toEqual([]);
  });

  it("by a grantor applies to another author's note", async () => {
    const successor = await createSuccessor(admin, author, colleague);

    await revokeNotes(colleague, successor);

    expect(await listNoteIds(successor)).toEqual([]);
  });

  it('by a successor does not apply to their grantor', async () => {
    await revokeNotes(await createSuccessor(admin, author, colleague), colleague);

    expect(await listNoteIds(colleague)).toEqual([note.id]);
  });
});

it('records a grant and a revocation in the audit log', async () => {
  await grantNotes(author, colleague);
  await revokeNotes(author, colleague);

  const { body } = await admin.get('/audit-events').query({ actorId: author.userId, recordType: 'member' });

  expect(body.events).toMatchObject([
    { action: 'revokeMedicalAccess', recordId: colleague.userId },
    { action: 'grantMedicalAccess', recordId: colleague.userId },
  ]);
});

describe('the overview', () => {
  it('gives the address of an account that an admin renamed', async () => {
    await putMember(admin, colleague, { name: 'Dr. Can Aksu' }).expect(200);

    expect((await fetchMedicalAccess(author)).colleagues).toMatchObject([
      { name: 'Dr. Can Aksu', email: colleague.email },
    ]);
  });

  it('counts granted and later notes separately', async () => {
    await createMedicalNote(author, note.personId);
    await grantNotes(author, colleague);
    await createMedicalNote(author, note.personId);

    expect((await fetchMedicalAccess(author)).colleagues).toMatchObject([
      { revocableNoteCount: 2, grantableNoteCount: 1 },
    ]);
  });

  it('names the colleague who holds notes that the member does not', async () => {
    expect(await fetchMedicalAccess(colleague)).toMatchObject({
      colleagues: [{ id: author.userId, hasOtherNotes: true }],
      hasOrphanedNotes: false,
    });
  });

  it('reports no other notes after a grant', async () => {
    await grantNotes(author, colleague);

    expect((await fetchMedicalAccess(colleague)).colleagues).toMatchObject([{ hasOtherNotes: false }]);
  });
});
