import { findDashboard } from '@/models/dashboard';
import type { FakeServer } from '../support/fakeServer';
import { TestPhone } from '../support/testPhone';
import { createOfflinePhone, INCIDENT_FIELDS, saveIncident } from './incidentWrites';

async function createPhoneWithIncident(): Promise<{ phone: TestPhone; id: string }> {
  const phone = new TestPhone();
  const { id } = phone.server.putRecord('incident', INCIDENT_FIELDS);
  return { phone: await phone.signIn(), id };
}

it('deletes a record that the feed removes', async () => {
  const { phone, id } = await createPhoneWithIncident();
  phone.server.removeRecord('incident', id);

  await phone.syncAll();

  expect(await phone.replica.findRecord('incident', id)).toBeNull();
});

it('deletes a record that a reset does not repeat', async () => {
  const { phone, id } = await createPhoneWithIncident();
  phone.server.resetFeedWithout(id);

  await phone.syncAll();

  expect(await phone.replica.findRecord('incident', id)).toBeNull();
});

it('keeps an unsent record through a reset', async () => {
  const phone = await createOfflinePhone();
  const id = await saveIncident(phone);
  phone.server.resetFeedWithout(id);
  phone.server.failOnce(/^PUT/, 'timeout');

  await phone.setOnline(true);

  expect(await phone.replica.findRecord('incident', id)).toMatchObject({ syncState: 'pending' });
});

it('keeps a queued edit on top of a newer server copy', async () => {
  const { phone, id } = await createPhoneWithIncident();
  await phone.setOnline(false);
  await saveIncident(phone, { description: 'Local' }, id);
  phone.server.putRecord('incident', { id, description: 'Remote', lostDays: 2 });
  phone.server.failOnce(/^PUT/, 'timeout');

  await phone.setOnline(true);

  expect(await phone.replica.findRecord('incident', id)).toMatchObject({ description: 'Local', lostDays: 2 });
});

it('bases a further edit on the version that the user last saw', async () => {
  const { phone, id } = await createPhoneWithIncident();
  await phone.setOnline(false);
  await saveIncident(phone, { description: 'First' }, id);
  phone.server.putRecord('incident', { id, description: 'Hidden by the overlay' });
  phone.server.failOnce(/^PUT/, 'timeout');
  await phone.setOnline(true);

  await saveIncident(phone, { description: 'Second' }, id);
  await phone.syncAll();

  expect(phone.server.writes.map((write) => write.body?.baseVersion)).toEqual([1, 1]);
});

it('reports only the changed record type to subscribers', async () => {
  const { phone } = await createPhoneWithIncident();
  const topics = new Set<string>();
  phone.workspace.database.subscribe((changed) => changed.forEach((topic) => topics.add(topic)));
  phone.server.putRecord('unit', { name: 'Depo' });

  await phone.workspace.sync.requestPull(phone.server.orgId);

  expect([...topics].sort()).toEqual(['feed_states', 'unit']);
});

describe('the stored dashboard', () => {
  async function createPhoneWithOutdatedScore(): Promise<TestPhone> {
    const phone = await new TestPhone().signIn();
    phone.server.responses.set('/dashboard', { ...(await findDashboard(phone.replica)), score: 35 });
    return phone;
  }

  it.each<[string, (server: FakeServer) => unknown]>([
    ['an erasure', (server) => server.putRecord('erasure', {})],
    ['an action', (server) => server.putRecord('action', {})],
    ['the id of an action that the member may not read', (server) => server.removeRecord('action', 'action-id')],
  ])('is refreshed by a pull that brings %s', async (_name, changeRecord) => {
    const phone = await createPhoneWithOutdatedScore();
    changeRecord(phone.server);

    await phone.workspace.sync.requestPull(phone.server.orgId);

    expect(await findDashboard(phone.replica)).toMatchObject({ score: 35 });
  });

  it('is not fetched after a pull that brings no counted record type', async () => {
    const phone = await createPhoneWithOutdatedScore();
    phone.server.putRecord('incident', INCIDENT_FIELDS);

    await phone.workspace.sync.requestPull(phone.server.orgId);

    expect(await findDashboard(phone.replica)).not.toMatchObject({ score: 35 });
  });

  it('is refreshed by a full sync with no changes', async () => {
    const phone = await createPhoneWithOutdatedScore();

    await phone.syncAll();

    expect(await findDashboard(phone.replica)).toMatchObject({ score: 35 });
  });
});

it('searches without regard to case and Turkish letters', async () => {
  const phone = new TestPhone();
  for (const name of ['IŞIK', 'Işık', 'Depo']) phone.server.putRecord('unit', { name });
  await phone.signIn();

  expect(await phone.replica.countRecords('unit', { search: 'isik' })).toBe(2);
});

it('sorts in Turkish alphabetical order', async () => {
  const phone = new TestPhone();
  for (const name of ['İpek', 'Demir', 'çelik', 'Işık', 'Can']) phone.server.putRecord('unit', { name });
  await phone.signIn();

  const units = await phone.replica.listRecords('unit');

  expect(units.map((unit) => unit.name)).toEqual(['Can', 'çelik', 'Demir', 'Işık', 'İpek']);
});
