import { sql, type RawBuilder } from 'kysely';
import type { Conversation } from '@/core/chat/message';
import { planOf } from '@/server/billing/plan';
import type { Db } from '@/server/database/connect';
import { notFound, Refusal } from '@/server/http/refusal';

const PREVIEW_LENGTH = 120;

/** One person's place in a conversation. */
export interface Side {
  conversationId: string;
  userId: string;
  otherId: string;
}

/** The one rule for who is in a conversation. It ends for both when either deletes their account. */
function conversationsOf(userId: string): RawBuilder<unknown> {
  return sql`(
    select conversations.*, users.id as other_id, users.name as other_name
    from conversations
    join users on users.id = case when member_id = ${userId} then coach_id else member_id end
    where (member_id = ${userId} or coach_id = ${userId}) and deleted_requested_at is null
  )`;
}

export async function sideIn(db: Db, conversationId: string, userId: string): Promise<Side> {
  const { rows } = await sql<{ otherId: string }>`
    select other_id from ${conversationsOf(userId)} mine where id = ${conversationId}
  `.execute(db);
  if (!rows[0]) throw notFound('conversation');
  return { conversationId, userId, otherId: rows[0].otherId };
}

const IS_ASSIGNED = sql`exists (
  select from assignments
  where (assignments.member_id, assignments.coach_id)
    in ((mine.member_id, mine.coach_id), (mine.coach_id, mine.member_id))
)`;

/** Who may see a user's presence: those with whom they have a conversation, and still work. */
export async function contactsOf(db: Db, userId: string): Promise<string[]> {
  const { rows } = await sql<{ otherId: string }>`
    select other_id from ${conversationsOf(userId)} mine where ${IS_ASSIGNED}
  `.execute(db);
  return rows.map(({ otherId }) => otherId);
}

/** Gives each of a user's assignments its conversation, which then outlives it. */
async function openConversations(db: Db, userId: string): Promise<void> {
  await sql`
    insert into conversations (member_id, coach_id)
    select member_id, coach_id from assignments where member_id = ${userId} or coach_id = ${userId}
    order by member_id, coach_id
    on conflict do nothing
  `.execute(db);
}

/** The latest first. */
export async function listConversations(
  db: Db,
  userId: string,
  now: Date,
): Promise<Conversation[]> {
  await openConversations(db, userId);
  const { rows } = await sql<Conversation>`
    select
      mine.*,
      left(latest.text, ${PREVIEW_LENGTH}) as last_text,
      latest.sender_id as last_sender_id,
      latest.sent_at as last_sent_at,
      (
        select count(*) from messages
        where conversation_id = mine.id and recipient_id = ${userId} and read_at is null
      ) as unread,
      exists (select from presences where user_id = other_id and expires_at > ${now})
        and ${IS_ASSIGNED} as is_online
    from ${conversationsOf(userId)} mine
    left join lateral (
      select * from messages where conversation_id = mine.id order by position desc limit 1
    ) latest on true
    where latest.id is not null or ${IS_ASSIGNED}
    order by latest.position desc nulls last, other_name
  `.execute(db);
  return rows;
}

/** Both sides need a standing assignment, and the member's Premium. */
export async function requireWritable(db: Db, { userId, otherId }: Side, now: Date): Promise<void> {
  const assignments = await db
    .selectFrom('assignments')
    .select('memberId')
    .where('memberId', 'in', [userId, otherId])
    .where('coachId', 'in', [userId, otherId])
    .execute();
  if (assignments.length === 0) {
    throw new Refusal(
      403,
      'not_assigned',
      'You no longer work together, so this chat is read-only.',
    );
  }

  for (const { memberId } of assignments) {
    if ((await planOf(db, memberId, now)) === 'premium') return;
  }

  throw assignments.some(({ memberId }) => memberId === userId)
    ? new Refusal(403, 'premium_required', 'Writing to a coach needs Premium.')
    : new Refusal(
        403,
        'member_not_premium',
        'This member has no Premium, so this chat is read-only.',
      );
}
