import { DAY_MS } from '@/core/time';
import { createTestStore, planSeenBy, reportStore, subscribe } from '@/test/support/billing';
import { clock } from '@/test/support/clock';
import { glucose } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

test.each([
  ['renew', 'premium', 'active'],
  ['cancel', 'premium', 'cancelled'],
  ['failPayment', 'premium', 'grace'],
  ['putOnHold', 'free', 'onHold'],
  ['lapse', 'free', 'expired'],
  ['refund', 'free', 'refunded'],
])('after %s at the store, the plan is %s and the state %s', async (event, plan, state) => {
  const member = await server.member();
  const store = await subscribe(member);

  await store[event]();

  expect(await reportStore(member, store)).toMatchObject({ plan, state });
});

test('premium ends by the clock alone, with nothing reported', async () => {
  const member = await server.member();
  const store = await subscribe(member);

  clock.set(store.charges()[0].expiresAt);

  expect(await planSeenBy(member)).toBe('free');
});

test('a pending purchase gives no premium', async () => {
  const [member, store] = [await server.member(), createTestStore()];
  store.setOutcome('pending');

  await store.purchase('monthly');

  expect(await reportStore(member, store)).toMatchObject({ plan: 'free', state: 'pending' });
});

test('a pending change of plan takes nothing away', async () => {
  const member = await server.member();
  const store = await subscribe(member);
  store.setOutcome('pending');

  await store.purchase('yearly');

  expect((await reportStore(member, store)).plan).toBe('premium');
});

test('a refund after a change of plan does not fall back on the replaced charge', async () => {
  const member = await server.member();
  const store = await subscribe(member, 'monthly');
  await store.purchase('yearly');

  await store.refund();

  expect((await reportStore(member, store)).plan).toBe('free');
});

test('one subscription expired and another active is premium', async () => {
  const member = await server.member();
  const oldStore = await subscribe(member, 'yearly');
  await subscribe(member, 'monthly');

  await oldStore.lapse();

  expect((await reportStore(member, oldStore)).plan).toBe('premium');
});

test('logging still works after premium has ended', async () => {
  const member = await server.member();
  await subscribe(member);

  clock.advance(40 * DAY_MS);

  expect((await member.log(glucose(55))).saved).toBe(1);
});
