import { LOOKS } from '@/components/entries/looks';
import {
  dayAxis,
  glucoseAxis,
  MINUTE_OF_DAY_AXIS,
  periodAxis,
} from '@/components/trends/charts/axes';
import {
  boxPath,
  DOT_RADIUS,
  dotsPath,
  linePath,
  SMALL_DOT_RADIUS,
  type Drawing,
  type Frame,
  type Point,
  type Shape,
} from '@/components/trends/charts/drawing';
import { opacities, type Theme } from '@/constants/theme';
import type { Person } from '@/core/accounts/user';
import { entriesOfType } from '@/core/entries/entry';
import { IN_RANGE_UP_TO_MGDL, LOW_BELOW_MGDL, rangeOf } from '@/core/glucose/ranges';
import { HOUR_MS, type Period } from '@/core/time';
import type { CurvePoint, DayDetail } from '@/core/trends/day';
import { SLOT_MINUTES, type GlucoseTrend, type Slot } from '@/core/trends/glucose';
import { SENSOR_GAP_MS } from '@/core/trends/sensor';
import { groupedBy, unbroken } from '@/core/trends/series';

export const SPREAD_OPACITY = { outer: 0.16, inner: 0.3 };
const SLICE_FILL = 0.7;
const MAX_BAR_WIDTH = 8;
const LARGE_DOTS_UP_TO = 28;

/** So the line breaks where a whole day has no reading. */
const FINGER_STICKS_JOIN_WITHIN_HOURS = 36;

export function glucoseColor({ tones }: Theme): string {
  return tones[LOOKS.glucose.tone].strong;
}

function rangeBand({ left, right, y }: Frame, { ranges }: Theme): Shape {
  const d = boxPath(left, y(IN_RANGE_UP_TO_MGDL), right, y(LOW_BELOW_MGDL));
  return { d, fill: ranges.inRange, opacity: opacities.band };
}

function dotsByRange(frame: Frame, points: Point[], radius: number, { ranges }: Theme): Shape[] {
  return groupedBy(points, ({ y }) => rangeOf(y)).map(([range, ofRange]) => ({
    d: dotsPath(frame, ofRange, radius),
    fill: ranges[range],
  }));
}

function isOutOfRange({ y }: Point): boolean {
  return rangeOf(y) !== 'inRange';
}

/** A point between two gaps has no line to show it. */
function lonePoints(stretches: Point[][]): Point[] {
  return stretches.filter((stretch) => stretch.length === 1).flat();
}

function sliceBars(frame: Frame, { slices, sliceHours }: GlucoseTrend, theme: Theme): Shape {
  const sliceWidth = frame.x(sliceHours * HOUR_MS) - frame.x(0);
  const reach = Math.min(SLICE_FILL * sliceWidth, MAX_BAR_WIDTH) / 2;
  const bars = slices.map(({ at, lowest, highest }) => {
    const x = frame.x(Date.parse(at));
    return boxPath(x - reach, frame.y(highest), x + reach, frame.y(lowest));
  });
  return { d: bars.join(''), fill: glucoseColor(theme), opacity: SPREAD_OPACITY.inner };
}

/** A line of the slices' means. Their extremes are bars for a sensor, and dots for finger-sticks. */
export function periodDrawing(
  trend: GlucoseTrend,
  period: Period,
  person: Person,
  theme: Theme,
): Drawing {
  const { slices, sliceHours, sensor } = trend;
  const joinsWithinHours = sensor ? sliceHours : FINGER_STICKS_JOIN_WITHIN_HOURS;
  const stretches = unbroken(
    slices,
    (before, after) => (after.place - before.place) * sliceHours <= joinsWithinHours,
  ).map((stretch) => stretch.map(({ at, mean }) => ({ x: Date.parse(at), y: mean })));
  const extremes = slices.flatMap(({ at, lowest, highest }) =>
    [lowest, highest].map((y) => ({ x: Date.parse(at), y })),
  );
  const marked = sensor ? [...extremes.filter(isOutOfRange), ...lonePoints(stretches)] : extremes;
  const radius = sensor || slices.length > LARGE_DOTS_UP_TO ? SMALL_DOT_RADIUS : DOT_RADIUS;

  return {
    xAxis: periodAxis(period, person.timezone),
    yAxis: glucoseAxis(
      extremes.map(({ y }) => y),
      person.glucoseUnit,
    ),
    traces: [{ color: glucoseColor(theme), stretches }],
    areas: (frame) => [
      rangeBand(frame, theme),
      ...(sensor ? [sliceBars(frame, trend, theme)] : []),
    ],
    dots: (frame) => dotsByRange(frame, marked, radius, theme),
  };
}

/** Through the middle of each half hour, and out to both ends of the stretch. */
function percentileLine(stretch: Slot[], percentile: keyof Slot): Point[] {
  return stretch.flatMap((slot, index) => {
    const offsets = [SLOT_MINUTES / 2];
    if (index === 0) offsets.unshift(0);
    if (index === stretch.length - 1) offsets.push(SLOT_MINUTES);
    return offsets.map((offset) => ({ x: slot.minute + offset, y: slot[percentile] }));
  });
}

export function typicalDayDrawing(slots: Slot[], person: Person, theme: Theme): Drawing {
  const color = glucoseColor(theme);
  const stretches = unbroken(
    slots,
    (before, after) => after.minute === before.minute + SLOT_MINUTES,
  );

  function band(frame: Frame, lower: keyof Slot, upper: keyof Slot, opacity: number): Shape {
    const outlines = stretches.map((stretch) => [
      ...percentileLine(stretch, upper),
      ...percentileLine(stretch, lower).reverse(),
    ]);
    return {
      d: outlines.map((outline) => `${linePath(frame, outline)}Z`).join(''),
      fill: color,
      opacity,
    };
  }

  return {
    xAxis: MINUTE_OF_DAY_AXIS,
    yAxis: glucoseAxis(
      slots.flatMap(({ p5, p95 }) => [p5, p95]),
      person.glucoseUnit,
    ),
    traces: [{ color, stretches: stretches.map((stretch) => percentileLine(stretch, 'median')) }],
    areas: (frame) => [
      rangeBand(frame, theme),
      band(frame, 'p5', 'p95', SPREAD_OPACITY.outer),
      band(frame, 'p25', 'p75', SPREAD_OPACITY.inner),
    ],
  };
}

export function pointOf({ takenAt, value }: CurvePoint): Point {
  return { x: Date.parse(takenAt), y: value.mgdl };
}

export function dayDrawing(
  { day, curve, entries }: DayDetail,
  person: Person,
  theme: Theme,
): Drawing {
  const sensed = curve.map(pointOf);
  const fingerSticks = entriesOfType(entries, 'glucose').map(pointOf);
  const stretches = unbroken(sensed, (before, after) => after.x - before.x <= SENSOR_GAP_MS);
  const marked = [...sensed.filter(isOutOfRange), ...lonePoints(stretches)];
  return {
    xAxis: dayAxis(day, person.timezone),
    yAxis: glucoseAxis(
      [...sensed, ...fingerSticks].map(({ y }) => y),
      person.glucoseUnit,
    ),
    traces: [{ color: glucoseColor(theme), stretches }],
    areas: (frame) => [rangeBand(frame, theme)],
    dots: (frame) => [
      ...dotsByRange(frame, marked, SMALL_DOT_RADIUS, theme),
      ...dotsByRange(frame, fingerSticks, DOT_RADIUS, theme),
    ],
  };
}
