import { expectToSee, isShown, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test('a premium program opens the Paywall, and a purchase unlocks its Join button', async () => {
  await phone.openAs(await server.member());
  await tap('All programs');

  await tap(/Steady weight loss/);
  await expectToSee('Premium adds');
  expect(isShown('Join')).toBe(false);

  await tap('Buy for $9.99 a month');
  await tap('Join');

  await expectToSee('You joined Steady weight loss');
  await expectToSee('Day 1 of 28');
});
