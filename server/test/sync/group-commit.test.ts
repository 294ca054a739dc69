import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Response, Test } from 'supertest';
import { expect, it } from 'vitest';
import type { WriteContext } from '../../src/sync/context.js';
import { executeWrite } from '../../src/sync/write-path.js';
import { createIncident, INCIDENT_FIELDS } from '../incidents/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';

function buildSave(client: TestClient, fields: object = {}): Test {
  return client.put(`/incidents/${randomUUID()}`, { ...INCIDENT_FIELDS, ...fields });
}

async function waitForQueueLength({ orgId }: TestClient, length: number): Promise<void> {
  const getLength = () => getRuntime().saveQueues.get(`${orgId}:incident`)?.length;
  await expect.poll(getLength, { interval: 5, timeout: 10_000 }).toBe(length);
}

/** Queues `saves` behind a near miss of the admin, by holding the organization's lock until all have arrived. */
async function sendAsGroup(
  admin: TestClient,
  saves: Test[],
  writeWhileQueued?: (context: WriteContext) => Promise<unknown>,
): Promise<Response[]> {
  const { responses } = await executeWrite(getRuntime(), admin, async (context) => {
    const firstSave = createIncident(admin);
    await waitForQueueLength(admin, 0);
    const pendingResponses = Promise.all(saves);
    await waitForQueueLength(admin, saves.length);
    await writeWhileQueued?.(context);
    return { responses: firstSave.then(() => pendingResponses) };
  });
  return responses;
}

it('commits queued saves in one transaction', async () => {
  const admin = await createAdminClient();

  const responses = await sendAsGroup(admin, [buildSave(admin), buildSave(admin), buildSave(admin)]);

  const transactions = await getRuntime().database.listRows(sql`
    SELECT count(*) AS "rowCount" FROM incidents WHERE id = ANY (${responses.map(({ body }) => body.id)})
    GROUP BY xmin::text`);
  expect(transactions).toEqual([{ rowCount: 3 }]);
});

it('answers each save with its own record', async () => {
  const admin = await createAdminClient();
  const descriptions = ['first', 'second', 'third'];

  const responses = await sendAsGroup(
    admin,
    descriptions.map((description) => buildSave(admin, { description })),
  );

  expect(responses.map(({ body }) => body.description)).toEqual(descriptions);
});

it('audits each save under its own user', async () => {
  const admin = await createAdminClient();
  const clients = [await createMemberClient(admin, 'field'), await createMemberClient(admin, 'safety')];

  await sendAsGroup(
    admin,
    clients.map((client) => buildSave(client, { description: client.userId })),
  );

  const events = await getRuntime().database.listRows(sql`
    SELECT FROM audit_events WHERE org_id = ${admin.orgId} AND record_title = actor_id::text`);
  expect(events).toHaveLength(2);
});

it("notifies a writer of the group's other saves, and not of their own", async () => {
  const admin = await createAdminClient();
  const field = await createMemberClient(admin, 'field');

  const [fieldResponse] = await sendAsGroup(admin, [buildSave(field), buildSave(admin)]);

  expect(await admin.listRecords('notification')).toMatchObject([{ linkId: fieldResponse!.body.id }]);
});

it("checks each save against its own member's scope", async () => {
  const admin = await createAdminClient();
  const [ownUnit, otherUnit] = [await createUnit(admin), await createUnit(admin, { name: 'Yard' })];
  const field = await createMemberClient(admin, 'field', { unitScope: [ownUnit.id] });
  const fields = { unitId: otherUnit.id };

  const responses = await sendAsGroup(admin, [buildSave(field, fields), buildSave(admin, fields)]);

  expect(responses.map(({ status }) => status)).toEqual([404, 200]);
});

it('stores the other saves once when PostgreSQL refuses one', async () => {
  const admin = await createAdminClient();

  const responses = await sendAsGroup(admin, [buildSave(admin), buildSave(admin, { lat: 41 }), buildSave(admin)]);

  expect(responses.map(({ body }) => body)).toMatchObject([{ version: 1 }, { status: 422 }, { version: 1 }]);
});

it('refuses the queued save of a member who was deactivated meanwhile', async () => {
  const admin = await createAdminClient();
  const field = await createMemberClient(admin, 'field');

  const responses = await sendAsGroup(admin, [buildSave(field), buildSave(admin)], ({ database }) =>
    database.execute(sql`UPDATE memberships SET status = 'disabled' WHERE id = ${field.userId}`),
  );

  expect(responses.map(({ status }) => status)).toEqual([404, 200]);
});

it('applies one of two saves with the same Idempotency-Key', async () => {
  const admin = await createAdminClient();
  const field = await createMemberClient(admin, 'field');
  const saves = [buildSave(field), buildSave(field)].map((save) => save.set('Idempotency-Key', 'same'));

  await sendAsGroup(admin, saves);

  expect(await field.listRecords('incident')).toHaveLength(1);
});
