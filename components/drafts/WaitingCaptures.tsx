import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCaptures } from '@/api/drafts';
import { useMe } from '@/api/me';
import { MODE_LOOKS } from '@/components/drafts/modes';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/clock';
import { useIsOnline } from '@/context/connection';
import type { Capture } from '@/core/drafts/capture';
import { msBetween } from '@/core/time';
import { describeMoment } from '@/core/wording';

export function WaitingCaptures(): ReactNode {
  const { aiConsent, timezone } = useMe();
  const now = useNow();
  const isOnline = useIsOnline();
  const captures = [...useCaptures()].sort((a, b) => msBetween(a.capturedAt, b.capturedAt));
  if (captures.length === 0) return null;

  function describeStage({ stage }: Capture): string {
    if (stage === 'drafted') return 'Ready to confirm';
    if (stage === 'manual') return 'Finish by hand';
    if (!isOnline) return 'Waiting for a connection';
    return aiConsent ? 'Being read' : 'Needs your go-ahead';
  }

  return (
    <Card title="Not logged yet" isList>
      {captures.map((capture) => (
        <ListRow
          key={capture.id}
          icon={MODE_LOOKS[capture.mode].icon}
          tone={capture.stage === 'waiting' ? 'neutral' : 'accent'}
          title={describeStage(capture)}
          detail={describeMoment(capture.capturedAt, now, timezone)}
          onPress={() => router.push(`/log/confirm?id=${capture.id}`)}
        >
          <Text variant="small" numberOfLines={2}>
            {capture.text ? `“${capture.text}”` : `A ${MODE_LOOKS[capture.mode].noun}`}
          </Text>
        </ListRow>
      ))}
    </Card>
  );
}
