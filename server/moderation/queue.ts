import { sql, type NotNull } from 'kysely';
import type { QueueFilter, QueueItem } from '@/core/moderation/case';
import type { Reason } from '@/core/moderation/report';
import type { Db } from '@/server/database/connect';
import { toPage, type Page, type PageQuery } from '@/server/http/paging';
import { PRIORITIES } from '@/server/moderation/cases';

/** Self-harm and dangerous advice first, then whatever has waited longest. */
export async function listQueue(
  db: Db,
  { filter, limit, cursor }: PageQuery & { filter: QueueFilter },
): Promise<Page<QueueItem>> {
  let items = db
    .selectFrom('cases')
    .select(['id', 'subject', 'place', 'evidence', 'waitingSince'])
    .select([
      sql<string>`(select name from community_profiles where user_id = member_id)`.as('memberName'),
      sql<
        Reason[]
      >`array(select reason from reports where case_id = cases.id and state = 'open')`.as(
        'reasons',
      ),
      sql<boolean>`(select count(*) > 0 from appeals where case_id = cases.id and state = 'open')`.as(
        'hasAppeal',
      ),
    ])
    .where('waitingSince', 'is not', null)
    .$narrowType<{ waitingSince: NotNull }>();

  if (filter !== 'all') {
    items = items.where('subject', filter === 'leaderboards' ? '=' : '<>', 'row');
  }
  if (cursor) {
    const priority = sql`coalesce((select priority from cases where id = ${cursor.id}), ${PRIORITIES.urgent})`;
    items = items.where(
      sql<boolean>`(priority, waiting_since, id) > (${priority}, ${cursor.at}, ${cursor.id})`,
    );
  }
  const rows = await items
    .orderBy('priority')
    .orderBy('waitingSince')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ waitingSince, id }) => ({ at: waitingSince, id }));
}

export function countQueue(db: Db): Promise<{ waiting: number; urgent: number }> {
  return db
    .selectFrom('cases')
    .select([
      sql<number>`count(*)`.as('waiting'),
      sql<number>`count(*) filter (where priority = ${PRIORITIES.urgent})`.as('urgent'),
    ])
    .where('waitingSince', 'is not', null)
    .executeTakeFirstOrThrow();
}
