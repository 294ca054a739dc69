import { requirePermission } from '../../access/permissions.js';
import { requireAssignee, requireWritableUnit } from '../../access/scope.js';
import type { Schemas } from '../../api.js';
import { ValidationError } from '../../http/errors.js';
import { calculateFieldChanges } from '../../sync/audit.js';
import type { WriteContext } from '../../sync/context.js';
import { deleteRecordRow, findEditState, findRecord } from '../../sync/queries.js';
import {
  applyCommand,
  createRecordEdit,
  deleteRecord,
  getEditableRecord,
  getRecord,
  type Saved,
  saveRecord,
} from '../../sync/records.js';
import { truncateText } from '../../utils/text.js';
import { notifyMembers } from '../notifications/service.js';
import { taskType, updateTaskStatus, upsertTask } from './queries.js';

type Task = Schemas['Task'];

const MAX_TITLE_LENGTH = 200;

function notifyAssignee(context: WriteContext, id: string, { assigneeId, title }: Schemas['TaskFields']): void {
  notifyMembers(context, {
    recipients: { userIds: [assigneeId] },
    category: 'assignment',
    link: { type: taskType, id },
    text: {
      en: { title: `${context.member.name} assigned you a task`, body: title },
      tr: { title: `${context.member.name} size bir görev atadı`, body: title },
    },
  });
}

/** An unchanged link is not checked, because the editor may not read its record. */
async function requireReadableLink(
  context: WriteContext,
  { linkType = null, linkId = null }: Schemas['TaskFields'],
  existing: Task | undefined,
): Promise<void> {
  if (linkType === null && linkId === null) return;
  if (linkType === existing?.linkType && linkId === existing.linkId) return;
  const type = linkType && context.registry.recordTypes.get(linkType);
  if (type && linkId && (await findRecord(context, type, linkId))) return;
  // A task outlives its linked record, so one that was queued offline is accepted after that record's deletion.
  if (type && linkId && (await findEditState(context, type, linkId))?.isDeleted) return;
  throw new ValidationError({
    field: 'linkId',
    code: 'unknown_reference',
    message: `linkType ${linkType} and linkId ${linkId} name no accessible record`,
  });
}

export async function saveTask(context: WriteContext, id: string, input: Schemas['TaskInput']): Promise<Saved<Task>> {
  requirePermission(context.member, 'task:write');
  await requireWritableUnit(context, input.unitId);
  return saveRecord(context, taskType, id, input, async (edit, existing) => {
    await requireAssignee(context, 'assigneeId', input.assigneeId, input.unitId);
    await requireReadableLink(context, input, existing);
    await upsertTask(context, edit, input);
    if (input.assigneeId !== existing?.assigneeId) notifyAssignee(context, id, input);
  });
}

/** Creates a follow-up task inside another write. The caller has checked the unit and link. */
export async function createTask(context: WriteContext, fields: Schemas['TaskFields']): Promise<string> {
  await requireAssignee(context, 'assigneeId', fields.assigneeId, fields.unitId);
  const edit = createRecordEdit(context);
  const task = { ...fields, title: truncateText(fields.title, MAX_TITLE_LENGTH) };
  await upsertTask(context, edit, task);
  notifyAssignee(context, edit.id, task);
  // The task's unit can be outside the writer's scope, so the event is built without reading the record back.
  context.auditEvents.push({
    action: 'create',
    recordType: 'task',
    recordId: edit.id,
    recordTitle: task.title,
    fieldChanges: calculateFieldChanges(undefined, task),
  });
  return edit.id;
}

/** Deletes a follow-up task inside another write. The writer need not be able to read it. */
export async function deleteFollowUpTask(
  context: WriteContext,
  { id, title }: Pick<Task, 'id' | 'title'>,
): Promise<void> {
  await deleteRecordRow(context, taskType, id);
  context.auditEvents.push({
    action: 'delete',
    recordType: 'task',
    recordId: id,
    recordTitle: title,
    fieldChanges: {},
    wasVisibleToAdmins: true,
  });
}

/** Two phones can complete one task offline, so reaching the current status again succeeds. */
async function changeTaskStatus(
  context: WriteContext,
  id: string,
  status: Task['status'],
  action: string,
): Promise<Task> {
  requirePermission(context.member, 'task:write');
  const task = await getRecord(context, taskType, id);
  // The assignee completes an organization-wide task even with a unit scope.
  if (task.assigneeId !== context.member.userId) await getEditableRecord(context, taskType, id);
  if (task.status === status) return task;
  return applyCommand(context, taskType, task, action, () => updateTaskStatus(context, id, status));
}

export function completeTask(context: WriteContext, id: string): Promise<Task> {
  return changeTaskStatus(context, id, 'done', 'complete');
}

export function reopenTask(context: WriteContext, id: string): Promise<Task> {
  return changeTaskStatus(context, id, 'open', 'reopen');
}

export async function deleteTask(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'task:write');
  await deleteRecord(context, taskType, id);
}
