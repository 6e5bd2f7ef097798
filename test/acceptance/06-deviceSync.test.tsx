import { fakeHealthSource } from '@/dev/standIns/healthSource';
import { clock } from '@/test/support/clock';
import { expectToSee, tap, waitUntilGone } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test('with 3 readings on the platform, two runs of "Sync now" leave exactly 3 entries', async () => {
  const member = await server.member();
  phone.services.healthSource = fakeHealthSource(clock.now());
  await phone.openAs(member, '/profile');
  await tap(/^Devices/);
  await tap('Connect Apple Health');
  await expectToSee('3 new');

  await tap('Sync now');
  await waitUntilGone('3 new');
  await tap('Sync now');

  await expectToSee('Last sync just now');
  expect(await member.entries()).toHaveLength(3);
});
