import { lockUser } from '@/server/accounts/users';
import { claimName, ensureProfile } from '@/server/community/profiles';
import { hasFilteredWord } from '@/server/community/wordFilter';
import type { Db } from '@/server/database/connect';
import { Refusal } from '@/server/http/refusal';
import { standingDecisions } from '@/server/moderation/decisions';

const SOUNDS_OFFICIAL = /evenkeel|moderator|\badmin/i;

export async function chooseName(db: Db, userId: string, name: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const profile = await ensureProfile(trx, userId);
    if (profile.name === name) return;

    const resets = await standingDecisions(trx)
      .where('memberId', '=', userId)
      .where('action', '=', 'reset-name')
      .execute();
    const wasReset = resets.some(
      ({ formerName }) => formerName?.toLowerCase() === name.toLowerCase(),
    );
    if (wasReset || SOUNDS_OFFICIAL.test(name) || hasFilteredWord(name)) {
      throw new Refusal(
        400,
        'name_not_allowed',
        'That name is not allowed. Please choose another.',
      );
    }
    const isClaimed = await claimName(trx, userId, { name, isAlias: false });
    if (!isClaimed) throw new Refusal(409, 'name_taken', 'Someone already has that name.');
  });
}
