import { randomUUID } from 'node:crypto';
import type { Role, Schemas } from '../../../src/api.js';
import { buildNewAction } from '../../actions/factories.js';
import { createFirm } from '../../organization/factories.js';
import { CONTRACT_FIELDS, createContract, createVisit, VISIT_FIELDS } from '../../visits/factories.js';
import type { AccessCases, FeedCase, OperationCase, Scenario } from '../matrix.js';

type Module = Schemas['ServiceModule'];

const MODULES: Module[] = ['safety', 'hazmat'];
const ROLES: Record<Module, Record<'readers' | 'contractWriters' | 'visitWriters' | 'actionWriters', Role[]>> = {
  safety: {
    readers: ['admin', 'safety', 'ops', 'physician'],
    contractWriters: ['admin', 'safety'],
    visitWriters: ['admin', 'safety', 'field', 'physician'],
    actionWriters: ['admin', 'safety', 'field'],
  },
  hazmat: {
    readers: ['admin', 'hazmat', 'ops'],
    contractWriters: ['admin', 'hazmat'],
    visitWriters: ['admin', 'hazmat'],
    actionWriters: ['admin', 'hazmat'],
  },
};

async function buildContract(module: Module, { clients, owner, unitId }: Scenario): Promise<Schemas['ContractFields']> {
  const firmId = (await createFirm(clients.admin)).id;
  return { ...CONTRACT_FIELDS, module, unitId, firmId, fileUrl: await owner.uploadFile(), notes: 'Renews yearly.' };
}

async function buildVisit(module: Module, { clients, owner, unitId }: Scenario): Promise<Schemas['VisitFields']> {
  const firmId = (await createFirm(clients.admin)).id;
  return {
    ...VISIT_FIELDS,
    module,
    unitId,
    firmId,
    contractId: (await createContract(clients.admin, { module, firmId })).id,
    visitorUserId: owner.userId,
    recommendations: [{ id: randomUUID(), text: 'Clear the escape route.' }],
    lat: 40.8,
    lng: 29.4,
    photoUrls: [await owner.uploadFile()],
  };
}

async function addContract(module: Module, scenario: Scenario): Promise<Schemas['Contract']> {
  return createContract(scenario.owner, await buildContract(module, scenario));
}

async function addVisit(module: Module, scenario: Scenario): Promise<Schemas['Visit']> {
  return createVisit(scenario.owner, await buildVisit(module, scenario));
}

function listOperationCases(module: Module): OperationCase[] {
  const { contractWriters, visitWriters, actionWriters } = ROLES[module];
  const common = { variant: module, module, isUnitScoped: true };
  return [
    {
      ...common,
      operationId: 'saveContract',
      allowedRoles: contractWriters,
      prepareRequest: async (scenario) => ({
        method: 'put',
        path: `/contracts/${randomUUID()}`,
        body: await buildContract(module, scenario),
      }),
    },
    {
      ...common,
      operationId: 'deleteContract',
      allowedRoles: contractWriters,
      prepareRequest: async (scenario) => ({
        method: 'delete',
        path: `/contracts/${(await addContract(module, scenario)).id}`,
      }),
    },
    {
      ...common,
      operationId: 'saveVisit',
      allowedRoles: visitWriters,
      newIdPaths: ['recommendations.0.id'],
      prepareRequest: async (scenario) => ({
        method: 'put',
        path: `/visits/${randomUUID()}`,
        body: await buildVisit(module, scenario),
      }),
    },
    {
      ...common,
      operationId: 'deleteVisit',
      allowedRoles: visitWriters,
      prepareRequest: async (scenario) => ({
        method: 'delete',
        path: `/visits/${(await addVisit(module, scenario)).id}`,
      }),
    },
    {
      ...common,
      operationId: 'createRecommendationAction',
      allowedRoles: actionWriters,
      newIdPaths: ['action.id'],
      async prepareRequest(scenario) {
        const { id, recommendations } = await addVisit(module, scenario);
        const body = { recommendationId: recommendations[0]!.id, action: buildNewAction(scenario.owner.userId) };
        return { method: 'post', path: `/visits/${id}/create-action`, body };
      },
    },
  ];
}

function listFeedCases(module: Module): FeedCase[] {
  const common = { variant: module, module, readerRoles: ROLES[module].readers, isUnitScoped: true };
  return [
    { ...common, recordType: 'contract', createRecord: (scenario) => addContract(module, scenario) },
    { ...common, recordType: 'visit', createRecord: (scenario) => addVisit(module, scenario) },
  ];
}

export default {
  operations: MODULES.flatMap(listOperationCases),
  feed: MODULES.flatMap(listFeedCases),
} satisfies AccessCases;
