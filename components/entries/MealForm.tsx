import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactNode } from 'react';
import { useFieldArray, useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import {
  entryFormSchema,
  EntryFormScreen,
  useEntryDefaults,
  useSaveDraft,
  type EntryFormProps,
} from '@/components/entries/EntryFormScreen';
import { FoodPicker } from '@/components/foods/FoodPicker';
import { PlateItem } from '@/components/foods/PlateItem';
import { PlateTotal } from '@/components/foods/PlateTotal';
import { toTypedItem, typedItemSchema } from '@/components/foods/typedItem';
import { useErrorToast } from '@/components/ui/useErrorToast';
import type { Draft } from '@/core/entries/entry';
import { mealValueSchema, type MealItem } from '@/core/entries/values';

const schema = entryFormSchema.extend({
  items: z
    .array(typedItemSchema.extend({ portion: z.string().optional() }))
    .transform((items): MealItem[] => items)
    .pipe(mealValueSchema.shape.items),
});

function toDraft({ items, ...entry }: z.output<typeof schema>): Draft {
  return { ...entry, type: 'meal', value: { items } };
}

export function MealForm(props: EntryFormProps): ReactNode {
  const before = props.draft?.type === 'meal' ? props.draft.value.items : [];
  const form = useForm<z.input<typeof schema>, unknown, z.output<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      ...useEntryDefaults(props.draft ?? props.start),
      items: before.map(toTypedItem),
    },
  });
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: 'items',
  });
  const { errors } = useFormState({ control: form.control });
  const save = useSaveDraft({ ...props, form, toDraft });
  const showError = useErrorToast();
  const isRepeating = useRef(false);

  async function repeat(items: MealItem[]): Promise<void> {
    if (isRepeating.current) return;
    isRepeating.current = true;
    replace(items.map(toTypedItem));
    await form.handleSubmit(save)().catch(showError);
    isRepeating.current = false;
  }

  return (
    <EntryFormScreen {...props} title="Meal" form={form} toDraft={toDraft}>
      <FoodPicker
        isPlateEmpty={fields.length === 0}
        error={errors.items?.message ?? errors.items?.root?.message}
        onAdd={(foods) =>
          append(
            foods.map((food) => ({ ...food, ...toTypedItem(food) })),
            { shouldFocus: false },
          )
        }
        onLog={repeat}
      />
      {fields.length > 0 && <PlateTotal />}
      {fields.map(({ id, portion }, index) => (
        <PlateItem key={id} index={index} portion={portion} onRemove={() => remove(index)} />
      ))}
    </EntryFormScreen>
  );
}
