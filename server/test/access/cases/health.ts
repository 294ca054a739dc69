import { randomUUID } from 'node:crypto';
import {
  createExamination,
  createMedicalNote,
  EXAMINATION_FIELDS,
  fetchMedicalAccess,
  grantNotes,
  MEDICAL_NOTE_FIELDS,
} from '../../health/factories.js';
import { createPerson } from '../../personnel/factories.js';
import { createMemberClient, createUnit } from '../../support/organization.js';
import type { AccessCases, OperationCase, Scenario } from '../matrix.js';

const PHYSICIAN_ONLY: Pick<OperationCase, 'allowedRoles' | 'module' | 'isUnitScoped'> = {
  allowedRoles: ['physician'],
  module: 'health',
  isUnitScoped: true,
};

async function createPersonId({ clients, unitId }: Scenario): Promise<string> {
  return (await createPerson(clients.admin, { unitId })).id;
}

async function createUnitExamination(scenario: Scenario): Promise<{ id: string }> {
  return createExamination(scenario.clients.physician, await createPersonId(scenario));
}

async function createUnitNote(scenario: Scenario): Promise<{ id: string }> {
  return createMedicalNote(scenario.clients.physician, await createPersonId(scenario));
}

async function createGrantedNote(scenario: Scenario): Promise<{ id: string }> {
  const { physician } = scenario.clients;
  const note = await createUnitNote(scenario);
  for (const { id } of (await fetchMedicalAccess(physician)).colleagues) await grantNotes(physician, { userId: id });
  return note;
}

/** The colleague's unit is new, so no note of another case is grantable to them. */
async function createColleagueId({ clients: { admin } }: Scenario): Promise<string> {
  const unit = await createUnit(admin, { name: randomUUID() });
  return (await createMemberClient(admin, 'physician', { unitScope: [unit.id] })).userId;
}

export default {
  operations: [
    {
      ...PHYSICIAN_ONLY,
      operationId: 'saveExamination',
      prepareRequest: async (scenario) => ({
        method: 'put',
        path: `/examinations/${randomUUID()}`,
        body: {
          ...EXAMINATION_FIELDS,
          personId: await createPersonId(scenario),
          result: 'fitWithRestrictions',
          restrictions: 'No work at height',
        },
      }),
    },
    {
      ...PHYSICIAN_ONLY,
      operationId: 'deleteExamination',
      prepareRequest: async (scenario) => ({
        method: 'delete',
        path: `/examinations/${(await createUnitExamination(scenario)).id}`,
      }),
    },
    {
      ...PHYSICIAN_ONLY,
      operationId: 'saveMedicalNote',
      prepareRequest: async (scenario) => ({
        method: 'put',
        path: `/medical-notes/${randomUUID()}`,
        body: {
          ...MEDICAL_NOTE_FIELDS,
          personId: await createPersonId(scenario),
          fileUrls: [await scenario.owner.uploadFile()],
        },
      }),
    },
    {
      ...PHYSICIAN_ONLY,
      operationId: 'deleteMedicalNote',
      prepareRequest: async (scenario) => ({
        method: 'delete',
        path: `/medical-notes/${(await createUnitNote(scenario)).id}`,
      }),
    },
    {
      ...PHYSICIAN_ONLY,
      operationId: 'reviewMedicalNote',
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/medical-notes/${(await createUnitNote(scenario)).id}/review`,
        body: { redactedTexts: [], keptTexts: [] },
      }),
    },
    {
      ...PHYSICIAN_ONLY,
      operationId: 'getMedicalAccess',
      isUnitScoped: false,
      prepareRequest: async () => ({ method: 'get', path: '/medical-access' }),
    },
    {
      ...PHYSICIAN_ONLY,
      operationId: 'grantMedicalAccess',
      isUnitScoped: false,
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/medical-access/${await createColleagueId(scenario)}/grant`,
        body: { noteCount: 0, isSubscribed: true },
      }),
    },
    {
      ...PHYSICIAN_ONLY,
      operationId: 'revokeMedicalAccess',
      isUnitScoped: false,
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/medical-access/${await createColleagueId(scenario)}/revoke`,
      }),
    },
  ],
  feed: [
    {
      recordType: 'examination',
      readerRoles: ['physician', 'admin', 'safety', 'hr', 'ops'],
      module: 'health',
      isUnitScoped: true,
      createRecord: createUnitExamination,
    },
    {
      recordType: 'medicalNote',
      variant: 'granted',
      readerRoles: ['physician'],
      module: 'health',
      isUnitScoped: true,
      createRecord: createGrantedNote,
    },
    {
      recordType: 'medicalNote',
      variant: 'not granted',
      readerRoles: [],
      module: 'health',
      isUnitScoped: true,
      createRecord: createUnitNote,
    },
  ],
} satisfies AccessCases;
