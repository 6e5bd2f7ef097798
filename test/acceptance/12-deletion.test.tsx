import AsyncStorage from '@react-native-async-storage/async-storage';
import { glucose } from '@/test/support/entries';
import { eventually, expectToSee, fill, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

async function deleteAccount() {
  await tap('Profile');
  await tap(/Delete my account and data/);
  await fill('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
  await expectToSee('Sign in');
}

test('deletion signs the member out, and signing in again starts onboarding', async () => {
  const member = await server.member();
  await phone.openAs(member);

  await deleteAccount();
  await phone.signIn(member);

  await expectToSee('About you');
});

test("deletion clears the phone's data and reminders", async () => {
  const member = await server.member({ reminderTimes: ['20:00'] });
  await member.log(glucose(110));
  await phone.services.push.requestPermission();
  await phone.openAs(member);
  await eventually(async () => expect(await phone.services.push.pending()).not.toEqual([]));

  await deleteAccount();

  await eventually(async () => expect(await phone.services.push.pending()).toEqual([]));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
