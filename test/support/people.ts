import { randomUUID } from 'node:crypto';
import type { Specialty } from '@/core/coaches/coach';
import { onboardCoach, onboardLogin, type UserFields } from '@/dev/logins';
import { startSession } from '@/server/accounts/sessions';
import type { UserRow } from '@/server/accounts/tables';
import { assignCoach } from '@/server/coaches/assignments';
import type { Db } from '@/server/database/connect';
import { createClient } from '@/test/support/client';

/** Makes signed-in people, each with a client for the API at `url`. */
export function peopleOf(place: { db: Db; url: string }, now: () => Date) {
  async function signIn(onboard: (login: string) => Promise<UserRow>) {
    const login = randomUUID();
    const user = await onboard(login);
    const token = await startSession(place.db, user.id, now());
    return { ...createClient(place.url, token), id: user.id, user, login, token };
  }

  const member = (fields: UserFields = {}) =>
    signIn((login) => onboardLogin(place.db, login, { name: 'Robin Vale', ...fields }, now()));

  const coach = (fields: UserFields & { specialty?: Specialty } = {}) =>
    signIn((login) =>
      onboardCoach(
        place.db,
        login,
        { name: 'Dr. Ada Quill', specialty: 'doctor', bio: 'Here to help.', ...fields },
        now(),
      ),
    );

  const admin = (fields: UserFields = {}) =>
    member({ name: 'Kit Admin', role: 'admin', ...fields });

  async function memberWithCoach(fields: UserFields = {}) {
    const pair = { member: await member({ sharesLogs: true, ...fields }), coach: await coach() };
    await assignCoach(place.db, pair.member.id, pair.coach.id, now());
    return pair;
  }

  return { member, coach, admin, memberWithCoach, stranger: () => createClient(place.url) };
}

export type TestPerson = Awaited<ReturnType<ReturnType<typeof peopleOf>['member']>>;
