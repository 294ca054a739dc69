import sql, { join, type Sql } from 'sql-template-tag';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { addToDate, countDaysUntil, getStartInstant } from '@/utils/dates';
import { buildCommand, buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Task = LocalRecord<'task'>;
export type TaskGroup = 'overdue' | 'today' | 'upcoming' | 'later' | 'done';
export type TaskView = 'mine' | 'all' | 'done';

export interface TaskFilter {
  view: TaskView;
  search: string;
}

const TASKS: Collection<'task'> = { type: 'task', path: '/tasks' };
const UPCOMING_DAYS = 7;
const IS_OPEN = sql`body ->> 'status' = 'open'`;
const EARLIEST_FIRST = sql`body ->> 'dueAt', id`;
const OPEN_FIELDS = { status: 'open', completedAt: null, completedBy: null } as const;

export function getTaskGroup({ status, dueAt }: Task): TaskGroup {
  if (status === 'done') return 'done';
  const dayCount = countDaysUntil(dueAt);
  if (dayCount < 0) return 'overdue';
  if (dayCount === 0) return 'today';
  return dayCount <= UPCOMING_DAYS ? 'upcoming' : 'later';
}

function isInView({ userId }: Replica, view: TaskView): Sql {
  if (view === 'done') return sql`body ->> 'status' = 'done'`;
  return view === 'all' ? IS_OPEN : sql`${IS_OPEN} AND body ->> 'assigneeId' = ${userId}`;
}

export function listTasks(replica: Replica, { view, search }: TaskFilter, page: Page): Promise<Task[]> {
  const orderBy = view === 'done' ? sql`body ->> 'completedAt' DESC, id` : EARLIEST_FIRST;
  return replica.listRecords('task', { where: isInView(replica, view), search, orderBy, page });
}

export function countTasksByView(replica: Replica): Promise<Record<TaskView, number>> {
  const countView = (view: TaskView): Sql =>
    sql`(SELECT count(*) FROM ${replica.selectRecords('task')} WHERE ${isInView(replica, view)})`;
  return replica.getRow(
    sql`SELECT ${countView('mine')} AS mine, ${countView('all')} AS "all", ${countView('done')} AS done`,
  );
}

export function hasTasks(counts: Record<TaskView, number> | undefined): boolean {
  return counts !== undefined && counts.all + counts.done > 0;
}

/** The open tasks that are overdue or due within 7 days of `today`: their count, and the first `limit`. */
export async function getUpcomingTasks(
  replica: Replica,
  today: string,
  limit: number,
): Promise<{ count: number; tasks: Task[] }> {
  const end = getStartInstant(addToDate(today, UPCOMING_DAYS + 1, 'day'), 'day');
  const where = join([IS_OPEN, sql`body ->> 'dueAt' < ${end}`], ' AND ');
  return {
    count: await replica.countRecords('task', { where }),
    tasks: await replica.listRecords('task', { where, orderBy: EARLIEST_FIRST, page: { limit, offset: 0 } }),
  };
}

export function buildTaskSave(target: EditTarget<'task'>, fields: Schemas['TaskFields']): WriteRequest {
  return buildSave(TASKS, target, {
    fields,
    title: fields.title,
    newRecord: { unitId: null, notes: null, linkType: null, linkId: null, ...OPEN_FIELDS, ...fields },
  });
}

export function buildTaskCompletion({ id, title }: Task, completedBy: string, now: Date): WriteRequest {
  const changes = { status: 'done', completedAt: now.toISOString(), completedBy } as const;
  return buildCommand(TASKS, id, { command: 'complete', title, changes });
}

export function buildTaskReopening({ id, title }: Task): WriteRequest {
  return buildCommand(TASKS, id, { command: 'reopen', title, changes: OPEN_FIELDS });
}

export function buildTaskDeletion({ id, title }: Task): WriteRequest {
  return buildDeletion(TASKS, id, title);
}
