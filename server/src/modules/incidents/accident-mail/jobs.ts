import { getMember, listMembers, type Member, SYSTEM_USER_ID } from '../../../access/members.js';
import type { QueuedJob, ScheduledJob } from '../../../jobs/job.js';
import type { Runtime } from '../../../runtime.js';
import { filterReaders } from '../../../sync/queries.js';
import { getCalendarDate } from '../../../utils/dates.js';
import { incidentType } from '../queries.js';
import { buildAccidentMail } from './content.js';
import {
  deleteMailClaim,
  findUnreportedAccident,
  insertMailClaim,
  listUnreportedAccidents,
  markMailDelivered,
  type UnreportedAccident,
} from './queries.js';

const DAILY_MAIL_START_HOUR = 8;

async function listRecipients(runtime: Runtime, accident: UnreportedAccident): Promise<Member[]> {
  const member = await getMember(runtime, accident.orgId, SYSTEM_USER_ID);
  const context = { database: runtime.database, registry: runtime.registry, member, now: runtime.clock.getNow() };
  const candidates = await listMembers(context, { roles: ['admin', 'safety', 'hr'] });
  return filterReaders(context, candidates, incidentType, accident.id);
}

/** Mails each recipient who has had no mail about `accident` today. Resolves to the number of failed deliveries. */
async function sendAccidentMails(runtime: Runtime, accident: UnreportedAccident): Promise<number> {
  const { database, mailer, logger, clock } = runtime;
  const today = getCalendarDate(clock.getNow(), accident.timeZone);
  let failureCount = 0;
  for (const recipient of await listRecipients(runtime, accident)) {
    const claim = { orgId: accident.orgId, incidentId: accident.id, userId: recipient.userId, sentOn: today };
    if (!(await insertMailClaim(database, claim, clock.getNow()))) continue;
    try {
      await mailer.sendMail(buildAccidentMail(recipient, accident, today));
      await markMailDelivered(database, claim);
    } catch (error) {
      logger.warn({ error }, 'Accident mail failed');
      await deleteMailClaim(database, claim);
      failureCount += 1;
    }
  }
  return failureCount;
}

export const accidentMailJob: QueuedJob = {
  name: 'sendAccidentMail',
  async run(runtime, { orgId, recordId }) {
    const accident = await findUnreportedAccident(runtime.database, orgId, recordId);
    if (!accident) return;
    const failureCount = await sendAccidentMails(runtime, accident);
    if (failureCount > 0) throw new Error(`${failureCount} mails about incident ${recordId} were not delivered.`);
  },
};

export const dailyAccidentMailJob: ScheduledJob = {
  name: 'sendDailyAccidentMails',
  cronPattern: '0 * * * *',
  async run(runtime) {
    const accidents = await listUnreportedAccidents(runtime.database, runtime.clock.getNow(), DAILY_MAIL_START_HOUR);
    for (const accident of accidents) await sendAccidentMails(runtime, accident);
  },
};
