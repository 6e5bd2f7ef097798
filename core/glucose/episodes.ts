import { z } from 'zod';
import type { DraftOf } from '@/core/entries/entry';
import { glucoseValueSchema } from '@/core/entries/values';
import { alertFor } from '@/core/glucose/alerts';
import { MINUTE_MS, msBetween } from '@/core/time';

export const EPISODE_GAP_MS = 30 * MINUTE_MS;

export const episodeSchema = z.object({
  side: z.enum(['low', 'high']),
  firstAt: z.string(),
  lastAt: z.string(),
  /** The reading furthest from the range. */
  worst: glucoseValueSchema,
});
export type Episode = z.infer<typeof episodeSchema>;

/** Joins lows, and joins highs, that are at most 30 minutes apart. Give readings oldest first. */
export function episodesOf(readings: DraftOf<'glucose'>[]): Episode[] {
  const episodes: Episode[] = [];
  const latest = new Map<Episode['side'], Episode>();
  for (const { takenAt, value } of readings) {
    const side = alertFor(value.mgdl);
    if (!side) continue;
    const episode = latest.get(side);
    if (episode && msBetween(episode.lastAt, takenAt) <= EPISODE_GAP_MS) {
      const { mgdl } = episode.worst;
      if (side === 'low' ? value.mgdl < mgdl : value.mgdl > mgdl) episode.worst = value;
      episode.lastAt = takenAt;
    } else {
      const begun = { side, firstAt: takenAt, lastAt: takenAt, worst: value };
      latest.set(side, begun);
      episodes.push(begun);
    }
  }
  return episodes;
}
