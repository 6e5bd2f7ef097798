import { alertingReadingIn } from '@/core/phrases/read';

const setting = { now: new Date('2027-03-10T12:00:00Z'), zone: 'UTC', glucoseUnit: 'mg/dL' };
const mgdlIn = (text, changes = {}) =>
  alertingReadingIn(text, { ...setting, ...changes })?.value.mgdl;

test.each([
  ['sugar 48 and shaky', 48],
  ['feeling dizzy, bg dropped to 52', 52],
  ['sweaty at 2.9 mmol', 52],
  ['glucose is 310 and I feel sick', 310],
  ['my sugar is 48, what do I do?', 48],
  ['bg 300 earlier, now bg 55', 55],
])('finds the reading in %j', (text, mgdl) => {
  expect(mgdlIn(text)).toBe(mgdl);
});

test.each(['sugar 112 and fine', 'pulse 48 and calm', 'tea with sugar 25 g', 'sugar was not 48'])(
  'finds nothing to act on in %j',
  (text) => {
    expect(mgdlIn(text)).toBeUndefined();
  },
);

test('with Glucose selected, a leading number is the reading', () => {
  expect(mgdlIn('48 and shaky', { type: 'glucose' })).toBe(48);
});
