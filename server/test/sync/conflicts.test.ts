import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { createIncident, INCIDENT_FIELDS } from '../incidents/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { clock, getRuntime } from '../support/test-server.js';

const NOON = '2027-01-05T12:00:00.000Z';
const EARLIER = '2027-01-05T10:00:00.000Z';
const LATER = '2027-01-05T11:00:00.000Z';

async function createSharedIncident() {
  clock.setNow(NOON);
  const first = await createAdminClient();
  const second = await createMemberClient(first, 'safety');
  const { id } = await createIncident(first, { updatedAt: '2027-01-05T09:00:00.000Z' });
  const editIncident = (client: TestClient, description: string, updatedAt: string, baseVersion = 1) =>
    client.put(`/incidents/${id}`, { ...INCIDENT_FIELDS, description, updatedAt, baseVersion });
  return { first, second, id, editIncident };
}

async function countOverwriteNotices(client: TestClient): Promise<number> {
  return (await client.listRecords('notification')).filter(({ category }) => category === 'overwrittenEdit').length;
}

it('applies the later of two concurrent edits, and notifies the earlier editor', async () => {
  const { first, second, editIncident } = await createSharedIncident();
  await editIncident(first, 'Earlier', EARLIER);

  const response = await editIncident(second, 'Later', LATER);

  expect(response.body.description).toBe('Later');
  expect([await countOverwriteNotices(first), await countOverwriteNotices(second)]).toEqual([1, 0]);
});

it('answers an earlier edit that arrives last with the winning record, and notifies its editor', async () => {
  const { first, second, editIncident } = await createSharedIncident();
  await editIncident(first, 'Later', LATER);

  const response = await editIncident(second, 'Earlier', EARLIER);

  expect(response.body.description).toBe('Later');
  expect([await countOverwriteNotices(first), await countOverwriteNotices(second)]).toEqual([0, 1]);
});

it("keeps a losing edit's values in the audit event", async () => {
  const { first, second, id, editIncident } = await createSharedIncident();
  await editIncident(first, 'Later', LATER);

  await editIncident(second, 'Earlier', EARLIER);

  const event = await getRuntime().database.getRow(sql`
    SELECT field_changes FROM audit_events WHERE record_id = ${id} AND action = 'discardEdit'`);
  expect(event).toEqual({ field_changes: { description: { from: 'Later', to: 'Earlier' } } });
});

it('applies an edit of the current version whatever its clock says', async () => {
  const { first, second, editIncident } = await createSharedIncident();
  await editIncident(first, 'First', LATER);

  expect((await editIncident(second, 'Second', EARLIER, 2)).body.description).toBe('Second');
});

it('applies consecutive edits from one device whatever their clock says', async () => {
  const { first, editIncident } = await createSharedIncident();
  await editIncident(first, 'First', LATER);

  expect((await editIncident(first, 'Second', EARLIER)).body.description).toBe('Second');
});

it('applies a later edit after one from a clock a year ahead', async () => {
  const { first, second, editIncident } = await createSharedIncident();
  await editIncident(first, 'From the future', '2028-01-05T12:00:00.000Z');
  clock.advanceMinutes(1);

  expect((await editIncident(second, 'Later', clock.getNow().toISOString())).body.description).toBe('Later');
});

it('returns 409 for an edit of a deleted record', async () => {
  const { first, second, id, editIncident } = await createSharedIncident();
  await first.delete(`/incidents/${id}`);

  expect((await editIncident(second, 'Later', LATER)).body).toMatchObject({ status: 409, code: 'record_deleted' });
});

it.each(['2027-06-30T23:59:60Z', '2027-01-01T00:00:00+03'])(
  'returns 422 naming updatedAt for %s',
  async (updatedAt) => {
    const { first, editIncident } = await createSharedIncident();

    expect((await editIncident(first, 'Edited', updatedAt)).body.errors).toMatchObject([{ field: 'updatedAt' }]);
  },
);
