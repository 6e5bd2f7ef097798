import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { consultState, type Consult } from '@/core/consults/consult';
import { minutesOf } from '@/core/consults/hours';
import { DAY_MS, shiftInstant } from '@/core/time';
import type { Db } from '@/server/database/connect';
import type { Tables } from '@/server/database/tables';

const LISTED_FOR_MS = 7 * DAY_MS;

async function readConsults(
  db: Db,
  userId: string,
  filter: ExpressionOrFactory<Tables, 'consults', SqlBool>,
  now: Date,
): Promise<Consult[]> {
  const rows = await db
    .selectFrom('consults')
    .where(filter)
    .where((where) => where.or({ memberId: userId, coachId: userId }))
    .innerJoin('users as member', 'member.id', 'memberId')
    .innerJoin('users as coach', 'coach.id', 'coachId')
    .innerJoin('coachProfiles', 'userId', 'coachId')
    .selectAll('consults')
    .select(['member.name as memberName', 'coach.name as coachName', 'specialty'])
    .orderBy('start')
    .execute();
  return rows.map((row) => ({ ...row, minutes: minutesOf(row), state: consultState(row, now) }));
}

/** As member or as coach: those to come, and those of the last week. */
export function listConsults(db: Db, userId: string, now: Date): Promise<Consult[]> {
  return readConsults(
    db,
    userId,
    (where) => where('end', '>', shiftInstant(now, -LISTED_FOR_MS)),
    now,
  );
}

/** Finds only a consult that this user is part of. */
export async function findConsult(
  db: Db,
  userId: string,
  { id, roomId }: { id: string; roomId?: never } | { id?: never; roomId: string },
  now: Date,
): Promise<Consult | undefined> {
  const [consult] = await readConsults(
    db,
    userId,
    (where) => where.and({ 'consults.id': id, roomId }),
    now,
  );
  return consult;
}
