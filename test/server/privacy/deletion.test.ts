import { sql } from 'kysely';
import { updateProfile } from '@/server/accounts/profile';
import { startSession } from '@/server/accounts/sessions';
import { purgeJob } from '@/server/privacy/purge';
import { reportStore, subscribe } from '@/test/support/billing';
import { createClient } from '@/test/support/client';
import { clock } from '@/test/support/clock';
import { circleWithPost, openChallenge } from '@/test/support/community';
import { glucose } from '@/test/support/entries';
import { fullAccount, SECRET } from '@/test/support/fullAccount';
import { setUpServer } from '@/test/support/server';
import { nextEvent, openSocket } from '@/test/support/sockets';

const server = setUpServer();
const deleteAccount = (member, confirmation = 'DELETE') =>
  member.delete('/v1/me', { data: { confirmation } });

async function tablesMatching(pattern) {
  const { rows } = await sql`
    select tablename as name from pg_tables
    where schemaname = 'public' and table_to_xml(tablename::regclass, false, false, '')::text ~ ${pattern}`.execute(
    server.db,
  );
  return rows.map(({ name }) => name);
}

test('without the typed confirmation, nothing is deleted', async () => {
  const member = await server.member();

  await deleteAccount(member, 'yes');

  expect((await member.get('/v1/me')).status).toBe(200);
});

test('the session on another phone ends too', async () => {
  const member = await server.member();
  const otherPhone = createClient(
    server.url,
    await startSession(server.db, member.id, clock.now()),
  );

  await deleteAccount(member);

  expect((await otherPhone.get('/v1/me')).status).toBe(401);
});

test('an open socket is closed', async () => {
  const member = await server.member();
  const closed = nextEvent(await openSocket(server, member), 'disconnect');

  await deleteAccount(member);

  expect(await closed).toBe('io server disconnect');
});

test("the member leaves their coach's list at once", async () => {
  const { member, coach } = await server.memberWithCoach();

  await deleteAccount(member);

  expect((await coach.get('/v1/coach/members')).data.members).toEqual([]);
});

test('the member leaves leaderboards at once', async () => {
  const [leaver, stayer] = await (await openChallenge(server)).walkers([900, 400]);

  await deleteAccount(leaver);

  expect((await stayer.board()).top).toMatchObject([{ rank: 1, total: 400 }]);
});

test('the member leaves feeds at once', async () => {
  const { author, reader } = await circleWithPost(server);

  await deleteAccount(author);

  expect(await reader.feed()).toEqual([]);
});

test('a change that was under way cannot bring back the profile', async () => {
  const member = await server.member();
  await deleteAccount(member);

  const lateChange = updateProfile(server.db, member.user, { name: 'Robin' }, clock.now());

  await expect(lateChange).rejects.toMatchObject({ code: 'not_found' });
});

test('a sign-in that was under way gives no working session', async () => {
  const member = await server.member();
  await deleteAccount(member);

  const token = await startSession(server.db, member.id, clock.now());

  expect((await createClient(server.url, token).get('/v1/me')).status).toBe(401);
});

test('the purge removes expired sessions, and no others', async () => {
  const member = await server.member();
  await startSession(server.db, member.id, new Date('2026-01-01'));

  await purgeJob.run(server.services);

  expect((await member.get('/v1/me/export.json')).data.sessions).toHaveLength(1);
});

test('their subscription can be restored to a new account', async () => {
  const member = await server.member();
  const store = await subscribe(member);

  await deleteAccount(member);

  expect((await reportStore(await server.member(), store)).plan).toBe('premium');
});

test('after the purge, no table holds their id or anything they typed', async () => {
  const { owner } = await fullAccount(server);
  const traces = `${owner.id}|${SECRET}`;
  expect(await tablesMatching(traces)).toEqual(
    expect.arrayContaining(['entries', 'photos', 'messages', 'posts']),
  );

  await deleteAccount(owner);
  await purgeJob.run(server.services);

  expect(await tablesMatching(traces)).toEqual([]);
});

test("the purge leaves other members' entries alone", async () => {
  const stayer = await server.member();
  await stayer.log(glucose(100));

  await deleteAccount(await server.member());
  await purgeJob.run(server.services);

  expect(await stayer.entries()).toHaveLength(1);
});
