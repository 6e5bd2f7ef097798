import { episodesOf, type Episode } from '@/core/glucose/episodes';
import { DAY_MS, shiftInstant } from '@/core/time';
import type { Db } from '@/server/database/connect';
import { deviceLowsAndHighs } from '@/server/flags/episodes';

/** The lows and highs that devices saw in the last 24 hours, newest first. */
export async function recentEpisodes(db: Db, userId: string, now: Date): Promise<Episode[]> {
  const readings = await deviceLowsAndHighs(db, userId, shiftInstant(now, -DAY_MS), 'infinity');
  return episodesOf(readings).reverse();
}
