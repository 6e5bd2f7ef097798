import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createClient } from '@/test/support/client';
import { clock } from '@/test/support/clock';
import { glucose, walk } from '@/test/support/entries';
import { eventually, expectToSee, fill, tap, toggle, waitUntilGone } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);
const expectProfile = (member, fields) =>
  eventually(async () => expect((await member.get('/v1/me')).data).toMatchObject(fields));

test('changing the unit converts the readings already logged', async () => {
  const member = await server.member();
  await member.log(glucose(126));
  await phone.openAs(member, '/settings/units');

  await tap('mmol/L');
  await phone.visit('/history');

  await expectToSee('7.0 mmol/L');
});

test("a traveller is offered the phone's time zone", async () => {
  const member = await server.member({ timezone: 'Europe/London' });
  phone.services.phoneZone = () => 'America/New_York';
  await phone.openAs(member);

  await tap('Use New York time');

  await expectProfile(member, { timezone: 'America/New_York' });
});

test('a time zone is found by its city', async () => {
  const member = await server.member();
  await phone.openAs(member, '/settings/units');

  await tap(/UTC/);
  await fill('City', 'los ang');
  await tap(/Los Angeles/);

  await expectProfile(member, { timezone: 'America/Los_Angeles' });
});

test('the profile can be edited', async () => {
  const member = await server.member();
  await phone.openAs(member, '/settings/profile/edit');

  await fill('Height', '171,5');
  await tap('Save');

  await expectProfile(member, { heightCm: 171.5 });
});

test('sharing with coaches can be turned off', async () => {
  const { member } = await server.memberWithCoach();
  await phone.openAs(member, '/settings/privacy');

  await toggle('Share my logs', false);

  await expectProfile(member, { sharesLogs: false });
});

test('the chosen appearance survives a restart', async () => {
  await phone.openAs(await server.member(), '/settings/appearance');
  await tap('Dark');

  await phone.open();
  await phone.visit('/settings/appearance');

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

test("returning from the background after midnight drops yesterday's figures", async () => {
  const member = await server.member();
  await member.log(walk(4321));
  await phone.openAs(member);
  await expectToSee('4,321');

  clock.set('2027-03-11T00:01:00Z');
  await phone.returnFromBackground();

  await expectToSee('Thursday, March 11');
  await waitUntilGone('4,321');
});

test('signing out warns of an unsent entry', async () => {
  await phone.openAs(await server.member(), '/log/glucose');
  await phone.goOffline();
  await fill('Reading', '100');
  await tap('Save');

  await tap('Profile');
  await tap(/Sign out/);

  await expectToSee(/1 item is not sent yet/);
});

test('signing out leaves no health data on the phone', async () => {
  const member = await server.member();
  await member.log(glucose(126));
  await phone.openAs(member);
  await expectToSee('Latest glucose');

  await tap('Profile');
  await tap(/Sign out/);
  await tap('Sign out now');

  await expectToSee('Sign in');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("Export CSV hands the member's own entries to the share sheet", async () => {
  const member = await server.member();
  await member.log(glucose(126));
  let shared;
  phone.services.shareDownload = async ({ url, token }) => {
    shared = (await createClient(url, token).get('')).data;
  };
  await phone.openAs(member, '/settings/export');

  await tap('Export CSV');

  await eventually(() => expect(shared).toContain('glucose,random,126,7.0'));
});
