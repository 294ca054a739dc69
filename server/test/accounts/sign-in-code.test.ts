import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { sendRequest } from '../support/client.js';
import { createAdminClient } from '../support/organization.js';
import { clock, getRuntime, mailer } from '../support/test-server.js';
import { fetchMailedCode, postCode, postCodeRequest } from './requests.js';

async function createUserWithCode(): Promise<{ email: string; code: string }> {
  const { email } = await createAdminClient();
  return { email, code: await fetchMailedCode(email) };
}

it('signs the user in', async () => {
  const { email, code } = await createUserWithCode();

  const { token } = (await postCode(email, code)).body;

  expect((await sendRequest('get', '/me', token)).body.user.email).toBe(email);
});

it('works once when two requests race', async () => {
  const { email, code } = await createUserWithCode();

  const responses = await Promise.all([postCode(email, code), postCode(email, code)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
});

it.each([
  [9, 200],
  [10, 401],
])('after %i minutes returns %i', async (minuteCount, expectedStatus) => {
  const { email, code } = await createUserWithCode();

  clock.advanceMinutes(minuteCount);

  expect((await postCode(email, code)).status).toBe(expectedStatus);
});

it.each([
  [4, 200],
  [5, 401],
])('after %i wrong attempts returns %i', async (attemptCount, expectedStatus) => {
  const { email, code } = await createUserWithCode();
  const wrongCode = code === '000000' ? '000001' : '000000';

  await Promise.all(Array.from({ length: attemptCount }, () => postCode(email, wrongCode)));

  expect((await postCode(email, code)).status).toBe(expectedStatus);
});

it('is stored as a hash', async () => {
  const { email } = await createUserWithCode();

  const row = await getRuntime().database.getRow(sql`
    SELECT code_hash FROM sign_in_codes JOIN users ON users.id = user_id WHERE email = ${email}`);

  expect(row).toEqual({ code_hash: expect.stringMatching(/^[0-9a-f]{64}$/) });
});

it('returns 429 for the sixth request in an hour', async () => {
  const { email } = await createAdminClient();
  await Promise.all(Array.from({ length: 5 }, () => postCodeRequest(email).expect(204)));

  expect((await postCodeRequest(email)).body).toMatchObject({
    status: 429,
    detail: expect.stringContaining('5 code requests'),
  });
});

it('returns 503 during a mail outage', async () => {
  const { email } = await createAdminClient();
  mailer.isAvailable = false;

  expect((await postCodeRequest(email)).body).toMatchObject({ status: 503, code: 'mail_unavailable' });
});
