import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { createUserWithPassword, PASSWORD, postCodeRequest, postLogin } from '../accounts/requests.js';
import { createIncident, INCIDENT_FIELDS } from '../incidents/factories.js';
import { JPEG_BYTES } from '../support/client.js';
import { createAdminClient } from '../support/organization.js';
import { clock, getRuntime, getTestServer, runScheduledJob } from '../support/test-server.js';

function purgeAfterDays(dayCount: number): Promise<void> {
  clock.advanceMinutes(dayCount * 24 * 60);
  return runScheduledJob('purgeExpiredData');
}

it.each([
  [6, 1],
  [8, 0],
])('after %i days leaves %i unattached files in storage', async (dayCount, expectedCount) => {
  const admin = await createAdminClient();
  await admin.uploadFile();

  await purgeAfterDays(dayCount);

  expect(await readdir(path.join(getTestServer().fileStorageDirectory, admin.orgId))).toHaveLength(expectedCount);
});

it('keeps an attached file', async () => {
  const admin = await createAdminClient();
  const url = await admin.uploadFile();
  await createIncident(admin, { photoUrls: [url] });

  await purgeAfterDays(90);

  expect((await admin.downloadFile(url)).body).toEqual(JPEG_BYTES);
});

it('deletes an expired code', async () => {
  await postCodeRequest((await createAdminClient()).email).expect(204);

  await purgeAfterDays(1);

  expect(await getRuntime().database.listRows(sql`SELECT * FROM sign_in_codes`)).toEqual([]);
});

it('deletes only the expired one of two tokens', async () => {
  const { email, userId } = await createUserWithPassword();
  await postLogin(email, PASSWORD).expect(200);

  await purgeAfterDays(61);

  expect(await getRuntime().database.listRows(sql`SELECT * FROM sessions WHERE user_id = ${userId}`)).toHaveLength(1);
});

it('still recognizes the replay of a write after 90 days', async () => {
  const admin = await createAdminClient();
  const [id, key] = [randomUUID(), randomUUID()];
  await admin.put(`/incidents/${id}`, INCIDENT_FIELDS).set('Idempotency-Key', key);
  await purgeAfterDays(90);

  const replay = await admin.put(`/incidents/${id}`, INCIDENT_FIELDS).set('Idempotency-Key', key);

  expect(replay.body.version).toBe(1);
});
