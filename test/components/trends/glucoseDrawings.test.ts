import { dayDrawing, periodDrawing } from '@/components/trends/charts/glucoseDrawings';
import { buildTheme } from '@/constants/theme';
import { HOUR_MS } from '@/core/time';
import { daysAgo, lastDays } from '@/test/support/trends';

const theme = buildTheme('light', 'green');
const person = { timezone: 'America/Los_Angeles', glucoseUnit: 'mg/dL' };
const stretchSizes = ({ traces }) => traces[0].stretches.map((stretch) => stretch.length);

function drawDay(times, mgdl = 120) {
  const curve = times.map((time) => ({ takenAt: `2027-03-14T${time}:00Z`, value: { mgdl } }));
  return dayDrawing({ day: '2027-03-14', curve, entries: [] }, person, theme);
}

test("a gap in a sensor's day is a gap in its line", () => {
  expect(stretchSizes(drawDay(['12:00', '12:15', '12:31', '13:01', '13:16']))).toEqual([3, 2]);
});

test("a day without readings is a gap in a period's line", () => {
  const slices = [1, 2, 4].map((place) => ({
    place,
    at: daysAgo(30 - place),
    lowest: 99,
    mean: 99,
    highest: 99,
  }));

  const drawing = periodDrawing(
    { slices, sliceHours: 24, sensor: null },
    lastDays(30),
    person,
    theme,
  );

  expect(stretchSizes(drawing)).toEqual([2, 1]);
});

test('the day on which clocks go forward is 23 hours wide', () => {
  const { min, max } = drawDay([]).xAxis;

  expect(max - min).toBe(23 * HOUR_MS);
});

test.each([20, 600])('a reading of %i is inside the chart', (mgdl) => {
  const { min, max } = drawDay(['12:00'], mgdl).yAxis;

  expect(min).toBeLessThan(mgdl);
  expect(max).toBeGreaterThan(mgdl);
});
