import { sql, type AliasedRawBuilder } from 'kysely';
import type { ReportedReply } from '@/core/aiCoach/exchange';
import type { Db } from '@/server/database/connect';
import { toPage, type Page, type PageQuery } from '@/server/http/paging';
import { notFound } from '@/server/http/refusal';

export function isReported(
  table: 'aiExchanges' | 'nudges',
): AliasedRawBuilder<boolean, 'isReported'> {
  return sql<boolean>`exists (
    select from ai_reports
    where user_id = ${sql.ref(`${table}.userId`)} and reply_id = ${sql.ref(`${table}.id`)}
  )`.as('isReported');
}

/** Copies one of the member's replies or nudges for the admins, who can read nothing else of the chat. */
export async function reportReply(
  db: Db,
  userId: string,
  replyId: string,
  now: Date,
): Promise<void> {
  const { rows } = await sql<{ text: string }>`
    select reply as text from ai_exchanges
    where user_id = ${userId} and id = ${replyId} and reply is not null
    union all
    select text from nudges where user_id = ${userId} and id = ${replyId}
  `.execute(db);
  if (!rows[0]) throw notFound('reply');
  await db
    .insertInto('aiReports')
    .values({ userId, replyId, text: rows[0].text, reportedAt: now.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The oldest first. */
export async function listOpenReports(
  db: Db,
  { limit, cursor }: PageQuery,
): Promise<Page<ReportedReply>> {
  let reports = db
    .selectFrom('aiReports')
    .select(['id', 'text', 'reportedAt'])
    .where('reviewedAt', 'is', null)
    .orderBy('reportedAt')
    .orderBy('id')
    .limit(limit + 1);
  if (cursor) {
    reports = reports.where(sql<boolean>`(reported_at, id) > (${cursor.at}, ${cursor.id})`);
  }
  return toPage(await reports.execute(), limit, ({ reportedAt, id }) => ({ at: reportedAt, id }));
}

export async function markReviewed(db: Db, id: string, now: Date): Promise<void> {
  await db
    .updateTable('aiReports')
    .set({ reviewedAt: now.toISOString() })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('report'));
}
