import type { ModuleManifest } from '../manifest.js';
import { auditEventRouter } from './audit-events/routes.js';
import { firmType } from './firms/queries.js';
import { firmRouter } from './firms/routes.js';
import { invitationMailJob } from './members/invitation-mail.js';
import { memberType } from './members/queries.js';
import { memberRouter } from './members/routes.js';
import { moduleRouter } from './modules/routes.js';
import { organizationType } from './profile/queries.js';
import { profileRouter } from './profile/routes.js';
import { unitType } from './units/queries.js';
import { unitRouter } from './units/routes.js';

export const organizationManifest: ModuleManifest = {
  organizationRouters: [profileRouter, unitRouter, memberRouter, firmRouter, moduleRouter, auditEventRouter],
  recordTypes: [organizationType, unitType, memberType, firmType],
  queuedJobs: [invitationMailJob],
  permissionGrants: [
    { permission: 'organization:write', roles: ['admin'] },
    { permission: 'unit:write', roles: ['admin'] },
    { permission: 'member:write', roles: ['admin'] },
    { permission: 'firm:write', roles: ['admin'] },
    { permission: 'module:write', roles: ['admin'] },
    { permission: 'auditLog:read', roles: ['admin'] },
  ],
};
