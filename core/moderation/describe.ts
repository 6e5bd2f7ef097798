import type { Subject } from '@/core/moderation/case';
import type { DecisionAction, LogEntry } from '@/core/moderation/decision';
import type { ModerationNotice } from '@/core/moderation/notice';
import { REASON_LABELS, type Report } from '@/core/moderation/report';
import { formatDay } from '@/core/wording';

export const SUBJECT_NAMES: Record<Subject, string> = {
  post: 'post',
  comment: 'comment',
  row: 'leaderboard row',
};

export const ACTION_LABELS: Record<DecisionAction, string> = {
  uphold: 'Report upheld',
  dismiss: 'Report dismissed',
  hide: 'Hidden and muted',
  remove: 'Removed',
  strike: 'Day struck',
  'reset-name': 'Name reset',
  disqualify: 'Disqualified',
  reverse: 'Reversed',
  'deny-appeal': 'Appeal denied',
};

export function describeLogEntry({ action, reversedAction, day }: LogEntry): string {
  if (reversedAction) return `Reversed: ${ACTION_LABELS[reversedAction].toLowerCase()}`;
  return day ? `${ACTION_LABELS[action]}: ${formatDay(day)}` : ACTION_LABELS[action];
}

/** A sanction, in words for the member whom it concerns. */
export function describeSanction({ decision, subject }: ModerationNotice): string {
  if (decision?.day) return `${formatDay(decision.day)} was struck from your total`;
  if (decision?.action === 'reset-name') return 'Your community name was reset';
  if (decision?.action === 'disqualify') return 'You were disqualified';
  return `Your ${subject} was ${decision?.action === 'hide' ? 'hidden' : 'removed'}`;
}

const OUTCOMES: Record<Report['state'], { title: string; text: string }> = {
  upheld: { title: 'Your report was upheld', text: 'A moderator agreed with you. Thank you.' },
  dismissed: {
    title: 'Your report was dismissed',
    text: 'A moderator looked, and found that it keeps to the rules.',
  },
  open: { title: 'Your report was reopened', text: 'A moderator is taking another look.' },
};

export function describeOutcome(
  { reason, state }: Pick<Report, 'reason' | 'state'>,
  subject: Subject,
): { title: string; text: string } {
  const { title, text } = OUTCOMES[state];
  return {
    title,
    text: `You reported a ${SUBJECT_NAMES[subject]} (${REASON_LABELS[reason].toLowerCase()}). ${text}`,
  };
}
