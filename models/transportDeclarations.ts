import sql, { type Sql } from 'sql-template-tag';
import { buildCommand, buildDeletion, buildSave, type Collection, type EditTarget } from '@/models/writes';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { joinParts } from '@/utils/text';

export type Declaration = LocalRecord<'transportDeclaration'>;
export type DeclarationFields = Schemas['TransportDeclarationFields'];

/** The status as users see it: a draft that the carrier declared and a cancelled trip each have their own. */
export type DisplayStatus = Declaration['status'] | 'carrierDeclared' | 'cancelled';

export interface DeclarationFilter {
  status: DisplayStatus | 'all';
  search: string;
}

const DECLARATIONS: Collection<'transportDeclaration'> = {
  type: 'transportDeclaration',
  path: '/transport-declarations',
};
const DISPLAY_STATUS = sql`
  CASE WHEN body ->> 'isCancelled' THEN 'cancelled'
    WHEN body ->> 'isDeclaredByCarrier' THEN 'carrierDeclared'
    ELSE body ->> 'status' END`;
const MAX_SUGGESTION_COUNT = 200;
const NO_FAILURE = { error: null, failureReason: null, missingFields: [], lastAttemptAt: null };

function getTitle({ unNumber, vehiclePlate }: DeclarationFields): string {
  return joinParts(`UN ${unNumber}`, vehiclePlate);
}

export function getDisplayStatus({ status, isDeclaredByCarrier, isCancelled }: Declaration): DisplayStatus {
  if (isCancelled) return 'cancelled';
  return isDeclaredByCarrier ? 'carrierDeclared' : status;
}

/** A plate is stored as 41 ABC 123, and often typed as 41abc123. */
function separateDigitGroups(search: string): string {
  return search.replace(/\d+/g, ' $& ');
}

export function listDeclarations(
  replica: Replica,
  { status, search }: DeclarationFilter,
  page: Page,
): Promise<Declaration[]> {
  const where = status === 'all' ? undefined : sql`${DISPLAY_STATUS} = ${status}`;
  return replica.listRecords('transportDeclaration', {
    where,
    search: separateDigitGroups(search),
    orderBy: sql`body ->> 'departAt' DESC`,
    page,
  });
}

/** The newest declaration for each value of `key` except null, newest first. */
function listNewestByKey(replica: Replica, key: Sql): Promise<Declaration[]> {
  // Beside max(), SQLite takes a bare column from the row that has the maximum.
  const newestRows = sql`
    SELECT id, max(body ->> 'departAt') FROM ${replica.selectRecords('transportDeclaration')}
    WHERE ${key} IS NOT NULL GROUP BY ${key}`;
  return replica.listRecords('transportDeclaration', {
    where: sql`id IN (SELECT id FROM (${newestRows}))`,
    orderBy: sql`body ->> 'departAt' DESC`,
    page: { limit: MAX_SUGGESTION_COUNT, offset: 0 },
  });
}

export function listNewestByDriver(replica: Replica): Promise<Declaration[]> {
  return listNewestByKey(replica, sql`(body ->> 'driverName') || coalesce(body ->> 'driverNationalId', '')`);
}

/** A consignee with several unloading addresses is listed once for each. */
export function listNewestByConsignee(replica: Replica): Promise<Declaration[]> {
  return listNewestByKey(replica, sql`(body ->> 'consigneeName') || coalesce(body ->> 'destinationAddress', '')`);
}

export async function countDeclarations(replica: Replica): Promise<Record<DeclarationFilter['status'], number>> {
  const rows = await replica.listRows<{ status: DisplayStatus; count: number }>(sql`
    SELECT ${DISPLAY_STATUS} AS status, count(*) AS count FROM ${replica.selectRecords('transportDeclaration')}
    GROUP BY status`);
  const counts = { all: 0, draft: 0, queued: 0, sent: 0, rejected: 0, carrierDeclared: 0, cancelled: 0 };
  for (const { status, count } of rows) {
    counts[status] = count;
    counts.all += count;
  }
  return counts;
}

export function buildDeclarationSave(
  target: EditTarget<'transportDeclaration'>,
  fields: DeclarationFields,
): WriteRequest {
  return buildSave(DECLARATIONS, target, {
    fields,
    title: getTitle(fields),
    newRecord: {
      unitId: null,
      transportMode: 'packages',
      additionalLoads: [],
      ...fields,
      ...NO_FAILURE,
      status: 'draft',
      isDeclaredByCarrier: false,
      remoteRef: null,
      remoteTripId: null,
    },
  });
}

export function buildDeclarationSend(id: string, fields: DeclarationFields): WriteRequest {
  return buildCommand(DECLARATIONS, id, {
    command: 'send',
    title: getTitle(fields),
    changes: { ...NO_FAILURE, status: 'queued' },
  });
}

export function buildCarrierMarkToggle(declaration: Declaration): WriteRequest {
  const isDeclaredByCarrier = !declaration.isDeclaredByCarrier;
  return buildCommand(DECLARATIONS, declaration.id, {
    command: isDeclaredByCarrier ? 'mark-carrier-declared' : 'unmark-carrier-declared',
    title: getTitle(declaration),
    changes: { ...NO_FAILURE, status: 'draft', isDeclaredByCarrier },
  });
}

export function buildCancellationToggle(declaration: Declaration): WriteRequest {
  const isCancelled = !declaration.isCancelled;
  return buildCommand(DECLARATIONS, declaration.id, {
    command: isCancelled ? 'mark-cancelled' : 'unmark-cancelled',
    title: getTitle(declaration),
    changes: { isCancelled },
  });
}

export function buildDeclarationDeletion(declaration: Declaration): WriteRequest {
  return buildDeletion(DECLARATIONS, declaration.id, getTitle(declaration));
}
