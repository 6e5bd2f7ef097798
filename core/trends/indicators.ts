import { z } from 'zod';
import { carbsOf } from '@/core/entries/describe';
import { entriesOfType, type Entry } from '@/core/entries/entry';
import { vitalKindSchema, type VitalKind } from '@/core/entries/values';
import { sum } from '@/core/numbers';
import { DAY_MS, daysBetween, localDay, shiftDay, shiftInstant, type Period } from '@/core/time';
import { groupedBy, meanOf } from '@/core/trends/series';

export const WEEK_DAYS = 7;
const THINNED_GROUPS = 100;

const dayFigureSchema = z.object({ day: z.string(), value: z.number() });
export type DayFigure = z.infer<typeof dayFigureSchema>;

const measurementSchema = z.object({ at: z.string(), numbers: z.array(z.number()) });
export type Measurement = z.infer<typeof measurementSchema>;

const vitalSeriesSchema = z.object({
  count: z.number(),
  means: z.array(z.number()),
  points: z.array(measurementSchema),
});
export type VitalSeries = z.infer<typeof vitalSeriesSchema>;

/** A day or week without data is left out: it is not a zero. */
export const indicatorsSchema = z.object({
  vitals: z.record(vitalKindSchema, vitalSeriesSchema),
  steps: z.array(dayFigureSchema),
  sleepMinutes: z.array(dayFigureSchema),
  carbsG: z.array(dayFigureSchema),
  activeMinutes: z.array(dayFigureSchema),
  /** By each week's first day. */
  activeMinutesByWeek: z.array(dayFigureSchema),
  /** The member's newest entry that a chart can show, in any period. */
  lastEntryAt: z.string().nullable(),
});
export type Indicators = z.infer<typeof indicatorsSchema>;

export function lastDayOf({ to }: Period, zone: string): string {
  return localDay(shiftInstant(to, -1), zone);
}

/** HbA1c is measured a few times a year, so it is shown for the year up to a period's end. */
export function hba1cPeriodOf({ to }: Period): Period {
  return { from: shiftInstant(to, -366 * DAY_MS), to };
}

export function hasEntriesInPeriod(indicators: Indicators, { from }: Period): boolean {
  const { vitals, steps, sleepMinutes, carbsG, activeMinutes } = indicators;
  return (
    [steps, sleepMinutes, carbsG, activeMinutes].some((days) => days.length > 0) ||
    Object.values(vitals).some(({ points }) => points.some(({ at }) => at >= from))
  );
}

export function bmiOf(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}

function columnsOf(points: Measurement[]): number[][] {
  const first = points[0]?.numbers ?? [];
  return first.map((_, column) => points.flatMap(({ numbers }) => numbers[column] ?? []));
}

/** Keeps the first and the last, and among neighbours the lowest and highest of each number. */
function thinned(points: Measurement[]): Measurement[] {
  const groupSize = Math.ceil(points.length / THINNED_GROUPS);
  const kept = new Set([points[0], points.at(-1)]);
  for (const [, group] of groupedBy(points, (_, index) => Math.floor(index / groupSize))) {
    for (const column of columnsOf(group)) {
      kept.add(group[column.indexOf(Math.min(...column))]);
      kept.add(group[column.indexOf(Math.max(...column))]);
    }
  }
  return groupSize > 2 ? points.filter((point) => kept.has(point)) : points;
}

export function vitalSeriesOf(entries: Entry[], kind: VitalKind): VitalSeries {
  const points = entriesOfType(entries, 'vital')
    .filter(({ value }) => value.kind === kind)
    .map(({ takenAt, value }) => ({ at: takenAt, numbers: value.numbers }));
  return { count: points.length, means: columnsOf(points).map(meanOf), points: thinned(points) };
}

export function carbsByDay(entries: Entry[], zone: string): DayFigure[] {
  return groupedBy(entriesOfType(entries, 'meal'), (meal) => localDay(meal.takenAt, zone)).map(
    ([day, meals]) => ({ day, value: carbsOf(meals.flatMap((meal) => meal.value.items)) }),
  );
}

/** The larger of the device's minutes and those logged by hand, which probably repeat them. */
export function activeMinutesByDay(entries: Entry[], zone: string): DayFigure[] {
  const workouts = entriesOfType(entries, 'activity').filter(({ value }) => value.minutes > 0);
  return groupedBy(workouts, (workout) => localDay(workout.takenAt, zone)).map(([day, ofDay]) => {
    const totals = groupedBy(ofDay, ({ source }) => source === 'device').map(([, ofSource]) =>
      sum(ofSource.map(({ value }) => value.minutes)),
    );
    return { day, value: Math.max(...totals) };
  });
}

/** Weeks are counted back from the period's last day, so that every one of them is whole. */
export function weekStartOf(day: string, lastDay: string): string {
  const weeksBack = Math.floor(daysBetween(day, lastDay) / WEEK_DAYS) + 1;
  return shiftDay(lastDay, 1 - weeksBack * WEEK_DAYS);
}

export function totalsByWeek(days: DayFigure[], lastDay: string): DayFigure[] {
  return groupedBy(days, ({ day }) => weekStartOf(day, lastDay)).map(([day, ofWeek]) => ({
    day,
    value: sum(ofWeek.map(({ value }) => value)),
  }));
}
