import { useState, type ReactNode } from 'react';
import { useKeptFoods, useNamedMeals, useRemoveMeal, useSaveMeal } from '@/api/foods';
import { LOOKS } from '@/components/entries/looks';
import { FoodList } from '@/components/foods/FoodList';
import { OwnFoodSheet } from '@/components/foods/OwnFoodSheet';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useShowToast } from '@/context/toasts';
import { describeItems, nameItems, type KeptFood, type NamedMeal } from '@/core/foods/food';

function useRemoveWithUndo(): (meal: NamedMeal) => void {
  const removal = useRemoveMeal();
  const saving = useSaveMeal();
  const showToast = useShowToast();
  const onError = useErrorToast();
  return (meal) => {
    const action = { label: 'Undo', onPress: () => saving.mutateAsync(meal).catch(onError) };
    removal.mutate(meal.id, {
      onError,
      onSuccess: () => showToast({ text: `Removed ${meal.name}`, action }),
    });
  };
}

export function FoodLibrary(): ReactNode {
  const foods = useKeptFoods();
  const { data: meals = [] } = useNamedMeals();
  const removeMeal = useRemoveWithUndo();
  const [editing, setEditing] = useState<{ food?: KeptFood }>();

  return (
    <Screen
      title="My foods and meals"
      footer={<Button label="Add a food" icon="add" onPress={() => setEditing({})} />}
    >
      <Loaded query={foods}>
        {(kept) => (
          <>
            {kept.length + meals.length === 0 && (
              <EmptyState
                {...LOOKS.meal}
                title="Nothing kept yet"
                text="Add your own recipes here. While logging a meal, you can also pin a food or keep the whole meal."
              />
            )}
            <FoodList
              title="My foods"
              foods={kept.filter((food) => food.isOwn)}
              onPress={(food) => setEditing({ food })}
            />
            <FoodList title="Other pinned foods" foods={kept.filter((food) => !food.isOwn)} />
          </>
        )}
      </Loaded>
      {meals.length > 0 && (
        <Card title="Saved meals" isList>
          {meals.map((meal) => (
            <ListRow
              key={meal.id}
              title={meal.name}
              detail={`${nameItems(meal.items)}\n${describeItems(meal.items)}`}
              trailing={
                <IconButton
                  icon="trash-outline"
                  tone="neutral"
                  label={`Remove ${meal.name}`}
                  onPress={() => removeMeal(meal)}
                />
              }
            />
          ))}
        </Card>
      )}
      {editing && <OwnFoodSheet food={editing.food} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
