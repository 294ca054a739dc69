import type { ModuleManifest } from '../manifest.js';
import { taskDeadlineSource, taskType } from './queries.js';
import { taskRouter } from './routes.js';

export const tasksManifest: ModuleManifest = {
  organizationRouters: [taskRouter],
  recordTypes: [taskType],
  permissionGrants: [
    { permission: 'task:readAll', roles: ['admin', 'safety', 'ops'] },
    { permission: 'task:write', roles: ['admin', 'safety', 'hazmat', 'hr', 'ops', 'field', 'physician'] },
  ],
  deadlineSources: [taskDeadlineSource],
};
