import AsyncStorage from '@react-native-async-storage/async-storage';
import { circleWithPost } from '@/test/support/community';
import { expectToSee, isShown, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

async function pickUpPhoneOf(person, path) {
  await AsyncStorage.clear();
  await phone.openAs(person, path);
}

test('three upheld reports hide the post from the feed', async () => {
  const { circle, admin, reader, post } = await circleWithPost(server);
  await circle.reportsOn(post, 2);

  await phone.openAs(reader);
  await tap('Community');
  await tap('Circles');
  await tap(/Night owls/);
  await expectToSee('Buy my tea');
  await tap(/Options for the post/);
  await tap(/Report this post/);
  await tap('Spam');
  await tap('Send report');
  await expectToSee('Report sent. Thank you.');

  await pickUpPhoneOf(admin, '/admin');
  await tap(/Report queue/);
  await tap(/Spam × 3/);
  await tap('Uphold all');
  await expectToSee('Hidden and muted');

  await pickUpPhoneOf(reader, `/circles/${circle.id}`);
  await expectToSee('No posts yet');
  expect(isShown('Buy my tea')).toBe(false);
});
