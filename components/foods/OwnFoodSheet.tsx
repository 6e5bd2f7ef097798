import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useSaveFood } from '@/api/foods';
import { toTypedItem, typedItemSchema } from '@/components/foods/typedItem';
import { FieldRow } from '@/components/forms/FieldRow';
import { TextField } from '@/components/forms/fields';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { foodSchema, type Food, type KeptFood } from '@/core/foods/food';

const schema = typedItemSchema.extend({ portion: foodSchema.shape.portion });

interface OwnFoodSheetProps {
  /** The food to edit. Absent for a new one. */
  food?: KeptFood;
  name?: string;
  /** Puts the food in the meal that is being logged. */
  onUse?: (food: Food) => void;
  onClose: () => void;
}

export function OwnFoodSheet({ food, name = '', onUse, onClose }: OwnFoodSheetProps): ReactNode {
  const [id] = useState(() => food?.id ?? randomUUID());
  const saving = useSaveFood();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: food
      ? { ...toTypedItem(food), portion: food.portion }
      : { name, portion: '', grams: '', carbsG: '', kcal: '' },
  });

  function finish(entered: Food): void {
    onClose();
    onUse?.(entered);
  }

  function keep(entered: Food): void {
    saving.mutate(
      { ...entered, id, isOwn: true, isPinned: food?.isPinned ?? false },
      { onSuccess: () => finish(entered) },
    );
  }

  return (
    <Sheet title={food ? 'Edit food' : 'Your own food'} onClose={onClose}>
      <FormProvider {...form}>
        <TextField name="name" label="Food" autoFocus={!food && !name} />
        <FieldRow>
          <TextField
            name="carbsG"
            label="Carbs"
            unit="g"
            inputMode="decimal"
            autoFocus={name !== ''}
          />
          <TextField name="grams" label="Portion" unit="g" inputMode="decimal" hint="Optional" />
          <TextField name="kcal" label="kcal" inputMode="decimal" hint="Optional" />
        </FieldRow>
        <TextField name="portion" label="Portion in words" placeholder="Optional, as in 1 bowl" />
      </FormProvider>
      <ErrorNotice error={saving.error} />
      <Column gap="sm">
        <Button
          label={onUse ? 'Add, and keep in my foods' : 'Save food'}
          isBusy={saving.isPending}
          onPress={form.handleSubmit(keep)}
        />
        {onUse && (
          <Button label="Add just this once" variant="soft" onPress={form.handleSubmit(finish)} />
        )}
        {food && (
          <Button
            label="Remove from my foods"
            variant="plain"
            tone="danger"
            onPress={() =>
              saving.mutate({ ...food, isOwn: false, isPinned: false }, { onSuccess: onClose })
            }
          />
        )}
      </Column>
    </Sheet>
  );
}
