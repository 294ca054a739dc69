import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { REPLICA_HINTS } from '@/services/api/schemas';
import type { LocalRecord, RecordTypeName, SyncState } from '@/types/api';
import { splitSearchTerms } from '@/utils/text';
import type { Reader } from './database';
import { findResponse, type StoredResponse } from './responses';

export interface Page {
  limit: number;
  offset: number;
}

export interface RecordFilter {
  /** A condition on the record's JSON, such as sql`body ->> 'status' = ${status}`. The row's alias is `record`. */
  where?: Sql;
  /** Every typed term must occur in the type's `x-search-fields`, ignoring case and Turkish letters. */
  search?: string;
}

interface RecordQuery extends RecordFilter {
  /** By default `sort_key`: the Turkish alphabetical order of the first search field. */
  orderBy?: Sql;
  page?: Page;
}

/** SQL condition: `expression` equals one of `values`. */
export function isOneOf(expression: Sql, values: readonly string[]): Sql {
  return sql`${expression} IN (SELECT value FROM json_each(${values}))`;
}

/** Reads one organization's records for one query, and notes which topics that query depends on. */
export class Replica {
  readonly topics = new Set<string>();

  constructor(
    private readonly reader: Reader,
    readonly orgId: string,
    readonly userId: string,
  ) {}

  /** The reader for a table other than `records`. */
  readTable(table: 'write_queue' | 'drafts' | 'feed_states'): Reader {
    this.topics.add(table);
    return this.reader;
  }

  findResponse<Body>(path: string): Promise<StoredResponse<Body> | null> {
    // Storing a response marks its path as changed, and deleting responses marks the table.
    this.topics.add(path).add('responses');
    return findResponse(this.reader, path);
  }

  /** A subquery over the type's rows, for joins and aggregates. Columns: id, body (JSONB), sync_state, sort_key, search_text. */
  selectRecords(type: RecordTypeName): Sql {
    this.topics.add(type);
    // A literal, so that SQLite can use the type's partial indexes.
    const typeLiteral = raw(`'${type.replaceAll("'", "''")}'`);
    return sql`(SELECT * FROM records WHERE org_id = ${this.orgId} AND type = ${typeLiteral})`;
  }

  /** Runs a statement built on `selectRecords`. */
  listRows<Row>(statement: Sql): Promise<Row[]> {
    return this.reader.listRows(statement);
  }

  /** For an aggregate, which always returns a row. */
  async getRow<Row>(statement: Sql): Promise<Row> {
    const [row] = await this.listRows<Row>(statement);
    if (!row) throw new Error(`Expected one row from: ${statement.sql}`);
    return row;
  }

  async listRecords<Type extends RecordTypeName>(type: Type, query: RecordQuery = {}): Promise<LocalRecord<Type>[]> {
    const { orderBy = sql`sort_key`, page } = query;
    const rows = await this.listRows<{ json: string; syncState: SyncState }>(sql`
      SELECT json(body) AS json, sync_state AS syncState FROM ${this.filterRecords(type, query)}
      ORDER BY ${orderBy} ${page ? sql`LIMIT ${page.limit} OFFSET ${page.offset}` : empty}`);
    return rows.map(({ json, syncState }) => ({ ...JSON.parse(json), syncState }));
  }

  async findRecord<Type extends RecordTypeName>(
    type: Type,
    id: string | null | undefined,
  ): Promise<LocalRecord<Type> | null> {
    if (!id) return null;
    return (await this.listRecords(type, { where: sql`id = ${id}`, orderBy: sql`id` }))[0] ?? null;
  }

  async countRecords(type: RecordTypeName, filter: RecordFilter = {}): Promise<number> {
    return (
      await this.getRow<{ count: number }>(sql`SELECT count(*) AS count FROM ${this.filterRecords(type, filter)}`)
    ).count;
  }

  /** Counts the records that meet each named condition, in one scan. */
  countByCondition<Name extends string>(
    type: RecordTypeName,
    conditions: Record<Name, Sql>,
    where: Sql = sql`true`,
  ): Promise<Record<Name, number>> {
    const counts = Object.entries<Sql>(conditions).map(
      ([name, condition]) => sql`count(*) FILTER (WHERE ${condition}) AS "${raw(name)}"`,
    );
    return this.getRow(sql`SELECT ${join(counts)} FROM ${this.selectRecords(type)} AS record WHERE ${where}`);
  }

  /** Resolves ids whose record type is unknown. */
  async listRecordsOfAnyType(ids: string[]): Promise<{ type: string; id: string; body: Record<string, unknown> }[]> {
    const rows = await this.listRows<{ type: string; id: string; body: string }>(sql`
      SELECT type, id, json(body) AS body FROM records
      WHERE org_id = ${this.orgId} AND ${isOneOf(sql`type`, Object.keys(REPLICA_HINTS))} AND ${isOneOf(sql`id`, ids)}
      ORDER BY type`);
    rows.forEach(({ type }) => this.topics.add(type));
    return rows.map((row) => ({ ...row, body: JSON.parse(row.body) }));
  }

  private filterRecords(type: RecordTypeName, { where = sql`true`, search = '' }: RecordFilter): Sql {
    const terms = splitSearchTerms(search);
    // SQLite tests conditions in this order, and a term costs less than a JSON field.
    const conditions = [...terms.map((term) => sql`instr(search_text, ${term}) > 0`), sql`(${where})`];
    return sql`${this.selectRecords(type)} AS record WHERE ${join(conditions, ' AND ')}`;
  }
}
