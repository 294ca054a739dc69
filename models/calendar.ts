import sql, { type Sql } from 'sql-template-tag';
import type { Page, Replica } from '@/services/database/replica';
import type { LocalRecord } from '@/types/api';
import { addToDate, getStartInstant, toCalendarDate } from '@/utils/dates';
import type { Task } from './tasks';

export type Deadline = LocalRecord<'deadline'>;

export interface DayCounts {
  openTaskCount: number;
  deadlineCount: number;
}

// Tasks are read from their own records instead, so that one created or moved offline is already on its day.
const IS_NOT_TASK = sql`body ->> 'linkType' <> 'task'`;

function isTaskDueIn(date: string, unit: 'day' | 'month'): Sql {
  const end = getStartInstant(addToDate(date, 1, unit), unit);
  return sql`body ->> 'dueAt' >= ${getStartInstant(date, unit)} AND body ->> 'dueAt' < ${end}`;
}

/** By date, for the days that have an item in the month that starts on `firstDate`. */
export async function countItemsByDay(replica: Replica, firstDate: string): Promise<Record<string, DayCounts>> {
  const deadlineDays = await replica.listRows<{ date: string; count: number }>(sql`
    SELECT body ->> 'dueDate' AS date, count(*) AS count FROM ${replica.selectRecords('deadline')}
    WHERE body ->> 'dueDate' >= ${firstDate} AND body ->> 'dueDate' < ${addToDate(firstDate, 1, 'month')} AND ${IS_NOT_TASK}
    GROUP BY 1`);
  const tasks = await replica.listRows<{ dueAt: string }>(sql`
    SELECT body ->> 'dueAt' AS dueAt FROM ${replica.selectRecords('task')}
    WHERE ${isTaskDueIn(firstDate, 'month')} AND body ->> 'status' = 'open'`);

  const days: Record<string, DayCounts> = {};
  for (const { date, count } of deadlineDays) days[date] = { openTaskCount: 0, deadlineCount: count };
  for (const { dueAt } of tasks) {
    const day = (days[toCalendarDate(dueAt)] ??= { openTaskCount: 0, deadlineCount: 0 });
    day.openTaskCount += 1;
  }
  return days;
}

/** The day's tasks, then its other deadlines. */
export async function listAgendaItems(replica: Replica, date: string, page: Page): Promise<(Task | Deadline)[]> {
  const where = isTaskDueIn(date, 'day');
  const taskCount = await replica.countRecords('task', { where });
  const tasks = await replica.listRecords('task', { where, orderBy: sql`body ->> 'dueAt', id`, page });
  const deadlines = await replica.listRecords('deadline', {
    where: sql`body ->> 'dueDate' = ${date} AND ${IS_NOT_TASK}`,
    orderBy: sql`body ->> 'dueAt' NULLS LAST, sort_key, id`,
    page: { limit: page.limit - tasks.length, offset: Math.max(0, page.offset - taskCount) },
  });
  return [...tasks, ...deadlines];
}
