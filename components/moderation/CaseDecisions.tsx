import type { ReactNode } from 'react';
import { DecisionRow } from '@/components/moderation/DecisionRow';
import { startReconsidering } from '@/components/moderation/ReconsiderTask';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { CaseFile } from '@/core/moderation/case';
import { isReversible } from '@/core/moderation/decision';
import { describeLogEntry } from '@/core/moderation/describe';

export function CaseDecisions({ file: { decisions } }: { file: CaseFile }): ReactNode {
  if (decisions.length === 0) return null;
  return (
    <Section title="Decisions">
      <Card isList>
        {decisions.map((entry) => (
          <DecisionRow
            key={entry.id}
            entry={entry}
            trailing={
              isReversible(entry) && (
                <IconButton
                  icon="arrow-undo-outline"
                  label={`Reverse: ${describeLogEntry(entry)}`}
                  onPress={() => startReconsidering({ id: entry.id, outcome: 'reverse' })}
                />
              )
            }
          />
        ))}
      </Card>
    </Section>
  );
}
