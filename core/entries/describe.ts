import type { Draft, EntryType } from '@/core/entries/entry';
import type { GlucoseContext, GlucoseValue, MealItem, VitalKind } from '@/core/entries/values';
import { formatGlucose, type GlucoseUnit } from '@/core/glucose/units';
import { roundTo, sum } from '@/core/numbers';
import { MINUTE_MS, msBetween } from '@/core/time';
import { formatCount, formatDuration, plural } from '@/core/wording';

export const TYPE_LABELS: Record<EntryType, string> = {
  glucose: 'Glucose',
  meal: 'Meal',
  activity: 'Activity',
  vital: 'Vital',
  sleep: 'Sleep',
  medicine: 'Medicine',
};

export const CONTEXT_LABELS: Record<GlucoseContext, string> = {
  random: 'Any time',
  fasting: 'Fasting',
  'pre-meal': 'Before a meal',
  'post-meal': 'After a meal',
};

export const VITAL_LABELS: Record<VitalKind, string> = {
  weight: 'Weight',
  bp: 'Blood pressure',
  heartRate: 'Heart rate',
  hba1c: 'HbA1c',
};

export const VITAL_UNITS: Record<VitalKind, string> = {
  weight: 'kg',
  bp: 'mmHg',
  heartRate: 'bpm',
  hba1c: '%',
};

/** The kinds that the form offers. A device or a typed phrase may bring others. */
export const ACTIVITY_LABELS: Record<string, string> = {
  steps: 'Steps',
  walk: 'Walk',
  run: 'Run',
  cycle: 'Cycle',
  swim: 'Swim',
  strength: 'Strength',
  yoga: 'Yoga',
  other: 'Other',
};

export const DOSE_MARK_LABELS = { taken: 'Taken', skipped: 'Skipped' };

const BEYOND_SENSOR_LABELS = { low: 'Low', high: 'High' };

export function describeReading({ mgdl, beyondSensor }: GlucoseValue, unit: GlucoseUnit): string {
  return beyondSensor ? BEYOND_SENSOR_LABELS[beyondSensor] : formatGlucose(mgdl, unit);
}

export function carbsOf(items: MealItem[]): number {
  return roundTo(sum(items.map((item) => item.carbsG)), 1);
}

export interface Description {
  /** The figure, such as "82 kg". */
  headline: string;
  /** What it is a figure of, such as "Weight". */
  subject: string;
}

export function describeEntry({ type, value }: Draft, unit: GlucoseUnit): Description {
  switch (type) {
    case 'glucose':
      return {
        headline: describeReading(value, unit),
        subject: value.context === 'random' ? 'Glucose' : CONTEXT_LABELS[value.context],
      };
    case 'meal':
      return {
        headline: `${formatCount(carbsOf(value.items))} g carbs`,
        subject: value.items.map((item) => item.name).join(', '),
      };
    case 'activity': {
      const figures = [];
      if (value.minutes > 0) figures.push(formatDuration(value.minutes));
      if (value.steps > 0 || value.minutes === 0) figures.push(plural(value.steps, 'step'));
      return { headline: figures.join(' · '), subject: ACTIVITY_LABELS[value.kind] ?? value.kind };
    }
    case 'vital': {
      const figure = value.numbers.map((number) => roundTo(number, 1)).join('/');
      const space = value.kind === 'hba1c' ? '' : ' ';
      return {
        headline: `${figure}${space}${VITAL_UNITS[value.kind]}`,
        subject: VITAL_LABELS[value.kind],
      };
    }
    case 'sleep':
      return {
        headline: formatDuration(msBetween(value.start, value.end) / MINUTE_MS),
        subject: 'Sleep',
      };
    case 'medicine':
      return {
        headline: [value.name, value.dose].filter(Boolean).join(' ') || TYPE_LABELS.medicine,
        subject: DOSE_MARK_LABELS[value.status],
      };
  }
}
