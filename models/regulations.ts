import type { Replica } from '@/services/database/replica';
import type { Schemas } from '@/types/api';
import { findOrganization } from './organization';

/** The server's table of legal figures, which is synced with the account. */
export async function findRegulations(replica: Replica): Promise<Schemas['Regulations'] | null> {
  return (await replica.findResponse<Schemas['Account']>('/me'))?.body.regulations ?? null;
}

/** The figures for a unit's hazard class: its nearest branch's, else the organization's. Null while neither is set. */
export async function findHazardClassRules(
  replica: Replica,
  unitId: string | null,
): Promise<Schemas['HazardClassRules'] | null> {
  const unit = await replica.findRecord('unit', unitId);
  const hazardClass = unit?.branchHazardClass ?? (await findOrganization(replica))?.hazardClass;
  return hazardClass ? ((await findRegulations(replica))?.hazardClasses[hazardClass] ?? null) : null;
}
