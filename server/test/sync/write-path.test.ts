import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { awaitPipelined, pingDatabase, runTransaction } from '../../src/database/queries.js';
import { executeWrite } from '../../src/sync/write-path.js';
import { INCIDENT_FIELDS } from '../incidents/factories.js';
import { createAdminClient } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';

async function createKeyedWriter() {
  const admin = await createAdminClient();
  const [id, key] = [randomUUID(), randomUUID()];
  const sendWrite = (fields: object = {}) =>
    admin.put(`/incidents/${id}`, { ...INCIDENT_FIELDS, ...fields }).set('Idempotency-Key', key);
  return { admin, sendWrite };
}

it('answers a repeated Idempotency-Key with the record, unchanged', async () => {
  const { sendWrite } = await createKeyedWriter();
  const original = await sendWrite();

  const replay = await sendWrite();

  expect(replay.body).toEqual(original.body);
});

it('applies simultaneous requests with one Idempotency-Key once', async () => {
  const { admin, sendWrite } = await createKeyedWriter();

  await Promise.all([sendWrite(), sendWrite(), sendWrite()]);

  expect(await admin.listRecords('incident')).toMatchObject([{ version: 1 }]);
});

it('releases the Idempotency-Key of a refused write', async () => {
  const { admin, sendWrite } = await createKeyedWriter();
  await sendWrite({ unitId: randomUUID() }).expect(404);

  await sendWrite();

  expect(await admin.listRecords('incident')).toHaveLength(1);
});

it("returns 503 with Retry-After while another write holds the organization's lock", async () => {
  const { admin, sendWrite } = await createKeyedWriter();

  const response = await executeWrite(getRuntime(), admin, () => sendWrite());

  expect([response.status, response.get('Retry-After')]).toEqual([503, '2']);
});

it('reports the error that aborted a transaction, not that of a step pipelined behind it', async () => {
  const transaction = runTransaction(getRuntime().pool, 'write', (database) =>
    awaitPipelined([pingDatabase(database).then(() => pingDatabase(database)), database.execute(sql`SELECT 1 / 0`)]),
  );

  await expect(transaction).rejects.toThrow('division by zero');
});

it('returns 413 naming the limit for a body over 1 MB', async () => {
  const { sendWrite } = await createKeyedWriter();

  const response = await sendWrite({ description: 'x'.repeat(1024 * 1024) });

  expect(response.body).toMatchObject({ status: 413, detail: expect.stringContaining('1 MB') });
});
