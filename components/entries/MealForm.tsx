import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  type EntryFormProps,
  entryFormSchema,
  EntryFormScreen,
  useEntryDefaults,
} from '@/components/entries/EntryFormScreen';
import { TextField } from '@/components/forms/fields';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { mealItemSchema } from '@/core/entries/values';
import { typedDecimal, zeroWhenEmpty } from '@/core/numbers';

const typedItem = z
  .object({
    name: z.string(),
    grams: zeroWhenEmpty(typedDecimal),
    carbsG: typedDecimal,
    kcal: zeroWhenEmpty(typedDecimal),
  })
  .pipe(mealItemSchema);
const schema = entryFormSchema.extend({ items: z.array(typedItem) });

export function MealForm(props: EntryFormProps): ReactNode {
  const before =
    props.draft?.type === 'meal'
      ? props.draft.value.items
      : [{ name: '', grams: '', carbsG: '', kcal: '' }];
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...useEntryDefaults(props.draft),
      items: before.map(({ name, grams, carbsG, kcal }) => ({
        name,
        grams: String(grams),
        carbsG: String(carbsG),
        kcal: String(kcal),
      })),
    },
  });
  const { fields } = useFieldArray({ control: form.control, name: 'items' });

  return (
    <EntryFormScreen
      {...props}
      title="Meal"
      form={form}
      toDraft={({ items, ...entry }) => ({ ...entry, type: 'meal', value: { items } })}
    >
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField name={`items.${index}.name`} label="Food" />
          <Row isTopAligned>
            <TextField
              name={`items.${index}.carbsG`}
              label="Carbs"
              unit="g"
              inputMode="decimal"
              fills
            />
            <TextField
              name={`items.${index}.grams`}
              label="Portion"
              unit="g"
              inputMode="decimal"
              fills
            />
            <TextField name={`items.${index}.kcal`} label="kcal" inputMode="decimal" fills />
          </Row>
        </Card>
      ))}
    </EntryFormScreen>
  );
}
