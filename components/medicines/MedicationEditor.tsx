import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRemoveMedication, useSaveMedication } from '@/api/medicines';
import { useLeaveUnasked } from '@/components/forms/DiscardGuard';
import {
  ChoiceField,
  ClockTimesField,
  MultiChoiceField,
  SwitchField,
  TextField,
} from '@/components/forms/fields';
import { FormScreen } from '@/components/forms/FormScreen';
import { goBack } from '@/components/navigation/goBack';
import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { OfflineNotice } from '@/components/ui/Notice';
import { useShowToast } from '@/context/toasts';
import {
  FREQUENCY_LABELS,
  MAX_DOSES_A_DAY,
  medicationFieldsSchema,
  WEEKDAY_LABELS,
  type Medication,
  type MedicationFields,
} from '@/core/medicines/medication';

const NEW_MEDICATION: MedicationFields = {
  name: '',
  dose: '',
  frequency: 'daily',
  schedule: ['08:00'],
  weekdays: [],
  active: true,
};

function RemoveButton({ medication }: { medication: Medication }): ReactNode {
  const removal = useRemoveMedication(medication.id);
  const leave = useLeaveUnasked();
  return (
    <DeleteButton
      label="Remove medicine"
      title={`Remove ${medication.name}?`}
      text="Its reminders stop. Past doses stay in your history and trends."
      confirmLabel="Remove"
      write={removal}
      onDone={leave}
    />
  );
}

export function MedicationEditor({ medication }: { medication?: Medication }): ReactNode {
  const [id] = useState(() => medication?.id ?? randomUUID());
  const saving = useSaveMedication(id);
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(medicationFieldsSchema),
    defaultValues: medication ?? NEW_MEDICATION,
  });
  const frequency = useWatch({ control: form.control, name: 'frequency' });

  async function save(fields: MedicationFields): Promise<void> {
    await saving.mutateAsync(fields);
    goBack();
    showToast({ text: `Saved ${fields.name}` });
  }

  return (
    <FormScreen
      title={medication ? 'Edit medicine' : 'New medicine'}
      form={form}
      onSubmit={save}
      accessory={medication && <RemoveButton medication={medication} />}
    >
      <OfflineNotice text="Changing a medicine needs a connection. Marking doses does not." />
      <TextField name="name" label="Name" autoFocus={!medication} autoCorrect={false} />
      <TextField
        name="dose"
        label="Dose"
        placeholder="500 mg, 12 units, 1 tablet"
        autoCapitalize="none"
      />
      <ChoiceField name="frequency" label="How often" options={FREQUENCY_LABELS} />
      {frequency === 'weekdays' && (
        <MultiChoiceField name="weekdays" label="Days" options={WEEKDAY_LABELS} />
      )}
      {frequency !== 'asNeeded' && (
        <ClockTimesField
          name="schedule"
          label="Time"
          hint={medication && 'A change applies from now on. Past doses stay as they were.'}
          max={MAX_DOSES_A_DAY}
        />
      )}
      {medication && (
        <Card isList>
          <SwitchField
            name="active"
            label="Active"
            hint="Turn off to pause its doses and reminders."
          />
        </Card>
      )}
    </FormScreen>
  );
}
