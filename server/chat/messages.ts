import { sql, type RawBuilder } from 'kysely';
import { messageSchema, type Message, type NewMessage } from '@/core/chat/message';
import { photoUrlOf } from '@/core/photos/photo';
import { requireWritable, type Side } from '@/server/chat/conversations';
import type { Db } from '@/server/database/connect';
import { toPage, type Page, type PageQuery } from '@/server/http/paging';
import { notFound, Refusal } from '@/server/http/refusal';

const COLUMNS = messageSchema.keyof().options;

function positionOf(id: string, conversationId: string): RawBuilder<number> {
  return sql`(select position from messages where id = ${id} and conversation_id = ${conversationId})`;
}

async function urlOfOwnPhoto(db: Db, userId: string, photoId: string): Promise<string> {
  await db
    .selectFrom('photos')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '=', photoId)
    .executeTakeFirstOrThrow(() => notFound('photo'));
  return photoUrlOf(userId, photoId);
}

/** A message sent again gives the stored one, even if the chat has since become read-only. */
export function storeMessage(
  db: Db,
  side: Side,
  { id, text, photoId }: Omit<NewMessage, 'conversationId'>,
  now: Date,
): Promise<{ message: Message; isNew: boolean }> {
  const { conversationId, userId, otherId } = side;
  return db.transaction().execute(async (trx) => {
    // One at a time, so that a receipt never covers an earlier message that was yet to show.
    await trx
      .selectFrom('conversations')
      .select('id')
      .where('id', '=', conversationId)
      .forNoKeyUpdate()
      .execute();
    const known = await trx
      .selectFrom('messages')
      .select(COLUMNS)
      .where('id', '=', id)
      .where('conversationId', '=', conversationId)
      .where('senderId', '=', userId)
      .executeTakeFirst();
    if (known) return { message: known, isNew: false };

    await requireWritable(trx, side, now);
    const message = await trx
      .insertInto('messages')
      .values({
        id,
        conversationId,
        senderId: userId,
        recipientId: otherId,
        text,
        imageUrl: photoId && (await urlOfOwnPhoto(trx, userId, photoId)),
        sentAt: now.toISOString(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(COLUMNS)
      .executeTakeFirstOrThrow(() => new Refusal(409, 'id_taken', 'Another message has that id.'));
    return { message, isNew: true };
  });
}

/** Newest first. */
export async function listMessages(
  db: Db,
  { conversationId }: Side,
  { limit, cursor }: PageQuery,
): Promise<Page<Message>> {
  let messages = db
    .selectFrom('messages')
    .select(COLUMNS)
    .where('conversationId', '=', conversationId)
    .orderBy('position', 'desc')
    .limit(limit + 1);
  if (cursor) messages = messages.where('position', '<', positionOf(cursor.id, conversationId));
  return toPage(await messages.execute(), limit, ({ sentAt, id }) => ({ at: sentAt, id }));
}

/** Marks what was received up to a message, and says whether any of it was unread. */
export async function markRead(
  db: Db,
  { conversationId, userId }: Side,
  upTo: string,
  readAt: string,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('messages')
    .set({ readAt })
    .where('conversationId', '=', conversationId)
    .where('recipientId', '=', userId)
    .where('readAt', 'is', null)
    .where('position', '<=', positionOf(upTo, conversationId))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
