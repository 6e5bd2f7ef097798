import type {
  GetChangesResults,
  HealthConnectRecordResult,
  RecordResult,
} from 'react-native-health-connect';
import { PART_MARK, type DeviceRecord, type RecordPage } from '@/core/devices/records';
import type { Draft } from '@/core/entries/entry';
import type { GlucoseContext, SleepValue, VitalValue } from '@/core/entries/values';
import { MINUTE_MS, msBetween, toInstant } from '@/core/time';

/** RelationToMeal */
const CONTEXTS: Record<number, GlucoseContext> = { 2: 'fasting', 3: 'pre-meal', 4: 'post-meal' };
/** SleepStageType. The others are "unknown", and kinds of being awake. */
const ASLEEP = [2, 4, 5, 6];
const UNKNOWN_STAGE = 0;
/** ExerciseType */
const WORKOUTS: Record<number, string> = {
  8: 'cycle',
  9: 'cycle',
  37: 'walk',
  56: 'run',
  57: 'run',
  70: 'strength',
  73: 'swim',
  74: 'swim',
  79: 'walk',
  81: 'strength',
  83: 'yoga',
};

/** The unbroken stretches of sleep in a session. Without stages, that is all of it. */
function stretchesAsleep({
  startTime,
  endTime,
  stages = [],
}: RecordResult<'SleepSession'>): SleepValue[] {
  const hasStages = stages.some(({ stage }) => stage !== UNKNOWN_STAGE);
  const spans = hasStages
    ? stages.filter(({ stage }) => ASLEEP.includes(stage))
    : [{ startTime, endTime }];
  const stretches: SleepValue[] = [];
  for (const span of spans) {
    const [start, end] = [toInstant(span.startTime), toInstant(span.endTime)];
    const previous = stretches.at(-1);
    if (previous?.end === start) previous.end = end;
    else stretches.push({ start, end });
  }
  return stretches;
}

function vital(time: string, value: VitalValue): Draft[] {
  return [{ type: 'vital', takenAt: toInstant(time), value }];
}

function draftsOf(record: HealthConnectRecordResult): Draft[] {
  switch (record.recordType) {
    case 'BloodGlucose': {
      const mgdl = record.level.inMilligramsPerDeciliter;
      const context = CONTEXTS[record.relationToMeal] ?? 'random';
      return [{ type: 'glucose', takenAt: toInstant(record.time), value: { mgdl, context } }];
    }
    case 'Weight':
      return vital(record.time, { kind: 'weight', numbers: [record.weight.inKilograms] });
    case 'RestingHeartRate':
      return vital(record.time, { kind: 'heartRate', numbers: [record.beatsPerMinute] });
    case 'BloodPressure':
      return vital(record.time, {
        kind: 'bp',
        numbers: [record.systolic.inMillimetersOfMercury, record.diastolic.inMillimetersOfMercury],
      });
    case 'ExerciseSession': {
      const minutes = Math.round(msBetween(record.startTime, record.endTime) / MINUTE_MS);
      const value = { kind: WORKOUTS[record.exerciseType] ?? 'other', minutes, steps: 0 };
      return [{ type: 'activity', takenAt: toInstant(record.startTime), value }];
    }
    case 'SleepSession':
      return stretchesAsleep(record).map((value) => ({ type: 'sleep', takenAt: value.end, value }));
    default:
      return [];
  }
}

function idOf(record: HealthConnectRecordResult): string {
  return record.metadata?.id ?? '';
}

export function fromRecord(record: HealthConnectRecordResult): DeviceRecord[] {
  return draftsOf(record).map((draft, part) => ({
    ...draft,
    deviceRecordId: draft.type === 'sleep' ? `${idOf(record)}${PART_MARK}${part}` : idOf(record),
    origin: record.metadata?.dataOrigin,
  }));
}

export function fromChanges(
  changes: GetChangesResults,
): Pick<RecordPage, 'records' | 'deletedIds'> {
  const deleted = new Set(changes.deletionChanges.map((change) => change.recordId));
  const standing = changes.upsertionChanges
    .map((change) => change.record)
    .filter((record) => !deleted.has(idOf(record)));
  // A changed session may now have fewer stretches, so its old ones go first.
  const sessions = standing.filter((record) => record.recordType === 'SleepSession');
  return { records: standing.flatMap(fromRecord), deletedIds: [...deleted, ...sessions.map(idOf)] };
}
