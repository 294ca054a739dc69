import sql from 'sql-template-tag';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { formatDate } from '@/utils/format';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type WorkedHours = LocalRecord<'workedHours'>;

const WORKED_HOURS: Collection<'workedHours'> = { type: 'workedHours', path: '/worked-hours' };

export function formatMonth(date: string): string {
  return formatDate(date, 'MMMM YYYY');
}

/** Newest month first. A null `unitId` lists the entries of all units. */
export function listWorkedHours(replica: Replica, unitId: string | null, page: Page): Promise<WorkedHours[]> {
  return replica.listRecords('workedHours', {
    where: unitId ? sql`body ->> 'unitId' = ${unitId}` : undefined,
    orderBy: sql`body ->> 'month' DESC, body ->> 'hours' DESC, id`,
    page,
  });
}

/** The months that have an entry for exactly `unitId`, where null is the whole organization. */
export async function listEnteredMonths(replica: Replica, unitId: string | null): Promise<string[]> {
  const entries = await replica.listRecords('workedHours', { where: sql`body ->> 'unitId' IS ${unitId}` });
  return entries.map(({ month }) => month);
}

export function buildWorkedHoursSave(
  target: EditTarget<'workedHours'>,
  fields: Required<Schemas['WorkedHoursFields']>,
): WriteRequest {
  return buildSave(WORKED_HOURS, target, { fields, title: formatMonth(fields.month), newRecord: fields });
}

export function buildWorkedHoursDeletion({ id, month }: WorkedHours): WriteRequest {
  return buildDeletion(WORKED_HOURS, id, formatMonth(month));
}
