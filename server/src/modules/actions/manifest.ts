import type { Role, Schemas } from '../../api.js';
import type { ComplianceCounter, ModuleManifest } from '../manifest.js';
import { actionCommentType } from './comments/queries.js';
import { actionType, SELECT_ACTION_DEADLINES, selectOverdueActionIds } from './queries.js';
import { actionRouter } from './routes.js';

// Any member can own an action.
const OWNER_ROLES: Role[] = ['admin', 'safety', 'hazmat', 'hr', 'ops', 'field', 'physician'];

function createOverdueCounter(module: Schemas['ServiceModule']): ComplianceCounter {
  return {
    name: 'overdueActions',
    readPermission: `${module}Action:read`,
    module,
    selectIds: selectOverdueActionIds(module),
  };
}

export const actionsManifest: ModuleManifest = {
  organizationRouters: [actionRouter],
  recordTypes: [actionType, actionCommentType],
  permissionGrants: [
    { permission: 'safetyAction:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'physician'] },
    { permission: 'safetyAction:readOwn', module: 'safety', roles: OWNER_ROLES },
    { permission: 'safetyAction:write', module: 'safety', roles: ['admin', 'safety', 'field'] },
    { permission: 'hazmatAction:read', module: 'hazmat', roles: ['admin', 'safety', 'hazmat', 'ops'] },
    { permission: 'hazmatAction:readOwn', module: 'hazmat', roles: OWNER_ROLES },
    { permission: 'hazmatAction:write', module: 'hazmat', roles: ['admin', 'hazmat', 'field'] },
    { permission: 'action:verify', roles: ['safety'] },
  ],
  complianceCounters: [createOverdueCounter('safety'), createOverdueCounter('hazmat')],
  deadlineSources: [
    {
      kind: 'actionDue',
      recordType: actionType,
      label: { en: 'Action due', tr: 'DÖF termini' },
      selectDeadlines: SELECT_ACTION_DEADLINES,
    },
  ],
};
