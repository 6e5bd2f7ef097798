import Fuse from 'fuse.js';
import { firstOfEach, foodKey, type Food } from '@/core/foods/food';
import { STAPLES } from '@/core/foods/staples';

const MAX_RESULTS = 8;

/** About one wrong letter in three. */
const TYPO_THRESHOLD = 0.4;

/** Without endings, so that "tomatoes" is "tomato". */
function plainWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean)
    .map((word) => word.replace(/e?s?$/, '') || word);
}

/** 2 for the food's very name, 1 when each typed word starts one of its words, or else 0. */
function closeness({ name, synonyms = [] }: Food, typed: string[]): number {
  const names = [name, ...synonyms].map(plainWords);
  if (names.some((words) => words.join() === typed.join())) return 2;
  return Number(
    names.some((words) => typed.every((start) => words.some((word) => word.startsWith(start)))),
  );
}

/** Searches the member's foods and the staples. Exact words come first, then near spellings. */
export function createFoodSearch(kept: Food[], recent: Food[]): (query: string) => Food[] {
  const synonyms = new Map(STAPLES.map((staple) => [foodKey(staple), staple.synonyms]));
  const foods = firstOfEach([...kept, ...STAPLES, ...recent], foodKey).map((food): Food => ({
    ...food,
    synonyms: synonyms.get(foodKey(food)),
  }));
  const fuse = new Fuse(foods, {
    keys: ['name', 'synonyms'],
    threshold: TYPO_THRESHOLD,
    ignoreDiacritics: true,
  });

  return (query) => {
    const typed = plainWords(query);
    if (typed.length === 0) return [];
    const exact = foods
      .filter((food) => closeness(food, typed) > 0)
      .sort((a, b) => closeness(b, typed) - closeness(a, typed));
    if (exact.length > 0) return exact.slice(0, MAX_RESULTS);
    return fuse.search(query.trim(), { limit: MAX_RESULTS }).map(({ item }) => item);
  };
}
