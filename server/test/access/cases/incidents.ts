import { randomUUID } from 'node:crypto';
import { createIncident, INCIDENT_FIELDS, INVESTIGATION, SGK_NOTICE } from '../../incidents/factories.js';
import { createPerson } from '../../personnel/factories.js';
import type { AccessCases } from '../matrix.js';

export default {
  operations: [
    {
      operationId: 'saveIncident',
      allowedRoles: ['admin', 'safety', 'field'],
      module: 'safety',
      isUnitScoped: true,
      prepareRequest: async ({ clients, owner, unitId }) => ({
        method: 'put',
        path: `/incidents/${randomUUID()}`,
        body: {
          ...INCIDENT_FIELDS,
          type: 'accident',
          personId: (await createPerson(clients.admin, { unitId })).id,
          injury: 'Cut',
          witnesses: 'Ali Güler',
          lostDays: 2,
          isFatal: false,
          incapacityDegree: 12.5,
          unitId,
          photoUrls: [await owner.uploadFile()],
        },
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
    {
      operationId: 'investigateIncident',
      allowedRoles: ['admin', 'safety'],
      module: 'safety',
      isUnitScoped: true,
      prepareRequest: async ({ clients, unitId }) => ({
        method: 'post',
        path: `/incidents/${(await createIncident(clients.admin, { unitId })).id}/investigate`,
        body: INVESTIGATION,
      }),
    },
    {
      operationId: 'recordSgkNotice',
      allowedRoles: ['admin', 'safety', 'hr'],
      module: 'safety',
      isUnitScoped: true,
      prepareRequest: async ({ clients, unitId }) => ({
        method: 'post',
        path: `/incidents/${(await createIncident(clients.admin, { unitId, type: 'accident' })).id}/record-sgk-notice`,
        body: SGK_NOTICE,
      }),
    },
    {
      operationId: 'closeIncident',
      allowedRoles: ['admin', 'safety'],
      module: 'safety',
      isUnitScoped: true,
      prepareRequest: async ({ clients, unitId }) => ({
        method: 'post',
        path: `/incidents/${(await createIncident(clients.admin, { unitId })).id}/close`,
      }),
    },
    {
      operationId: 'reopenIncident',
      allowedRoles: ['admin', 'safety'],
      module: 'safety',
      isUnitScoped: true,
      async prepareRequest({ owner, unitId }) {
        const { id } = await createIncident(owner, { unitId });
        await owner.post(`/incidents/${id}/close`).expect(200);
        return { method: 'post', path: `/incidents/${id}/reopen` };
      },
    },
    {
      operationId: 'exportIncidents',
      allowedRoles: ['admin', 'safety', 'hr', 'ops', 'physician'],
      module: 'safety',
      isUnitScoped: false,
      prepareRequest: async () => ({ method: 'get', path: '/exports/incidents' }),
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
