import type { ModuleManifest } from '../manifest.js';
import { personIdentityType, personType } from './people/queries.js';
import { personRouter } from './people/routes.js';

export const personnelManifest: ModuleManifest = {
  organizationRouters: [personRouter],
  recordTypes: [personType, personIdentityType],
  permissionGrants: [
    { permission: 'person:write', roles: ['admin', 'safety', 'hr'] },
    { permission: 'personIdentity:read', roles: ['admin', 'safety', 'hr', 'physician'] },
  ],
};
