import { eventually, expectToSee, field, fill, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test('a meal photo gives a draft, whose edited carbs show in History', async () => {
  const member = await server.member({ aiConsent: true });
  await phone.openAs(member);

  await tap('Log by photo');
  await tap('Take photo');
  await expectToSee('Chicken curry');
  expect((await field('Carbs')).props.value).toBe('45');
  await fill('Carbs', '30');
  await tap('Save');
  await tap('History');

  await expectToSee('46 g carbs');
  await eventually(async () => {
    const [{ photoUrl }] = await member.entries();
    expect((await member.get(photoUrl)).status).toBe(200);
  });
});
