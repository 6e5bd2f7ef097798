import { entriesOfType, type Entry } from '@/core/entries/entry';
import type { SleepValue } from '@/core/entries/values';
import {
  atLocalTime,
  HOUR_MS,
  localDay,
  MINUTE_MS,
  msBetween,
  shiftDay,
  shiftInstant,
  toInstant,
} from '@/core/time';

/** Waking for less than this, even across midnight, does not start another night. */
const SAME_NIGHT_GAP_MS = 2 * HOUR_MS;

export interface Night {
  start: string;
  end: string;
  minutes: number;
}

/** Joins fragments of sleep into nights. Time that two fragments share counts once. */
export function nightsOf(entries: Entry[]): Night[] {
  const fragments = entriesOfType(entries, 'sleep')
    .map((entry) => entry.value)
    .sort((a, b) => msBetween(b.start, a.start));
  const nights: Night[] = [];
  for (const { start, end } of fragments) {
    const night = nights.at(-1);
    if (!night || msBetween(night.end, start) >= SAME_NIGHT_GAP_MS) {
      nights.push({ start, end, minutes: msBetween(start, end) / MINUTE_MS });
    } else if (end > night.end) {
      night.minutes += msBetween(start > night.end ? start : night.end, end) / MINUTE_MS;
      night.end = end;
    }
  }
  return nights;
}

/** Sleep belongs to the day of waking. */
export function sleepMinutesByDay(entries: Entry[], zone: string): Map<string, number> {
  const days = new Map<string, number>();
  for (const night of nightsOf(entries)) {
    const day = localDay(night.end, zone);
    days.set(day, (days.get(day) ?? 0) + night.minutes);
  }
  return days;
}

/** Before this hour, "last night" still means the night before. */
const SMALL_HOURS_MS = 4 * HOUR_MS;

/** Where the sleep form starts: 23:00 to 07:00, or to now for an early riser. */
export function usualLastNight(now: Date, zone: string): SleepValue {
  const wakingDay = localDay(shiftInstant(now, -SMALL_HOURS_MS), zone);
  const usualEnd = new Date(atLocalTime(wakingDay, '07:00', zone));
  return {
    start: atLocalTime(shiftDay(wakingDay, -1), '23:00', zone),
    end: toInstant(usualEnd < now ? usualEnd : now),
  };
}
