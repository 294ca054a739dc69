import sql from 'sql-template-tag';
import type { Replica } from '@/services/database/replica';
import type { LocalRecord } from '@/types/api';

export type Firm = LocalRecord<'firm'>;

/** Linked firms first. */
export function listFirms(replica: Replica): Promise<Firm[]> {
  return replica.listRecords('firm', { orderBy: sql`body ->> 'isLinked' DESC, sort_key` });
}
