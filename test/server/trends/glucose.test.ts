import { periodOfDays } from '@/core/time';
import { NOW } from '@/test/support/clock';
import { glucose } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';
import { daysAgo, lastDays, memberWith, sensorTrace } from '@/test/support/trends';

const server = setUpServer();

async function trendOf(entries, period = lastDays(7), fields = {}) {
  return (await memberWith(server, entries, fields)).trend('glucose', period);
}

const yesterday = (mgdl, fields) => glucose(mgdl, { takenAt: daysAgo(1), ...fields });

test('without a reading every figure is null', async () => {
  expect(await trendOf([])).toMatchObject({
    count: 0,
    meanMgdl: null,
    inRangePercent: null,
    cvPercent: null,
    gmiPercent: null,
  });
});

test('one reading has a mean but no CV', async () => {
  expect(await trendOf([yesterday(55)])).toMatchObject({
    count: 1,
    meanMgdl: 55,
    inRangePercent: 0,
    cvPercent: null,
  });
});

test('CV comes from the sample standard deviation', async () => {
  const { cvPercent } = await trendOf([yesterday(90), yesterday(100), yesterday(110)]);

  expect(cvPercent).toBe(10);
});

test('each range includes its own limits', async () => {
  const { rangeCounts } = await trendOf(
    [53, 54, 69, 70, 180, 181, 250, 251].map((mgdl) => yesterday(mgdl)),
  );

  expect(rangeCounts).toEqual({ veryLow: 1, low: 2, inRange: 2, high: 2, veryHigh: 1 });
});

test('a period includes its start and not its end', async () => {
  const trend = await trendOf([
    glucose(100, { takenAt: daysAgo(7) }),
    glucose(200, { takenAt: NOW }),
  ]);

  expect(trend).toMatchObject({ count: 1, meanMgdl: 100, slices: [{ highest: 100 }] });
});

test('finger-sticks are averaged by context', async () => {
  const { byContext } = await trendOf([
    yesterday(190, { context: 'post-meal' }),
    yesterday(100, { context: 'fasting' }),
    yesterday(111, { context: 'fasting' }),
  ]);

  expect(byContext).toEqual([
    { context: 'fasting', count: 2, meanMgdl: 105.5 },
    { context: 'post-meal', count: 1, meanMgdl: 190 },
  ]);
});

test('thinning a year keeps a single low and a single peak', async () => {
  const mgdlAt = (index) => ({ 20: 45, 21: 390 })[index] ?? 120;

  const { slices } = await trendOf(
    sensorTrace({ from: daysAgo(3), hours: 10, mgdlAt }),
    lastDays(366),
  );

  expect(slices).toMatchObject([{ lowest: 45, highest: 390 }]);
});

test.each([
  ['Pacific/Auckland', '+13:00'],
  ['America/Los_Angeles', '-08:00'],
])('a reading at 23:30 in %s is on that local day', async (timezone, offset) => {
  const readings = [
    glucose(100, { takenAt: `2027-02-01T23:30:00${offset}` }),
    glucose(200, { takenAt: `2027-02-02T00:30:00${offset}` }),
  ];

  const { slices } = await trendOf(readings, periodOfDays('2027-02-01', '2027-03-02', timezone), {
    timezone,
  });

  expect(slices).toMatchObject([
    { place: 1, mean: 100 },
    { place: 2, mean: 200 },
  ]);
});

test('readings from 1961 have a trend', async () => {
  const period = { from: '1961-04-12T06:07:00.000Z', to: '1961-04-13T06:07:00.000Z' };

  const trend = await trendOf(sensorTrace({ from: period.from, hours: 24 }), period);

  expect(trend).toMatchObject({ count: 96, sensor: { wearPercent: 100 } });
});

test('a period of 367 days is refused', async () => {
  expect((await trendOf([], lastDays(367))).message).toMatch('at most 366 days');
});
