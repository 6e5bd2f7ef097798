import { periodOfDays } from '@/core/time';
import { deviceSteps, meal, sleep, vital, walk, weight } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';
import { daysAgo, memberWith, minutesAfter } from '@/test/support/trends';

const server = setUpServer();

async function indicatorsOf(entries, timezone = 'UTC') {
  const member = await memberWith(server, entries, { timezone });
  return member.trend('indicators', periodOfDays('2027-02-09', '2027-03-10', timezone));
}

test('a day without data is left out', async () => {
  const { carbsG } = await indicatorsOf([
    meal('Rice', 50, { takenAt: daysAgo(3) }),
    meal('Soup', 20, { takenAt: daysAgo(3) }),
    meal('Eggs', 0, { takenAt: daysAgo(1) }),
  ]);

  expect(carbsG).toEqual([
    { day: '2027-03-07', value: 70 },
    { day: '2027-03-09', value: 0 },
  ]);
});

test.each([
  ['Pacific/Auckland', '2027-03-05T00:30:00+13:00'],
  ['Pacific/Auckland', '2027-03-05T23:30:00+13:00'],
  ['America/Los_Angeles', '2027-03-05T23:30:00-08:00'],
])('in %s, what is logged at %s is on that local day', async (timezone, takenAt) => {
  const onThatDay = [{ day: '2027-03-05' }];

  expect(
    await indicatorsOf([walk(900, { takenAt }), meal('Toast', 15, { takenAt })], timezone),
  ).toMatchObject({
    steps: onThatDay,
    activeMinutes: onThatDay,
    carbsG: onThatDay,
  });
});

test('sleep is on the day of waking', async () => {
  const { sleepMinutes } = await indicatorsOf([
    sleep('2027-02-08T23:00:00Z', '2027-02-09T07:00:00Z'),
  ]);

  expect(sleepMinutes).toEqual([{ day: '2027-02-09', value: 480 }]);
});

test("a device's step total is no active time", async () => {
  expect(await indicatorsOf([deviceSteps('2027-03-09', 8000)])).toMatchObject({
    steps: [{ value: 8000 }],
    activeMinutes: [],
  });
});

test('a workout logged by hand and by a device counts once', async () => {
  const { activeMinutes } = await indicatorsOf([
    walk(0, { minutes: 30 }),
    walk(0, { minutes: 32, source: 'device', deviceRecordId: 'workout' }),
  ]);

  expect(activeMinutes).toMatchObject([{ value: 32 }]);
});

test("weeks of activity end on the period's last day", async () => {
  const { activeMinutesByWeek } = await indicatorsOf(
    [7, 6, 0].map((days) => walk(0, { takenAt: daysAgo(days) })),
  );

  expect(activeMinutesByWeek).toEqual([
    { day: '2027-02-25', value: 30 },
    { day: '2027-03-04', value: 60 },
  ]);
});

test('the first week of activity is whole, though it starts before the period', async () => {
  const { activeMinutesByWeek } = await indicatorsOf(
    [35, 34].map((days) => walk(0, { takenAt: daysAgo(days) })),
  );

  expect(activeMinutesByWeek).toEqual([{ day: '2027-02-04', value: 30 }]);
});

test('blood pressure has a mean for each of its numbers', async () => {
  const { vitals } = await indicatorsOf([
    vital('bp', [120, 80]),
    vital('bp', [140, 90]),
    weight(82),
  ]);

  expect(vitals.bp).toMatchObject({ count: 2, means: [130, 85] });
});

test('HbA1c reaches back a year, and weight only to the start of the period', async () => {
  const takenAt = daysAgo(200);

  const { vitals } = await indicatorsOf([
    vital('hba1c', [7.2], { takenAt }),
    weight(82, { takenAt }),
  ]);

  expect(vitals).toMatchObject({ hba1c: { count: 1 }, weight: { count: 0 } });
});

test('thinning a vital keeps its first, lowest, highest and last', async () => {
  const pulses = Array.from({ length: 1000 }, (_, index) =>
    vital('heartRate', [{ 0: 61, 404: 38, 405: 190, 999: 62 }[index] ?? 70], {
      takenAt: minutesAfter(daysAgo(2), index),
    }),
  );

  const { points } = (await indicatorsOf(pulses)).vitals.heartRate;

  expect(points.length).toBeLessThan(250);
  expect(points.flatMap(({ numbers }) => numbers).filter((bpm) => bpm !== 70)).toEqual([
    61, 38, 190, 62,
  ]);
});
