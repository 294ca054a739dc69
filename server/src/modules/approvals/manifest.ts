import type { ModuleManifest } from '../manifest.js';
import { approvalPolicyType } from './policies/queries.js';
import { approvalRequestType } from './requests/queries.js';
import { approvalRouter } from './routes.js';

export const approvalsManifest: ModuleManifest = {
  organizationRouters: [approvalRouter],
  recordTypes: [approvalPolicyType, approvalRequestType],
  permissionGrants: [
    { permission: 'approval:decide', module: 'approvals', roles: ['admin', 'hr', 'ops'] },
    { permission: 'approval:readAll', module: 'approvals', roles: ['admin', 'hr'] },
    { permission: 'approvalPolicy:write', module: 'approvals', roles: ['admin'] },
  ],
};
