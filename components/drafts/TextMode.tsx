import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useMe } from '@/api/me';
import type { ModeProps } from '@/components/drafts/modes';
import { lookOf } from '@/components/entries/looks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Input } from '@/components/ui/Input';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/services';
import { typedTextSchema } from '@/core/drafts/capture';
import { describeEntry } from '@/core/entries/describe';
import type { Draft, EntryType } from '@/core/entries/entry';
import { glucoseNumber, type GlucoseUnit } from '@/core/glucose/units';
import { readPhrase } from '@/core/phrases/read';

function examplesFor(type: EntryType | undefined, unit: GlucoseUnit): string[] {
  const fasting = `bg ${glucoseNumber(112, unit)} fasting`;
  return {
    any: [fasting, 'BP 128/82 pulse 71', 'walked 30 min, 82.4 kg', 'two eggs on toast'],
    glucose: [fasting, `sugar ${glucoseNumber(140, unit)} yesterday 9pm`],
    meal: ['two eggs on toast', 'dal with two rotis'],
    activity: ['walked 30 min', '8k steps'],
    vital: ['82.4 kg', 'BP 128/82 pulse 71', 'a1c 6.4%'],
    sleep: ['slept 11pm-6:30am'],
    medicine: ['took my metformin'],
  }[type ?? 'any'];
}

interface TextModeProps extends ModeProps {
  type?: EntryType;
  text: string;
  onChangeText: (text: string) => void;
}

export function TextMode({ type, text, onChangeText, onCapture }: TextModeProps): ReactNode {
  const { now } = useServices();
  const { timezone: zone, glucoseUnit } = useMe();
  const [problem, setProblem] = useState<string>();
  const [choices, setChoices] = useState<Draft[]>();
  const keeping = useMutation({
    mutationFn: (drafts: Draft[]) => onCapture({ mode: 'text', text: text.trim(), drafts }),
  });

  function read(): void {
    if (keeping.isPending) return;
    const { error } = typedTextSchema.safeParse(text);
    if (error) return setProblem(error.issues[0]?.message);
    const result = readPhrase(text, { now: now(), zone, glucoseUnit, type });
    if (result.outcome === 'invalid') setProblem(result.message);
    else if (result.outcome === 'ambiguous') setChoices(result.choices);
    else keeping.mutate(result.outcome === 'read' ? result.drafts : []);
  }

  function change(typed: string): void {
    setProblem(undefined);
    onChangeText(typed);
  }

  return (
    <>
      <Input
        label="What do you want to log?"
        value={text}
        onChangeText={change}
        error={problem}
        autoFocus
        multiline
        autoCapitalize="none"
        enterKeyHint="go"
        submitBehavior="submit"
        onSubmitEditing={read}
      />
      <ErrorNotice error={keeping.error} />
      <Button label="Continue" isBusy={keeping.isPending} onPress={read} />
      <Card title="For example">
        {examplesFor(type, glucoseUnit).map((example) => (
          <Text key={example}>{example}</Text>
        ))}
        <Text variant="small" tone="neutral">
          Short readings are understood on this phone, even offline. Meals and longer sentences go
          to the AI. You check each entry before it is saved.
        </Text>
      </Card>
      {choices && (
        <Sheet title={`What is ${text.trim()}?`} onClose={() => setChoices(undefined)}>
          <Card isList>
            {choices.map((choice) => {
              const { subject, headline } = describeEntry(choice, glucoseUnit);
              const choose = (): void => {
                setChoices(undefined);
                keeping.mutate([choice]);
              };
              return (
                <ListRow
                  key={subject}
                  {...lookOf(choice)}
                  title={subject}
                  detail={headline}
                  onPress={choose}
                />
              );
            })}
          </Card>
        </Sheet>
      )}
    </>
  );
}
