import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { z } from 'zod';
import { instantsOfWallTime, offsetAt } from '@/core/zones';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Moment = Date | string | number;

/** `from` is included and `to` is not. */
export interface Period {
  from: string;
  to: string;
}

export function toInstant(moment: Moment): string {
  return new Date(moment).toISOString();
}

const ALREADY_UTC = /\.\d{3}Z$/;
const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;

/** Any offset is accepted and rewritten in UTC, so that instants compare as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Give the time as in 2027-01-31T08:30:00Z.' })
  .overwrite((text) => (ALREADY_UTC.test(text) ? text : (new Date(text).toJSON() ?? text)))
  .regex(SUPPORTED_YEAR, 'That year is out of range.');

export const daySchema = z.iso
  .date('Give the date as in 2027-01-31.')
  .regex(SUPPORTED_YEAR, 'That year is out of range.');

export const clockTimeSchema = z.iso.time({ precision: -1, error: 'Give the time as in 08:30.' });

function isZoneName(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    // PostgreSQL reads a bare offset such as +02:00 with the opposite sign.
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

export const zoneSchema = z
  .string()
  .max(64)
  .refine(isZoneName, 'Name a time zone, such as Europe/London.');

export function msBetween(earlier: Moment, later: Moment): number {
  return new Date(later).getTime() - new Date(earlier).getTime();
}

export function shiftInstant(moment: Moment, ms: number): string {
  return toInstant(new Date(moment).getTime() + ms);
}

/** What clocks in `zone` show at a moment, written as if in UTC. */
function wallTime(moment: Moment, zone: string): number {
  const time = new Date(moment).getTime();
  return time + offsetAt(time, zone);
}

/** The pattern is date-fns's, without its tokens for zones and offsets. */
export function formatInZone(moment: Moment, zone: string, pattern: string): string {
  return format(new UTCDateMini(wallTime(moment, zone)), pattern);
}

export function localDay(moment: Moment, zone: string): string {
  return toInstant(wallTime(moment, zone)).slice(0, 10);
}

export function localClockTime(moment: Moment, zone: string): string {
  return toInstant(wallTime(moment, zone)).slice(11, 16);
}

/** The first instant at which clocks in `zone` show `clockTime` on `day`. */
export function atLocalTime(day: string, clockTime: string, zone: string): string {
  return toInstant(instantsOfWallTime(Date.parse(`${day}T${clockTime}Z`), zone)[0]);
}

export function shiftDay(day: string, days: number): string {
  return shiftInstant(day, days * DAY_MS).slice(0, 10);
}

export function daysBetween(first: string, last: string): number {
  return msBetween(first, last) / DAY_MS;
}

export function eachDay(first: string, last: string): string[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => shiftDay(first, index));
}

/** From the start of `first` to the end of `last`, in the zone's own days. */
export function periodOfDays(first: string, last: string, zone: string): Period {
  return {
    from: atLocalTime(first, '00:00', zone),
    to: atLocalTime(shiftDay(last, 1), '00:00', zone),
  };
}

export function daysOfPeriod({ from, to }: Period, zone: string): string[] {
  return eachDay(localDay(from, zone), localDay(shiftInstant(to, -1), zone));
}
