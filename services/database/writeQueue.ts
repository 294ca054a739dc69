import sql, { type Sql } from 'sql-template-tag';
import type { RecordTypeName, Schemas } from '@/types/api';
import { createId } from '@/utils/ids';
import type { Reader, Transaction } from './database';
import { addOverlays, listOverlaidKeys, type Overlay, rebuildOverlaidRecords } from './overlays';

export interface WriteRequest {
  method: 'PUT' | 'POST' | 'DELETE';
  /** Relative to /organizations/{orgId}. */
  path: string;
  body?: object;
  recordType: RecordTypeName;
  recordId: string;
  /** Names the entry on the Sync screen. */
  title: string;
  overlays: Overlay[];
  /** The form of this PUT started from the values of the record's refused write. */
  isBasedOnRefusal?: boolean;
}

export interface QueuedWrite {
  position: number;
  idempotencyKey: string;
  orgId: string;
  /** An acknowledged write keeps its overlays until the next complete pull. */
  state: 'pending' | 'rejected' | 'acknowledged';
  request: WriteRequest;
  problem: Schemas['Problem'] | null;
  createdAt: string;
}

interface WriteRow extends Omit<QueuedWrite, 'request' | 'problem'> {
  request: string;
  problem: string | null;
}

export function listCreatedIds(request: WriteRequest): string[] {
  return request.overlays.filter((overlay) => overlay.kind === 'create').map((overlay) => overlay.id);
}

export function isCreatingPut(request: WriteRequest): boolean {
  return request.method === 'PUT' && listCreatedIds(request).includes(request.recordId);
}

async function listWritesWhere(reader: Reader, condition: Sql): Promise<QueuedWrite[]> {
  const rows = await reader.listRows<WriteRow>(sql`
    SELECT position, idempotency_key AS idempotencyKey, org_id AS orgId, state, request, problem, created_at AS createdAt
    FROM write_queue WHERE ${condition} ORDER BY position`);
  return rows.map((row) => ({ ...row, request: JSON.parse(row.request), problem: JSON.parse(row.problem ?? 'null') }));
}

/** The pending and rejected writes of every organization, oldest first. */
export function listUnsentWrites(reader: Reader): Promise<QueuedWrite[]> {
  return listWritesWhere(reader, sql`state <> 'acknowledged'`);
}

export function listAcknowledgedWrites(reader: Reader, orgId: string): Promise<QueuedWrite[]> {
  return listWritesWhere(reader, sql`org_id = ${orgId} AND state = 'acknowledged'`);
}

export function listWritesOfRecord(reader: Reader, orgId: string, recordId: string): Promise<QueuedWrite[]> {
  return listWritesWhere(reader, sql`org_id = ${orgId} AND record_id = ${recordId}`);
}

export async function findWrite(reader: Reader, position: number): Promise<QueuedWrite | undefined> {
  return (await listWritesWhere(reader, sql`position = ${position}`))[0];
}

/** Resolves to the write's position: the end of the queue, or `position` if given. */
export async function insertWrite(
  transaction: Transaction,
  orgId: string,
  request: WriteRequest,
  now: Date,
  position?: number,
): Promise<number> {
  await transaction.execute(sql`
    INSERT INTO write_queue (position, idempotency_key, org_id, record_id, state, request, created_at)
    VALUES (${position}, ${createId()}, ${orgId}, ${request.recordId}, 'pending', ${request}, ${now.toISOString()})`);
  const [inserted] = await transaction.listRows<{ position: number }>(sql`SELECT last_insert_rowid() AS position`);
  if (!inserted) throw new Error('last_insert_rowid() returned no row.');
  await addOverlays(transaction, orgId, inserted.position, request.overlays);
  transaction.markChanged('write_queue');
  return inserted.position;
}

export async function updateWriteState(
  transaction: Transaction,
  position: number,
  state: QueuedWrite['state'],
  problem?: Schemas['Problem'],
): Promise<void> {
  await transaction.execute(
    sql`UPDATE write_queue SET state = ${state}, problem = ${problem} WHERE position = ${position}`,
  );
  transaction.markChanged('write_queue');
  // A record looks the same whether its write is pending or acknowledged.
  if (state === 'acknowledged') return;
  await rebuildOverlaidRecords(transaction, await listOverlaidKeys(transaction, position));
}

export async function deleteWrite(transaction: Transaction, position: number): Promise<void> {
  const keys = await listOverlaidKeys(transaction, position);
  await transaction.execute(sql`DELETE FROM overlays WHERE write_position = ${position}`);
  await transaction.execute(sql`DELETE FROM write_queue WHERE position = ${position}`);
  await rebuildOverlaidRecords(transaction, keys);
  transaction.markChanged('write_queue');
}
