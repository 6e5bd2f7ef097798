import { screen } from '@testing-library/react-native';
import { clock } from '@/test/support/clock';
import { ok, openChallenge } from '@/test/support/community';
import { expectToSee, fill, isShown, tap, toggle, waitUntilGone } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const mockLocation = { granted: true };
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: async () => mockLocation,
  getForegroundPermissionsAsync: async () => mockLocation,
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 53.7654, longitude: -1.5432 } }),
}));

const requests = [];
const server = setUpServer({
  options: {
    prepare: async (api) =>
      void api.addHook(
        'preValidation',
        async ({ url, headers, body }) => void requests.push({ url, headers, body }),
      ),
  },
});
const phone = setUpPhone(server);

test('a member with no device joins, and is shown how to connect one', async () => {
  await openChallenge(server);
  await phone.openAs(await server.member());

  await tap('Community');
  await tap(/Spring steps/);
  await tap('Join challenge');

  await expectToSee('Connect a device to be counted');
});

test('my rank on Today follows steps that I log', async () => {
  const challenge = await openChallenge(server, { deviceOnly: false });
  const [, member] = await challenge.walkers([900, 700]);
  await phone.openAs(member);
  await expectToSee('2nd of 2');

  await phone.visit('/log/activity');
  await fill('Steps', '500');
  await tap('Save');

  await expectToSee('1st of 2');
});

test('the board shows the podium, my row and the gap to the next place', async () => {
  const challenge = await openChallenge(server);
  const members = await challenge.walkers([900, 700, 700, 400]);

  await phone.openAs(members[3], `/challenges/${challenge.id}`);

  await expectToSee('300 steps behind the next place');
  expect(screen.getAllByRole('button', { name: /^2nd, .*, 700$/ })).toHaveLength(2);
  expect(screen.getByRole('button', { name: '4th, you, 400' })).toBeTruthy();
});

test('the board refreshes while it is open', async () => {
  const challenge = await openChallenge(server);
  await phone.openAs(await challenge.walker(400), `/challenges/${challenge.id}/board`);
  await expectToSee('Nobody is ahead of you');

  await challenge.walker(1000);

  expect(
    await screen.findByRole(
      'button',
      { name: /^1st, .*, 1,000$/ },
      { timeout: 30_000, interval: 500 },
    ),
  ).toBeTruthy();
});

test('a check-in extends the streak, and can be undone', async () => {
  const challenge = await openChallenge(server, { kind: 'habit', target: 5 });
  const member = await challenge.entrant();
  await member.checkIn();
  clock.set('2027-03-11T09:00:00Z');
  await phone.openAs(member, `/challenges/${challenge.id}`);

  await tap('Check in for today');
  await expectToSee('2-day streak');
  await tap('Undo');

  await expectToSee('1-day streak');
});

test('the winner has a badge on their profile', async () => {
  const winner = await (await openChallenge(server)).walker(900);
  clock.set('2027-03-16T00:00:00Z');
  await phone.openAs(winner);

  await tap('Profile');

  await expectToSee('1st place');
});

describe('local challenges', () => {
  async function switchLocationOn({ granted }) {
    mockLocation.granted = granted;
    await openChallenge(server, {
      title: 'Leeds loop',
      place: { name: 'Leeds', latitude: 53.8, longitude: -1.55, radiusKm: 30 },
    });
    await openChallenge(server, {
      title: 'Lima loop',
      place: { name: 'Lima', latitude: -12.05, longitude: -77.04, radiusKm: 30 },
    });
    await phone.openAs(await server.member(), '/community');
    await toggle('Use my location', true);
  }

  test('are filtered on the phone, which never sends its position', async () => {
    await switchLocationOn({ granted: true });

    await expectToSee('Leeds · Near you');
    await waitUntilGone('Lima loop');
    expect(JSON.stringify(requests)).toContain('locationOptIn');
    expect(JSON.stringify(requests)).not.toMatch(/53\.76|1\.54/);
  });

  test('are all listed when the member declines', async () => {
    await switchLocationOn({ granted: false });

    await expectToSee(/Location is not allowed/);
    expect([isShown('Leeds loop'), isShown('Lima loop')]).toEqual([true, true]);
  });
});

describe('the editor', () => {
  async function startChallenge(target) {
    const admin = await server.admin();
    await phone.openAs(admin, '/admin/challenges/new');
    await fill('Title', 'April miles');
    await fill('Target', target);
    return admin;
  }

  test('refuses a target of 0 at the field', async () => {
    await startChallenge('0');

    await tap('Save');

    expect(
      await screen.findByRole('alert', { name: /The target must be between 1 and/ }),
    ).toBeTruthy();
  });

  test('refuses an end before the start at the field', async () => {
    await startChallenge('50,000');
    await fill('Last day', '2027-03-01');

    await tap('Save');

    expect(
      await screen.findByRole('alert', { name: 'The last day cannot be before the first.' }),
    ).toBeTruthy();
  });

  test('saves a local challenge', async () => {
    const admin = await startChallenge('50,000');
    await toggle('Local challenge', true);
    await fill('Place', 'Leeds');
    await fill('Coordinates', '53.8° N, 1.55° W');

    await tap('Save');

    await expectToSee('Challenge saved');
    expect((await ok(admin.get('/v1/challenges'))).challenges).toMatchObject([
      { target: 50_000, place: { name: 'Leeds', latitude: 53.8, longitude: -1.55, radiusKm: 25 } },
    ]);
  });
});

test('an admin strikes a big day from the queue', async () => {
  const challenge = await openChallenge(server);
  const member = await challenge.walker(61_000);
  await phone.openAs(challenge.admin, '/admin/cases');

  await tap(/Day over 50,000 steps/);
  await tap('Strike Mar 6');
  await fill('Reason', 'A shaken phone');
  await tap('Strike the day');

  await expectToSee('Struck');
  expect(await member.total()).toBe(0);
});
