import type { Updateable } from 'kysely';
import type { Specialty } from '@/core/coaches/coach';
import type { AccountTables, UserRow } from '@/server/accounts/tables';
import { findOrCreateUser } from '@/server/accounts/users';
import type { Db } from '@/server/database/connect';

/** The dev provider's address changes with its port, so accounts are filed under this instead. */
export const DEV_ISSUER = 'evenkeel-dev';

export const LOGINS = {
  maya: 'type 1, wears a CGM, 90 days of data, premium',
  george: 'type 2, finger-sticks in mmol/L, free plan',
  priya: 'PCOS, tracks weight, meals and sleep',
  newcomer: 'a new account, starts at onboarding',
  doctor: 'coach (doctor)',
  nutritionist: 'coach (nutritionist)',
  trainer: 'coach (trainer)',
  admin: 'admin',
};

export type UserFields = Updateable<AccountTables['users']>;

const PLAIN_PROFILE: UserFields = {
  birthYear: 1980,
  sex: 'other',
  heightCm: 170,
  weightKg: 75,
  conditions: ['type2'],
  goals: ['bloodSugar'],
};

export function userOfLogin(db: Db, login: string, now: Date): Promise<UserRow> {
  return findOrCreateUser(db, { issuer: DEV_ISSUER, subject: login }, now);
}

export async function onboardLogin(
  db: Db,
  login: string,
  fields: UserFields,
  now: Date,
): Promise<UserRow> {
  const { id } = await userOfLogin(db, login, now);
  return db
    .updateTable('users')
    .set({ ...PLAIN_PROFILE, name: login, ...fields })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function onboardCoach(
  db: Db,
  login: string,
  { specialty, bio, ...fields }: UserFields & { specialty: Specialty; bio: string },
  now: Date,
): Promise<UserRow> {
  const coach = await onboardLogin(
    db,
    login,
    { role: 'coach', conditions: ['none'], goals: ['generalHealth'], ...fields },
    now,
  );
  await db
    .insertInto('coachProfiles')
    .values({
      userId: coach.id,
      specialty,
      bio,
      approval: 'approved',
      appliedAt: now.toISOString(),
    })
    .execute();
  return coach;
}
