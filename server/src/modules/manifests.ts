import { actionsManifest } from './actions/manifest.js';
import { approvalsManifest } from './approvals/manifest.js';
import { auditsManifest } from './audits/manifest.js';
import { brandManifest } from './brand/manifest.js';
import { complianceManifest } from './compliance/manifest.js';
import { coreManifest } from './core-manifest.js';
import { deadlinesManifest } from './deadlines/manifest.js';
import { documentsManifest } from './documents/manifest.js';
import { hazmatManifest } from './hazmat/manifest.js';
import { healthManifest } from './health/manifest.js';
import { hrManifest } from './hr/manifest.js';
import { incidentsManifest } from './incidents/manifest.js';
import { insightsManifest } from './insights/manifest.js';
import { maintenanceManifest } from './maintenance/manifest.js';
import { notificationsManifest } from './notifications/manifest.js';
import { organizationManifest } from './organization/manifest.js';
import { personnelManifest } from './personnel/manifest.js';
import { privacyManifest } from './privacy/manifest.js';
import { risksManifest } from './risks/manifest.js';
import { analysesManifest } from './safety/analyses/manifest.js';
import { emergencyManifest } from './safety/emergency/manifest.js';
import { measurementsManifest } from './safety/measurements/manifest.js';
import { responsibilitiesManifest } from './safety/responsibilities/manifest.js';
import { trainingsManifest } from './safety/trainings/manifest.js';
import { tasksManifest } from './tasks/manifest.js';
import { visitsManifest } from './visits/manifest.js';
import type { ModuleManifest } from './manifest.js';

export const MANIFESTS: ModuleManifest[] = [
  actionsManifest,
  approvalsManifest,
  auditsManifest,
  brandManifest,
  complianceManifest,
  coreManifest,
  deadlinesManifest,
  documentsManifest,
  hazmatManifest,
  healthManifest,
  hrManifest,
  incidentsManifest,
  insightsManifest,
  maintenanceManifest,
  notificationsManifest,
  organizationManifest,
  personnelManifest,
  privacyManifest,
  risksManifest,
  analysesManifest,
  emergencyManifest,
  measurementsManifest,
  responsibilitiesManifest,
  trainingsManifest,
  tasksManifest,
  visitsManifest,
];
