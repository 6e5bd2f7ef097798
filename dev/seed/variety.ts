import { createHash } from 'node:crypto';

/** A number from `min` up to `max` that looks random, and is the same for the same key. */
export function vary(key: string, min: number, max: number): number {
  const share = createHash('sha1').update(key).digest().readUInt32BE() / 2 ** 32;
  return min + share * (max - min);
}

export function pick<Choice>(key: string, choices: [Choice, ...Choice[]]): Choice {
  return choices[Math.floor(vary(key, 0, choices.length))] ?? choices[0];
}
