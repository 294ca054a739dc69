import type { ModuleManifest } from '../manifest.js';
import { organizationReminderJob, reminderJob } from './reminder-jobs.js';

export const deadlinesManifest: ModuleManifest = {
  queuedJobs: [organizationReminderJob],
  scheduledJobs: [reminderJob],
};
