import type { Challenge } from '@/core/challenges/challenge';
import { isWithin, type Position } from '@/core/challenges/place';
import { hasEnded } from '@/core/challenges/schedule';

export type ChallengeGroup = 'mine' | 'open' | 'upcoming' | 'finished';

export function groupOf({ phase, me }: Challenge): ChallengeGroup {
  if (hasEnded(phase)) return 'finished';
  if (me) return 'mine';
  return phase === 'running' ? 'open' : 'upcoming';
}

/** Without a position nothing is left out, and neither is a challenge that I have joined. */
export function isInReach({ place, me }: Challenge, position: Position | null): boolean {
  return !place || !position || me !== null || isWithin(place, position);
}
