import AsyncStorage from '@react-native-async-storage/async-storage';
import { Axios } from 'axios';
import { HOUR_MS, shiftInstant } from '@/core/time';
import { NOW } from '@/test/support/clock';
import { glucose } from '@/test/support/entries';
import {
  eventually,
  expectToSee,
  field,
  fill,
  isShown,
  tap,
  waitUntilGone,
} from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';

const server = setUpServer();
const phone = setUpPhone(server);

async function logWeight(kg, time) {
  await tap('Log weight');
  await fill('Weight', kg);
  if (time) await fill('When time', time);
  await tap('Save');
}

async function expectWeights(member, kgs) {
  await eventually(async () =>
    expect((await member.entries()).map(({ value }) => value.numbers[0])).toEqual(kgs),
  );
}

const unsentKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/unsent/entries/'));
const outboxEmpties = () => eventually(async () => expect(await unsentKeys()).toEqual([]));

test('the app opens and logs with no network', async () => {
  await phone.openAs(await server.member());
  await phone.goOffline();

  await phone.open();
  await logWeight('82');

  await expectToSee('82 kg');
});

test('after a restart offline, a recent entry opens from History', async () => {
  const member = await server.member();
  await member.log(glucose(112));
  await phone.openAs(member);
  await expectToSee('Latest glucose');
  await phone.goOffline();
  await phone.open();

  await tap('History');
  await tap(/^112 mg/);

  expect((await field('Reading')).props.value).toBe('112');
});

test('an unsent entry survives the app being killed', async () => {
  const member = await server.member();
  await phone.openAs(member);
  await phone.goOffline();
  await logWeight('82');

  await phone.open();
  await phone.goOnline();

  await expectWeights(member, [82]);
});

test('a lost reply makes no duplicate', async () => {
  const member = await server.member();
  await phone.openAs(member);
  phone.link.loseNextReplyTo('POST /v1/entries');

  await logWeight('82');

  await outboxEmpties();
  await expectWeights(member, [82]);
});

test('a sent entry stays on Today when every read after it fails', async () => {
  await phone.openAs(await server.member());
  const { request } = Axios.prototype;
  const failingReads = jest.spyOn(Axios.prototype, 'request').mockImplementation(function (config) {
    return config.method === 'get'
      ? Promise.reject(new Error('No signal'))
      : request.call(this, config);
  });

  await logWeight('82');
  await outboxEmpties().finally(() => failingReads.mockRestore());

  expect(isShown('82 kg')).toBe(true);
});

describe('after a 401 with an entry unsent', () => {
  let member;

  beforeEach(async () => {
    member = await server.member();
    await phone.openAs(member);
    await phone.goOffline();
    await logWeight('82');
    await server.db.deleteFrom('sessions').execute();
    await phone.goOnline();
  });

  const owners = async () =>
    (await server.db.selectFrom('entries').select('userId').execute()).map(({ userId }) => userId);

  test('it is sent once its owner signs in again', async () => {
    await phone.signIn(member);

    await outboxEmpties();
    expect(await owners()).toEqual([member.id]);
  });

  test('it is not sent under another account', async () => {
    const other = await server.member();
    await phone.signIn(other);

    await logWeight('60');

    await expectWeights(other, [60]);
    expect(await owners()).toEqual([other.id]);
  });
});

describe('when the server refuses an entry from a phone whose clock is an hour fast', () => {
  let member;

  beforeEach(async () => {
    member = await server.member();
    phone.services.now = () => new Date(shiftInstant(NOW, HOUR_MS));
    await phone.openAs(member);
    await logWeight('82');
  });

  test('it shows as failed, with the reason', async () => {
    await tap('History');

    await expectToSee('Failed');
    await expectToSee('That time is in the future.');
  });

  test('it blocks no other entry', async () => {
    await logWeight('83', '11:00');

    await expectWeights(member, [83]);
  });

  test('it can be corrected', async () => {
    await tap('Correct it');
    await fill('When time', '11:00');
    await tap('Save');

    await expectWeights(member, [82]);
    await waitUntilGone(/not accepted/);
  });
});

test('a save that the phone cannot store says so and keeps the form', async () => {
  await phone.openAs(await server.member(), '/log/vital');
  await phone.goOffline();
  await fill('Weight', '82');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await tap('Save');

  await expectToSee(/could not be saved on your phone/);
  expect(isShown(/^Saved/)).toBe(false);
  expect((await field('Weight')).props.value).toBe('82');
});

test('one damaged value costs only itself', async () => {
  const member = await server.member();
  await phone.openAs(member);
  await phone.goOffline();
  await logWeight('82');
  await AsyncStorage.setItem(`account/${member.id}/unsent/entries/damaged`, '{"id":');

  await phone.open();
  await phone.goOnline();

  await expectWeights(member, [82]);
});

test('a save writes at most 2 KB, with a thousand entries in the history', async () => {
  const member = await server.member();
  await member.log(
    ...Array.from({ length: 1000 }, (_, hours) =>
      glucose(100, { takenAt: shiftInstant(NOW, -hours * HOUR_MS) }),
    ),
  );
  await phone.openAs(member);
  await expectToSee('Latest glucose');
  AsyncStorage.setItem.mockClear();

  await logWeight('82');
  await outboxEmpties();

  expect(Buffer.byteLength(AsyncStorage.setItem.mock.calls.flat().join(''))).toBeLessThan(2048);
});
