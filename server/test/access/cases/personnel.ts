import { randomUUID } from 'node:crypto';
import type { Role } from '../../../src/api.js';
import {
  buildPersonFields,
  createInstruction,
  createNationalId,
  createPerson,
  createPpeIssue,
  createQualification,
  PPE_ITEM_FIELDS,
  setEmployment,
} from '../../personnel/factories.js';
import { type AccessCases, ALL_ROLES, type OperationCase, type Scenario } from '../matrix.js';

const WRITER_ROLES: Role[] = ['admin', 'safety', 'hr'];
const READER_ROLES: Role[] = [...WRITER_ROLES, 'hazmat', 'ops', 'physician'];

async function createPersonId({ owner, unitId }: Scenario): Promise<string> {
  return (await createPerson(owner, { unitId })).id;
}

async function createInstructionPath({ owner, unitId }: Scenario): Promise<string> {
  return `/instructions/${(await createInstruction(owner, { unitId })).id}`;
}

function buildWriteCase(operationId: string, prepareRequest: OperationCase['prepareRequest']): OperationCase {
  return { operationId, allowedRoles: WRITER_ROLES, isUnitScoped: true, prepareRequest };
}

export default {
  operations: [
    buildWriteCase('savePerson', async ({ unitId }) => ({
      method: 'put',
      path: `/people/${randomUUID()}`,
      body: buildPersonFields({ unitId, birthDate: '1990-05-17', phone: '0555 000 00 00', email: 'ali@example.com' }),
    })),
    buildWriteCase('activatePerson', async ({ owner, unitId }) => {
      const fields = buildPersonFields({ unitId });
      const { id, updatedAt } = await createPerson(owner, fields);
      await setEmployment(owner, id, { status: 'candidate' });
      return { method: 'post', path: `/people/${id}/activate`, body: { ...fields, updatedAt } };
    }),
    buildWriteCase('deletePerson', async (scenario) => ({
      method: 'delete',
      path: `/people/${await createPersonId(scenario)}`,
    })),
    buildWriteCase('saveQualification', async (scenario) => ({
      method: 'put',
      path: `/qualifications/${randomUUID()}`,
      body: {
        personId: await createPersonId(scenario),
        kind: 'Forklift licence',
        number: 'G-1',
        expiresAt: '2030-01-01',
      },
    })),
    buildWriteCase('deleteQualification', async (scenario) => ({
      method: 'delete',
      path: `/qualifications/${(await createQualification(scenario.owner, await createPersonId(scenario))).id}`,
    })),
    buildWriteCase('savePpeIssue', async (scenario) => ({
      method: 'put',
      path: `/ppe-issues/${randomUUID()}`,
      body: { ...PPE_ITEM_FIELDS, personId: await createPersonId(scenario) },
    })),
    {
      ...buildWriteCase('distributePpe', async (scenario) => ({
        method: 'post',
        path: '/ppe-issues',
        body: { ...PPE_ITEM_FIELDS, issues: [{ id: randomUUID(), personId: await createPersonId(scenario) }] },
      })),
      newIdPaths: ['issues.0.id'],
    },
    buildWriteCase('deletePpeIssue', async (scenario) => ({
      method: 'delete',
      path: `/ppe-issues/${(await createPpeIssue(scenario.owner, await createPersonId(scenario))).id}`,
    })),
    buildWriteCase('saveInstruction', async ({ owner, unitId }) => ({
      method: 'put',
      path: `/instructions/${randomUUID()}`,
      body: { title: 'Forklift use', unitId, fileUrl: await owner.uploadFile() },
    })),
    buildWriteCase('deleteInstruction', async (scenario) => ({
      method: 'delete',
      path: await createInstructionPath(scenario),
    })),
    buildWriteCase('acknowledgeInstruction', async (scenario) => ({
      method: 'post',
      path: `${await createInstructionPath(scenario)}/acknowledge`,
      body: { personIds: [await createPersonId(scenario)], acknowledgedAt: '2026-06-01T08:00:00.000Z' },
    })),
    buildWriteCase('withdrawAcknowledgement', async (scenario) => ({
      method: 'post',
      path: `${await createInstructionPath(scenario)}/withdraw-acknowledgement`,
      body: { personId: await createPersonId(scenario) },
    })),
    {
      operationId: 'importPeople',
      allowedRoles: WRITER_ROLES,
      isUnitScoped: false,
      prepareRequest: async () => ({
        method: 'post',
        path: '/imports/people',
        file: { bytes: Buffer.from(`Full name,National ID\nAli Yılmaz,${createNationalId()}`), name: 'people.csv' },
      }),
    },
    {
      operationId: 'getPeopleTemplate',
      allowedRoles: WRITER_ROLES,
      isUnitScoped: false,
      prepareRequest: async () => ({ method: 'get', path: '/imports/people/template' }),
    },
    {
      operationId: 'exportPeople',
      allowedRoles: ALL_ROLES,
      isUnitScoped: false,
      prepareRequest: async () => ({ method: 'get', path: '/exports/people' }),
    },
  ],
  feed: [
    {
      recordType: 'person',
      readerRoles: ALL_ROLES,
      isUnitScoped: true,
      createRecord: ({ owner, unitId }) => createPerson(owner, { unitId }),
    },
    {
      recordType: 'personIdentity',
      readerRoles: [...WRITER_ROLES, 'physician'],
      isUnitScoped: true,
      createRecord: ({ owner, unitId }) => createPerson(owner, { unitId }),
    },
    {
      recordType: 'qualification',
      readerRoles: READER_ROLES,
      isUnitScoped: true,
      createRecord: async (scenario) => createQualification(scenario.owner, await createPersonId(scenario)),
    },
    {
      recordType: 'ppeIssue',
      readerRoles: READER_ROLES,
      isUnitScoped: true,
      createRecord: async (scenario) => createPpeIssue(scenario.owner, await createPersonId(scenario)),
    },
    {
      recordType: 'instruction',
      readerRoles: ALL_ROLES,
      isUnitScoped: true,
      createRecord: ({ owner, unitId }) => createInstruction(owner, { unitId }),
    },
    {
      recordType: 'acknowledgement',
      readerRoles: ALL_ROLES,
      isUnitScoped: true,
      async createRecord(scenario) {
        const { owner } = scenario;
        const instruction = await createInstruction(owner);
        await owner.post(`/instructions/${instruction.id}/acknowledge`, {
          personIds: [await createPersonId(scenario)],
        });
        return (await owner.listRecords('acknowledgement'))[0]!;
      },
    },
  ],
} satisfies AccessCases;
