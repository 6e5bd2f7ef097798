/** A figure that counts nothing else: it ends its phrase, or a linking word follows it. */
const LONE_FIGURE =
  /(?<![\w.:/]|\d,)\d{1,3}(?:[.,]\d)?(?=\s*(?:$|[!?;)\n]|[.,](?!\d)|[^\w\s%:/.,-]|(?:and|but|so|with|after|before|at|on|in|this|last|yesterday|today|tonight|now|right|rn|again|help|please|pls|what|should|do|is|i|im|my|feel\w*|too|low|bad|ok|dropping|falling|going)\b))/gi;

const GLUCOSE =
  /\b(su+g[ae]rs?|glu[ck]o\w+|bgl?|bs|blood(?! pressure)|reading|meter|sensor|cgm|dexcom|libre|finger ?(prick|stick)|hypo|a low)\b/gi;
const OTHER_SUBJECT =
  /\b(weigh\w*|kilos?|kg|pounds|lbs|(hb)?a1c|pressure|pulse|heart|steps?|carbs?|calories|stress|energy|pain|age|years?|lose|lost|want to get|target|goal|aim\w*|keep\w*|avoid|prevent|if|score|day|week|ate|eat|slept|contains?|by)\b/gi;
/** With no subject named, these still tell of a reading. */
const TELLING =
  /(^|^is|\b(i['’]?m at|i am at|it['’]?s|says|shows|tested|checked|(drop\w*|crash\w*|fell|down) to|(number|levels?)( is| are)?))[\s,:]*$/i;
/** As in "it spikes at 3". */
const BEFORE_AN_HOUR =
  /(?<!\b(is|was|am|i['’]?m|sugars?|glucose|bg) )\b(at|around|after|before|until|since) $/i;

function lastPlaceOf(subject: RegExp, text: string): number {
  return [...text.matchAll(subject)].at(-1)?.index ?? -1;
}

function isReading(figure: string, before: string, text: string): boolean {
  const isSmallCount = /^\d$|^1[0-2]$/.test(figure);
  if (isSmallCount && (before === '' || BEFORE_AN_HOUR.test(before))) return false;
  if (lastPlaceOf(GLUCOSE, before) > lastPlaceOf(OTHER_SUBJECT, before)) return true;
  if (text.search(OTHER_SUBJECT) >= 0) return false;
  // "I'm 52" is an age, and "I'm 3.1" is not.
  return TELLING.test(before) || (/[.,]/.test(figure) && /\b(i['’]?m|i am) $/i.test(before));
}

/** Rewrites a reading told in conversation as it would be typed into a log, for the phrase reader. */
export function labelReadings(text: string): string {
  return text.replace(LONE_FIGURE, (figure, place: number) =>
    isReading(figure, text.slice(0, place), text) ? `glucose ${figure} ` : figure,
  );
}
