import type {
  BaseSample,
  CategorySampleTyped,
  CorrelationSampleTyped,
  QuantitySampleTyped,
  QueryStatisticsResponse,
  WorkoutSampleTyped,
} from '@kingstinct/react-native-healthkit';
import type { DeviceRecord } from '@/core/devices/records';
import type { StepsByDay } from '@/core/devices/stepTotals';
import type { GlucoseContext } from '@/core/entries/values';
import { localDay, toInstant } from '@/core/time';

export const SYSTOLIC = 'HKQuantityTypeIdentifierBloodPressureSystolic';
export const DIASTOLIC = 'HKQuantityTypeIdentifierBloodPressureDiastolic';

const MMHG_PER_KPA = 7.50062;

/** HKBloodGlucoseMealTime */
const CONTEXTS: Record<number, GlucoseContext> = { 1: 'pre-meal', 2: 'post-meal' };
/** HKCategoryValueSleepAnalysis. The others are "in bed" and "awake". */
const ASLEEP = [1, 3, 4, 5];
/** HKWorkoutActivityType */
const WORKOUTS: Record<number, string> = {
  13: 'cycle',
  20: 'strength',
  24: 'walk',
  37: 'run',
  46: 'swim',
  50: 'strength',
  52: 'walk',
  57: 'yoga',
};

type Sample = Pick<BaseSample, 'uuid' | 'startDate' | 'sourceRevision'>;

function identify({ uuid, startDate, sourceRevision }: Sample) {
  return {
    deviceRecordId: uuid,
    origin: sourceRevision.source.bundleIdentifier,
    takenAt: toInstant(startDate),
  };
}

export function fromGlucose(
  sample: QuantitySampleTyped<'HKQuantityTypeIdentifierBloodGlucose'>,
): DeviceRecord {
  const context = CONTEXTS[sample.metadata.HKBloodGlucoseMealTime ?? 0] ?? 'random';
  return { ...identify(sample), type: 'glucose', value: { mgdl: sample.quantity, context } };
}

export function fromVital(
  kind: 'weight' | 'heartRate',
  sample: Sample & { quantity: number },
): DeviceRecord {
  return { ...identify(sample), type: 'vital', value: { kind, numbers: [sample.quantity] } };
}

/** With one half missing it is still sent, so that the member hears it was unusable. */
export function fromBloodPressure(sample: CorrelationSampleTyped): DeviceRecord {
  const halves = sample.objects.filter((each) => 'quantityType' in each);
  // This query takes no unit, and answers in the one that the member prefers.
  function half(type: string): number {
    const { quantity = 0, unit } = halves.find((each) => each.quantityType === type) ?? {};
    return unit === 'kPa' ? Math.round(quantity * MMHG_PER_KPA) : quantity;
  }
  return {
    ...identify(sample),
    type: 'vital',
    value: { kind: 'bp', numbers: [half(SYSTOLIC), half(DIASTOLIC)] },
  };
}

export function fromSleep(
  sample: CategorySampleTyped<'HKCategoryTypeIdentifierSleepAnalysis'>,
): DeviceRecord[] {
  if (!ASLEEP.includes(sample.value)) return [];
  const value = { start: toInstant(sample.startDate), end: toInstant(sample.endDate) };
  return [{ ...identify(sample), type: 'sleep', takenAt: value.end, value }];
}

export function fromWorkout(
  workout: Sample & Pick<WorkoutSampleTyped, 'workoutActivityType' | 'duration'>,
): DeviceRecord {
  const kind = WORKOUTS[workout.workoutActivityType] ?? 'other';
  const minutes = Math.round(workout.duration.quantity / 60);
  return { ...identify(workout), type: 'activity', value: { kind, minutes, steps: 0 } };
}

export function fromStepStatistics(
  days: readonly QueryStatisticsResponse[],
  zone: string,
): StepsByDay {
  const totals: StepsByDay = {};
  for (const { startDate, sumQuantity } of days) {
    if (startDate && sumQuantity) totals[localDay(startDate, zone)] = sumQuantity.quantity;
  }
  return totals;
}
