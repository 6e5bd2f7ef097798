import { entriesOfType, type Entry, type EntryOf } from '@/core/entries/entry';
import { HOUR_MS, localDay, msBetween } from '@/core/time';

interface DaySteps {
  device: number;
  byHand: number;
}

const DAY_TOTAL_ID = /^steps:(\d{4}-\d{2}-\d{2})$/;

/** A day begins in the first time zone this long before it does in UTC. */
const FIRST_ZONE_LEAD_MS = 14 * HOUR_MS;

/** The day that a device's daily total is for. Naming a day that is still to come does not fill it. */
function dayOfTotal(entry: EntryOf<'activity'>): string | undefined {
  const day = entry.source === 'device' && entry.deviceRecordId?.match(DAY_TOTAL_ID)?.[1];
  return day && msBetween(entry.takenAt, day) <= FIRST_ZONE_LEAD_MS ? day : undefined;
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
