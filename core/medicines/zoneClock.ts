import { atLocalTime, DAY_MS, msBetween, shiftDay, shiftInstant } from '@/core/time';

export interface ZoneClock {
  zone: string;
  at: (day: string, clockTime: string) => string;
}

/** `atLocalTime` for many doses. Looking up a zone is slow, so it is done once a day. */
export function zoneClock(zone: string): ZoneClock {
  const starts = new Map<string, string>();

  function startOf(day: string): string {
    const start = starts.get(day) ?? atLocalTime(day, '00:00', zone);
    starts.set(day, start);
    return start;
  }

  function at(day: string, clockTime: string): string {
    const hasClockChange = msBetween(startOf(day), startOf(shiftDay(day, 1))) !== DAY_MS;
    if (hasClockChange) return atLocalTime(day, clockTime, zone);
    return shiftInstant(startOf(day), msBetween(day, `${day}T${clockTime}Z`));
  }

  return { zone, at };
}
