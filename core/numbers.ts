import { z } from 'zod';

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([\s.,'’]\d{2,3})*[\s.,'’]\d{3}$/;

/** Reads `82.5` and `82,5` alike. Null unless the whole text is a number. */
export function readDecimal(typed: string): number | null {
  const text = typed.trim();
  if (COMMA_THOUSANDS.test(text)) return readCount(text);
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Reads `10000`, `10,000`, `10.000` and `10 000` alike. Null unless it is a whole number. */
export function readCount(typed: string): number | null {
  const text = typed.trim();
  return /^\d+$/.test(text) || GROUPED_DIGITS.test(text) ? Number(text.replace(/\D/g, '')) : null;
}

function typedNumber(
  read: (text: string) => number | null,
  whenUnreadable: string,
): z.ZodType<number, string> {
  return z.string().trim().min(1, 'Enter a number.').transform(read).pipe(z.number(whenUnreadable));
}

/** Form fields. Pipe one into the value's own schema, so that form and server share its rule. */
export const typedDecimal = typedNumber(readDecimal, 'Use digits only, as in 82 or 5.5.');
export const typedCount = typedNumber(readCount, 'Enter a whole number.');

export function zeroWhenEmpty(field: z.ZodType<number, string>): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(field);
}

export function numberBetween(min: number, max: number, message: string): z.ZodNumber {
  return z.number(message).min(min, message).max(max, message);
}

export function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
