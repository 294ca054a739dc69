import type { ModuleManifest } from '../../manifest.js';
import { listOverdueMeasurementIds, measurementDeadlineSources, measurementType } from './queries.js';
import { measurementRouter } from './routes.js';

export const measurementsManifest: ModuleManifest = {
  organizationRouters: [measurementRouter],
  recordTypes: [measurementType],
  permissionGrants: [
    { permission: 'measurement:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'physician'] },
    { permission: 'measurement:write', module: 'safety', roles: ['admin', 'safety'] },
  ],
  complianceCounters: [
    { name: 'overdueMeasurements', readPermission: 'measurement:read', listIds: listOverdueMeasurementIds },
  ],
  deadlineSources: measurementDeadlineSources,
};
