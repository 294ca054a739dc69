import { randomUUID } from 'node:crypto';
import { createMemberClient, createUnit } from '../../support/organization.js';
import { type AccessCases, ALL_ROLES } from '../matrix.js';

export default {
  operations: [
    {
      operationId: 'saveOrganization',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async () => ({ method: 'put', path: '', body: { name: 'Test Kimya' } }),
    },
    {
      operationId: 'saveUnit',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async ({ unitId }) => ({
        method: 'put',
        path: `/units/${randomUUID()}`,
        body: { name: 'Canteen', type: 'annex', parentId: unitId },
      }),
    },
    {
      operationId: 'deleteUnit',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async ({ owner }) => ({ method: 'delete', path: `/units/${(await createUnit(owner)).id}` }),
    },
    {
      operationId: 'inviteMember',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async ({ unitId }) => ({
        method: 'post',
        path: '/invitations',
        body: { email: `${randomUUID()}@example.com`, name: 'Invitee', role: 'field', unitScope: [unitId] },
      }),
    },
    {
      operationId: 'saveMember',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'put',
        path: `/members/${(await createMemberClient(owner, 'field')).userId}`,
        body: { role: 'ops', unitScope: [unitId] },
      }),
    },
  ],
  feed: [
    {
      recordType: 'organization',
      readerRoles: ALL_ROLES,
      isUnitScoped: false,
      createRecord: async ({ owner }) => ({ id: owner.orgId }),
    },
    {
      recordType: 'unit',
      readerRoles: ALL_ROLES,
      isUnitScoped: true,
      createRecord: async ({ unitId }) => ({ id: unitId }),
    },
    {
      recordType: 'member',
      readerRoles: ALL_ROLES,
      isUnitScoped: false,
      createRecord: async ({ owner }) => ({ id: owner.userId }),
    },
  ],
} satisfies AccessCases;
