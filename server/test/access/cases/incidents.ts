import { randomUUID } from 'node:crypto';
import { createIncident, INCIDENT_FIELDS } from '../../incidents/factories.js';
import type { AccessCases } from '../matrix.js';

export default {
  operations: [
    {
      operationId: 'saveIncident',
      allowedRoles: ['admin', 'safety', 'field'],
      module: 'safety',
      isUnitScoped: true,
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'put',
        path: `/incidents/${randomUUID()}`,
        body: { ...INCIDENT_FIELDS, unitId, photoUrls: [await owner.uploadFile()] },
      }),
    },
    {
      operationId: 'deleteIncident',
      allowedRoles: ['admin', 'safety', 'field'],
      module: 'safety',
      isUnitScoped: true,
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'delete',
        path: `/incidents/${(await createIncident(owner, { unitId })).id}`,
      }),
    },
  ],
  feed: [
    {
      recordType: 'incident',
      variant: 'near miss',
      readerRoles: ['admin', 'safety', 'ops', 'physician'],
      module: 'safety',
      isUnitScoped: true,
      createRecord: async ({ owner, unitId }) =>
        createIncident(owner, { unitId, photoUrls: [await owner.uploadFile()] }),
    },
    {
      recordType: 'incident',
      variant: 'accident',
      readerRoles: ['admin', 'safety', 'hr', 'ops', 'physician'],
      module: 'safety',
      isUnitScoped: true,
      createRecord: ({ owner, unitId }) => createIncident(owner, { unitId, type: 'accident' }),
    },
  ],
} satisfies AccessCases;
