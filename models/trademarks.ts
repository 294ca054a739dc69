import sql from 'sql-template-tag';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { addToDate } from '@/utils/dates';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Trademark = LocalRecord<'trademark'>;

export const RENEWAL_WARNING_DAYS = 180;

const TRADEMARKS: Collection<'trademark'> = { type: 'trademark', path: '/trademarks' };

/** The next renewal first. */
export function listTrademarks(replica: Replica, search: string, page: Page): Promise<Trademark[]> {
  return replica.listRecords('trademark', { search, orderBy: sql`body ->> 'renewalAt', id`, page });
}

export function countTrademarks(replica: Replica, today: string): Promise<{ all: number; due: number }> {
  const isDue = sql`body ->> 'renewalAt' <= ${addToDate(today, RENEWAL_WARNING_DAYS, 'day')}`;
  return replica.countByCondition('trademark', { all: sql`true`, due: isDue });
}

export function buildTrademarkSave(target: EditTarget<'trademark'>, fields: Schemas['TrademarkFields']): WriteRequest {
  return buildSave(TRADEMARKS, target, {
    fields,
    title: fields.name,
    newRecord: { registrationNo: null, classes: null, filedAt: null, notes: null, ...fields },
  });
}

export function buildTrademarkRenewal(trademark: Trademark, renewalAt: string): WriteRequest {
  const { id, name, registrationNo, classes, filedAt, notes } = trademark;
  return buildTrademarkSave({ id, existing: trademark }, { name, registrationNo, classes, filedAt, notes, renewalAt });
}

export function buildTrademarkDeletion(trademark: Trademark): WriteRequest {
  return buildDeletion(TRADEMARKS, trademark.id, trademark.name);
}
