import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../access/queries.js';
import type { Schemas } from '../../api.js';
import type { ReadContext, WriteContext } from '../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../sync/queries.js';
import type { RecordType } from '../../sync/record-type.js';
import type { DeadlineSource } from '../manifest.js';

/** Identifies a task that the server created, whatever a user later does to its title and link. */
export interface FollowUpKey {
  kind: 'sgkEntry' | 'examination' | 'induction' | 'sgkExit' | 'reassignment' | 'adminHandover';
  /** A person or a member. */
  subjectId: string;
}

export const taskType: RecordType<Schemas['Task']> = {
  name: 'task',
  table: 'tasks',
  getTitle: (task) => task.title,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('tasks')}, unit_id AS "unitId", title, notes, assignee_id AS "assigneeId",
      format_instant(due_at) AS "dueAt", status, format_instant(completed_at) AS "completedAt",
      completed_by AS "completedBy", link_type AS "linkType", link_id AS "linkId"
    FROM tasks
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)}
      AND (${isPermitted(member, 'task:readAll')} OR ${member.userId} IN (created_by, assignee_id))`,
};

export const taskDeadlineSource: DeadlineSource = {
  kind: 'taskDue',
  recordType: taskType,
  label: { en: 'Task', tr: 'Görev' },
  selectDeadlines: sql`
    SELECT org_id, id AS record_id, unit_id, title, assignee_id AS recipient_id, NULL::date AS due_date, due_at
    FROM tasks WHERE status = 'open'`,
};

export async function upsertTask(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['TaskFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO tasks (${EDIT_COLUMNS}, unit_id, title, notes, assignee_id, due_at, link_type, link_id)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.title}, ${fields.notes}, ${fields.assigneeId},
      ${fields.dueAt}, ${fields.linkType}, ${fields.linkId})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, title = excluded.title,
      notes = excluded.notes, assignee_id = excluded.assignee_id, due_at = excluded.due_at,
      link_type = excluded.link_type, link_id = excluded.link_id`);
}

export async function updateFollowUpKey(
  { database, member }: WriteContext,
  id: string,
  key: FollowUpKey,
): Promise<void> {
  await database.execute(sql`
    UPDATE tasks SET follow_up_kind = ${key.kind}, follow_up_subject_id = ${key.subjectId}
    WHERE org_id = ${member.orgId} AND id = ${id}`);
}

/** Over the whole organization, whatever the member may read. */
export function listOpenFollowUpTasks(
  { database, member }: ReadContext,
  key: FollowUpKey,
): Promise<Pick<Schemas['Task'], 'id' | 'title' | 'createdAt'>[]> {
  return database.listRows(sql`
    SELECT id, title, created_at AS "createdAt" FROM tasks
    WHERE org_id = ${member.orgId} AND follow_up_kind = ${key.kind} AND follow_up_subject_id = ${key.subjectId}
      AND status = 'open'`);
}

export async function updateTaskStatus(
  { database, member, now }: WriteContext,
  id: string,
  status: Schemas['Task']['status'],
): Promise<void> {
  const isDone = status === 'done';
  await database.execute(sql`
    UPDATE tasks
    SET status = ${status}, completed_at = ${isDone ? now : null}, completed_by = ${isDone ? member.userId : null}
    WHERE org_id = ${member.orgId} AND id = ${id}`);
}
