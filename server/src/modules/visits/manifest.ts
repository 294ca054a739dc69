import type { ModuleManifest } from '../manifest.js';
import { contractDeadlineSource, contractType } from './contracts/queries.js';
import { visitType } from './queries.js';
import { visitRouter } from './routes.js';

export const visitsManifest: ModuleManifest = {
  organizationRouters: [visitRouter],
  recordTypes: [contractType, visitType],
  permissionGrants: [
    { permission: 'safetyContract:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'physician'] },
    { permission: 'safetyContract:write', module: 'safety', roles: ['admin', 'safety'] },
    { permission: 'hazmatContract:read', module: 'hazmat', roles: ['admin', 'hazmat', 'ops'] },
    { permission: 'hazmatContract:write', module: 'hazmat', roles: ['admin', 'hazmat'] },
    { permission: 'safetyVisit:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'physician'] },
    { permission: 'safetyVisit:readOwn', module: 'safety', roles: ['field'] },
    { permission: 'safetyVisit:write', module: 'safety', roles: ['admin', 'safety', 'field', 'physician'] },
    { permission: 'hazmatVisit:read', module: 'hazmat', roles: ['admin', 'hazmat', 'ops'] },
    { permission: 'hazmatVisit:write', module: 'hazmat', roles: ['admin', 'hazmat'] },
  ],
  deadlineSources: [contractDeadlineSource],
};
