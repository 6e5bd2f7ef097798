import { HOUR_MS } from '@/core/time';
import { clock } from '@/test/support/clock';
import { glucose, weight } from '@/test/support/entries';
import { eventually, expectToSee, field, fill, isShown, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

test.each([
  ['Log glucose', 'Reading', '112', { mgdl: 112 }],
  ['Log weight', 'Weight', '82,5', { numbers: [82.5] }],
  ['Log steps', 'Steps', '10,000', { steps: 10_000 }],
])('"%s" takes two taps, with the keypad already up', async (shortcut, label, digits, value) => {
  const member = await server.member();
  await phone.openAs(member);

  await tap(shortcut);
  expect((await field(label)).props.autoFocus).toBe(true);
  await fill(label, digits);
  await tap('Save');

  await eventually(async () => expect(await member.entries()).toMatchObject([{ value }]));
});

test('saving returns to Today without asking about changes', async () => {
  await phone.openAs(await server.member(), '/log/glucose');

  await fill('Reading', '112');
  await tap('Save');

  await expectToSee('Latest glucose');
  expect(phone.app.getPathname()).toBe('/');
});

test('a number with letters in it gets an error, and the form keeps it', async () => {
  await phone.openAs(await server.member(), '/log/vital');

  await fill('Weight', '81abc');
  await tap('Save');

  await expectToSee('Use digits only, as in 82 or 5.5.');
  expect((await field('Weight')).props.value).toBe('81abc');
});

test('a swapped blood pressure gets an error at the field', async () => {
  await phone.openAs(await server.member(), '/log/vital');

  await tap('Blood pressure');
  await fill('Systolic', '80');
  await fill('Diastolic', '120');
  await tap('Save');

  await expectToSee(/Systolic must be greater than diastolic/);
});

test('a time tomorrow is refused', async () => {
  await phone.openAs(await server.member(), '/log/glucose');

  await fill('Reading', '100');
  await fill('When date', '2027-03-11');
  await tap('Save');

  await expectToSee('That time is in the future.');
});

test('closing a form with something typed asks first', async () => {
  await phone.openAs(await server.member(), '/log/glucose');
  await fill('Reading', '100');

  await tap('Close');

  await expectToSee('Discard your changes?');
});

test('a low logged offline alerts at once, and says that it is not sent', async () => {
  const { member } = await server.memberWithCoach();
  await phone.openAs(member, '/log/glucose');
  await phone.goOffline();

  await fill('Reading', '48');
  await tap('Save');

  await expectToSee('Urgent low glucose');
  expect(isShown(/not sent yet/)).toBe(true);
});

test('editing only the note keeps the stored reading exact', async () => {
  const member = await server.member({ glucoseUnit: 'mmol/L' });
  await member.log(glucose(127));
  await phone.openAs(member, '/history');

  await tap(/7.0 mmol/);
  await fill('Note', 'after a walk');
  await tap('Save');

  await eventually(async () =>
    expect(await member.entries()).toMatchObject([{ note: 'after a walk', value: { mgdl: 127 } }]),
  );
});

test('an entry can be deleted from History', async () => {
  const member = await server.member();
  await member.log(weight(82));
  await phone.openAs(member, '/history');

  await tap(/82 kg/);
  await tap('Delete entry');
  await tap('Delete');

  await eventually(async () => expect(await member.entries()).toEqual([]));
});

test('deleting an entry does not ask about the changes made to it', async () => {
  const member = await server.member();
  await member.log(weight(82));
  await phone.openAs(member, '/history');
  await tap(/82 kg/);
  await fill('Weight', '83');

  await tap('Delete entry');
  await tap('Delete');

  await eventually(async () => expect(await member.entries()).toEqual([]));
  expect(phone.app.getPathname()).toBe('/history');
});

describe('in a form that was left open for two hours', () => {
  async function comeBackLater() {
    clock.advance(2 * HOUR_MS);
    await phone.returnFromBackground();
  }

  test('a low is a current one', async () => {
    await phone.openAs(await server.member(), '/log/glucose');
    await phone.goOffline();
    await comeBackLater();

    await fill('Reading', '60');
    await tap('Save');

    await expectToSee(/Take 15 g/);
  });

  test('a time that the member picked stays', async () => {
    await phone.openAs(await server.member(), '/log/glucose');
    await fill('When time', '09:30');

    await comeBackLater();

    expect((await field('When time')).props.value).toBe('09:30');
  });
});
