import { randomUUID } from 'node:crypto';
import {
  createExamination,
  createMedicalNote,
  EXAMINATION_FIELDS,
  MEDICAL_NOTE_FIELDS,
} from '../../health/factories.js';
import { createPerson } from '../../personnel/factories.js';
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
      readerRoles: ['physician'],
      module: 'health',
      isUnitScoped: true,
      createRecord: createUnitNote,
    },
  ],
} satisfies AccessCases;
