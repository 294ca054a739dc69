import { findUserWithAccess } from '../../src/modules/accounts/account/queries.js';
import type { Runtime } from '../../src/runtime.js';
import { DEMO_LOGINS } from '../logins.js';
import { seedActions } from './actions.js';
import { seedAudits } from './audits.js';
import { seedBrand } from './brand.js';
import { seedEmergency } from './emergency.js';
import { seedFirms } from './firms.js';
import { seedHazmat } from './hazmat.js';
import { seedHealth } from './health.js';
import { seedHr } from './hr.js';
import { seedIncidents } from './incidents.js';
import { seedInsights } from './insights.js';
import { seedMeasurements } from './measurements.js';
import { seedOrganizations } from './organizations.js';
import { seedPersonnel } from './personnel.js';
import { seedPrivacy } from './privacy.js';
import { seedResponsibilities } from './responsibilities.js';
import { seedRisks } from './risks.js';
import { seedTasks } from './tasks.js';
import { seedTrainings } from './trainings.js';
import { seedVisits } from './visits.js';

/** Seeds through the service functions, so the data obeys every rule. A seeded database is left as it is. */
export async function seedDemoData(runtime: Runtime): Promise<void> {
  if (await findUserWithAccess(runtime.database, DEMO_LOGINS.admin.email)) return;

  const demo = await seedOrganizations(runtime);
  await seedFirms(demo);
  await seedBrand(demo);
  await seedPersonnel(demo);
  await seedIncidents(demo);
  await seedActions(demo);
  await seedRisks(demo);
  await seedAudits(demo);
  await seedTrainings(demo);
  await seedMeasurements(demo);
  await seedEmergency(demo);
  await seedResponsibilities(demo);
  await seedVisits(demo);
  await seedTasks(demo);
  await seedHr(demo);
  await seedHazmat(demo);
  await seedHealth(demo);
  await seedInsights(demo);
  await seedPrivacy(demo);
}
