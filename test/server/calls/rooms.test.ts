import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { endGrant } from '@/server/billing/grants';
import { clock } from '@/test/support/clock';
import { consultsOf, startingConsult } from '@/test/support/consults';
import { enter } from '@/test/support/rooms';
import { setUpServer } from '@/test/support/server';
import { nextEvent } from '@/test/support/sockets';

const server = setUpServer();
const stateSeenBy = async (person) => (await consultsOf(person))[0].state;

test.each(['member', 'coach', 'admin'])(
  'another %s who joins by the id gets an error event, and nothing else',
  async (role) => {
    const { coach, consult } = await startingConsult(server);
    const host = await enter(server, coach, consult);

    const stranger = await enter(server, await server[role](), consult);

    expect(stranger.socket.heard).toEqual([
      ['error', { event: 'call:join', code: 'not_found', message: 'That call was not found.' }],
    ]);
    await host.stay();
    expect(host.heard('call:joined')).toEqual([]);
  },
);

test.each([
  [-5 * MINUTE_MS - 1, 'too_early'],
  [-5 * MINUTE_MS, undefined],
  [10 * MINUTE_MS - 1, undefined],
  [10 * MINUTE_MS, 'call_over'],
])('joining %i ms from the start meets the refusal %s', async (offset, code) => {
  const { member, consult } = await startingConsult(server);
  clock.advance(offset);

  expect((await enter(server, member, consult)).refusal?.code).toBe(code);
});

test('a booked consult can be joined after the plan has expired', async () => {
  const { member, consult } = await startingConsult(server);
  await endGrant(server.db, member.id, clock.now());

  expect((await enter(server, member, consult)).seatId).toEqual(expect.any(String));
});

test('a consult that only one came to is missed after 10 minutes, and they are told', async () => {
  const { coach, consult } = await startingConsult(server);
  const host = await enter(server, coach, consult);

  clock.advance(10 * MINUTE_MS);

  expect(await stateSeenBy(coach)).toBe('missed');
  expect((await host.stay()).refusal.message).toMatch('missed');
});

describe('once both have come', () => {
  let member, consult, guest, host;

  beforeEach(async () => {
    const booked = await startingConsult(server);
    ({ member, consult } = booked);
    host = await enter(server, booked.coach, consult);
    guest = await enter(server, member, consult);
  });

  test.each([
    [29, 'live'],
    [30, 'done'],
  ])('after %i minutes it is %s', async (minutes, state) => {
    clock.advance(minutes * MINUTE_MS);
    expect(await stateSeenBy(member)).toBe(state);
  });

  test('it can be rejoined after the first 10 minutes', async () => {
    clock.advance(20 * MINUTE_MS);
    expect((await enter(server, member, consult)).refusal).toBeUndefined();
  });

  test('it can no longer be cancelled', async () => {
    expect((await member.post(`/v1/consults/${consult.id}/cancel`, {})).data.code).toBe('too_late');
  });

  test('it may run over a little, but not for ever', async () => {
    clock.advance(40 * MINUTE_MS);
    expect(await guest.stay()).toEqual({ reply: null });
    clock.advance(HOUR_MS);
    expect((await guest.stay()).refusal.code).toBe('call_over');
  });

  test('a second device takes over the seat', async () => {
    const ended = nextEvent(guest.socket, 'call:ended');

    const second = await enter(server, member, consult);

    expect(second.peers).toEqual([host.seatId]);
    expect((await ended).message).toBe('You joined from another device.');
  });

  test("nobody can signal from another's seat", async () => {
    const forged = { from: host.seatId, to: guest.seatId, content: { type: 'offer', sdp: 'v=0' } };
    expect((await guest.socket.emitWithAck('call:signal', forged)).refusal.code).toBe('not_seated');
  });
});

test('cancelling ends the call of whoever is waiting', async () => {
  const { member, coach, consult } = await startingConsult(server);
  const ended = nextEvent((await enter(server, member, consult)).socket, 'call:ended');

  await coach.post(`/v1/consults/${consult.id}/cancel`, {});

  expect((await ended).message).toBe('This consult was cancelled.');
});
