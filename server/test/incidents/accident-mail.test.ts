import { beforeEach, expect, it } from 'vitest';
import type { Mail } from '../../src/gateways/mailer.js';
import { insertMailClaim } from '../../src/modules/incidents/accident-mail/queries.js';
import { configureModule } from '../organization/factories.js';
import { createPerson } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock, getRuntime, mailer, runQueuedJobs, runScheduledJob } from '../support/test-server.js';
import { createIncident, INCIDENT_FIELDS, SGK_NOTICE } from './factories.js';

const SAME_EVENING = '2027-01-04T18:00:00+03:00';
const NEXT_MORNING = '2027-01-05T08:00:00+03:00';

function listAccidentMails(client: TestClient): Mail[] {
  return mailer.listMailsTo(client.email).filter(({ subject }) => subject.startsWith('Work accident'));
}

function runDailyJob(time: string): Promise<void> {
  clock.setNow(time);
  return runScheduledJob('sendDailyAccidentMails');
}

/** An accident whose first mail has been sent. */
async function createMailedAccident(): Promise<{ admin: TestClient; id: string }> {
  const admin = await createAdminClient();
  const { id } = await createIncident(admin, { type: 'accident' });
  await runQueuedJobs();
  mailer.reset();
  return { admin, id };
}

beforeEach(() => clock.setNow('2027-01-04T10:00:00+03:00'));

it.each([
  ['admin', 1],
  ['safety', 1],
  ['hr', 1],
  ['ops', 0],
] as const)('sends the %s role %i mails at once', async (role, expectedCount) => {
  const admin = await createAdminClient();
  const recipient = await createMemberClient(admin, role);

  await createIncident(admin, { type: 'accident' });
  await runQueuedJobs();

  expect(listAccidentMails(recipient)).toHaveLength(expectedCount);
});

it('sends nothing to a safety user outside the unit', async () => {
  const admin = await createAdminClient();
  const safety = await createMemberClient(admin, 'safety', { unitScope: [(await createUnit(admin)).id] });

  await createIncident(admin, { type: 'accident', unitId: (await createUnit(admin)).id });
  await runQueuedJobs();

  expect(listAccidentMails(safety)).toEqual([]);
});

it('sends the deadline when a near miss is corrected to an accident', async () => {
  const admin = await createAdminClient();
  const { id } = await createIncident(admin, { type: 'nearMiss' });

  await admin.put(`/incidents/${id}`, { ...INCIDENT_FIELDS, type: 'accident' }).expect(200);
  await runQueuedJobs();

  expect(listAccidentMails(admin)).toMatchObject([{ subject: 'Work accident: notify SGK by 7 January 2027' }]);
});

it('omits the person, the injury and the description', async () => {
  const admin = await createAdminClient();
  const person = await createPerson(admin, { fullName: 'Kadir Erdem' });

  await createIncident(admin, {
    type: 'accident',
    personId: person.id,
    injury: 'Fracture',
    description: 'He fainted.',
  });
  await runQueuedJobs();

  expect(listAccidentMails(admin)).toMatchObject([{ text: expect.not.stringMatching(/Kadir|Fracture|fainted/) }]);
});

it.each([
  ['on the same day', SAME_EVENING],
  ['before 08:00 on the next day', '2027-01-05T07:59:00+03:00'],
])('does not repeat %s', async (_name, time) => {
  const { admin } = await createMailedAccident();

  await runDailyJob(time);

  expect(listAccidentMails(admin)).toEqual([]);
});

it('repeats once on the next day, even with concurrent runs', async () => {
  const { admin } = await createMailedAccident();

  await Promise.all([runDailyJob(NEXT_MORNING), runDailyJob(NEXT_MORNING)]);

  expect(listAccidentMails(admin)).toHaveLength(1);
});

it('retries a failed delivery on the next run', async () => {
  const { admin } = await createMailedAccident();
  mailer.isAvailable = false;
  await runDailyJob(NEXT_MORNING);
  mailer.isAvailable = true;

  await runDailyJob('2027-01-05T09:00:00+03:00');

  expect(listAccidentMails(admin)).toHaveLength(1);
});

it('sends on the next run a mail that a crashed server had claimed', async () => {
  const { admin, id } = await createMailedAccident();
  const claim = { orgId: admin.orgId, incidentId: id, userId: admin.userId, sentOn: '2027-01-05' };
  await insertMailClaim(getRuntime().database, claim, new Date(NEXT_MORNING));

  await runDailyJob('2027-01-05T09:00:00+03:00');

  expect(listAccidentMails(admin)).toHaveLength(1);
});

it('stops once HR records the SGK reference', async () => {
  const { admin, id } = await createMailedAccident();
  const hr = await createMemberClient(admin, 'hr');
  await hr.post(`/incidents/${id}/record-sgk-notice`, SGK_NOTICE).expect(200);

  await runDailyJob(NEXT_MORNING);

  expect(listAccidentMails(admin)).toEqual([]);
});

it('stops while the safety module is disabled', async () => {
  const { admin } = await createMailedAccident();
  await configureModule(admin, 'safety', { isEnabled: false });

  await runDailyJob(NEXT_MORNING);

  expect(listAccidentMails(admin)).toEqual([]);
});
