import {
  draftSchema,
  FUTURE_TIME_MESSAGE,
  isInFuture,
  type Draft,
  type DraftOf,
} from '@/core/entries/entry';
import { typedGlucose } from '@/core/entries/typedGlucose';
import { alertFor } from '@/core/glucose/alerts';
import { divideIntoClauses, LONGEST_CLAUSE, toClause, type Clause } from '@/core/phrases/clauses';
import { glucoseUnitOf, toDraft, type PhraseSetting } from '@/core/phrases/toDraft';
import { tokenise, type Facts } from '@/core/phrases/tokens';

type PhraseResult =
  | { outcome: 'read'; drafts: Draft[] }
  /** A bare number, with each thing that it could be. */
  | { outcome: 'ambiguous'; choices: Draft[] }
  /** Understood, and not a possible entry. */
  | { outcome: 'invalid'; message: string }
  | { outcome: 'unknown' };

const UNKNOWN: PhraseResult = { outcome: 'unknown' };

/** Bounds the search for the ways to divide a list. */
const MAX_TOKENS = 36;

const QUESTION = /^\s*(is|was|were|are|(did|had) (i|my))\b/i;

const MEANINGS_OF_A_NUMBER: Clause[] = [
  { topic: 'glucose' },
  { topic: 'weight', unit: 'kg' },
  { topic: 'heartRate' },
  { topic: 'hba1c' },
  { topic: 'activity', unit: 'steps' },
];

function problemWith(draft: Draft, clause: Clause, setting: PhraseSetting): string | undefined {
  if (isInFuture(draft, setting.now)) return FUTURE_TIME_MESSAGE;
  const checked =
    draft.type === 'glucose'
      ? typedGlucose(glucoseUnitOf(clause, setting)).safeParse(clause.figure)
      : draftSchema.safeParse(draft);
  return checked.error?.issues[0]?.message;
}

function readClauses(clauses: Clause[], setting: PhraseSetting): PhraseResult {
  const drafts: Draft[] = [];
  for (const clause of clauses) {
    const draft = toDraft(clause, setting);
    if (!draft) return UNKNOWN;
    const message = problemWith(draft, clause, setting);
    if (message) return { outcome: 'invalid', message };
    drafts.push(draft);
  }
  return drafts.length > 0 ? { outcome: 'read', drafts } : UNKNOWN;
}

function validDrafts(clauses: Clause[], setting: PhraseSetting): Draft[] {
  return clauses
    .map((clause) => readClauses([clause], setting))
    .flatMap((result) => (result.outcome === 'read' ? result.drafts : []));
}

function readBareNumber(figure: string, setting: PhraseSetting): PhraseResult {
  const { type } = setting;
  if (type === 'glucose') return readClauses([{ topic: 'glucose', figure }], setting);
  const meanings = MEANINGS_OF_A_NUMBER.map((meaning) => ({ ...meaning, figure }));
  const choices = validDrafts(meanings, setting).filter((draft) => !type || draft.type === type);
  if (choices.length === 0) return UNKNOWN;
  return type && choices.length === 1
    ? { outcome: 'read', drafts: choices }
    : { outcome: 'ambiguous', choices };
}

function isTime({ day, clock, minutesAgo }: Facts): boolean {
  return Boolean(day ?? clock ?? minutesAgo);
}

/** A time that opens the text, or that closes a list without commas, is that of every entry. */
function sharedTime(tokens: Facts[]): Facts {
  const isOther = (token: Facts): boolean => !isTime(token) && !token.isBreak;
  const body = tokens.slice(0, tokens.findLastIndex(isOther) + 1);
  const opening = tokens.slice(0, tokens.findIndex(isOther));
  const closing = body.some((token) => token.isBreak) ? [] : tokens.slice(body.length);
  return Object.assign({}, ...[...closing, ...opening].filter(isTime));
}

/** In "bg 110 and 82 kg yesterday", nothing says whether the reading is yesterday's too. */
function hasDoubtfulTimes(clauses: Clause[]): boolean {
  const timed = clauses.filter((clause) => clause.topic !== 'sleep');
  const isOnlyOnSome = (fact: keyof Facts): boolean =>
    timed.some((clause) => clause[fact] && clause[fact] !== 'today') &&
    timed.some((clause) => !clause[fact]);
  return isOnlyOnSome('day') || isOnlyOnSome('clock') || isOnlyOnSome('minutesAgo');
}

/** Reads a short phrase or a list of them. It understands all of the text, or none of it. */
export function readPhrase(text: string, setting: PhraseSetting): PhraseResult {
  const tokens = tokenise(text);
  if (QUESTION.test(text) || tokens.length > MAX_TOKENS) return UNKNOWN;
  if (!tokens.every((token) => token !== undefined)) return UNKNOWN;

  // In a meal, "sugar 30" is not a reading.
  if (setting.type === 'meal') return UNKNOWN;

  const [first, second] = tokens.filter((token) => !token.isBreak);
  if (first?.figure && !second) return readBareNumber(first.figure, setting);

  const shared = sharedTime(tokens);
  const implied: Facts[] = setting.type === 'glucose' ? [{ subject: 'glucose' }] : [];
  const divided = divideIntoClauses(tokens) ?? divideIntoClauses([...implied, ...tokens]);
  const clauses = divided?.map((clause) => ({ ...shared, ...clause }));
  return !clauses || hasDoubtfulTimes(clauses) ? UNKNOWN : readClauses(clauses, setting);
}

/** The clauses that can be made out among unknown words, each as long as it can be. */
function clausesAmong(tokens: (Facts | undefined)[]): Clause[] {
  const clauses: Clause[] = [];
  for (let start = 0; start < tokens.length; start++) {
    for (let length = LONGEST_CLAUSE; length > 1; length--) {
      const run = tokens.slice(start, start + length);
      const clause = run.every((token) => token !== undefined) && toClause(run);
      if (!clause) continue;
      clauses.push(clause);
      start += length - 1;
      break;
    }
  }
  return clauses;
}

/** What may stand between "sugar" and its figure. They carry meaning, so `readPhrase` keeps them. */
const QUALIFIERS =
  /\b(only|still|about|around|very|really|low|high|says|reads|showing|(dropped|dropping|fell|crashed|spiked|rose|down|up)( to)?)\b/gi;
const GRAMS = /\d+ ?(g|grams?)\b/gi;

/** A low or a high inside a sentence that needs the AI, so that its advice does not wait. */
export function alertingReadingIn(
  text: string,
  setting: PhraseSetting,
): DraftOf<'glucose'> | undefined {
  const tokens = tokenise(text.replace(QUALIFIERS, '').replace(GRAMS, 'grams'));
  const named = clausesAmong(tokens).filter(
    (clause) => clause.subject ?? clause.unit ?? clause.context === 'fasting',
  );
  const figure = setting.type === 'glucose' && named.length === 0 && tokens[0]?.figure;
  return validDrafts(figure ? [{ topic: 'glucose', figure }] : named, setting)
    .filter((draft) => draft.type === 'glucose')
    .sort((a, b) => a.value.mgdl - b.value.mgdl)
    .find((draft) => alertFor(draft.value.mgdl));
}
