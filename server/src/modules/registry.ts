import { createDeadlineType } from './deadlines/queries.js';
import type { Registry } from './manifest.js';
import { MANIFESTS } from './manifests.js';
import { createNotificationType } from './notifications/queries.js';

const moduleTypes = MANIFESTS.flatMap((manifest) => manifest.recordTypes ?? []);
const deadlineSources = MANIFESTS.flatMap((manifest) => manifest.deadlineSources ?? []);
// These two are visible with the record that they link to, so they are built from the modules' types.
const recordTypes = [...moduleTypes, createDeadlineType(deadlineSources), createNotificationType(moduleTypes)];

export const REGISTRY: Registry = {
  accountRouters: MANIFESTS.flatMap((manifest) => manifest.accountRouters ?? []),
  organizationRouters: MANIFESTS.flatMap((manifest) => manifest.organizationRouters ?? []),
  recordTypes: new Map(recordTypes.map((type) => [type.name, type])),
  permissionGrants: MANIFESTS.flatMap((manifest) => manifest.permissionGrants ?? []),
  queuedJobs: MANIFESTS.flatMap((manifest) => manifest.queuedJobs ?? []),
  scheduledJobs: MANIFESTS.flatMap((manifest) => manifest.scheduledJobs ?? []),
  complianceCounters: MANIFESTS.flatMap((manifest) => manifest.complianceCounters ?? []),
  deadlineSources,
};
