import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useMe } from '@/api/me';
import {
  entryFormSchema,
  EntryFormScreen,
  useEntryDefaults,
  type EntryFormProps,
} from '@/components/entries/EntryFormScreen';
import { ChoiceField, TextField } from '@/components/forms/fields';
import { CONTEXT_LABELS } from '@/core/entries/describe';
import { typedGlucose } from '@/core/entries/typedGlucose';
import { glucoseContextSchema } from '@/core/entries/values';
import { glucoseNumber } from '@/core/glucose/units';

export function GlucoseForm(props: EntryFormProps): ReactNode {
  const unit = useMe().glucoseUnit;
  const before = props.draft?.type === 'glucose' ? props.draft.value : undefined;
  const shownBefore = before ? glucoseNumber(before.mgdl, unit) : '';
  const form = useForm({
    resolver: zodResolver(
      entryFormSchema.extend({ mgdl: typedGlucose(unit), context: glucoseContextSchema }),
    ),
    defaultValues: {
      ...useEntryDefaults(props.draft ?? props.start),
      mgdl: shownBefore,
      context: before?.context ?? 'random',
    },
  });

  /** Editing only the note must not round 127 mg/dL, shown as 7.0 mmol/L, to 126. */
  function keepIfUntouched(mgdl: number): number {
    return before && form.getValues('mgdl') === shownBefore ? before.mgdl : mgdl;
  }

  return (
    <EntryFormScreen
      {...props}
      title="Glucose"
      form={form}
      toDraft={({ mgdl, context, ...entry }) => ({
        ...entry,
        type: 'glucose',
        value: { mgdl: keepIfUntouched(mgdl), context },
      })}
    >
      <TextField
        name="mgdl"
        label="Reading"
        unit={unit}
        inputMode="decimal"
        isFigure
        autoFocus={!before}
      />
      <ChoiceField name="context" label="Context" options={CONTEXT_LABELS} />
    </EntryFormScreen>
  );
}
