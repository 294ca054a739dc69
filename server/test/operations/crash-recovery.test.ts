import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { expect, it, vi } from 'vitest';
import { INCIDENT_FIELDS } from '../incidents/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';
import { APPLICATION_NAME, spawnProductionServer, waitForServerUrl } from './production-process.js';

const WRITER_COUNT = 8;
const WRITES_PER_WRITER = 15;
const WAIT_OPTIONS = { timeout: 50_000, interval: 20 };

/** Writers that, like the app, repeat a request with its Idempotency-Key until it is acknowledged. */
function startWriters(client: TestClient, serverUrl: string) {
  const acknowledgedIds: string[] = [];

  async function sendIncident(id: string): Promise<boolean> {
    const response = await fetch(`${serverUrl}/organizations/${client.orgId}/incidents/${id}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${client.token}`, 'Content-Type': 'application/json', 'Idempotency-Key': id },
      body: JSON.stringify({ ...INCIDENT_FIELDS, updatedAt: new Date() }),
    });
    await response.text();
    return response.ok;
  }

  async function runWriter(): Promise<void> {
    for (let index = 0; index < WRITES_PER_WRITER; index += 1) {
      const id = randomUUID();
      await vi.waitUntil(() => sendIncident(id).catch(() => false), WAIT_OPTIONS);
      acknowledgedIds.push(id);
    }
  }

  return {
    underLoad: vi.waitUntil(() => acknowledgedIds.length >= 2 * WRITER_COUNT, WAIT_OPTIONS),
    acknowledgedIds: Promise.all(Array.from({ length: WRITER_COUNT }, runWriter)).then(() => acknowledgedIds.sort()),
  };
}

async function listIdsWrittenOnce(client: TestClient): Promise<string[]> {
  const incidents = await client.listRecords('incident');
  return incidents.flatMap(({ id, version }) => (version === 1 ? [id] : [])).sort();
}

it('stores every acknowledged write once when the server is killed under load', async () => {
  const admin = await createAdminClient();
  const child = await spawnProductionServer();
  const url = await waitForServerUrl(child);
  const writers = startWriters(admin, url);
  await writers.underLoad;

  child.kill('SIGKILL');
  await waitForServerUrl(await spawnProductionServer({ PORT: new URL(url).port }));

  const acknowledgedIds = await writers.acknowledgedIds;
  expect(await listIdsWrittenOnce(admin)).toEqual(acknowledgedIds);
});

it('recovers by itself when its database connections are cut under load', async () => {
  const admin = await createAdminClient();
  const url = await waitForServerUrl(await spawnProductionServer());
  const writers = startWriters(admin, url);
  await writers.underLoad;

  const cutCount = await getRuntime().database.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = ${APPLICATION_NAME}`);

  const acknowledgedIds = await writers.acknowledgedIds;
  expect(cutCount).toBeGreaterThan(0);
  expect(await listIdsWrittenOnce(admin)).toEqual(acknowledgedIds);
});
