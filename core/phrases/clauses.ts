import type { Facts } from '@/core/phrases/tokens';
import type { Subject, Unit } from '@/core/phrases/vocabulary';

export type Topic = Subject | 'activity';

/** The words of one entry, in whatever order they came. */
export interface Clause extends Facts {
  topic: Topic;
}

const TOPIC_OF_UNIT: Record<Unit, Topic> = {
  'mg/dL': 'glucose',
  'mmol/L': 'glucose',
  kg: 'weight',
  lb: 'weight',
  mmHg: 'bp',
  bpm: 'heartRate',
  '%': 'hba1c',
  steps: 'activity',
};

const TIMED: (keyof Facts)[] = ['day', 'clock', 'minutesAgo'];
const MEASURED: (keyof Facts)[] = ['subject', 'figure', 'unit', ...TIMED];

/** A clause with any other fact is not understood, since its entry would drop that fact. */
const FACTS_USED: Record<Topic, string[]> = {
  glucose: [...MEASURED, 'context'],
  weight: MEASURED,
  heartRate: MEASURED,
  hba1c: MEASURED,
  bp: ['subject', 'pressure', 'unit', ...TIMED],
  activity: ['activity', 'minutes', 'figure', 'unit', ...TIMED],
  sleep: ['subject', 'span', 'day'],
};

function topicOf({ subject, activity, unit, context, pressure }: Facts): Topic | undefined {
  if (subject) return subject;
  if (activity) return 'activity';
  if (pressure) return 'bp';
  if (context) return 'glucose';
  // A bare percentage could be of anything.
  return unit && unit !== '%' ? TOPIC_OF_UNIT[unit] : undefined;
}

function isComplete({ topic, figure, unit, pressure, span, minutes, activity }: Clause): boolean {
  if (topic === 'bp') return pressure !== undefined;
  if (topic === 'sleep') return span !== undefined;
  if (topic === 'weight') return Boolean(figure && unit);
  if (topic !== 'activity') return figure !== undefined;
  if (minutes && !activity) return false;
  return figure || unit ? Boolean(figure && unit) : Boolean(minutes);
}

export function toClause(tokens: Facts[]): Clause | undefined {
  const facts: Facts = Object.assign({}, ...tokens);
  const stated = Object.keys(facts);
  const topic = topicOf(facts);
  if (!topic || stated.length < tokens.flatMap(Object.keys).length) return undefined;
  if (facts.unit && TOPIC_OF_UNIT[facts.unit] !== topic) return undefined;
  if (!stated.every((fact) => FACTS_USED[topic].includes(fact))) return undefined;
  const clause = { ...facts, topic };
  return isComplete(clause) ? clause : undefined;
}

export const LONGEST_CLAUSE = 6;

function waysToDivide(tokens: Facts[]): Clause[][] {
  if (tokens.length === 0) return [[]];
  return tokens.slice(0, LONGEST_CLAUSE).flatMap((_, last) => {
    const first = toClause(tokens.slice(0, last + 1));
    return first ? waysToDivide(tokens.slice(last + 1)).map((rest) => [first, ...rest]) : [];
  });
}

function hasFigure(tokens: Facts[]): boolean {
  return tokens.some(
    ({ figure, pressure, minutes, span }) => figure ?? pressure ?? minutes ?? span,
  );
}

/** Splits at commas and "and". A part without a figure, as in "112, fasting", joins its neighbour. */
function splitAtBreaks(tokens: Facts[]): Facts[][] {
  const pieces: Facts[][] = [[]];
  for (const token of tokens) {
    if (token.isBreak) pieces.push([]);
    else pieces.at(-1)?.push(token);
  }
  const parts: Facts[][] = [];
  for (const piece of pieces) {
    const previous = parts.at(-1);
    if (previous && !(hasFigure(previous) && hasFigure(piece))) previous.push(...piece);
    else parts.push(piece);
  }
  return parts;
}

/** Undefined unless every token has a place, and only one. */
export function divideIntoClauses(tokens: Facts[]): Clause[] | undefined {
  const ways = splitAtBreaks(tokens).map(waysToDivide);
  return ways.every((found) => found.length === 1) ? ways.flat(2) : undefined;
}
