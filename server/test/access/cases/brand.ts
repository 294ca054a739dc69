import { randomUUID } from 'node:crypto';
import { createTrademark, TRADEMARK_FIELDS } from '../../organization/factories.js';
import { type AccessCases, ALL_ROLES } from '../matrix.js';

export default {
  operations: [
    {
      operationId: 'saveBrand',
      allowedRoles: ['admin'],
      module: 'brand',
      isUnitScoped: false,
      prepareRequest: async ({ owner }) => ({
        method: 'put',
        path: `/brands/${owner.orgId}`,
        body: {
          displayName: 'Test Kimya',
          headerText: 'Gebze',
          footerText: 'Kontrollü kopya',
          accentColor: '#0f766e',
          logoUrl: await owner.uploadFile(),
        },
      }),
    },
    {
      operationId: 'saveTrademark',
      allowedRoles: ['admin'],
      module: 'brand',
      isUnitScoped: false,
      prepareRequest: async () => ({ method: 'put', path: `/trademarks/${randomUUID()}`, body: TRADEMARK_FIELDS }),
    },
    {
      operationId: 'deleteTrademark',
      allowedRoles: ['admin'],
      module: 'brand',
      isUnitScoped: false,
      prepareRequest: async ({ owner }) => ({
        method: 'delete',
        path: `/trademarks/${(await createTrademark(owner)).id}`,
      }),
    },
  ],
  feed: [
    {
      recordType: 'brand',
      readerRoles: ALL_ROLES,
      module: 'brand',
      isUnitScoped: false,
      async createRecord({ owner }) {
        const fields = { accentColor: '#0f766e', logoUrl: await owner.uploadFile() };
        return (await owner.put(`/brands/${owner.orgId}`, fields).expect(200)).body;
      },
    },
    {
      recordType: 'trademark',
      readerRoles: ['admin'],
      module: 'brand',
      isUnitScoped: false,
      createRecord: ({ owner }) => createTrademark(owner),
    },
  ],
} satisfies AccessCases;
