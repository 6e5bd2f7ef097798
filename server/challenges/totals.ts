import { sql } from 'kysely';
import { MAX_DAY_STEPS } from '@/core/challenges/challenge';
import type { ReviewedRow } from '@/core/moderation/case';
import type { Db } from '@/server/database/connect';

/** Both sources are stored, so opening a challenge to steps by hand is one statement at any size. */
export const DAY_AMOUNT = sql<number>`case when challenges.device_only then device else greatest(device, by_hand) end`;
const DAY_COUNTED = sql<number>`case when struck then 0 else least(${DAY_AMOUNT}, ${MAX_DAY_STEPS}) end`;

interface Whose {
  challengeId: string;
  userId: string;
}

export function daysOf(db: Db, { challengeId, userId }: Whose): Promise<ReviewedRow['days']> {
  return db
    .selectFrom('challengeDays')
    .innerJoin('challenges', 'challenges.id', 'challengeDays.challengeId')
    .select([
      'day',
      'device',
      'byHand',
      'origin',
      'struck',
      DAY_AMOUNT.as('amount'),
      DAY_COUNTED.as('counted'),
    ])
    .where('userId', '=', userId)
    .where('challengeId', '=', challengeId)
    .whereRef('day', '<=', 'end')
    .orderBy('day')
    .execute();
}

const SUM_OF_DAYS = sql<number>`(
  select coalesce(sum(${DAY_COUNTED}), 0)
  from challenge_days as days
  join challenges on challenges.id = days.challenge_id and days.day <= challenges.end
  where days.user_id = participations.user_id and days.challenge_id = participations.challenge_id
)`;

export async function updateTotal(trx: Db, { challengeId, userId }: Whose): Promise<void> {
  await trx
    .updateTable('participations')
    .set({ total: SUM_OF_DAYS })
    .where('userId', '=', userId)
    .where('challengeId', '=', challengeId)
    .execute();
}

export async function updateAllTotals(trx: Db, challengeId: string): Promise<void> {
  await trx
    .updateTable('participations')
    .set({ total: SUM_OF_DAYS })
    .where('challengeId', '=', challengeId)
    .where('total', '<>', SUM_OF_DAYS)
    .execute();
}
