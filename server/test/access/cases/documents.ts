import { randomUUID } from 'node:crypto';
import type { Role, Schemas } from '../../../src/api.js';
import { createDocument, createPerson } from '../../personnel/factories.js';
import { type AccessCases, ALL_ROLES, type FeedCase, type OperationCase, type Scenario } from '../matrix.js';

interface OwnerCase {
  ownerType: Schemas['Document']['ownerType'];
  allowedRoles: Role[];
  readerRoles: Role[];
  isUnitScoped: boolean;
  getOwnerId(scenario: Scenario): Promise<string>;
}

const OWNER_CASES: OwnerCase[] = [
  {
    ownerType: 'person',
    allowedRoles: ['admin', 'hr'],
    readerRoles: ['admin', 'hr'],
    isUnitScoped: true,
    getOwnerId: async ({ owner, unitId }) => (await createPerson(owner, { unitId })).id,
  },
  {
    ownerType: 'unit',
    allowedRoles: ['admin'],
    readerRoles: ALL_ROLES,
    isUnitScoped: true,
    getOwnerId: async ({ unitId }) => unitId,
  },
  {
    ownerType: 'organization',
    allowedRoles: ['admin'],
    readerRoles: ALL_ROLES,
    isUnitScoped: false,
    getOwnerId: async ({ owner }) => owner.orgId,
  },
];

export default {
  operations: OWNER_CASES.flatMap(({ ownerType, allowedRoles, isUnitScoped, getOwnerId }): OperationCase[] => [
    {
      operationId: 'saveDocument',
      variant: ownerType,
      allowedRoles,
      isUnitScoped,
      prepareRequest: async (scenario) => ({
        method: 'put',
        path: `/documents/${randomUUID()}`,
        body: {
          ownerType,
          ownerId: await getOwnerId(scenario),
          name: 'Permit',
          url: await scenario.owner.uploadFile(),
        },
      }),
    },
    {
      operationId: 'deleteDocument',
      variant: ownerType,
      allowedRoles,
      isUnitScoped,
      async prepareRequest(scenario) {
        const { id } = await createDocument(scenario.owner, { ownerType, ownerId: await getOwnerId(scenario) });
        return { method: 'delete', path: `/documents/${id}` };
      },
    },
  ]),
  feed: OWNER_CASES.map(({ ownerType, readerRoles, isUnitScoped, getOwnerId }): FeedCase => ({
    recordType: 'document',
    variant: ownerType,
    readerRoles,
    isUnitScoped,
    createRecord: async (scenario) =>
      createDocument(scenario.owner, { ownerType, ownerId: await getOwnerId(scenario) }),
  })),
} satisfies AccessCases;
