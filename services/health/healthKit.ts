import {
  isHealthDataAvailable,
  queryCategorySamplesWithAnchor,
  queryCorrelationSamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';
import {
  FIRST_SYNC_DAYS,
  type DeviceRecord,
  type HealthKind,
  type RecordPage,
} from '@/core/devices/records';
import { readStepTotals, type StepsByDay } from '@/core/devices/stepTotals';
import { MAX_BATCH_SIZE } from '@/core/entries/batch';
import { DAY_MS, shiftInstant, type Period } from '@/core/time';
import {
  DIASTOLIC,
  fromBloodPressure,
  fromGlucose,
  fromSleep,
  fromStepStatistics,
  fromVital,
  fromWorkout,
  SYSTOLIC,
} from '@/services/health/healthKitRecords';
import type { HealthSource } from '@/services/health/healthSource';

const GLUCOSE = 'HKQuantityTypeIdentifierBloodGlucose';
const STEPS = 'HKQuantityTypeIdentifierStepCount';
const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';
const PULSE = 'HKQuantityTypeIdentifierRestingHeartRate';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const PRESSURE = 'HKCorrelationTypeIdentifierBloodPressure';
const WORKOUTS = 'HKWorkoutTypeIdentifier';

type SampleKind = Exclude<HealthKind, 'steps'>;

interface Query {
  limit: number;
  anchor?: string;
  filter: { date: { startDate: Date } };
}

interface Reply {
  records: DeviceRecord[];
  deletedSamples: readonly { uuid: string }[];
  samples: readonly { uuid: string }[];
  newAnchor: string;
}

async function querySamples(kind: SampleKind, query: Query): Promise<Reply> {
  switch (kind) {
    case 'glucose': {
      const reply = await queryQuantitySamplesWithAnchor(GLUCOSE, { ...query, unit: 'mg/dL' });
      return { ...reply, records: reply.samples.map(fromGlucose) };
    }
    case 'weight': {
      const reply = await queryQuantitySamplesWithAnchor(WEIGHT, { ...query, unit: 'kg' });
      return { ...reply, records: reply.samples.map((each) => fromVital('weight', each)) };
    }
    case 'restingHeartRate': {
      const reply = await queryQuantitySamplesWithAnchor(PULSE, { ...query, unit: 'count/min' });
      return { ...reply, records: reply.samples.map((each) => fromVital('heartRate', each)) };
    }
    case 'sleep': {
      const reply = await queryCategorySamplesWithAnchor(SLEEP, query);
      return { ...reply, records: reply.samples.flatMap(fromSleep) };
    }
    case 'bloodPressure': {
      const { correlations, ...reply } = await queryCorrelationSamplesWithAnchor(PRESSURE, query);
      return { ...reply, samples: correlations, records: correlations.map(fromBloodPressure) };
    }
    case 'workouts': {
      const { workouts, ...reply } = await queryWorkoutSamplesWithAnchor(query);
      return { ...reply, samples: workouts, records: workouts.map(fromWorkout) };
    }
  }
}

async function readSamples(since: string | null, kind: SampleKind, now: Date): Promise<RecordPage> {
  const { from, anchor }: { from: string; anchor?: string } = since
    ? JSON.parse(since)
    : { from: shiftInstant(now, -FIRST_SYNC_DAYS * DAY_MS) };
  const filter = { date: { startDate: new Date(from) } };
  const reply = await querySamples(kind, { limit: MAX_BATCH_SIZE, anchor, filter });

  const size = reply.samples.length + reply.deletedSamples.length;
  return {
    records: reply.records,
    deletedIds: reply.deletedSamples.map((sample) => sample.uuid),
    // A refusal reads as an empty page. Staying put brings the history once access is granted.
    next: JSON.stringify({ from, anchor: size > 0 ? reply.newAnchor : anchor }),
    hasMore: size >= MAX_BATCH_SIZE,
  };
}

async function stepsIn({ from, to }: Period, zone: string): Promise<StepsByDay> {
  const date = { startDate: new Date(from), endDate: new Date(to) };
  const days = await queryStatisticsCollectionForQuantity(
    STEPS,
    ['cumulativeSum'],
    date.startDate,
    { day: 1 },
    { unit: 'count', filter: { date } },
  );
  return fromStepStatistics(days, zone);
}

export function healthKit(now: () => Date, phoneZone: () => string): HealthSource {
  return {
    platform: 'appleHealth',
    async connect() {
      if (!isHealthDataAvailable()) return 'unavailable';
      await requestAuthorization({
        toRead: [GLUCOSE, STEPS, WORKOUTS, SLEEP, WEIGHT, SYSTOLIC, DIASTOLIC, PULSE],
      });
      // HealthKit never tells an app that reading was refused.
      return 'granted';
    },
    read: (since, kind) =>
      kind === 'steps'
        ? readStepTotals(since, (period) => stepsIn(period, phoneZone()), now(), phoneZone())
        : readSamples(since, kind, now()),
    // An app cannot give its access back. Only the member can, in the Health app.
    disconnect: async () => {},
    async openSettings() {
      await openURL('x-apple-health://');
    },
  };
}
