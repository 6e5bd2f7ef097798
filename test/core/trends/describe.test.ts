import { keyFiguresOf } from '@/core/trends/describeFigures';
import { describeInRange, formatShare, rangeRowsOf } from '@/core/trends/describeRanges';
import { courseOf } from '@/core/trends/describeVitals';

const person = (fields) => ({ glucoseUnit: 'mg/dL', conditions: ['type2'], ...fields });

function trend(counts, fields) {
  const rangeCounts = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0, ...counts };
  const sensor = { wearPercent: 100, days: 14 };
  return {
    count: 100,
    meanMgdl: 120,
    cvPercent: 30,
    gmiPercent: 6.2,
    byContext: [],
    rangeCounts,
    sensor,
    ...fields,
  };
}

test.each([
  ['veryLow', { veryLow: 0 }, true],
  ['veryLow', { veryLow: 1 }, false],
  ['low', { low: 3 }, true],
  ['low', { low: 3, veryLow: 1 }, false],
  ['inRange', { inRange: 71 }, true],
  ['inRange', { inRange: 70 }, false],
  ['high', { high: 24 }, true],
  ['high', { high: 24, veryHigh: 1 }, false],
  ['veryHigh', { veryHigh: 4 }, true],
  ['veryHigh', { veryHigh: 5 }, false],
])('the %s target, with %o of 100 readings, is met: %s', (range, counts, isMet) => {
  const row = rangeRowsOf(trend(counts), person()).find((candidate) => candidate.range === range);

  expect(row.target.isMet).toBe(isMet);
});

test.each([
  [36, true],
  [36.1, false],
])('a CV of %d meets its target: %s', (cvPercent, isMet) => {
  const { target } = keyFiguresOf(trend({}, { cvPercent }), person()).find(({ label }) =>
    label.includes('CV'),
  );

  expect(target.isMet).toBe(isMet);
});

test.each(['prediabetes', 'pcos', 'weight', 'none'])('%s has no targets', (condition) => {
  const member = person({ conditions: [condition] });

  const shown = [...rangeRowsOf(trend({}), member), ...keyFiguresOf(trend({}), member)];

  expect(shown.filter(({ target }) => target)).toEqual([]);
});

test('the ranges in mmol/L do not overlap', () => {
  const rows = rangeRowsOf(trend({}), person({ glucoseUnit: 'mmol/L' }));

  expect(rows.map(({ limits }) => limits)).toEqual([
    'above 13.9',
    '10.1–13.9',
    '3.9–10.0',
    '3.0–3.8',
    'below 3.0',
  ]);
});

test.each([
  [11, 14, '11 of 14 readings in range'],
  [0, 1, '0 of 1 reading in range'],
])('%i of %i finger-sticks are told as a count', (inRange, count, headline) => {
  expect(describeInRange(trend({ inRange }, { count, sensor: null }), 'mg/dL').headline).toBe(
    headline,
  );
});

test.each([
  [0.01, 1, '<0.1%'],
  [99.7, 0, '99%'],
  [0, 1, '0%'],
  [100, 0, '100%'],
])('a share of %d to %i decimals reads %s', (percent, decimals, shown) => {
  expect(formatShare(percent, decimals)).toBe(shown);
});

test('a change agrees with the rounded numbers beside it', () => {
  const points = [{ numbers: [82.06] }, { numbers: [81.94] }];

  expect(courseOf('weight', { points, means: [82] })).toMatchObject({
    start: '82.1',
    change: '−0.2',
    current: '81.9',
  });
});
