import { sql, type SelectQueryBuilder } from 'kysely';
import type { Circle, CircleDetails } from '@/core/circles/circle';
import type { UserRow } from '@/server/accounts/tables';
import { lockUser } from '@/server/accounts/users';
import { ensureProfile } from '@/server/community/profiles';
import type { Db } from '@/server/database/connect';
import type { Tables } from '@/server/database/tables';
import { notFound, Refusal } from '@/server/http/refusal';

type UncountedCircle = Omit<Circle, 'members'>;

const MEMBER_COUNT =
  sql<number>`(select count(*) from circle_members where circle_id = circles.id)`.as('members');

function circlesSeenBy(
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'circles', UncountedCircle> {
  const isMember = sql<boolean>`exists (select from circle_members where circle_id = circles.id and user_id = ${userId})`;
  return db.selectFrom('circles').selectAll().select(isMember.as('isMember'));
}

export async function listCircles(db: Db, user: UserRow): Promise<Circle[]> {
  const circles = await circlesSeenBy(db, user.id)
    .select(MEMBER_COUNT)
    .orderBy('archived')
    .orderBy('title')
    .execute();
  return circles.filter(({ archived, isMember }) => !archived || isMember || user.role === 'admin');
}

export function readCircle(db: Db, userId: string, id: string): Promise<Circle> {
  return circlesSeenBy(db, userId)
    .select(MEMBER_COUNT)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('circle'));
}

function findCircle(db: Db, userId: string, id: string): Promise<UncountedCircle> {
  return circlesSeenBy(db, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('circle'));
}

/** Refuses all but the circle's members and admins. */
export async function enterCircle(db: Db, user: UserRow, id: string): Promise<UncountedCircle> {
  const circle = await findCircle(db, user.id, id);
  if (!circle.isMember && user.role !== 'admin') {
    throw new Refusal(403, 'not_joined', 'Join this circle to read and post in it.');
  }
  return circle;
}

export function refuseIfArchived({ archived }: CircleDetails): void {
  if (archived) throw new Refusal(409, 'archived', 'This circle has been archived.');
}

export async function joinCircle(db: Db, userId: string, circleId: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    refuseIfArchived(await findCircle(trx, userId, circleId));
    await ensureProfile(trx, userId);
    await trx
      .insertInto('circleMembers')
      .values({ circleId, userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function leaveCircle(db: Db, userId: string, circleId: string): Promise<void> {
  await db
    .deleteFrom('circleMembers')
    .where('circleId', '=', circleId)
    .where('userId', '=', userId)
    .execute();
}

export async function createCircle(db: Db, details: CircleDetails): Promise<Circle> {
  const circle = await db
    .insertInto('circles')
    .values(details)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...circle, members: 0, isMember: false };
}

export async function editCircle(db: Db, id: string, details: CircleDetails): Promise<void> {
  await db.updateTable('circles').set(details).where('id', '=', id).execute();
}
