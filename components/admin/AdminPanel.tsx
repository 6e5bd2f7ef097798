import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useReportedReplies } from '@/api/aiCoach';
import { useRoster, useWaitingMembers } from '@/api/coaches';
import { useQueueCount } from '@/api/moderation';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import type { ToneName } from '@/constants/theme';
import { formatCount } from '@/core/wording';

const open = (page: string) => (): void => router.push(`/admin/${page}`);

function countTag(count: number | undefined, word: string, tone: ToneName = 'info'): ReactNode {
  return count ? <Tag tone={tone} label={`${formatCount(count)} ${word}`} /> : null;
}

export function AdminPanel(): ReactNode {
  const queue = useQueueCount().data;
  const hasReportedReplies = Boolean(useReportedReplies().data?.length);
  const applicants = useRoster().data?.coaches.filter(({ approval }) => approval === 'waiting');
  const uncoached = useWaitingMembers().data?.people;
  return (
    <Screen title="Admin panel">
      <OfflineNotice text="The Admin panel needs a connection." />
      <Card title="Moderation" isList>
        <ListRow
          icon="flag-outline"
          tone="orange"
          title="Report queue"
          detail={queue && `${queue.waiting ? formatCount(queue.waiting) : 'Nothing is'} waiting`}
          trailing={countTag(queue?.urgent, 'urgent', 'danger')}
          onPress={open('cases')}
        />
        <ListRow
          icon="sparkles-outline"
          title="AI replies"
          trailing={hasReportedReplies && <Tag tone="info" label="To review" />}
          onPress={open('ai-replies')}
        />
        <ListRow
          icon="document-text-outline"
          tone="neutral"
          title="Moderation log"
          onPress={open('decisions')}
        />
      </Card>
      <Card title="People" isList>
        <ListRow
          icon="medkit-outline"
          tone="blue"
          title="Coaches"
          trailing={countTag(applicants?.length, 'applied')}
          onPress={open('coaches')}
        />
        <ListRow
          icon="person-add-outline"
          tone="purple"
          title="Assignments"
          trailing={countTag(uncoached?.length, 'waiting')}
          onPress={open('assignments')}
        />
        <ListRow
          icon="star-outline"
          tone="warning"
          title="Premium grants"
          onPress={open('premium')}
        />
      </Card>
      <Card title="Content" isList>
        <ListRow icon="map-outline" tone="teal" title="Programs" onPress={open('programs')} />
        <ListRow
          icon="trophy-outline"
          tone="orange"
          title="Challenges"
          onPress={open('challenges')}
        />
        <ListRow icon="people-outline" title="Circles" onPress={open('circles')} />
      </Card>
    </Screen>
  );
}
