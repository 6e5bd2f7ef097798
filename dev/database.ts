import { userInfo } from 'node:os';
import pg from 'pg';
import { connect, type Db } from '@/server/database/connect';
import { migrate } from '@/server/database/migrate';

const DEFAULT_URL = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/evenkeel`;

export const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_URL;

/** The address of another database on the same PostgreSQL server. */
export function siblingUrl(name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs a statement that cannot run inside the database it is about. */
export async function administer(
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: siblingUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
  } catch (cause) {
    const { host, username } = new URL(databaseUrl);
    const reason = cause instanceof pg.DatabaseError ? ` (${cause.message})` : '';
    throw new Error(
      `Cannot reach PostgreSQL at ${host} as "${username}"${reason}. Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/evenkeel`,
    );
  }
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Creates and migrates the dev database, or stops with one line that says what to set. */
export async function openDevDatabase(): Promise<Db> {
  try {
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await administer(`create database ${pg.escapeIdentifier(name)}`);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
  const db = connect(databaseUrl);
  await migrate(db);
  return db;
}
