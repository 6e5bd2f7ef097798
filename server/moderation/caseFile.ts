import { sql } from 'kysely';
import type { CaseFile, CaseReport } from '@/core/moderation/case';
import { SANCTIONS } from '@/core/moderation/decision';
import { findParticipation } from '@/server/challenges/participations';
import { daysOf } from '@/server/challenges/totals';
import { ensureProfile } from '@/server/community/profiles';
import type { Db } from '@/server/database/connect';
import { findCase } from '@/server/moderation/cases';
import { muteEndOf } from '@/server/moderation/decisions';
import { logEntries } from '@/server/moderation/log';
import type { CaseRow } from '@/server/moderation/tables';

const COMMENTS_EACH_SIDE = 3;
const PAST_SANCTIONS = 20;

/** With its thread: the opening post, and the comments on either side of the reported text. */
async function describePost(db: Db, id: string): Promise<CaseFile['post']> {
  const post = await db
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const openingId = post.parentId ?? id;
  const lines = db
    .selectFrom('posts')
    .leftJoin('communityProfiles', 'userId', 'authorId')
    .select([
      'id',
      'name as authorName',
      'text',
      'createdAt',
      sql<boolean>`id = ${id}`.as('isSubject'),
    ]);
  const comments = lines.where('parentId', '=', openingId);

  const [opening, upToSubject, after] = await Promise.all([
    lines.where('id', '=', openingId).execute(),
    comments
      .where(sql<boolean>`(created_at, id) <= (${post.createdAt}, ${id})`)
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(COMMENTS_EACH_SIDE + 1)
      .execute(),
    comments
      .where(sql<boolean>`(created_at, id) > (${post.createdAt}, ${id})`)
      .orderBy('createdAt')
      .orderBy('id')
      .limit(COMMENTS_EACH_SIDE)
      .execute(),
  ]);
  return {
    hidden: post.hidden,
    isDeleted: post.deletedAt !== null,
    thread: [...opening, ...upToSubject.reverse(), ...after],
  };
}

async function describeRow(db: Db, id: string): Promise<CaseFile['row']> {
  const row = await findParticipation(db, id);
  const days = await daysOf(db, row);
  return { ...row, days: days.filter(({ amount, struck }) => amount > 0 || struck) };
}

function reportsOf(db: Db, caseId: string): Promise<CaseReport[]> {
  return db
    .selectFrom('reports')
    .leftJoin('communityProfiles', 'userId', 'reporterId')
    .selectAll('reports')
    .select('name as reporterName')
    .where('caseId', '=', caseId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

async function recordOf(db: Db, { id, memberId }: CaseRow, now: Date): Promise<CaseFile['record']> {
  const [verdicts, sanctions, mutedUntil] = await Promise.all([
    db
      .selectFrom('reports')
      .innerJoin('cases', 'cases.id', 'reports.caseId')
      .select([
        sql<number>`count(*) filter (where state = 'upheld')`.as('upheld'),
        sql<number>`count(*) filter (where state = 'dismissed')`.as('dismissed'),
      ])
      .where('memberId', '=', memberId)
      .where('caseId', '<>', id)
      .executeTakeFirstOrThrow(),
    logEntries(db)
      .where('memberId', '=', memberId)
      .where('caseId', '<>', id)
      .where('action', 'in', SANCTIONS)
      .limit(PAST_SANCTIONS)
      .execute(),
    muteEndOf(db, memberId, now),
  ]);
  return { ...verdicts, sanctions, mutedUntil };
}

/** All that an admin needs to decide a case. */
export async function readCaseFile(db: Db, id: string, now: Date): Promise<CaseFile> {
  const theCase = await findCase(db, id);
  return {
    ...theCase,
    memberName: (await ensureProfile(db, theCase.memberId)).name,
    post: theCase.postId ? await describePost(db, theCase.postId) : null,
    row: theCase.participationId ? await describeRow(db, theCase.participationId) : null,
    reports: await reportsOf(db, id),
    decisions: await logEntries(db).where('caseId', '=', id).execute(),
    record: await recordOf(db, theCase, now),
  };
}
