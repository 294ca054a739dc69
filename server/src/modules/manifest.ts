import type { Router } from 'express';
import type { Sql } from 'sql-template-tag';
import type { PermissionGrant } from '../access/permissions.js';
import type { Language, ModuleName, Permission } from '../api.js';
import type { QueuedJob, ScheduledJob } from '../jobs/job.js';
import type { RecordType } from '../sync/record-type.js';

/** One of the counts that lower the compliance score. */
export interface ComplianceCounter {
  name: 'overdueActions' | 'expiredTrainings' | 'overdueAudits' | 'overdueMeasurements';
  /** A member without it gets the count and no ids. */
  readPermission: Permission;
  /** Nothing is counted while it is disabled. */
  module: ModuleName;
  /** Selects the ids of the counted records for one row of `buildViewerTable`, whatever the member's role. */
  selectIds: Sql;
}

/** One kind of date that reaches the calendar and the reminders. */
export interface DeadlineSource {
  /** Unique across modules, such as `actionDue`. */
  kind: string;
  /** A deadline is visible to, and opens for, the readers of its record. */
  recordType: RecordType;
  label: Record<Language, string>;
  /**
   * Selects, over all organizations, one row per record whose deadline is neither finished nor superseded:
   * org_id, record_id, unit_id, title, recipient_id, and either due_date (date) or due_at (timestamptz), the other NULL.
   */
  selectDeadlines: Sql;
}

/** What a module adds to the server. */
export interface ModuleManifest {
  /** Mounted at the root. */
  accountRouters?: Router[];
  /** Mounted at /organizations/{orgId}, behind the membership check. */
  organizationRouters?: Router[];
  recordTypes?: RecordType[];
  permissionGrants?: PermissionGrant[];
  queuedJobs?: QueuedJob[];
  scheduledJobs?: ScheduledJob[];
  complianceCounters?: ComplianceCounter[];
  deadlineSources?: DeadlineSource[];
}

/** All manifests, merged. */
export interface Registry extends Required<Omit<ModuleManifest, 'recordTypes'>> {
  recordTypes: ReadonlyMap<string, RecordType>;
}
