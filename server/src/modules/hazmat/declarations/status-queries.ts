import sql, { type Sql } from 'sql-template-tag';
import type { TransportResult, TripCheckpoint } from '../../../gateways/transport.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';

export interface QueueState {
  queuedBy: string;
  queuedAt: string;
  checkpoint: TripCheckpoint | null;
}

const CLEARED_FAILURE = sql`error = NULL, failure_reason = NULL, missing_fields = '{}', last_attempt_at = NULL`;

async function updateDeclaration({ database, member }: WriteContext, id: string, assignments: Sql): Promise<void> {
  await database.execute(
    sql`UPDATE transport_declarations SET ${assignments} WHERE org_id = ${member.orgId} AND id = ${id}`,
  );
}

/** Resolves to undefined unless the declaration is queued. */
export function findQueueState({ database, member }: ReadContext, id: string): Promise<QueueState | undefined> {
  return database.findRow(sql`
    SELECT queued_by AS "queuedBy", queued_at AS "queuedAt", trip_checkpoint AS checkpoint
    FROM transport_declarations WHERE org_id = ${member.orgId} AND id = ${id} AND status = 'queued'`);
}

export function updateToDraft(
  context: WriteContext,
  id: string,
  { isDeclaredByCarrier }: { isDeclaredByCarrier: boolean },
): Promise<void> {
  return updateDeclaration(
    context,
    id,
    sql`status = 'draft', is_declared_by_carrier = ${isDeclaredByCarrier}, ${CLEARED_FAILURE}`,
  );
}

export function updateToQueued(context: WriteContext, id: string): Promise<void> {
  const { member, now } = context;
  return updateDeclaration(
    context,
    id,
    sql`status = 'queued', queued_by = ${member.userId}, queued_at = ${now}, ${CLEARED_FAILURE}`,
  );
}

export function updateResult(context: WriteContext, id: string, result: TransportResult): Promise<void> {
  const assignments =
    'remoteRef' in result
      ? sql`status = 'sent', remote_ref = ${result.remoteRef}`
      : sql`status = 'rejected', error = ${result.error}, failure_reason = ${result.failureReason},
          missing_fields = ${result.missingFields ?? []}`;
  return updateDeclaration(context, id, sql`${assignments}, last_attempt_at = NULL`);
}

export function updateCancellation(context: WriteContext, id: string, isCancelled: boolean): Promise<void> {
  return updateDeclaration(context, id, sql`is_cancelled = ${isCancelled}`);
}

export function updateLastAttempt(context: WriteContext, id: string): Promise<void> {
  return updateDeclaration(context, id, sql`last_attempt_at = ${context.now}`);
}

export function updateCheckpoint(context: WriteContext, id: string, checkpoint: TripCheckpoint): Promise<void> {
  return updateDeclaration(context, id, sql`trip_checkpoint = ${JSON.stringify(checkpoint)}`);
}
