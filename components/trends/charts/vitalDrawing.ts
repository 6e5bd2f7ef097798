import { numberAxis, periodAxis } from '@/components/trends/charts/axes';
import {
  DOT_RADIUS,
  dotsPath,
  SMALL_DOT_RADIUS,
  type Drawing,
} from '@/components/trends/charts/drawing';
import type { Period } from '@/core/time';
import type { Measurement } from '@/core/trends/indicators';

const LARGE_DOTS_UP_TO = 20;

/** Keeps a change of a few hundred grams from filling the chart. */
const HEADROOM = 0.005;

/** A line for each of a measurement's numbers, in these colours. Dots show when it was measured. */
export function vitalDrawing(
  measurements: Measurement[],
  colors: string[],
  period: Period,
  zone: string,
): Drawing {
  const radius = measurements.length > LARGE_DOTS_UP_TO ? SMALL_DOT_RADIUS : DOT_RADIUS;
  const values = measurements.flatMap(({ numbers }) => numbers);
  const lines = colors.map((color, index) => ({
    color,
    points: measurements.flatMap(({ at, numbers }) =>
      numbers.slice(index, index + 1).map((y) => ({ x: Date.parse(at), y })),
    ),
  }));
  return {
    xAxis: periodAxis(period, zone),
    yAxis: numberAxis([Math.min(...values) * (1 - HEADROOM), Math.max(...values) * (1 + HEADROOM)]),
    traces: lines.map(({ color, points }) => ({ color, stretches: [points] })),
    dots: (frame) =>
      lines.map(({ color, points }) => ({ d: dotsPath(frame, points, radius), fill: color })),
  };
}
