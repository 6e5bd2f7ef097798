import { z } from 'zod';
import { coachSchema } from '@/core/coaches/coach';
import { CONSULT_MINUTES, isTooSoonToBook } from '@/core/consults/consult';
import { overlap, spanOn, type HoursRange, type Span } from '@/core/consults/hours';
import { eachDay, localDay, MINUTE_MS, shiftDay, toInstant } from '@/core/time';
import { formatDay } from '@/core/wording';

export const BOOKABLE_DAYS = 14;

const slotSchema = z.object({ coachId: z.string(), start: z.string() });
export type Slot = z.infer<typeof slotSchema>;

export const openingsSchema = z.object({
  slots: z.array(slotSchema),
  coaches: z.array(coachSchema),
});
export type Openings = z.infer<typeof openingsSchema>;

/** Counted in real time, so the night that clocks change has no slot twice. */
function slotsWithin(span: Span): Span[] {
  const slots: Span[] = [];
  const lengthMs = CONSULT_MINUTES * MINUTE_MS;
  const closesAt = Date.parse(span.end);
  for (let end = Date.parse(span.start) + lengthMs; end <= closesAt; end += lengthMs) {
    slots.push({ start: slots.at(-1)?.end ?? span.start, end: toInstant(end) });
  }
  return slots;
}

/** The starts that can be booked now, from weekly hours in the coach's own zone. */
export function freeStarts(hours: HoursRange[], zone: string, busy: Span[], now: Date): string[] {
  const today = localDay(now, zone);
  const starts = eachDay(today, shiftDay(today, BOOKABLE_DAYS))
    .flatMap((day) => {
      const weekday = formatDay(day, 'EEEE');
      return hours
        .filter((range) => range.weekday === weekday)
        .map((range) => spanOn(day, range, zone));
    })
    .flatMap(slotsWithin)
    .filter(
      (slot) => !isTooSoonToBook(slot.start, now) && !busy.some((span) => overlap(span, slot)),
    )
    .map((slot) => slot.start);
  // A range that ends in the hour which clocks skip runs on into the next range.
  return [...new Set(starts)];
}
