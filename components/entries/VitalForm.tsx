import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  entryFormSchema,
  EntryFormScreen,
  useEntryDefaults,
  type EntryFormProps,
} from '@/components/entries/EntryFormScreen';
import { ChoiceField, TextField } from '@/components/forms/fields';
import { Row } from '@/components/ui/layout';
import { VITAL_LABELS, VITAL_UNITS } from '@/core/entries/describe';
import { vitalKindSchema, vitalValueSchema } from '@/core/entries/values';
import { typedDecimal } from '@/core/numbers';

const typedVital = z
  .object({ kind: vitalKindSchema, numbers: z.array(z.string()) })
  .transform(({ kind, numbers }) => ({ kind, numbers: numbers.slice(0, kind === 'bp' ? 2 : 1) }))
  .pipe(z.object({ kind: vitalKindSchema, numbers: z.array(typedDecimal) }))
  .transform((vital): unknown => vital)
  .pipe(vitalValueSchema);

const schema = entryFormSchema.extend({ value: typedVital });

export function VitalForm(props: EntryFormProps): ReactNode {
  const before = props.draft?.type === 'vital' ? props.draft.value : undefined;
  const [first = '', second = ''] = before?.numbers.map(String) ?? [];
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...useEntryDefaults(props.draft ?? props.start),
      value: {
        kind: before?.kind ?? vitalKindSchema.catch('weight').parse(props.kind),
        numbers: [first, second],
      },
    },
  });
  const kind = useWatch({ control: form.control, name: 'value.kind' });

  return (
    <EntryFormScreen
      {...props}
      title={VITAL_LABELS[kind]}
      form={form}
      toDraft={(entry) => ({ ...entry, type: 'vital' })}
    >
      {kind === 'bp' ? (
        <Row gap="md" isTopAligned>
          <TextField
            name="value.numbers.0"
            label="Systolic"
            hint="Upper, in mmHg"
            inputMode="numeric"
            isFigure
            fills
            autoFocus={!before}
          />
          <TextField
            name="value.numbers.1"
            label="Diastolic"
            hint="Lower, in mmHg"
            inputMode="numeric"
            isFigure
            fills
          />
        </Row>
      ) : (
        <TextField
          name="value.numbers.0"
          label={VITAL_LABELS[kind]}
          unit={VITAL_UNITS[kind]}
          inputMode="decimal"
          isFigure
          autoFocus={!before}
        />
      )}
      <ChoiceField name="value.kind" label="Measurement" options={VITAL_LABELS} />
    </EntryFormScreen>
  );
}
