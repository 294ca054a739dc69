import pg from 'pg';
import type { Logger } from 'pino';
import type { Sql } from 'sql-template-tag';

const POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 5000;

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
  const pool = new pg.Pool({ connectionString, max: POOL_SIZE, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without these listeners a dropped connection is an uncaught exception.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection failed'));
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ error }, 'Database connection failed')));
  return pool;
}

export function createDatabase(connection: pg.Pool | pg.PoolClient): Database {
  function runStatement<Row extends object>({ text, values }: Sql): Promise<pg.QueryResult<Row>> {
    return connection.query<Row>({ text, values, types });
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
