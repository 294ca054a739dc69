import type { ModuleManifest } from '../manifest.js';
import { brandType, trademarkDeadlineSource, trademarkType } from './queries.js';
import { brandRouter } from './routes.js';

export const brandManifest: ModuleManifest = {
  organizationRouters: [brandRouter],
  recordTypes: [brandType, trademarkType],
  deadlineSources: [trademarkDeadlineSource],
  permissionGrants: [
    // Every role prints reports on the letterhead.
    {
      permission: 'brand:read',
      module: 'brand',
      roles: ['admin', 'safety', 'hazmat', 'hr', 'ops', 'field', 'physician'],
    },
    { permission: 'brand:write', module: 'brand', roles: ['admin'] },
    { permission: 'trademark:write', module: 'brand', roles: ['admin'] },
  ],
};
