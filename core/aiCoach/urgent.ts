import { anyOf, plainText } from '@/core/aiCoach/patterns';
import { labelReadings } from '@/core/aiCoach/toldReadings';
import type { DraftOf } from '@/core/entries/entry';
import { adviceFor, alertFor, type Advice } from '@/core/glucose/alerts';
import { LOW_BELOW_MGDL } from '@/core/glucose/ranges';
import { formatGlucose } from '@/core/glucose/units';
import { alertingReadingIn } from '@/core/phrases/read';
import type { PhraseSetting } from '@/core/phrases/toDraft';

const SIGNS_OF_A_LOW = anyOf(
  'shak(e?y|ing|ey|iness)|the shakes|trembl\\w+|jittery|clammy|woozy|dizz?(y|iness)|light ?headed',
  'cold sweats?|(im|am|feel|feeling|and|woke up) (so |very |really |all )?(sweaty|sweating)',
  'faint(ing|ed)?|(pass|passing|passed|black|blacking) out|seizure|disoriented|slurr\\w+',
  '(weak|sweaty|hungry) and confused|confused and (weak|sweaty|sweating|hungry)|vision is blurry',
  'stop sweating|(drenched|soaked|covered) in sweat|sweat(y|ing), (confused|hungry|weak)',
  'heart (is )?(racing|pounding)|(lips|tongue) (is |are )?(tingl\\w+|numb)',
  '(im|am|feel|feeling|going|gone|running|dropping) (so |very |really |too |a bit |kinda |still )?(low|hypo\\w*)(?! (on|in|carb|fat|gi|cal\\w*|sodium|energy|mood)\\b)',
  '(having|treat|treating|in) an? (bad )?(low|hypo)(?! (carb|fat|gi|cal\\w*|mood)\\b)',
  '(sugars?|glucose|bg|bs|meter|sensor|cgm|dexcom|libre) ((is|are|has|have|says|reads|shows|just|so|very|really|too|still|getting) )*(low?|dropp(ing|ed)|crash\\w+|tank\\w+|plummet\\w+)',
  '(have|having|got|treat|treating) (low blood (sugar|glucose)|hypoglyca?emia)|im crashing',
  '(^|help[.,]? +)(hypo|hypoglyca?emia|low blood sugar|low sugar(?= ?([.,]|$)| help))',
);
const DENIED = anyOf('(not|never|no longer|dont|without) (feel |feeling |getting |going )?\\w+');
const NOT_A_READING = /\b(\d+ ?(\w*spoons?|tb?sp|cubes?|lumps?|times)|(rose|up|spiked) \d+)\b/gi;

function readingIn(text: string, setting: PhraseSetting): DraftOf<'glucose'> | undefined {
  // 2.8 can only be in mmol/L and 48 only in mg/dL, whichever unit the member has set.
  const glucoseUnit = setting.glucoseUnit === 'mg/dL' ? 'mmol/L' : 'mg/dL';
  return alertingReadingIn(text, setting) ?? alertingReadingIn(text, { ...setting, glucoseUnit });
}

function asText({ title, steps, emergency = '' }: Advice): string {
  return [`${title}.`, ...steps, emergency].join('\n\n').trim();
}

export function adviceOnSigns({ now, glucoseUnit }: PhraseSetting): string | null {
  const low = adviceFor(LOW_BELOW_MGDL - 1, now.toISOString(), now);
  const check = `Check your glucose. If it is below ${formatGlucose(LOW_BELOW_MGDL, glucoseUnit)}, or you cannot check:`;
  return low && asText({ ...low, title: 'This could be a low', steps: [check, ...low.steps] });
}

/** The alert's own advice, for a low or a high that a message tells of by its figure or its signs. */
export function urgentAdviceOn(text: string, setting: PhraseSetting): string | null {
  const told = text.replace(NOT_A_READING, 'some');
  const stated = readingIn(told, setting);
  const reading = stated ?? readingIn(labelReadings(told), setting);
  const advice = reading && adviceFor(reading.value.mgdl, reading.takenAt, setting.now);
  if (reading && advice?.emergency) {
    // Nobody is told outright to take sugar over a figure that we only guessed to be a reading.
    const isGuessedLow = !stated && alertFor(reading.value.mgdl) === 'low';
    return isGuessedLow ? adviceOnSigns(setting) : asText(advice);
  }
  // Signs now matter more than a reading from earlier.
  if (plainText(text).replace(DENIED, ' ').search(SIGNS_OF_A_LOW) >= 0) {
    return adviceOnSigns(setting);
  }
  return advice ? asText(advice) : null;
}
