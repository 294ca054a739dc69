import type { ModuleManifest } from '../manifest.js';
import { examinationDeadlineSource, examinationType } from './examinations/queries.js';
import { medicalNoteType } from './medical-notes/queries.js';
import { healthRouter } from './routes.js';

export const healthManifest: ModuleManifest = {
  organizationRouters: [healthRouter],
  recordTypes: [examinationType, medicalNoteType],
  deadlineSources: [examinationDeadlineSource],
  permissionGrants: [
    { permission: 'examination:read', module: 'health', roles: ['admin', 'safety', 'hr', 'ops', 'physician'] },
    { permission: 'examination:write', module: 'health', roles: ['physician'] },
    { permission: 'medicalNote:read', module: 'health', roles: ['physician'] },
    { permission: 'medicalNote:write', module: 'health', roles: ['physician'] },
  ],
};
