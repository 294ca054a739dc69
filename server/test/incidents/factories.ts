import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';

export const INCIDENT_FIELDS: Schemas['IncidentFields'] = {
  type: 'nearMiss',
  description: 'A forklift reversed across the walkway.',
  occurredAt: '2027-01-04T06:35:00.000Z',
};

export const INVESTIGATION: Schemas['InvestigationInput'] = {
  rootCause: 'The walkway crosses the reversing area.',
  rootCauseCategory: 'environment',
};

export const SGK_NOTICE: Schemas['SgkNoticeInput'] = { sgkReference: '2027-000123' };

export function createIncident(
  client: TestClient,
  fields: Partial<Schemas['IncidentInput']> = {},
): Promise<Schemas['Incident']> {
  return client.createRecord('incidents', { ...INCIDENT_FIELDS, ...fields });
}
