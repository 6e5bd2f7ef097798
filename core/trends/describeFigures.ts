import type { Person } from '@/core/accounts/user';
import { CONTEXT_LABELS } from '@/core/entries/describe';
import { formatGlucose, type GlucoseUnit } from '@/core/glucose/units';
import { MINUTE_MS } from '@/core/time';
import { hasTargets, type Target } from '@/core/trends/describeRanges';
import { extremesOf, type GlucoseTrend, type Slot } from '@/core/trends/glucose';
import { GMI_DAYS, GMI_WEAR_PERCENT, type SensorUse } from '@/core/trends/sensor';
import { formatTime, plural } from '@/core/wording';

const CV_TARGET_PERCENT = 36;
const AVERAGE_LABELS = { ...CONTEXT_LABELS, random: 'Other times' };

interface KeyFigure {
  label: string;
  value: string;
  sentence: string;
  target?: Target;
}

function gmiFigure(gmiPercent: number | null, { days }: SensorUse): KeyFigure {
  const basis =
    gmiPercent === null
      ? `It needs a period with ${GMI_DAYS} days of sensor data at ${GMI_WEAR_PERCENT}% wear.`
      : `It comes from ${days} days of sensor data, and a lab result can differ.`;
  return {
    label: 'GMI',
    value: gmiPercent === null ? '–' : `${gmiPercent.toFixed(1)}%`,
    sentence: `An estimate of HbA1c. ${basis}`,
  };
}

function cvFigure(cvPercent: number, withTarget: boolean): KeyFigure {
  const target = { text: `${CV_TARGET_PERCENT}% or less`, isMet: cvPercent <= CV_TARGET_PERCENT };
  return {
    label: 'Variability (CV)',
    value: `${cvPercent.toFixed(1)}%`,
    sentence: 'How far glucose swings around its average. Lower is steadier.',
    target: withTarget ? target : undefined,
  };
}

export function keyFiguresOf(trend: GlucoseTrend, person: Person): KeyFigure[] {
  const { count, meanMgdl, cvPercent, gmiPercent, sensor, byContext } = trend;
  if (meanMgdl === null) return [];
  const average = (label: string, mgdl: number, readings: number): KeyFigure => ({
    label,
    value: formatGlucose(mgdl, person.glucoseUnit),
    sentence:
      readings === 1 ? 'A single reading.' : `The average of ${plural(readings, 'reading')}.`,
  });

  const contexts = byContext.some(({ context }) => context !== 'random') ? byContext : [];
  const figures = [
    average('Average glucose', meanMgdl, count),
    ...contexts.map((mean) => average(AVERAGE_LABELS[mean.context], mean.meanMgdl, mean.count)),
  ];
  if (sensor) figures.push(gmiFigure(gmiPercent, sensor));
  if (cvPercent !== null) figures.push(cvFigure(cvPercent, hasTargets(trend, person)));
  if (sensor) {
    const verdict =
      sensor.wearPercent >= GMI_WEAR_PERCENT
        ? 'That is enough for a fair picture.'
        : 'The figures tell only of that part.';
    figures.push({
      label: 'Sensor wear',
      value: `${Math.round(sensor.wearPercent)}%`,
      sentence: `The part of these days that a sensor covered. ${verdict}`,
    });
  }
  return figures;
}

export function summariseGlucose(trend: GlucoseTrend, unit: GlucoseUnit): string {
  if (trend.meanMgdl === null) return 'No glucose readings.';
  if (trend.count === 1) return `One reading, of ${formatGlucose(trend.meanMgdl, unit)}.`;
  const { lowest, highest } = extremesOf(trend);
  const spread = `from ${formatGlucose(lowest, unit)} to ${formatGlucose(highest, unit)}`;
  return `${plural(trend.count, 'reading')} ${spread}, averaging ${formatGlucose(trend.meanMgdl, unit)}.`;
}

export function formatMinuteOfDay(minute: number): string {
  return formatTime(minute * MINUTE_MS, 'UTC');
}

export function summariseTypicalDay(slots: Slot[], unit: GlucoseUnit): string {
  const [lowest, ...others] = [...slots].sort((a, b) => a.median - b.median);
  const highest = others.at(-1);
  if (!lowest || !highest) return 'There are too few readings to compare times of day.';
  const around = ({ minute, median }: Slot): string =>
    `around ${formatMinuteOfDay(minute)} (${formatGlucose(median, unit)})`;
  return `Usually highest ${around(highest)} and lowest ${around(lowest)}.`;
}
