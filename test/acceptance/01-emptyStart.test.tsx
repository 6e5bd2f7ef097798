import { expectToSee, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test('Today asks a new account for its first entry', async () => {
  await phone.openAs(await server.member());

  await expectToSee('Log your first meal or reading');
});

test('Trends tells a new account that there is no data yet', async () => {
  await phone.openAs(await server.member());

  await tap('Trends');

  await expectToSee('No data yet');
});
