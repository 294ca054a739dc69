import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';

export const CONTRACT_FIELDS = { kind: 'safety', startAt: '2027-01-01', endAt: '2027-12-31', monthlyMinutes: 960 };
export const VISIT_FIELDS = { date: '2027-01-05', minutes: 240, notes: 'Walked the filling line.' };

export function createContract(
  client: TestClient,
  fields: Partial<Schemas['ContractInput']> & { firmId: string },
): Promise<Schemas['Contract']> {
  return client.createRecord('contracts', { ...CONTRACT_FIELDS, ...fields });
}

export function createVisit(
  client: TestClient,
  fields: Partial<Schemas['VisitInput']> = {},
): Promise<Schemas['Visit']> {
  return client.createRecord('visits', { ...VISIT_FIELDS, visitorUserId: client.userId, ...fields });
}
