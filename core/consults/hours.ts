import { z } from 'zod';
import { CONSULT_MINUTES } from '@/core/consults/consult';
import {
  atLocalTime,
  clockTimeSchema,
  MINUTE_MS,
  msBetween,
  shiftDay,
  shiftInstant,
} from '@/core/time';

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;
export const MAX_RANGES = 28;

/** `start` is included and `end` is not. */
export interface Span {
  start: string;
  end: string;
}

export function spanFrom(start: string, minutes: number): Span {
  return { start, end: shiftInstant(start, minutes * MINUTE_MS) };
}

export function minutesOf({ start, end }: Span): number {
  return msBetween(start, end) / MINUTE_MS;
}

export function overlap(one: Span, other: Span): boolean {
  return one.start < other.end && other.start < one.end;
}

export function soonestFirst<Item extends { start: string }>(items: Item[]): Item[] {
  // Instants compare as text, which is many times faster than parsing them.
  return [...items].sort((a, b) => Number(a.start > b.start) - Number(a.start < b.start));
}

const rangeSchema = z.object({
  weekday: z.enum(WEEKDAYS, 'Name a day, such as Monday.'),
  from: clockTimeSchema,
  to: clockTimeSchema,
});
export type HoursRange = z.infer<typeof rangeSchema>;

/** A range that ends at 00:00 runs to the end of its day. */
export function spanOn(day: string, { from, to }: HoursRange, zone: string): Span {
  return {
    start: atLocalTime(day, from, zone),
    end: atLocalTime(to === '00:00' ? shiftDay(day, 1) : day, to, zone),
  };
}

function faultOf(range: HoursRange, earlier: HoursRange[]): string | undefined {
  const spanOf = (any: HoursRange): Span => spanOn('2000-01-01', any, 'UTC');
  if (minutesOf(spanOf(range)) < CONSULT_MINUTES) {
    return `End at least ${CONSULT_MINUTES} minutes after the start.`;
  }
  if (
    earlier.some(
      (other) => other.weekday === range.weekday && overlap(spanOf(other), spanOf(range)),
    )
  ) {
    return `These hours overlap others on ${range.weekday}.`;
  }
  return undefined;
}

export const weeklyHoursSchema = z.object({
  hours: z
    .array(rangeSchema)
    .max(MAX_RANGES, `Use at most ${MAX_RANGES} ranges a week.`)
    .superRefine(
      (ranges, context) =>
        ranges.forEach((range, index) => {
          const message = faultOf(range, ranges.slice(0, index));
          if (message) context.addIssue({ code: 'custom', path: [index, 'to'], message });
        }),
      { when: ({ issues }) => issues.length === 0 },
    ),
});
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;
