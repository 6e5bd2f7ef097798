import type { GlucoseContext } from '@/core/entries/values';
import { readDecimal } from '@/core/numbers';
import {
  ACTIVITIES,
  CONTEXTS,
  DAYS,
  FILLER,
  SUBJECTS,
  UNITS,
  type NamedDay,
  type Subject,
  type Unit,
} from '@/core/phrases/vocabulary';

/** What a run of words says. A clause states each of these at most once. */
export interface Facts {
  subject?: Subject;
  activity?: string;
  unit?: Unit;
  context?: GlucoseContext;
  /** As typed, since `8.500` is one number as steps and another as a reading. */
  figure?: string;
  pressure?: [number, number];
  minutes?: number;
  day?: NamedDay;
  clock?: string;
  minutesAgo?: number;
  span?: [string, string];
  isBreak?: true;
}

type Rule = [pattern: RegExp, read: (...groups: string[]) => Facts | null];

function rule(spellings: string, read: Rule[1]): Rule {
  // A token cannot end in the middle of a word or of a number.
  return [new RegExp(`(?:${spellings})(?!(?<=[a-z])[a-z]|(?<=\\d)\\d) ?`, 'y'), read];
}

function words(fact: keyof Facts, meanings: Record<string, string>): Rule[] {
  return Object.entries(meanings).map(([meaning, spellings]) =>
    rule(spellings, () => ({ [fact]: meaning })),
  );
}

function amount(typed: string = '0'): number {
  return readDecimal(typed) ?? NaN;
}

const DECIMAL = '\\d+(?:[.,]\\d{1,2})?';
const CLOCK = '\\d{1,2}(?:[:.]\\d\\d)? ?[ap]\\.?m\\b|\\d{1,2}:\\d\\d|noon|midday|midnight';
const HOURS = 'h(?:ou)?rs?|h';
const MINUTES = 'min(?:ute)?s?';
const TO_BED = '(?:(?:to |in )?bed|fell asleep|slept)(?: at)?';
const WOKE = '(?:and )?(?:woke(?: up)?|(?:got )?up)(?: at)?';

const RULES: Rule[] = [
  rule(`(${CLOCK})\\.? ?(?:-|to|until|till?) ?(${CLOCK})`, (start, end) => ({
    span: [start, end],
  })),
  rule(`${TO_BED} (${CLOCK})[.,]* ${WOKE} (${CLOCK})`, (start, end) => ({
    subject: 'sleep',
    span: [start, end],
  })),
  rule(`(${DECIMAL}|an) ?(?:(${HOURS})|${MINUTES}) ago`, (count, hours) => ({
    minutesAgo: (count === 'an' ? 1 : amount(count)) * (hours ? 60 : 1),
  })),
  rule(`(${CLOCK})`, (clock) => ({ clock })),
  rule('(\\d{2,3}) ?(?:/|over) ?(\\d{2,3})', (upper, lower) => ({
    pressure: [Number(upper), Number(lower)],
  })),
  rule('half an hour', () => ({ minutes: 30 })),
  rule('(?:an|one) hour', () => ({ minutes: 60 })),
  // One digit of hours, which leaves "72 hr" to be a heart rate.
  rule(
    `(\\d(?:[.,]\\d{1,2})?)[ -]?(?:${HOURS})(?: ?(?:and )?(\\d\\d?) ?(?:${MINUTES}|m))?`,
    (hours, minutes) => ({ minutes: amount(hours) * 60 + amount(minutes) }),
  ),
  rule(`(${DECIMAL})[ -]?${MINUTES}`, (minutes) => ({ minutes: amount(minutes) })),
  // Only before "steps": a run of 5k is a distance.
  rule(`(${DECIMAL}) ?(?:k|thousand)(?= steps)|(?<=steps:? )(${DECIMAL}) ?k`, (before, after) => ({
    figure: String(Math.round(amount(before ?? after) * 1000)),
  })),
  rule('(\\d{1,2} \\d{3}(?= steps)|(?<=steps:? )\\d{1,2} \\d{3}|\\d+(?:[.,]\\d+)*)', (figure) => ({
    figure,
  })),
  ...words('context', CONTEXTS),
  ...words('activity', ACTIVITIES),
  ...words('subject', SUBJECTS),
  ...words('unit', UNITS),
  ...words('day', DAYS),
  rule('and|then|also|with|[,;&|]|\\.(?!\\d)|[+/](?= )', () => ({ isBreak: true })),
  rule(`${FILLER}|[:=@()]|!(?!=)|-(?!\\d)|(?<=[a-z])-`, () => null),
];

function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/[–—−]/g, '-')
    .replaceAll('’', "'")
    .replaceAll('\n', ' ; ')
    .replace(/\s+/g, ' ');
}

/** The tokens of a text, in order. A word that is not in the vocabulary gives `undefined`. */
export function tokenise(typed: string): (Facts | undefined)[] {
  const text = tidy(typed);
  const tokens: (Facts | undefined)[] = [];
  let at = 0;

  function readNext(): Facts | null | undefined {
    for (const [pattern, read] of RULES) {
      pattern.lastIndex = at;
      const match = pattern.exec(text);
      if (!match) continue;
      at = pattern.lastIndex;
      return read(...match.slice(1));
    }
    at = text.indexOf(' ', at) + 1 || text.length;
    return undefined;
  }

  while (at < text.length) {
    const token = readNext();
    if (token !== null) tokens.push(token);
  }
  return tokens;
}
