import type { ModuleManifest } from '../../manifest.js';
import { measurementDeadlineSources, measurementType, SELECT_OVERDUE_MEASUREMENT_IDS } from './queries.js';
import { measurementRouter } from './routes.js';

export const measurementsManifest: ModuleManifest = {
  organizationRouters: [measurementRouter],
  recordTypes: [measurementType],
  permissionGrants: [
    { permission: 'measurement:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'physician'] },
    { permission: 'measurement:write', module: 'safety', roles: ['admin', 'safety'] },
  ],
  complianceCounters: [
    {
      name: 'overdueMeasurements',
      readPermission: 'measurement:read',
      module: 'safety',
      selectIds: SELECT_OVERDUE_MEASUREMENT_IDS,
    },
  ],
  deadlineSources: measurementDeadlineSources,
};
