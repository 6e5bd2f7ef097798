import type { ReactNode } from 'react';
import { useTodaysEntries, useUnsentChanges } from '@/api/entries';
import { useMe } from '@/api/me';
import { LatestGlucose } from '@/components/today/LatestGlucose';
import { Tiles } from '@/components/today/Tiles';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { withUnsentChanges } from '@/core/entries/outbox';
import { summariseDay } from '@/core/today/summary';

export function Figures({ today }: { today: string }): ReactNode {
  const me = useMe();
  const synced = useTodaysEntries(today);
  const entries = withUnsentChanges(synced.data ?? [], useUnsentChanges());

  if (entries.length === 0) {
    return (
      <Loaded query={synced}>
        {() => (
          <Card>
            <EmptyState
              icon="sunny-outline"
              title="Log your first meal or reading"
              text="Pick one above. It takes two taps, and works without a connection."
            />
          </Card>
        )}
      </Loaded>
    );
  }

  const summary = summariseDay(
    entries.filter((entry) => entry.syncState !== 'failed'),
    today,
    me.timezone,
  );
  return (
    <>
      {summary.latestGlucose && (
        <LatestGlucose reading={summary.latestGlucose} unit={me.glucoseUnit} />
      )}
      <Tiles summary={summary} />
    </>
  );
}
