import type { ReactNode } from 'react';
import { useKindProgress } from '@/api/devices';
import { useMe } from '@/api/me';
import { LOOKS, type Look } from '@/components/entries/looks';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/clock';
import type { KindProgress } from '@/core/devices/progress';
import { KIND_LABELS, type HealthKind } from '@/core/devices/records';
import { localDay } from '@/core/time';
import { describeDay, describeMoment, formatCount, plural } from '@/core/wording';

const KIND_LOOKS: Record<HealthKind, Look> = {
  glucose: LOOKS.glucose,
  steps: LOOKS.activity,
  workouts: { ...LOOKS.activity, icon: 'barbell-outline' },
  sleep: LOOKS.sleep,
  weight: LOOKS.weight,
  bloodPressure: LOOKS.vital,
  restingHeartRate: { ...LOOKS.vital, icon: 'pulse-outline' },
};

function detailOf({ id, state, newestAt }: KindProgress, now: Date, zone: string): string {
  if (state === 'refused') return 'Not shared with Evenkeel';
  if (state === 'failed') return 'The next sync will try again';
  if (!newestAt) return state === 'behind' ? 'Waiting to sync' : 'Nothing found';
  if (id === 'steps') {
    return `Latest: ${describeDay(localDay(newestAt, zone), localDay(now, zone))}`;
  }
  return `Latest: ${describeMoment(newestAt, now, zone)}`;
}

function Outcome({ state, saved }: KindProgress): ReactNode {
  if (state === 'refused') return <Tag label="Off" />;
  if (state === 'failed') return <Tag label="Failed" tone="danger" icon="alert-circle" />;
  return saved > 0 && <Tag label={`${formatCount(saved)} new`} tone="success" />;
}

export function KindList(): ReactNode {
  const { timezone } = useMe();
  const now = useNow();
  return (
    <Card isList title="What the last sync brought">
      {useKindProgress().map((kind) => (
        <ListRow
          key={kind.id}
          {...KIND_LOOKS[kind.id]}
          title={KIND_LABELS[kind.id]}
          detail={detailOf(kind, now, timezone)}
          stacks
          trailing={<Outcome {...kind} />}
        >
          {kind.unusable > 0 && (
            <Text variant="small" tone="warning">
              {plural(kind.unusable, 'unusable record')} left out so far. {kind.whyUnusable}
            </Text>
          )}
        </ListRow>
      ))}
    </Card>
  );
}
