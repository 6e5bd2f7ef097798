import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { accountCode } from '@/core/accounts/directory';
import { lockUser } from '@/server/accounts/users';
import { createTestStore, reportStore } from '@/test/support/billing';
import { createClient } from '@/test/support/client';
import { glucose } from '@/test/support/entries';
import { setUpProduction } from '@/test/support/production';

const production = setUpProduction();
const readingNow = () => glucose(110, { takenAt: new Date().toISOString() });

test('a member signs in and logs a reading over TLS', async () => {
  const server = await production.start();
  const { signer, clientId } = production.provider;
  const idToken = await signer.buildToken({
    scopesOrTransform: (_header, claims) => Object.assign(claims, { sub: 'ana', aud: clientId }),
  });

  const { data } = await server.stranger().post('/v1/auth/session', { idToken });

  expect((await createClient(server.url, data.token).log(readingNow())).saved).toBe(1);
});

test('two instances can start together on an empty database', async () => {
  const servers = await Promise.all([production.start(), production.start()]);

  const replies = await Promise.all(servers.map((server) => server.stranger().get('/health')));
  expect(replies.map(({ status }) => status)).toEqual([200, 200]);
});

test('SIGTERM lets a request that is under way finish', async () => {
  const { db } = production.database;
  const server = await production.start();
  const member = await server.member();
  let saving, stopping;

  // The save waits for this lock until the server has begun to stop.
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, member.id);
    saving = member.log(readingNow());
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await waiting.execute(db)).rows.length > 0, 20_000);
    stopping = server.stop();
    await vi.waitUntil(() => server.output().includes('finishing requests'), 20_000);
  });

  expect([(await saving).saved, await stopping]).toEqual([1, 0]);
});

test("the fake store's proof buys nothing", async () => {
  const member = await (await production.start()).member();
  const store = createTestStore();
  await store.purchase('yearly');

  expect((await reportStore(member, store)).code).toBe('purchases_unavailable');
});

test('the build holds nothing from dev/ or test/', () => {
  expect(readFileSync('build/main.mjs', 'utf8').match(/^\/\/ (dev|test)\/.*/gm)).toBeNull();
});

test.each([
  ['its code', 'admin', accountCode],
  ['no code', 'member', () => ''],
])('the admin command with %s gives an account the role %s', async (_name, role, codeOf) => {
  const member = await (await production.start()).member();

  spawnSync(process.execPath, ['build/makeAdmin.mjs', codeOf(member.id)], {
    env: { ...process.env, DATABASE_URL: production.database.url },
  });

  expect((await member.get('/v1/me')).data.role).toBe(role);
});
