import { REVIEW_ABOVE_STEPS, type ChallengeRules } from '@/core/challenges/challenge';
import { hasEnded, phaseOf } from '@/core/challenges/schedule';
import { DAY_MS, localDay, shiftInstant } from '@/core/time';
import { participations } from '@/server/challenges/participations';
import { recountSteps } from '@/server/challenges/steps';
import type { ChallengeRow } from '@/server/challenges/tables';
import { DAY_AMOUNT, updateAllTotals } from '@/server/challenges/totals';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';
import { reviewBigDays } from '@/server/moderation/bigDays';

export function createChallenge(db: Db, rules: ChallengeRules): Promise<ChallengeRow> {
  return db.insertInto('challenges').values(rules).returningAll().executeTakeFirstOrThrow();
}

/** Waits for the saves that are counting under the old rules, and holds back new ones. */
function lockChallenge(trx: Db, id: string): Promise<ChallengeRow> {
  return trx
    .selectFrom('challenges')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('challenge'));
}

function fixed(message: string): Refusal {
  return new Refusal(409, 'rule_fixed', message);
}

/** For a new kind or first day, which may already have come for some who joined early. */
async function restart(trx: Db, { id, kind, start }: ChallengeRow, now: Date): Promise<void> {
  const members = trx.selectFrom('participations').select('userId').where('challengeId', '=', id);
  await trx
    .deleteFrom('challengeDays')
    .where('userId', 'in', members)
    .where('challengeId', '=', id)
    .execute();
  if (kind !== 'steps') return;

  const active = trx
    .selectFrom('entries')
    .select('userId')
    .where('type', '=', 'activity')
    .where('takenAt', '>=', shiftInstant(start, -DAY_MS));
  const started = await participations(trx)
    .where('challengeId', '=', id)
    .where('hasLeft', '=', false)
    .where('userId', 'in', active)
    .execute();
  for (const participation of started) await recountSteps(trx, participation, now);
}

async function retotal(trx: Db, id: string, now: Date): Promise<void> {
  await updateAllTotals(trx, id);
  const withBigDays = trx
    .selectFrom('challengeDays')
    .innerJoin('challenges', 'challenges.id', 'challengeDays.challengeId')
    .select('userId')
    .where('challengeId', '=', id)
    .where(DAY_AMOUNT, '>', REVIEW_ABOVE_STEPS);
  const toReview = await participations(trx)
    .where('challengeId', '=', id)
    .where('userId', 'in', withBigDays)
    .execute();
  for (const participation of toReview) await reviewBigDays(trx, participation, now);
}

/** Whether it has begun or ended is judged in the admin's `zone`. */
export async function editChallenge(
  db: Db,
  { id, ...rules }: ChallengeRow,
  zone: string,
  now: Date,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const before = await lockChallenge(trx, id);
    const phase = phaseOf(before, zone, now);
    const changes = (...fields: (keyof ChallengeRules)[]): boolean =>
      fields.some((field) => before[field] !== rules[field]);

    if (phase !== 'upcoming' && changes('kind', 'start')) {
      throw fixed('The kind and the first day are fixed once a challenge has begun.');
    }
    if (hasEnded(phase) && changes('end', 'target', 'deviceOnly')) {
      throw fixed('The rules are fixed once a challenge has ended.');
    }
    if (changes('end') && rules.end < localDay(now, zone)) {
      throw fixed('The last day cannot be moved into the past.');
    }

    await trx.updateTable('challenges').set(rules).where('id', '=', id).execute();
    if (changes('kind', 'start')) await restart(trx, { id, ...rules }, now);
    if (changes('kind', 'start', 'end', 'deviceOnly')) await retotal(trx, id, now);
  });
}

export async function deleteChallenge(db: Db, id: string, zone: string, now: Date): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const challenge = await lockChallenge(trx, id);
    const anyone = await participations(trx)
      .where('challengeId', '=', id)
      .limit(1)
      .executeTakeFirst();
    if (anyone && phaseOf(challenge, zone, now) !== 'upcoming') {
      throw fixed('A challenge that members have begun cannot be deleted.');
    }
    await trx.deleteFrom('challenges').where('id', '=', id).execute();
  });
}
