import { openURL } from 'expo-linking';
import {
  aggregateGroupByPeriod,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type HealthConnectRecordResult,
  type RecordType,
} from 'react-native-health-connect';
import {
  FIRST_SYNC_DAYS,
  KindRefused,
  type Access,
  type HealthKind,
  type RecordPage,
} from '@/core/devices/records';
import { readStepTotals, type StepsByDay } from '@/core/devices/stepTotals';
import { DAY_MS, shiftInstant, type Period } from '@/core/time';
import { fromChanges, fromRecord } from '@/services/health/healthConnectRecords';
import type { HealthSource } from '@/services/health/healthSource';

const STORE_PAGE = 'market://details?id=com.google.android.apps.healthdata';
const { SDK_AVAILABLE, SDK_UNAVAILABLE } = SdkAvailabilityStatus;

const RECORD_TYPES: Record<HealthKind, RecordType> = {
  glucose: 'BloodGlucose',
  steps: 'Steps',
  workouts: 'ExerciseSession',
  sleep: 'SleepSession',
  weight: 'Weight',
  bloodPressure: 'BloodPressure',
  restingHeartRate: 'RestingHeartRate',
};

interface Cursor {
  from: string;
  changesToken: string;
  /** Present until the history has been read. */
  pageToken?: string;
}

async function readHistory(recordType: RecordType, cursor: Cursor): Promise<RecordPage> {
  const { records, pageToken } = await readRecords(recordType, {
    timeRangeFilter: { operator: 'after', startTime: cursor.from },
    pageToken: cursor.pageToken,
  });
  return {
    records: records.flatMap((record) =>
      fromRecord({ ...record, recordType } as HealthConnectRecordResult),
    ),
    deletedIds: [],
    // The last page's token is null on some Android versions and empty on others.
    next: JSON.stringify({ ...cursor, pageToken: pageToken || undefined }),
    hasMore: true,
  };
}

/** A token gives no history. It is taken first, so that nothing written meanwhile is missed. */
async function startReading(recordType: RecordType, from: string): Promise<RecordPage> {
  const { nextChangesToken } = await getChanges({ recordTypes: [recordType] });
  return readHistory(recordType, { from, changesToken: nextChangesToken });
}

async function readOn(recordType: RecordType, cursor: Cursor): Promise<RecordPage> {
  if (cursor.pageToken) return readHistory(recordType, cursor);
  const changes = await getChanges({ changesToken: cursor.changesToken });
  if (changes.changesTokenExpired) return startReading(recordType, cursor.from);
  return {
    ...fromChanges(changes),
    next: JSON.stringify({ ...cursor, changesToken: changes.nextChangesToken }),
    hasMore: changes.hasMore,
  };
}

async function stepsIn({ from, to }: Period): Promise<StepsByDay> {
  const days = await aggregateGroupByPeriod({
    recordType: 'Steps',
    timeRangeFilter: { operator: 'between', startTime: from, endTime: to },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // A group starts at a local time with no offset, such as 2027-01-31T00:00.
  return Object.fromEntries(
    days.map((day) => [day.startTime.slice(0, 10), day.result.COUNT_TOTAL]),
  );
}

async function connect(): Promise<Access> {
  const status = await getSdkStatus();
  if (status === SDK_UNAVAILABLE) return 'unavailable';
  if (status !== SDK_AVAILABLE) return 'needsUpdate';
  await initialize();
  await requestPermission([
    ...Object.values(RECORD_TYPES).map((recordType) => ({
      accessType: 'read' as const,
      recordType,
    })),
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
  return (await getGrantedPermissions()).length > 0 ? 'granted' : 'refused';
}

export function healthConnect(now: () => Date, phoneZone: () => string): HealthSource {
  return {
    platform: 'healthConnect',
    connect,
    async read(since, kind) {
      const recordType = RECORD_TYPES[kind];
      await initialize();
      const granted = await getGrantedPermissions();
      if (!granted.some((permission) => permission.recordType === recordType)) {
        throw new KindRefused();
      }

      if (kind === 'steps') return readStepTotals(since, stepsIn, now(), phoneZone());
      if (since) return readOn(recordType, JSON.parse(since));
      return startReading(recordType, shiftInstant(now(), -FIRST_SYNC_DAYS * DAY_MS));
    },
    // Revoking takes effect only at the next start, where it would undo a reconnect made meanwhile.
    disconnect: async () => {},
    async openSettings() {
      if ((await getSdkStatus()) === SDK_AVAILABLE) openHealthConnectSettings();
      else await openURL(STORE_PAGE);
    },
  };
}
