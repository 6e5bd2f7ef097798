import { sql } from 'kysely';
import type { DecisionAction } from '@/core/moderation/decision';
import { findParticipation } from '@/server/challenges/participations';
import { updateTotal } from '@/server/challenges/totals';
import {
  logDecision,
  standingIn,
  type Hearing,
  type NewDecision,
} from '@/server/moderation/decisions';
import { notify } from '@/server/moderation/notices';

/** Makes the post or row agree with the decisions that stand, after one is made or reversed. */
export async function enforce(hearing: Hearing): Promise<void> {
  const { trx, theCase } = hearing;
  const standing = await standingIn(hearing);
  const stands = (wanted: DecisionAction): boolean =>
    standing.some(({ action }) => action === wanted);

  if (theCase.postId) {
    await trx
      .updateTable('posts')
      .set({ hidden: stands('hide') || stands('remove') })
      .where('id', '=', theCase.postId)
      .execute();
  }
  if (theCase.participationId) {
    const row = await findParticipation(trx, theCase.participationId);
    const struckDays = standing.filter(({ action }) => action === 'strike').map(({ day }) => day);
    await trx
      .updateTable('challengeDays')
      .set({ struck: sql`day = any(${struckDays})` })
      .where('userId', '=', row.userId)
      .where('challengeId', '=', row.challengeId)
      .execute();
    await trx
      .updateTable('participations')
      .set({ disqualified: stands('disqualify') })
      .where('id', '=', row.id)
      .execute();
    await updateTotal(trx, row);
  }
}

export function tellMember({ trx, theCase, now }: Hearing, decisionId: string): Promise<void> {
  return notify(
    trx,
    { userId: theCase.memberId, kind: 'decision', caseId: theCase.id, aboutId: decisionId },
    now,
  );
}

/** Logs a sanction, puts it in force and tells the member. */
export async function impose(hearing: Hearing, sanction: NewDecision): Promise<void> {
  const { id } = await logDecision(hearing, sanction);
  await enforce(hearing);
  await tellMember(hearing, id);
}
