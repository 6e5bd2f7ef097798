import { z } from 'zod';
import { shiftDay } from '@/core/time';

export const challengeDaySchema = z.object({
  day: z.string(),
  device: z.number(),
  /** A check-in is 1 by hand. */
  byHand: z.number(),
  /** The day's figure under the challenge's rules, before the cap and any strike. */
  amount: z.number(),
  /** What the day adds to the total. */
  counted: z.number(),
  struck: z.boolean(),
});
export type ChallengeDay = z.infer<typeof challengeDaySchema>;

export const progressSchema = z.object({
  days: z.array(challengeDaySchema),
  hasDevice: z.boolean(),
  /** Struck days, and with no day a disqualification. */
  rulings: z.array(z.object({ id: z.string(), day: z.string().nullable(), reason: z.string() })),
});
export type Progress = z.infer<typeof progressSchema>;

/** Days in a row up to `today`. A streak is not broken until today is over. */
export function streakOf(days: Pick<ChallengeDay, 'day' | 'counted'>[], today: string): number {
  const kept = new Set(days.filter(({ counted }) => counted > 0).map(({ day }) => day));
  const last = kept.has(today) ? today : shiftDay(today, -1);
  let streak = 0;
  while (kept.has(shiftDay(last, -streak))) streak++;
  return streak;
}
