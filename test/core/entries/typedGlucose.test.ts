import { typedGlucose } from '@/core/entries/typedGlucose';
import { glucoseNumber } from '@/core/glucose/units';

const mmol = typedGlucose('mmol/L');
const refusalOf = (field, typed) => field.safeParse(typed).error.issues[0].message;

test.each([
  ['3.9', 70],
  ['10.0', 180],
  ['13.9', 250],
  ['14.0', 252],
  ['2.9', 52],
  ['5,5', 99],
])('%s mmol/L is %d mg/dL', (typed, mgdl) => {
  expect(mmol.parse(typed)).toBe(mgdl);
});

test('every one-decimal mmol/L value in range reads back as typed', () => {
  for (let tenths = 11; tenths <= 333; tenths++) {
    const typed = (tenths / 10).toFixed(1);
    expect(glucoseNumber(mmol.parse(typed), 'mmol/L')).toBe(typed);
  }
});

test('55 mmol/L asks whether 5.5 was meant', () => {
  expect(refusalOf(mmol, '55')).toMatch('Did you mean 5.5?');
});

test('5.5 mg/dL points to the unit setting', () => {
  expect(refusalOf(typedGlucose('mg/dL'), '5.5')).toMatch('If your meter shows mmol/L');
});
