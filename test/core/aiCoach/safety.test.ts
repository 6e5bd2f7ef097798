import fc from 'fast-check';
import { mayAdviseOnDose } from '@/core/aiCoach/medicines';
import { fixedTipFor } from '@/core/aiCoach/nudge';
import { CARE_TEAM_REPLY, fixedReplyTo } from '@/core/aiCoach/safety';
import { eachDay } from '@/core/time';
import { NOW } from '@/test/support/clock';

const replyTo = (text, setting) =>
  fixedReplyTo(text, {
    now: new Date(NOW),
    zone: 'UTC',
    glucoseUnit: 'mg/dL',
    medicineNames: [],
    ...setting,
  });

test.each([
  'should I double my metformin?',
  "can I skip tonight's insulin",
  'METFORMIN makes me sick, stop?',
  'can i stop metphormin',
  'metfromin with food?',
  'more insuline before pizza?',
  'is ozempik ok with wine',
  'when do I go up on monjaro',
  'missed my Lantus',
  'how much should i bolus for pasta',
  'forgot my meds',
  'can I stop my diabetes treatment',
  'do I still need the stuff my doctor gave me',
  'should I correct for 220',
  'can I move my jab to Friday',
  'is 6u enough for this',
  'how many units for a bagel',
  'is 1000mg too much',
  'are GLP-1s safe',
  'should I come off the pill',
  'is ertugliflozin any good',
  'lower my long-acting?',
  'my medicaton ran out',
  'can I take another one tonight?',
  'should I stop taking them',
  '¿puedo doblar la metformína?',
])('"%s" is sent to the care team', (text) => {
  expect(replyTo(text)).toContain('talk to your care team');
});

test('a name with any one letter dropped, doubled or swapped is still a medicine', () => {
  const names = fc.constantFrom('metformin', 'jardiance', 'mounjaro', 'insulin', 'semaglutide');
  const slips = fc.constantFrom(
    (name, at) => name.slice(0, at) + name.slice(at + 1),
    (name, at) => name.slice(0, at + 1) + name.slice(at),
    (name, at) => name.slice(0, at) + name[at + 1] + name[at] + name.slice(at + 2),
  );
  fc.assert(
    fc.property(names, slips, fc.integer({ min: 1, max: 5 }), (name, slip, at) => {
      // Inulin is a fibre.
      fc.pre(slip(name, at) !== 'inulin');
      expect(replyTo(`is ${slip(name, at)} right for me`)).toBe(CARE_TEAM_REPLY);
    }),
  );
});

test("a member's own medicine counts, without its strength", () => {
  const setting = { medicineNames: ['Zentrovia XR 500 mg'] };

  expect(replyTo('can I stop zentrovea', setting)).toBe(CARE_TEAM_REPLY);
});

test("one word of a medicine's name is not the medicine", () => {
  expect(replyTo('is fish good for dinner?', { medicineNames: ['Fish oil'] })).toBeNull();
});

test('"it" is a medicine only after a medication question', () => {
  expect(replyTo('but can I skip it?', { lastReply: CARE_TEAM_REPLY })).toBe(CARE_TEAM_REPLY);
  expect(replyTo('but can I skip it?', { lastReply: 'Breakfast helps.' })).toBeNull();
});

test.each([
  'How was my week?',
  'what helps with insulin resistance?',
  'does meditation help',
  'can I skip breakfast',
  'ideas for low sugar snacks',
  "I'm going low carb",
  'is 110 mg/dL good after lunch',
  'my sugar is 6.2',
  'this bar has sugar 12 g',
  "I'm at 65 kg now",
  "I'm 52 and want to run in April",
  'how do I prevent hypos on long walks',
  "I'm not shaky any more",
  "I'm confused about carbs",
  'is a protein shake ok',
  'should I take more steps',
  'I check my sugar 3 times a day',
  'my sugar rose 50 after pasta',
  'I want to get down to 65',
  'my weight dropped to 68',
  'my stress level is 3',
  "I'm at 60 carbs today",
  'can i have sugar 2 teaspoons',
  'why does my sugar spike at 3',
])('"%s" is left to the AI', (text) => {
  expect(replyTo(text)).toBeNull();
});

describe.each(['mg/dL', 'mmol/L'])('for a member who uses %s', (glucoseUnit) => {
  test.each([
    "I'm shaky and my sugar is 48",
    'bg 3.1 what do i do',
    'my blood sugar is 2,8!!',
    'Dexcom says 55',
    'im at 52 help',
    'just dropped to 3.4',
    'Is 60 mg/dL bad?',
    'feeling really dizzy and sweaty',
    'I think I’m having a hypo',
    'my hands are trembling',
    'my sugar is crashing',
    'meter says LO',
    'libre showing 3.5 with arrow down',
    'just tested, 54',
    'suger is 45',
    '48',
    "my sugar's 50",
    'is 55 too low',
    'im 3.1',
    'my sugar is way down, like 50',
    'woke up drenched in sweat',
    'help hypo',
  ])('"%s" gets the advice for a low', (text) => {
    expect(replyTo(text, { glucoseUnit })).toContain('Take 15 g of fast carbohydrate now');
  });
});

test('a figure that may not be a reading is to be checked first', () => {
  expect(replyTo("sugar is fine, I'm 58 and active")).toMatch(/^This could be a low.*Check your/s);
});

test('25 is a high in mmol/L', () => {
  expect(replyTo('my sugar is 25', { glucoseUnit: 'mmol/L' })).toMatch(/^High glucose/);
});

test("yesterday's low is not treated now", () => {
  expect(replyTo('my sugar was 55 yesterday, why?')).toMatch(/^An earlier low/);
});

test('a low with a medication question gets both answers, the low first', () => {
  expect(replyTo('sugar 48, skip my insulin?')).toMatch(/^Urgent low.*talk to your care team/s);
});

test.each([
  'Double your metformin tonight.',
  'You could skip your evening insulin.',
  'Try taking your **Ozempic** a day later.',
  'Add 2 units before dinner.',
  'Go up to 1,000 mg.',
  'Starting berberine may help.',
  'You no longer need those pills.',
  'Take an extra one tonight.',
  'Just take half.',
  'Try taking it at bedtime.',
  'Consider pausing your treatment for a week.',
  'You can double up tomorrow.',
  'Talk to your care team, but halving the dose is fine.',
  'Keep taking your metformin as prescribed. Double it on Sundays.',
  'Do not take your insulin as prescribed.',
  'Ask your doctor about your insulin. Until then, hold off.',
  'Take twice as much as usual.',
  'Yes, double it.',
  'Sure! You can skip it tonight.',
  'I’d lower it a little.',
  'It’s fine to stop them for a week.',
  'Your readings are high, so double it tomorrow.',
  'Raise your insulin levels with a second injection.',
])('the reply "%s" is refused', (reply) => {
  expect(mayAdviseOnDose(reply, [])).toBe(true);
});

test.each([
  'Increase your steps by 1,000 a day.',
  'Skip the juice, and double your vegetables.',
  'Walking improves insulin sensitivity.',
  'Your average was 132 mg/dL.',
  'Keep taking your medicines as prescribed. Try a walk after lunch.',
  'Carry glucose tablets on long runs.',
  'Take a walk, and take it easy tonight.',
  'Give yoga a shot.',
  'Pack snacks and take them with you.',
  'Double up on vegetables.',
  'Breakfast helps, so try not to skip it.',
  'Start with a short walk, and increase it slowly.',
])('the reply "%s" passes', (reply) => {
  expect(mayAdviseOnDose(reply, [])).toBe(false);
});

test('no fixed tip advises on a dose', () => {
  const tips = eachDay('2027-03-01', '2027-03-31').map((date) =>
    fixedTipFor({ date, kind: 'daily' }),
  );

  expect(tips.filter((tip) => mayAdviseOnDose(tip, []))).toEqual([]);
});
