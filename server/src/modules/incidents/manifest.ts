import type { ModuleManifest } from '../manifest.js';
import { accidentMailJob, dailyAccidentMailJob } from './accident-mail/jobs.js';
import { incidentType, SELECT_SGK_DEADLINES } from './queries.js';
import { incidentRouter } from './routes.js';

export const incidentsManifest: ModuleManifest = {
  organizationRouters: [incidentRouter],
  recordTypes: [incidentType],
  permissionGrants: [
    { permission: 'incident:read', module: 'safety', roles: ['admin', 'safety', 'ops', 'physician'] },
    { permission: 'incident:readAccidents', module: 'safety', roles: ['hr'] },
    { permission: 'incident:readOwn', module: 'safety', roles: ['field'] },
    { permission: 'incident:write', module: 'safety', roles: ['admin', 'safety', 'field'] },
    { permission: 'incident:investigate', module: 'safety', roles: ['admin', 'safety'] },
    { permission: 'incident:recordSgkNotice', module: 'safety', roles: ['admin', 'safety', 'hr'] },
  ],
  queuedJobs: [accidentMailJob],
  scheduledJobs: [dailyAccidentMailJob],
  deadlineSources: [
    {
      kind: 'sgkNoticeDue',
      recordType: incidentType,
      label: { en: 'SGK accident notice', tr: 'SGK iş kazası bildirimi' },
      selectDeadlines: SELECT_SGK_DEADLINES,
    },
  ],
};
