import type { ModuleManifest } from '../manifest.js';
import { invitationMailJob } from './members/invitation-mail.js';
import { memberType } from './members/queries.js';
import { memberRouter } from './members/routes.js';
import { organizationType } from './profile/queries.js';
import { profileRouter } from './profile/routes.js';
import { unitType } from './units/queries.js';
import { unitRouter } from './units/routes.js';

export const organizationManifest: ModuleManifest = {
  organizationRouters: [profileRouter, unitRouter, memberRouter],
  recordTypes: [organizationType, unitType, memberType],
  queuedJobs: [invitationMailJob],
  permissionGrants: [
    { permission: 'organization:write', roles: ['admin'] },
    { permission: 'unit:write', roles: ['admin'] },
    { permission: 'member:write', roles: ['admin'] },
  ],
};
