import { listMembers, type Member } from '../../access/members.js';
import { hasUnitInScope } from '../../access/scope.js';
import type { Language, Schemas } from '../../api.js';
import { REGULATIONS } from '../../regulations.js';
import type { WriteContext } from '../../sync/context.js';
import { getRecord } from '../../sync/records.js';
import { addToCalendarDate, getCalendarDate, getLocalInstant } from '../../utils/dates.js';
import { getFirstAdmin } from '../approvals/approvers.js';
import type { RequestedChange } from '../approvals/requests/submission.js';
import { findUserIdOfPerson } from '../organization/members/queries.js';
import { organizationType } from '../organization/profile/queries.js';
import { type FollowUpKey, listOpenFollowUpTasks, updateFollowUpKey } from '../tasks/queries.js';
import { createTask, deleteFollowUpTask } from '../tasks/service.js';
import { getTerminationRequestTime } from './terminations/queries.js';

const DUE_TIME = '17:00';

const TITLES: Record<FollowUpKey['kind'], Record<Language, string>> = {
  sgkEntry: { en: 'File the SGK entry notice', tr: 'SGK işe giriş bildirgesini ver' },
  examination: { en: 'Pre-employment examination', tr: 'İşe giriş muayenesi' },
  induction: { en: 'Induction training', tr: 'İşbaşı eğitimi' },
  sgkExit: { en: 'File the SGK exit notice', tr: 'SGK işten ayrılış bildirgesini ver' },
  reassignment: { en: 'Reassign open tasks, actions and approvals', tr: 'Açık görev, DÖF ve onayları devret' },
  adminHandover: {
    en: 'Appoint another administrator, then deactivate',
    tr: 'Yeni bir yönetici ata, ardından hesabı kapat',
  },
};

interface FollowUp {
  kind: FollowUpKey['kind'];
  dueDate: string;
  /** In order of preference. The first admin gets the task if none of them is active with the unit in scope. */
  assigneeIds: (string | null)[];
}

type FollowUpSubject = Pick<Schemas['Task'], 'unitId' | 'linkType'> & { linkId: string; subjectName: string };

function getPersonSubject(personId: string, { subjectName, unitId }: RequestedChange): FollowUpSubject {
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
  const taskId = await createTask(context, {
    title: `${TITLES[followUp.kind][assignee.language]}: ${subject.subjectName}`,
    assigneeId: assignee.userId,
    dueAt: getLocalInstant(followUp.dueDate, DUE_TIME, context.member.timeZone).toISOString(),
    unitId: subject.unitId,
    linkType: subject.linkType,
    linkId: subject.linkId,
  });
  await updateFollowUpKey(context, taskId, { kind: followUp.kind, subjectId: subject.linkId });
}

export async function createHireTasks(context: WriteContext, personId: string, hire: RequestedChange): Promise<void> {
  const { requesterId, effectiveDate } = hire;
  const { physicianUserId, specialistUserId } = await getRecord(context, organizationType, context.member.orgId);
  const dayBeforeStart = addToCalendarDate(effectiveDate, -1, 'day');
  const followUps: FollowUp[] = [
    { kind: 'sgkEntry', dueDate: dayBeforeStart, assigneeIds: [requesterId] },
    { kind: 'examination', dueDate: dayBeforeStart, assigneeIds: [physicianUserId, requesterId] },
    { kind: 'induction', dueDate: effectiveDate, assigneeIds: [specialistUserId, requesterId] },
  ];
  for (const followUp of followUps) await createFollowUpTask(context, getPersonSubject(personId, hire), followUp);
}

/** The SGK entry notice stays, because it is owed also for a person who has left. */
export async function deleteOnboardingTasks(context: WriteContext, personId: string): Promise<void> {
  for (const kind of ['examination', 'induction'] as const) {
    const tasks = await listOpenFollowUpTasks(context, { kind, subjectId: personId });
    for (const task of tasks) await deleteFollowUpTask(context, task);
  }
}

export async function createExitNoticeTask(context: WriteContext, termination: RequestedChange): Promise<void> {
  const { subjectId: personId, requesterId, effectiveDate } = termination;
  const isRequesterLeaving = requesterId === (await findUserIdOfPerson(context, personId));
  await createFollowUpTask(context, getPersonSubject(personId, termination), {
    kind: 'sgkExit',
    dueDate: addToCalendarDate(effectiveDate, REGULATIONS.employment.exitNoticeDays, 'day'),
    assigneeIds: isRequesterLeaving ? [] : [requesterId],
  });
}

/** Keeps the notice of an earlier employment, which predates the newest termination request. */
export async function deleteExitNoticeTask(context: WriteContext, personId: string): Promise<void> {
  const requestedAt = await getTerminationRequestTime(context, personId);
  for (const task of await listOpenFollowUpTasks(context, { kind: 'sgkExit', subjectId: personId })) {
    if (task.createdAt >= requestedAt) await deleteFollowUpTask(context, task);
  }
}

/** Assigns the first admin a task about the account of `terminatedMember`. */
export function createAccountTask(
  context: WriteContext,
  terminatedMember: Schemas['Member'],
  kind: 'reassignment' | 'adminHandover',
): Promise<void> {
  const dueDate = addToCalendarDate(getCalendarDate(context.now, context.member.timeZone), 1, 'day');
  const subject = { subjectName: terminatedMember.name, unitId: null, linkType: 'member', linkId: terminatedMember.id };
  return createFollowUpTask(context, subject, { kind, dueDate, assigneeIds: [] });
}
