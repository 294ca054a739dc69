import type { Test } from 'supertest';
import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';
import { createMemberClient } from '../support/organization.js';

export const EXAMINATION_FIELDS: Omit<Schemas['ExaminationFields'], 'personId'> = {
  kind: 'periodic',
  examinedAt: '2025-06-01',
  result: 'fit',
  nextDueAt: '2099-06-01',
};

export const MEDICAL_NOTE_FIELDS = { notedAt: '2025-06-01', text: 'Audiometry shows hearing loss at 4 kHz.' };

export function createExamination(
  physician: TestClient,
  personId: string,
  fields: Partial<Schemas['ExaminationInput']> = {},
): Promise<Schemas['Examination']> {
  return physician.createRecord('examinations', { ...EXAMINATION_FIELDS, personId, ...fields });
}

/** The note has one file. */
export async function createMedicalNote(physician: TestClient, personId: string): Promise<Schemas['MedicalNote']> {
  const fileUrls = [await physician.uploadFile()];
  return physician.createRecord('medical-notes', { ...MEDICAL_NOTE_FIELDS, personId, fileUrls });
}

export async function listNoteIds(client: TestClient): Promise<string[]> {
  return (await client.listRecords('medicalNote')).map(({ id }) => id);
}

export async function fetchMedicalAccess(physician: TestClient): Promise<Schemas['MedicalAccess']> {
  return (await physician.get('/medical-access').expect(200)).body;
}

export async function grantNotes(
  grantor: TestClient,
  { userId }: { userId: string },
  { isSubscribed = false } = {},
): Promise<void> {
  const { colleagues } = await fetchMedicalAccess(grantor);
  const noteCount = colleagues.find(({ id }) => id === userId)!.grantableNoteCount;
  await grantor.post(`/medical-access/${userId}/grant`, { noteCount, isSubscribed }).expect(204);
}

export function revokeNotes(grantor: TestClient, reader: TestClient): Test {
  return grantor.post(`/medical-access/${reader.userId}/revoke`).expect(204);
}

/** Saves `client` as an unrestricted physician, except for `fields`. */
export function putMember(admin: TestClient, client: TestClient, fields: Partial<Schemas['MemberInput']> = {}): Test {
  return admin.put(`/members/${client.userId}`, { role: 'physician', unitScope: [], ...fields });
}

/** Resolves to a third physician, who received the notes of `author` from `colleague`. */
export async function createSuccessor(
  admin: TestClient,
  author: TestClient,
  colleague: TestClient,
): Promise<TestClient> {
  const successor = await createMemberClient(admin, 'physician');
  await grantNotes(author, colleague);
  await grantNotes(colleague, successor);
  return successor;
}
