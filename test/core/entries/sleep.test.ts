import { sleepMinutesByDay, usualLastNight } from '@/core/entries/sleep';
import { atLocalTime } from '@/core/time';
import { sleep } from '@/test/support/entries';

const ZONE = 'America/New_York';
const slept = (start, end) =>
  sleep(atLocalTime(...start.split(' '), ZONE), atLocalTime(...end.split(' '), ZONE));
const minutesByDay = (...entries) => Object.fromEntries(sleepMinutesByDay(entries, ZONE));

test('23:00 to 07:00 is 8 hours on the day of waking', () => {
  expect(minutesByDay(slept('2027-03-01 23:00', '2027-03-02 07:00'))).toEqual({
    '2027-03-02': 480,
  });
});

test('on the night that clocks go forward it is the 7 hours that passed', () => {
  expect(minutesByDay(slept('2027-03-13 23:00', '2027-03-14 07:00'))).toEqual({
    '2027-03-14': 420,
  });
});

test('time that two fragments share counts once', () => {
  expect(
    minutesByDay(
      slept('2027-03-02 02:30', '2027-03-02 07:00'),
      slept('2027-03-01 23:00', '2027-03-02 03:00'),
    ),
  ).toEqual({ '2027-03-02': 480 });
});

test('a fragment that ends before midnight belongs to the night that follows it', () => {
  expect(
    minutesByDay(
      slept('2027-03-01 22:00', '2027-03-01 23:30'),
      slept('2027-03-02 00:00', '2027-03-02 06:00'),
    ),
  ).toEqual({ '2027-03-02': 450 });
});

test('the sleep form never starts with a waking time in the future', () => {
  expect(usualLastNight(new Date('2027-03-10T05:30:00Z'), 'UTC')).toEqual({
    start: '2027-03-09T23:00:00.000Z',
    end: '2027-03-10T05:30:00.000Z',
  });
});
