import { z } from 'zod';
import { challengeKindSchema } from '@/core/challenges/challenge';

const awardSchema = z.enum(['gold', 'silver', 'bronze', 'finisher']);
export type Award = z.infer<typeof awardSchema>;

export const badgeSchema = z.object({
  challengeId: z.string(),
  title: z.string(),
  kind: challengeKindSchema,
  end: z.string(),
  total: z.number(),
  award: awardSchema,
});
export type Badge = z.infer<typeof badgeSchema>;

const MEDALS: Award[] = ['gold', 'silver', 'bronze'];

interface Result {
  rank: number | null;
  total: number;
}

/** A place shared by people who did nothing earns no medal. */
export function medalFor({ rank, total }: Result): Award | undefined {
  return rank !== null && total > 0 ? MEDALS[rank - 1] : undefined;
}

export function awardFor(result: Result, target: number): Award | undefined {
  const hasFinished = result.rank !== null && result.total >= target;
  return medalFor(result) ?? (hasFinished ? 'finisher' : undefined);
}
