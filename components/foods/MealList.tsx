import type { ReactNode } from 'react';
import { ChoiceRow } from '@/components/foods/ChoiceRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { MealItem } from '@/core/entries/values';
import { describeItems, nameItems } from '@/core/foods/food';

interface MealListProps {
  title: string;
  meals: { name?: string; items: MealItem[] }[];
  /** Puts the meal in the form, to be adjusted. */
  onChoose: (items: MealItem[]) => void;
  /** Saves it as it is. */
  onLog: (items: MealItem[]) => void;
}

export function MealList({ title, meals, onChoose, onLog }: MealListProps): ReactNode {
  if (meals.length === 0) return null;
  return (
    <Card title={title} isList>
      {meals.map(({ items, name = nameItems(items) }, index) => (
        <ChoiceRow
          key={index}
          title={name}
          detail={describeItems(items)}
          onPress={() => onChoose(items)}
        >
          <Button
            label="Log"
            name={`Log ${name} again`}
            icon="repeat"
            variant="soft"
            isSmall
            onPress={() => onLog(items)}
          />
        </ChoiceRow>
      ))}
    </Card>
  );
}
