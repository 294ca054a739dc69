import { randomUUID } from 'node:crypto';
import { createIncident } from '../../incidents/factories.js';
import { JPEG_BYTES } from '../../support/client.js';
import { type AccessCases, ALL_ROLES } from '../matrix.js';

export default {
  accountOperations: {
    getHealth: 'public',
    signInWithPassword: 'public',
    requestSignInCode: 'public',
    signInWithCode: 'public',
    signOut: 'token',
    getAccount: 'token',
    setPassword: 'token',
  },
  operations: [
    {
      operationId: 'getChanges',
      allowedRoles: ALL_ROLES,
      isUnitScoped: false,
      prepareRequest: async () => ({ method: 'get', path: '/changes' }),
    },
    {
      operationId: 'getDashboard',
      allowedRoles: ALL_ROLES,
      isUnitScoped: false,
      prepareRequest: async () => ({ method: 'get', path: '/dashboard' }),
    },
    {
      operationId: 'uploadFile',
      allowedRoles: ALL_ROLES,
      isUnitScoped: false,
      prepareRequest: async () => ({
        method: 'put',
        path: `/files/${randomUUID()}`,
        file: { bytes: JPEG_BYTES, name: 'photo.jpg' },
      }),
    },
    {
      operationId: 'downloadFile',
      variant: 'of a near miss',
      allowedRoles: ['admin', 'safety', 'ops', 'physician'],
      isUnitScoped: true,
      async prepareRequest({ clients, unitId }) {
        const url = await clients.admin.uploadFile();
        await createIncident(clients.admin, { unitId, photoUrls: [url] });
        return { method: 'get', path: url.slice(url.indexOf('/files/')) };
      },
    },
  ],
  feed: [
    {
      recordType: 'notification',
      readerRoles: [],
      isUnitScoped: false,
      async createRecord({ clients, unitId }) {
        await createIncident(clients.admin, { unitId });
        return (await clients.safety.listRecords('notification'))[0]!;
      },
    },
  ],
} satisfies AccessCases;
