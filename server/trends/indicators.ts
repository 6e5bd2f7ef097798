import { sql } from 'kysely';
import type { Person } from '@/core/accounts/user';
import { sleepMinutesByDay } from '@/core/entries/sleep';
import { countedSteps, stepsByDay } from '@/core/entries/steps';
import { localDay, periodOfDays, shiftDay, type Period } from '@/core/time';
import {
  activeMinutesByDay,
  carbsByDay,
  hba1cPeriodOf,
  lastDayOf,
  totalsByWeek,
  vitalSeriesOf,
  weekStartOf,
  type DayFigure,
  type Indicators,
} from '@/core/trends/indicators';
import type { Db } from '@/server/database/connect';
import { entriesInPeriod, entriesOf, newestEntries } from '@/server/entries/read';

export async function vitalsOf(db: Db, id: string, period: Period): Promise<Indicators['vitals']> {
  const vitals = await entriesInPeriod(db, id, ['vital'], period);
  const labResults = await entriesOf(db, id)
    .where('type', '=', 'vital')
    .where('takenAt', '>=', hba1cPeriodOf(period).from)
    .where('takenAt', '<', period.to)
    .where(sql<boolean>`value ->> 'kind' = 'hba1c'`)
    .orderBy('takenAt')
    .execute();
  return {
    weight: vitalSeriesOf(vitals, 'weight'),
    bp: vitalSeriesOf(vitals, 'bp'),
    heartRate: vitalSeriesOf(vitals, 'heartRate'),
    hba1c: vitalSeriesOf(labResults, 'hba1c'),
  };
}

export async function indicators(db: Db, person: Person, period: Period): Promise<Indicators> {
  const { id, timezone } = person;
  const firstDay = localDay(period.from, timezone);
  const lastDay = lastDayOf(period, timezone);
  const firstWeek = weekStartOf(firstDay, lastDay);
  // A night, or a device's total for a day, can be timed just outside the day that it counts for.
  const withMargins = periodOfDays(shiftDay(firstWeek, -1), shiftDay(lastDay, 1), timezone);

  const [vitals, entries, [newest]] = await Promise.all([
    vitalsOf(db, id, period),
    entriesInPeriod(db, id, ['activity', 'sleep', 'meal'], withMargins),
    newestEntries(db, entriesOf(db, id).where('type', '<>', 'medicine'), { limit: 1 }),
  ]);

  const since = (first: string, figures: DayFigure[]): DayFigure[] =>
    figures.filter(({ day }) => day >= first && day <= lastDay);
  const steps = [...stepsByDay(entries, timezone)].map(([day, counts]) => ({
    day,
    value: countedSteps(counts),
  }));
  const sleep = [...sleepMinutesByDay(entries, timezone)].map(([day, value]) => ({ day, value }));
  const active = activeMinutesByDay(entries, timezone);

  return {
    vitals,
    steps: since(firstDay, steps),
    sleepMinutes: since(firstDay, sleep),
    carbsG: since(firstDay, carbsByDay(entries, timezone)),
    activeMinutes: since(firstDay, active),
    activeMinutesByWeek: totalsByWeek(since(firstWeek, active), lastDay),
    lastEntryAt: newest?.takenAt ?? null,
  };
}
