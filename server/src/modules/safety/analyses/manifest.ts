import type { ModuleManifest } from '../../manifest.js';
import { analysisDeadlineSource, workplaceAnalysisType } from './queries.js';
import { workplaceAnalysisRouter } from './routes.js';

export const analysesManifest: ModuleManifest = {
  organizationRouters: [workplaceAnalysisRouter],
  recordTypes: [workplaceAnalysisType],
  permissionGrants: [
    { permission: 'workplaceAnalysis:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'physician'] },
    { permission: 'workplaceAnalysis:write', module: 'safety', roles: ['admin', 'safety'] },
  ],
  deadlineSources: [analysisDeadlineSource],
};
