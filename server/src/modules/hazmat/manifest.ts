import type { ModuleManifest } from '../manifest.js';
import { credentialsRouter } from './credentials/routes.js';
import { declarationType } from './declarations/queries.js';
import { declarationRouter } from './declarations/routes.js';
import { sendDeclarationJob } from './declarations/send-job.js';
import { materialType, safetyDataSheetDeadlineSource } from './materials/queries.js';
import { materialRouter } from './materials/routes.js';
import { summaryRouter } from './summary/routes.js';
import { workPlanItemType } from './work-plan/queries.js';
import { workPlanRouter } from './work-plan/routes.js';

export const hazmatManifest: ModuleManifest = {
  organizationRouters: [workPlanRouter, materialRouter, declarationRouter, credentialsRouter, summaryRouter],
  recordTypes: [workPlanItemType, materialType, declarationType],
  queuedJobs: [sendDeclarationJob],
  deadlineSources: [safetyDataSheetDeadlineSource],
  permissionGrants: [
    { permission: 'workPlanItem:read', module: 'hazmat', roles: ['admin', 'hazmat', 'ops'] },
    { permission: 'workPlanItem:write', module: 'hazmat', roles: ['admin', 'hazmat'] },
    { permission: 'material:read', module: 'hazmat', roles: ['admin', 'hazmat', 'ops', 'field'] },
    { permission: 'material:write', module: 'hazmat', roles: ['admin', 'hazmat'] },
    { permission: 'transportDeclaration:read', module: 'hazmat', roles: ['admin', 'hazmat', 'ops'] },
    { permission: 'transportDeclaration:write', module: 'hazmat', roles: ['admin', 'hazmat'] },
    { permission: 'transportCredentials:write', module: 'hazmat', roles: ['admin'] },
  ],
};
