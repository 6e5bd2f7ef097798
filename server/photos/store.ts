import { z } from 'zod';
import { photoIdOf } from '@/core/photos/photo';
import { DAY_MS, shiftInstant } from '@/core/time';
import type { Db } from '@/server/database/connect';
import type { EntryChanges } from '@/server/entries/changes';
import { notFound, Refusal } from '@/server/http/refusal';
import { isOnAnEntry, recipientsOf, type PhotoKey } from '@/server/photos/access';

const MAX_PHOTOS_A_DAY = 200;

/** A known id is left as it is, so that sending twice is harmless. */
export async function storePhoto(
  db: Db,
  { ownerId, id }: PhotoKey,
  jpeg: Buffer,
  now: Date,
): Promise<void> {
  const { recent } = await db
    .selectFrom('photos')
    .select(({ fn }) => fn.countAll<number>().as('recent'))
    .where('userId', '=', ownerId)
    .where('createdAt', '>', shiftInstant(now, -DAY_MS))
    .executeTakeFirstOrThrow();
  if (recent >= MAX_PHOTOS_A_DAY) {
    throw new Refusal(
      429,
      'too_many_photos',
      `You can add ${MAX_PHOTOS_A_DAY} photos a day. Try again tomorrow.`,
    );
  }

  await db
    .insertInto('photos')
    .values({ userId: ownerId, id, jpeg, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function readPhoto(db: Db, { ownerId, id }: PhotoKey): Promise<Buffer> {
  const { jpeg } = await db
    .selectFrom('photos')
    .select('jpeg')
    .where('userId', '=', ownerId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('photo'));
  return jpeg;
}

export async function deletePhotoIfUnused(db: Db, photo: PhotoKey): Promise<void> {
  if ((await isOnAnEntry(db, photo)) || (await recipientsOf(db, photo)).length > 0) return;
  await db
    .deleteFrom('photos')
    .where('userId', '=', photo.ownerId)
    .where('id', '=', photo.id)
    .execute();
}

/** A photo goes with the last entry that shows it. */
export async function deletePhotosOfRemovedEntries(
  trx: Db,
  ownerId: string,
  { removed }: EntryChanges,
): Promise<void> {
  for (const { photoUrl } of removed) {
    const id = photoUrl && z.guid().safeParse(photoIdOf(photoUrl)).data;
    if (id) await deletePhotoIfUnused(trx, { ownerId, id });
  }
}
