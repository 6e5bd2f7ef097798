import { carbsOf } from '@/core/entries/describe';
import { entriesOfType, newestFirst, type Entry, type EntryOf } from '@/core/entries/entry';
import { sleepMinutesByDay } from '@/core/entries/sleep';
import { countedSteps, stepsByDay } from '@/core/entries/steps';
import { localDay } from '@/core/time';

/** A figure is absent, never zero, when nothing was logged for it. */
export interface DaySummary {
  latestGlucose?: EntryOf<'glucose'>;
  latestWeight?: EntryOf<'vital'>;
  steps?: number;
  sleepMinutes?: number;
  carbsG?: number;
  mealCount: number;
}

export function summariseDay(entries: Entry[], day: string, zone: string): DaySummary {
  const sorted = [...entries].sort(newestFirst);
  const meals = entriesOfType(sorted, 'meal').filter(
    (meal) => localDay(meal.takenAt, zone) === day,
  );
  const steps = stepsByDay(sorted, zone).get(day);
  return {
    latestGlucose: entriesOfType(sorted, 'glucose')[0],
    latestWeight: entriesOfType(sorted, 'vital').find((vital) => vital.value.kind === 'weight'),
    steps: steps && countedSteps(steps),
    sleepMinutes: sleepMinutesByDay(sorted, zone).get(day),
    carbsG: meals.length > 0 ? carbsOf(meals.flatMap((meal) => meal.value.items)) : undefined,
    mealCount: meals.length,
  };
}
