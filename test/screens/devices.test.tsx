import { glucoseRecord, minutesAgo, sensorReading, storedMgdl } from '@/test/support/devices';
import { glucose, sleep } from '@/test/support/entries';
import { eventually, expectToSee, isShown, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);
let member;

beforeEach(async () => {
  member = await server.member();
});

const platformGets = (mgdl, minutes) =>
  phone.services.healthSource.write('glucose', glucoseRecord(mgdl, minutesAgo(minutes)));

async function connect() {
  await phone.openAs(member, '/devices');
  await tap('Connect Apple Health');
}

async function connectAndSync() {
  await connect();
  await expectToSee('Last sync just now');
}

test.each([
  [{ access: 'refused' }, /In the Health app.*still log by hand/],
  [{ refusedKinds: ['sleep'] }, 'Some data is not shared'],
  [{}, 'Nothing found yet'],
])('a platform with %j gets its explanation', async (platform, explanation) => {
  Object.assign(phone.services.healthSource, platform);

  await connect();

  await expectToSee(explanation);
});

test('a fresh 28 mg/dL found on opening the app is kept, with the urgent alert', async () => {
  await connectAndSync();
  platformGets(28, 2);

  await phone.open();

  await expectToSee('Urgent low glucose');
  await expectToSee(/does not replace your sensor’s alarms/);
  await eventually(async () => expect(await storedMgdl(member)).toEqual([28]));
});

test('a fresh low alerts without a connection, and not again when it is sent', async () => {
  await connectAndSync();
  await phone.goOffline();
  platformGets(60, 2);

  await phone.returnFromBackground();
  await tap('I understand');
  await phone.goOnline();

  await expectToSee('1 new');
  expect(isShown('Low glucose')).toBe(false);
});

test('a synced low does not alert once the member has logged a newer reading', async () => {
  await member.log(glucose(95));
  await phone.openAs(member);
  await expectToSee('95');
  platformGets(60, 10);

  await phone.visit('/devices');
  await tap('Connect Apple Health');

  await expectToSee('1 new');
  expect(isShown('Low glucose')).toBe(false);
});

test('an older low shows on Today with its time', async () => {
  await member.log(sensorReading(62, minutesAgo(185)), sensorReading(58, minutesAgo(180)));

  await phone.openAs(member);

  await expectToSee('Low of 58 mg/dL');
  await expectToSee('Today, 8:55 AM to 9:00 AM');
});

test('the first sync shows its progress on Today', async () => {
  const source = phone.services.healthSource;
  const { read } = source;
  source.read = (since, kind) => (kind === 'steps' ? new Promise(() => {}) : read(since, kind));
  platformGets(110, 60);
  await connect();

  await tap('Back');

  await expectToSee(/1 entry so far/);
});

test('disconnecting can remove what was synced', async () => {
  platformGets(110, 60);
  await connectAndSync();

  await tap('Disconnect');
  await tap('Disconnect and remove them');

  await expectToSee('Not connected');
  expect(await member.entries()).toEqual([]);
});

test('a folded day opens to its readings, which can be deleted but not edited', async () => {
  const value = { mgdl: 40, context: 'random', beyondSensor: 'low' };
  await member.log(sensorReading(40, minutesAgo(60), { value }), sensorReading(110, minutesAgo(5)));
  await phone.openAs(member, '/history');

  await tap(/2 sensor readings/);
  await tap(/^Low/);
  await expectToSee(/It cannot be edited/);
  await tap('Delete entry');
  await tap('Delete');

  await eventually(async () => expect(await storedMgdl(member)).toEqual([110]));
});

test('History shows overlapping sleep fragments as one night', async () => {
  await member.log(
    sleep('2027-03-09T23:00:00Z', '2027-03-10T03:00:00Z', { source: 'device' }),
    sleep('2027-03-10T02:30:00Z', '2027-03-10T07:00:00Z', { source: 'device' }),
  );

  await phone.openAs(member, '/history');

  await expectToSee('11:00 PM to 7:00 AM · Sleep');
  await expectToSee('8 h');
});
