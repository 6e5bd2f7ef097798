import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ENTRIES_KEY, useUnsentChanges } from '@/api/entries';
import { useKeptList } from '@/api/kept';
import { useWrite, type Write } from '@/api/requests';
import type { Entry } from '@/core/entries/entry';
import { withUnsentChanges } from '@/core/entries/outbox';
import type { MealItem } from '@/core/entries/values';
import type { KeptFood, NamedMeal } from '@/core/foods/food';
import { recentMeals } from '@/core/foods/recent';
import { FOODS, MEAL_ENTRIES, MEALS } from '@/storage/foods';

const FOODS_KEY = ['foods'];
const MEALS_KEY = ['meals'];
const RECENT_MEAL_ENTRIES = 40;

export function useKeptFoods(): UseQueryResult<KeptFood[]> {
  return useKeptList(
    FOODS_KEY,
    FOODS,
    async (http) => (await http.get<{ foods: KeptFood[] }>('/v1/foods')).data.foods,
  );
}

/** A food that is neither the member's own nor pinned is no longer kept. */
export function useSaveFood(): Write<KeptFood> {
  return useWrite([FOODS_KEY], (http, { id, ...food }: KeptFood) =>
    food.isOwn || food.isPinned
      ? http.put(`/v1/foods/${id}`, food)
      : http.delete(`/v1/foods/${id}`),
  );
}

export function useNamedMeals(): UseQueryResult<NamedMeal[]> {
  return useKeptList(
    MEALS_KEY,
    MEALS,
    async (http) => (await http.get<{ meals: NamedMeal[] }>('/v1/meals')).data.meals,
  );
}

export function useSaveMeal(): Write<NamedMeal> {
  return useWrite([MEALS_KEY], (http, { id, ...meal }: NamedMeal) =>
    http.put(`/v1/meals/${id}`, meal),
  );
}

export function useRemoveMeal(): Write<string> {
  return useWrite([MEALS_KEY], (http, id: string) => http.delete(`/v1/meals/${id}`));
}

export function useRecentMeals(): MealItem[][] {
  const changes = useUnsentChanges();
  const { data } = useKeptList([...ENTRIES_KEY, 'meals'], MEAL_ENTRIES, async (http) => {
    const params = { type: 'meal', limit: RECENT_MEAL_ENTRIES };
    return (await http.get<{ entries: Entry[] }>('/v1/entries', { params })).data.entries;
  });
  return useMemo(() => recentMeals(withUnsentChanges(data ?? [], changes)), [data, changes]);
}

/** Fetches the food lists ahead of the first meal, which may be logged offline. */
export function useKeepFoodLists(): void {
  useKeptFoods();
  useNamedMeals();
  useRecentMeals();
}
