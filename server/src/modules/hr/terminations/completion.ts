import { SYSTEM_USER_ID } from '../../../access/members.js';
import type { Schemas } from '../../../api.js';
import type { ScheduledJob } from '../../../jobs/job.js';
import type { WriteContext } from '../../../sync/context.js';
import { getRecord } from '../../../sync/records.js';
import { executeWrite } from '../../../sync/write-path.js';
import { getCalendarDate } from '../../../utils/dates.js';
import { findUserIdOfPerson, hasOtherActiveAdmin, memberType } from '../../organization/members/queries.js';
import { endMembership } from '../../organization/members/service.js';
import { personType } from '../../personnel/people/queries.js';
import { changeEmployment } from '../../personnel/people/service.js';
import { createAccountTask, deleteOnboardingTasks } from '../follow-up-tasks.js';
import { listDueTerminations } from './queries.js';

async function deactivateLinkedMember(context: WriteContext, person: Schemas['Person']): Promise<void> {
  const userId = await findUserIdOfPerson(context, person.id);
  if (!userId) return;
  const member = await getRecord(context, memberType, userId);
  if (member.status === 'disabled') return;
  // An organization always keeps one active admin.
  if (member.role === 'admin' && !(await hasOtherActiveAdmin(context, userId))) {
    return createAccountTask(context, member, 'adminHandover');
  }
  await endMembership(context, userId);
  await createAccountTask(context, member, 'reassignment');
}

/** Does nothing unless the person has an approved termination dated today or earlier. */
export async function completeDueTermination(context: WriteContext, personId: string): Promise<void> {
  const { status, terminationDate } = await getRecord(context, personType, personId);
  const today = getCalendarDate(context.now, context.member.timeZone);
  if (status !== 'terminationPending' || !terminationDate || terminationDate > today) return;
  await deleteOnboardingTasks(context, personId);
  await deactivateLinkedMember(context, await changeEmployment(context, personId, { status: 'terminated' }));
}

export const terminationJob: ScheduledJob = {
  name: 'completeTerminations',
  cronPattern: '5 * * * *',
  async run(runtime) {
    for (const { orgId, personId } of await listDueTerminations(runtime.database, runtime.clock.getNow())) {
      try {
        await executeWrite(runtime, { orgId, userId: SYSTEM_USER_ID }, (context) =>
          completeDueTermination(context, personId),
        );
      } catch (error) {
        // One failure does not hold back the others, and the next run retries it.
        runtime.logger.error({ error, orgId, personId }, 'Termination could not be completed');
      }
    }
  },
};
