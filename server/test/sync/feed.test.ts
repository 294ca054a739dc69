import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { createIncident, INCIDENT_FIELDS } from '../incidents/factories.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';

it('is empty after its own cursor', async () => {
  const admin = await createAdminClient();
  const { cursor } = await admin.pullChanges();

  expect(await admin.pullChanges(cursor)).toEqual({
    records: {},
    removedIds: {},
    cursor,
    hasNextPage: false,
    isReset: false,
  });
});

it('continues a full page on the next', async () => {
  const admin = await createAdminClient();
  const incidents = [await createIncident(admin), await createIncident(admin), await createIncident(admin)];
  const query = { types: 'incident', limit: 2 };

  const firstPage = (await admin.get('/changes').query(query)).body;
  const secondPage = (await admin.get('/changes').query({ ...query, cursor: firstPage.cursor })).body;

  expect([firstPage.hasNextPage, secondPage.hasNextPage]).toEqual([true, false]);
  expect(secondPage.records).toEqual({ incident: [incidents[2]] });
});

it('sends a deleted record as a removed id', async () => {
  const admin = await createAdminClient();
  const { id } = await createIncident(admin);
  const { cursor } = await admin.pullChanges();

  await admin.delete(`/incidents/${id}`);

  expect((await admin.pullChanges(cursor)).removedIds).toEqual({ incident: [id] });
});

it("sends a record that left the member's scope as a removed id", async () => {
  const admin = await createAdminClient();
  const [ownUnit, otherUnit] = [await createUnit(admin), await createUnit(admin)];
  const ops = await createMemberClient(admin, 'ops', { unitScope: [ownUnit.id] });
  const { id } = await createIncident(admin, { unitId: ownUnit.id });
  const { cursor } = await ops.pullChanges();

  await admin.put(`/incidents/${id}`, { ...INCIDENT_FIELDS, unitId: otherUnit.id });

  expect(await ops.pullChanges(cursor)).toMatchObject({ records: {}, removedIds: { incident: [id] } });
});

it("leaves out other members' notifications", async () => {
  const admin = await createAdminClient();
  const field = await createMemberClient(admin, 'field');
  const { cursor } = await field.pullChanges();

  await createIncident(field);

  expect((await field.pullChanges(cursor)).removedIds).toEqual({});
});

it('leaves earlier removals out of a first download', async () => {
  const admin = await createAdminClient();
  await admin.delete(`/incidents/${(await createIncident(admin)).id}`);

  expect((await admin.pullChanges()).removedIds).toEqual({});
});

it("resets when a unit joins the member's scope", async () => {
  const admin = await createAdminClient();
  const unit = await createUnit(admin);
  const ops = await createMemberClient(admin, 'ops', { unitScope: [unit.id] });
  const { cursor } = await ops.pullChanges();

  await createUnit(admin, { parentId: unit.id });

  expect((await ops.pullChanges(cursor)).isReset).toBe(true);
});

it('resets after a new restore epoch', async () => {
  const admin = await createAdminClient();
  const { cursor } = await admin.pullChanges();

  await getRuntime().database.execute(sql`UPDATE installation SET restore_epoch = DEFAULT`);

  expect((await admin.pullChanges(cursor)).isReset).toBe(true);
});

it('resets for an unencrypted cursor of version 0.2', async () => {
  const admin = await createAdminClient();

  expect((await admin.pullChanges('1.1.0123456789abcdef')).isReset).toBe(true);
});

it('resets for an altered cursor', async () => {
  const admin = await createAdminClient();
  const { cursor } = await admin.pullChanges();

  const page = await admin.pullChanges((cursor.startsWith('0') ? '1' : '0') + cursor.slice(1));

  expect(page.isReset).toBe(true);
});

it('resets when a role change makes a type unreadable', async () => {
  const admin = await createAdminClient();
  const hr = await createMemberClient(admin, 'hr');
  const { cursor } = await hr.pullChanges();

  await admin.put(`/members/${hr.userId}`, { role: 'ops', unitScope: [] }).expect(200);

  expect((await hr.pullChanges(cursor)).isReset).toBe(true);
});

it('returns 422 for a malformed cursor', async () => {
  const admin = await createAdminClient();

  const response = await admin.get('/changes').query({ cursor: 'abc' });

  expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'cursor', code: 'invalid_cursor' }] });
});

it('gives a polling reader every row of 16 concurrent writers', async () => {
  const admin = await createAdminClient();
  const writtenIds = new Set<string>();
  const readIds = new Set<string>();
  let page: Schemas['FeedPage'] | undefined;
  async function pollFeed(): Promise<void> {
    page = await admin.pullChanges(page?.cursor);
    page.records.incident?.forEach(({ id }) => readIds.add(id));
  }
  async function writeIncidents(): Promise<void> {
    for (let index = 0; index < 10; index += 1) writtenIds.add((await createIncident(admin)).id);
  }

  let isWriting = true;
  const writers = Promise.all(Array.from({ length: 16 }, writeIncidents)).finally(() => (isWriting = false));
  while (isWriting) await pollFeed();
  await writers;
  await pollFeed();

  expect(readIds).toEqual(writtenIds);
});
