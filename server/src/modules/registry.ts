import type { Registry } from './manifest.js';
import { MANIFESTS } from './manifests.js';

export const REGISTRY: Registry = {
  accountRouters: MANIFESTS.flatMap((manifest) => manifest.accountRouters ?? []),
  organizationRouters: MANIFESTS.flatMap((manifest) => manifest.organizationRouters ?? []),
  recordTypes: new Map(MANIFESTS.flatMap((manifest) => manifest.recordTypes ?? []).map((type) => [type.name, type])),
  permissionGrants: MANIFESTS.flatMap((manifest) => manifest.permissionGrants ?? []),
  queuedJobs: MANIFESTS.flatMap((manifest) => manifest.queuedJobs ?? []),
  scheduledJobs: MANIFESTS.flatMap((manifest) => manifest.scheduledJobs ?? []),
  complianceCounters: MANIFESTS.flatMap((manifest) => manifest.complianceCounters ?? []),
  deadlineSources: MANIFESTS.flatMap((manifest) => manifest.deadlineSources ?? []),
};
