import { sql } from 'kysely';
import { accountCode, type ListedPerson } from '@/core/accounts/directory';
import type { UserRow } from '@/server/accounts/tables';
import { planOf } from '@/server/billing/plan';
import type { Db } from '@/server/database/connect';
import { notFound } from '@/server/http/refusal';

const MAX_MATCHES = 20;

export function findUser(db: Db, id: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('deletedRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('person'));
}

/** By part of a name, or the start of an account code. */
export async function searchPeople(db: Db, search: string, now: Date): Promise<ListedPerson[]> {
  const people = await db
    .selectFrom('users')
    .select(['id', 'name', 'role'])
    .where('deletedRequestedAt', 'is', null)
    .where('name', '<>', '')
    .where(
      sql<boolean>`(strpos(lower(name), lower(${search})) > 0 or starts_with(id::text, lower(${search})))`,
    )
    .orderBy('name')
    .limit(MAX_MATCHES)
    .execute();
  return Promise.all(
    people.map(async (person) => ({ ...person, plan: await planOf(db, person.id, now) })),
  );
}

/** Takes an account code or, should two accounts share one, a whole id. */
export async function makeAdmin(db: Db, code: string): Promise<UserRow> {
  const [user, other] = await db
    .selectFrom('users')
    .select('id')
    .where('deletedRequestedAt', 'is', null)
    .where(sql<boolean>`starts_with(id::text, lower(${code}))`)
    .limit(2)
    .execute();
  if (!user || code.length < accountCode(user.id).length) {
    throw new Error('Give the account code from the top of Profile: npm run admin -- 1A2B3C4D');
  }
  if (other) {
    throw new Error("Two accounts have that code. Give the whole id, from the account's export.");
  }
  return db
    .updateTable('users')
    .set({ role: 'admin' })
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
