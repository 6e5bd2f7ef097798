import { sleepMinutesByDay } from '@/core/entries/sleep';
import { clock, NOW } from '@/test/support/clock';
import { connectedSync, glucoseRecord, minutesAgo, storedMgdl } from '@/test/support/devices';
import { sleep, weight } from '@/test/support/entries';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
let member;
let sync;

beforeEach(async () => {
  member = await server.member();
  sync = await connectedSync(server, member);
});

async function syncGlucose(...records) {
  sync.source.write('glucose', ...records);
  await sync.run();
}

test('a 09:00 reading that the platform receives after an 11:00 sync arrives with the next', async () => {
  clock.set('2027-03-10T11:00:00Z');
  await syncGlucose(glucoseRecord(120, '2027-03-10T10:55:00.000Z'));
  clock.set('2027-03-10T12:00:00Z');

  await syncGlucose(glucoseRecord(90, '2027-03-10T09:00:00.000Z'));

  expect(await storedMgdl(member)).toEqual([90, 120]);
});

test('a record changed on the platform is changed here', async () => {
  await syncGlucose(glucoseRecord(120, minutesAgo(60), { deviceRecordId: 'a' }));

  await syncGlucose(glucoseRecord(125, minutesAgo(60), { deviceRecordId: 'a' }));

  expect(await storedMgdl(member)).toEqual([125]);
});

test('a record deleted on the platform is deleted here', async () => {
  await syncGlucose(glucoseRecord(120, minutesAgo(60), { deviceRecordId: 'a' }));

  sync.source.erase('glucose', 'a');
  await sync.run();

  expect(await storedMgdl(member)).toEqual([]);
});

test('of 105, 10 and 103 mg/dL in one page, two are saved and one is reported', async () => {
  await syncGlucose(
    ...[105, 10, 103].map((mgdl, index) => glucoseRecord(mgdl, minutesAgo(15 - 5 * index))),
  );

  expect(await storedMgdl(member)).toEqual([105, 103]);
  expect(sync.progress.get('glucose')).toMatchObject({ saved: 2, unusable: 1 });
});

test.each([1, 2])('overlapping sleep fragments in %i syncs are one night of 8 h', async (syncs) => {
  sync.source.write(
    'sleep',
    sleep('2027-03-09T23:00:00Z', '2027-03-10T03:00:00Z', { deviceRecordId: 'a' }),
  );
  if (syncs === 2) await sync.run();
  sync.source.write(
    'sleep',
    sleep('2027-03-10T02:30:00Z', '2027-03-10T07:00:00Z', { deviceRecordId: 'b' }),
  );
  await sync.run();

  expect([...sleepMinutesByDay(await member.entries(), 'UTC')]).toEqual([['2027-03-10', 480]]);
});

test('a kind that cannot be read does not stop the rest', async () => {
  const { read } = sync.source;
  sync.source.read = (since, kind) =>
    kind === 'glucose' ? Promise.reject(new Error('Quota')) : read(since, kind);
  sync.source.write('weight', weight(82, { deviceRecordId: 'a' }));

  await sync.run();

  expect(await member.entries()).toHaveLength(1);
  expect(sync.progress.get('glucose').state).toBe('failed');
});

test('a sync asked for during another does not run beside it', async () => {
  const post = vi.spyOn(sync.http, 'post');
  sync.source.write('glucose', glucoseRecord(120, minutesAgo(60)));

  await Promise.all([sync.run(), sync.run()]);

  expect(post.mock.calls.map(([path]) => path)).toEqual(['/v1/entries', '/v1/devices/syncs']);
});

test('a finished sync sets the last sync time', async () => {
  await sync.run();

  expect((await member.get('/v1/devices/link')).data.link).toMatchObject({
    connected: true,
    lastSyncAt: NOW,
  });
});

test('a new phone makes no duplicates', async () => {
  await syncGlucose(glucoseRecord(120, minutesAgo(60)));

  await (await connectedSync(server, member, sync.source)).run();

  expect(await storedMgdl(member)).toEqual([120]);
});

test('a new phone whose platform gives the same readings new ids makes no duplicates', async () => {
  await syncGlucose(glucoseRecord(120, minutesAgo(60)));
  const newPhone = await connectedSync(server, member);
  newPhone.source.write('glucose', glucoseRecord(120, minutesAgo(60)));

  await newPhone.run();

  expect(await storedMgdl(member)).toEqual([120]);
});

describe('the alert', () => {
  test.each([
    [
      'the newest of several lows',
      [
        [65, 15],
        [55, 5],
        [60, 10],
      ],
      [55],
    ],
    ['a low of 19 minutes ago', [[60, 19]], [60]],
    ['no low of 20 minutes ago', [[60, 20]], []],
    [
      'no low that has recovered',
      [
        [60, 10],
        [85, 5],
      ],
      [],
    ],
    ['no impossible value', [[10, 1]], []],
  ])('is raised for %s', async (_, readings, alerts) => {
    sync.source.pageSize = 1;

    await syncGlucose(
      ...readings.map(([mgdl, minutes]) => glucoseRecord(mgdl, minutesAgo(minutes))),
    );

    expect(sync.alerts).toEqual(alerts);
  });
});
