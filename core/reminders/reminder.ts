import type { Entry } from '@/core/entries/entry';
import { dosesBetween, type MedicineLog } from '@/core/medicines/doses';
import {
  atLocalTime,
  eachDay,
  HOUR_MS,
  localDay,
  msBetween,
  shiftDay,
  toInstant,
} from '@/core/time';

/** iOS keeps 64 pending notifications, and drops the rest. */
const MAX_PENDING = 60;

export interface Reminder {
  at: string;
  /** Shows on the lock screen, so it names no medicine, reading or condition. */
  text: string;
}

const DOSE_TEXT = 'A dose is due. Mark it on Today.';
const LOGGING_TEXT = 'Time to log. It takes two taps.';

export function reminderKey({ at, text }: Reminder): string {
  return `${at} ${text}`;
}

/** The last day that can have one of the soonest reminders, given those that come every day. */
function horizon(today: string, dailyTimes: string[]): string {
  const perDay = Math.max(new Set(dailyTimes).size, 1);
  return shiftDay(today, Math.ceil(MAX_PENDING / perDay) + 1);
}

export function doseReminders(log: MedicineLog, today: string): Reminder[] {
  const dailyTimes = log.medications
    .filter(({ active, frequency }) => active && frequency === 'daily')
    .flatMap((medication) => medication.schedule);
  return dosesBetween(today, horizon(today, dailyTimes), log)
    .filter((dose) => !dose.mark)
    .map(({ at }) => ({ at, text: DOSE_TEXT }));
}

export function loggingReminders(times: string[], today: string, zone: string): Reminder[] {
  return eachDay(today, horizon(today, times)).flatMap((day) =>
    times.map((time) => ({ at: atLocalTime(day, time, zone), text: LOGGING_TEXT })),
  );
}

/** What to schedule. Medicines that are due together share one reminder. */
export function soonestReminders(reminders: Reminder[], now: Date): Reminder[] {
  const coming = reminders.filter(({ at }) => at > toInstant(now));
  const distinct = new Map(coming.map((reminder) => [reminderKey(reminder), reminder]));
  return [...distinct.values()].sort((a, b) => msBetween(b.at, a.at)).slice(0, MAX_PENDING);
}

const SHOWN_FOR_MS = 2 * HOUR_MS;

/** A logging time that has just passed, with nothing logged by hand around it. */
export function unansweredLoggingTime(
  times: string[],
  entries: Entry[],
  now: Date,
  zone: string,
): string | undefined {
  const logged = entries.filter(({ source, type }) => source !== 'device' && type !== 'medicine');
  return times.findLast((time) => {
    const at = atLocalTime(localDay(now, zone), time, zone);
    const age = msBetween(at, now);
    return (
      age >= 0 &&
      age < SHOWN_FOR_MS &&
      logged.every(({ takenAt }) => msBetween(takenAt, at) > HOUR_MS)
    );
  });
}
