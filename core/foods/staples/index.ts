import type { Food } from '@/core/foods/food';
import { DISHES } from '@/core/foods/staples/dishes';
import { GRAINS } from '@/core/foods/staples/grains';
import { PRODUCE } from '@/core/foods/staples/produce';
import { PROTEINS } from '@/core/foods/staples/proteins';
import { TREATS } from '@/core/foods/staples/treats';

export const STAPLES: Food[] = [...GRAINS, ...PROTEINS, ...PRODUCE, ...DISHES, ...TREATS].map(
  ([names, portion, grams, carbsG, kcal]) => {
    const [name = names, ...synonyms] = names.split('/');
    return { name, synonyms, portion, grams, carbsG, kcal };
  },
);
