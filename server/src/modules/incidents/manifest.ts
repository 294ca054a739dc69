import type { ModuleManifest } from '../manifest.js';
import { incidentType } from './queries.js';
import { incidentRouter } from './routes.js';

export const incidentsManifest: ModuleManifest = {
  organizationRouters: [incidentRouter],
  recordTypes: [incidentType],
  permissionGrants: [
    { permission: 'incident:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'physician'] },
    { permission: 'incident:readAccidents', module: 'safety', roles: ['hr'] },
    { permission: 'incident:readOwn', module: 'safety', roles: ['field'] },
    { permission: 'incident:write', module: 'safety', roles: ['admin', 'safety', 'field'] },
  ],
};
