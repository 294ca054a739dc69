import type { Test } from 'supertest';
import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';

export const TRAINING_FIELDS: Schemas['TrainingFields'] = {
  topic: 'Basic safety training',
  plannedAt: '2025-03-10T06:00:00.000Z',
  durationHours: 8,
  trainer: 'Elif Demir',
  validMonths: 12,
};

export const MEASUREMENT_FIELDS: Schemas['MeasurementFields'] = {
  kind: 'noise',
  value: 85.5,
  unit: 'dB(A)',
  limit: 85,
  measuredAt: '2025-03-10',
  nextDueAt: '2026-03-10',
};

export const ANALYSIS_FIELDS: Schemas['WorkplaceAnalysisFields'] = {
  kind: 'water',
  title: 'Drinking water',
  result: 'compliant',
  sampledAt: '2025-03-10',
  nextDueAt: '2025-06-10',
};

export const DRILL_FIELDS: Schemas['DrillFields'] = {
  kind: 'fire',
  scenario: 'Fire in the warehouse',
  heldAt: '2025-03-10',
  nextDueAt: '2026-03-10',
};

export const PLAN_FIELDS: Schemas['EmergencyPlanFields'] = {
  title: 'Site plan',
  preparedAt: '2025-03-10',
  renewAt: '2027-03-10',
};

export function createTraining(
  client: TestClient,
  fields: Partial<Schemas['TrainingInput']> = {},
): Promise<Schemas['Training']> {
  return client.createRecord('trainings', { ...TRAINING_FIELDS, ...fields });
}

export function markAttendance(
  client: TestClient,
  training: { id: string },
  people: { id: string }[],
  marks: Partial<Schemas['AttendanceMarks']> = {},
): Test {
  const personIds = people.map((person) => person.id);
  return client.post(`/trainings/${training.id}/mark-attendance`, { personIds, present: true, ...marks });
}

export async function createHeldTraining(
  client: TestClient,
  people: { id: string }[],
  fields: Partial<Schemas['TrainingInput']> = {},
): Promise<Schemas['Training']> {
  return (await markAttendance(client, await createTraining(client, fields), people).expect(200)).body;
}

export function issueCertificates(client: TestClient, training: { id: string }): Test {
  return client.post(`/trainings/${training.id}/issue-certificates`);
}

/** A numbered certificate without its PDF. */
export async function createCertifiedAttendance(
  client: TestClient,
  person: { id: string },
): Promise<Schemas['Attendance']> {
  const training = await createHeldTraining(client, [person]);
  await issueCertificates(client, training).expect(200);
  return (await client.listRecords('attendance')).find(({ trainingId }) => trainingId === training.id)!;
}

export async function attachCertificate(
  client: TestClient,
  attendance: { id: string },
): Promise<Schemas['Attendance']> {
  const certificateUrl = await client.uploadFile();
  return (await client.post(`/attendances/${attendance.id}/attach-certificate`, { certificateUrl })).body;
}

export function createMeasurement(
  client: TestClient,
  fields: Partial<Schemas['MeasurementInput']> = {},
): Promise<Schemas['Measurement']> {
  return client.createRecord('measurements', { ...MEASUREMENT_FIELDS, ...fields });
}

export function createEmergencyTeam(
  client: TestClient,
  fields: Partial<Schemas['EmergencyTeamInput']> = {},
): Promise<Schemas['EmergencyTeam']> {
  return client.createRecord('emergency-teams', { kind: 'rescue', memberIds: [], ...fields });
}

export async function fetchDashboard(client: TestClient): Promise<Schemas['Dashboard']> {
  return (await client.get('/dashboard').expect(200)).body;
}
