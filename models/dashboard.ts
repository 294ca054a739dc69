import type { Replica } from '@/services/database/replica';
import type { Schemas } from '@/types/api';

export const COMPLIANCE_COUNT_NAMES = [
  'overdueActions',
  'expiredTrainings',
  'overdueAudits',
  'overdueMeasurements',
] as const;
export const COMPLIANCE_TONES = { green: 'success', amber: 'warning', red: 'danger' } as const;

export async function findDashboard(
  replica: Replica,
  orgId: string = replica.orgId,
): Promise<Schemas['Dashboard'] | null> {
  const response = await replica.findResponse<Schemas['Dashboard']>(`/organizations/${orgId}/dashboard`);
  return response?.body ?? null;
}
