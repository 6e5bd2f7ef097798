import { IN_RANGE_UP_TO_MGDL, LOW_BELOW_MGDL, VERY_HIGH_ABOVE_MGDL } from '@/core/glucose/ranges';
import { glucoseNumber, type GlucoseUnit } from '@/core/glucose/units';
import { roundTo } from '@/core/numbers';
import { atLocalTime, daysOfPeriod, periodOfDays, type Period } from '@/core/time';
import { WEEK_DAYS } from '@/core/trends/indicators';
import { formatDay } from '@/core/wording';

interface Tick {
  value: number;
  label: string;
}

export interface Axis {
  min: number;
  max: number;
  ticks: Tick[];
}

const DATE_LABELS = 4;
const MONTHS_LABELLED_ABOVE_DAYS = 120;
const HOUR_LABELS = { '00': '12 AM', '06': '6 AM', '12': '12 PM', '18': '6 PM' };

/** Each is from the middle of an equal part, so no label hangs over an end of the axis. */
function spreadOut(days: string[]): string[] {
  if (days.length <= WEEK_DAYS) return days;
  const step = Math.floor(days.length / DATE_LABELS);
  return days.filter((_, index) => index % step === Math.floor(step / 2)).slice(0, DATE_LABELS);
}

function timeAxis({ from, to }: Period, ticks: Tick[]): Axis {
  return { min: Date.parse(from), max: Date.parse(to), ticks };
}

function datePattern(dayCount: number): string {
  if (dayCount <= WEEK_DAYS) return 'EEE';
  return dayCount > MONTHS_LABELLED_ABOVE_DAYS ? 'MMM' : 'MMM d';
}

export function periodAxis(period: Period, zone: string): Axis {
  const days = daysOfPeriod(period, zone);
  const ticks = spreadOut(days).map((day) => ({
    value: Date.parse(atLocalTime(day, '12:00', zone)),
    label: formatDay(day, datePattern(days.length)),
  }));
  return timeAxis(period, ticks);
}

/** Columns one unit wide, each for the `daysEach` days that begin with its own. */
export function columnAxis(days: string[], daysEach: number): Axis {
  const ticks = spreadOut(days).map((day) => ({
    value: days.indexOf(day) + 0.5,
    label: formatDay(day, datePattern(days.length * daysEach)),
  }));
  return { min: 0, max: days.length, ticks };
}

export function dayAxis(day: string, zone: string): Axis {
  const ticks = Object.entries(HOUR_LABELS).map(([hour, label]) => ({
    value: Date.parse(atLocalTime(day, `${hour}:00`, zone)),
    label,
  }));
  return timeAxis(periodOfDays(day, day, zone), ticks);
}

export const MINUTE_OF_DAY_AXIS: Axis = {
  min: 0,
  max: 24 * 60,
  ticks: Object.entries(HOUR_LABELS).map(([hour, label]) => ({ value: Number(hour) * 60, label })),
};

const GLUCOSE_TICKS = [LOW_BELOW_MGDL, IN_RANGE_UP_TO_MGDL, VERY_HIGH_ABOVE_MGDL, 360, 450, 540];
const GLUCOSE_FLOOR_MGDL = 50;
const GLUCOSE_MARGIN_MGDL = 10;

/** In mg/dL whatever the labels' unit. It always spans the ranges, so that charts compare. */
export function glucoseAxis(levels: number[], unit: GlucoseUnit): Axis {
  const max = Math.max(...levels, VERY_HIGH_ABOVE_MGDL) + GLUCOSE_MARGIN_MGDL;
  return {
    min: Math.min(...levels, GLUCOSE_FLOOR_MGDL) - GLUCOSE_MARGIN_MGDL,
    max,
    ticks: GLUCOSE_TICKS.filter((value) => value <= max).map((value) => ({
      value,
      label: glucoseNumber(value, unit),
    })),
  };
}

const ROUND_STEPS = [1, 10, 100, 1000, 10_000, 100_000].flatMap((power) => [
  power,
  2 * power,
  5 * power,
]);
const MAX_STEPS = 4;

/** Runs between round numbers that enclose the values. */
export function numberAxis(values: number[]): Axis {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const step = ROUND_STEPS.find((size) => size * MAX_STEPS >= most - least) ?? most;
  const first = Math.floor(least / step);
  const last = Math.max(Math.ceil(most / step), first + 1);
  const ticks = Array.from({ length: last - first + 1 }, (_, index) => {
    const value = (first + index) * step;
    return { value, label: value < 1000 ? String(value) : `${roundTo(value / 1000, 1)}k` };
  });
  return { min: first * step, max: last * step, ticks };
}
