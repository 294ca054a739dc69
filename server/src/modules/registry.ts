import { coreManifest } from './core-manifest.js';
import { incidentsManifest } from './incidents/manifest.js';
import type { ModuleManifest, Registry } from './manifest.js';
import { notificationsManifest } from './notifications/manifest.js';
import { organizationManifest } from './organization/manifest.js';

const MANIFESTS: ModuleManifest[] = [coreManifest, organizationManifest, notificationsManifest, incidentsManifest];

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
