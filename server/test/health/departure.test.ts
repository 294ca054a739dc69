import { beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { createFirm } from '../organization/factories.js';
import { createPerson } from '../personnel/factories.js';
import { buildOwnFields, eraseSubject } from '../privacy/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { createMedicalNote, fetchMedicalAccess, grantNotes, listNoteIds, putMember, revokeNotes } from './factories.js';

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

/** Resolves to a third physician, who received the note from `colleague`. */
async function createSuccessor(): Promise<TestClient> {
  const successor = await createPhysician();
  await grantNotes(author, colleague);
  await grantNotes(colleague, successor);
  return successor;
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
    const successor = await createSuccessor();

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

  it('the author reads their own note', async () => {
    await suspendAndRestore(author);

    expect(await listNoteIds(author)).toEqual([note.id]);
  });
});

it('removes the note from a replica that was offline throughout a deactivation', async () => {
  await grantNotes(author, colleague);
  const { cursor } = await colleague.pullChanges();

  await suspendAndRestoreMembership(colleague);

  expect((await colleague.pullChanges(cursor)).removedIds.medicalNote).toEqual([note.id]);
});

it('ignores a revocation by a grantor whose own grant has ended', async () => {
  const successor = await createSuccessor();
  await suspendAndRestoreRole(colleague);

  await revokeNotes(colleague, successor);

  expect(await listNoteIds(successor)).toEqual([note.id]);
});

it('reports the notes of a physician who left without a grant', async () => {
  await deactivateMember(author);

  expect(await fetchMedicalAccess(colleague)).toEqual({ colleagues: [], hasOrphanedNotes: true });
});
