import { periodOfDays } from '@/core/time';
import { sensorReading } from '@/test/support/devices';
import { setUpServer } from '@/test/support/server';
import { daysAgo, lastDays, memberWith, minutesAfter, sensorTrace } from '@/test/support/trends';

const server = setUpServer();
const GMI_AT_120 = 6.1804;

async function trendOf(readings, period = lastDays(14)) {
  return (await memberWith(server, readings)).trend('glucose', period);
}

const wornFor = (days, fields) => sensorTrace({ from: daysAgo(days), hours: days * 24, ...fields });

test.each([1, 5, 15])('exactly 14 days of a %i-minute sensor give a GMI', async (everyMinutes) => {
  const { gmiPercent, sensor } = await trendOf(wornFor(14, { everyMinutes }));

  expect(gmiPercent).toBeCloseTo(GMI_AT_120, 9);
  expect(sensor.wearPercent).toBe(100);
});

test('13 days give no GMI, though they touch 14 dates', async () => {
  expect((await trendOf(wornFor(13))).gmiPercent).toBeNull();
});

test('14 days inside a longer period give a GMI', async () => {
  expect((await trendOf(wornFor(14), lastDays(90))).gmiPercent).toBeCloseTo(GMI_AT_120);
});

test('17 hours a day are enough wear for a GMI', async () => {
  const readings = wornFor(14).filter((_, index) => index % 96 < 17 * 4);

  expect((await trendOf(readings)).gmiPercent).toBeCloseTo(GMI_AT_120);
});

test('16 hours a day are too little wear for a GMI', async () => {
  const readings = wornFor(14).filter((_, index) => index % 96 < 16 * 4);

  expect((await trendOf(readings)).gmiPercent).toBeNull();
});

test.each([1, 5, 15])(
  'half of each hour is 50%% wear for a %i-minute sensor',
  async (everyMinutes) => {
    const readings = wornFor(1, { everyMinutes }).filter(
      (_, index) => (index * everyMinutes) % 60 < 30,
    );

    expect((await trendOf(readings, lastDays(1))).sensor.wearPercent).toBe(50);
  },
);

test('a second sensor worn at the same time adds no wear', async () => {
  const first = sensorTrace({ from: daysAgo(1), hours: 12, everyMinutes: 5 });
  const second = sensorTrace({ from: minutesAfter(daysAgo(1), 2), hours: 12, mgdlAt: () => 130 });

  const { sensor } = await trendOf([...first, ...second], lastDays(1));

  expect(sensor.wearPercent).toBeCloseTo(50, 0);
});

test('readings that come a minute early or late lose no wear', async () => {
  const readings = wornFor(1).map(({ takenAt }, index) =>
    sensorReading(120, minutesAfter(takenAt, index % 2)),
  );

  expect((await trendOf(readings, lastDays(1))).sensor.wearPercent).toBe(100);
});

test('the rest of today does not count against wear', async () => {
  const today = periodOfDays('2027-03-10', '2027-03-10', 'UTC');

  const { sensor } = await trendOf(sensorTrace({ from: today.from, hours: 12 }), today);

  expect(sensor.wearPercent).toBe(100);
});

test('a sensor is known as one in the first minutes of a period', async () => {
  const { to } = lastDays(1);

  const { sensor } = await trendOf(wornFor(1), { from: minutesAfter(to, -40), to });

  expect(sensor.wearPercent).toBe(100);
});

test('a meter that syncs finger-sticks, rechecks included, is no sensor', async () => {
  const readings = Array.from({ length: 14 }, (_, day) =>
    [0, 15, 30, 300, 600].map((minute) =>
      sensorReading(120, minutesAfter(daysAgo(day + 1), minute)),
    ),
  );

  expect(await trendOf(readings.flat())).toMatchObject({
    count: 70,
    sensor: null,
    gmiPercent: null,
  });
});

test('readings logged by hand are no sensor, however many', async () => {
  const readings = wornFor(1).map((reading) => ({
    ...reading,
    source: 'manual',
    deviceRecordId: null,
  }));

  expect((await trendOf(readings)).sensor).toBeNull();
});
