import fc from 'fast-check';
import { dosesBetween, isListedToday, statusOf } from '@/core/medicines/doses';
import { MINUTE_MS, shiftInstant } from '@/core/time';
import { changed, mark, medication } from '@/test/support/medicines';

const doses = (medicine, entries = [], [first, last] = ['2027-03-10', '2027-03-10']) =>
  dosesBetween(first, last, { medications: [medicine], entries, zone: 'UTC' });
const dues = (...args) => doses(...args).map((dose) => dose.due);
const statusesAt = (instant, list) => list.map((dose) => statusOf(dose, new Date(instant)));
const TWO_DAYS = ['2027-03-10', '2027-03-11'];

test.each([
  ['07:59', 'upcoming'],
  ['08:00', 'due'],
  ['10:00', 'due'],
  ['10:01', 'missed'],
])('at %s an unmarked 08:00 dose is %s', (time, status) => {
  expect(statusesAt(`2027-03-10T${time}Z`, doses(medication()))).toEqual([status]);
});

test("a 23:30 dose taken at 00:15 counts for yesterday's", () => {
  const medicine = medication({ schedule: ['23:30'] });

  const found = doses(medicine, [mark(medicine, '2027-03-11T00:15Z')], TWO_DAYS);

  expect(statusesAt('2027-03-11T12:00Z', found)).toEqual(['taken', 'upcoming']);
});

test('an entry that names its dose answers that one, though another is nearer', () => {
  const medicine = medication({ schedule: ['08:00', '12:00'] });

  const found = doses(medicine, [mark(medicine, '2027-03-10T11:30Z', { due: '2027-03-10T08:00' })]);

  expect(statusesAt('2027-03-10T11:30Z', found)).toEqual(['taken', 'upcoming']);
});

test("a late evening entry does not answer tomorrow morning's dose", () => {
  const medicine = medication();

  const found = doses(medicine, [mark(medicine, '2027-03-10T22:00Z')], TWO_DAYS);

  expect(statusesAt('2027-03-10T23:00Z', found)).toEqual(['taken', 'upcoming']);
});

test('a weekly injection is due only on its day', () => {
  const medicine = medication({ frequency: 'weekdays', weekdays: ['sun'] });

  expect(dues(medicine, [], ['2027-03-08', '2027-03-20'])).toEqual(['2027-03-14T08:00']);
});

test.each([{ frequency: 'asNeeded' }, { active: false }])('%j has no doses', (fields) => {
  expect(dues(medication(fields))).toEqual([]);
});

test('a dose from before the medicine was added is not missed', () => {
  const found = doses(medication({}, '2027-03-10T15:00Z'));

  expect(statusesAt('2027-03-10T16:00Z', found)).toEqual(['due']);
});

test('moving a dose that already fell due does not ask for it again that day', () => {
  const moved = changed(medication(), { schedule: ['09:00'] }, '2027-03-10T08:30Z');

  expect(dues(moved, [], TWO_DAYS)).toEqual(['2027-03-10T08:00', '2027-03-11T09:00']);
});

test("dropping the morning's dose at noon keeps the evening's", () => {
  const twice = medication({ schedule: ['08:00', '20:00'] });

  expect(dues(changed(twice, { schedule: ['20:00'] }, '2027-03-10T12:00Z'))).toContain(
    '2027-03-10T20:00',
  );
});

test('a dose marked early stays marked, however far it is then moved', () => {
  const medicine = medication();
  const early = mark(medicine, '2027-03-10T07:30Z', { due: '2027-03-10T08:00' });

  const found = doses(changed(medicine, { schedule: ['20:00'] }, '2027-03-10T07:45Z'), [early]);

  expect(statusesAt('2027-03-10T20:00Z', found)).toEqual(['taken']);
});

test('no change of schedule alters the doses before it', () => {
  const schedule = fc.subarray(['00:00', '06:00', '08:00', '13:30', '20:00', '23:30'], {
    minLength: 1,
  });
  fc.assert(
    fc.property(
      schedule,
      schedule,
      fc.nat(2880),
      fc.boolean(),
      (before, after, minutes, active) => {
        const instant = shiftInstant('2027-03-10T00:00Z', minutes * MINUTE_MS);
        const past = (medicine) =>
          doses(medicine, [], TWO_DAYS)
            .map((dose) => dose.at)
            .filter((at) => at <= instant);
        const medicine = medication({ schedule: before });
        expect(past(changed(medicine, { schedule: after, active }, instant))).toEqual(
          past(medicine),
        );
      },
    ),
  );
});

test.each([
  ['00:15', true],
  ['09:00', false],
])("at %s, whether Today lists last night's 23:30 dose is %s", (time, isListed) => {
  const [dose] = doses(medication({ schedule: ['23:30'] }));

  expect(isListedToday(dose, new Date(`2027-03-11T${time}Z`), 'UTC')).toBe(isListed);
});
