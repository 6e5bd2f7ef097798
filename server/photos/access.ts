import { photoUrlOf } from '@/core/photos/photo';
import type { UserRow } from '@/server/accounts/tables';
import { readableMember } from '@/server/coaches/access';
import type { Db } from '@/server/database/connect';
import { Refusal } from '@/server/http/refusal';

export interface PhotoKey {
  ownerId: string;
  id: string;
}

export async function isOnAnEntry(db: Db, { ownerId, id }: PhotoKey): Promise<boolean> {
  const entry = await db
    .selectFrom('entries')
    .select('id')
    .where('userId', '=', ownerId)
    .where('photoUrl', '=', photoUrlOf(ownerId, id))
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

/** Those who were sent the photo in a chat. */
export async function recipientsOf(db: Db, { ownerId, id }: PhotoKey): Promise<string[]> {
  const messages = await db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'senderId')
    .select('recipientId')
    .distinct()
    .where('imageUrl', '=', photoUrlOf(ownerId, id))
    .where('deletedRequestedAt', 'is', null)
    .execute();
  return messages.map(({ recipientId }) => recipientId);
}

async function mayReadLogs(db: Db, viewer: UserRow, memberId: string): Promise<boolean> {
  try {
    await readableMember(db, viewer, memberId);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** The one rule for photos: their owner sees them, and so does whoever may see what shows them. */
export async function maySeePhoto(db: Db, viewer: UserRow, photo: PhotoKey): Promise<boolean> {
  if (viewer.id === photo.ownerId) return true;
  if ((await recipientsOf(db, photo)).includes(viewer.id)) return true;
  return (await mayReadLogs(db, viewer, photo.ownerId)) && isOnAnEntry(db, photo);
}
