import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { DateOrder } from '@/core/devices/imports';
import { inBatches } from '@/core/entries/batch';
import type { GlucoseValue } from '@/core/entries/values';
import { MINUTE_MS } from '@/core/time';
import { readDate } from '@/server/imports/dates';
import type { ReadingRow } from '@/server/imports/rows';
import type { Skips } from '@/server/imports/skips';
import { instantsIn, trackRepeatedHours } from '@/server/imports/wallClock';

export interface FileReading {
  /** The same in every export of this reading, even one whose seconds a spreadsheet has dropped. */
  key: string;
  time: number;
  value: GlucoseValue;
}

interface Calendar {
  zone: string;
  order: DateOrder;
  now: Date;
}

/** Gives each row its instant, and leaves out those that repeat another. */
export async function timeReadings(
  rows: ReadingRow[],
  { zone, order, now }: Calendar,
  skips: Skips,
): Promise<FileReading[]> {
  const instantsOf = instantsIn(zone);
  const isSecondPass = trackRepeatedHours();
  const midnights = new Map<string, number>();
  const readings = new Map<string, FileReading>();

  function wallOf({ date, clockMs }: ReadingRow): number {
    const midnight = midnights.get(date) ?? readDate(date, order) ?? NaN;
    midnights.set(date, midnight);
    return midnight + clockMs;
  }

  function add(reading: ReadingRow): void {
    const { row, value } = reading;
    const wall = wallOf(reading);
    if (Number.isNaN(wall)) return skips.add('badTime', row);

    const minute = Math.floor(wall / MINUTE_MS);
    const choices = instantsOf(wall).map((time, pass) => ({
      key: `${minute}:${pass}:${value.mgdl}`,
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
