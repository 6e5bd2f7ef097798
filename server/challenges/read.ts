import { sql } from 'kysely';
import type { Challenge } from '@/core/challenges/challenge';
import { phaseOf } from '@/core/challenges/schedule';
import { localDay, shiftDay } from '@/core/time';
import type { UserRow } from '@/server/accounts/tables';
import { ON_BOARD, rankOfRow } from '@/server/challenges/leaderboard';
import type { ChallengeRow } from '@/server/challenges/tables';
import type { Db } from '@/server/database/connect';
import { notFound } from '@/server/http/refusal';

const FINISHED_LISTED = 20;

interface SeenChallenge extends ChallengeRow {
  participants: number;
  zone: string | null;
  total: number | null;
  rank: number | null;
}

function challengesSeenBy(db: Db, userId: string) {
  return db
    .selectFrom('challenges')
    .leftJoin('participations', (join) =>
      join
        .onRef('challengeId', '=', 'challenges.id')
        .on('userId', '=', userId)
        .on('hasLeft', '=', false),
    )
    .selectAll('challenges')
    .select([
      'zone',
      'total',
      rankOfRow(),
      sql<number>`(select count(*) from participations where challenge_id = challenges.id and ${ON_BOARD})`.as(
        'participants',
      ),
    ]);
}

function describe(
  { zone, total, rank, ...challenge }: SeenChallenge,
  user: UserRow,
  now: Date,
): Challenge {
  return {
    ...challenge,
    phase: phaseOf(challenge, zone ?? user.timezone, now),
    today: localDay(now, zone ?? user.timezone),
    me: total === null ? null : { total, rank },
  };
}

export function findChallenge(db: Db, id: string): Promise<ChallengeRow> {
  return db
    .selectFrom('challenges')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('challenge'));
}

export async function readChallenge(
  db: Db,
  user: UserRow,
  id: string,
  now: Date,
): Promise<Challenge> {
  const seen = await challengesSeenBy(db, user.id)
    .where('challenges.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('challenge'));
  return describe(seen, user, now);
}

/** The oldest day that it can still be in some time zone. */
function oldestLiveDay(now: Date): string {
  return shiftDay(localDay(now, 'UTC'), -1);
}

/** All that are running or upcoming, soonest first, then the latest finished. */
export async function listChallenges(db: Db, user: UserRow, now: Date): Promise<Challenge[]> {
  const all = challengesSeenBy(db, user.id);
  const lists = await Promise.all([
    all.where('end', '>=', oldestLiveDay(now)).orderBy('start').orderBy('title').execute(),
    all
      .where('end', '<', oldestLiveDay(now))
      .orderBy('end', 'desc')
      .orderBy('title')
      .limit(FINISHED_LISTED)
      .execute(),
  ]);
  return lists.flat().map((seen) => describe(seen, user, now));
}

export async function listMyRunningChallenges(
  db: Db,
  user: UserRow,
  now: Date,
): Promise<Challenge[]> {
  const joined = await challengesSeenBy(db, user.id)
    .where('userId', '=', user.id)
    .where('end', '>=', oldestLiveDay(now))
    .orderBy('start')
    .orderBy('title')
    .execute();
  return joined.map((seen) => describe(seen, user, now)).filter(({ phase }) => phase === 'running');
}
