import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useMe } from '@/api/me';
import {
  entryFormSchema,
  EntryFormScreen,
  useEntryDefaults,
  type EntryFormProps,
} from '@/components/entries/EntryFormScreen';
import { InstantField } from '@/components/forms/fields';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usualLastNight } from '@/core/entries/sleep';
import { sleepValueSchema } from '@/core/entries/values';
import { MINUTE_MS, msBetween } from '@/core/time';
import { formatDuration } from '@/core/wording';

const schema = entryFormSchema.extend({ value: sleepValueSchema });

export function SleepForm(props: EntryFormProps): ReactNode {
  const zone = useMe().timezone;
  const defaults = useEntryDefaults(props.draft ?? props.start);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...defaults,
      value:
        props.draft?.type === 'sleep'
          ? props.draft.value
          : usualLastNight(new Date(defaults.takenAt), zone),
    },
  });
  const { start, end } = useWatch({ control: form.control, name: 'value' });

  return (
    <EntryFormScreen
      {...props}
      title="Sleep"
      form={form}
      timeField="value.end"
      toDraft={({ value, note }) => ({ type: 'sleep', takenAt: value.end, value, note })}
    >
      <Card title="Time asleep" gap="xs">
        <Text variant="figure">
          {end > start ? formatDuration(msBetween(start, end) / MINUTE_MS) : '–'}
        </Text>
      </Card>
      <InstantField name="value.start" label="Fell asleep" zone={zone} />
      <InstantField name="value.end" label="Woke up" zone={zone} />
    </EntryFormScreen>
  );
}
