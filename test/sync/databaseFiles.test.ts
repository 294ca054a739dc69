import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { openFileSqlite } from '../support/fileSqlite';
import { TestPhone, USER_EMAIL } from '../support/testPhone';
import { INCIDENT_FIELDS } from './incidentWrites';

let connection: ReturnType<typeof openFileSqlite>;
let phone: TestPhone;
let incidentId: string;

function isOnDisk(text: string): boolean {
  const { directory } = connection;
  return readdirSync(directory).some((fileName) => readFileSync(path.join(directory, fileName)).includes(text));
}

beforeEach(async () => {
  connection = openFileSqlite();
  phone = new TestPhone(undefined, { openSqlite: async () => connection });
  incidentId = phone.server.putRecord('incident', INCIDENT_FIELDS).id;
  await phone.signIn();
});
afterEach(() => connection.deleteDatabase());

it('holds a synced record', () => {
  expect(isOnDisk(INCIDENT_FIELDS.description)).toBe(true);
});

it('holds no bytes of a removed record', async () => {
  phone.server.removeRecord('incident', incidentId);

  await phone.syncAll();

  expect(isOnDisk(INCIDENT_FIELDS.description)).toBe(false);
});

it('holds no bytes of the text that an erasure replaced', async () => {
  phone.server.putRecord('incident', { id: incidentId, description: '[deleted]' });
  phone.server.putRecord('erasure', {});

  await phone.syncAll();

  expect(isOnDisk(INCIDENT_FIELDS.description)).toBe(false);
});

it('holds no bytes of the records or the account after a sign-out', async () => {
  await phone.sessionManager.signOut();

  expect([INCIDENT_FIELDS.description, USER_EMAIL].filter(isOnDisk)).toEqual([]);
});
