import { SANCTIONS } from '@/core/moderation/decision';
import { lockUser } from '@/server/accounts/users';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';
import { findCase, hear, refreshCase, type Moderator } from '@/server/moderation/cases';
import { logDecision, standingDecisions } from '@/server/moderation/decisions';
import { tellMember } from '@/server/moderation/enforce';

/** Puts the case back in the queue. Reversing the decision grants the appeal. */
export async function appeal(
  db: Db,
  userId: string,
  decisionId: string,
  text: string,
  now: Date,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const decision = await standingDecisions(trx)
      .where('id', '=', decisionId)
      .where('memberId', '=', userId)
      .where('action', 'in', SANCTIONS)
      .executeTakeFirstOrThrow(() => notFound('decision'));
    const { id: caseId } = await findCase(trx, decision.caseId);
    await trx
      .insertInto('appeals')
      .values({ decisionId, caseId, userId, text, createdAt: now.toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('decisionId')
      .executeTakeFirstOrThrow(
        () => new Refusal(409, 'already_appealed', 'You have already appealed this decision.'),
      );
    await refreshCase(trx, caseId);
  });
}

export async function denyAppeal(
  db: Db,
  decisionId: string,
  reason: string,
  moderator: Moderator,
): Promise<void> {
  const { caseId } = await db
    .selectFrom('appeals')
    .select('caseId')
    .where('decisionId', '=', decisionId)
    .executeTakeFirstOrThrow(() => notFound('appeal'));

  await hear(db, caseId, moderator, async (hearing) => {
    await hearing.trx
      .updateTable('appeals')
      .set({ state: 'denied', answer: reason })
      .where('decisionId', '=', decisionId)
      .where('state', '=', 'open')
      .returning('decisionId')
      .executeTakeFirstOrThrow(
        () => new Refusal(409, 'already_decided', 'That appeal was already answered.'),
      );
    await logDecision(hearing, { action: 'deny-appeal', reason });
    await tellMember(hearing, decisionId);
  });
}
