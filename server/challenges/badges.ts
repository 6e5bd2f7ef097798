import { awardFor, type Badge } from '@/core/challenges/badges';
import { phaseOf } from '@/core/challenges/schedule';
import { rankOfRow } from '@/server/challenges/leaderboard';
import type { Db } from '@/server/database/connect';

const MEDALS = 3;

/** Worked out from the final boards, so a later disqualification, or its reversal, moves the medals. */
export async function listBadges(db: Db, userId: string, now: Date): Promise<Badge[]> {
  const joined = await db
    .selectFrom('participations')
    .innerJoin('challenges', 'challenges.id', 'challengeId')
    .select(['challengeId', 'title', 'kind', 'start', 'end', 'target', 'zone', 'total'])
    .select(rankOfRow(MEDALS))
    .where('userId', '=', userId)
    .where('hasLeft', '=', false)
    .orderBy('end', 'desc')
    .execute();

  return joined.flatMap((result) => {
    const award = phaseOf(result, result.zone, now) === 'final' && awardFor(result, result.target);
    return award ? { ...result, award } : [];
  });
}
