import type { Block } from '@/core/circles/circle';
import type { UserRow } from '@/server/accounts/tables';
import { readPost } from '@/server/circles/read';
import type { Db } from '@/server/database/connect';
import { Refusal } from '@/server/http/refusal';

/** Members never learn each other's ids, so a block names a post and falls on its author. */
export async function blockAuthor(db: Db, user: UserRow, postId: string): Promise<void> {
  const { authorId, authorName, isMine } = await readPost(db, user, postId);
  if (isMine) throw new Refusal(400, 'own_post', 'You cannot block yourself.');
  await db
    .insertInto('blocks')
    .values({ blockerId: user.id, blockedId: authorId, name: authorName })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function listBlocks(db: Db, userId: string): Promise<Block[]> {
  return db
    .selectFrom('blocks')
    .select(['id', 'name'])
    .where('blockerId', '=', userId)
    .orderBy('name')
    .execute();
}

export async function unblock(db: Db, userId: string, blockId: string): Promise<void> {
  await db.deleteFrom('blocks').where('blockerId', '=', userId).where('id', '=', blockId).execute();
}
