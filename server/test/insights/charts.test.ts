import { beforeEach, describe, expect, it } from 'vitest';
import { createAction } from '../actions/factories.js';
import { createIncident } from '../incidents/factories.js';
import { configureModule } from '../organization/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import { fetchInsights } from './factories.js';

const NOW = '2027-03-20T09:00:00Z';

let admin: TestClient;

beforeEach(async () => {
  clock.setNow(NOW);
  admin = await createAdminClient();
});

describe('incidents', () => {
  it('span this month and the 11 before it by default', async () => {
    const months = (await fetchInsights(admin)).incidents!.byMonth.map(({ month }) => month);

    expect([months.length, months[0], months.at(-1)]).toEqual([12, '2026-04-01', '2027-03-01']);
  });

  it("fall in the month of the organization's time zone", async () => {
    const incident = await createIncident(admin, { occurredAt: '2026-12-31T21:30:00.000Z' });

    const { incidents } = await fetchInsights(admin, 2027);

    expect(incidents?.byMonth[0]).toEqual({ month: '2027-01-01', accidentIds: [], nearMissIds: [incident.id] });
  });

  it('are limited to the unit scope', async () => {
    const unit = await createUnit(admin);
    const incident = await createIncident(admin, { unitId: unit.id });
    await createIncident(admin, { type: 'accident', unitId: (await createUnit(admin)).id });

    const { incidents } = await fetchInsights(await createMemberClient(admin, 'ops', { unitScope: [unit.id] }));

    expect(incidents).toMatchObject({ lastAccident: null, byUnit: [{ unitId: unit.id, nearMissIds: [incident.id] }] });
  });

  it('include no near misses for HR', async () => {
    const accident = await createIncident(admin, { type: 'accident' });
    await createIncident(admin);

    const { incidents } = await fetchInsights(await createMemberClient(admin, 'hr'));

    expect(incidents?.byUnit).toEqual([{ unitId: null, accidentIds: [accident.id], nearMissIds: [] }]);
  });

  it('are null for a hazardous-goods adviser', async () => {
    expect((await fetchInsights(await createMemberClient(admin, 'hazmat'))).incidents).toBeNull();
  });

  it('are null while the safety module is disabled', async () => {
    await configureModule(admin, 'safety', { isEnabled: false });

    expect((await fetchInsights(admin)).incidents).toBeNull();
  });

  it('name the last accident even if it is before the period', async () => {
    await createIncident(admin, { type: 'accident', occurredAt: '2023-02-01T08:00:00.000Z' });
    const { id } = await createIncident(admin, { type: 'accident', occurredAt: '2024-02-01T08:00:00.000Z' });

    expect((await fetchInsights(admin)).incidents?.lastAccident).toEqual({ id, date: '2024-02-01' });
  });
});

describe('the time to close actions', () => {
  let safety: TestClient;

  beforeEach(async () => {
    safety = await createMemberClient(admin, 'safety');
  });

  async function createVerifiedAction(creationDate: string, dueAt = '2027-03-20'): Promise<string> {
    clock.setNow(`${creationDate}T09:00:00Z`);
    const { id } = await createAction(safety, { dueAt });
    clock.setNow(NOW);
    await safety.post(`/actions/${id}/complete`, {}).expect(200);
    await safety.post(`/actions/${id}/verify`).expect(200);
    return id;
  }

  it('puts 7 and 8 days into different ranges', async () => {
    const ids = [await createVerifiedAction('2027-03-13'), await createVerifiedAction('2027-03-12')];

    const { actions } = await fetchInsights(admin);

    expect(actions?.ranges.map((range) => range.ids)).toEqual([[ids[0]], [ids[1]], [], []]);
  });

  it('has the median, and the count completed by the due date', async () => {
    await createVerifiedAction('2027-03-18');
    await createVerifiedAction('2027-03-15', '2027-03-19');

    expect((await fetchInsights(admin)).actions).toMatchObject({ closedCount: 2, onTimeCount: 1, medianDays: 3.5 });
  });

  it('has no median while no action is verified', async () => {
    await createAction(safety);

    expect((await fetchInsights(admin)).actions).toMatchObject({ closedCount: 0, medianDays: null });
  });
});
