import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useMedications } from '@/api/medicines';
import {
  entryFormSchema,
  EntryFormScreen,
  useEntryDefaults,
  type EntryFormProps,
} from '@/components/entries/EntryFormScreen';
import { LOOKS } from '@/components/entries/looks';
import { ChoiceField, TextField } from '@/components/forms/fields';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { DOSE_MARK_LABELS } from '@/core/entries/describe';
import type { DraftOf } from '@/core/entries/entry';
import { medicineValueSchema } from '@/core/entries/values';
import { dueAfterEdit } from '@/core/medicines/doses';
import type { Medication } from '@/core/medicines/medication';

const schema = entryFormSchema.extend({ value: medicineValueSchema });

interface DoseFormProps extends EntryFormProps {
  before?: DraftOf<'medicine'>;
  choices: Pick<Medication, 'id' | 'name' | 'dose'>[];
}

function DoseForm({ before, choices, ...props }: DoseFormProps): ReactNode {
  const byId = new Map(choices.map((choice) => [choice.id, choice]));
  const first = choices.length === 1 ? choices[0] : byId.get(props.kind ?? '');
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...useEntryDefaults(props.draft ?? props.start),
      value: before?.value ?? {
        medicationId: first?.id ?? '',
        dose: first?.dose ?? '',
        status: 'taken' as const,
      },
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'value.medicationId',
  });

  function choose(id: string): void {
    field.onChange(id);
    form.setValue('value.dose', byId.get(id)?.dose ?? '');
  }

  return (
    <EntryFormScreen
      {...props}
      title="Medicine"
      form={form}
      toDraft={(edited) => ({
        ...edited,
        type: 'medicine',
        value: {
          ...edited.value,
          name: byId.get(edited.value.medicationId)?.name,
          due: before && dueAfterEdit(before, edited),
        },
      })}
    >
      <Field label="Medicine" error={fieldState.error?.message}>
        <Chips
          options={Object.fromEntries(choices.map(({ id, name }) => [id, name]))}
          value={field.value}
          onChange={choose}
        />
      </Field>
      <TextField name="value.dose" label="Dose" autoCapitalize="none" />
      <ChoiceField name="value.status" label="Status" options={DOSE_MARK_LABELS} />
    </EntryFormScreen>
  );
}

export function MedicineForm(props: EntryFormProps): ReactNode {
  const medications = useMedications();
  const before = props.draft?.type === 'medicine' ? props.draft : undefined;
  const chosenId = before?.value.medicationId;
  const choices: DoseFormProps['choices'] =
    medications.data?.filter(({ id, active }) => active || id === chosenId) ?? [];
  // An old entry can be of a medicine that has since been removed.
  if (chosenId && !choices.some(({ id }) => id === chosenId)) {
    choices.push({ id: chosenId, name: before.value.name ?? 'Medicine', dose: before.value.dose });
  }
  if (choices.length > 0) return <DoseForm {...props} before={before} choices={choices} />;

  return (
    <Screen title="Medicine" leave="close" accessory={props.accessory}>
      {props.intro}
      <Loaded query={medications}>
        {() => (
          <EmptyState
            {...LOOKS.medicine}
            title="Add the medicine first"
            text="Once it is on your list, a dose takes one tap."
            action={{ label: 'Add a medicine', onPress: () => router.push('/medicines/new') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
