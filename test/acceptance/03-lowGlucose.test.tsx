import { expectToSee, fill, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test('55 mg/dL shows the low alert and gives the coach one flag', async () => {
  const { member, coach } = await server.memberWithCoach();
  await phone.openAs(member);

  await tap('Log glucose');
  await fill('Reading', '55');
  await tap('Save');

  await expectToSee('Low glucose');
  await expectToSee(/15 g of fast carbohydrate/);
  await expectToSee(/Flagged for your coach/);
  expect((await coach.get('/v1/coach/members')).data.members).toMatchObject([{ openFlags: 1 }]);
});
