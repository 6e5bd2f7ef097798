import type { Person } from '@/core/accounts/user';
import {
  IN_RANGE_UP_TO_MGDL,
  LOW_BELOW_MGDL,
  RANGE_LABELS,
  VERY_HIGH_ABOVE_MGDL,
  VERY_LOW_BELOW_MGDL,
  type GlucoseRange,
} from '@/core/glucose/ranges';
import { glucoseNumber, type GlucoseUnit } from '@/core/glucose/units';
import { DAY_MS, MINUTE_MS } from '@/core/time';
import type { GlucoseTrend } from '@/core/trends/glucose';
import { formatCount, formatDuration, plural } from '@/core/wording';

export const TARGETS_NOTE =
  'These are the usual targets for type 1 and type 2 diabetes. A care team may set others, as in pregnancy or old age.';

const HIGHEST_FIRST: GlucoseRange[] = ['veryHigh', 'high', 'inRange', 'low', 'veryLow'];

/** How far apart in mg/dL two neighbouring numbers of each unit are. */
const STEP_MGDL: Record<GlucoseUnit, number> = { 'mg/dL': 1, 'mmol/L': 1.8 };

export interface Target {
  text: string;
  isMet: boolean;
}

export interface RangeRow {
  range: GlucoseRange;
  label: string;
  limits: string;
  count: number;
  /** A share of the time with a sensor, and else a number of readings. */
  amount: string;
  target?: Target;
}

/** The consensus set its targets for sensor data, in type 1 and type 2. */
export function hasTargets({ sensor }: GlucoseTrend, { conditions }: Person): boolean {
  return sensor !== null && (conditions.includes('type1') || conditions.includes('type2'));
}

export function describeTarget({ text, isMet }: Target): string {
  return `${isMet ? 'Meets' : 'Outside'} target: ${text}`;
}

export function limitsOf(range: GlucoseRange, unit: GlucoseUnit): string {
  const shown = (mgdl: number): string => glucoseNumber(mgdl, unit);
  const step = STEP_MGDL[unit];
  return {
    veryLow: `below ${shown(VERY_LOW_BELOW_MGDL)}`,
    low: `${shown(VERY_LOW_BELOW_MGDL)}–${shown(LOW_BELOW_MGDL - step)}`,
    inRange: `${shown(LOW_BELOW_MGDL)}–${shown(IN_RANGE_UP_TO_MGDL)}`,
    high: `${shown(IN_RANGE_UP_TO_MGDL + step)}–${shown(VERY_HIGH_ABOVE_MGDL)}`,
    veryHigh: `above ${shown(VERY_HIGH_ABOVE_MGDL)}`,
  }[range];
}

/** Rounding never turns "some" into none or "nearly all" into all. */
export function formatShare(percent: number, decimals: number = 0): string {
  const least = 10 ** -decimals;
  if (percent > 0 && percent < least) return `<${least.toFixed(decimals)}%`;
  if (percent === 0 || percent === 100) return `${percent}%`;
  return `${Math.min(percent, 100 - least).toFixed(decimals)}%`;
}

function targetsOf({ count, rangeCounts }: GlucoseTrend): Record<GlucoseRange, Target> {
  const { veryLow, low, inRange, high, veryHigh } = rangeCounts;
  const percent = (readings: number): number => (100 * readings) / count;
  return {
    veryHigh: { text: 'under 5%', isMet: percent(veryHigh) < 5 },
    high: { text: 'under 25% with very high', isMet: percent(high + veryHigh) < 25 },
    inRange: { text: 'over 70%', isMet: percent(inRange) > 70 },
    low: { text: 'under 4% with very low', isMet: percent(low + veryLow) < 4 },
    veryLow: { text: 'under 1%', isMet: percent(veryLow) < 1 },
  };
}

export function rangeRowsOf(trend: GlucoseTrend, person: Person): RangeRow[] {
  const targets = hasTargets(trend, person) ? targetsOf(trend) : undefined;
  return HIGHEST_FIRST.map((range) => {
    const count = trend.rangeCounts[range];
    return {
      range,
      label: RANGE_LABELS[range],
      limits: limitsOf(range, person.glucoseUnit),
      count,
      amount: trend.sensor ? formatShare((100 * count) / trend.count, 1) : formatCount(count),
      target: targets?.[range],
    };
  });
}

export function describeInRange(
  { count, rangeCounts, sensor }: GlucoseTrend,
  unit: GlucoseUnit,
): { title: string; headline: string; sentence: string } {
  const range = `${limitsOf('inRange', unit)} ${unit}`;
  if (!sensor) {
    return {
      title: 'Readings by range',
      headline: `${formatCount(rangeCounts.inRange)} of ${plural(count, 'reading')} in range`,
      sentence: `The range is ${range}. Finger-sticks show moments, not the time between them.`,
    };
  }
  const share = rangeCounts.inRange / count;
  return {
    title: 'Time in range',
    headline: formatShare(100 * share),
    sentence: `About ${formatDuration((share * DAY_MS) / MINUTE_MS)} a day at ${range}.`,
  };
}
