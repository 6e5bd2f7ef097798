import type { ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useMe } from '@/api/me';
import { InstantField, TextField } from '@/components/forms/fields';
import { FormScreen } from '@/components/forms/FormScreen';
import { useServices } from '@/context/services';
import { type Draft, FUTURE_TIME_MESSAGE, isInFuture, noteSchema } from '@/core/entries/entry';
import { instantSchema } from '@/core/time';

export interface EntryFormProps {
  /** What the form starts with. Absent for a new entry. */
  draft?: Draft;
  /** Which vital or activity a new entry starts as. */
  kind?: string;
  onSave: (draft: Draft) => Promise<void>;
  /** Sits at the end of the header. */
  accessory?: ReactNode;
  /** Sits above the fields. */
  intro?: ReactNode;
}

/** The fields that every entry has. Each form extends it with its own. */
export const entryFormSchema = z.object({ takenAt: instantSchema, note: noteSchema });

export function useEntryDefaults(draft: Draft | undefined): z.input<typeof entryFormSchema> {
  const { now } = useServices();
  return { takenAt: draft?.takenAt ?? now().toISOString(), note: draft?.note ?? '' };
}

interface EntryFormScreenProps<Typed extends FieldValues, Valid> extends EntryFormProps {
  title: string;
  form: UseFormReturn<Typed, unknown, Valid>;
  toDraft: (values: Valid) => Draft;
  /** The form's own time field, if it has one in place of "When". */
  timeField?: Path<Typed>;
  children: ReactNode;
}

export function EntryFormScreen<Typed extends FieldValues, Valid>({
  title,
  form,
  toDraft,
  timeField,
  draft,
  onSave,
  accessory,
  intro,
  children,
}: EntryFormScreenProps<Typed, Valid>): ReactNode {
  const { now } = useServices();
  const { timezone } = useMe();

  async function save(values: Valid): Promise<void> {
    const edited = { photoUrl: draft?.photoUrl, ...toDraft(values) };
    if (isInFuture(edited, now()))
      form.setError(timeField ?? ('takenAt' as Path<Typed>), { message: FUTURE_TIME_MESSAGE });
    else await onSave(edited);
  }

  return (
    <FormScreen title={title} form={form} onSubmit={save} accessory={accessory}>
      {intro}
      {children}
      {!timeField && <InstantField name="takenAt" label="When" zone={timezone} />}
      <TextField name="note" label="Note" placeholder="Optional" />
    </FormScreen>
  );
}
