import type { ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { WhenField } from '@/components/entries/WhenField';
import { TextField } from '@/components/forms/fields';
import { FormScreen } from '@/components/forms/FormScreen';
import { Photo } from '@/components/photos/Photo';
import { useServices } from '@/context/services';
import { FUTURE_TIME_MESSAGE, isInFuture, noteSchema, type Draft } from '@/core/entries/entry';
import { instantSchema } from '@/core/time';

type DraftStart = Pick<Draft, 'takenAt' | 'note' | 'photoUrl'>;

export interface EntryFormProps {
  /** What the form starts with. Absent for a new entry. */
  draft?: Draft;
  /** What a new entry keeps of a text or photo that could not be read. */
  start?: DraftStart;
  /** Which vital, activity or medicine a new entry starts as. */
  kind?: string;
  onSave: (draft: Draft) => Promise<void>;
  /** Sits at the end of the header. */
  accessory?: ReactNode;
  /** Sits above the fields. */
  intro?: ReactNode;
}

/** The fields that every entry has. Each form extends it with its own. */
export const entryFormSchema = z.object({ takenAt: instantSchema, note: noteSchema });

export function useEntryDefaults(draft: DraftStart | undefined): z.input<typeof entryFormSchema> {
  const { now } = useServices();
  return { takenAt: draft?.takenAt ?? now().toISOString(), note: draft?.note ?? '' };
}

interface DraftForm<Typed extends FieldValues, Valid> extends EntryFormProps {
  form: UseFormReturn<Typed, unknown, Valid>;
  toDraft: (values: Valid) => Draft;
  /** The form's own time field, if it has one in place of "When". */
  timeField?: Path<Typed>;
}

/** What follows once a form's fields are valid. */
export function useSaveDraft<Typed extends FieldValues, Valid>({
  form,
  toDraft,
  timeField,
  draft,
  start,
  onSave,
}: DraftForm<Typed, Valid>): (values: Valid) => Promise<void> {
  const { now } = useServices();
  return async (values) => {
    const edited = { photoUrl: (draft ?? start)?.photoUrl, ...toDraft(values) };
    if (isInFuture(edited, now())) {
      // The time sits under the keyboard, where its error would go unseen.
      Keyboard.dismiss();
      form.setError(timeField ?? ('takenAt' as Path<Typed>), { message: FUTURE_TIME_MESSAGE });
    } else await onSave(edited);
  };
}

interface EntryFormScreenProps<Typed extends FieldValues, Valid> extends DraftForm<Typed, Valid> {
  title: string;
  children: ReactNode;
}

export function EntryFormScreen<Typed extends FieldValues, Valid>(
  props: EntryFormScreenProps<Typed, Valid>,
): ReactNode {
  const { title, form, timeField, draft, start, accessory, intro, children } = props;

  const save = useSaveDraft(props);
  const photoUrl = (draft ?? start)?.photoUrl;

  return (
    <FormScreen title={title} form={form} onSubmit={save} accessory={accessory}>
      {intro}
      {photoUrl ? <Photo url={photoUrl} label="Photo of this entry" /> : null}
      {children}
      {!timeField && <WhenField isNew={!draft && !start} />}
      <TextField name="note" label="Note" placeholder="Optional" />
    </FormScreen>
  );
}
