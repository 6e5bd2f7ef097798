import { expectToSee, fill, tap, waitUntilGone } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test('a weight logged in airplane mode is pending, then synced after reconnecting', async () => {
  const member = await server.member();
  await phone.openAs(member);
  await phone.goOffline();

  await tap('Log weight');
  await fill('Weight', '82');
  await tap('Save');
  await tap('History');
  await expectToSee('82 kg');
  await expectToSee('Pending');

  await phone.goOnline();

  await waitUntilGone('Pending');
  await expectToSee('82 kg');
  expect(await member.entries()).toMatchObject([{ value: { kind: 'weight', numbers: [82] } }]);
});
