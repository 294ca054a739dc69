import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createUnit } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import { ANALYSIS_FIELDS, createMeasurement, fetchDashboard, MEASUREMENT_FIELDS } from './factories.js';

const NEWER_DATES = { measuredAt: '2026-03-11', nextDueAt: '2027-03-11' };

let admin: TestClient;

beforeEach(async () => {
  clock.setNow('2026-03-11T09:00:00Z');
  admin = await createAdminClient();
});

describe('saving a measurement', () => {
  it('treats the limit of lighting as a minimum by default', async () => {
    expect((await createMeasurement(admin, { kind: 'lighting' })).limitType).toBe('minimum');
  });

  it('returns 422 for a nextDueAt before measuredAt', async () => {
    const response = await admin.put(`/measurements/${randomUUID()}`, {
      ...MEASUREMENT_FIELDS,
      nextDueAt: '2025-03-09',
    });

    expect(response.body.errors).toMatchObject([{ field: 'nextDueAt' }]);
  });
});

describe('overdue measurements in the score', () => {
  it('counts one from the day after nextDueAt', async () => {
    const overdue = await createMeasurement(admin, { nextDueAt: '2026-03-10' });
    await createMeasurement(admin, { kind: 'dust', nextDueAt: '2026-03-11' });

    expect(await fetchDashboard(admin)).toMatchObject({ score: 95, overdueMeasurements: { ids: [overdue.id] } });
  });

  it('restores the score after a newer one of the same kind and unit', async () => {
    await createMeasurement(admin);

    await createMeasurement(admin, NEWER_DATES);

    expect((await fetchDashboard(admin)).score).toBe(100);
  });

  it('keeps counting after a newer one in another unit', async () => {
    await createMeasurement(admin);

    await createMeasurement(admin, { ...NEWER_DATES, unitId: (await createUnit(admin)).id });

    expect((await fetchDashboard(admin)).score).toBe(95);
  });
});

describe('deadlines of a series', () => {
  it('has only the newest measurement', async () => {
    await createMeasurement(admin);

    await createMeasurement(admin, NEWER_DATES);

    expect(await admin.listRecords('deadline')).toMatchObject([
      { dueDate: '2027-03-11', label: { tr: 'Gürültü ölçümü' } },
    ]);
  });

  it('returns to the older measurement when the newer is deleted', async () => {
    const older = await createMeasurement(admin);
    const newer = await createMeasurement(admin, NEWER_DATES);

    await admin.delete(`/measurements/${newer.id}`);

    expect(await admin.listRecords('deadline')).toMatchObject([{ linkId: older.id }]);
  });

  it('has both measurements when the newer changes its kind', async () => {
    await createMeasurement(admin);
    const newer = await createMeasurement(admin, NEWER_DATES);

    await admin.put(`/measurements/${newer.id}`, { ...MEASUREMENT_FIELDS, ...NEWER_DATES, kind: 'Humidity' });

    expect((await admin.listRecords('deadline')).map(({ kind }) => kind).sort()).toEqual([
      'measurementDue',
      'noiseMeasurementDue',
    ]);
  });

  it('has only the newest analysis of a sample', async () => {
    await admin.createRecord('workplace-analyses', ANALYSIS_FIELDS);

    await admin.createRecord('workplace-analyses', {
      ...ANALYSIS_FIELDS,
      sampledAt: '2026-03-01',
      nextDueAt: '2026-06-01',
    });

    expect(await admin.listRecords('deadline')).toMatchObject([{ title: 'Drinking water', dueDate: '2026-06-01' }]);
  });
});
