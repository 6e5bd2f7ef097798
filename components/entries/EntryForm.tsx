import type { ReactNode } from 'react';
import { ActivityForm } from '@/components/entries/ActivityForm';
import type { EntryFormProps } from '@/components/entries/EntryFormScreen';
import { GlucoseForm } from '@/components/entries/GlucoseForm';
import { MealForm } from '@/components/entries/MealForm';
import { MedicineForm } from '@/components/entries/MedicineForm';
import { SleepForm } from '@/components/entries/SleepForm';
import { VitalForm } from '@/components/entries/VitalForm';
import type { EntryType } from '@/core/entries/entry';

const FORMS: Record<EntryType, (props: EntryFormProps) => ReactNode> = {
  glucose: GlucoseForm,
  meal: MealForm,
  activity: ActivityForm,
  vital: VitalForm,
  sleep: SleepForm,
  medicine: MedicineForm,
};

/** One form a type, whether the entry is new, a draft to confirm or an edit. */
export function EntryForm({ type, ...props }: EntryFormProps & { type: EntryType }): ReactNode {
  const Form = FORMS[type];
  return <Form {...props} />;
}
