import { randomUUID } from 'node:crypto';
import { carbsOf } from '@/core/entries/describe';
import type { DraftOf, Entry } from '@/core/entries/entry';
import { sum } from '@/core/numbers';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  msBetween,
  shiftInstant,
  toInstant,
  type Period,
} from '@/core/time';
import { vary } from '@/dev/seed/variety';

const READING_EVERY_MS = 5 * MINUTE_MS;
const MGDL_PER_CARB_GRAM = 1.4;

/** Peaks about an hour after the meal, and has faded by four. */
function riseFrom(meal: DraftOf<'meal'>, time: number): number {
  const hours = msBetween(meal.takenAt, time) / HOUR_MS;
  if (hours <= 0) return 0;
  return carbsOf(meal.value.items) * MGDL_PER_CARB_GRAM * (hours * Math.exp(1 - hours)) ** 2;
}

/** Slow waves of unrelated lengths, so that no two days are alike and a few dip low. */
function baselineAt(time: number): number {
  const hours = time / HOUR_MS;
  return (
    114 +
    22 * Math.sin(hours / 2.3) +
    18 * Math.sin(hours / 7.1) +
    12 * Math.sin(hours / 53) +
    8 * Math.sin(hours * 1.3)
  );
}

export function sensorReadings({ from, to }: Period, meals: DraftOf<'meal'>[] = []): Entry[] {
  const readings: Entry[] = [];
  for (let time = Date.parse(from); time < Date.parse(to); time += READING_EVERY_MS) {
    const mgdl =
      baselineAt(time) + sum(meals.map((meal) => riseFrom(meal, time))) + vary(String(time), -3, 3);
    readings.push({
      id: randomUUID(),
      type: 'glucose',
      source: 'device',
      origin: 'Dexcom',
      deviceRecordId: `sensor:${time}`,
      takenAt: toInstant(time),
      value: { mgdl: Math.round(mgdl), context: 'random' },
    });
  }
  return readings;
}

export function lastDaysOfReadings(days: number, now: Date): Entry[] {
  return sensorReadings({ from: shiftInstant(now, -days * DAY_MS), to: toInstant(now) });
}
