import type { SleepValue } from '@/core/entries/values';
import type { Facts } from '@/core/phrases/tokens';
import {
  atLocalTime,
  clockTimeSchema,
  localClockTime,
  localDay,
  MINUTE_MS,
  shiftDay,
  shiftInstant,
} from '@/core/time';

const NOON = '12:00';
const NAMED_TIMES: Record<string, string> = { noon: NOON, midday: NOON, midnight: '00:00' };
const ONLY_24_HOUR = /^(0\d?|1[3-9]|2\d):\d\d$/;

/** Undefined for "6:30", which could be either half of the day, unless `is24Hour` settles it. */
function readClock(typed: string, is24Hour = ONLY_24_HOUR.test(typed)): string | undefined {
  const [, digits, minutes = '00', half] = /^(\d+)(?:[:.](\d+))? ?([ap])?/.exec(typed) ?? [];
  if (!digits) return NAMED_TIMES[typed];
  let hour = Number(digits);
  if (half ? hour > 12 : !is24Hour) return undefined;
  if (half) hour = (hour % 12) + (half === 'p' ? 12 : 0);
  return clockTimeSchema.safeParse(`${String(hour).padStart(2, '0')}:${minutes}`).data;
}

/** The day on which clocks last showed this time. */
function lastDayAt(clockTime: string, now: Date, zone: string): string {
  return shiftDay(localDay(now, zone), clockTime <= localClockTime(now, zone) ? 0 : -1);
}

export function readMoment(
  { day, clock, minutesAgo = 0 }: Facts,
  now: Date,
  zone: string,
): string | undefined {
  if (!day && !clock) return shiftInstant(now, -minutesAgo * MINUTE_MS);
  if (minutesAgo > 0) return undefined;
  const time = clock ? readClock(clock) : localClockTime(now, zone);
  if (!time) return undefined;
  const on = (daysAgo: number): string =>
    atLocalTime(shiftDay(localDay(now, zone), -daysAgo), time, zone);
  switch (day) {
    case undefined:
      return atLocalTime(lastDayAt(time, now, zone), time, zone);
    case 'today':
      return on(0);
    case 'yesterday':
      return on(1);
    case 'thisMorning':
      return time < NOON ? on(0) : undefined;
    case 'lastNight':
      return clock && on(time < NOON ? 0 : 1);
  }
}

/** The last such night. "Yesterday" is not understood: it could name either end of it. */
export function readNight({ day, span }: Facts, now: Date, zone: string): SleepValue | undefined {
  if (!span || day === 'yesterday') return undefined;
  // "23:00-6:30" is plain. In "11:00-06:30" the start is still in doubt.
  const is24Hour = ONLY_24_HOUR.test(span[0]) || undefined;
  const [start, end] = span.map((typed) => readClock(typed, is24Hour));
  if (!start || !end) return undefined;
  const wakingDay = lastDayAt(end, now, zone);
  return {
    start: atLocalTime(shiftDay(wakingDay, start < end ? 0 : -1), start, zone),
    end: atLocalTime(wakingDay, end, zone),
  };
}
