import { randomUUID } from 'node:crypto';
import { createPerson } from '../../personnel/factories.js';
import {
  buildOwnFields,
  buildPersonSubject,
  completeRequest,
  createDeletionRequest,
  fetchPreview,
} from '../../privacy/factories.js';
import { type AccessCases, ALL_ROLES, type OperationCase, type Scenario } from '../matrix.js';

const ADMIN_ONLY: Pick<OperationCase, 'allowedRoles' | 'isUnitScoped'> = {
  allowedRoles: ['admin'],
  isUnitScoped: false,
};

async function createPersonRequest({ clients: { admin } }: Scenario): Promise<{ id: string }> {
  return createDeletionRequest(
    admin,
    buildPersonSubject(await createPerson(admin, { fullName: `Ali ${randomUUID()}` })),
  );
}

async function createRequestPath(scenario: Scenario, suffix: string): Promise<string> {
  return `/deletion-requests/${(await createPersonRequest(scenario)).id}/${suffix}`;
}

export default {
  operations: [
    {
      ...ADMIN_ONLY,
      operationId: 'saveDeletionRequest',
      variant: 'for another person',
      prepareRequest: async ({ clients }) => ({
        method: 'put',
        path: `/deletion-requests/${randomUUID()}`,
        body: {
          ...buildPersonSubject(await createPerson(clients.admin)),
          subjectName: 'Ali Yılmaz',
          nationalId: '31415926590',
          phone: '0532 987 65 43',
          email: 'ali@example.com',
          note: 'By letter',
          receivedAt: '2025-01-04',
        },
      }),
    },
    {
      operationId: 'saveDeletionRequest',
      variant: 'for oneself',
      allowedRoles: ALL_ROLES,
      isUnitScoped: false,
      prepareRequest: async ({ owner }) => ({
        method: 'put',
        path: `/deletion-requests/${randomUUID()}`,
        body: buildOwnFields(owner),
      }),
    },
    {
      ...ADMIN_ONLY,
      operationId: 'withdrawDeletionRequest',
      prepareRequest: async (scenario) => ({ method: 'post', path: await createRequestPath(scenario, 'withdraw') }),
    },
    {
      ...ADMIN_ONLY,
      operationId: 'declineDeletionRequest',
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: await createRequestPath(scenario, 'decline'),
        body: { reason: 'Still employed' },
      }),
    },
    {
      ...ADMIN_ONLY,
      operationId: 'getErasurePreview',
      prepareRequest: async (scenario) => ({ method: 'get', path: await createRequestPath(scenario, 'preview') }),
    },
    {
      ...ADMIN_ONLY,
      operationId: 'completeDeletionRequest',
      async prepareRequest(scenario) {
        const { admin } = scenario.clients;
        const request = await createPersonRequest(scenario);
        const includedIds = [(await createPerson(admin, { fullName: `Ali ${randomUUID()}` })).id];
        const { hash } = await fetchPreview(admin, request, includedIds);
        return {
          method: 'post',
          path: `/deletion-requests/${request.id}/complete`,
          body: { previewHash: hash, includedIds, keptKeys: ['task:1'] },
        };
      },
    },
    {
      ...ADMIN_ONLY,
      operationId: 'exportOrganization',
      prepareRequest: async () => ({ method: 'get', path: '/exports/organization' }),
    },
  ],
  feed: [
    { recordType: 'deletionRequest', readerRoles: ['admin'], isUnitScoped: false, createRecord: createPersonRequest },
    {
      recordType: 'erasure',
      readerRoles: ALL_ROLES,
      isUnitScoped: false,
      async createRecord(scenario) {
        const { admin } = scenario.clients;
        const request = await createPersonRequest(scenario);
        return (await completeRequest(admin, request, (await fetchPreview(admin, request)).hash).expect(200)).body;
      },
    },
  ],
} satisfies AccessCases;
