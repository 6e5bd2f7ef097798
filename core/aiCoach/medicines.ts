import { GENERIC_ENDING, LOOKALIKES, MEDICINE_WORDS } from '@/core/aiCoach/medicineNames';
import { anyOf, plainText } from '@/core/aiCoach/patterns';

/** A shorter word with a slip in it is too often another word. */
const SLIPS_FROM_LENGTH = 7;
const LONGEST_NAME = 30;

/** Two words share one of these when they differ by a slip of the thumb, or are spelled by ear. */
function spellingsOf(word: string): string[] {
  const sound = word
    .replaceAll('ph', 'f')
    .replaceAll('y', 'i')
    .replaceAll('z', 's')
    .replace(/ck?|q/g, 'k')
    .replace(/(.)\1+/g, '$1');
  const shortened = [...sound].map((_, at) => sound.slice(0, at) + sound.slice(at + 1)).slice(1);
  const long = [sound, ...shortened].filter(({ length }) => length >= SLIPS_FROM_LENGTH - 1);
  return word.length < SLIPS_FROM_LENGTH ? long : [...long, sound.replace(/[aeiou]+/g, '*')];
}

function matcherOf(names: string[]): (word: string) => boolean {
  const exact = new Set(names.flatMap((name) => [name, `${name}s`]));
  const near = new Set(
    names.filter(({ length }) => length >= SLIPS_FROM_LENGTH).flatMap(spellingsOf),
  );
  return (word) => {
    if (exact.has(word)) return true;
    if (word.length > LONGEST_NAME || LOOKALIKES.has(word.replace(/s$/, ''))) return false;
    return spellingsOf(word).some((spelling) => near.has(spelling));
  };
}

const isMedicineWord = matcherOf(MEDICINE_WORDS);

const OTHER_MEANINGS = anyOf(
  'insulin (resist|sensitiv|respons|spike|level)\\w*',
  '(sensitive|sensitivity|resistant|resistance|responds?) to insulin',
  '(body|cells|muscles|pancreas) (to )?(use|make|produce|release)s? (more |less )?insulin',
  'helps? (your )?insulin work|(glucose|dextrose) tab(let)?s?',
  'basal (metabolic|body)',
  '(daily|good|healthy|little) dose of',
  'dose of (sun|fresh|nature|exercise|movement|motivation|fib)\\w*',
  '(give \\w+( \\w+)?|worth) a shot|best shot|(espresso|ginger) shots?',
  '(shots?|units?) of (espresso|coffee|alcohol|wine|beer|vodka|tequila|whiske?y|gin|rum)',
  'pen and paper|keep\\w* tabs|med diet|pump (up|blood|iron)|heart pumps?',
  'mg (of )?(sodium|salt|caffeine|potassium|calcium|cholesterol)',
  'mg ?(per )?dl',
);

const MEDICINE_PHRASES = anyOf(
  '\\d+ ?(u|iu|mg|mcg|milligrams?)',
  '(\\d+ ?|(a|one|two|three|four|five|six|eight|ten|twenty|few|many|more|fewer|less|extra|of|my|your) )units?',
  '(long|short|fast|rapid|slow) acting(?! (carb|sugar|glucose))',
  'birth control|beta ?blockers?|blood thinners?|met formin|(my|the|your) met',
  'correction factor|carb ratio|sliding scale|(a|another|my|your) correction|(i|to) correct for',
  '(my|your) (diabetes |evening |morning )?(treatment|therapy|needles?)|novo (rapid|mix)|t[. ]*slim',
  '(doctor|doc|gp|endo|nurse) (gave|gives|put|started) (me|you)|(my|your|a) doze',
  '(take|taking|stop|start) vitamins?|(\\d+|one|two|few|more) clicks',
);

/** Words of a member's own list that name no medicine. */
const STRENGTH_AND_FORM = anyOf(
  '\\d\\w*|mg|mcg|ml|iu|xr|er|sr|mr|xl|extended|release|morning|evening|night|bedtime',
);

function wordsOf(plain: string): string[] {
  return plain.match(/\p{L}+/gu) ?? [];
}

function namesOwnMedicine(words: string[], name: string): boolean {
  const parts = wordsOf(plainText(name).replace(STRENGTH_AND_FORM, ' '));
  // All of it, so that "fish oil" on the list leaves fish for dinner alone.
  return parts.length > 0 && parts.every((part) => words.some(matcherOf([part])));
}

/** By generic name, brand, class, slang or amount, or as one of the member's own. */
function mentionsMedicine(text: string, ownNames: string[]): boolean {
  const plain = plainText(text)
    .replace(/(\d)(?=mg)/g, '$1 ')
    .replace(OTHER_MEANINGS, ' ');
  const words = [...new Set(wordsOf(plain))];
  return (
    plain.search(MEDICINE_PHRASES) >= 0 ||
    words.some((word) => isMedicineWord(word) || GENERIC_ENDING.test(word)) ||
    ownNames.some((name) => namesOwnMedicine(words, name))
  );
}

const WHEN =
  '(to(night|day|morrow)|now|instead|daily|at|before|after|with|in the|this|next|if|for)';
const ENDS_THERE = `(?= ?([.,]|$)| ${WHEN}\\b)`;

/** Speaks of a dose without naming a medicine, as in "take an extra one tonight". */
const UNNAMED_DOSE = anyOf(
  `(take|taking|took) (an? )?(bit |little )?(extra|another|more|less|half|double|second|one|two|three|\\d)( one| more| less| extra)?${ENDS_THERE}`,
  '(take|taking) (twice|half) as (much|many)',
  '(stop|start|quit|resume) taking (it|them|that)(?! (easy|slow))',
  `(take|taking) (it|them) (earlier|later|twice|${WHEN})(?! (you|me|your own)\\b)`,
  `(take|taking) (my|your|the) (evening|morning|night|next) one|skip (tonights|todays)${ENDS_THERE}`,
  `double up${ENDS_THERE}|extra to cover|\\d{2,} (once|twice) (daily|a day)`,
  'what (you|i) (usually |normally )?take',
);

/** Changes something that was named before, as in "can I skip it?" */
const CHANGE_TO_IT = anyOf(
  '(doubl|halv|skip|stop|start|paus|quit|miss|rais|lower|increas|decreas|reduc|cut|split|chang|adjust|delay|mov|tak|up|drop|bump)(e|p?ping|t?ting|ing)? (it|them|that|one|mine|tonights|todays)',
  '(come|coming|go|going|get|wean|taper|hold) off|double up|twice as much',
  `(half|double|extra|another|more|less)( one)?${ENDS_THERE}`,
  `side effects?|how (much|many)${ENDS_THERE}|is (it|that) safe`,
);

/** Any mention counts: an AI's plain "yes" to a question that we misjudged would be dose advice. */
export function isMedicationQuestion(
  text: string,
  ownNames: string[],
  followsOne: boolean = false,
): boolean {
  const plain = plainText(text);
  return (
    mentionsMedicine(text, ownNames) ||
    plain.search(UNNAMED_DOSE) >= 0 ||
    (followsOne && plain.search(CHANGE_TO_IT) >= 0)
  );
}

const HARMLESS_MENTIONS = anyOf(
  '(?<=^|[.,] |(keep|remember to|continue|work|job|and|for) )(take|taking) your \\w+ as (prescribed|directed)',
  '(log|logged|logging) (all )?your \\w+(?= ?([.,]|$)| (every day|this week|today))',
  '(care team|doctor|pharmacist) about (your |any )?\\w+(?= ?([.,]|$))',
);
const EXCEPTION = anyOf('but|except|unless|only|then|plus|instead|extra|skip|stop|double|half');

const LEAD_IN =
  '(yes|yeah|yep|sure|ok|okay|no|well|just|so|then|maybe|probably|definitely|absolutely|go|ahead|and|i|id|think|suggest|would|you|can|could|should|may|might|safely|its|it is|fine|safe|best|to|try|feel|free)';

/** Changes an "it" that only the question names, and that may be a medicine we did not recognise. */
const CHANGE_TO_THEIRS = anyOf(
  `^(${LEAD_IN}[., ]+)*(doubl|halv|skip|stop|paus|rais|lower|increas|decreas|reduc|cut|split|up|drop|bump)(e|p?ping|t?ting|ing)? (it|them|yours|(that|tonights|todays)${ENDS_THERE})`,
  `(doubl|halv|tripl)(e|ing) (it|them|yours)${ENDS_THERE}`,
);

/**
 * There is no end to the ways of advising a change, so we list the harmless ways to mention a
 * medicine, and refuse all others.
 */
export function mayAdviseOnDose(reply: string, ownNames: string[]): boolean {
  const plain = plainText(reply);
  const rest = plain.replace(HARMLESS_MENTIONS, ' ');
  const namesOne = mentionsMedicine(plain, ownNames);
  return (
    isMedicationQuestion(rest, ownNames, namesOne) ||
    plain.search(CHANGE_TO_THEIRS) >= 0 ||
    (namesOne && rest.search(EXCEPTION) >= 0)
  );
}
