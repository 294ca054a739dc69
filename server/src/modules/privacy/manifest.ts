import type { ModuleManifest } from '../manifest.js';
import { outboxJob, outboxRetryJob } from './outbox/jobs.js';
import { deletionDeadlineSource, deletionRequestType, erasureType } from './requests/queries.js';
import { privacyRouter } from './routes.js';

export const privacyManifest: ModuleManifest = {
  organizationRouters: [privacyRouter],
  recordTypes: [deletionRequestType, erasureType],
  permissionGrants: [
    { permission: 'deletionRequest:manage', roles: ['admin'] },
    { permission: 'organization:export', roles: ['admin'] },
  ],
  deadlineSources: [deletionDeadlineSource],
  queuedJobs: [outboxJob],
  scheduledJobs: [outboxRetryJob],
};
