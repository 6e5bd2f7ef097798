import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

const MAX_REMEMBERED_DAYS = 100_000;
const offsetsAtUtcMidnight = new Map<string, number>();

function lookUpOffset(zone: string, time: number): number {
  return Math.round(tzOffset(zone, new Date(time)) * millisecondsInMinute);
}

function offsetAtStartOf(utcDay: number, zone: string): number {
  const key = `${zone} ${utcDay}`;
  const offset = offsetsAtUtcMidnight.get(key) ?? lookUpOffset(zone, utcDay * millisecondsInDay);
  if (offsetsAtUtcMidnight.size >= MAX_REMEMBERED_DAYS) offsetsAtUtcMidnight.clear();
  offsetsAtUtcMidnight.set(key, offset);
  return offset;
}

/**
 * How many milliseconds a zone's clocks are ahead of UTC. Asking Intl is slow, above all on a
 * phone, so a day without a clock change asks only for its two ends.
 */
export function offsetAt(time: number, zone: string): number {
  const utcDay = Math.floor(time / millisecondsInDay);
  const offset = offsetAtStartOf(utcDay, zone);
  return offset === offsetAtStartOf(utcDay + 1, zone) ? offset : lookUpOffset(zone, time);
}

/**
 * When a zone's clocks showed a wall time, which is written as if in UTC: twice in the hour that
 * repeats, else once. A time that they skipped is read as if they had not been put forward yet.
 */
export function instantsOfWallTime(wall: number, zone: string): [number] | [number, number] {
  const before = offsetAt(wall - millisecondsInDay, zone);
  const after = offsetAt(wall + millisecondsInDay, zone);
  if (before === after || offsetAt(wall - after, zone) !== after) return [wall - before];
  return offsetAt(wall - before, zone) === before ? [wall - before, wall - after] : [wall - after];
}
