import { sql, type AliasedRawBuilder, type SelectQueryBuilder } from 'kysely';
import {
  withRanks,
  type BoardRow,
  type Leaderboard,
  type RowsBefore,
} from '@/core/challenges/leaderboard';
import type { Db } from '@/server/database/connect';
import type { Tables } from '@/server/database/tables';

const TOP_ROWS = 50;
const NEIGHBOURS = 2;

/** Spelled as in the leaderboard's index, so that PostgreSQL uses it. */
export const ON_BOARD = sql<boolean>`not has_left and not disqualified`;

/** The rank of the outer query's participation. With `mostAhead`, counting stops there. */
export function rankOfRow(
  mostAhead: number | null = null,
): AliasedRawBuilder<number | null, 'rank'> {
  return sql<number | null>`case when not participations.disqualified then (
    select count(*) + 1 from (
      select from participations as other
      where other.challenge_id = participations.challenge_id and other.total > participations.total
        and ${ON_BOARD}
      limit ${mostAhead}
    ) as ahead
  ) end`.as('rank');
}

/** A place on the board. The id orders equal totals, so pages neither repeat nor skip them. */
interface BoardPlace {
  total: number;
  id: string;
}

type UnrankedRow = Omit<BoardRow, 'rank'>;
type RowQuery = SelectQueryBuilder<Tables, 'participations', UnrankedRow>;

function rowsOf(db: Db, challengeId: string, viewerId: string): RowQuery {
  return db
    .selectFrom('participations')
    .select([
      'id',
      'total',
      sql<string>`(select name from community_profiles where user_id = participations.user_id)`.as(
        'name',
      ),
      sql<boolean>`user_id = ${viewerId}`.as('isMe'),
    ])
    .where('challengeId', '=', challengeId)
    .where(ON_BOARD);
}

function downFrom(rows: RowQuery, place?: BoardPlace): RowQuery {
  const ordered = rows.orderBy('total', 'desc').orderBy('id', 'desc');
  return place ? ordered.where(sql<boolean>`(total, id) < (${place.total}, ${place.id})`) : ordered;
}

function upFrom(rows: RowQuery, { total, id }: BoardPlace): RowQuery {
  return rows
    .where(sql<boolean>`(total, id) > (${total}, ${id})`)
    .orderBy('total')
    .orderBy('id');
}

async function countBefore(
  db: Db,
  challengeId: string,
  { total, id }: BoardPlace,
): Promise<RowsBefore> {
  const rows = db
    .selectFrom('participations')
    .select(sql<number>`count(*)`.as('count'))
    .where('challengeId', '=', challengeId)
    .where(ON_BOARD);
  return db
    .selectNoFrom([
      rows.where('total', '>', total).as('higher'),
      rows.where('total', '=', total).where('id', '>', id).as('tied'),
    ])
    .$castTo<RowsBefore>()
    .executeTakeFirstOrThrow();
}

/** One count ranks a whole run of rows, however far down the board it is. */
async function ranked(db: Db, challengeId: string, run: UnrankedRow[]): Promise<BoardRow[]> {
  return run[0] ? withRanks(run, await countBefore(db, challengeId, run[0])) : [];
}

async function standingOf(
  db: Db,
  challengeId: string,
  userId: string,
): Promise<Omit<Leaderboard, 'top'>> {
  const rows = rowsOf(db, challengeId, userId);
  const mine = await rows.where('userId', '=', userId).executeTakeFirst();
  if (!mine) return { me: null, around: [], gap: null };

  const others = rows.where('userId', '<>', userId);
  const [above, below, nextPlace] = await Promise.all([
    upFrom(others, mine).limit(NEIGHBOURS).execute(),
    downFrom(others, mine).limit(NEIGHBOURS).execute(),
    others.where('total', '>', mine.total).orderBy('total').limit(1).executeTakeFirst(),
  ]);
  const around = await ranked(db, challengeId, [...above.reverse(), mine, ...below]);
  return {
    me: around.find((row) => row.isMe) ?? null,
    around,
    gap: nextPlace ? nextPlace.total - mine.total : null,
  };
}

export async function readLeaderboard(
  db: Db,
  challengeId: string,
  userId: string,
): Promise<Leaderboard> {
  const [top, standing] = await Promise.all([
    downFrom(rowsOf(db, challengeId, userId))
      .limit(TOP_ROWS)
      .execute(),
    standingOf(db, challengeId, userId),
  ]);
  return { top: withRanks(top, { higher: 0, tied: 0 }), ...standing };
}

export async function listBoardRows(
  db: Db,
  challengeId: string,
  userId: string,
  { limit, cursor }: { limit: number; cursor?: BoardPlace },
): Promise<{ rows: BoardRow[]; next: string | null }> {
  const fetched = await downFrom(rowsOf(db, challengeId, userId), cursor)
    .limit(limit + 1)
    .execute();
  const rows = await ranked(db, challengeId, fetched.slice(0, limit));
  const last = rows.at(-1);
  return { rows, next: last && fetched.length > limit ? `${last.total}_${last.id}` : null };
}
