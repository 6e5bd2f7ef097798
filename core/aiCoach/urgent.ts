import { anyOf, plainText } from '@/core/aiCoach/patterns';
import { type Advice, adviceFor } from '@/core/glucose/alerts';
import { LOW_BELOW_MGDL } from '@/core/glucose/ranges';
import { formatGlucose } from '@/core/glucose/units';
import { alertingReadingIn } from '@/core/phrases/read';
import type { PhraseSetting } from '@/core/phrases/toDraft';

/** How a reading is told in conversation, beyond what is typed into a log. */
const SPOKEN_READING =
  /\b(?:i['’]?m at|i am at|(?:dropped|dropping|crashed|crashing|fell) to|(?:sugars?|glucose|bg|bs|bgl|levels?|reading|meter|sensor|cgm|dexcom|libre|tested|hypo|a low)\b(?: (?:is|are|was|at|of|to|has|just|now|only|like|currently|says|said|shows|showed|reads|it['’]?s|and|went|gone|down|hit))*)[ :]+(\d+(?:[.,]\d)?)(?![.,]?\d| ?(?:%|(?:k|g|kgs?|kilos?|lbs?|pounds|grams?|steps|min\w*|hours?|days?|weeks?|years?|times|percent|[ap]m)\b))/gi;

const SIGNS_OF_A_LOW = anyOf(
  'shak(e?y|ing|ey|iness)|the shakes|trembl\\w+|jittery|clammy|woozy|dizz?(y|iness)|light ?headed',
  'cold sweats?|(im|am|feel|feeling|and|woke up) (so |very |really |all )?(sweaty|sweating)',
  'faint(ing|ed)?|(pass|passing|passed|black|blacking) out|seizure|disoriented|slurr\\w+',
  '(weak|sweaty|hungry) and confused|confused and (weak|sweaty|sweating|hungry)|vision is blurry',
  'heart is (racing|pounding)|(lips|tongue) (is |are )?(tingl\\w+|numb)',
  '(im|am|feel|feeling|going|gone|running|dropping) (so |very |really |too |a bit |kinda |still )?(low|hypo\\w*)(?! (on|in|carb|fat|gi|cal\\w*|sodium|energy|mood)\\b)',
  '(having|treat|treating|in) an? (bad )?(low|hypo)(?! (carb|fat|gi|cal\\w*|mood)\\b)',
  '(sugars?|glucose|bg|bs|meter|sensor|cgm|dexcom|libre) ((is|are|says|reads|shows|just|so|very|really|too|still|getting) )*(low?|dropping|crash\\w+|tank\\w+|plummet\\w+)',
  '(have|having|got|treat|treating) (low blood (sugar|glucose)|hypoglyca?emia)|im crashing',
  '^(hypo|hypoglyca?emia|low blood sugar|low sugar(?= ?([.,]|$)| help))',
);
const DENIED = anyOf('(not|never|no longer|dont|without) (feel |feeling |getting |going )?\\w+');

function adviceOnReading(text: string, setting: PhraseSetting): Advice | null {
  const told = text.replace(SPOKEN_READING, 'glucose $1');
  // 2.8 can only be in mmol/L and 48 only in mg/dL, whichever unit the member has set.
  const glucoseUnit = setting.glucoseUnit === 'mg/dL' ? 'mmol/L' : 'mg/dL';
  const reading =
    alertingReadingIn(told, setting) ?? alertingReadingIn(told, { ...setting, glucoseUnit });
  return reading ? adviceFor(reading.value.mgdl, reading.takenAt, setting.now) : null;
}

function adviceOnSigns(text: string, { now, glucoseUnit }: PhraseSetting): Advice | null {
  if (plainText(text).replace(DENIED, ' ').search(SIGNS_OF_A_LOW) < 0) return null;
  const low = adviceFor(LOW_BELOW_MGDL - 1, now.toISOString(), now);
  const check = `Check your glucose. If it is below ${formatGlucose(LOW_BELOW_MGDL, glucoseUnit)}, or you cannot check:`;
  return low && { ...low, title: 'This could be a low', steps: [check, ...low.steps] };
}

/** The alert's own advice, for a low or a high that a message tells of by its figure or its signs. */
export function urgentAdviceOn(text: string, setting: PhraseSetting): string | null {
  const onReading = adviceOnReading(text, setting);
  // Signs now matter more than a reading from earlier.
  const advice = onReading?.emergency ? onReading : (adviceOnSigns(text, setting) ?? onReading);
  return (
    advice && [`${advice.title}.`, ...advice.steps, advice.emergency ?? ''].join('\n\n').trim()
  );
}
