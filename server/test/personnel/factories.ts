import type { Test } from 'supertest';
import type { Schemas } from '../../src/api.js';
import type { Employment } from '../../src/modules/personnel/people/queries.js';
import { changeEmployment } from '../../src/modules/personnel/people/service.js';
import { executeWrite } from '../../src/sync/write-path.js';
import type { TestClient } from '../support/client.js';
import { clock, getRuntime } from '../support/test-server.js';

let lastNationalId = 20_000_000_000;

export function createNationalId(): string {
  return String(++lastNationalId);
}

/** Each call has its own national ID. */
export function buildPersonFields(fields: Partial<Schemas['PersonInput']> = {}): Schemas['PersonFields'] {
  return {
    fullName: 'Ali Yılmaz',
    nationalId: createNationalId(),
    jobTitle: 'Operator',
    hireDate: '2022-03-01',
    ...fields,
  };
}

export function createPerson(
  client: TestClient,
  fields: Partial<Schemas['PersonInput']> = {},
): Promise<Schemas['PersonWithIdentity']> {
  return client.createRecord('people', buildPersonFields(fields));
}

export async function movePerson(
  client: TestClient,
  { id, version, fullName, nationalId, jobTitle, hireDate }: Schemas['PersonWithIdentity'],
  unitId: string,
): Promise<void> {
  await client
    .put(`/people/${id}`, { fullName, nationalId, jobTitle, hireDate, unitId, baseVersion: version })
    .expect(200);
}

/** `updatedAt` defaults to the test clock's time. */
export function activatePerson(
  client: TestClient,
  personId: string | null,
  input: Partial<Schemas['PersonInput']>,
): Test {
  return client.post(`/people/${personId}/activate`, { updatedAt: clock.getNow().toISOString(), ...input });
}

/** Sets the status without going through an approval. */
export async function setEmployment(client: TestClient, personId: string, changes: Partial<Employment>): Promise<void> {
  await executeWrite(getRuntime(), client, (context) => changeEmployment(context, personId, changes));
}

export const PPE_ITEM_FIELDS: Schemas['PpeItemFields'] = {
  item: 'Hard hat',
  issuedAt: '2026-06-01',
  replaceBy: '2029-06-01',
};

export function createQualification(
  client: TestClient,
  personId: string,
  fields: Partial<Schemas['QualificationFields']> = {},
): Promise<Schemas['Qualification']> {
  return client.createRecord('qualifications', { personId, kind: 'Forklift licence', ...fields });
}

export function createPpeIssue(
  client: TestClient,
  personId: string,
  fields: Partial<Schemas['PpeItemFields']> = {},
): Promise<Schemas['PpeIssue']> {
  return client.createRecord('ppe-issues', { personId, ...PPE_ITEM_FIELDS, ...fields });
}

export async function createInstruction(
  client: TestClient,
  fields: Partial<Schemas['InstructionFields']> = {},
): Promise<Schemas['Instruction']> {
  return client.createRecord('instructions', { title: 'Forklift use', fileUrl: await client.uploadFile(), ...fields });
}

/** A document of the company, unless `fields` name another owner. */
export async function createDocument(
  client: TestClient,
  fields: Partial<Schemas['DocumentFields']> = {},
): Promise<Schemas['Document']> {
  const owner = { ownerType: 'organization', ownerId: client.orgId };
  return client.createRecord('documents', { ...owner, name: 'Permit', url: await client.uploadFile(), ...fields });
}
