import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useModerationLog } from '@/api/moderation';
import { DecisionRow } from '@/components/moderation/DecisionRow';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import type { LogEntry } from '@/core/moderation/decision';

function LogCard({ entry }: { entry: LogEntry }): ReactNode {
  const { caseId, memberName, place } = entry;
  const member = memberName ?? 'A former member';
  return (
    <Card isList>
      <DecisionRow
        entry={entry}
        about={place ? `${member} · ${place}` : member}
        onPress={caseId ? () => router.push(`/admin/cases/${caseId}`) : undefined}
      />
    </Card>
  );
}

export function ModerationLog(): ReactNode {
  const log = useModerationLog();
  return (
    <PagedList
      pages={log}
      items={log.data ?? []}
      keyOf={({ id }) => id}
      renderItem={(entry) => <LogCard entry={entry} />}
      empty={{
        icon: 'document-text-outline',
        title: 'No decisions yet',
        text: 'Every decision is recorded here, and nobody can edit it.',
      }}
    />
  );
}
