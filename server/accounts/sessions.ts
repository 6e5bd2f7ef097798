import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, shiftInstant } from '@/core/time';
import type { UserRow } from '@/server/accounts/tables';
import type { Db } from '@/server/database/connect';

const SESSION_LIFE_MS = 90 * DAY_MS;

/** Only this is stored, so a copy of the database signs nobody in. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function startSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('hex');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt: shiftInstant(now, SESSION_LIFE_MS) })
    .execute();
  return token;
}

export function userOfSession(db: Db, token: string, now: Date): Promise<UserRow | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now.toISOString())
    .where('deletedRequestedAt', 'is', null)
    .executeTakeFirst();
}

export async function endSession(db: Db, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}
