import type { FakeServer } from '../support/fakeServer';
import { TestPhone } from '../support/testPhone';

const UNIT_NAMES = ['A', 'B', 'C'];

/** Leaves three pages of one unit each to pull. */
async function createOutdatedPhone(): Promise<TestPhone> {
  const phone = await new TestPhone().signIn();
  phone.server.pageSize = 1;
  for (const name of UNIT_NAMES) phone.server.putRecord('unit', { name });
  return phone;
}

function runOnFeedRequest(server: FakeServer, requestIndex: number, callback: () => void): void {
  let requestCount = 0;
  server.onRequest = ({ url }) => url?.endsWith('/changes') && requestCount++ === requestIndex && callback();
}

function pullChanges(phone: TestPhone): Promise<void> {
  return phone.workspace.sync.requestPull(phone.server.orgId);
}

async function listUnitNames(phone: TestPhone): Promise<string[]> {
  return (await phone.replica.listRecords('unit')).map((unit) => unit.name);
}

it('stores every page of one pull', async () => {
  const phone = await createOutdatedPhone();

  await pullChanges(phone);

  expect(await listUnitNames(phone)).toEqual(UNIT_NAMES);
});

it('requests the next page before the current one is committed', async () => {
  const phone = await createOutdatedPhone();
  const events: string[] = [];
  phone.workspace.database.subscribe(() => events.push('commit'));
  runOnFeedRequest(phone.server, 1, () => events.push('second request'));

  await pullChanges(phone);

  expect(events.slice(0, 2)).toEqual(['second request', 'commit']);
});

it('keeps the current page when the next download fails', async () => {
  const phone = await createOutdatedPhone();
  runOnFeedRequest(phone.server, 1, () => phone.server.failOnce(/changes/, 'timeout'));

  await pullChanges(phone);

  expect(await listUnitNames(phone)).toEqual(['A']);
});

it('downloads a page again after storing it failed', async () => {
  const phone = await createOutdatedPhone();
  jest.spyOn(phone.workspace.database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));
  await pullChanges(phone);

  await pullChanges(phone);

  expect(await listUnitNames(phone)).toEqual(UNIT_NAMES);
});

it('refreshes the account between the pages of a download', async () => {
  const phone = await createOutdatedPhone();
  phone.server.resetFeedWithout(phone.server.putRecord('unit', { name: 'D' }).id);
  const resourceNames: unknown[] = [];
  phone.server.onRequest = ({ url }) => resourceNames.push(url?.split('/').at(-1));

  await pullChanges(phone);

  expect(resourceNames).toEqual(['changes', 'changes', 'me', 'changes', 'changes', 'dashboard']);
});

it('gives a page a timeout of one minute', async () => {
  const phone = await new TestPhone().signIn();
  const onRequest = (phone.server.onRequest = jest.fn());

  await pullChanges(phone);

  expect(onRequest.mock.calls).toMatchObject([[{ timeout: 60_000 }]]);
});
