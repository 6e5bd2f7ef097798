import { sql } from 'kysely';
import { SECTIONS } from '@/server/privacy/sections';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

/** These hold nothing about any one user. */
const IMPERSONAL = [
  'challenges',
  'circles',
  'programs',
  'socket_io_attachments',
  'kysely_migration',
  'kysely_migration_lock',
];

const snakeCase = (name) => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
const namesFrom = async (query) =>
  (await query.execute(server.db)).rows.map(({ name }) => name).sort();
const personalTables = () =>
  namesFrom(
    sql`select tablename as name from pg_tables where schemaname = 'public' and tablename <> all(${IMPERSONAL})`,
  );

test('the export forgets no table', async () => {
  expect(SECTIONS.map(({ table }) => snakeCase(table)).sort()).toEqual(await personalTables());
});

test('the purge forgets no table', async () => {
  const followingTheUser = await namesFrom(sql`
    select conrelid::regclass::text as name from pg_constraint
    where confrelid = 'users'::regclass and confdeltype in ('c', 'n')
    union select 'users'`);

  expect(followingTheUser).toEqual(await personalTables());
});
