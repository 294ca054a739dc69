import { beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { createFirm } from '../organization/factories.js';
import { createPerson } from '../personnel/factories.js';
import { buildOwnFields, eraseSubject } from '../privacy/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import {
  createMedicalNote,
  createSuccessor,
  fetchMedicalAccess,
  grantNotes,
  listNoteIds,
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
  const person = await createPerson(admin);
  note = await createMedicalNote(author, person.id);
});

function createPhysician(): Promise<TestClient> {
  return createMemberClient(admin, 'physician');
}

async function deactivateMember({ userId }: TestClient): Promise<void> {
  await admin.post(`/members/${userId}/deactivate`).expect(200);
}

async function suspendAndRestoreMembership(client: TestClient): Promise<void> {
  await deactivateMember(client);
  await admin.post(`/members/${client.userId}/reactivate`).expect(200);
}

async function suspendAndRestoreRole(client: TestClient): Promise<void> {
  await putMember(admin, client, { role: 'hr' }).expect(200);
  await putMember(admin, client).expect(200);
}

async function suspendAndRestoreFirmLink(client: TestClient): Promise<void> {
  const firm = await createFirm(admin);
  await putMember(admin, client, { firmId: firm.id }).expect(200);
  await admin.post(`/firms/${firm.id}/unlink`).expect(200);
  await admin.post(`/firms/${firm.id}/link`).expect(200);
}

describe('a grant', () => {
  it.each([
    ['deactivated', deactivateMember],
    ['erased', (client: TestClient) => eraseSubject(admin, buildOwnFields(client))],
  ])('stays with a successor after the author and the grantor are %s', async (_name, removeMember) => {
    const successor = await createSuccessor(admin, author, colleague);

    await removeMember(author);
    await removeMember(colleague);

    expect(await listNoteIds(successor)).toEqual([note.id]);
  });

  it('can be made by a reader after the author has left', async () => {
    const successor = await createPhysician();
    await grantNotes(author, colleague);
    await deactivateMember(author);

    await grantNotes(colleague, successor);

    expect(await listNoteIds(successor)).toEqual([note.id]);
  });
});

describe.each([
  ['membership', suspendAndRestoreMembership],
  ['role', suspendAndRestoreRole],
  ['firm link', suspendAndRestoreFirmLink],
])('after an admin ends and restores the %s', (_name, suspendAndRestore) => {
  it('a reader has neither the granted notes nor the later ones', async () => {
    await grantNotes(author, colleague, { isSubscribed: true });

    await suspendAndRestore(colleague);
    await createMedicalNote(author, note.personId);

    expect(await listNoteIds(colleague)).toEqual([]);
  });

  it('the author does not read their own note', async () => {
    await suspendAndRestore(author);

    expect(await listNoteIds(author)).toEqual([]);
  });
});

describe('a reactivated author', () => {
  it.each([
    ['the file', () => author.downloadFile(note.fileUrls[0]!)],
    ['the history', () => author.get(`/audit-events/medicalNote/${note.id}`)],
    ['a DELETE', () => author.delete(`/medical-notes/${note.id}`)],
  ])('gets 404 for %s of their earlier note', async (_name, send) => {
    await suspendAndRestoreMembership(author);

    expect((await send()).status).toBe(404);
  });

  it('cannot grant their earlier note', async () => {
    await suspendAndRestoreMembership(author);

    await grantNotes(author, colleague);

    expect(await listNoteIds(colleague)).toEqual([]);
  });

  it('cannot revoke their earlier note', async () => {
    await grantNotes(author, colleague);
    await suspendAndRestoreMembership(author);

    await revokeNotes(author, colleague);

    expect(await listNoteIds(colleague)).toEqual([note.id]);
  });

  it('loses the note from a replica that was offline throughout', async () => {
    const { cursor } = await author.pullChanges();

    await suspendAndRestoreMembership(author);

    expect((await author.pullChanges(cursor)).removedIds.medicalNote).toEqual([note.id]);
  });

  it('reads a note that they write afterwards', async () => {
    await suspendAndRestoreMembership(author);

    const laterNote = await createMedicalNote(author, note.personId);

    expect(await listNoteIds(author)).toEqual([laterNote.id]);
  });

  it("gets the unchanged note back through a reader's grant", async () => {
    await grantNotes(author, colleague);
    await suspendAndRestoreMembership(author);

    await grantNotes(colleague, author);

    expect(await author.listRecords('medicalNote')).toEqual([note]);
  });

  it('has hasLockedOwnNotes until the note is granted back', async () => {
    await grantNotes(author, colleague);
    await suspendAndRestoreMembership(author);
    expect((await fetchMedicalAccess(author)).hasLockedOwnNotes).toBe(true);

    await grantNotes(colleague, author);

    expect((await fetchMedicalAccess(author)).hasLockedOwnNotes).toBe(false);
  });
});

it('removes the note from a replica that was offline throughout a deactivation', async () => {
  await grantNotes(author, colleague);
  const { cursor } = await colleague.pullChanges();

  await suspendAndRestoreMembership(colleague);

  expect((await colleague.pullChanges(cursor)).removedIds.medicalNote).toEqual([note.id]);
});

it('ignores a revocation by a grantor whose own grant has ended', async () => {
  const successor = await createSuccessor(admin, author, colleague);
  await suspendAndRestoreRole(colleague);

  await revokeNotes(colleague, successor);

  expect(await listNoteIds(successor)).toEqual([note.id]);
});

it('reports the notes of a physician who left without a grant', async () => {
  await deactivateMember(author);

  expect(await fetchMedicalAccess(colleague)).toEqual({
    colleagues: [],
    hasOrphanedNotes: true,
    hasLockedOwnNotes: false,
  });
});
