import type { Person } from '@/core/accounts/user';
import { entriesOfType } from '@/core/entries/entry';
import { sleepMinutesByDay } from '@/core/entries/sleep';
import { countedSteps, stepsByDay } from '@/core/entries/steps';
import { DAY_MS, daysOfPeriod, type Period, shiftInstant } from '@/core/time';
import type { DayFigure, Indicators } from '@/core/trends/trend';
import type { Db } from '@/server/database/connect';
import { entriesInPeriod } from '@/server/entries/read';

export async function indicators(
  db: Db,
  { id, timezone }: Person,
  period: Period,
): Promise<Indicators> {
  // A night, or a device's total for a day, can be timed just outside the day that it counts for.
  const withMargins = {
    from: shiftInstant(period.from, -DAY_MS),
    to: shiftInstant(period.to, DAY_MS),
  };
  const daily = await entriesInPeriod(db, id, ['activity', 'sleep'], withMargins);
  const vitals = entriesOfType(await entriesInPeriod(db, id, ['vital'], period), 'vital');

  const days = new Set(daysOfPeriod(period, timezone));
  const isInPeriod = ({ day }: DayFigure): boolean => days.has(day);

  return {
    weightKg: vitals
      .filter(({ value }) => value.kind === 'weight')
      .map(({ takenAt, value }) => ({ at: takenAt, value: value.numbers[0] })),
    steps: [...stepsByDay(daily, timezone)]
      .map(([day, steps]) => ({ day, value: countedSteps(steps) }))
      .filter(isInPeriod),
    sleepMinutes: [...sleepMinutesByDay(daily, timezone)]
      .map(([day, value]) => ({ day, value }))
      .filter(isInPeriod),
  };
}
