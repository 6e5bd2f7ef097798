import { z } from 'zod';
import { hasOpened } from '@/core/calls/room';
import { specialtySchema } from '@/core/coaches/coach';
import type { Reminder } from '@/core/reminders/reminder';
import { HOUR_MS, instantSchema, MINUTE_MS, msBetween, shiftInstant, toInstant } from '@/core/time';

export const CONSULT_MINUTES = 30;
export const BOOK_AHEAD_HOURS = 2;
export const FREE_SLOT_HOURS = 12;
export const REMIND_MINUTES = 15;
export const MISSED_AFTER_MINUTES = 10;

/** The query key under which a change to consults, slots, hours or sessions is announced. */
export const CALENDAR = 'calendar';

export const bookingSchema = z.object({
  coachId: z.guid().toLowerCase(),
  start: instantSchema,
  shareLogs: z.boolean().optional().describe("True also turns on sharing logs with one's coaches"),
});
export type Booking = z.infer<typeof bookingSchema>;

export const consultSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  coachId: z.string(),
  coachName: z.string(),
  specialty: specialtySchema,
  start: z.string(),
  end: z.string(),
  minutes: z.number(),
  state: z.enum(['booked', 'live', 'done', 'cancelled', 'missed']),
  roomId: z.string(),
  /** Both have been in the room at once. */
  hasMet: z.boolean(),
  cancelledBy: z.enum(['member', 'coach']).nullable(),
});
export type Consult = z.infer<typeof consultSchema>;

type ConsultFacts = Pick<Consult, 'start' | 'end' | 'hasMet' | 'cancelledBy'>;

export function consultState(
  { start, end, hasMet, cancelledBy }: ConsultFacts,
  now: Date,
): Consult['state'] {
  if (cancelledBy) return 'cancelled';
  if (hasMet) return toInstant(now) < end ? 'live' : 'done';
  return msBetween(start, now) < MISSED_AFTER_MINUTES * MINUTE_MS ? 'booked' : 'missed';
}

/** Still to come, or under way. */
export function isActive(consult: ConsultFacts, now: Date): boolean {
  return ['booked', 'live'].includes(consultState(consult, now));
}

export function canJoin(consult: ConsultFacts, now: Date): boolean {
  return isActive(consult, now) && hasOpened(consult.start, now);
}

export function isTooSoonToBook(start: string, now: Date): boolean {
  return msBetween(now, start) < BOOK_AHEAD_HOURS * HOUR_MS;
}

export function cancellingFreesSlot(start: string, now: Date): boolean {
  return msBetween(now, start) >= FREE_SLOT_HOURS * HOUR_MS;
}

export function sideOf({ coachId }: Pick<Consult, 'coachId'>, userId: string): 'member' | 'coach' {
  return coachId === userId ? 'coach' : 'member';
}

export function otherName(consult: Consult, userId: string): string {
  return (consult.coachId === userId ? consult.memberName : consult.coachName) || 'Deleted account';
}

const CONSULT_TEXT = `Your video call starts in ${REMIND_MINUTES} minutes.`;

export function consultReminders(consults: Consult[]): Reminder[] {
  return consults
    .filter(({ cancelledBy }) => !cancelledBy)
    .map(({ start }) => ({
      at: shiftInstant(start, -REMIND_MINUTES * MINUTE_MS),
      text: CONSULT_TEXT,
    }));
}
