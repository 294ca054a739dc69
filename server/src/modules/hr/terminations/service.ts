import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import { ConflictError, ValidationError } from '../../../http/errors.js';
import { REGULATIONS } from '../../../regulations.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { getEditableRecord, getRecord } from '../../../sync/records.js';
import { getCalendarDate } from '../../../utils/dates.js';
import { requireNoPendingRequest } from '../../approvals/requests/lock.js';
import { type ApprovalOutcomes, submitForApproval } from '../../approvals/requests/submission.js';
import { personType } from '../../personnel/people/queries.js';
import { changeEmployment } from '../../personnel/people/service.js';
import { createExitNoticeTask, deleteExitNoticeTask } from '../follow-up-tasks.js';
import { completeDueTermination } from './completion.js';
import { calculateNoticeWeeks } from './notice-period.js';
import { canReadTerminationRequest, getHoldings } from './queries.js';

type Person = Schemas['Person'];

function getNoticeWeeks({ now, member }: ReadContext, person: Person): number | null {
  return calculateNoticeWeeks(person.hireDate, getCalendarDate(now, member.timeZone));
}

export const terminationOutcomes: ApprovalOutcomes = {
  async applyChange(context, change) {
    await changeEmployment(context, change.subjectId, { terminationDate: change.effectiveDate });
    // First, so that a first admin who is the terminated person is not assigned the task.
    await completeDueTermination(context, change.subjectId);
    await createExitNoticeTask(context, change);
  },
  async restoreSubject(context, { subjectId }) {
    await changeEmployment(context, subjectId, { status: 'active' });
  },
};

export async function requestTermination(
  context: WriteContext,
  id: string,
  input: Schemas['TerminationInput'],
): Promise<Person> {
  requirePermission(context.member, 'termination:request');
  const { terminationDate, reason, note = null } = input;
  const person = await getEditableRecord(context, personType, id);
  await requireNoPendingRequest(context, id);
  if (person.status !== 'active')
    throw new ConflictError('person_not_active', `Person ${id} has status ${person.status}; expected active.`);
  if (person.hireDate && terminationDate < person.hireDate) {
    throw new ValidationError({
      field: 'terminationDate',
      code: 'termination_before_hire',
      message: `must not precede hireDate ${person.hireDate}`,
    });
  }

  const noticeWeeks = REGULATIONS.employment.noticeReasons.includes(reason) ? getNoticeWeeks(context, person) : null;
  await changeEmployment(context, id, { status: 'terminationPending', terminationDate: null });
  await submitForApproval(context, terminationOutcomes, {
    kind: 'termination',
    subjectId: id,
    subjectName: person.fullName,
    applicationId: null,
    personId: id,
    unitId: person.unitId,
    jobTitle: person.jobTitle,
    effectiveDate: terminationDate,
    offerTerms: null,
    termination: { reason, note, noticeWeeks },
  });
  return getRecord(context, personType, id);
}

export async function cancelTermination(context: WriteContext, id: string): Promise<Person> {
  requirePermission(context.member, 'termination:cancel');
  const { status, terminationDate } = await getRecord(context, personType, id);
  if (status !== 'terminationPending' || !terminationDate) {
    throw new ConflictError(
      'termination_not_scheduled',
      `Person ${id} has no approved termination with a future date.`,
    );
  }
  await deleteExitNoticeTask(context, id);
  return changeEmployment(context, id, { status: 'active', terminationDate: null });
}

export async function getTerminationSummary(context: ReadContext, id: string): Promise<Schemas['TerminationSummary']> {
  if (!(await canReadTerminationRequest(context, id))) requirePermission(context.member, 'termination:request');
  const person = await getRecord(context, personType, id);
  return { noticeWeeks: getNoticeWeeks(context, person), ...(await getHoldings(context, id)) };
}
