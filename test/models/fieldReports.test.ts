import { listRecentFieldReports } from '@/models/fieldReports';
import { addToDate, getStartInstant, getToday } from '@/utils/dates';
import { FakeServer } from '../support/fakeServer';
import { TestPhone } from '../support/testPhone';

function getPastDate(dayCount: number): string {
  return addToDate(getToday(), -dayCount, 'day');
}

async function listReportTypes(server: FakeServer): Promise<string[]> {
  const { replica } = await new TestPhone(server).signIn();
  return (await listRecentFieldReports(replica, 3)).map(({ type }) => type);
}

it('lists the newest reports of all three types', async () => {
  const server = new FakeServer();
  server.putRecord('incident', { occurredAt: getStartInstant(getPastDate(1), 'day') });
  server.putRecord('audit', { date: getPastDate(2) });
  for (const dayCount of [0, 3]) server.putRecord('visit', { date: getPastDate(dayCount) });

  expect(await listReportTypes(server)).toEqual(['visit', 'incident', 'audit']);
});

it('omits reports that are older than 7 days', async () => {
  const server = new FakeServer();
  server.putRecord('incident', { occurredAt: getStartInstant(getPastDate(8), 'day') });
  server.putRecord('audit', { date: getPastDate(8) });
  server.putRecord('visit', { date: getPastDate(7) });

  expect(await listReportTypes(server)).toEqual(['visit']);
});
