import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { sendRequest } from '../support/client.js';
import { clock, getRuntime, logLines } from '../support/test-server.js';
import { createUserWithPassword, fetchMailedCode, PASSWORD, postCode, postLogin, putPassword } from './requests.js';

const MINUTES_PER_DAY = 24 * 60;

async function fetchNewToken(): Promise<string> {
  const { email } = await createUserWithPassword();
  return (await postLogin(email, PASSWORD)).body.token;
}

describe('password sign-in', () => {
  it('accepts an address in any letter case, with surrounding spaces', async () => {
    const { email } = await createUserWithPassword();

    const { token } = (await postLogin(` ${email.toUpperCase()} `, PASSWORD)).body;

    expect((await sendRequest('get', '/me', token)).body.user).toMatchObject({ email, hasPassword: true });
  });

  it('returns 403 for an unknown address', async () => {
    const response = await postLogin('unknown@example.com', PASSWORD);

    expect(response.body).toMatchObject({ status: 403, detail: 'No access, contact your administrator' });
  });

  it('returns 401 for a wrong password', async () => {
    const { email } = await createUserWithPassword();

    expect((await postLogin(email, 'wrong')).body).toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it('returns 429 for the right password after 10 wrong ones', async () => {
    const { email } = await createUserWithPassword();
    await Promise.all(Array.from({ length: 10 }, () => postLogin(email, 'wrong').expect(401)));

    expect((await postLogin(email, PASSWORD)).status).toBe(429);
  });

  it('stores an argon2id hash', async () => {
    const { userId } = await createUserWithPassword();

    const user = await getRuntime().database.getRow(sql`SELECT password_hash FROM users WHERE id = ${userId}`);

    expect(user).toEqual({ password_hash: expect.stringMatching(/^\$argon2id\$/) });
  });

  it('logs no address, password or token', async () => {
    const { email, token } = await createUserWithPassword();

    await postLogin(email, PASSWORD);

    expect(logLines.join()).toContain('/me/password');
    expect([email, PASSWORD, token].filter((secret) => logLines.join().includes(secret))).toEqual([]);
  });
});

describe('a token', () => {
  it('is not stored as plain text', async () => {
    const token = await fetchNewToken();

    expect(JSON.stringify(await getRuntime().database.listRows(sql`SELECT * FROM sessions`))).not.toContain(token);
  });

  it('is revoked by signing out', async () => {
    const token = await fetchNewToken();

    await sendRequest('post', '/auth/logout', token);

    expect((await sendRequest('get', '/me', token)).status).toBe(401);
  });

  it('expires after 60 days without use', async () => {
    const token = await fetchNewToken();

    clock.advanceMinutes(60 * MINUTES_PER_DAY);

    expect((await sendRequest('get', '/me', token)).status).toBe(401);
  });

  it('is extended by use', async () => {
    const token = await fetchNewToken();
    clock.advanceMinutes(40 * MINUTES_PER_DAY);
    await sendRequest('get', '/me', token);

    clock.advanceMinutes(40 * MINUTES_PER_DAY);

    expect((await sendRequest('get', '/me', token)).status).toBe(200);
  });
});

describe('setting a password', () => {
  it('refuses 9 characters', async () => {
    const response = await putPassword(await fetchNewToken(), { password: '123456789', currentPassword: PASSWORD });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'password' }] });
  });

  it('requires the current password', async () => {
    const response = await putPassword(await fetchNewToken(), { password: 'a new password' });

    expect(response.body).toMatchObject({
      status: 422,
      errors: [{ field: 'currentPassword', code: 'wrong_password' }],
    });
  });

  it('needs no current password just after a sign-in by code', async () => {
    const { email } = await createUserWithPassword();
    const { token } = (await postCode(email, await fetchMailedCode(email))).body;

    await putPassword(token, { password: 'a new password' });

    expect((await postLogin(email, 'a new password')).status).toBe(200);
  });

  it("revokes the user's other tokens", async () => {
    const { email, token } = await createUserWithPassword();
    const otherToken = (await postLogin(email, PASSWORD)).body.token;

    await putPassword(token, { password: 'a new password', currentPassword: PASSWORD });

    expect((await sendRequest('get', '/me', otherToken)).status).toBe(401);
  });
});
