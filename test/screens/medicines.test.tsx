import { DAY_MS } from '@/core/time';
import { createFakePush } from '@/dev/standIns/push';
import { clock, NOW } from '@/test/support/clock';
import { eventually, expectToSee, fill, tap } from '@/test/support/gestures';
import { addMedication, mark } from '@/test/support/medicines';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

const pendingTimes = async () =>
  (await phone.services.push.pending()).map(({ at }) => at.slice(0, 16)).sort();
const expectNextReminders = (...times) =>
  eventually(async () => expect((await pendingTimes()).slice(0, times.length)).toEqual(times));

async function openWithEveningDose(permission = 'granted') {
  phone.services.push = createFakePush({ permission });
  const member = await server.member();
  await addMedication(member, { schedule: ['20:00'] });
  await phone.openAs(member);
  await expectToSee('Metformin');
  return member;
}

test('a new weekly medicine gets reminders that do not name it', async () => {
  await phone.openAs(await server.member(), '/medicines');

  await tap('Add a medicine');
  await fill('Name', 'Semaglutide');
  await fill('Dose', '0.5 mg');
  await tap('Some days');
  await tap('Sun');
  await tap('Save');
  await tap('Allow notifications');

  await expectNextReminders('2027-03-14T08:00', '2027-03-21T08:00');
  expect(JSON.stringify(await phone.services.push.pending())).not.toMatch(/Semaglutide|0\.5 mg/);
});

test('moving a dose moves its reminders', async () => {
  await openWithEveningDose();

  await tap('Manage');
  await tap(/^Metformin/);
  await fill('Time 1', '21:00');
  await tap('Save');

  await expectNextReminders('2027-03-10T21:00', '2027-03-11T21:00');
});

test('a dose marked early, even offline, loses its reminder', async () => {
  await openWithEveningDose();
  await expectNextReminders('2027-03-10T20:00');
  await phone.goOffline();

  await tap('Take Metformin, 8:00 PM');

  await expectNextReminders('2027-03-11T20:00');
});

test('undo takes a mark back', async () => {
  const member = await openWithEveningDose();
  await tap('Skip Metformin, 8:00 PM');
  await eventually(async () =>
    expect(await member.entries()).toMatchObject([{ value: { status: 'skipped' } }]),
  );

  await tap('Undo Metformin, 8:00 PM');

  await eventually(async () => expect(await member.entries()).toEqual([]));
});

test('opening the app tops the reminders up to 60', async () => {
  await openWithEveningDose();
  await expectNextReminders('2027-03-10T20:00');

  clock.advance(5 * DAY_MS);
  await phone.returnFromBackground();

  await expectNextReminders('2027-03-15T20:00');
  await eventually(async () => expect(await pendingTimes()).toHaveLength(60));
});

test('with notifications denied, the reminder shows in the app', async () => {
  await openWithEveningDose('denied');

  clock.set('2027-03-10T20:00:10Z');
  await phone.returnFromBackground();

  await expectToSee(/^A dose is due/);
  expect(await pendingTimes()).toEqual([]);
});

test('with notifications denied, Settings has a banner', async () => {
  await openWithEveningDose('denied');

  await tap('Profile');

  await expectToSee('Notifications are off');
});

test('a logging time gets a reminder every day', async () => {
  await phone.openAs(await server.member(), '/reminders');

  await tap('Add a time');
  await tap('Save');

  await expectNextReminders('2027-03-11T08:00', '2027-03-12T08:00');
});

test('an as-needed dose is logged from Today', async () => {
  const member = await server.member();
  await addMedication(member, { name: 'Aspart', dose: '5 units', frequency: 'asNeeded' });
  await phone.openAs(member);

  await tap('Log Aspart');
  await tap('Save');

  await expectToSee('Saved Aspart 5 units');
});

test('an entry of a removed medicine can still be edited', async () => {
  const member = await server.member();
  const medicine = await addMedication(member);
  await member.log(mark(medicine, NOW));
  await member.delete(`/v1/medications/${medicine.id}`);
  await phone.openAs(member, '/history');

  await tap(/500 mg/);
  await tap('Skipped');
  await tap('Save');

  await eventually(async () =>
    expect(await member.entries()).toMatchObject([{ value: { status: 'skipped' } }]),
  );
});
