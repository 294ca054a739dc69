import sql from 'sql-template-tag';
import { isOneOf, type Page, type Replica } from '@/services/database/replica';
import type { LocalRecord, RecordTypeName } from '@/types/api';

export interface RecordSelection<Type extends RecordTypeName> {
  type: Type;
  ids: string[];
  /** The field that sorts the list. */
  dateField: keyof LocalRecord<Type> & string;
  isOldestFirst?: boolean;
}

export function listSelectedRecords<Type extends RecordTypeName>(
  replica: Replica,
  { type, ids, dateField, isOldestFirst }: RecordSelection<Type>,
  page: Page,
): Promise<LocalRecord<Type>[]> {
  return replica.listRecords(type, {
    where: isOneOf(sql`id`, ids),
    orderBy: sql`body ->> ${dateField} ${isOldestFirst ? sql`ASC` : sql`DESC`}, id`,
    page,
  });
}
