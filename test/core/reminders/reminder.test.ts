import {
  doseReminders,
  loggingReminders,
  soonestReminders,
  unansweredLoggingTime,
} from '@/core/reminders/reminder';
import { localDay } from '@/core/time';
import { glucose } from '@/test/support/entries';
import { changed, mark, medication } from '@/test/support/medicines';

function remindersAt(instant, medications, { entries = [], zone = 'UTC' } = {}) {
  const all = doseReminders({ medications, entries, zone }, localDay(instant, zone));
  return soonestReminders(all, new Date(instant));
}
const on = (day, reminders, zone = 'UTC') =>
  reminders.map(({ at }) => at).filter((at) => localDay(at, zone) === day);

test('an 08:00 dose moved to 09:00 has one reminder, at 09:00', () => {
  const moved = changed(medication(), { schedule: ['09:00'] }, '2027-03-10T07:00Z');

  expect(on('2027-03-10', remindersAt('2027-03-10T07:00Z', [moved]))).toEqual([
    '2027-03-10T09:00:00.000Z',
  ]);
});

test.each([
  ['02:30', 'is skipped', '2027-03-14'],
  ['01:30', 'repeats', '2027-11-07'],
])('a %s dose has one reminder on the night its hour %s', (time, _, day) => {
  const zone = 'America/New_York';

  const reminders = remindersAt(`${day}T00:00Z`, [medication({ schedule: [time] })], { zone });

  expect(on(day, reminders, zone)).toHaveLength(1);
});

test('of 12 doses a day, the soonest 60 are scheduled', () => {
  const schedule = Array.from(
    { length: 12 },
    (_, index) => `${String(index * 2).padStart(2, '0')}:00`,
  );

  const reminders = remindersAt('2027-03-10T23:00Z', [medication({ schedule })]);

  expect([reminders.length, reminders[0].at, reminders[59].at]).toEqual([
    60,
    '2027-03-11T00:00:00.000Z',
    '2027-03-15T22:00:00.000Z',
  ]);
});

test('a dose marked before its time has no reminder', () => {
  const medicine = medication();
  const entries = [mark(medicine, '2027-03-10T07:00Z')];

  expect(on('2027-03-10', remindersAt('2027-03-10T07:00Z', [medicine], { entries }))).toEqual([]);
});

test('medicines that are due together share one reminder', () => {
  const reminders = remindersAt('2027-03-10T07:00Z', [
    medication(),
    medication({ name: 'Ramipril' }),
  ]);

  expect(on('2027-03-10', reminders)).toHaveLength(1);
});

test('a logging time keeps its local hour across a clock change', () => {
  const [before, after] = loggingReminders(['08:00'], '2027-03-13', 'America/New_York');

  expect([before.at, after.at]).toEqual(['2027-03-13T13:00:00.000Z', '2027-03-14T12:00:00.000Z']);
});

test('a logging time is answered by an entry made around it', () => {
  const unanswered = (entries) =>
    unansweredLoggingTime(['11:30'], entries, new Date('2027-03-10T12:00Z'), 'UTC');

  expect([unanswered([]), unanswered([glucose(100)])]).toEqual(['11:30', undefined]);
});
