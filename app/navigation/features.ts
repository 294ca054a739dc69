import { actionsFeature } from '@/app/actions/manifest';
import { approvalsFeature } from '@/app/approvals/manifest';
import { auditLogFeature } from '@/app/auditLog/manifest';
import { auditsFeature } from '@/app/audits/manifest';
import { brandFeature } from '@/app/brand/manifest';
import { complianceFeature } from '@/app/compliance/manifest';
import { dashboardFeature } from '@/app/dashboard/manifest';
import { documentsFeature } from '@/app/documents/manifest';
import { hazmatFeature } from '@/app/hazmat/manifest';
import { healthFeature } from '@/app/health/manifest';
import { hrFeature } from '@/app/hr/manifest';
import { inboxFeature } from '@/app/inbox/manifest';
import { incidentsFeature } from '@/app/incidents/manifest';
import { insightsFeature } from '@/app/insights/manifest';
import { menusFeature } from '@/app/menus/manifest';
import { firmsFeature } from '@/app/organization/firms/manifest';
import { organizationFeature } from '@/app/organization/manifest';
import { membersFeature } from '@/app/organization/members/manifest';
import { unitsFeature } from '@/app/organization/units/manifest';
import { personnelFeature } from '@/app/personnel/manifest';
import { privacyFeature } from '@/app/privacy/manifest';
import { analysesFeature } from '@/app/safety/analyses/manifest';
import { emergencyFeature } from '@/app/safety/emergency/manifest';
import { measurementsFeature } from '@/app/safety/measurements/manifest';
import { responsibilitiesFeature } from '@/app/safety/responsibilities/manifest';
import { risksFeature } from '@/app/safety/risks/manifest';
import { trainingsFeature } from '@/app/safety/trainings/manifest';
import { settingsFeature } from '@/app/settings/manifest';
import { syncFeature } from '@/app/sync/manifest';
import { tasksFeature } from '@/app/tasks/manifest';
import { visitsFeature } from '@/app/visits/manifest';
import type { FeatureManifest } from '@/types/features';

export const FEATURES: FeatureManifest[] = [
  actionsFeature,
  approvalsFeature,
  auditLogFeature,
  auditsFeature,
  brandFeature,
  complianceFeature,
  dashboardFeature,
  documentsFeature,
  hazmatFeature,
  healthFeature,
  hrFeature,
  inboxFeature,
  incidentsFeature,
  insightsFeature,
  menusFeature,
  firmsFeature,
  organizationFeature,
  membersFeature,
  unitsFeature,
  personnelFeature,
  privacyFeature,
  analysesFeature,
  emergencyFeature,
  measurementsFeature,
  responsibilitiesFeature,
  risksFeature,
  trainingsFeature,
  settingsFeature,
  syncFeature,
  tasksFeature,
  visitsFeature,
];
