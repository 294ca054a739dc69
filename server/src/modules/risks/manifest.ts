import type { ModuleManifest } from '../manifest.js';
import { riskAnalysisType, SELECT_REVIEW_DEADLINES } from './analyses/queries.js';
import { riskAnalysisRouter } from './analyses/routes.js';
import { riskItemType } from './items/queries.js';
import { riskItemRouter } from './items/routes.js';

export const risksManifest: ModuleManifest = {
  organizationRouters: [riskAnalysisRouter, riskItemRouter],
  recordTypes: [riskAnalysisType, riskItemType],
  permissionGrants: [
    { permission: 'risk:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'physician'] },
    { permission: 'risk:write', module: 'safety', roles: ['admin', 'safety'] },
  ],
  deadlineSources: [
    {
      kind: 'riskReview',
      recordType: riskAnalysisType,
      label: { en: 'Risk analysis review', tr: 'Risk analizi yenileme' },
      selectDeadlines: SELECT_REVIEW_DEADLINES,
    },
  ],
};
