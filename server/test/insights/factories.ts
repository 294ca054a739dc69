import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';

export const WORKED_HOURS_FIELDS: Schemas['WorkedHoursFields'] = { month: '2025-06-01', hours: 100_000 };

export function createWorkedHours(
  client: TestClient,
  fields: Partial<Schemas['WorkedHoursFields']> = {},
): Promise<Schemas['WorkedHours']> {
  return client.createRecord('worked-hours', { ...WORKED_HOURS_FIELDS, ...fields });
}

export async function fetchInsights(client: TestClient, year?: number): Promise<Schemas['Insights']> {
  return (await client.get('/insights').query({ year }).expect(200)).body;
}
