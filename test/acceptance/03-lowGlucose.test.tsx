import AsyncStorage from '@react-native-async-storage/async-storage';
import { expectToSee, fill, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

async function log55(member) {
  await phone.openAs(member);
  await tap('Log glucose');
  await fill('Reading', '55');
  await tap('Save');
}

test('55 mg/dL shows the low alert', async () => {
  await log55(await server.member());

  await expectToSee('Low glucose');
  await expectToSee(/15 g of fast carbohydrate/);
});

test("the coach's member list then shows 1 flag", async () => {
  const { member, coach } = await server.memberWithCoach();
  await log55(member);
  await expectToSee(/Flagged for your coach/);

  await AsyncStorage.clear();
  await phone.openAs(coach);
  await tap('Coach');

  await expectToSee('1 flag');
});
