import { isFrozen } from '@/core/challenges/schedule';
import type { UserRow } from '@/server/accounts/tables';
import { lockUser } from '@/server/accounts/users';
import {
  myParticipation,
  participations,
  type Participation,
} from '@/server/challenges/participations';
import { recountSteps } from '@/server/challenges/steps';
import { ensureProfile } from '@/server/community/profiles';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';

function refuseIfFrozen(participation: Participation, now: Date): void {
  if (isFrozen(participation, participation.zone, now)) {
    throw new Refusal(409, 'challenge_ended', 'This challenge has ended.');
  }
}

/** Earlier days count. Rejoining finds the old row, with its zone, strikes and disqualification. */
export async function joinChallenge(
  db: Db,
  user: UserRow,
  challengeId: string,
  now: Date,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, user.id);
    await trx
      .selectFrom('challenges')
      .select('id')
      .where('id', '=', challengeId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => notFound('challenge'));
    await ensureProfile(trx, user.id);
    await trx
      .insertInto('participations')
      .values({ challengeId, userId: user.id, zone: user.timezone })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'challengeId']).doUpdateSet({ hasLeft: false }),
      )
      .execute();

    const participation = await myParticipation(trx, user.id, challengeId);
    refuseIfFrozen(participation, now);
    if (participation.kind === 'steps') await recountSteps(trx, participation, now);
  });
}

export async function leaveChallenge(
  db: Db,
  userId: string,
  challengeId: string,
  now: Date,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const participation = await participations(trx)
      .where('userId', '=', userId)
      .where('challengeId', '=', challengeId)
      .executeTakeFirst();
    if (!participation) return;
    refuseIfFrozen(participation, now);
    await trx
      .updateTable('participations')
      .set({ hasLeft: true })
      .where('id', '=', participation.id)
      .execute();
  });
}
