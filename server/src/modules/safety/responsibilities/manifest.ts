import type { ModuleManifest } from '../../manifest.js';
import { responsibilityType } from './queries.js';
import { responsibilityRouter } from './routes.js';

export const responsibilitiesManifest: ModuleManifest = {
  organizationRouters: [responsibilityRouter],
  recordTypes: [responsibilityType],
  permissionGrants: [
    { permission: 'responsibility:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'physician'] },
    { permission: 'responsibility:write', module: 'safety', roles: ['admin', 'safety'] },
  ],
};
