import fc from 'fast-check';
import { readCount, readDecimal } from '@/core/numbers';

test.each([
  ['82.5', 82.5],
  ['82,5', 82.5],
  [' 82 ', 82],
  ['.5', 0.5],
  ['1,200', 1200],
  ['0,500', 0.5],
])('the decimal %j reads as %d', (typed, number) => {
  expect(readDecimal(typed)).toBe(number);
});

test.each(['81abc', '', '8.2.5', '-3', '1e3', '0x10'])('%j is not a decimal', (typed) => {
  expect(readDecimal(typed)).toBeNull();
});

test.each(['10.5', '10,00', '8k', ''])('%j is not a count', (typed) => {
  expect(readCount(typed)).toBeNull();
});

test('a count reads the same however a country groups its digits', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
  fc.assert(
    fc.property(fc.nat(5_000_000), locales, (count, locale) => {
      expect(readCount(count.toLocaleString(locale))).toBe(count);
    }),
  );
});
