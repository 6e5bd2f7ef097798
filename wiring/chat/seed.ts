import type { Cast } from '@/dev/seed/cast';
import type { Db } from '@/server/database/connect';

/** Demo data, after the cast and its logs exist. */
export async function seed(_db: Db, _cast: Cast, _now: Date): Promise<void> {}
