import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  entryFormSchema,
  EntryFormScreen,
  useEntryDefaults,
  type EntryFormProps,
} from '@/components/entries/EntryFormScreen';
import { ChoiceField, TextField } from '@/components/forms/fields';
import { ACTIVITY_LABELS } from '@/core/entries/describe';
import { activityValueSchema } from '@/core/entries/values';
import { typedCount, typedDecimal, zeroWhenEmpty } from '@/core/numbers';

const rules = activityValueSchema.shape;

const schema = entryFormSchema
  .extend({
    kind: rules.kind,
    minutes: zeroWhenEmpty(typedDecimal).pipe(rules.minutes),
    steps: zeroWhenEmpty(typedCount).pipe(rules.steps),
  })
  .refine(({ kind, steps }) => kind !== 'steps' || steps > 0, {
    path: ['steps'],
    error: 'Enter a number.',
  })
  .refine(({ minutes, steps }) => minutes > 0 || steps > 0, {
    path: ['minutes'],
    error: 'Enter the minutes or the steps.',
  });

export function ActivityForm(props: EntryFormProps): ReactNode {
  const before = props.draft?.type === 'activity' ? props.draft.value : undefined;
  const firstKind = before?.kind ?? props.kind ?? 'walk';
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...useEntryDefaults(props.draft ?? props.start),
      kind: firstKind,
      minutes: String(before?.minutes || ''),
      steps: String(before?.steps || ''),
    },
  });
  const isStepsOnly = useWatch({ control: form.control, name: 'kind' }) === 'steps';
  const kinds = { ...ACTIVITY_LABELS, [firstKind]: ACTIVITY_LABELS[firstKind] ?? firstKind };

  // A wrong duration, once hidden, would stop the save with an error that nobody sees.
  useEffect(() => {
    if (isStepsOnly) form.resetField('minutes');
  }, [isStepsOnly, form]);

  return (
    <EntryFormScreen
      {...props}
      title={isStepsOnly ? 'Steps' : 'Activity'}
      form={form}
      toDraft={({ kind, minutes, steps, ...entry }) => ({
        ...entry,
        type: 'activity',
        value: { kind, steps, minutes: isStepsOnly ? 0 : minutes },
      })}
    >
      {!isStepsOnly && (
        <TextField
          name="minutes"
          label="Duration"
          unit="min"
          inputMode="numeric"
          isFigure
          autoFocus={!before}
        />
      )}
      <TextField
        name="steps"
        label="Steps"
        inputMode="numeric"
        placeholder={isStepsOnly ? undefined : 'Optional'}
        isFigure={isStepsOnly}
        autoFocus={isStepsOnly && !before}
      />
      <ChoiceField name="kind" label="Activity" options={kinds} />
    </EntryFormScreen>
  );
}
