import sql from 'sql-template-tag';
import { buildCommand, buildDeletion, buildSave, type Collection, type EditTarget } from '@/models/writes';
import type { Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { getToday } from '@/utils/dates';

export type WorkPlanItem = LocalRecord<'workPlanItem'>;

const WORK_PLAN_ITEMS: Collection<'workPlanItem'> = { type: 'workPlanItem', path: '/work-plan-items' };

export function listWorkPlanItems(replica: Replica, year: number): Promise<WorkPlanItem[]> {
  return replica.listRecords('workPlanItem', {
    where: sql`body ->> 'year' = ${year}`,
    orderBy: sql`body ->> 'month', sort_key`,
  });
}

/** This year's items that are still planned for the current month or an earlier one, the earliest first. */
export async function listDueItems(replica: Replica): Promise<WorkPlanItem[]> {
  const now = new Date();
  const items = await listWorkPlanItems(replica, now.getFullYear());
  return items.filter(({ status, month }) => status === 'planned' && month <= now.getMonth() + 1);
}

export function countDoneItems(items: WorkPlanItem[]): number {
  return items.filter((item) => item.status === 'done').length;
}

/** Whether the item is still planned after its month has ended. */
export function isItemOverdue({ status, year, month }: WorkPlanItem): boolean {
  return status === 'planned' && `${year}-${String(month).padStart(2, '0')}` < getToday().slice(0, 7);
}

export function buildWorkPlanItemSave(
  target: EditTarget<'workPlanItem'>,
  fields: Schemas['WorkPlanItemFields'],
): WriteRequest {
  return buildSave(WORK_PLAN_ITEMS, target, {
    fields,
    title: fields.title,
    newRecord: { unitId: null, notes: null, ...fields, status: 'planned' },
  });
}

/** Completes a planned item, or reopens a done one. */
export function buildWorkPlanItemToggle({ id, title, status }: WorkPlanItem): WriteRequest {
  return status === 'planned'
    ? buildCommand(WORK_PLAN_ITEMS, id, { command: 'complete', title, changes: { status: 'done' } })
    : buildCommand(WORK_PLAN_ITEMS, id, { command: 'reopen', title, changes: { status: 'planned' } });
}

export function buildWorkPlanItemDeletion(id: string, title: string): WriteRequest {
  return buildDeletion(WORK_PLAN_ITEMS, id, title);
}
