import type { ModuleManifest } from '../manifest.js';
import { applicationType, interviewDeadlineSource } from './applications/queries.js';
import { applicationRouter } from './applications/routes.js';
import { candidateType } from './candidates/queries.js';
import { candidateRouter } from './candidates/routes.js';
import { offerType } from './offers/queries.js';
import { offerRouter } from './offers/routes.js';
import { postingType } from './postings/queries.js';
import { postingRouter } from './postings/routes.js';
import { terminationJob } from './terminations/completion.js';
import { terminationRouter } from './terminations/routes.js';

export const hrManifest: ModuleManifest = {
  organizationRouters: [postingRouter, candidateRouter, applicationRouter, offerRouter, terminationRouter],
  recordTypes: [postingType, candidateType, applicationType, offerType],
  scheduledJobs: [terminationJob],
  deadlineSources: [interviewDeadlineSource],
  permissionGrants: [
    { permission: 'posting:read', module: 'hr', roles: ['admin', 'hr', 'ops'] },
    { permission: 'recruitment:manage', module: 'hr', roles: ['admin', 'hr'] },
    // Termination belongs to the personnel file, which no module switches off.
    { permission: 'termination:request', roles: ['admin', 'hr'] },
    { permission: 'termination:cancel', roles: ['admin'] },
  ],
};
