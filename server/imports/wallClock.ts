import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS } from '@/core/time';

/** A sensor reads at most once a minute, so rows closer than this are from different passes. */
const SAME_TICK_MS = 30_000;

/**
 * Gives the instants at which a zone's clocks showed a wall time (written as if in UTC): two in the
 * hour that repeats, else one. Asking the zone is slow, so a day without a change asks only twice.
 */
export function instantsIn(zone: string): (wall: number) => [number] | [number, number] {
  const offsetAt = (time: number): number => Math.round(tzOffset(zone, new Date(time)) * MINUTE_MS);
  const offsetsByDay = new Map<number, [number, number]>();

  return (wall) => {
    const day = Math.floor(wall / DAY_MS);
    const offsets = offsetsByDay.get(day) ?? [
      offsetAt((day - 1) * DAY_MS),
      offsetAt((day + 2) * DAY_MS),
    ];
    offsetsByDay.set(day, offsets);
    const [before, after] = offsets;
    // A time that the clocks skipped is from a device that had not been put forward yet.
    if (before === after || offsetAt(wall - after) !== after) return [wall - before];
    return offsetAt(wall - before) === before ? [wall - before, wall - after] : [wall - after];
  };
}

/**
 * Tells, for each row of a repeated hour in turn, whether it is from the second pass. Files list
 * the passes one after the other, or interleaved by wall time.
 */
export function trackRepeatedHours(): (wall: number) => boolean {
  let previous = -Infinity;
  let hasGoneBack = false;

  return (wall) => {
    const step = wall - previous;
    previous = wall;
    if (Math.abs(step) > DAY_MS) hasGoneBack = false;
    else if (step <= -SAME_TICK_MS) hasGoneBack = true;
    return hasGoneBack || Math.abs(step) < SAME_TICK_MS;
  };
}
