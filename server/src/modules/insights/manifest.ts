import type { ModuleManifest } from '../manifest.js';
import { insightsRouter } from './routes.js';
import { scoreSnapshotJob } from './scores/snapshot-job.js';
import { workedHoursType } from './worked-hours/queries.js';

export const insightsManifest: ModuleManifest = {
  organizationRouters: [insightsRouter],
  recordTypes: [workedHoursType],
  scheduledJobs: [scoreSnapshotJob],
  permissionGrants: [
    { permission: 'insights:read', roles: ['admin', 'safety', 'hazmat', 'hr', 'ops', 'physician'] },
    { permission: 'workedHours:read', module: 'safety', roles: ['admin', 'safety', 'hr', 'ops', 'physician'] },
    { permission: 'workedHours:write', module: 'safety', roles: ['admin', 'safety', 'hr'] },
  ],
};
