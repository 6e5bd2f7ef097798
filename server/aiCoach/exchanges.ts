import { sql, type SelectQueryBuilder } from 'kysely';
import type { Exchange } from '@/core/aiCoach/exchange';
import { isReported } from '@/server/aiCoach/reports';
import type { Db } from '@/server/database/connect';
import type { Tables } from '@/server/database/tables';
import { toPage, type Page, type PageQuery } from '@/server/http/paging';

/** Those that have their reply, newest first. */
export function exchangesOf(
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'aiExchanges', Exchange> {
  return db
    .selectFrom('aiExchanges')
    .select(['id', 'text', 'reply', 'isFixed', 'sentAt', isReported('aiExchanges')])
    .where('userId', '=', userId)
    .where('reply', 'is not', null)
    .orderBy('position', 'desc')
    .$narrowType<{ reply: string }>();
}

export async function listExchanges(
  db: Db,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Exchange>> {
  let exchanges = exchangesOf(db, userId).limit(limit + 1);
  if (cursor) {
    const place = sql<number>`(select position from ai_exchanges where user_id = ${userId} and id = ${cursor.id})`;
    exchanges = exchanges.where('position', '<', place);
  }
  return toPage(await exchanges.execute(), limit, ({ sentAt, id }) => ({ at: sentAt, id }));
}
