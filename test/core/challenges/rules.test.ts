import fc from 'fast-check';
import { awardFor } from '@/core/challenges/badges';
import { formatRank } from '@/core/challenges/describe';
import { withRanks } from '@/core/challenges/leaderboard';
import { distanceKm, readPosition } from '@/core/challenges/place';
import { streakOf } from '@/core/challenges/progress';
import { closesAt, finalAt, phaseOf } from '@/core/challenges/schedule';

test('any run of rows is ranked as one more than the number of higher totals', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5), { minLength: 1 }), fc.nat(), (totals, offset) => {
      const board = totals.toSorted((a, b) => b - a);
      const from = offset % board.length;
      const higher = board.indexOf(board[from]);
      const run = board.slice(from).map((total) => ({ total }));

      expect(withRanks(run, { higher, tied: from - higher })).toEqual(
        run.map(({ total }) => ({ total, rank: board.indexOf(total) + 1 })),
      );
    }),
  );
});

test('no time zone is still open once the board is final', () => {
  const dates = { start: '2027-03-06', end: '2027-03-13' };

  const stillOpen = Intl.supportedValuesOf('timeZone').filter(
    (zone) => closesAt(dates, zone) > finalAt(dates),
  );

  expect(stillOpen).toEqual([]);
});

test.each([
  ['2027-03-05T23:59:00Z', 'upcoming'],
  ['2027-03-06T00:00:00Z', 'running'],
  ['2027-03-12T23:59:00Z', 'running'],
  ['2027-03-13T00:00:00Z', 'provisional'],
  ['2027-03-15T11:59:00Z', 'provisional'],
  ['2027-03-15T12:00:00Z', 'final'],
])('at %s, a challenge of March 6 to 12 is %s', (now, phase) => {
  expect(phaseOf({ start: '2027-03-06', end: '2027-03-12' }, 'UTC', new Date(now))).toBe(phase);
});

test.each([
  [['08', '09', '10'], 3],
  [['08', '09'], 2],
  [['07', '08', '10'], 1],
  [['07', '08'], 0],
])('on the 10th, check-ins on %j are a streak of %i', (dates, streak) => {
  const days = dates.map((date) => ({ day: `2027-03-${date}`, counted: 1 }));

  expect(streakOf(days, '2027-03-10')).toBe(streak);
});

test('first place with nothing done earns nothing', () => {
  expect(awardFor({ rank: 1, total: 0 }, 10)).toBeUndefined();
});

test('ranks are spelled as English ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113, 1002].map(formatRank).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 21st 113th 1,002nd',
  );
});

test('distance takes the short way over the date line', () => {
  expect(
    distanceKm({ latitude: 0, longitude: 179.5 }, { latitude: 0, longitude: -179.5 }),
  ).toBeCloseTo(111.2, 1);
});

test.each(['53.48, -2.24', '(53.48,-2.24)', '53.48° N, 2.24° W', '53,48 -2,24', '53,48, −2,24'])(
  '“%s” is read as a position',
  (typed) => {
    expect(readPosition(typed)).toEqual({ latitude: 53.48, longitude: -2.24 });
  },
);

test.each(['53,48', '153.48, -2.24', 'Leeds'])('“%s” is not a position', (typed) => {
  expect(readPosition(typed)).toBeNull();
});
