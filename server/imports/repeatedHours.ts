import { DAY_MS } from '@/core/time';

/** A sensor reads at most once a minute, so rows closer than this are from different passes. */
const SAME_TICK_MS = 30_000;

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
