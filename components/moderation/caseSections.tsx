import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { Quote } from '@/components/community/Quote';
import { DecisionRow } from '@/components/moderation/DecisionRow';
import { ACTION_LOOKS } from '@/components/moderation/looks';
import { startReconsidering } from '@/components/moderation/ReconsiderTask';
import { SANCTION_WORDS, startSanction } from '@/components/moderation/SanctionTask';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { formatDeadline } from '@/core/community/deadline';
import type { CaseFile } from '@/core/moderation/case';
import { isReversible, type LogEntry, type NewSanction } from '@/core/moderation/decision';
import { describeLogEntry } from '@/core/moderation/describe';
import { formatCount } from '@/core/wording';

interface SectionProps {
  file: CaseFile;
}

const APPEAL_STATES = { open: 'Waiting', granted: 'Granted', denied: 'Denied' };

export function AppealCard({ decision }: { decision: LogEntry }): ReactNode {
  const { id, appeal } = decision;
  if (!appeal) return null;
  const isOpen = appeal.state === 'open';
  return (
    <Card
      title="Appeal"
      accessory={<Tag label={APPEAL_STATES[appeal.state]} tone={isOpen ? 'info' : 'neutral'} />}
    >
      <Quote source={`Against: ${describeLogEntry(decision)}`} text={appeal.text} tone="info" />
      {isOpen && (
        <Row>
          <Button
            label="Deny"
            variant="soft"
            tone="neutral"
            isSmall
            fills
            onPress={() => startReconsidering({ id, outcome: 'deny-appeal' })}
          />
          <Button
            label="Grant"
            variant="soft"
            isSmall
            fills
            onPress={() => startReconsidering({ id, outcome: 'reverse' })}
          />
        </Row>
      )}
    </Card>
  );
}

export function CaseActions({ file: { id, post, row } }: SectionProps): ReactNode {
  const actions: NewSanction['action'][] = [];
  if (post && !post.hidden && !post.isDeleted) actions.push('remove');
  if (row && !row.disqualified) actions.push('disqualify');
  actions.push('reset-name');
  return (
    <Card isList>
      {actions.map((action) => (
        <ListRow
          key={action}
          {...ACTION_LOOKS[action]}
          {...SANCTION_WORDS[action]}
          onPress={() => startSanction({ caseId: id, action })}
        />
      ))}
    </Card>
  );
}

export function PastRecord({ file: { record } }: SectionProps): ReactNode {
  const { timezone } = useMe();
  const { upheld, dismissed, sanctions, mutedUntil } = record;
  return (
    <Section title="Past record">
      <Card isList>
        <ListRow
          icon="albums-outline"
          tone="neutral"
          title="Reports in other cases"
          detail={`${formatCount(upheld)} upheld, ${formatCount(dismissed)} dismissed`}
        />
        {mutedUntil !== null && (
          <ListRow
            icon="volume-mute-outline"
            tone="warning"
            title="Muted"
            detail={`Until ${formatDeadline(mutedUntil, timezone)}`}
          />
        )}
        {sanctions.map((entry) => (
          <DecisionRow
            key={entry.id}
            entry={entry}
            about={entry.place ?? undefined}
            onPress={entry.caseId ? () => router.push(`/admin/cases/${entry.caseId}`) : undefined}
          />
        ))}
      </Card>
    </Section>
  );
}

export function CaseDecisions({ file: { decisions } }: SectionProps): ReactNode {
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
