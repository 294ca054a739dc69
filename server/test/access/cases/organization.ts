import { randomUUID } from 'node:crypto';
import { createIncident } from '../../incidents/factories.js';
import { buildFirmFields, createFirm, inviteMember } from '../../organization/factories.js';
import { createPerson } from '../../personnel/factories.js';
import { createMemberClient, createUnit } from '../../support/organization.js';
import { type AccessCases, ALL_ROLES } from '../matrix.js';

const CONTACT_FIELDS = { phone: '0262 000 00 00', email: 'info@example.com' };

export default {
  accountOperations: { setName: 'token', setLanguage: 'token', listSessions: 'token', revokeSession: 'token' },
  operations: [
    {
      operationId: 'saveOrganization',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async ({ clients }) => ({
        method: 'put',
        path: '',
        body: {
          name: 'Test Kimya',
          naceCode: '203011',
          timeZone: 'Europe/Istanbul',
          ...CONTACT_FIELDS,
          specialistUserId: clients.safety.userId,
          physicianUserId: clients.physician.userId,
        },
      }),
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
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'post',
        path: '/invitations',
        body: {
          email: `${randomUUID()}@example.com`,
          name: 'Invitee',
          role: 'field',
          unitScope: [unitId],
          firmId: (await createFirm(owner)).id,
        },
      }),
    },
    {
      operationId: 'saveMember',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'put',
        path: `/members/${(await createMemberClient(owner, 'field')).userId}`,
        body: {
          name: 'Onur Çelik',
          phone: CONTACT_FIELDS.phone,
          personId: (await createPerson(owner)).id,
          role: 'ops',
          unitScope: [unitId],
          firmId: (await createFirm(owner)).id,
        },
      }),
    },
    {
      operationId: 'resendInvitation',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      async prepareRequest({ owner }) {
        const { body: invitee } = await inviteMember(owner).expect(200);
        return { method: 'post', path: `/members/${invitee.id}/resend-invitation` };
      },
    },
    {
      operationId: 'withdrawInvitation',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      async prepareRequest({ owner }) {
        const { body: invitee } = await inviteMember(owner).expect(200);
        return { method: 'delete', path: `/members/${invitee.id}` };
      },
    },
    {
      operationId: 'deactivateMember',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async ({ owner }) => ({
        method: 'post',
        path: `/members/${(await createMemberClient(owner, 'field')).userId}/deactivate`,
      }),
    },
    {
      operationId: 'reactivateMember',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async ({ owner }) => ({
        method: 'post',
        path: `/members/${(await createMemberClient(owner, 'field')).userId}/reactivate`,
      }),
    },
    {
      operationId: 'saveFirm',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async () => ({
        method: 'put',
        path: `/firms/${randomUUID()}`,
        body: { ...buildFirmFields(), ...CONTACT_FIELDS },
      }),
    },
    {
      operationId: 'deleteFirm',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async ({ owner }) => ({ method: 'delete', path: `/firms/${(await createFirm(owner)).id}` }),
    },
    {
      operationId: 'linkFirm',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async ({ owner }) => ({ method: 'post', path: `/firms/${(await createFirm(owner)).id}/link` }),
    },
    {
      operationId: 'unlinkFirm',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async ({ owner }) => ({ method: 'post', path: `/firms/${(await createFirm(owner)).id}/unlink` }),
    },
    {
      operationId: 'configureModule',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async () => ({
        method: 'post',
        path: '/modules/hr/configure',
        body: { isEnabled: true, requiresSignature: false },
      }),
    },
    {
      operationId: 'listAuditEvents',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      prepareRequest: async () => ({ method: 'get', path: '/audit-events' }),
    },
    {
      operationId: 'listRecordHistory',
      variant: 'of a near miss',
      allowedRoles: ['admin', 'safety', 'ops', 'physician'],
      isUnitScoped: true,
      prepareRequest: async ({ clients, unitId }) => ({
        method: 'get',
        path: `/audit-events/incident/${(await createIncident(clients.admin, { unitId })).id}`,
      }),
    },
  ],
  feed: [
    { recordType: 'firm', readerRoles: ALL_ROLES, isUnitScoped: false, createRecord: ({ owner }) => createFirm(owner) },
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
