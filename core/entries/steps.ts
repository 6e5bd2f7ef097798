import { entriesOfType, type Entry, type EntryOf } from '@/core/entries/entry';
import { localDay } from '@/core/time';

export interface DaySteps {
  device: number;
  byHand: number;
}

const DAY_TOTAL_ID = /^steps:(\d{4}-\d{2}-\d{2})$/;

/** The day that a device's daily total is for, or undefined for any other activity. */
function dayOfTotal(entry: EntryOf<'activity'>): string | undefined {
  return entry.source === 'device' ? entry.deviceRecordId?.match(DAY_TOTAL_ID)?.[1] : undefined;
}

export function stepDayOf(entry: EntryOf<'activity'>, zone: string): string {
  return dayOfTotal(entry) ?? localDay(entry.takenAt, zone);
}

/** A device's workouts add nothing: their steps are already inside its total for the day. */
export function stepsByDay(entries: Entry[], zone: string): Map<string, DaySteps> {
  const days = new Map<string, DaySteps>();
  for (const entry of entriesOfType(entries, 'activity')) {
    if (entry.value.steps === 0) continue;
    const day = stepDayOf(entry, zone);
    const steps = days.get(day) ?? { device: 0, byHand: 0 };
    if (entry.source === 'device') steps.device = Math.max(steps.device, entry.value.steps);
    else steps.byHand += entry.value.steps;
    days.set(day, steps);
  }
  return days;
}

/** The larger, not the sum: a walk logged by hand was probably counted by the phone too. */
export function countedSteps({ device, byHand }: DaySteps): number {
  return Math.max(device, byHand);
}
