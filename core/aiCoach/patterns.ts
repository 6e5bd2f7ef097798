/** Lower case, without accents, apostrophes or markup. Commas and full stops still end a phrase. */
export function plainText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’*]/gu, '')
    .replace(/[!?;:\n]/g, '. ')
    .replace(/[^\p{L}\d.,]+/gu, ' ')
    .trim();
}

/** Whole words of a plain text. It is global, so use it with `search` or `replace`, and never `test`. */
export function anyOf(...patterns: string[]): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'g');
}
