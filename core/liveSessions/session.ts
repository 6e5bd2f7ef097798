import { z } from 'zod';
import { requiredText } from '@/core/text';
import { instantSchema } from '@/core/time';

export const DEFAULT_SEATS = 6;
export const DEFAULT_MINUTES = 30;
/** The host's phone encodes and uploads the picture once for each viewer. */
const MAX_SEATS = 10;

const LENGTH_RULE = 'A session lasts from 15 to 120 minutes.';
const SEATS_RULE = `A session has from 1 to ${MAX_SEATS} seats.`;

export const sessionPlanSchema = z.object({
  title: requiredText(80, 'Give the session a title.'),
  start: instantSchema,
  minutes: z.int(LENGTH_RULE).min(15, LENGTH_RULE).max(120, LENGTH_RULE).default(DEFAULT_MINUTES),
  seats: z.int(SEATS_RULE).min(1, SEATS_RULE).max(MAX_SEATS, SEATS_RULE).default(DEFAULT_SEATS),
});
export type SessionPlan = z.infer<typeof sessionPlanSchema>;

export const liveSessionSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  hostName: z.string(),
  title: z.string(),
  start: z.string(),
  end: z.string(),
  roomId: z.string(),
  seats: z.number(),
  /** Leaves out the reader's own, which they can always take again. */
  seatsTaken: z.number(),
  isHostPresent: z.boolean(),
});
export type LiveSession = z.infer<typeof liveSessionSchema>;
