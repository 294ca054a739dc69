import sql from 'sql-template-tag';
import { isOneOf, type Page, type Replica } from '@/services/database/replica';
import type { LocalRecord, RecordTypeName } from '@/types/api';

export interface RecordSelection<Type extends RecordTypeName> {
  type: Type;
  ids: string[];
  /** The list is in descending order of this field. */
  dateField: keyof LocalRecord<Type> & string;
}

export function listSelectedRecords<Type extends RecordTypeName>(
  replica: Replica,
  { type, ids, dateField }: RecordSelection<Type>,
  page: Page,
): Promise<LocalRecord<Type>[]> {
  return replica.listRecords(type, {
    where: isOneOf(sql`id`, ids),
    orderBy: sql`body ->> ${dateField} DESC, id`,
    page,
  });
}
