import { VITAL_UNITS } from '@/core/entries/describe';
import type { VitalKind } from '@/core/entries/values';
import { roundTo } from '@/core/numbers';
import { bmiOf, type VitalSeries } from '@/core/trends/indicators';

const DECIMALS: Record<VitalKind, number> = { weight: 1, bp: 0, heartRate: 0, hba1c: 1 };

export function vitalNumbers(kind: VitalKind, numbers: number[]): string {
  return numbers.map((number) => roundTo(number, DECIMALS[kind]).toFixed(DECIMALS[kind])).join('/');
}

export function withVitalUnit(kind: VitalKind, numbers: string): string {
  return kind === 'hba1c' ? `${numbers}%` : `${numbers} ${VITAL_UNITS[kind]}`;
}

function difference(kind: VitalKind, start: number, current: number): string {
  const change = roundTo(current, DECIMALS[kind]) - roundTo(start, DECIMALS[kind]);
  const size = vitalNumbers(kind, [Math.abs(change)]);
  if (change === 0) return size;
  return change > 0 ? `+${size}` : `−${size}`;
}

interface VitalCourse {
  start: string;
  /** Null after a single measurement. */
  change: string | null;
  current: string;
  currentAt: string;
  average: string;
}

export function courseOf(kind: VitalKind, { points, means }: VitalSeries): VitalCourse | null {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  const changes = last.numbers.map((number, index) =>
    difference(kind, first.numbers[index] ?? number, number),
  );
  return {
    start: vitalNumbers(kind, first.numbers),
    change: first === last ? null : changes.join('/'),
    current: vitalNumbers(kind, last.numbers),
    currentAt: last.at,
    average: vitalNumbers(kind, means),
  };
}

export function describeBmi(weights: VitalSeries, heightCm: number | null): string | undefined {
  const weightKg = weights.points.at(-1)?.numbers[0];
  return weightKg && heightCm ? `BMI ${bmiOf(weightKg, heightCm).toFixed(1)}` : undefined;
}
