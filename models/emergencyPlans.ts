import sql from 'sql-template-tag';
import { listFileUrls } from '@/services/database/files';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { addToDate, getToday } from '@/utils/dates';
import { findHazardClassRules } from './regulations';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type EmergencyPlan = LocalRecord<'emergencyPlan'>;

const PLANS: Collection<'emergencyPlan'> = { type: 'emergencyPlan', path: '/emergency-plans' };

export function listEmergencyPlans(replica: Replica, search: string, page: Page): Promise<EmergencyPlan[]> {
  return replica.listRecords('emergencyPlan', { search, page });
}

export async function countEmergencyRecords(
  replica: Replica,
): Promise<Record<'teams' | 'plans' | 'overduePlans' | 'drills', number>> {
  return {
    teams: await replica.countRecords('emergencyTeam'),
    plans: await replica.countRecords('emergencyPlan'),
    overduePlans: await replica.countRecords('emergencyPlan', { where: sql`body ->> 'renewAt' < ${getToday()}` }),
    drills: await replica.countRecords('drill'),
  };
}

/** The files of all plans and teams. */
export async function listEmergencyFileUrls(replica: Replica): Promise<string[]> {
  return listFileUrls([await replica.listRecords('emergencyPlan'), await replica.listRecords('emergencyTeam')]);
}

/** Null while no hazard class is set. */
export async function findRenewalDate(
  replica: Replica,
  unitId: string | null,
  preparedAt: string,
): Promise<string | null> {
  const rules = await findHazardClassRules(replica, unitId);
  return rules && addToDate(preparedAt, rules.riskReviewYears, 'year');
}

export function buildEmergencyPlanSave(
  target: EditTarget<'emergencyPlan'>,
  fields: Required<Schemas['EmergencyPlanFields']>,
): WriteRequest {
  return buildSave(PLANS, target, { fields, title: fields.title, newRecord: fields });
}

export function buildEmergencyPlanDeletion(plan: EmergencyPlan): WriteRequest {
  return buildDeletion(PLANS, plan.id, plan.title);
}
