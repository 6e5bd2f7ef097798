import * as binding from 'react-native-health-connect';
import { KindRefused } from '@/core/devices/records';
import { healthConnect } from '@/services/health/healthConnect';
import { fromChanges, fromRecord } from '@/services/health/healthConnectRecords';

vi.mock('expo-linking', () => ({}));
vi.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
  getSdkStatus: vi.fn(),
  initialize: vi.fn(),
  requestPermission: vi.fn(),
  getGrantedPermissions: vi.fn(async () => [{ recordType: 'Weight' }, { recordType: 'Steps' }]),
  getChanges: vi.fn(async () => ({
    upsertionChanges: [],
    deletionChanges: [],
    nextChangesToken: 'token',
    hasMore: false,
  })),
  readRecords: vi.fn(async () => ({ records: [], pageToken: '' })),
  aggregateGroupByPeriod: vi.fn(),
}));

const source = healthConnect(
  () => new Date('2027-03-10T12:00:00Z'),
  () => 'UTC',
);
const at = (hour) => `2027-03-10T0${hour}:00:00.000Z`;
const record = (recordType, fields) => ({
  recordType,
  time: at(1),
  startTime: at(1),
  endTime: at(6),
  metadata: { id: 'A', dataOrigin: 'com.example.app' },
  ...fields,
});
const WEIGHT = record('Weight', { weight: { inKilograms: 82 } });

afterEach(() => vi.resetAllMocks());

test.each([
  [1, 'unavailable'],
  [2, 'needsUpdate'],
  [3, 'granted'],
])('SDK status %i connects as %s', async (status, access) => {
  binding.getSdkStatus.mockResolvedValue(status);

  expect(await source.connect()).toBe(access);
});

test('granting nothing is a refusal', async () => {
  binding.getSdkStatus.mockResolvedValue(3);
  binding.getGrantedPermissions.mockResolvedValue([]);

  expect(await source.connect()).toBe('refused');
});

test('a kind that was not granted is refused', async () => {
  await expect(source.read(null, 'sleep')).rejects.toBeInstanceOf(KindRefused);
});

test('history is read page by page, and then the changes since before it', async () => {
  binding.readRecords.mockResolvedValueOnce({ records: [], pageToken: 'second' });

  let page = await source.read(null, 'weight');
  while (page.hasMore) page = await source.read(page.next, 'weight');

  expect(binding.readRecords.mock.calls.map(([, { pageToken }]) => pageToken)).toEqual([
    undefined,
    'second',
  ]);
  expect(binding.getChanges).toHaveBeenCalledBefore(binding.readRecords);
  expect(binding.getChanges).toHaveBeenLastCalledWith({ changesToken: 'token' });
});

test('an expired token reads the history again, under the same ids', async () => {
  binding.readRecords.mockResolvedValue({ records: [WEIGHT], pageToken: null });
  const { next } = await source.read(null, 'weight');
  binding.getChanges.mockResolvedValueOnce({ changesTokenExpired: true });

  expect((await source.read(next, 'weight')).records).toMatchObject([{ deviceRecordId: 'A' }]);
});

test("steps are the platform's merged total for each local day", async () => {
  binding.aggregateGroupByPeriod.mockResolvedValue([
    { startTime: '2027-03-10T00:00', result: { COUNT_TOTAL: 6200 } },
  ]);

  expect((await source.read(null, 'steps')).records).toMatchObject([
    { deviceRecordId: 'steps:2027-03-10', value: { steps: 6200 } },
  ]);
});

test.each([
  [
    'BloodGlucose',
    { level: { inMilligramsPerDeciliter: 99 }, relationToMeal: 2 },
    { mgdl: 99, context: 'fasting' },
  ],
  [
    'BloodPressure',
    { systolic: { inMillimetersOfMercury: 120 }, diastolic: { inMillimetersOfMercury: 80 } },
    { kind: 'bp', numbers: [120, 80] },
  ],
  ['Weight', WEIGHT, { kind: 'weight', numbers: [82] }],
  ['RestingHeartRate', { beatsPerMinute: 58 }, { kind: 'heartRate', numbers: [58] }],
  ['ExerciseSession', { exerciseType: 37 }, { kind: 'walk', minutes: 300, steps: 0 }],
  ['SleepSession', { stages: [] }, { start: at(1), end: at(6) }],
])('a %s record gives its value', (type, fields, value) => {
  expect(fromRecord(record(type, fields))).toMatchObject([{ value, origin: 'com.example.app' }]);
});

test('a session with stages gives its unbroken stretches of sleep', () => {
  const stages = [4, 5, 1, 6].map((stage, index) => ({
    stage,
    startTime: at(index + 1),
    endTime: at(index + 2),
  }));

  expect(fromRecord(record('SleepSession', { stages }))).toMatchObject([
    { deviceRecordId: 'A#0', value: { start: at(1), end: at(3) } },
    { deviceRecordId: 'A#1', value: { start: at(4), end: at(5) } },
  ]);
});

test('a changed session replaces all of its stretches', () => {
  const page = fromChanges({
    upsertionChanges: [{ record: record('SleepSession') }],
    deletionChanges: [],
  });

  expect(page).toMatchObject({ deletedIds: ['A'], records: [{ deviceRecordId: 'A#0' }] });
});

test('a record written and deleted within one page is deleted', () => {
  const page = fromChanges({
    upsertionChanges: [{ record: WEIGHT }],
    deletionChanges: [{ recordId: 'A' }],
  });

  expect(page).toEqual({ deletedIds: ['A'], records: [] });
});
