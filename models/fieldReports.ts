import sql from 'sql-template-tag';
import type { Replica } from '@/services/database/replica';
import type { LocalRecord } from '@/types/api';
import { addToDate, getStartInstant, getToday, toCalendarDate } from '@/utils/dates';

export type FieldReport = { date: string } & (
  | { type: 'incident'; record: LocalRecord<'incident'> }
  | { type: 'audit'; record: LocalRecord<'audit'> }
  | { type: 'visit'; record: LocalRecord<'visit'> }
);

export const FIELD_REPORT_DAYS = 7;

/** The newest `limit` incidents, audits and visits of the last FIELD_REPORT_DAYS, by date and then by time of entry. */
export async function listRecentFieldReports(replica: Replica, limit: number): Promise<FieldReport[]> {
  const firstDate = addToDate(getToday(), -FIELD_REPORT_DAYS, 'day');
  const page = { limit, offset: 0 };
  const datedQuery = {
    where: sql`body ->> 'date' >= ${firstDate}`,
    orderBy: sql`body ->> 'date' DESC, body ->> 'createdAt' DESC`,
    page,
  };
  const incidents = await replica.listRecords('incident', {
    where: sql`body ->> 'occurredAt' >= ${getStartInstant(firstDate, 'day')}`,
    orderBy: sql`body ->> 'occurredAt' DESC`,
    page,
  });
  const audits = await replica.listRecords('audit', datedQuery);
  const visits = await replica.listRecords('visit', datedQuery);

  return [
    ...incidents.map((record): FieldReport => ({ type: 'incident', record, date: toCalendarDate(record.occurredAt) })),
    ...audits.map((record): FieldReport => ({ type: 'audit', record, date: record.date })),
    ...visits.map((record): FieldReport => ({ type: 'visit', record, date: record.date })),
  ]
    .sort((first, second) => (second.date + second.record.createdAt).localeCompare(first.date + first.record.createdAt))
    .slice(0, limit);
}
