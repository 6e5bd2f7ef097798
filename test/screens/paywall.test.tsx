import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '@/core/time';
import { planSeenBy } from '@/test/support/billing';
import { clock } from '@/test/support/clock';
import { eventually, expectToSee, isShown, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);
const BUY = 'Buy for $9.99 a month';

let member, store;

beforeEach(async () => {
  member = await server.member();
  store = phone.services.billing;
});

const becomesPremium = () =>
  eventually(async () => expect(await planSeenBy(member)).toBe('premium'));

test('a cancelled purchase shows no error', async () => {
  store.setOutcome('cancelled');
  const purchase = jest.spyOn(store, 'purchase');
  await phone.openAs(member, '/paywall');

  await tap(BUY);
  await eventually(() => expect(purchase).toHaveBeenCalled());
  await screen.findByRole('button', { name: BUY, disabled: false });

  expect(isShown(/did not go through|went wrong|cannot be reached/)).toBe(false);
});

test('a failed purchase says so, and leaves the plan free', async () => {
  store.setOutcome('failed');
  await phone.openAs(member, '/paywall');

  await tap(BUY);

  await expectToSee(/you were not charged/);
  expect(await planSeenBy(member)).toBe('free');
});

test('Buy tapped twice asks the store once', async () => {
  const purchase = jest.spyOn(store, 'purchase');
  await phone.openAs(member, '/paywall');
  const buy = await screen.findByRole('button', { name: BUY });

  await act(async () => {
    fireEvent.press(buy);
    fireEvent.press(buy);
  });

  await expectToSee('Premium is on');
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a payment that the app died before reporting is premium on the next open', async () => {
  await phone.openAs(member);
  await store.purchase('monthly');

  await phone.open();

  await becomesPremium();
});

test('a payment made as the API goes down is premium once it is back, with one charge', async () => {
  const { purchase } = store;
  store.purchase = (planId) => purchase(planId).finally(phone.link.cut);
  await phone.openAs(member, '/paywall');
  await tap(BUY);
  await expectToSee(/Your payment went through/);

  phone.link.restore();

  await becomesPremium();
  expect(store.charges()).toHaveLength(1);
});

test('a purchase approved a day later shows a notice, then premium', async () => {
  store.setOutcome('pending');
  await phone.openAs(member, '/paywall');
  await tap(BUY);
  await expectToSee(/waiting for approval/);

  clock.advance(DAY_MS);
  await store.approve();
  await phone.returnFromBackground();

  await becomesPremium();
});

test('Restore finds a purchase that a new phone does not know of', async () => {
  await store.purchase('yearly');
  store.entitlement = async () => [];
  await phone.openAs(member, '/paywall');

  await tap('Restore');

  await expectToSee('Premium is on');
});

test('Restore with nothing to restore says so plainly', async () => {
  await phone.openAs(member, '/paywall');

  await tap('Restore');

  await expectToSee('This store account has no subscription to restore.');
});

test('Profile keeps showing the plan and its date while the store is unreachable', async () => {
  await store.purchase('monthly');
  await phone.openAs(member);
  await becomesPremium();
  store.setReachable(false);

  await phone.open();
  await tap('Profile');

  await expectToSee('Renews on April 10, 2027.');
});

test('offline, the Paywall says so', async () => {
  await phone.openAs(member, '/paywall');

  await phone.goOffline();

  await expectToSee("You're offline");
});

test('with no store adapter, the Paywall says that purchases are unavailable', async () => {
  phone.services.billing = null;

  await phone.openAs(member, '/paywall');

  await expectToSee('Purchases are unavailable');
});

test('a subscriber who changes plan is offered the other one', async () => {
  await store.purchase('monthly');
  await phone.openAs(member, '/subscription');

  await tap('Change plan');
  await tap('Switch to $79.99 a year');

  await expectToSee('Plan changed');
});
