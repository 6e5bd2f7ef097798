import { sensorReading } from '@/test/support/devices';
import { deviceSteps, glucose, meal, walk } from '@/test/support/entries';
import { mark, medication } from '@/test/support/medicines';
import { setUpServer } from '@/test/support/server';
import { memberWith, sensorTrace } from '@/test/support/trends';

const server = setUpServer();
const at = (time) => `2027-03-09T${time}:00.000Z`;

async function dayOf(entries, fields) {
  return (await memberWith(server, entries, fields)).trend('day', { day: '2027-03-09' });
}

test('a day lists what has a time of its own, oldest first', async () => {
  const { entries } = await dayOf([
    ...sensorTrace({ from: at('00:00'), hours: 24 }),
    deviceSteps('2027-03-09', 8000),
    walk(3000, { takenAt: at('17:00') }),
    meal('Rice', 50, { takenAt: at('12:00') }),
    mark(medication(), at('08:00')),
    glucose(99, { takenAt: at('07:00') }),
  ]);

  expect(entries.map((entry) => entry.type)).toEqual(['glucose', 'medicine', 'meal', 'activity']);
});

test("a 1-minute sensor's day is thinned, keeping a single low and a single peak", async () => {
  const mgdlAt = (index) => ({ 601: 45, 603: 390 })[index] ?? 120;

  const { curve } = await dayOf(
    sensorTrace({ from: at('00:00'), hours: 24, everyMinutes: 1, mgdlAt }),
  );

  expect(curve).toHaveLength(289);
  expect(curve.map(({ value }) => value.mgdl).filter((mgdl) => mgdl !== 120)).toEqual([45, 390]);
});

test("a meter's readings are finger-sticks, not a curve", async () => {
  expect(await dayOf([sensorReading(99, at('07:00'))])).toMatchObject({
    curve: [],
    entries: [{ value: { mgdl: 99 } }],
  });
});

test("the day is the member's own", async () => {
  const { entries } = await dayOf(
    [
      glucose(100, { takenAt: '2027-03-08T23:30:00-08:00' }),
      glucose(200, { takenAt: '2027-03-09T23:30:00-08:00' }),
    ],
    { timezone: 'America/Los_Angeles' },
  );

  expect(entries).toMatchObject([{ value: { mgdl: 200 } }]);
});
