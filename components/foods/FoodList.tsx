import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useKeptFoods, useSaveFood } from '@/api/foods';
import { ChoiceRow } from '@/components/foods/ChoiceRow';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { describeItems, foodKey, type Food, type KeptFood } from '@/core/foods/food';
import { formatCount } from '@/core/wording';

function describePortion(food: Food): string {
  const size = food.portion || (food.grams > 0 && `${formatCount(food.grams)} g`);
  return [size, describeItems([food])].filter(Boolean).join(' · ');
}

function PinButton({ food, kept }: { food: Food; kept?: KeptFood }): ReactNode {
  const saving = useSaveFood();
  const onError = useErrorToast();
  const isPinned = kept?.isPinned ?? false;
  return (
    <IconButton
      icon={isPinned ? 'star' : 'star-outline'}
      tone={isPinned ? 'accent' : 'neutral'}
      label={`${isPinned ? 'Unpin' : 'Pin'} ${food.name}`}
      isDisabled={saving.isPending}
      onPress={() =>
        saving.mutate(
          { ...(kept ?? { ...food, id: randomUUID(), isOwn: false }), isPinned: !isPinned },
          { onError },
        )
      }
    />
  );
}

interface FoodListProps<Listed> {
  title?: string;
  foods: Listed[];
  onPress?: (food: Listed) => void;
}

export function FoodList<Listed extends Food>({
  title,
  foods,
  onPress,
}: FoodListProps<Listed>): ReactNode {
  const { data: kept = [] } = useKeptFoods();
  if (foods.length === 0) return null;
  const keptByName = new Map(kept.map((food) => [foodKey(food), food]));
  return (
    <Card title={title} isList>
      {foods.map((food, index) => (
        <ChoiceRow
          key={`${index} ${food.name}`}
          title={food.name}
          detail={describePortion(food)}
          onPress={onPress && (() => onPress(food))}
        >
          <PinButton
            food={food}
            kept={kept.find((other: Food) => other === food) ?? keptByName.get(foodKey(food))}
          />
        </ChoiceRow>
      ))}
    </Card>
  );
}
