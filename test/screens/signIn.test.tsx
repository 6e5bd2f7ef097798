import { expectToSee, isShown, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test('an unreachable API keeps the member signed out, with a retry that works', async () => {
  phone.login = (await server.member()).login;
  await phone.open();
  phone.link.cut();
  await tap('Sign in');
  await expectToSee(/cannot be reached/);

  phone.link.restore();
  await tap('Try again');

  await expectToSee('Log your first meal or reading');
});

test('backing out of the provider shows no error', async () => {
  const backedOut = new Promise((resolve) => {
    phone.services.signInWithProvider = async () => resolve() ?? null;
  });
  await phone.open();

  await tap('Sign in');
  await backedOut;
  await tap('Sign in');

  expect(isShown('Try again')).toBe(false);
});

test('a 401 returns to Welcome', async () => {
  const member = await server.member();
  await phone.openAs(member);

  await server.db.deleteFrom('sessions').execute();
  await phone.returnFromBackground();

  await expectToSee('Sign in');
});
