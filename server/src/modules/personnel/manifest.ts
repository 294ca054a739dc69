import type { Role } from '../../api.js';
import type { ModuleManifest } from '../manifest.js';
import { peopleExportRouter } from './export/routes.js';
import { peopleImportRouter } from './import/routes.js';
import { acknowledgementType, instructionType } from './instructions/queries.js';
import { instructionRouter } from './instructions/routes.js';
import { personIdentityType, personType } from './people/queries.js';
import { personRouter } from './people/routes.js';
import { ppeDeadlineSource, ppeIssueType } from './ppe-issues/queries.js';
import { ppeIssueRouter } from './ppe-issues/routes.js';
import { qualificationDeadlineSource, qualificationType } from './qualifications/queries.js';
import { qualificationRouter } from './qualifications/routes.js';

const WRITER_ROLES: Role[] = ['admin', 'safety', 'hr'];
const READER_ROLES: Role[] = [...WRITER_ROLES, 'hazmat', 'ops', 'physician'];

export const personnelManifest: ModuleManifest = {
  organizationRouters: [
    personRouter,
    qualificationRouter,
    ppeIssueRouter,
    instructionRouter,
    peopleExportRouter,
    peopleImportRouter,
  ],
  recordTypes: [personType, personIdentityType, qualificationType, ppeIssueType, instructionType, acknowledgementType],
  deadlineSources: [qualificationDeadlineSource, ppeDeadlineSource],
  permissionGrants: [
    { permission: 'person:write', roles: WRITER_ROLES },
    { permission: 'personIdentity:read', roles: [...WRITER_ROLES, 'physician'] },
    { permission: 'qualification:read', roles: READER_ROLES },
    { permission: 'qualification:write', roles: WRITER_ROLES },
    { permission: 'ppeIssue:read', roles: READER_ROLES },
    { permission: 'ppeIssue:write', roles: WRITER_ROLES },
    { permission: 'instruction:write', roles: WRITER_ROLES },
  ],
};
