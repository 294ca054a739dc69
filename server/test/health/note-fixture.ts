import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { expect } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { INCIDENT_FIELDS } from '../incidents/factories.js';
import { createPerson } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { createExamination, createMedicalNote, MEDICAL_NOTE_FIELDS } from './factories.js';

export const EARLIER_INSTANT = '2020-01-01T00:00:00.000Z';

interface NoteFixture {
  admin: TestClient;
  physician: TestClient;
  note: Schemas['MedicalNote'];
  fileUrl: string;
}

/** An organization whose only employee has an examination, and a note with one file. */
export async function createNoteFixture(): Promise<NoteFixture> {
  const admin = await createAdminClient();
  const physician = await createMemberClient(admin, 'physician');
  const person = await createPerson(admin);
  await createExamination(physician, person.id);
  const note = await createMedicalNote(physician, person.id);
  return { admin, physician, note, fileUrl: note.fileUrls[0]! };
}

export function expectNoMedicalContent(value: unknown, { text, fileUrls }: Schemas['MedicalNote']): void {
  for (const content of [text, ...fileUrls]) expect(JSON.stringify(value)).not.toContain(content);
}

export function putNote(
  client: TestClient,
  { id, personId, notedAt }: Schemas['MedicalNote'],
  fields: Partial<Schemas['MedicalNoteInput']> = {},
): Test {
  return client.put(`/medical-notes/${id}`, { personId, notedAt, text: 'Other text', ...fields });
}

export function putIncidentWithFile(client: TestClient, fileUrl: string): Test {
  return client.put(`/incidents/${randomUUID()}`, { ...INCIDENT_FIELDS, photoUrls: [fileUrl] });
}

export function putNewNoteWithFile(client: TestClient, personId: string, fileUrl: string): Test {
  return client.put(`/medical-notes/${randomUUID()}`, { ...MEDICAL_NOTE_FIELDS, personId, fileUrls: [fileUrl] });
}
