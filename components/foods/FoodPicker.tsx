import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useKeptFoods, useNamedMeals, useRecentMeals } from '@/api/foods';
import { LOOKS } from '@/components/entries/looks';
import { FoodList } from '@/components/foods/FoodList';
import { FoodStrip } from '@/components/foods/FoodStrip';
import { MealList } from '@/components/foods/MealList';
import { OwnFoodSheet } from '@/components/foods/OwnFoodSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import type { MealItem } from '@/core/entries/values';
import { foodKey, type Food } from '@/core/foods/food';
import { recentFoods } from '@/core/foods/recent';
import { createFoodSearch } from '@/core/foods/search';

const RECENT_MEALS_SHOWN = 4;
const RECENT_FOODS_SHOWN = 5;
const MAX_QUERY_LENGTH = 80;

interface FoodPickerProps {
  /** Whole meals are offered only until the first food is chosen. */
  isPlateEmpty: boolean;
  error?: string;
  onAdd: (foods: (Food | MealItem)[]) => void;
  onLog: (items: MealItem[]) => void;
}

export function FoodPicker({ isPlateEmpty, error, onAdd, onLog }: FoodPickerProps): ReactNode {
  const { data: kept } = useKeptFoods();
  const { data: savedMeals = [] } = useNamedMeals();
  const meals = useRecentMeals();
  const recent = useMemo(() => recentFoods(meals), [meals]);
  const search = useMemo(() => createFoodSearch(kept ?? [], recent), [kept, recent]);
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const found = useMemo(() => search(query), [search, query]);

  const pinned = kept?.filter((food) => food.isPinned) ?? [];
  const unpinned = recent
    .filter((food) => !pinned.some((pin) => foodKey(pin) === foodKey(food)))
    .slice(0, RECENT_FOODS_SHOWN);
  const isSearching = query.trim() !== '';

  function add(food: Food): void {
    onAdd([food]);
    setQuery('');
    Keyboard.dismiss();
  }

  return (
    <>
      <Input
        label="Add a food"
        placeholder="Search foods"
        value={query}
        onChangeText={setQuery}
        error={error}
        hint={
          isSearching && found.length === 0 ? 'No food of that name is on the list.' : undefined
        }
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
      />
      {isSearching && (
        <>
          <FoodList foods={found} onPress={add} />
          <Button
            label="Add as my own food"
            icon="add"
            variant="soft"
            onPress={() => setIsCreating(true)}
          />
          <Text variant="small" tone="neutral" isCentered>
            Built-in figures are from the U.S. Department of Agriculture. Recipes vary.
          </Text>
        </>
      )}
      {!isSearching && !isPlateEmpty && (
        <FoodStrip foods={[...pinned, ...unpinned]} onPress={add} />
      )}
      {!isSearching && isPlateEmpty && (
        <>
          <MealList
            title="Recent meals"
            meals={meals.slice(0, RECENT_MEALS_SHOWN).map((items) => ({ items }))}
            onChoose={onAdd}
            onLog={onLog}
          />
          <MealList title="Saved meals" meals={savedMeals} onChoose={onAdd} onLog={onLog} />
          <FoodList title="Pinned foods" foods={pinned} onPress={add} />
          <FoodList title="Recent foods" foods={unpinned} onPress={add} />
          {meals.length + savedMeals.length + pinned.length === 0 && (
            <EmptyState
              {...LOOKS.meal}
              title="What did you eat?"
              text="Search everyday foods, even offline. Next time, this meal is here to log in one tap."
            />
          )}
        </>
      )}
      {isCreating && (
        <OwnFoodSheet name={query.trim()} onUse={add} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
