import { sql } from 'kysely';
import { DEV_ISSUER } from '@/dev/logins';
import { serverStandIns } from '@/dev/serverStandIns';
import { buildServer } from '@/server/app';
import { clock, NOW } from '@/test/support/clock';
import { createTestDatabase } from '@/test/support/database';
import { createFakeAi } from '@/test/support/fakeAi';
import { peopleOf } from '@/test/support/people';
import { closeSockets } from '@/test/support/sockets';

const DEADLOCK = '40P01';

/** Takes a login's name as its ID token. The real checks have tests of their own. */
const trustingIdentity = {
  issuer: 'https://provider.invalid',
  clientId: 'evenkeel',
  verify: async (login) => ({ issuer: DEV_ISSUER, subject: login }),
};

function testServices(database, overrides = {}) {
  return {
    db: database.db,
    databaseUrl: database.url,
    now: clock.now,
    identity: trustingIdentity,
    ai: createFakeAi(),
    ...serverStandIns,
    ...overrides,
  };
}

/** Gives a function that puts every table back as the migrations left it. */
async function rememberTables(db) {
  const { rows } =
    await sql`select tablename as name from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`.execute(
      db,
    );
  const refills = [];
  await sql`create schema fresh`.execute(db);
  for (const { name } of rows) {
    const any = await sql.raw(`select from ${name} limit 1`).execute(db);
    if (any.rows.length === 0) continue;
    await sql.raw(`create table fresh.${name} as table ${name}`).execute(db);
    refills.push(`insert into ${name} table fresh.${name}`);
  }
  // Within one statement, foreign keys are checked only at its end, so the order does not matter.
  const together = (statements) =>
    statements.length > 0
      ? `with ${statements.map((statement, index) => `s${index} as (${statement})`).join(', ')} select;`
      : '';
  const emptying = together(rows.map(({ name }) => `delete from ${name}`));
  // The moderation log's trigger refuses deletes.
  const guarded =
    await sql`select distinct tgrelid::regclass::text as name from pg_trigger where not tgisinternal`.execute(
      db,
    );
  const triggers = (action) =>
    guarded.rows.map(({ name }) => `alter table ${name} ${action} trigger user;`).join('');
  return () =>
    sql.raw(triggers('disable') + emptying + together(refills) + triggers('enable')).execute(db);
}

/**
 * Call at the top of a test file. It runs the real API on a database of its own, and gives each
 * test empty tables and the clock at NOW, unless the file's tests share their data.
 */
export function setUpServer({ services = () => ({}), options = {}, sharesData = false } = {}) {
  const server = {};
  let resetTables;

  beforeAll(async () => {
    server.database = await createTestDatabase();
    server.db = server.database.db;
    resetTables = await rememberTables(server.db);
    server.services = testServices(server.database, await services());
    server.api = await buildServer(server.services, {
      fastify: { forceCloseConnections: true },
      ...options,
    });
    server.url = await server.api.listen({ host: '127.0.0.1', port: 0 });
  });

  beforeEach(async () => {
    if (sharesData) return;
    clock.set(NOW);
    // A request that the last test left under way can deadlock with this, and is then over.
    await resetTables().catch((error) =>
      error.code === DEADLOCK ? resetTables() : Promise.reject(error),
    );
  });

  afterEach(closeSockets);

  afterAll(async () => {
    await server.api.close();
    await server.database.drop();
  });

  return Object.assign(server, peopleOf(server, clock.now));
}
