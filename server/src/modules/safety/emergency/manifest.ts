import type { ModuleManifest } from '../../manifest.js';
import { drillDeadlineSource, drillType } from './drills/queries.js';
import { drillRouter } from './drills/routes.js';
import { emergencyPlanType, planDeadlineSource } from './plans/queries.js';
import { emergencyPlanRouter } from './plans/routes.js';
import { emergencyTeamType } from './teams/queries.js';
import { emergencyTeamRouter } from './teams/routes.js';

export const emergencyManifest: ModuleManifest = {
  organizationRouters: [emergencyTeamRouter, emergencyPlanRouter, drillRouter],
  recordTypes: [emergencyTeamType, emergencyPlanType, drillType],
  permissionGrants: [
    { permission: 'emergency:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'field', 'physician'] },
    { permission: 'emergency:write', module: 'safety', roles: ['admin', 'safety'] },
    { permission: 'drill:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'physician'] },
    { permission: 'drill:write', module: 'safety', roles: ['admin', 'safety'] },
  ],
  deadlineSources: [planDeadlineSource, drillDeadlineSource],
};
