import { z } from 'zod';
import { MINUTE_MS, msBetween, type Moment } from '@/core/time';

export const JOIN_EARLY_MINUTES = 5;

export function hasOpened(start: Moment, now: Date): boolean {
  return msBetween(now, start) <= JOIN_EARLY_MINUTES * MINUTE_MS;
}

/** A room as one of its people sees it. The coach hosts a consult. */
export const roomSchema = z.object({
  id: z.string(),
  kind: z.enum(['consult', 'session']),
  isHost: z.boolean(),
  /** A session's title, or the name of the other person in a consult. */
  title: z.string(),
});
export type Room = z.infer<typeof roomSchema>;

export function isViewer({ kind, isHost }: Room): boolean {
  return kind === 'session' && !isHost;
}

export function isBroadcaster({ kind, isHost }: Room): boolean {
  return kind === 'session' && isHost;
}

export const CALLS_UNAVAILABLE =
  'This server is not set up for video calls, so there are no consults or live sessions yet.';
