import type { ModuleManifest } from '../../manifest.js';
import { attendanceType } from './attendances/queries.js';
import { attendanceRouter } from './attendances/routes.js';
import { SELECT_EXPIRED_TRAINING_IDS, trainingDeadlineSources, trainingType } from './queries.js';
import { trainingRouter } from './routes.js';
import { trainingTopicType } from './topics/queries.js';
import { trainingTopicRouter } from './topics/routes.js';

export const trainingsManifest: ModuleManifest = {
  organizationRouters: [trainingTopicRouter, trainingRouter, attendanceRouter],
  recordTypes: [trainingTopicType, trainingType, attendanceType],
  permissionGrants: [
    { permission: 'training:read', module: 'safety', roles: ['admin', 'safety', 'hr', 'ops', 'physician'] },
    { permission: 'training:write', module: 'safety', roles: ['admin', 'safety', 'physician'] },
  ],
  complianceCounters: [
    {
      name: 'expiredTrainings',
      readPermission: 'training:read',
      module: 'safety',
      selectIds: SELECT_EXPIRED_TRAINING_IDS,
    },
  ],
  deadlineSources: trainingDeadlineSources,
};
