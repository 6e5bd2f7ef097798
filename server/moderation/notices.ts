import { sql, type Insertable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { ModerationNotice } from '@/core/moderation/notice';
import type { Db } from '@/server/database/connect';
import type { Tables } from '@/server/database/tables';
import { toPage, type Page, type PageQuery } from '@/server/http/paging';
import { logEntries } from '@/server/moderation/log';

/** A notice shows how its matter stands now, so news of the same matter brings it back unread. */
export async function notify(
  trx: Db,
  notice: Omit<Insertable<Tables['moderationNotices']>, 'sentAt'>,
  now: Date,
): Promise<void> {
  const fresh = { sentAt: now.toISOString(), isRead: false };
  await trx
    .insertInto('moderationNotices')
    .values({ ...notice, ...fresh })
    .onConflict((conflict) => conflict.columns(['userId', 'aboutId']).doUpdateSet(fresh))
    .execute();
}

export async function listNotices(
  db: Db,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<ModerationNotice>> {
  let query = db
    .selectFrom('moderationNotices as notices')
    .innerJoin('cases', 'cases.id', 'notices.caseId')
    .leftJoin('posts', (join) =>
      join.onRef('posts.id', '=', 'cases.postId').on('deletedAt', 'is', null),
    )
    .select('posts.id as postId')
    .select(['notices.id', 'kind', 'aboutId', 'sentAt', 'isRead', 'subject', 'place', 'evidence'])
    .select(({ selectFrom }) =>
      jsonObjectFrom(
        selectFrom('reports').select(['reason', 'state']).whereRef('reports.id', '=', 'aboutId'),
      ).as('report'),
    )
    .where('userId', '=', userId);
  if (cursor) {
    query = query.where(sql<boolean>`(sent_at, notices.id) < (${cursor.at}, ${cursor.id})`);
  }
  const rows = await query
    .orderBy('sentAt', 'desc')
    .orderBy('notices.id', 'desc')
    .limit(limit + 1)
    .execute();

  const decisions = await logEntries(db)
    .where(sql<boolean>`id = any(${rows.map(({ aboutId }) => aboutId)})`)
    .execute();
  const notices = rows.map(({ aboutId, evidence, postId, ...notice }) => {
    const decision = decisions.find(({ id }) => id === aboutId) ?? null;
    const isAboutText = decision?.action === 'hide' || decision?.action === 'remove';
    const post = isAboutText ? { text: evidence, postId } : { text: null, postId: null };
    return { ...notice, ...post, decision };
  });
  return toPage(notices, limit, ({ sentAt, id }) => ({ at: sentAt, id }));
}

export async function countUnreadNotices(db: Db, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('moderationNotices')
    .select(sql<number>`count(*)`.as('count'))
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
  return count;
}

export async function markNoticesRead(db: Db, userId: string, upTo: string): Promise<void> {
  await db
    .updateTable('moderationNotices')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('sentAt', '<=', upTo)
    .execute();
}
