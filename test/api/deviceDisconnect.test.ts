import { dexcomFile, upload } from '@/test/support/cgmFiles';
import { connectedSync, glucoseRecord, minutesAgo, storedMgdl } from '@/test/support/devices';
import { glucose } from '@/test/support/entries';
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

describe('disconnecting', () => {
  beforeEach(() => syncGlucose(glucoseRecord(120, '2027-03-10T09:00:00.000Z')));

  test('keeps what was synced and brings no more', async () => {
    await sync.disconnect('keep');

    await syncGlucose(glucoseRecord(130, minutesAgo(5)));

    expect(await storedMgdl(member)).toEqual([120]);
  });

  test('with removal leaves what was logged or imported', async () => {
    await member.log(glucose(140));
    await upload(member, dexcomFile([['2027-03-10T08:00:00', 100]]));

    await sync.disconnect('remove');

    expect(await storedMgdl(member)).toEqual([100, 140]);
  });

  test('with removal leaves a reading that a file also brought', async () => {
    await upload(member, dexcomFile([['2027-03-10T09:00:20', 120]]));

    await sync.disconnect('remove');

    expect(await member.entries()).toMatchObject([{ takenAt: '2027-03-10T09:00:20.000Z' }]);
  });

  test('with removal lasts until the next connect', async () => {
    await sync.disconnect('remove');

    await sync.connect();
    await sync.run();

    expect(await storedMgdl(member)).toEqual([120]);
  });

  test('and reconnecting does not bring back what the member deleted', async () => {
    await member.delete(`/v1/entries/${(await member.entries())[0].id}`);
    await sync.disconnect('remove');

    await sync.connect();
    await sync.run();

    expect(await storedMgdl(member)).toEqual([]);
  });

  test('on another phone stops this one', async () => {
    await (await connectedSync(server, member)).disconnect('remove');

    await syncGlucose(glucoseRecord(130, minutesAgo(5)));

    expect(await storedMgdl(member)).toEqual([]);
  });
});
