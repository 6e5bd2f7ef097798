import { relayFromSettings, relaySettingsSchema } from '@/server/calls/relay';
import { readSettings } from '@/server/config';
import { createClient } from '@/test/support/client';
import { book, hoursAhead, startingConsult, startsSeenBy } from '@/test/support/consults';
import { enter } from '@/test/support/rooms';
import { setUpSecondServer } from '@/test/support/secondServer';
import { setUpServer } from '@/test/support/server';

const SETTINGS = {
  TURN_URLS: 'turn:relay.invalid:3478, turns:relay.invalid:5349?transport=tcp',
  TURN_SECRET: 'north',
};
const relayOf = (env) => relayFromSettings(readSettings(relaySettingsSchema, env));

const server = setUpServer({ services: () => ({ relay: relayOf(SETTINGS) }) });
const withoutRelay = setUpSecondServer(server, { relay: relayOf({}) });

test('a seat may use only the relay, until 15 minutes after the end, under no name', async () => {
  const { member, consult } = await startingConsult(server);

  const { ice, seatId } = await enter(server, member, consult);

  expect(ice).toMatchObject({
    iceTransportPolicy: 'relay',
    iceServers: [
      {
        urls: ['turn:relay.invalid:3478', 'turns:relay.invalid:5349?transport=tcp'],
        username: `${Date.parse('2027-03-10T15:45:00Z') / 1000}:${seatId}`,
      },
    ],
  });
});

test('the credential is the HMAC that coturn expects', () => {
  // printf 1800000000:seat | openssl sha1 -hmac north -binary | base64
  expect(relayOf(SETTINGS)('seat', '2027-01-15T08:00:00Z').iceServers[0].credential).toBe(
    'JPHMjGW9oiOMqA7tFKA7BahO3Ts=',
  );
});

test.each([
  [{ TURN_URLS: 'turn:relay.invalid' }, 'set both'],
  [{ TURN_SECRET: 'north' }, 'set both'],
  [{ ...SETTINGS, TURN_URLS: 'stun:relay.invalid' }, 'turn:HOST:3478'],
])('the settings %j are refused', (env, words) => {
  expect(() => relayOf(env)).toThrow(words);
});

test('without a relay, nothing can be booked, scheduled or joined', async () => {
  const { member, coach, consult } = await startingConsult(server);
  const [asMember, asCoach] = [member, coach].map(({ token }) =>
    createClient(withoutRelay.url, token),
  );

  const refusals = [
    (await book(asMember, coach, hoursAhead(24))).data,
    (await asCoach.post('/v1/live-sessions', { title: 'Yoga', start: hoursAhead(24) })).data,
    (await enter(withoutRelay, member, consult)).refusal,
  ];

  expect(refusals.map(({ code }) => code)).toEqual(Array(3).fill('calls_unavailable'));
  expect(await startsSeenBy(asMember)).toEqual([]);
  expect((await asMember.get('/v1/calls')).data).toEqual({ areAvailable: false });
});
