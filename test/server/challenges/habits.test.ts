import { clock } from '@/test/support/clock';
import { openChallenge } from '@/test/support/community';
import { deviceSteps } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();

const habitKeeper = async (fields) =>
  (await openChallenge(server, { kind: 'habit', target: 5 })).entrant(fields);

test('a check-in tapped twice is counted once', async () => {
  const member = await habitKeeper();

  await Promise.all([member.checkIn(), member.checkIn()]);

  expect(await member.total()).toBe(1);
});

test('a new check-in is possible from the member’s own midnight', async () => {
  const member = await habitKeeper({ timezone: 'Asia/Tokyo' });
  await member.checkIn();
  clock.set('2027-03-11T00:00:00+09:00');

  await member.checkIn();

  expect(await member.total()).toBe(2);
});

test('undo takes back today’s check-in only', async () => {
  const member = await habitKeeper();
  await member.checkIn();
  clock.set('2027-03-11T09:00:00Z');
  await member.checkIn();

  await member.checkIn(false);
  await member.checkIn(false);

  expect(await member.total()).toBe(1);
});

test('there is no check-in after the last day', async () => {
  const member = await habitKeeper();
  clock.set('2027-03-13T00:10:00Z');

  expect((await member.checkIn()).data.code).toBe('not_running');
});

test('steps add nothing to a habit', async () => {
  const member = await habitKeeper();

  await member.log(deviceSteps('2027-03-10', 8000));

  expect(await member.total()).toBe(0);
});

test('a steps challenge takes no check-ins', async () => {
  const member = await (await openChallenge(server)).entrant();

  expect((await member.checkIn()).data.code).toBe('not_a_habit');
});
