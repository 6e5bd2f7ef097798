import { z } from 'zod';
import { HOUR_MS, localDay, periodOfDays, shiftInstant } from '@/core/time';

const LATE_SYNC_MS = 48 * HOUR_MS;
/** A day ends in the last time zone this long after it does in UTC. */
const LAST_ZONE_LAG_MS = 12 * HOUR_MS;

export const phaseSchema = z.enum(['upcoming', 'running', 'provisional', 'final']);
type Phase = z.infer<typeof phaseSchema>;

interface Dates {
  start: string;
  end: string;
}

/** When a member's total freezes. Every time zone gets the same 48 hours for late syncs. */
export function closesAt({ end }: Dates, zone: string): string {
  return shiftInstant(periodOfDays(end, end, zone).to, LATE_SYNC_MS);
}

export function isFrozen(challenge: Dates, zone: string, now: Date): boolean {
  return now.toISOString() >= closesAt(challenge, zone);
}

/** When the last total has frozen, and with it the ranks. */
export function finalAt(challenge: Dates): string {
  return shiftInstant(closesAt(challenge, 'UTC'), LAST_ZONE_LAG_MS);
}

export function phaseOf(challenge: Dates, zone: string, now: Date): Phase {
  const today = localDay(now, zone);
  if (today < challenge.start) return 'upcoming';
  if (today <= challenge.end) return 'running';
  return now.toISOString() < finalAt(challenge) ? 'provisional' : 'final';
}

export function hasEnded(phase: Phase): boolean {
  return phase === 'provisional' || phase === 'final';
}
