import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';
import { rangeOf } from '@/core/glucose/ranges';
import { sum } from '@/core/numbers';
import { HOUR_MS, localClockTime, localDay } from '@/core/time';
import { groupedBy } from '@/core/trends/series';
import { glucose } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';
import { memberWith, minutesAfter, sensorTrace } from '@/test/support/trends';

const server = setUpServer();
const RUNS = { numRuns: 30 };
const DAY_MINUTES = 1440;

// Clocks change in the days after each of these starts, and Kathmandu's are 45 minutes off the hour.
const place = constantFrom(
  { timezone: 'America/Los_Angeles', start: '2026-10-27T00:00:00Z' },
  { timezone: 'Pacific/Auckland', start: '2026-09-22T00:00:00Z' },
  { timezone: 'America/Santiago', start: '2026-09-01T00:00:00Z' },
  { timezone: 'Asia/Kathmandu', start: '2026-06-01T00:00:00Z' },
);

function histories(minuteOfDay) {
  const reading = record({
    day: integer({ min: 0, max: 11 }),
    minute: minuteOfDay,
    mgdl: integer({ min: 20, max: 600 }),
  });
  return record({
    place,
    lateBy: integer({ min: 0, max: DAY_MINUTES }),
    readings: array(reading, { minLength: 20, maxLength: 150, size: 'max' }),
  });
}
const allDay = histories(integer({ min: 0, max: DAY_MINUTES - 1 }));
const crowded = histories(integer({ min: 420, max: 540 }));

/** The route's reply for ten days of a history, and the readings that fall inside them. */
async function ask(route, { place: { timezone, start }, lateBy, readings }) {
  const timed = readings.map(({ day, minute, mgdl }) => ({
    mgdl,
    takenAt: minutesAfter(start, day * DAY_MINUTES + minute),
  }));
  const member = await memberWith(
    server,
    timed.map(({ mgdl, takenAt }) => glucose(mgdl, { takenAt })),
    { timezone },
  );
  const from = minutesAfter(start, lateBy);
  const to = minutesAfter(from, 10 * DAY_MINUTES);
  const inside = timed
    .filter(({ takenAt }) => takenAt >= from && takenAt < to)
    .sort((a, b) => a.takenAt.localeCompare(b.takenAt));
  return { reply: await member.trend(route, { from, to }), inside, timezone };
}

const levelsOf = (readings) => readings.map(({ mgdl }) => mgdl).sort((a, b) => a - b);
const nearly = (value) => expect.closeTo(value, 8);

function percentile(sorted, share) {
  const rank = share * (sorted.length - 1);
  const [below, above] = [sorted[Math.floor(rank)], sorted[Math.ceil(rank)]];
  return below + (above - below) * (rank % 1);
}

test('the figures equal a plain calculation', () =>
  assert(
    asyncProperty(allDay, async (history) => {
      const { reply, inside } = await ask('glucose', history);

      const levels = levelsOf(inside);
      const mean = sum(levels) / levels.length;
      const deviation = Math.sqrt(
        sum(levels.map((mgdl) => (mgdl - mean) ** 2)) / (levels.length - 1),
      );
      const rangeCounts = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };
      for (const mgdl of levels) rangeCounts[rangeOf(mgdl)]++;
      expect(reply).toMatchObject({
        count: levels.length,
        meanMgdl: nearly(mean),
        cvPercent: nearly((100 * deviation) / mean),
        inRangePercent: nearly((100 * rangeCounts.inRange) / levels.length),
        rangeCounts,
      });
    }),
    RUNS,
  ));

test("the curve holds each local day's lowest and highest reading", () =>
  assert(
    asyncProperty(allDay, async (history) => {
      const { reply, inside, timezone } = await ask('glucose', history);

      const days = groupedBy(inside, ({ takenAt }) => localDay(takenAt, timezone)).map(([, day]) =>
        levelsOf(day),
      );
      expect(reply.slices).toMatchObject(
        days.map((levels) => ({ lowest: levels[0], highest: levels.at(-1) })),
      );
    }),
    RUNS,
  ));

test('the typical day equals a plain calculation', () =>
  assert(
    asyncProperty(crowded, async (history) => {
      const { reply, inside, timezone } = await ask('typical-day', history);

      const halfHourOf = ({ takenAt }) => {
        const [hours, minutes] = localClockTime(takenAt, timezone).split(':').map(Number);
        return hours * 60 + (minutes < 30 ? 0 : 30);
      };
      const reachOf = (slot) => Date.parse(slot.at(-1).takenAt) - Date.parse(slot[0].takenAt);
      const expected = groupedBy(inside, halfHourOf)
        .filter(([, slot]) => slot.length >= 5 && reachOf(slot) > 36 * HOUR_MS)
        .sort(([a], [b]) => a - b)
        .map(([minute, slot]) => {
          const at = (share) => nearly(percentile(levelsOf(slot), share));
          return {
            minute,
            p5: at(0.05),
            p25: at(0.25),
            median: at(0.5),
            p75: at(0.75),
            p95: at(0.95),
          };
        });
      expect(reply.slots).toEqual(expected);
    }),
    RUNS,
  ));

test('wear is the share of time that any sensor was on', () => {
  const stint = record({
    offHours: integer({ min: 1, max: 9 }),
    hours: integer({ min: 3, max: 6 }),
    everyMinutes: constantFrom(1, 5, 15),
  });
  return assert(
    asyncProperty(
      place,
      array(stint, { minLength: 1, maxLength: 4 }),
      async ({ start }, stints) => {
        let passedHours = 0;
        const readings = stints.flatMap(({ offHours, hours, everyMinutes }) => {
          const from = minutesAfter(start, (passedHours + offHours) * 60);
          passedHours += offHours + hours;
          return sensorTrace({ from, hours, everyMinutes });
        });
        const member = await memberWith(server, readings);

        const { sensor } = await member.trend('glucose', {
          from: start,
          to: minutesAfter(start, 100 * 60),
        });

        expect(sensor.wearPercent).toBeCloseTo(sum(stints.map(({ hours }) => hours)), 8);
      },
    ),
    RUNS,
  );
});
