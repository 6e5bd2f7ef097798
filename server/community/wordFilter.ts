import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

/** On the library's list, but needed to talk about bodies, finger pricks and what happened to you. */
const CLINICAL_WORDS = new Set(
  'abo anal anus boob ejaculate masturbate orgasm penis prick rape semen sex spastic vagina'.split(
    ' ',
  ),
);

/** Medical terms, brands and foods that contain a listed word. */
const INNOCENT_TERMS = [
  'cock-a-leekie',
  'cumin',
  'cumquat',
  'dickinson',
  'fage',
  'fagioli',
  'metformin retard',
  'pissaladiere',
  'retardation',
  'shiitake',
  'shitake',
  'spotted dick',
  'cockle',
];

const words = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => CLINICAL_WORDS.has(metadata?.originalWord ?? ''))
  .build();

const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms: words.blacklistedTerms,
  whitelistedTerms: [...(words.whitelistedTerms ?? []), ...INNOCENT_TERMS],
});

/** The library reads digits as letters, which would turn a reading of 455 into a rude word. */
const NUMBER = /\b\d+/g;

export function hasFilteredWord(text: string): boolean {
  return matcher.hasMatch(text.replace(NUMBER, ' '));
}
