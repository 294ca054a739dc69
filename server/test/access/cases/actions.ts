import { randomUUID } from 'node:crypto';
import type { Role, Schemas } from '../../../src/api.js';
import { buildActionFields, createAction, createActionComment } from '../../actions/factories.js';
import type { AccessCases, FeedCase, OperationCase, Scenario } from '../matrix.js';

type Module = Schemas['ServiceModule'];

const MODULES: Module[] = ['safety', 'hazmat'];
const WRITER_ROLES: Record<Module, Role[]> = {
  safety: ['admin', 'safety', 'field'],
  hazmat: ['admin', 'hazmat', 'field'],
};
const READER_ROLES: Record<Module, Role[]> = {
  safety: ['admin', 'safety', 'ops', 'physician'],
  hazmat: ['admin', 'safety', 'hazmat', 'ops'],
};
// One operation per access check. The others share these checks.
const HAZMAT_OPERATION_IDS = ['saveAction', 'deleteAction', 'startAction', 'verifyAction', 'exportActions'];

function listOperationCases(module: Module): OperationCase[] {
  const writerCase = { variant: module, module, isUnitScoped: true, allowedRoles: WRITER_ROLES[module] };
  const verifierRoles: Role[] = ['safety'];

  async function createOpenAction({ clients, owner, unitId }: Scenario): Promise<string> {
    return (await createAction(clients.admin, { module, unitId, ownerUserId: owner.userId })).id;
  }

  async function createDoneAction(scenario: Scenario): Promise<string> {
    const id = await createOpenAction(scenario);
    await scenario.owner.post(`/actions/${id}/complete`, {}).expect(200);
    return id;
  }

  return [
    {
      ...writerCase,
      operationId: 'saveAction',
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'put',
        path: `/actions/${randomUUID()}`,
        body: buildActionFields(owner.userId, {
          module,
          unitId,
          priority: 'high',
          kind: 'preventive',
          photoUrls: [await owner.uploadFile()],
        }),
      }),
    },
    {
      ...writerCase,
      operationId: 'deleteAction',
      prepareRequest: async (scenario) => ({ method: 'delete', path: `/actions/${await createOpenAction(scenario)}` }),
    },
    {
      ...writerCase,
      operationId: 'startAction',
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/actions/${await createOpenAction(scenario)}/start`,
      }),
    },
    {
      ...writerCase,
      operationId: 'completeAction',
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/actions/${await createOpenAction(scenario)}/complete`,
        body: { text: 'The guard is fitted.', photoUrls: [await scenario.owner.uploadFile()] },
      }),
    },
    {
      ...writerCase,
      operationId: 'verifyAction',
      allowedRoles: verifierRoles,
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/actions/${await createDoneAction(scenario)}/verify`,
      }),
    },
    {
      ...writerCase,
      operationId: 'returnAction',
      allowedRoles: verifierRoles,
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/actions/${await createDoneAction(scenario)}/return`,
        body: { reason: 'The guard is loose.' },
      }),
    },
    {
      operationId: 'exportActions',
      variant: module,
      module,
      allowedRoles: READER_ROLES[module],
      isUnitScoped: false,
      prepareRequest: async () => ({ method: 'get', path: `/exports/actions?module=${module}` }),
    },
    {
      ...writerCase,
      operationId: 'saveActionComment',
      allowedRoles: [...new Set([...WRITER_ROLES[module], ...verifierRoles])],
      prepareRequest: async (scenario) => ({
        method: 'put',
        path: `/action-comments/${randomUUID()}`,
        body: { actionId: await createOpenAction(scenario), photoUrls: [await scenario.owner.uploadFile()] },
      }),
    },
    {
      ...writerCase,
      operationId: 'deleteActionComment',
      // The author of the comment.
      allowedRoles: ['field'],
      prepareRequest: async (scenario) => ({
        method: 'delete',
        path: `/action-comments/${(await createActionComment(scenario.owner, await createOpenAction(scenario))).id}`,
      }),
    },
  ];
}

function listFeedCases(module: Module): FeedCase[] {
  const readerCase = { variant: module, module, isUnitScoped: true, readerRoles: READER_ROLES[module] };
  return [
    {
      ...readerCase,
      recordType: 'action',
      createRecord: async ({ owner, unitId }) =>
        createAction(owner, { module, unitId, photoUrls: [await owner.uploadFile()] }),
    },
    {
      ...readerCase,
      recordType: 'actionComment',
      createRecord: async ({ owner, unitId }) =>
        createActionComment(owner, (await createAction(owner, { module, unitId })).id, {
          photoUrls: [await owner.uploadFile()],
        }),
    },
  ];
}

export default {
  operations: [
    ...listOperationCases('safety'),
    ...listOperationCases('hazmat').filter(({ operationId }) => HAZMAT_OPERATION_IDS.includes(operationId)),
  ],
  feed: MODULES.flatMap(listFeedCases),
} satisfies AccessCases;
