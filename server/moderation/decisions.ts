import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { Db } from '@/server/database/connect';
import type { Tables } from '@/server/database/tables';
import type { CaseRow, DecisionRow } from '@/server/moderation/tables';

/** One admin deciding one case, in a transaction that holds the lock on its member. */
export interface Hearing {
  trx: Db;
  theCase: CaseRow;
  adminId: string;
  now: Date;
}

export const IS_REVERSED = sql<boolean>`exists (select from decisions as later where later.reverses = decisions.id)`;

/** The decisions that nobody has reversed, oldest first. */
export function standingDecisions(db: Db): SelectQueryBuilder<Tables, 'decisions', DecisionRow> {
  return db
    .selectFrom('decisions')
    .selectAll()
    .where(sql<boolean>`not ${IS_REVERSED}`)
    .orderBy('position');
}

export function standingIn({ trx, theCase }: Hearing): Promise<DecisionRow[]> {
  return standingDecisions(trx).where('caseId', '=', theCase.id).execute();
}

export type NewDecision = Omit<Insertable<Tables['decisions']>, 'caseId' | 'decidedAt'>;

export function logDecision(
  { trx, theCase, adminId, now }: Hearing,
  decision: NewDecision,
): Promise<DecisionRow> {
  return trx
    .insertInto('decisions')
    .values({
      ...decision,
      caseId: theCase.id,
      memberId: theCase.memberId,
      adminId,
      decidedAt: now.toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A mute is part of the decision that caused it, so reversing one leaves any other in force. */
export async function muteEndOf(db: Db, userId: string, now: Date): Promise<string | null> {
  const mutes = await standingDecisions(db)
    .where('memberId', '=', userId)
    .where('mutedUntil', '>', now.toISOString())
    .execute();
  return mutes.at(-1)?.mutedUntil ?? null;
}
