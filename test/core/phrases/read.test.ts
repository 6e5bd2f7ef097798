import fc from 'fast-check';
import { draftSchema } from '@/core/entries/entry';
import { readPhrase } from '@/core/phrases/read';

const setting = {
  now: new Date('2027-03-10T15:00:00Z'),
  zone: 'America/New_York',
  glucoseUnit: 'mg/dL',
};
const read = (text, changes = {}) => readPhrase(text, { ...setting, ...changes });
const valuesOf = (text, changes) => read(text, changes).drafts?.map((draft) => draft.value);

const glucose = (mgdl, context = 'random') => ({ mgdl, context });
const vital = (kind, ...numbers) => ({ kind, numbers });
const activity = (kind, minutes, steps = 0) => ({ kind, minutes, steps });

const UNDERSTOOD = [
  ['bg 112 fasting', glucose(112, 'fasting')],
  ['Sugar 6,2 mmol after lunch', glucose(112, 'post-meal')],
  ['My fasting blood sugar was 98 mg/dL.', glucose(98, 'fasting')],
  ['112mg/dl, before dinner', glucose(112, 'pre-meal')],
  ['FBS: 104', glucose(104, 'fasting')],
  ['post-meal glucose = 7.8 mmol/L', glucose(141, 'post-meal')],
  ['bg112', glucose(112)],
  ['82.4kg', vital('weight', 82.4)],
  ['181 lbs', vital('weight', 82.1)],
  ['weighed in at 82,4 kilos', vital('weight', 82.4)],
  ['a1c 6.4%', vital('hba1c', 6.4)],
  ['HbA1c is 7', vital('hba1c', 7)],
  ['blood pressure 120 over 80 mmHg', vital('bp', 120, 80)],
  ['HR 64 bpm', vital('heartRate', 64)],
  ['BP 128/82 pulse 71', vital('bp', 128, 82), vital('heartRate', 71)],
  ['bp 128/82 hr 71', vital('bp', 128, 82), vital('heartRate', 71)],
  ['walked 30 min', activity('walk', 30)],
  ['Went for a 45-minute run!', activity('run', 45)],
  ['cycled 1h 15m', activity('cycle', 75)],
  ['half an hour of yoga', activity('yoga', 30)],
  ['swam for 1.5 hours', activity('swim', 90)],
  ['walked 3000 steps', activity('walk', 0, 3000)],
  ['8,500 steps', activity('steps', 0, 8500)],
  ['8.500 steps', activity('steps', 0, 8500)],
  ['10 000 steps today', activity('steps', 0, 10_000)],
  ['took 6000 steps', activity('steps', 0, 6000)],
  ['8k steps', activity('steps', 0, 8000)],
  ['steps 10 000', activity('steps', 0, 10_000)],
  ['Steps: 8.5k', activity('steps', 0, 8500)],
  ['bg 110, 82 kg and 8k steps', glucose(110), vital('weight', 82), activity('steps', 0, 8000)],
  ['bg 110\nweight 82kg', glucose(110), vital('weight', 82)],
  ['fasting 105; after lunch 150', glucose(105, 'fasting'), glucose(150, 'post-meal')],
];

test.each(UNDERSTOOD.map(([text, ...values]) => [text, values]))('reads %j', (text, values) => {
  expect(valuesOf(text)).toEqual(values);
});

test.each([
  'sugar 48 and shaky',
  "didn't walk 30 min",
  'bg not 112',
  'no sugar 112',
  'will walk 30 min',
  'bg 112?',
  'is my sugar 112',
  'bg 110-120',
  'bg -112',
  'bg .5',
  'bg 112 kg',
  'sugar 20g',
  'lost 25 kg',
  'weight 181',
  'took 20 before dinner',
  'bg 110,95',
  'bg != 112',
  'ran 5k',
  'ran 400m',
  'walked 30',
  'walked 30 min after lunch',
  '30 min',
  '6.4%',
  'slept 7 hours',
  'bg 112 at 9',
  'bg 112 at 6:30',
  'bg 112 at 25:00',
  'bg 110 fasting bg 150',
  'bg 110 and 82 kg yesterday',
  '',
])('leaves %j to the AI', (text) => {
  expect(read(text)).toEqual({ outcome: 'unknown' });
});

test("a reading without a unit is in the member's own", () => {
  expect(valuesOf('sugar 6.2', { glucoseUnit: 'mmol/L' })).toEqual([glucose(112)]);
});

test.each([
  ['sugar 6.2', 'If your meter shows mmol/L'],
  ['bg 900', 'between 20 and 600'],
  ['bp 80/120', 'swapped'],
  ['bg 112 today 9pm', 'in the future'],
])('refuses %j with its reason', (text, reason) => {
  expect(read(text).message).toMatch(reason);
});

test('a bare number asks which type', () => {
  const values = read('120').choices.map((choice) => choice.value);

  expect(values).toEqual([
    glucose(120),
    vital('weight', 120),
    vital('heartRate', 120),
    activity('steps', 0, 120),
  ]);
});

test('with Glucose selected, a number and its time need no other word', () => {
  expect(valuesOf('120 yesterday 9pm', { type: 'glucose' })).toEqual([glucose(120)]);
});

test('with Meal selected, sugar is not a reading', () => {
  expect(read('sugar 30', { type: 'meal' }).outcome).toBe('unknown');
});

test('a bare number is of the selected type', () => {
  expect(valuesOf('120', { type: 'glucose' })).toEqual([glucose(120)]);
});

test.each(
  [
    ['bg 112', '2027-03-10T15:00'],
    ['walked 20 min 2 hours ago', '2027-03-10T13:00'],
    ['glucose 140 yesterday 9pm', '2027-03-10T02:00'],
    ['at 7:15 a.m. bg 99', '2027-03-10T12:15'],
    ['bg 140 at 21:00', '2027-03-10T02:00'],
    ['bg 60 last night 2am', '2027-03-10T07:00'],
    ['BP 128/82 pulse 71 at 8am', '2027-03-10T13:00', '2027-03-10T13:00'],
    ['yesterday: bg 110 at 8am, bg 140 at noon', '2027-03-09T13:00', '2027-03-09T17:00'],
  ].map(([text, ...times]) => [text, times]),
)('times %j by the local clock', (text, times) => {
  expect(read(text).drafts.map((draft) => draft.takenAt.slice(0, 16))).toEqual(times);
});

test.each([
  'slept 11pm-6:30am',
  'Sleep 23:00–6:30',
  'went to bed at 11pm, woke up at 6:30am',
  'last night I slept from 11 PM to 6.30 am',
])('reads %j as last night', (text) => {
  expect(valuesOf(text)).toEqual([
    { start: '2027-03-10T04:00:00.000Z', end: '2027-03-10T11:30:00.000Z' },
  ]);
});

test('a night that has not ended yet is the one before', () => {
  const [night] = valuesOf('slept 11pm-6:30am', { now: new Date('2027-03-10T08:00:00Z') });

  expect(night.end).toBe('2027-03-09T11:30:00.000Z');
});

const phrase = fc.constantFrom(...UNDERSTOOD.map(([text]) => text));

test('one unknown word, anywhere, leaves the whole text to the AI', () => {
  fc.assert(
    fc.property(
      phrase,
      fc.nat(),
      fc.constantFrom('not', 'maybe', 'mum', 'tomorrow', '🙂'),
      (text, at, word) => {
        const words = text.split(' ');
        words.splice(at % (words.length + 1), 0, word);
        expect(read(words.join(' ')).outcome).toBe('unknown');
      },
    ),
  );
});

test('whatever is read from a jumble of known words is a valid draft', () => {
  const word = fc.constantFrom(...UNDERSTOOD.flatMap(([text]) => text.split(' ')));
  fc.assert(
    fc.property(fc.array(word, { maxLength: 5 }), (words) => {
      const drafts = read(words.join(' ')).drafts ?? [];
      expect(drafts.map((draft) => draftSchema.parse(draft))).toEqual(drafts);
    }),
    { numRuns: 2000 },
  );
});
