import pg from 'pg';
import type { Logger } from 'pino';
import type { Sql } from 'sql-template-tag';

const POOL_SIZE = 20;
// These stay open while idle, and so keep their prepared statements.
const MIN_CONNECTION_COUNT = 4;
const CONNECTION_TIMEOUT_MS = 5000;
const MAX_PREPARED_STATEMENT_COUNT = 1000;

/** The pool, or one transaction's connection. */
export interface Database {
  listRows<Row extends object>(statement: Sql): Promise<Row[]>;
  findRow<Row extends object>(statement: Sql): Promise<Row | undefined>;
  /** For a statement that always returns a row. */
  getRow<Row extends object>(statement: Sql): Promise<Row>;
  /** Resolves to the affected row count. */
  execute(statement: Sql): Promise<number>;
}

// Columns are parsed into the API's representation: dates and instants as ISO text, all numbers as numbers.
const { builtins } = pg.types;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export function createPool(connectionString: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    min: MIN_CONNECTION_COUNT,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Statements that a transaction starts together share one round trip.
    pipeline: true,
    // The default of 4 assumes a spinning disk, and makes a lookup scan a table of a few hundred rows.
    onConnect: (client) => client.query('SET random_page_cost = 1.1'),
  });
  // Without these listeners a dropped connection is an uncaught exception.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection failed'));
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ error }, 'Database connection failed')));
  return pool;
}

const statementNames = new Map<string, string>();

/**
 * A connection prepares a named statement once; planning takes longer than running most of them. The limit bounds
 * each connection's memory, because a statement's text varies with the role and with the length of a list.
 */
function findStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
    statementNames.set(text, `baret_${statementNames.size}`);
  }
  return statementNames.get(text);
}

export function createDatabase(connection: pg.Pool | pg.PoolClient): Database {
  function runStatement<Row extends object>({ text, values }: Sql): Promise<pg.QueryResult<Row>> {
    return connection.query<Row>({ name: findStatementName(text), text, values, types });
  }

  return {
    listRows: async <Row extends object>(statement: Sql) => (await runStatement<Row>(statement)).rows,
    findRow: async <Row extends object>(statement: Sql) => (await runStatement<Row>(statement)).rows.at(0),
    async getRow<Row extends object>(statement: Sql) {
      const [row] = (await runStatement<Row>(statement)).rows;
      if (!row) throw new Error(`Expected one row from: ${statement.text}`);
      return row;
    },
    execute: async (statement) => (await runStatement(statement)).rowCount ?? 0,
  };
}
