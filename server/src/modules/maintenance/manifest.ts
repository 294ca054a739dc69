import type { ModuleManifest } from '../manifest.js';
import { unlockAbandonedJobs } from './queries.js';
import { purgeExpiredData } from './service.js';

export const maintenanceManifest: ModuleManifest = {
  scheduledJobs: [
    { name: 'purgeExpiredData', cronPattern: '17 * * * *', run: purgeExpiredData },
    { name: 'unlockAbandonedJobs', cronPattern: '*/5 * * * *', run: ({ database }) => unlockAbandonedJobs(database) },
  ],
};
