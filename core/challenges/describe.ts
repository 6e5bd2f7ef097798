import {
  MAX_DAY_STEPS,
  REVIEW_ABOVE_STEPS,
  type Challenge,
  type ChallengeKind,
} from '@/core/challenges/challenge';
import { daysBetween } from '@/core/time';
import { formatCount, formatDay, plural } from '@/core/wording';

export const KIND_LABELS: Record<ChallengeKind, string> = { steps: 'Steps', habit: 'Habit' };

export function formatAmount(amount: number, kind: ChallengeKind): string {
  return plural(amount, kind === 'steps' ? 'step' : 'check-in');
}

const RANK_ENDINGS: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

export function formatRank(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const ending = isTeen ? undefined : RANK_ENDINGS[rank % 10];
  return `${formatCount(rank)}${ending ?? 'th'}`;
}

export function formatDates({ start, end }: Pick<Challenge, 'start' | 'end'>): string {
  return start === end ? formatDay(start) : `${formatDay(start)} – ${formatDay(end)}`;
}

export function describePhase({ phase, start, end, today }: Challenge): string {
  switch (phase) {
    case 'upcoming': {
      const wait = daysBetween(today, start);
      return wait === 1 ? 'Starts tomorrow' : `Starts in ${wait} days`;
    }
    case 'running':
      return today === end ? 'Last day' : `${daysBetween(today, end) + 1} days left`;
    case 'provisional':
      return 'Provisional';
    case 'final':
      return 'Final';
  }
}

export function describeProgress(challenge: Challenge): string {
  const { me, kind, target } = challenge;
  if (!me) return `${formatAmount(target, kind)} · ${formatDates(challenge)}`;
  if (me.total >= target) return `${formatAmount(me.total, kind)} · Target reached`;
  return `${formatCount(me.total)} of ${formatAmount(target, kind)}`;
}

export function describeStanding({ me, participants, phase }: Challenge): string {
  if (!me || phase === 'upcoming') return plural(participants, 'member');
  return me.rank === null
    ? 'Disqualified'
    : `${formatRank(me.rank)} of ${formatCount(participants)}`;
}

export function describeCounting({ kind, deviceOnly }: Challenge): string {
  if (kind === 'habit') return 'One check-in a day. You can undo it until midnight.';
  const source = deviceOnly
    ? 'Only steps synced from a device.'
    : 'Your device’s steps or those you log by hand, whichever is more that day.';
  return `${source} Up to ${formatCount(MAX_DAY_STEPS)} a day. A moderator checks any day over ${formatCount(REVIEW_ABOVE_STEPS)}.`;
}
