import { foodKey, foodSchema } from '@/core/foods/food';
import { recentMeals } from '@/core/foods/recent';
import { createFoodSearch } from '@/core/foods/search';
import { STAPLES } from '@/core/foods/staples';
import { meal } from '@/test/support/entries';

const search = createFoodSearch([], []);

test.each([
  ['chapati', 'Roti'],
  ['chapatti', 'Roti'],
  ['bannana', 'Banana'],
  ['brocoli', 'Broccoli'],
  ['aubergine', 'Eggplant'],
  ['RICE', 'White rice'],
  ['rice brown', 'Brown rice'],
  ['eggs', 'Boiled egg'],
  ['tomatoes', 'Tomato'],
  ['crêpe', 'Crepe'],
  ['chiken curry', 'Chicken curry'],
  ['spagetti', 'Pasta'],
])('%j finds %s first', (query, name) => {
  expect(search(query)[0].name).toBe(name);
});

test('nonsense finds nothing', () => {
  expect(search('xqzvw')).toEqual([]);
});

test("a member's own food takes the place of a staple of its name", () => {
  const own = { name: 'roti', portion: '', grams: 55, carbsG: 26, kcal: 150 };

  expect(createFoodSearch([own], [])('chapati')).toMatchObject([own]);
});

test('every staple is a valid food with a name of its own', () => {
  const names = STAPLES.map((staple) => foodKey(foodSchema.parse(staple)));

  expect(new Set(names).size).toBe(STAPLES.length);
});

test('no staple has more carbohydrate than weight', () => {
  expect(STAPLES.filter(({ carbsG, grams }) => carbsG > grams)).toEqual([]);
});

test('a meal eaten twice is recent once, as it was last eaten', () => {
  const meals = recentMeals([meal('Dal', 40), meal('Pizza', 80), meal('dal', 30)]);

  expect(meals).toMatchObject([[{ name: 'Dal', carbsG: 40 }], [{ name: 'Pizza' }]]);
});
