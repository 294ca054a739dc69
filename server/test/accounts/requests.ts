import type { Test } from 'supertest';
import { sendRequest, type TestClient } from '../support/client.js';
import { createAdminClient } from '../support/organization.js';
import { mailer } from '../support/test-server.js';

export const PASSWORD = 'correct horse battery';

export function putPassword(token: string, body: object): Test {
  return sendRequest('put', '/me/password', token).send(body);
}

export async function createUserWithPassword(): Promise<TestClient> {
  const client = await createAdminClient();
  await putPassword(client.token, { password: PASSWORD }).expect(204);
  return client;
}

export function postLogin(email: string, password: string): Test {
  return sendRequest('post', '/auth/login').send({ email, password });
}

export function postCodeRequest(email: string): Test {
  return sendRequest('post', '/auth/code/request').send({ email });
}

export function postCode(email: string, code: string): Test {
  return sendRequest('post', '/auth/code/verify').send({ email, code });
}

export async function fetchMailedCode(email: string): Promise<string> {
  await postCodeRequest(email).expect(204);
  return mailer.listMailsTo(email).at(-1)!.text.match(/\d{6}/)![0];
}
