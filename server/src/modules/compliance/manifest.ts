import type { ModuleManifest } from '../manifest.js';
import { obligationRouter, portfolioRouter } from './routes.js';

export const complianceManifest: ModuleManifest = {
  accountRouters: [portfolioRouter],
  organizationRouters: [obligationRouter],
  permissionGrants: [{ permission: 'obligation:read', roles: ['admin', 'safety', 'hr', 'ops', 'physician'] }],
};
