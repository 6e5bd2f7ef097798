import type { NewSanction } from '@/core/moderation/decision';
import { isAutomatic } from '@/core/moderation/report';
import { findParticipation } from '@/server/challenges/participations';
import { daysOf } from '@/server/challenges/totals';
import { ensureProfile, giveNewAlias } from '@/server/community/profiles';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';
import { hear, type Moderator } from '@/server/moderation/cases';
import { standingIn, type Hearing } from '@/server/moderation/decisions';
import { impose } from '@/server/moderation/enforce';
import { judge, reportsIn } from '@/server/moderation/verdicts';

async function resetName(hearing: Hearing, reason: string): Promise<void> {
  const { trx, theCase } = hearing;
  const { name, isAlias } = await ensureProfile(trx, theCase.memberId);
  if (isAlias) throw new Refusal(409, 'already_alias', 'This member already has a generated name.');
  await giveNewAlias(trx, theCase.memberId);
  await impose(hearing, { action: 'reset-name', reason, formerName: name });
}

async function checkFits({ trx, theCase }: Hearing, sanction: NewSanction): Promise<void> {
  if (sanction.action === 'remove') {
    if (!theCase.postId) throw notFound('post');
    return;
  }
  if (!theCase.participationId) throw notFound('leaderboard row');
  if (sanction.action === 'strike') {
    const days = await daysOf(trx, await findParticipation(trx, theCase.participationId));
    if (!days.some(({ day }) => day === sanction.day)) throw notFound('day');
  }
}

/** Settles the automatic reports that it answers. Members' reports can mute, so they get their own verdicts. */
export function applySanction(
  db: Db,
  caseId: string,
  sanction: NewSanction,
  moderator: Moderator,
): Promise<void> {
  return hear(db, caseId, moderator, async (hearing) => {
    if (sanction.action === 'reset-name') return resetName(hearing, sanction.reason);

    await checkFits(hearing, sanction);
    const day = sanction.action === 'strike' ? sanction.day : null;
    const standing = await standingIn(hearing);
    if (standing.some((earlier) => earlier.action === sanction.action && earlier.day === day)) {
      return;
    }

    const open = await reportsIn(hearing, 'open');
    const answered = open.filter(
      (report) => isAutomatic(report.reason) && (!day || report.day === day),
    );
    await judge(hearing, answered, 'uphold');
    await impose(hearing, sanction);
  });
}
