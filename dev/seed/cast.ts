import { DAY_MS } from '@/core/time';
import { onboardCoach, onboardLogin, type LOGINS } from '@/dev/logins';
import type { UserRow } from '@/server/accounts/tables';
import { assignCoach } from '@/server/coaches/assignments';
import type { Db } from '@/server/database/connect';

export type Cast = Record<Exclude<keyof typeof LOGINS, 'newcomer'>, UserRow>;

export const DEMO_DAYS = 90;

export async function createCast(db: Db, now: Date): Promise<Cast> {
  // In the developer's own zone, the demo's meals and nights fall at the expected hours.
  const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();
  const joined = new Date(now.getTime() - DEMO_DAYS * DAY_MS);

  const cast: Cast = {
    maya: await onboardLogin(
      db,
      'maya',
      {
        name: 'Maya Okafor',
        timezone,
        birthYear: 1992,
        sex: 'female',
        heightCm: 168,
        weightKg: 66,
        conditions: ['type1'],
        goals: ['bloodSugar', 'generalHealth'],
        sharesLogs: true,
        aiConsent: true,
      },
      joined,
    ),
    george: await onboardLogin(
      db,
      'george',
      {
        name: 'George Whitfield',
        timezone,
        birthYear: 1956,
        sex: 'male',
        heightCm: 177,
        weightKg: 92,
        conditions: ['type2'],
        goals: ['bloodSugar', 'weightLoss'],
        glucoseUnit: 'mmol/L',
        reminderTimes: ['07:30', '20:30'],
        sharesLogs: true,
      },
      joined,
    ),
    priya: await onboardLogin(
      db,
      'priya',
      {
        name: 'Priya Raman',
        timezone,
        birthYear: 1997,
        sex: 'female',
        heightCm: 161,
        weightKg: 74,
        conditions: ['pcos'],
        goals: ['hormonalBalance', 'weightLoss'],
        sharesLogs: true,
      },
      joined,
    ),
    doctor: await onboardCoach(
      db,
      'doctor',
      {
        name: 'Dr. Elena Marsh',
        timezone,
        specialty: 'doctor',
        bio: 'Endocrinologist. I help people make sense of their readings.',
      },
      joined,
    ),
    nutritionist: await onboardCoach(
      db,
      'nutritionist',
      {
        name: 'Samir Haddad',
        timezone,
        specialty: 'nutrition',
        bio: 'Dietitian. We start from the food you already love.',
      },
      joined,
    ),
    trainer: await onboardCoach(
      db,
      'trainer',
      {
        name: 'Tess Lindqvist',
        timezone,
        specialty: 'fitness',
        bio: 'Strength and walking plans for every starting point.',
      },
      joined,
    ),
    admin: await onboardLogin(
      db,
      'admin',
      {
        name: 'Alex Romero',
        timezone,
        role: 'admin',
        conditions: ['none'],
        goals: ['generalHealth'],
      },
      joined,
    ),
  };

  for (const member of [cast.maya, cast.george, cast.priya]) {
    await assignCoach(db, member.id, cast.doctor.id, joined);
  }
  await assignCoach(db, cast.maya.id, cast.nutritionist.id, joined);
  await db.updateTable('assignments').set({ isNew: false }).execute();
  return cast;
}
