import { z } from 'zod';

// With the u flag, this range matches only half of a pair that has lost its other half.
const BROKEN_EMOJI = /[\uD800-\uDFFF]/gu;

/** PostgreSQL fails a whole statement over one NUL or half an emoji. */
function storableText(text: string): string {
  return text.replaceAll('\0', '').replace(BROKEN_EMOJI, '\uFFFD');
}

/** Anything a person types, which may be empty. */
export function freeText(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(storableText)
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`);
}

export function requiredText(maxLength: number, whenEmpty: string): z.ZodString {
  return freeText(maxLength).min(1, whenEmpty);
}
