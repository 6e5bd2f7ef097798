import { HOUR_MS } from '@/core/time';
import { camera } from '@/test/support/camera';
import { clock, NOW } from '@/test/support/clock';
import { eventually, expectToSee, field, fill, tap, waitUntilGone } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

afterEach(() => jest.restoreAllMocks());

async function openToday(fields = { aiConsent: true }) {
  const member = await server.member(fields);
  await phone.openAs(member);
  return member;
}

async function type(text) {
  await tap('Quick log');
  await fill('What do you want to log?', text);
  await tap('Continue');
}

const expectEntries = (member, entries) =>
  eventually(async () => expect(await member.entries()).toMatchObject(entries));

test('a list is read offline, and confirmed one form at a time', async () => {
  const member = await openToday({ aiConsent: false });
  await phone.goOffline();

  await type('BP 128/82 pulse 71');
  await expectToSee('Entry 1 of 2');
  await tap('Save');
  await expectToSee('Entry 2 of 2');
  await tap('Save');
  await phone.goOnline();

  await expectEntries(member, [{ source: 'text' }, { source: 'text' }]);
  expect(phone.app.getPathname()).toBe('/');
});

test('a typed low ends in the same alert as one from the form', async () => {
  await openToday();

  await type('bg 55');
  await tap('Save');

  await expectToSee(/^Saved · Today/);
});

test('a bare number asks which type', async () => {
  await openToday();

  await type('120');
  await tap(/Heart rate/);

  expect((await field('Heart rate')).props.value).toBe('120');
});

test('"sugar 48 and shaky" gets the low advice at once, offline', async () => {
  await openToday({ aiConsent: false });
  await phone.goOffline();

  await type('sugar 48 and shaky');

  await expectToSee(/15 g of fast carbohydrate/);
});

test('agreeing to the AI gives its draft', async () => {
  await openToday({ aiConsent: false });

  await type('curry and rice');
  await tap('Agree and continue');

  await expectToSee('Chicken curry');
});

test('declining opens the manual form with the text kept, and the AI is not asked', async () => {
  const readText = jest.spyOn(server.services.ai, 'readText');
  await openToday({ aiConsent: false });

  await type('curry and rice');
  await tap('Enter it by hand');

  expect((await field('Note')).props.value).toBe('curry and rice');
  expect(readText).not.toHaveBeenCalled();
});

test('with the AI down, the manual form keeps the photo', async () => {
  jest.spyOn(server.services.ai, 'estimateMeal').mockRejectedValue(new Error('down'));
  const member = await openToday();

  await tap('Log by photo');
  await tap('Take photo');
  await fill('Add a food', 'dal');
  await tap(/^Dal/);
  await tap('Save');

  await expectEntries(member, [{ photoUrl: expect.stringContaining('/v1/photos/') }]);
});

test('a photo taken offline outlives a restart, and keeps the time it was taken', async () => {
  const member = await openToday();
  await phone.goOffline();
  await tap('Log by photo');
  await tap('Take photo');
  await tap('Keep for later');

  clock.advance(3 * HOUR_MS);
  await phone.open();
  await phone.goOnline();
  await tap(/Ready to confirm/);
  await tap('Save');

  await expectEntries(member, [{ source: 'photo', takenAt: NOW }]);
});

test('a discarded photo leaves the server too', async () => {
  await openToday();
  await tap('Log by photo');
  await tap('Take photo');
  await expectToSee('Chicken curry');

  await tap('Discard draft');
  await tap('Discard');

  await waitUntilGone('Not logged yet');
  await eventually(async () =>
    expect(await server.db.selectFrom('photos').select('id').execute()).toEqual([]),
  );
});

test('a refused camera explains itself, and the library still works', async () => {
  jest.replaceProperty(camera, 'isAllowed', false);
  await openToday();

  await tap('Log by photo');
  await expectToSee('The camera is off');
  await tap('Choose from library');

  await expectToSee('Chicken curry');
});

test('a recording shows its timer, and stops by itself at 60 s', async () => {
  await openToday();
  await tap('Log by voice');
  await tap('Start recording');
  await expectToSee('Listening…');

  clock.advance(59_000);
  await expectToSee('0:59');
  clock.advance(1000);

  expect((await field('Reading')).props.value).toBe('112');
});

test('a refused microphone explains itself', async () => {
  phone.services.startRecording = async () => null;
  await openToday();

  await tap('Log by voice');
  await tap('Start recording');

  await expectToSee('The microphone is off');
});
