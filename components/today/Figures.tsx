import type { ReactNode } from 'react';
import { useTodaysEntries, useUnsentChanges } from '@/api/entries';
import { useMe } from '@/api/me';
import { LatestGlucose } from '@/components/today/LatestGlucose';
import { Tiles } from '@/components/today/Tiles';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useIsOnline } from '@/context/connection';
import { withUnsentChanges } from '@/core/entries/outbox';
import { summariseDay } from '@/core/today/summary';

const FIRST_ENTRY_PROMPT = (
  <Card>
    <EmptyState
      icon="sunny-outline"
      title="Log your first meal or reading"
      text="Pick one above. It takes two taps, and works without a connection."
    />
  </Card>
);

interface FiguresProps {
  today: string;
  /** What matters more than the tiles, and sits between the latest reading and them. */
  children: ReactNode;
}

export function Figures({ today, children }: FiguresProps): ReactNode {
  const { timezone, glucoseUnit } = useMe();
  const isOnline = useIsOnline();
  const synced = useTodaysEntries(today);
  const entries = withUnsentChanges(synced.data ?? [], useUnsentChanges());
  const isEmpty = entries.length === 0;
  const summary = summariseDay(
    entries.filter((entry) => entry.syncState !== 'failed'),
    today,
    timezone,
  );

  // Today has its own offline notice.
  const prompt = isOnline ? (
    <Loaded query={synced}>{() => FIRST_ENTRY_PROMPT}</Loaded>
  ) : (
    FIRST_ENTRY_PROMPT
  );

  return (
    <>
      {isEmpty && prompt}
      {summary.latestGlucose && (
        <LatestGlucose reading={summary.latestGlucose} unit={glucoseUnit} />
      )}
      {children}
      {!isEmpty && <Tiles summary={summary} />}
    </>
  );
}
