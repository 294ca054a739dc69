import { listMembers, type Member } from '../../access/members.js';
import { hasUnitInScope } from '../../access/scope.js';
import type { Language, Schemas } from '../../api.js';
import { REGULATIONS } from '../../regulations.js';
import type { WriteContext } from '../../sync/context.js';
import { getRecord } from '../../sync/records.js';
import { addToCalendarDate, getCalendarDate, getLocalInstant } from '../../utils/dates.js';
import { getFirstAdmin } from '../approvals/approvers.js';
import type { RequestedChange } from '../approvals/requests/submission.js';
import { organizationType } from '../organization/profile/queries.js';
import { createTask, deleteTask } from '../tasks/service.js';
import { listOpenTasksOfPerson } from './terminations/queries.js';

const DUE_TIME = '17:00';

const TITLES = {
  sgkEntry: { en: 'File the SGK entry notice', tr: 'SGK işe giriş bildirgesini ver' },
  examination: { en: 'Pre-employment examination', tr: 'İşe giriş muayenesi' },
  induction: { en: 'Induction training', tr: 'İşbaşı eğitimi' },
  sgkExit: { en: 'File the SGK exit notice', tr: 'SGK işten ayrılış bildirgesini ver' },
  reassignment: { en: 'Reassign open tasks, actions and approvals', tr: 'Açık görev, DÖF ve onayları devret' },
  adminHandover: {
    en: 'Appoint another administrator, then deactivate',
    tr: 'Yeni bir yönetici ata, ardından hesabı kapat',
  },
} satisfies Record<string, Record<Language, string>>;

interface FollowUp {
  name: keyof typeof TITLES;
  dueDate: string;
  /** In order of preference. The first admin gets the task if none of them is active with the unit in scope. */
  assigneeIds: (string | null)[];
}

type FollowUpSubject = Pick<Schemas['Task'], 'unitId' | 'linkType' | 'linkId'> & { subjectName: string };

function getPersonSubject({ subjectName, unitId, personId }: RequestedChange): FollowUpSubject {
  return { subjectName, unitId, linkType: 'person', linkId: personId };
}

async function chooseAssignee(
  context: WriteContext,
  assigneeIds: FollowUp['assigneeIds'],
  unitId: string | null,
): Promise<Member> {
  const userIds = assigneeIds.filter((id) => id !== null);
  const [assignee] = (await listMembers(context, { userIds }))
    .filter((member) => hasUnitInScope(member, unitId))
    .sort((first, second) => userIds.indexOf(first.userId) - userIds.indexOf(second.userId));
  return assignee ?? getFirstAdmin(context);
}

async function createFollowUpTask(context: WriteContext, subject: FollowUpSubject, followUp: FollowUp): Promise<void> {
  const assignee = await chooseAssignee(context, followUp.assigneeIds, subject.unitId);
  await createTask(context, {
    title: `${TITLES[followUp.name][assignee.language]}: ${subject.subjectName}`,
    assigneeId: assignee.userId,
    dueAt: getLocalInstant(followUp.dueDate, DUE_TIME, context.member.timeZone).toISOString(),
    unitId: subject.unitId,
    linkType: subject.linkType,
    linkId: subject.linkId,
  });
}

export async function createHireTasks(context: WriteContext, hire: RequestedChange): Promise<void> {
  const { requesterId, effectiveDate } = hire;
  const { physicianUserId, specialistUserId } = await getRecord(context, organizationType, context.member.orgId);
  const dayBeforeStart = addToCalendarDate(effectiveDate, -1, 'day');
  const followUps: FollowUp[] = [
    { name: 'sgkEntry', dueDate: dayBeforeStart, assigneeIds: [requesterId] },
    { name: 'examination', dueDate: dayBeforeStart, assigneeIds: [physicianUserId, requesterId] },
    { name: 'induction', dueDate: effectiveDate, assigneeIds: [specialistUserId, requesterId] },
  ];
  for (const followUp of followUps) await createFollowUpTask(context, getPersonSubject(hire), followUp);
}

export function createExitNoticeTask(context: WriteContext, termination: RequestedChange): Promise<void> {
  return createFollowUpTask(context, getPersonSubject(termination), {
    name: 'sgkExit',
    dueDate: addToCalendarDate(termination.effectiveDate, REGULATIONS.employment.exitNoticeDays, 'day'),
    assigneeIds: [termination.requesterId],
  });
}

/** A task has no kind, so the exit notice is matched by its generated title in either language. */
export async function deleteExitNoticeTask(context: WriteContext, personId: string): Promise<void> {
  const titlePrefixes = Object.values(TITLES.sgkExit);
  for (const { id, title } of await listOpenTasksOfPerson(context, personId)) {
    if (titlePrefixes.some((prefix) => title.startsWith(prefix))) await deleteTask(context, id);
  }
}

/** Assigns the first admin a task about the account of `terminatedMember`. */
export function createAccountTask(
  context: WriteContext,
  terminatedMember: Schemas['Member'],
  name: 'reassignment' | 'adminHandover',
): Promise<void> {
  const dueDate = addToCalendarDate(getCalendarDate(context.now, context.member.timeZone), 1, 'day');
  const subject = { subjectName: terminatedMember.name, unitId: null, linkType: 'member', linkId: terminatedMember.id };
  return createFollowUpTask(context, subject, { name, dueDate, assigneeIds: [] });
}
