import { glucose } from '@/test/support/entries';
import { addMedication } from '@/test/support/medicines';
import { setUpServer } from '@/test/support/server';
import { daysAgo, lastDays, memberWith, sensorTrace } from '@/test/support/trends';

const server = setUpServer();

test('an hour of low readings is one low', async () => {
  const mgdlAt = (index) => [65, 52, 60, 68][index];
  const member = await memberWith(
    server,
    sensorTrace({ from: '2027-03-09T03:00:00Z', hours: 1, mgdlAt }),
  );

  expect((await member.trend('report', lastDays(14))).lows).toMatchObject({
    count: 1,
    veryLowCount: 1,
    nightCount: 1,
    lowest: [{ worst: { mgdl: 52 } }],
  });
});

test('of many lows, all are counted and the lowest are listed', async () => {
  const levels = [50, 69, 60, 61, 62, 68, 63, 64, 65, 66];
  const member = await memberWith(
    server,
    levels.map((mgdl, index) => glucose(mgdl, { takenAt: daysAgo(12 - index) })),
  );

  const { lows } = await member.trend('report', lastDays(14));

  expect(lows.count).toBe(10);
  expect(lows.lowest.map(({ worst }) => worst.mgdl)).toEqual([50, 60, 61, 62, 63, 64]);
});

test('a paused medicine is not among the current ones', async () => {
  const member = await memberWith(server, []);
  await addMedication(member, { name: 'Metformin' });
  await addMedication(member, { name: 'Gliclazide', active: false });

  expect((await member.trend('report', lastDays(14))).medications).toMatchObject([
    { name: 'Metformin' },
  ]);
});
