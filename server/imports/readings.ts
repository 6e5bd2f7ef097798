import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { DateOrder } from '@/core/devices/imports';
import { inBatches } from '@/core/entries/batch';
import type { GlucoseValue } from '@/core/entries/values';
import { MINUTE_MS } from '@/core/time';
import { instantsOfWallTime } from '@/core/zones';
import { readDate } from '@/server/imports/dates';
import { trackRepeatedHours } from '@/server/imports/repeatedHours';
import type { ReadingRow } from '@/server/imports/rows';
import type { Skips } from '@/server/imports/skips';

export interface FileReading {
  key: number;
  time: number;
  value: GlucoseValue;
}

interface Calendar {
  zone: string;
  order: DateOrder;
  now: Date;
}

/**
 * The wall-clock minute, one digit for the pass of a repeated hour, and three for the value. Every
 * export of a reading gives the same key, even one whose seconds a spreadsheet has dropped.
 */
function keyOf(wall: number, pass: number, { mgdl }: GlucoseValue): number {
  return Math.floor(wall / MINUTE_MS) * 10_000 + pass * 1000 + mgdl;
}

/** Gives each row its instant, and leaves out those that repeat another. */
export async function timeReadings(
  rows: ReadingRow[],
  { zone, order, now }: Calendar,
  skips: Skips,
): Promise<FileReading[]> {
  const isSecondPass = trackRepeatedHours();
  const midnights = new Map<string, number>();
  const readings = new Map<number, FileReading>();

  function wallOf({ date, clockMs }: ReadingRow): number {
    const midnight = midnights.get(date) ?? readDate(date, order) ?? NaN;
    midnights.set(date, midnight);
    return midnight + clockMs;
  }

  function add(reading: ReadingRow): void {
    const { row, value } = reading;
    const wall = wallOf(reading);
    if (Number.isNaN(wall)) return skips.add('badTime', row);

    const choices = instantsOfWallTime(wall, zone).map((time, pass) => ({
      key: keyOf(wall, pass, value),
      time,
      value,
    }));
    if (choices.length > 1 && isSecondPass(wall)) choices.reverse();
    const choice = choices.find(({ key }) => !readings.has(key));

    if (!choice) skips.add('repeat', row);
    else if (choice.time > now.getTime()) skips.add('future', row);
    else readings.set(choice.key, choice);
  }

  const [first, last] = [rows[0], rows.at(-1)];
  const isNewestFirst = first && last && wallOf(first) > wallOf(last);
  for (const batch of inBatches(isNewestFirst ? rows.toReversed() : rows)) {
    batch.forEach(add);
    await letOthersRun();
  }
  return [...readings.values()].sort((a, b) => a.time - b.time);
}
