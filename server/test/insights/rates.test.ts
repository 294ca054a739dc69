import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { calculateRates } from '../../src/modules/insights/accident-rates.js';
import { createIncident } from '../incidents/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { createWorkedHours, fetchInsights, WORKED_HOURS_FIELDS } from './factories.js';

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

function createAccident(fields: Partial<Schemas['IncidentFields']> = {}): Promise<Schemas['Incident']> {
  return createIncident(admin, { type: 'accident', occurredAt: '2025-06-10T08:00:00.000Z', ...fields });
}

async function fetchRates(client: TestClient): Promise<Schemas['AccidentRates'] | null | undefined> {
  return (await fetchInsights(client, 2025)).incidents?.rates;
}

describe('the accident rates', () => {
  it('reproduce the 3.61 and 634 that SGK published for 2007', () => {
    const { frequencyRate, severityRate } = calculateRates({
      hours: 2_793_420_779 * 8,
      accidentCount: 80_602,
      lostDays: 1_876_524,
      incapacityDegrees: 59_457,
      deathCount: 1044,
    });

    expect([frequencyRate.toFixed(2), severityRate.toFixed(0)]).toEqual(['3.61', '634']);
  });

  it('are null while no hours are entered', async () => {
    await createAccident();

    expect(await fetchRates(admin)).toBeNull();
  });

  it('count accidents and no near misses', async () => {
    await createWorkedHours(admin, { hours: 200_000 });
    await createAccident({ lostDays: 4 });
    await createAccident({ type: 'nearMiss', lostDays: 9 });

    expect(await fetchRates(admin)).toMatchObject({ frequencyRate: 5, severityRate: 20 });
  });

  it.each([
    [{ isFatal: true }, 7500],
    [{ incapacityDegree: 10 }, 750],
    [{ isFatal: true, incapacityDegree: 10 }, 7500],
  ])('charge an accident with %o as %i days', async (fields, expectedDays) => {
    await createWorkedHours(admin, { hours: 1_000_000 });
    await createAccident(fields);

    expect(await fetchRates(admin)).toMatchObject({ severityRate: expectedDays });
  });

  it('exclude an accident of a month without hours', async () => {
    await createWorkedHours(admin, { month: '2025-05-01' });
    const accident = await createAccident();

    expect(await fetchRates(admin)).toMatchObject({ accidentIds: [], excludedAccidentIds: [accident.id] });
  });

  it("cover the units below an entry's unit, and no others", async () => {
    const branch = await createUnit(admin, { type: 'branch' });
    await createWorkedHours(admin, { unitId: branch.id });
    const inside = await createAccident({ unitId: (await createUnit(admin, { parentId: branch.id })).id });
    const outside = await createAccident({ unitId: (await createUnit(admin)).id });

    expect(await fetchRates(admin)).toMatchObject({ accidentIds: [inside.id], excludedAccidentIds: [outside.id] });
  });

  it("do not add a unit's hours to an entry that includes them", async () => {
    await createWorkedHours(admin, { hours: 9000 });
    await createWorkedHours(admin, { hours: 2000, unitId: (await createUnit(admin)).id });

    expect(await fetchRates(admin)).toMatchObject({ hours: 9000 });
  });

  it('use only the hours of units in scope for a member with a unit scope', async () => {
    const unit = await createUnit(admin);
    await createWorkedHours(admin, { hours: 9000 });
    await createWorkedHours(admin, { hours: 2000, unitId: unit.id });

    const ops = await createMemberClient(admin, 'ops', { unitScope: [unit.id] });

    expect(await fetchRates(ops)).toMatchObject({ hours: 2000 });
  });
});

describe('entering hours worked', () => {
  it.each([
    ['hours_already_entered', WORKED_HOURS_FIELDS.month],
    ['hours_in_future', '2099-01-01'],
  ])('returns 422 %s for month %s', async (code, month) => {
    await createWorkedHours(admin);

    const response = await admin.put(`/worked-hours/${randomUUID()}`, { month, hours: 100 });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'month', code }] });
  });
});
