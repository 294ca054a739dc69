import { TEST_PHOTO } from '../support/fakeDevice';
import { TestPhone, USER_EMAIL } from '../support/testPhone';
import { createOfflinePhone, INCIDENT_FIELDS, saveIncident } from './incidentWrites';

it('delivers the queue after a restart', async () => {
  const phone = await createOfflinePhone();
  await saveIncident(phone);

  await phone.restartApp();
  await phone.setOnline(true);

  expect(phone.server.writes).toHaveLength(1);
});

it('signs out on a 401', async () => {
  const phone = await new TestPhone().signIn();
  phone.server.failOnce(/\/me$/, { status: 401, code: 'unauthenticated' });

  await phone.syncAll();

  expect(phone.sessionManager.store.getState()).toEqual({ status: 'signedOut', expiredEmail: USER_EMAIL });
});

it('delivers the queue at the sign-in after a 401', async () => {
  const phone = await createOfflinePhone();
  await saveIncident(phone);
  phone.server.failOnce(/^PUT/, { status: 401, code: 'unauthenticated' });
  await phone.setOnline(true);

  await phone.signIn();

  expect(phone.server.writes).toHaveLength(1);
});

it("neither shows nor sends another user's queue", async () => {
  const phone = await createOfflinePhone();
  await saveIncident(phone);
  await phone.sessionManager.signOut();
  phone.server.isReachable = true;

  await phone.signIn('second@example.com');

  expect(await phone.listUnsentWrites()).toEqual([]);
  expect(phone.server.writes).toEqual([]);
});

it('clears the replica on sign-out', async () => {
  const phone = new TestPhone();
  phone.server.putRecord('incident', INCIDENT_FIELDS);
  const { replica } = await phone.signIn();

  await phone.sessionManager.signOut();

  expect(await replica.listRecords('incident')).toEqual([]);
});

it("uploads a queued entry's photo after a restart and a sign-out", async () => {
  const phone = await createOfflinePhone();
  const url = await phone.workspace.files.importFile(phone.server.orgId, TEST_PHOTO);
  await saveIncident(phone, { photoUrls: [url] });
  await phone.restartApp();
  await phone.sessionManager.signOut();
  phone.server.isReachable = true;

  await phone.signIn();

  expect([...phone.server.fileUrls]).toEqual([url]);
});

it('keeps the session and queue when reading the secure store fails once', async () => {
  const phone = await createOfflinePhone();
  await saveIncident(phone);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(phone.device.secureStore, 'getItem').mockRejectedValueOnce(new Error('The keystore is locked.'));
  await phone.restartApp();

  await phone.sessionManager.restoreSession();

  expect(await phone.listUnsentWrites()).toHaveLength(1);
});

it.each<[string, (phone: TestPhone) => Promise<void>]>([
  ['a sign-out', (phone) => phone.sessionManager.signOut()],
  ['a start', (phone) => phone.restartApp()],
])('deletes the temporary documents on %s', async (_name, runEvent) => {
  const phone = await new TestPhone().signIn();

  await runEvent(phone);

  expect(phone.device.documents.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});
