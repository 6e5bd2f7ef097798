import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from '@/server/database/tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

const CONNECT_TIMEOUT_MS = 10_000;

/** Rows arrive in the API's own terms: instants and days as ISO text, counts and sums as numbers. */
function apiTypes(): pg.CustomTypesConfig {
  const { TIMESTAMPTZ, DATE, INT8, NUMERIC } = pg.types.builtins;
  const readTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(TIMESTAMPTZ, (text) => readTimestamp(text).toISOString());
  types.setTypeParser(DATE, (text) => text);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  return types;
}

export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECT_TIMEOUT_MS, ...config });
  // A cut connection fails its own query and leaves the pool. Unheard, it would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return pool;
}

export function connect(url: string): Db {
  // Compiling a query takes PostgreSQL longer than any of ours takes to run.
  const pool = createPool({ connectionString: url, types: apiTypes(), options: '-c jit=off' });
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
