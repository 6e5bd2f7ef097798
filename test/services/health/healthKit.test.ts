import * as binding from '@kingstinct/react-native-healthkit';
import { healthKit } from '@/services/health/healthKit';

vi.mock('expo-linking', () => ({}));
vi.mock('@kingstinct/react-native-healthkit', () => ({
  isHealthDataAvailable: vi.fn(),
  queryQuantitySamplesWithAnchor: vi.fn(),
  queryCategorySamplesWithAnchor: vi.fn(),
  queryCorrelationSamplesWithAnchor: vi.fn(),
  queryWorkoutSamplesWithAnchor: vi.fn(),
  queryStatisticsCollectionForQuantity: vi.fn(),
}));

const source = healthKit(
  () => new Date('2027-03-10T12:00:00Z'),
  () => 'America/New_York',
);
const quantities = binding.queryQuantitySamplesWithAnchor;
const reply = (fields) => ({ samples: [], deletedSamples: [], newAnchor: 'new', ...fields });
const valuesOf = async (kind) =>
  (await source.read(null, kind)).records.map((record) => record.value);
const sample = (fields) => ({
  uuid: 'A',
  startDate: new Date('2027-03-10T06:00:00Z'),
  endDate: new Date('2027-03-10T07:00:00Z'),
  sourceRevision: { source: { name: 'Robin’s Watch', bundleIdentifier: 'com.example.app' } },
  metadata: {},
  ...fields,
});

test('a device without health data is unavailable', async () => {
  binding.isHealthDataAvailable.mockReturnValue(false);

  expect(await source.connect()).toBe('unavailable');
});

test('a glucose sample keeps its id, app, time and meal', async () => {
  quantities.mockResolvedValue(
    reply({ samples: [sample({ quantity: 140, metadata: { HKBloodGlucoseMealTime: 2 } })] }),
  );

  expect((await source.read(null, 'glucose')).records).toEqual([
    {
      type: 'glucose',
      deviceRecordId: 'A',
      origin: 'com.example.app',
      takenAt: '2027-03-10T06:00:00.000Z',
      value: { mgdl: 140, context: 'post-meal' },
    },
  ]);
});

test.each([
  ['moves past a page', [{ uuid: 'A' }], 'new'],
  ['stays put on an empty page, which may be a refusal', [], undefined],
])('the anchor %s', async (_, deletedSamples, anchor) => {
  quantities.mockResolvedValue(reply({ deletedSamples }));

  await source.read((await source.read(null, 'weight')).next, 'weight');

  expect(quantities.mock.lastCall[1]).toEqual({
    anchor,
    unit: 'kg',
    limit: 1000,
    filter: { date: { startDate: new Date('2026-12-10T12:00:00Z') } },
  });
});

test('time in bed or awake is not sleep', async () => {
  binding.queryCategorySamplesWithAnchor.mockResolvedValue(
    reply({ samples: [0, 1, 2, 3, 4, 5].map((value) => sample({ value, uuid: value })) }),
  );

  const { records } = await source.read(null, 'sleep');

  expect(records.map((record) => record.deviceRecordId)).toEqual([1, 3, 4, 5]);
});

test('a full page has more after it, even if it makes no record', async () => {
  binding.queryCategorySamplesWithAnchor.mockResolvedValue(
    reply({ samples: Array(1000).fill(sample({ value: 0 })) }),
  );

  expect(await source.read(null, 'sleep')).toMatchObject({ records: [], hasMore: true });
});

test.each([
  ['mmHg', 120, 80],
  ['kPa', 16, 10.7],
])('blood pressure in %s is read as mmHg', async (unit, systolic, diastolic) => {
  const objects = [
    { quantityType: 'HKQuantityTypeIdentifierBloodPressureDiastolic', quantity: diastolic, unit },
    { quantityType: 'HKQuantityTypeIdentifierBloodPressureSystolic', quantity: systolic, unit },
  ];
  binding.queryCorrelationSamplesWithAnchor.mockResolvedValue(
    reply({ correlations: [sample({ objects })] }),
  );

  expect(await valuesOf('bloodPressure')).toEqual([{ kind: 'bp', numbers: [120, 80] }]);
});

test("a workout brings its minutes, and leaves its steps to the day's total", async () => {
  const workouts = [sample({ workoutActivityType: 37, duration: { quantity: 1800, unit: 's' } })];
  binding.queryWorkoutSamplesWithAnchor.mockResolvedValue(reply({ workouts }));

  expect(await valuesOf('workouts')).toEqual([{ kind: 'run', minutes: 30, steps: 0 }]);
});

test("phone 6,000 steps and watch 6,200 give the platform's merged total", async () => {
  quantities.mockResolvedValue(
    reply({ samples: [sample({ quantity: 6000 }), sample({ quantity: 6200 })] }),
  );
  binding.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: new Date('2027-03-10T05:00:00Z'), sumQuantity: { quantity: 6200 } },
  ]);

  expect((await source.read(null, 'steps')).records).toMatchObject([
    { deviceRecordId: 'steps:2027-03-10', value: { steps: 6200 } },
  ]);
});
