import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useSaveMeal } from '@/api/foods';
import { itemSoFar, type TypedItem } from '@/components/foods/typedItem';
import { TextField } from '@/components/forms/fields';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/context/toasts';
import { carbsOf } from '@/core/entries/describe';
import type { MealItem } from '@/core/entries/values';
import { namedMealSchema } from '@/core/foods/food';
import { sum } from '@/core/numbers';
import { formatCount, plural } from '@/core/wording';

const nameSchema = namedMealSchema.pick({ name: true });

function NameMealSheet({ items, onClose }: { items: MealItem[]; onClose: () => void }): ReactNode {
  const [id] = useState(() => randomUUID());
  const saving = useSaveMeal();
  const showToast = useShowToast();
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { name: '' } });

  function onSuccess(): void {
    onClose();
    showToast({ text: 'Added to your saved meals' });
  }

  return (
    <Sheet title="Keep this meal" onClose={onClose}>
      <FormProvider {...form}>
        <TextField name="name" label="Meal name" placeholder="Usual breakfast" autoFocus />
      </FormProvider>
      <ErrorNotice error={saving.error} />
      <Button
        label="Add to saved meals"
        isBusy={saving.isPending}
        onPress={form.handleSubmit(({ name }) => saving.mutate({ id, name, items }, { onSuccess }))}
      />
    </Sheet>
  );
}

/** The meal's figures, as they are typed. */
export function PlateTotal(): ReactNode {
  const items = useWatch<{ items: TypedItem[] }, 'items'>({ name: 'items' }).map(itemSoFar);
  const [isNaming, setIsNaming] = useState(false);
  return (
    <Row>
      <Column gap="xxs" fills aria-live="polite">
        <Text variant="heading">{formatCount(carbsOf(items))} g carbs</Text>
        <Text variant="small" tone="neutral">
          {formatCount(sum(items.map((item) => item.kcal)))} kcal · {plural(items.length, 'food')}
        </Text>
      </Column>
      <Button
        label="Keep meal"
        icon="bookmark-outline"
        variant="soft"
        isSmall
        onPress={() => setIsNaming(true)}
      />
      {isNaming && <NameMealSheet items={items} onClose={() => setIsNaming(false)} />}
    </Row>
  );
}
