import { accountCode } from '@/core/accounts/directory';
import { planSeenBy } from '@/test/support/billing';
import { clock } from '@/test/support/clock';
import { setUpServer } from '@/test/support/server';
import { nextEvent, openSocket } from '@/test/support/sockets';

const server = setUpServer();
const grant = async (member, lastDay) =>
  (await server.admin()).put(`/v1/people/${member.id}/grant`, { lastDay });

test.each([
  ['2027-03-20T23:59:00+09:00', 'premium'],
  ['2027-03-21T00:00:00+09:00', 'free'],
])('a grant through 20 March in Tokyo leaves the plan at %s %s', async (instant, plan) => {
  const member = await server.member({ timezone: 'Asia/Tokyo' });
  await grant(member, '2027-03-20');

  clock.set(instant);

  expect(await planSeenBy(member)).toBe(plan);
});

test('a shorter grant replaces a longer one', async () => {
  const member = await server.member();
  await grant(member, '2027-12-31');
  await grant(member, '2027-03-11');

  clock.set('2027-03-12T00:00:00Z');

  expect(await planSeenBy(member)).toBe('free');
});

test('a grant can be ended at once', async () => {
  const [admin, member] = [await server.admin(), await server.member()];
  await grant(member, '2027-12-31');

  await admin.delete(`/v1/people/${member.id}/grant`);

  expect(await planSeenBy(member)).toBe('free');
});

test("the member's open app hears of a grant", async () => {
  const member = await server.member();
  const change = nextEvent(await openSocket(server, member), 'changed');

  await grant(member, '2027-12-31');

  expect(await change).toBe('me');
});

test('a date that has passed is refused', async () => {
  expect((await grant(await server.member(), '2027-03-09')).data.message).toBe(
    'That date has already passed.',
  );
});

test('an admin tells namesakes apart by account code', async () => {
  const [admin, member] = [await server.admin(), await server.member(), await server.member()];

  const { data } = await admin.get('/v1/people', { params: { search: accountCode(member.id) } });

  expect(data.people).toEqual([
    { id: member.id, name: 'Robin Vale', role: 'member', plan: 'free' },
  ]);
});
