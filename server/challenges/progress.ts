import type { Progress } from '@/core/challenges/progress';
import { DAY_MS, shiftInstant } from '@/core/time';
import { myParticipation } from '@/server/challenges/participations';
import { daysOf } from '@/server/challenges/totals';
import type { Db } from '@/server/database/connect';
import { entriesOf } from '@/server/entries/read';
import { standingDecisions } from '@/server/moderation/decisions';

/** A device that has sent no activity for this long is as good as none. */
const DEVICE_SILENCE_MS = 7 * DAY_MS;

export async function readProgress(
  db: Db,
  userId: string,
  challengeId: string,
  now: Date,
): Promise<Progress> {
  const participation = await myParticipation(db, userId, challengeId);
  const itsCase = db
    .selectFrom('cases')
    .select('id')
    .where('participationId', '=', participation.id);
  const [days, rulings, synced] = await Promise.all([
    daysOf(db, participation),
    standingDecisions(db)
      .where('caseId', '=', itsCase)
      .where('action', 'in', ['strike', 'disqualify'])
      .execute(),
    entriesOf(db, userId)
      .where('type', '=', 'activity')
      .where('source', '=', 'device')
      .where('takenAt', '>', shiftInstant(now, -DEVICE_SILENCE_MS))
      .limit(1)
      .execute(),
  ]);
  return { days, rulings, hasDevice: synced.length > 0 };
}
