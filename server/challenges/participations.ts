import type { SelectQueryBuilder } from 'kysely';
import type { ChallengeRow, ParticipationRow } from '@/server/challenges/tables';
import type { Db } from '@/server/database/connect';
import type { Tables } from '@/server/database/tables';
import { notFound, Refusal } from '@/server/http/refusal';

/** A member's part in a challenge, with what is needed of the challenge itself. */
export type Participation = ParticipationRow &
  Pick<ChallengeRow, 'title' | 'kind' | 'start' | 'end'>;

/** In a transaction, this also keeps the challenge from being edited until the transaction ends. */
export function participations(
  db: Db,
): SelectQueryBuilder<Tables, 'participations' | 'challenges', Participation> {
  return db
    .selectFrom('participations')
    .innerJoin('challenges', 'challenges.id', 'participations.challengeId')
    .selectAll('participations')
    .select(['title', 'kind', 'start', 'end'])
    .forKeyShare('challenges');
}

export function findParticipation(db: Db, id: string): Promise<Participation> {
  return participations(db)
    .where('participations.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('leaderboard row'));
}

export function myParticipation(
  db: Db,
  userId: string,
  challengeId: string,
): Promise<Participation> {
  return participations(db)
    .where('userId', '=', userId)
    .where('challengeId', '=', challengeId)
    .where('hasLeft', '=', false)
    .executeTakeFirstOrThrow(() => new Refusal(409, 'not_joined', 'Join the challenge first.'));
}
