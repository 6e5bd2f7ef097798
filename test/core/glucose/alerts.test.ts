import { adviceFor, alertFor, coachNoteFor } from '@/core/glucose/alerts';
import { rangeOf } from '@/core/glucose/ranges';

const noon = new Date('2027-03-10T12:00:00Z');

test.each([
  [69, 'low'],
  [70, null],
  [250, null],
  [251, 'high'],
])('%d mg/dL gives the alert %s', (mgdl, alert) => {
  expect(alertFor(mgdl)).toBe(alert);
});

test.each([
  [53, 'veryLow'],
  [54, 'low'],
  [70, 'inRange'],
  [180, 'inRange'],
  [181, 'high'],
  [251, 'veryHigh'],
])('%d mg/dL is in the range %s', (mgdl, range) => {
  expect(rangeOf(mgdl)).toBe(range);
});

test.each([
  [53, 'Urgent low glucose'],
  [54, 'Low glucose'],
  [251, 'High glucose'],
])('the advice for %d mg/dL is headed "%s"', (mgdl, title) => {
  expect(adviceFor(mgdl, '2027-03-10T12:00:00Z', noon).title).toBe(title);
});

test('a low from an hour ago is still to be treated', () => {
  expect(adviceFor(60, '2027-03-10T11:00:00Z', noon).steps[0]).toMatch('15 g');
});

test('a low backdated by over an hour gets a note instead of treatment', () => {
  expect(adviceFor(50, '2027-03-10T10:59:00Z', noon).title).toBe('An earlier low');
});

test.each([
  [{ hasCoach: false }, 'No coach is assigned'],
  [{ sharesLogs: false }, 'not sharing your logs'],
  [{ isSent: false }, 'not sent yet'],
  [{}, 'Nobody watches your readings in real time'],
])('with %j, the note about the coach says "%s"', (reach, words) => {
  expect(coachNoteFor({ hasCoach: true, sharesLogs: true, isSent: true, ...reach })).toMatch(words);
});
