import type { AccessCases } from '../matrix.js';

export default {
  accountOperations: { getPortfolio: 'token' },
  operations: [
    {
      operationId: 'getObligations',
      allowedRoles: ['admin', 'safety', 'hr', 'ops', 'physician'],
      isUnitScoped: false,
      prepareRequest: async () => ({ method: 'get', path: '/obligations' }),
    },
  ],
  feed: [],
} satisfies AccessCases;
