import pLimit from 'p-limit';
import type { Pool } from 'pg';
import { runTransaction } from '../../database/queries.js';
import { ValidationError } from '../../http/errors.js';
import type { Runtime } from '../../runtime.js';
import type { ReadContext } from '../context.js';
import { type Cursor, decryptCursor, deriveCursorKey, encryptCursor } from './cursor.js';
import { type FeedHead, listChangeGroups, listLinkTypeNames, serializeChanges } from './queries.js';
import { canReadType, listSkippedTypeNames } from './type-access.js';

// A first download's page takes megabytes. The limit bounds memory, and leaves connections to other requests.
const limitFirstDownloads = pLimit(3);

interface FeedRequest {
  cursor?: string;
  limit: number;
  typeNames?: string[];
}

/** `records` and `removedIds` hold serialized `"type":[...]` members. */
interface PageContent {
  records: string[];
  removedIds: string[];
  sequence: number;
  hasNextPage: boolean;
}

async function readPageContent(
  context: ReadContext,
  cursor: Cursor,
  { limit, typeNames }: FeedRequest,
): Promise<PageContent> {
  const groups = await listChangeGroups(context, cursor.sequence, limit, typeNames, listSkippedTypeNames(context));
  const content: PageContent = {
    records: [],
    removedIds: [],
    sequence: Math.max(cursor.sequence, ...groups.map((group) => group.lastSequence)),
    hasNextPage: groups.reduce((count, group) => count + group.changeCount, 0) === limit,
  };
  const range = { after: cursor.sequence, through: content.sequence, removalsAfter: cursor.startSequence };

  for (const group of groups) {
    const type = context.registry.recordTypes.get(group.recordType);
    if (!type) throw new Error(`Record type ${group.recordType} is not in any module manifest.`);
    if (!canReadType(context.member, type)) {
      // The name alone makes the app fetch the dashboard.
      if (group.lastSequence > range.removalsAfter) content.removedIds.push(`"${type.name}":[]`);
      continue;
    }
    const narrowedType = type.narrowToLinks ? type.narrowToLinks(await listLinkTypeNames(context, type, range)) : type;
    const { recordsJson, removedIdsJson } = await serializeChanges(context, narrowedType, range);
    if (recordsJson) content.records.push(`"${type.name}":${recordsJson}`);
    if (removedIdsJson) content.removedIds.push(`"${type.name}":${removedIdsJson}`);
  }
  return content;
}

function schedulePageRead(
  pool: Pool,
  context: ReadContext,
  cursor: Cursor,
  request: FeedRequest,
): Promise<PageContent> {
  const readPage = (): Promise<PageContent> =>
    runTransaction(pool, 'feed', (database) => readPageContent({ ...context, database }, cursor, request));
  return cursor.sequence < cursor.startSequence ? limitFirstDownloads(readPage) : readPage();
}

/** Resolves to a FeedPage as JSON text. PostgreSQL serializes the records, and Node never parses them. */
export async function readFeedPage(
  { pool, settings }: Runtime,
  context: ReadContext,
  head: FeedHead,
  request: FeedRequest,
): Promise<string> {
  const unknownType = request.typeNames?.find((name) => !context.registry.recordTypes.has(name));
  if (unknownType)
    throw new ValidationError({ field: 'types', code: 'invalid', message: `${unknownType} is not a record type` });

  const key = deriveCursorKey(settings.secretKey, context.member, head.restoreEpoch, request.typeNames);
  const received = request.cursor ? decryptCursor(request.cursor, key) : undefined;
  // A cursor beyond the last change comes from a database that was since restored.
  const isCurrent = received !== undefined && received.sequence <= head.lastSequence;
  const cursor = isCurrent ? received : { sequence: 0, startSequence: head.lastSequence };

  const content: PageContent =
    cursor.sequence === head.lastSequence
      ? { records: [], removedIds: [], sequence: cursor.sequence, hasNextPage: false }
      : await schedulePageRead(pool, context, cursor, request);
  // The last page has examined every change up to the head, including those of types that were not requested.
  const sequence = content.hasNextPage ? content.sequence : Math.max(content.sequence, head.lastSequence);
  const nextCursor =
    isCurrent && sequence === cursor.sequence ? request.cursor : encryptCursor({ ...cursor, sequence }, key);

  return (
    `{"records":{${content.records.join()}},"removedIds":{${content.removedIds.join()}},` +
    `"cursor":"${nextCursor}","hasNextPage":${content.hasNextPage},` +
    `"isReset":${Boolean(request.cursor) && !isCurrent}}`
  );
}
