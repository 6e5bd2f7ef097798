import { expectToSee, fill, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test('sleep that ends before it starts is blocked with an error', async () => {
  const member = await server.member();
  await phone.openAs(member, '/log/sleep');

  await fill('Fell asleep date', '2027-03-10');
  await fill('Fell asleep time', '08:00');
  await fill('Woke up time', '06:00');
  await tap('Save');

  await expectToSee('Sleep must end after it starts.');
  expect(await member.entries()).toEqual([]);
});
