import { randomUUID } from 'node:crypto';
import { sql, type Selectable } from 'kysely';
import { entriesOfType, type Entry, type EntryOf } from '@/core/entries/entry';
import { alertFor, type GlucoseAlert } from '@/core/glucose/alerts';
import { EPISODE_GAP_MS, episodesOf, type Episode } from '@/core/glucose/episodes';
import { LOW_BELOW_MGDL, VERY_HIGH_ABOVE_MGDL, VERY_LOW_BELOW_MGDL } from '@/core/glucose/ranges';
import { DAY_MS, shiftInstant } from '@/core/time';
import type { Db } from '@/server/database/connect';
import type { EntryChanges } from '@/server/entries/changes';
import { entriesOf } from '@/server/entries/read';
import type { FlagTables } from '@/server/flags/tables';

const FLAG_WITHIN_MS = 7 * DAY_MS;

type Flag = Selectable<FlagTables['flags']>;

/** Oldest first, with both ends included. */
export async function deviceLowsAndHighs(
  db: Db,
  userId: string,
  first: string,
  last: string,
): Promise<EntryOf<'glucose'>[]> {
  const readings = await entriesOf(db, userId)
    .where('type', '=', 'glucose')
    .where('source', '=', 'device')
    .where('takenAt', '>=', first)
    .where('takenAt', '<=', last)
    .where(sql<boolean>`mgdl not between ${LOW_BELOW_MGDL} and ${VERY_HIGH_ABOVE_MGDL}`)
    .orderBy('takenAt')
    .execute();
  return entriesOfType(readings, 'glucose');
}

function timesOn(side: GlucoseAlert, entries: Entry[]): string[] {
  return entriesOfType(entries, 'glucose')
    .filter(({ source, value }) => source === 'device' && alertFor(value.mgdl) === side)
    .map((reading) => reading.takenAt);
}

/** An episode that a coach has seen stays seen as it goes on, unless it turns into an urgent low. */
function seenAtOf(episode: Episode, earlier: Flag[]): string | null {
  const isUrgent = ({ mgdl }: { mgdl: number }): boolean => mgdl < VERY_LOW_BELOW_MGDL;
  if (isUrgent(episode.worst) && !earlier.some(isUrgent)) return null;
  if (earlier.some((flag) => !flag.seenAt)) return null;
  return earlier[0]?.seenAt ?? null;
}

function flagsFor(userId: string, episodes: Episode[], oldFlags: Flag[]): Flag[] {
  const usedIds = new Set<string>();
  return episodes.map((episode) => {
    const { side, firstAt, lastAt, worst } = episode;
    const earlier = oldFlags.filter((flag) => flag.firstAt <= lastAt && flag.lastAt >= firstAt);
    const id = earlier.find((flag) => !usedIds.has(flag.id))?.id ?? randomUUID();
    usedIds.add(id);
    const seenAt = seenAtOf(episode, earlier);
    return { id, userId, entryId: null, side, mgdl: worst.mgdl, firstAt, lastAt, seenAt };
  });
}

/**
 * Device readings raise one flag an episode. The episodes around a change are worked out afresh
 * from the stored readings, so the order of their arrival cannot matter.
 */
export async function updateEpisodeFlags(
  trx: Db,
  userId: string,
  side: GlucoseAlert,
  { added, removed }: EntryChanges,
  now: Date,
): Promise<void> {
  const oldest = shiftInstant(now, -FLAG_WITHIN_MS);
  const touched = [
    ...timesOn(side, added).filter((time) => time >= oldest),
    ...timesOn(side, removed),
  ];
  if (touched.length === 0) return;
  const earliest = (times: string[]): string => times.reduce((a, b) => (a < b ? a : b));
  const latest = (times: string[]): string => times.reduce((a, b) => (a > b ? a : b));

  const oldFlags = await trx
    .deleteFrom('flags')
    .where('userId', '=', userId)
    .where('entryId', 'is', null)
    .where('side', '=', side)
    .where('lastAt', '>=', shiftInstant(earliest(touched), -EPISODE_GAP_MS))
    .where('firstAt', '<=', shiftInstant(latest(touched), EPISODE_GAP_MS))
    .returningAll()
    .execute();

  const reach = [...touched, ...oldFlags.flatMap((flag) => [flag.firstAt, flag.lastAt])];
  const wasFlagged = (time: string): boolean =>
    oldFlags.some((flag) => flag.firstAt <= time && time <= flag.lastAt);
  const readings = (await deviceLowsAndHighs(trx, userId, earliest(reach), latest(reach)))
    .filter(({ value }) => alertFor(value.mgdl) === side)
    .filter(({ takenAt }) => takenAt >= oldest || wasFlagged(takenAt));

  const flags = flagsFor(userId, episodesOf(readings), oldFlags);
  if (flags.length > 0) await trx.insertInto('flags').values(flags).execute();
}
