import { phaseOf } from '@/core/challenges/schedule';
import { localDay } from '@/core/time';
import { lockUser } from '@/server/accounts/users';
import { myParticipation } from '@/server/challenges/participations';
import { updateTotal } from '@/server/challenges/totals';
import type { Db } from '@/server/database/connect';
import { Refusal } from '@/server/http/refusal';

/** Checks in for the member's local day, or undoes that. */
export async function setCheckIn(
  db: Db,
  userId: string,
  challengeId: string,
  isDone: boolean,
  now: Date,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const participation = await myParticipation(trx, userId, challengeId);
    if (participation.kind !== 'habit') {
      throw new Refusal(409, 'not_a_habit', 'This challenge counts steps, not check-ins.');
    }
    if (phaseOf(participation, participation.zone, now) !== 'running') {
      throw new Refusal(409, 'not_running', 'You can check in only on the days of the challenge.');
    }

    const byHand = isDone ? 1 : 0;
    await trx
      .insertInto('challengeDays')
      .values({ userId, challengeId, day: localDay(now, participation.zone), device: 0, byHand })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'challengeId', 'day']).doUpdateSet({ byHand }),
      )
      .execute();
    await updateTotal(trx, participation);
  });
}
