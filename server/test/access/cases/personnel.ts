import { randomUUID } from 'node:crypto';
import { buildPersonFields, createPerson } from '../../personnel/factories.js';
import { type AccessCases, ALL_ROLES } from '../matrix.js';

export default {
  operations: [
    {
      operationId: 'savePerson',
      allowedRoles: ['admin', 'safety', 'hr'],
      isUnitScoped: true,
      prepareRequest: async ({ unitId }) => ({
        method: 'put',
        path: `/people/${randomUUID()}`,
        body: buildPersonFields({ unitId }),
      }),
    },
    {
      operationId: 'deletePerson',
      allowedRoles: ['admin', 'safety', 'hr'],
      isUnitScoped: true,
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'delete',
        path: `/people/${(await createPerson(owner, { unitId })).id}`,
      }),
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
      readerRoles: ['admin', 'safety', 'hr', 'physician'],
      isUnitScoped: true,
      createRecord: ({ owner, unitId }) => createPerson(owner, { unitId }),
    },
  ],
} satisfies AccessCases;
