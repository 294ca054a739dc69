import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';

export const INCIDENT_FIELDS: Schemas['IncidentFields'] = {
  type: 'nearMiss',
  description: 'A forklift reversed across the walkway.',
  occurredAt: '2027-01-04T06:35:00.000Z',
};

export function createIncident(
  client: TestClient,
  fields: Partial<Schemas['IncidentInput']> = {},
): Promise<Schemas['Incident']> {
  return client.createRecord('incidents', { ...INCIDENT_FIELDS, ...fields });
}
