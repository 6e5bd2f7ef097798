import type { Insertable } from 'kysely';
import { isSanction } from '@/core/moderation/decision';
import { isUrgent } from '@/core/moderation/report';
import { lockUser } from '@/server/accounts/users';
import type { Participation } from '@/server/challenges/participations';
import type { PostRow } from '@/server/circles/tables';
import type { Db } from '@/server/database/connect';
import type { Tables } from '@/server/database/tables';
import { notFound } from '@/server/http/refusal';
import { standingDecisions, type Hearing } from '@/server/moderation/decisions';
import type { CaseRow, ReportRow } from '@/server/moderation/tables';

export const PRIORITIES = { urgent: 1, ordinary: 2 };

export function findCase(db: Db, id: string): Promise<CaseRow> {
  return db
    .selectFrom('cases')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('case'));
}

export function caseOfPost(trx: Db, post: PostRow): Promise<CaseRow> {
  return trx
    .insertInto('cases')
    .values({
      subject: post.parentId ? 'comment' : 'post',
      postId: post.id,
      memberId: post.authorId,
      place: trx.selectFrom('circles').select('title').where('id', '=', post.circleId),
      evidence: post.text,
    })
    .onConflict((conflict) => conflict.column('postId').doUpdateSet({ evidence: post.text }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function caseOfRow(trx: Db, { id, userId, title }: Participation): Promise<CaseRow> {
  return trx
    .insertInto('cases')
    .values({ subject: 'row', participationId: id, memberId: userId, place: title })
    .onConflict((conflict) => conflict.column('participationId').doUpdateSet({ place: title }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function addReport(
  trx: Db,
  report: Omit<Insertable<Tables['reports']>, 'createdAt'>,
  now: Date,
): Promise<ReportRow> {
  const added = await trx
    .insertInto('reports')
    .values({ ...report, createdAt: now.toISOString() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await refreshCase(trx, report.caseId);
  return added;
}

/** A deleted post's text outlives its reports only as the grounds of a hiding, which can be appealed. */
async function dropSpentEvidence(trx: Db, { id, postId }: CaseRow): Promise<void> {
  const livePost = await trx
    .selectFrom('posts')
    .select('id')
    .where('id', '=', postId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (livePost) return;
  const standing = await standingDecisions(trx).where('caseId', '=', id).execute();
  if (standing.some(({ action }) => isSanction(action))) return;
  await trx.updateTable('cases').set({ evidence: null }).where('id', '=', id).execute();
}

/** Gives a case its place in the queue, or none, after any change to its reports or appeals. */
export async function refreshCase(trx: Db, id: string): Promise<void> {
  const theCase = await trx
    .selectFrom('cases')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const reports = await trx
    .selectFrom('reports')
    .select(['reason', 'createdAt'])
    .where('caseId', '=', id)
    .where('state', '=', 'open')
    .execute();
  const appeals = await trx
    .selectFrom('appeals')
    .select('createdAt')
    .where('caseId', '=', id)
    .where('state', '=', 'open')
    .execute();
  const [waitingSince] = [...reports, ...appeals].map(({ createdAt }) => createdAt).sort();

  const update = trx.updateTable('cases').where('id', '=', id);
  if (waitingSince) {
    const priority = reports.some(({ reason }) => isUrgent(reason))
      ? PRIORITIES.urgent
      : PRIORITIES.ordinary;
    await update.set({ waitingSince, priority }).execute();
  } else {
    await update.set({ waitingSince: null }).execute();
    if (theCase.evidence !== null) await dropSpentEvidence(trx, theCase);
  }
}

export type Moderator = Pick<Hearing, 'adminId' | 'now'>;

/** Decisions about one member take turns, with each other and with that member's posts and syncs. */
export async function hear(
  db: Db,
  caseId: string,
  moderator: Moderator,
  decide: (hearing: Hearing) => Promise<void>,
): Promise<void> {
  const { memberId } = await findCase(db, caseId);
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, memberId);
    await decide({ ...moderator, trx, theCase: await findCase(trx, caseId) });
    await refreshCase(trx, caseId);
  });
}
