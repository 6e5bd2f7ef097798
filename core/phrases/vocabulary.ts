import type { GlucoseContext } from '@/core/entries/values';

export type Subject = 'glucose' | 'weight' | 'bp' | 'heartRate' | 'hba1c' | 'sleep';
export type Unit = 'mg/dL' | 'mmol/L' | 'kg' | 'lb' | 'mmHg' | 'bpm' | '%' | 'steps';
export type NamedDay = 'today' | 'thisMorning' | 'yesterday' | 'lastNight';

// Each meaning has its spellings as a regular expression, with the longer ones first.

export const SUBJECTS: Record<Subject, string> = {
  glucose: '(?:blood ?)?(?:glucose|sugars?)|bgl?|bsl?|cbg|gluc?|finger[ -]?(?:stick|prick)',
  weight: '(?:body ?)?weight|weigh(?:ed|s)?(?:[ -]in)?|wt',
  bp: '(?:blood ?)?pressure|b[./]?p',
  heartRate: '(?:resting )?(?:heart[ -]?(?:rate|beat)|pulse(?: rate)?|r?hr)',
  hba1c: '(?:hg?b ?|ha?emoglobin )?a1c',
  sleep: 'slept|a?sleep|nap(?:ped)?',
};

export const ACTIVITIES: Record<string, string> = {
  walk: 'walk(?:ed|ing)?|stroll(?:ed)?|hik(?:ed?|ing)',
  run: 'ran|run(?:ning)?|jog(?:ged|ging)?',
  cycle: 'bike ride|(?:cycl|bik)(?:ed?|ing)',
  swim: 'swam|swim(?:ming)?',
  strength:
    '(?:strength|weight) training|strength|(?:lifted |lifting )?weights|(?:weight ?)?lifting',
  yoga: 'yoga',
  other: 'exercis(?:ed?|ing)|work(?:ed)?[ -]?out|gym|cardio',
};

export const UNITS: Record<Unit, string> = {
  'mg/dL': 'mg ?(?:/|per)? ?dl|milligrams per decilit(?:er|re)',
  'mmol/L': 'mmols?(?: ?(?:/|per)? ?l)?|millimoles?(?: per lit(?:er|re))?',
  kg: 'kgs?|kilo(?:gram(?:me)?)?s?',
  lb: 'lbs?|pounds?',
  mmHg: 'mm ?hg',
  bpm: 'bpm|beats(?: per | a |/)min(?:ute)?',
  '%': '%|per ?cent',
  steps: 'step count|steps?',
};

const MEAL = '(?:a |my )?(?:meals?|breakfast|brunch|lunch|dinner|supper|eating|food|prandial)';

export const CONTEXTS: Record<GlucoseContext, string> = {
  fasting: 'fast(?:ing|ed)|(?:on |after )?waking(?: up)?|(?:on an )?empty stomach|fb[gs]',
  'pre-meal': `(?:before|pre)[ -]?${MEAL}`,
  'post-meal': `(?:after|post)[ -]?${MEAL}|ppb[gs]`,
  random: 'random|rb[gs]',
};

export const DAYS: Record<NamedDay, string> = {
  today: "today(?:'s)?",
  thisMorning: 'this morning',
  yesterday: "yesterday(?:'s)?|yday",
  lastNight: 'last night',
};

/** Words that can be left out without changing what was logged. */
export const FILLER = [
  "i(?:'ve|'m| am)?|it(?:'s)?|my|is|was|were|are|at|of|an?|the|for|from|did|went(?: on)?",
  'right now|now|just|levels?|reading|result|current(?:ly)?|measured|checked|log',
  // Not before a bare number: "took 20 before dinner" is a dose, not a reading.
  '(?:had|took|got)(?= (?:an?|my) | [\\d.,k ]+steps)',
].join('|');
