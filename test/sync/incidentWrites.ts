import { randomUUID } from 'node:crypto';
import { buildIncidentSave } from '@/models/incidents';
import type { Schemas } from '@/types/api';
import { TestPhone } from '../support/testPhone';

export const INCIDENT_FIELDS = {
  type: 'nearMiss',
  description: 'A ladder slipped.',
  occurredAt: '2027-01-04T06:35:00.000Z',
} as const;

export async function createOfflinePhone(): Promise<TestPhone> {
  const phone = await new TestPhone().signIn();
  await phone.setOnline(false);
  return phone;
}

/** Creates or edits an incident as its form does, and resolves to its id. */
export async function saveIncident(
  phone: TestPhone,
  fields: Partial<Schemas['IncidentFields']> = {},
  id: string = randomUUID(),
): Promise<string> {
  const existing = await phone.replica.findRecord('incident', id);
  await phone.queueWrite(buildIncidentSave({ id, existing }, { ...INCIDENT_FIELDS, ...fields }));
  return id;
}
