import type { Test } from 'supertest';
import type { Schemas } from '../../src/api.js';
import { createNationalId, createPerson, setEmployment } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';

type ApprovalRequest = Schemas['ApprovalRequest'];

export const OFFER_FIELDS = { salary: 52_500.55, startAt: '2031-02-03' };
export const FUTURE_TERMINATION: Schemas['TerminationInput'] = { terminationDate: '2031-03-31', reason: 'resignation' };

export async function createOpenPosting(
  client: TestClient,
  fields: Partial<Schemas['PostingFields']> = {},
): Promise<Schemas['Posting']> {
  const { id } = await client.createRecord<Schemas['Posting']>('postings', { title: 'Process technician', ...fields });
  return (await client.post(`/postings/${id}/open`).expect(200)).body;
}

export function createCandidate(
  client: TestClient,
  fields: Partial<Schemas['CandidateFields']> = {},
): Promise<Schemas['Candidate']> {
  return client.createRecord('candidates', { fullName: 'Zeynep Arslan', ...fields });
}

/** Creates the candidate and the posting too, both in `candidateFields.unitId`. */
export async function createApplication(
  client: TestClient,
  candidateFields: Partial<Schemas['CandidateFields']> = {},
): Promise<Schemas['Application']> {
  const posting = await createOpenPosting(client, { unitId: candidateFields.unitId });
  const candidate = await createCandidate(client, candidateFields);
  return client.createRecord('applications', { postingId: posting.id, candidateId: candidate.id });
}

/** A draft, which puts its new application at the offer stage. */
export async function createOffer(
  client: TestClient,
  candidateFields: Partial<Schemas['CandidateFields']> = {},
): Promise<Schemas['Offer']> {
  const application = await createApplication(client, candidateFields);
  return client.createRecord('offers', { applicationId: application.id, ...OFFER_FIELDS });
}

export async function getPendingRequest(client: TestClient, subjectId: string): Promise<ApprovalRequest> {
  const requests = await client.listRecords('approvalRequest');
  return requests.find((request) => request.subjectId === subjectId && request.status === 'pending')!;
}

export async function createOfferRequest(client: TestClient, unitId?: string): Promise<ApprovalRequest> {
  const offer = await createOffer(client, { unitId });
  await client.post(`/offers/${offer.id}/submit`).expect(200);
  return getPendingRequest(client, offer.id);
}

export async function createHireRequest(
  client: TestClient,
  candidateFields: Partial<Schemas['CandidateFields']> = {},
  nationalId = createNationalId(),
): Promise<ApprovalRequest> {
  const { applicationId } = await createOffer(client, candidateFields);
  await client.post(`/applications/${applicationId}/request-hire`, { nationalId }).expect(200);
  return getPendingRequest(client, applicationId);
}

export async function createTerminationRequest(
  client: TestClient,
  { personId, ...input }: Partial<Schemas['TerminationInput']> & { personId?: string } = {},
): Promise<ApprovalRequest> {
  const subjectId = personId ?? (await createPerson(client)).id;
  await client.post(`/people/${subjectId}/request-termination`, { ...FUTURE_TERMINATION, ...input }).expect(200);
  return getPendingRequest(client, subjectId);
}

export async function setApprovers(
  admin: TestClient,
  kind: Schemas['ApprovalKind'],
  approvers: TestClient[],
): Promise<Schemas['ApprovalPolicy']> {
  const fields = { kind, approverIds: approvers.map((approver) => approver.userId) };
  const policy = (await admin.listRecords('approvalPolicy')).find((existing) => existing.kind === kind);
  if (!policy) return admin.createRecord('approval-policies', fields);
  return (await admin.put(`/approval-policies/${policy.id}`, { ...fields, baseVersion: policy.version }).expect(200))
    .body;
}

export function approveRequest(client: TestClient, { id }: ApprovalRequest, signatureUrl?: string): Test {
  return client.post(`/approval-requests/${id}/approve`, { signatureUrl });
}

export function rejectRequest(client: TestClient, { id }: ApprovalRequest, reason = 'No budget'): Test {
  return client.post(`/approval-requests/${id}/reject`, { reason });
}

export async function createFormerEmployee(
  admin: TestClient,
  fields: Partial<Schemas['PersonInput']> = {},
): Promise<Schemas['PersonWithIdentity']> {
  const person = await createPerson(admin, { fullName: 'Zeynep Kaya', ...fields });
  await setEmployment(admin, person.id, { status: 'terminated', terminationDate: '2025-06-30' });
  return person;
}
