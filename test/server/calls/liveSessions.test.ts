import { clock, NOW } from '@/test/support/clock';
import {
  bookedConsult,
  hostedSession,
  hoursAhead,
  sessionsSeenBy,
  startsSeenBy,
} from '@/test/support/consults';
import { enter } from '@/test/support/rooms';
import { setUpSecondServer } from '@/test/support/secondServer';
import { setUpServer } from '@/test/support/server';
import { nextEvent } from '@/test/support/sockets';

const server = setUpServer();
const second = setUpSecondServer(server);
const watch = async (session, instance = server) => enter(instance, await server.member(), session);

test('a session has six seats by default, and shows how many are taken', async () => {
  const { host, session } = await hostedSession(server);
  await enter(server, host, session);
  await watch(session, second);

  expect(await sessionsSeenBy(await server.member())).toMatchObject([
    { title: 'Chair yoga', seats: 6, seatsTaken: 1, isHostPresent: true },
  ]);
});

test('of ten who join at once on two servers, six are seated, and the host still gets in', async () => {
  const { host, session } = await hostedSession(server);

  const viewers = await Promise.all(
    Array.from({ length: 10 }, (_, index) => watch(session, index % 2 ? server : second)),
  );

  expect(viewers.filter(({ refusal }) => refusal?.code === 'room_full')).toHaveLength(4);
  expect((await enter(server, host, session)).peers).toHaveLength(6);
});

test('a lost socket frees its seat', async () => {
  const { host, session } = await hostedSession(server, { seats: 1 });
  const left = nextEvent((await enter(server, host, session)).socket, 'call:left');

  (await watch(session, second)).socket.disconnect();
  await left;

  expect((await watch(session)).refusal).toBeUndefined();
});

test('a seat lapses after a minute unless it is renewed', async () => {
  const { session } = await hostedSession(server, { seats: 2 });
  const [renewing] = [await watch(session), await watch(session)];

  clock.advance(40_000);
  await renewing.stay();
  clock.advance(20_000);

  expect((await watch(session)).refusal).toBeUndefined();
  expect((await watch(session)).refusal.code).toBe('room_full');
});

test('viewers neither hear of each other nor can reach each other', async () => {
  const { session } = await hostedSession(server);
  const [first, other] = [await watch(session), await watch(session)];

  const { refusal } = await other.signal(first, { candidate: 'candidate:1' });
  await first.stay();

  expect(refusal.code).toBe('not_found');
  expect(other.peers).toEqual([]);
  expect(first.socket.heard).toEqual([]);
});

test('a viewer cannot offer media to the host', async () => {
  const { host, session } = await hostedSession(server);
  const hosting = await enter(server, host, session);

  const { refusal } = await (await watch(session)).signal(hosting, { type: 'offer', sdp: 'v=0' });

  expect(refusal.code).toBe('forbidden');
});

test('cancelling a session ends it for its viewers', async () => {
  const { host, session } = await hostedSession(server);
  const ended = nextEvent((await watch(session, second)).socket, 'call:ended');

  await host.delete(`/v1/live-sessions/${session.id}`);

  expect((await ended).message).toBe('The host has ended this session.');
  expect(await sessionsSeenBy(host)).toEqual([]);
});

test("a coach cannot cancel another's session", async () => {
  const { session } = await hostedSession(server);
  expect((await (await server.coach()).delete(`/v1/live-sessions/${session.id}`)).status).toBe(404);
});

test('a member cannot schedule one', async () => {
  const member = await server.member();
  expect((await member.post('/v1/live-sessions', { title: 'Mine', start: NOW })).status).toBe(403);
});

test.each([
  [{ start: hoursAhead(-1) }, 'within the next 60 days'],
  [{ seats: 11 }, 'from 1 to 10 seats'],
  [{ title: ' ' }, 'a title'],
])('the plan %j is refused', async (plan, words) => {
  expect((await hostedSession(server, plan)).session.message).toMatch(words);
});

test("a session takes the host's slots", async () => {
  await hostedSession(server, { start: hoursAhead(2.25) });
  expect((await startsSeenBy(await server.member()))[0]).toBe(hoursAhead(3));
});

test('a session cannot be put over a consult', async () => {
  const { coach, consult } = await bookedConsult(server);
  expect(
    (await coach.post('/v1/live-sessions', { title: 'Yoga', start: consult.start })).data.code,
  ).toBe('busy');
});
