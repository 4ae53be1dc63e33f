import pg from 'pg';

const NUMERIC_TYPES = [pg.types.builtins.INT8, pg.types.builtins.NUMERIC];

export function createPool(url: string, onError: (error: Error) => void): pg.Pool {
  const types = new pg.TypeOverrides();
  // Times, counts and sums all fit a double, and SQLite gives them as numbers.
  for (const type of NUMERIC_TYPES) types.setTypeParser(type, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 10_000,
    // In a large club it would spend a second compiling a query that runs in 20 ms.
    onConnect: (client) => client.query('set jit = off'),
  });
  // A database restart ends the process unless the pool and each client have a handler.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}
