import type { ModuleManifest } from '../manifest.js';
import { auditType, SELECT_AUDIT_DEADLINES, selectOverdueAuditIds } from './audits/queries.js';
import { auditRouter } from './audits/routes.js';
import { checklistType } from './checklists/queries.js';
import { checklistRouter } from './checklists/routes.js';

export const auditsManifest: ModuleManifest = {
  organizationRouters: [auditRouter, checklistRouter],
  recordTypes: [auditType, checklistType],
  permissionGrants: [
    { permission: 'safetyAudit:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'physician'] },
    { permission: 'safetyAudit:readOwn', module: 'safety', roles: ['field'] },
    { permission: 'safetyAudit:write', module: 'safety', roles: ['admin', 'safety', 'field'] },
    { permission: 'safetyChecklist:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'field', 'physician'] },
    { permission: 'safetyChecklist:write', module: 'safety', roles: ['admin', 'safety'] },
    { permission: 'hazmatAudit:read', module: 'hazmat', roles: ['admin', 'hazmat', 'ops'] },
    { permission: 'hazmatAudit:readOwn', module: 'hazmat', roles: ['field'] },
    { permission: 'hazmatAudit:write', module: 'hazmat', roles: ['admin', 'hazmat', 'field'] },
    { permission: 'hazmatChecklist:read', module: 'hazmat', roles: ['admin', 'hazmat', 'ops', 'field'] },
    { permission: 'hazmatChecklist:write', module: 'hazmat', roles: ['admin', 'hazmat'] },
  ],
  complianceCounters: (['safety', 'hazmat'] as const).map((module) => ({
    name: 'overdueAudits',
    readPermission: `${module}Audit:read`,
    module,
    selectIds: selectOverdueAuditIds(module),
  })),
  deadlineSources: [
    {
      kind: 'auditDue',
      recordType: auditType,
      label: { en: 'Next audit', tr: 'Sonraki denetim' },
      selectDeadlines: SELECT_AUDIT_DEADLINES,
    },
  ],
};
