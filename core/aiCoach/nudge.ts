import { z } from 'zod';
import { daysBetween, localClockTime, localDay, shiftDay } from '@/core/time';
import { formatDay } from '@/core/wording';

export const NUDGE_TIME = '07:00';

export const nudgeSchema = z.object({
  id: z.string(),
  date: z.string(),
  kind: z.enum(['daily', 'summary']),
  text: z.string(),
  /** A fixed tip, which the AI has not replaced. */
  isFixed: z.boolean(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
  isReported: z.boolean(),
});
export type Nudge = z.infer<typeof nudgeSchema>;
export type NudgeSlot = Pick<Nudge, 'date' | 'kind'>;

export function titleOfNudge({ kind, date, isFixed }: Nudge): string {
  if (kind === 'summary') return `Your week to ${formatDay(shiftDay(date, -1))}`;
  return isFixed ? 'Daily tip' : 'Daily nudge';
}

/** What a member should have by now. A missed summary is still worth having, and a missed nudge is not. */
export function dueNudges(now: Date, zone: string): NudgeSlot[] {
  const today = localDay(now, zone);
  const isTime = localClockTime(now, zone) >= NUDGE_TIME;
  const lastMorning = isTime ? today : shiftDay(today, -1);
  const sunday = shiftDay(lastMorning, -new Date(lastMorning).getUTCDay());
  const summary: NudgeSlot = { kind: 'summary', date: sunday };
  return isTime ? [summary, { kind: 'daily', date: today }] : [summary];
}

const TIPS = [
  'A ten-minute walk after a meal can soften the rise in glucose that follows it.',
  'Fill half of your plate with vegetables at one meal today.',
  'Keep water within reach, and have it in place of one sweet drink.',
  'Going to bed at about the same time each night helps both sleep and appetite.',
  'Add some protein to breakfast, such as eggs, yogurt or beans. It keeps you full for longer.',
  'If you sit for long, stand up and move for a few minutes every half hour.',
  'Log one meal today as you eat it. It is easier than remembering it tonight.',
  'Whole fruit has the fibre that juice leaves out. Try it as a snack today.',
  'Stress can raise glucose too. Take five slow breaths before your next meal.',
  'Pick one small thing to do for your health today, and decide when you will do it.',
] as const;

const FIXED_SUMMARY =
  'Another week done. Look over your last 7 days in Trends, and pick one thing that went well to repeat.';

export function fixedTipFor({ date, kind }: NudgeSlot): string {
  if (kind === 'summary') return FIXED_SUMMARY;
  return TIPS[daysBetween('2000-01-01', date) % TIPS.length] ?? TIPS[0];
}
