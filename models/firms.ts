import sql from 'sql-template-tag';
import type { Replica } from '@/services/database/replica';
import type { OnlineRequest } from '@/services/sync/writes';
import type { LocalRecord, Schemas } from '@/types/api';
import type { EditTarget } from './writes';

export type Firm = LocalRecord<'firm'>;

export const FIRM_KINDS: Firm['kind'][] = ['safety', 'hazmat', 'hr'];

/** Linked firms first. */
export function listFirms(replica: Replica): Promise<Firm[]> {
  return replica.listRecords('firm', { orderBy: sql`body ->> 'isLinked' DESC, sort_key` });
}

export function buildFirmSave({ id, existing }: EditTarget<'firm'>, fields: Schemas['FirmFields']): OnlineRequest {
  return { method: 'PUT', path: `/firms/${id}`, body: { ...fields, baseVersion: existing?.version } };
}

export function buildFirmCommand(id: string, command: 'link' | 'unlink'): OnlineRequest {
  return { method: 'POST', path: `/firms/${id}/${command}` };
}

export function buildFirmDeletion(id: string): OnlineRequest {
  return { method: 'DELETE', path: `/firms/${id}` };
}
