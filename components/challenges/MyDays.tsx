import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useProgress } from '@/api/challenges';
import { DayBars } from '@/components/challenges/DayBars';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import type { Challenge } from '@/core/challenges/challenge';
import { streakOf, type Progress } from '@/core/challenges/progress';
import { hasEnded } from '@/core/challenges/schedule';
import { formatDay } from '@/core/wording';

function Streak({ challenge, progress }: { challenge: Challenge; progress: Progress }): ReactNode {
  const streak = streakOf(
    progress.days,
    hasEnded(challenge.phase) ? challenge.end : challenge.today,
  );
  if (challenge.kind !== 'habit' || streak === 0) return null;
  return <Tag icon="flame" tone="orange" label={`${streak}-day streak`} />;
}

export function MyDays({ challenge }: { challenge: Challenge }): ReactNode {
  const { id, deviceOnly, phase } = challenge;
  return (
    <Loaded query={useProgress(id)}>
      {(progress) => (
        <>
          {progress.rulings.map((ruling) => (
            <Notice
              key={ruling.id}
              tone="danger"
              icon="shield-outline"
              title={ruling.day ? `${formatDay(ruling.day)} was struck` : 'You were disqualified'}
              text={ruling.reason}
              action={{
                label: 'See the decision',
                onPress: () => router.push('/community/updates'),
              }}
            />
          ))}
          {deviceOnly && !progress.hasDevice && phase !== 'final' && (
            <Notice
              icon="watch-outline"
              title="Connect a device to be counted"
              text="Only synced steps count here. Your phone counts them already: connect its health app, and the days so far count too."
              action={{ label: 'Connect a device', onPress: () => router.push('/devices') }}
            />
          )}
          {phase !== 'upcoming' && (
            <Card
              title="My days"
              gap="md"
              accessory={<Streak challenge={challenge} progress={progress} />}
            >
              <DayBars challenge={challenge} days={progress.days} />
            </Card>
          )}
        </>
      )}
    </Loaded>
  );
}
