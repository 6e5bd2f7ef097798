import { clock } from '@/test/support/clock';
import { ok, openChallenge, RULES } from '@/test/support/community';
import { deviceSteps, walk } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

const UPCOMING = { start: '2027-03-11' };

test.each([
  [{ end: '2027-03-05' }, 'The last day cannot be before the first.'],
  [{ end: '2028-03-06' }, 'A challenge lasts at most 366 days.'],
  [{ end: 'soon' }, 'Give the date as in 2027-01-31.'],
  [{ target: 0 }, 'The target must be between 1 and 100,000,000.'],
])('%o is refused', async (change, message) => {
  const admin = await server.admin();

  const reply = await admin.post('/v1/challenges', { ...RULES, ...change });

  expect(reply).toMatchObject({ status: 400, data: { message } });
});

test('a challenge keeps its place', async () => {
  const place = { name: 'Leeds', latitude: 53.8, longitude: -1.55, radiusKm: 30 };
  const { admin } = await openChallenge(server, { place });

  expect((await ok(admin.get('/v1/challenges'))).challenges).toMatchObject([{ ...RULES, place }]);
});

test.each([{ kind: 'habit' }, { start: '2027-03-07' }, { end: '2027-03-09' }])(
  'a running challenge cannot be changed to %o',
  async (change) => {
    const challenge = await openChallenge(server);

    expect((await challenge.edit(change)).data.code).toBe('rule_fixed');
  },
);

test.each([{ target: 1 }, { deviceOnly: false }, { end: '2027-03-20' }])(
  'an ended challenge cannot be changed to %o',
  async (change) => {
    const challenge = await openChallenge(server);
    clock.set('2027-03-13T09:00:00Z');

    expect((await challenge.edit(change)).data.code).toBe('rule_fixed');
  },
);

test('opening a challenge to steps by hand counts the walks so far', async () => {
  const challenge = await openChallenge(server);
  const member = await challenge.entrant();
  await member.log(walk(3000));

  await challenge.edit({ deviceOnly: false });

  expect(await member.total()).toBe(3000);
});

test('a huge walk by hand goes to review once it counts', async () => {
  const challenge = await openChallenge(server);
  await (await challenge.entrant()).log(walk(70_000));

  await challenge.edit({ deviceOnly: false });

  expect(await challenge.admin.queue()).toMatchObject([{ reasons: ['big-day'] }]);
});

test('extending on the last evening counts the day that has begun further east', async () => {
  const challenge = await openChallenge(server);
  const member = await challenge.entrant({ timezone: 'Pacific/Auckland' });
  clock.set('2027-03-12T23:00:00Z');
  await member.log(deviceSteps('2027-03-13', 5000, { takenAt: '2027-03-13T00:00:00+13:00' }));

  await challenge.edit({ end: '2027-03-19' });

  expect(await member.total()).toBe(5000);
});

test('bringing the start forward counts the steps of those who joined early', async () => {
  const challenge = await openChallenge(server, UPCOMING);
  const member = await challenge.entrant();
  await member.log(deviceSteps('2027-03-10', 5000));

  await challenge.edit({ start: '2027-03-10' });

  expect(await member.total()).toBe(5000);
});

test('an upcoming challenge can be deleted', async () => {
  const challenge = await openChallenge(server, UPCOMING);
  const member = await challenge.entrant();

  await challenge.admin.delete(challenge.path);

  expect((await member.get(challenge.path)).status).toBe(404);
});

test('a challenge that members have begun cannot be deleted', async () => {
  const challenge = await openChallenge(server);
  await challenge.entrant();

  expect((await challenge.admin.delete(challenge.path)).status).toBe(409);
});
