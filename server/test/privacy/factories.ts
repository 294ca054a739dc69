import type { Test } from 'supertest';
import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';
import { runQueuedJobs } from '../support/test-server.js';

type RequestFields = Schemas['DeletionRequestFields'];

export const SUBJECT = {
  fullName: 'İlkay Işıkçı',
  nationalId: '31415926590',
  email: 'ilkay@private.example',
  phone: '0532 987 65 43',
};

export function createDeletionRequest(client: TestClient, fields: RequestFields): Promise<Schemas['DeletionRequest']> {
  return client.createRecord('deletion-requests', fields);
}

export function buildOwnFields({ userId }: TestClient): RequestFields {
  return { subjectType: 'member', subjectId: userId };
}

export function buildPersonSubject({ id }: { id: string }): RequestFields {
  return { subjectType: 'person', subjectId: id };
}

export async function fetchPreview(
  admin: TestClient,
  { id }: { id: string },
  includedIds: string[] = [],
): Promise<Schemas['ErasurePreview']> {
  const query = { includedIds: includedIds.join() || undefined };
  return (await admin.get(`/deletion-requests/${id}/preview`).query(query).expect(200)).body;
}

export function completeRequest(
  admin: TestClient,
  { id }: { id: string },
  previewHash: string,
  input: Partial<Schemas['ErasureInput']> = {},
): Test {
  return admin.post(`/deletion-requests/${id}/complete`, { previewHash, includedIds: [], keptKeys: [], ...input });
}

/** Logs and completes a request, and runs its job. */
export async function eraseSubject(
  admin: TestClient,
  fields: RequestFields,
  input: Partial<Schemas['ErasureInput']> = {},
): Promise<void> {
  const request = await createDeletionRequest(admin, fields);
  const { hash } = await fetchPreview(admin, request, input.includedIds);
  await completeRequest(admin, request, hash, input).expect(200);
  await runQueuedJobs();
}
