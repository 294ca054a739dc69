import pg from 'pg';

const SQL_STATES = { foreignKeyViolation: '23503', transactionAborted: '25P02', lockTimeout: '55P03' };

export function hasSqlState(error: unknown, stateName: keyof typeof SQL_STATES): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code === SQL_STATES[stateName];
}
