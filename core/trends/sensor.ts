import { z } from 'zod';
import { sum } from '@/core/numbers';
import { DAY_MS, HOUR_MS, MINUTE_MS, msBetween, type Period } from '@/core/time';
import { unbroken } from '@/core/trends/series';

/** The slowest sensors report every 15 minutes, give or take a few. Any longer is a gap. */
export const SENSOR_GAP_MS = 18 * MINUTE_MS;

/** Nobody pricks a finger this many times in a row, each within an hour of the last. */
const SESSION_READINGS = 12;
const SESSION_GAP_MS = HOUR_MS;

/** How long before a period to look, so that its first readings are known for a sensor's. */
export const SENSOR_LEAD_IN_MS = SESSION_READINGS * SENSOR_GAP_MS;

export const GMI_DAYS = 14;
export const GMI_WEAR_PERCENT = 70;

/** Device readings with no gap between them. */
export interface Run {
  firstAt: string;
  lastAt: string;
  count: number;
}

export const sensorUseSchema = z.object({
  /** Of the period, as far as it has passed. */
  wearPercent: z.number(),
  /** From the sensor's first reading to its last. A day that has begun counts. */
  days: z.number(),
  /** Of that time alone. */
  wearWhileUsedPercent: z.number(),
});
export type SensorUse = z.infer<typeof sensorUseSchema>;

function withoutMeters(runs: Run[]): Run[] {
  return unbroken(
    runs,
    (before, after) => msBetween(before.lastAt, after.firstAt) <= SESSION_GAP_MS,
  )
    .filter((session) => sum(session.map((run) => run.count)) >= SESSION_READINGS)
    .flat();
}

/** A run's last reading stands for one more of its intervals, as each of the others does. */
function endOf({ firstAt, lastAt, count }: Run): number {
  return Date.parse(lastAt) + (count > 1 ? msBetween(firstAt, lastAt) / (count - 1) : 0);
}

/** Wear is time covered, not readings counted, so neither a faster sensor nor a second adds any. */
export function sensorUseOf(deviceRuns: Run[], period: Period, now: Date): SensorUse | null {
  const start = Date.parse(period.from);
  const end = Math.min(Date.parse(period.to), now.getTime());
  const worn = withoutMeters(deviceRuns)
    .filter((run) => run.lastAt >= period.from)
    .map((run) => ({
      on: Math.max(Date.parse(run.firstAt), start),
      off: Math.min(endOf(run), end),
    }))
    .filter(({ on, off }) => on < off);
  const [first, last] = [worn[0], worn.at(-1)];
  if (!first || !last) return null;

  const wornMs = sum(worn.map(({ on, off }) => off - on));
  const usedMs = last.off - first.on;
  return {
    wearPercent: (100 * wornMs) / (end - start),
    // One reading past a whole number of days does not begin another.
    days: Math.max(1, Math.ceil((usedMs - SENSOR_GAP_MS) / DAY_MS)),
    wearWhileUsedPercent: (100 * wornMs) / usedMs,
  };
}

export function gmiOf(meanMgdl: number | null, sensor: SensorUse | null): number | null {
  if (meanMgdl === null || !sensor) return null;
  if (sensor.days < GMI_DAYS || sensor.wearWhileUsedPercent < GMI_WEAR_PERCENT) return null;
  return 3.31 + 0.02392 * meanMgdl;
}
