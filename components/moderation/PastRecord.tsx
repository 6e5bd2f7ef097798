import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { DecisionRow } from '@/components/moderation/DecisionRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatDeadline } from '@/core/community/deadline';
import type { CaseFile } from '@/core/moderation/case';
import { formatCount } from '@/core/wording';

export function PastRecord({ file: { record } }: { file: CaseFile }): ReactNode {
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
