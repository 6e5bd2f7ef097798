import { asEntry, minutesAgo, sensorReading, storedMgdl } from '@/test/support/devices';
import { deviceSteps, glucose, sleep, weight } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const at = (time) => `2027-03-10T${time}.000Z`;
const fromBridge = { origin: 'bridge app' };
let member;
const deleteOnPlatform = (...deviceRecordIds) =>
  member.post('/v1/devices/deletions', { deviceRecordIds });

beforeEach(async () => {
  member = await server.member();
});

test('a known record under a new id is a duplicate', async () => {
  const reading = sensorReading(110, at('09:00:00'));
  await member.log(reading);

  expect(await member.log(asEntry(reading))).toEqual({ saved: 0, duplicates: 1, rejected: [] });
});

test("today's total synced at 4,000 and later at 9,000 is one entry of 9,000", async () => {
  const first = deviceSteps('2027-03-10', 4000);
  await member.log(first);

  await member.log(deviceSteps('2027-03-10', 9000));

  expect(await member.entries()).toMatchObject([{ id: first.id, value: { steps: 9000 } }]);
});

test('equal totals for two days, stamped with one time, are both kept', async () => {
  const stamp = { takenAt: at('09:00:00'), origin: 'watch' };

  await member.log(deviceSteps('2027-03-09', 4000, stamp), deviceSteps('2027-03-10', 4000, stamp));

  expect(await member.entries()).toHaveLength(2);
});

test('of a record that comes twice in one batch, the last version stands', async () => {
  await member.log(deviceSteps('2027-03-10', 4000), deviceSteps('2027-03-10', 9000));

  expect(await member.entries()).toMatchObject([{ value: { steps: 9000 } }]);
});

test.each([
  ['09:00:59', [110]],
  ['08:59:01', [110]],
  ['09:01:00', [110, 110]],
])('the value of 09:00:00, from another origin at %s, leaves %j', async (time, stored) => {
  await member.log(sensorReading(110, at('09:00:00')));

  await member.log(sensorReading(110, at(time), fromBridge));

  expect(await storedMgdl(member)).toEqual(stored);
});

test('one weight from two origins in one batch counts once', async () => {
  const from = (origin) => weight(82, { source: 'device', origin, deviceRecordId: origin });

  expect(await member.log(from('scale'), from('diet app'))).toMatchObject({
    saved: 1,
    duplicates: 1,
  });
});

test('two different values at one instant are both kept', async () => {
  await member.log(
    sensorReading(120, at('09:00:00')),
    sensorReading(121, at('09:00:00'), fromBridge),
  );

  expect(await member.entries()).toHaveLength(2);
});

test('a value that one origin repeats every minute is kept each time, even beside an echo', async () => {
  await member.log(sensorReading(110, minutesAgo(2.5), fromBridge));

  for (const minutes of [3, 2, 1]) await member.log(sensorReading(110, minutesAgo(minutes)));

  expect(await storedMgdl(member)).toEqual([110, 110, 110]);
});

test('a finger-stick that agrees with the sensor is kept', async () => {
  await member.log(sensorReading(110, minutesAgo(0)), glucose(110));

  expect(await storedMgdl(member)).toEqual([110, 110]);
});

test('when one origin deletes a reading, the copy from the other shows', async () => {
  const first = sensorReading(110, at('09:00:00'));
  await member.log(first, sensorReading(110, at('09:00:10'), fromBridge));

  await deleteOnPlatform(first.deviceRecordId);

  expect(await member.entries()).toMatchObject([fromBridge]);
});

test('deleting a record deletes its parts, and no record whose id only starts the same', async () => {
  const part = (deviceRecordId) =>
    sleep(at('01:00:00'), at('02:00:00'), { source: 'device', deviceRecordId });
  await member.log(part('night#0'), part('night#10'), part('night2#0'), part('night 3'));

  await deleteOnPlatform('night');

  expect((await member.entries()).map((entry) => entry.deviceRecordId).sort()).toEqual([
    'night 3',
    'night2#0',
  ]);
});

test.each([
  ['its own origin', {}],
  ['another origin', { ...fromBridge, deviceRecordId: 'copy' }],
])('a reading that the member deleted stays deleted when %s sends it', async (_, fields) => {
  const reading = sensorReading(110, at('09:00:00'));
  await member.log(reading);
  await member.delete(`/v1/entries/${reading.id}`);

  await member.log(asEntry({ ...reading, ...fields }));

  expect(await member.entries()).toEqual([]);
});

test('a late retry does not bring back an entry logged by hand and since deleted', async () => {
  const reading = glucose(110);
  await member.log(reading);
  await member.delete(`/v1/entries/${reading.id}`);

  expect(await member.log(reading)).toEqual({ saved: 0, duplicates: 1, rejected: [] });
});

test('a save that arrives after its own deletion is dropped', async () => {
  const reading = glucose(110);
  await member.delete(`/v1/entries/${reading.id}`);

  await member.log(reading);

  expect(await member.entries()).toEqual([]);
});

test.each(['manual', 'device'])(
  'a device entry cannot be edited by its id, as %s',
  async (source) => {
    const { id, ...reading } = sensorReading(250, at('09:00:00'));
    await member.log({ id, ...reading });

    const { rejected } = await member.log(glucose(100, { id, source }));

    expect(rejected).toEqual([
      { id, reason: 'An entry from a device cannot be edited, only deleted.' },
    ]);
    expect(await storedMgdl(member)).toEqual([250]);
  },
);

test("deleting a record id leaves another member's record of that id", async () => {
  const other = await server.member();
  await other.log(deviceSteps('2027-03-10', 4000));

  await deleteOnPlatform('steps:2027-03-10');

  expect(await other.entries()).toHaveLength(1);
});

test('disconnecting removes more than a batch of readings, and their echoes', async () => {
  const member = await server.member();
  await member.put('/v1/devices/link', { platform: 'appleHealth' });
  for (const origin of ['one', 'two', 'three']) {
    await member.log(
      ...Array.from({ length: 400 }, (_, index) =>
        sensorReading(100, minutesAgo(5 * index), { origin }),
      ),
    );
  }

  await member.delete('/v1/devices/link?synced=remove');

  expect(await storedMgdl(member)).toEqual([]);
});
