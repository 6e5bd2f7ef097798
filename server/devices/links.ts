import { randomUUID } from 'node:crypto';
import type { DeviceLink, HealthPlatform } from '@/core/devices/link';
import type { Db } from '@/server/database/connect';
import { removeSyncedEntries } from '@/server/entries/remove';
import { notFound } from '@/server/http/refusal';

const LINK_FIELDS = ['id', 'platform', 'connected', 'lastSyncAt'] as const;

export async function findLink(db: Db, userId: string): Promise<DeviceLink | null> {
  const link = await db
    .selectFrom('deviceLinks')
    .select(LINK_FIELDS)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return link ?? null;
}

export function connectLink(db: Db, userId: string, platform: HealthPlatform): Promise<DeviceLink> {
  return db
    .insertInto('deviceLinks')
    .values({ userId, platform, connected: true })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ platform, connected: true }))
    .returning(LINK_FIELDS)
    .executeTakeFirstOrThrow();
}

export async function recordSync(db: Db, userId: string, now: Date): Promise<void> {
  await db
    .updateTable('deviceLinks')
    .set({ lastSyncAt: now.toISOString() })
    .where('userId', '=', userId)
    .execute();
}

export function disconnectLink(
  db: Db,
  userId: string,
  synced: 'keep' | 'remove',
  now: Date,
): Promise<DeviceLink> {
  return db.transaction().execute(async (trx) => {
    if (synced === 'remove') await removeSyncedEntries(trx, userId, now);
    return trx
      .updateTable('deviceLinks')
      .set({ connected: false, id: synced === 'remove' ? randomUUID() : undefined })
      .where('userId', '=', userId)
      .returning(LINK_FIELDS)
      .executeTakeFirstOrThrow(() => notFound('connection'));
  });
}
