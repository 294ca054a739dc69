import type { ModuleManifest } from '../manifest.js';
import { documentDeadlineSource, documentType } from './queries.js';
import { documentRouter } from './routes.js';

export const documentsManifest: ModuleManifest = {
  organizationRouters: [documentRouter],
  recordTypes: [documentType],
  deadlineSources: [documentDeadlineSource],
  permissionGrants: [
    { permission: 'personDocument:write', roles: ['admin', 'hr'] },
    { permission: 'companyDocument:write', roles: ['admin'] },
  ],
};
