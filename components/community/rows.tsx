import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useQueueCount } from '@/api/moderation';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { formatCount } from '@/core/wording';

export function CommunityProfileRow(): ReactNode {
  return (
    <ListRow
      icon="people-outline"
      title="Community settings"
      onPress={() => router.push('/community/settings')}
    />
  );
}

export function CommunityAdminRows(): ReactNode {
  const queue = useQueueCount().data;
  return (
    <>
      <ListRow
        icon="flag-outline"
        title="Report queue"
        detail={queue && `${formatCount(queue.waiting)} waiting`}
        trailing={
          queue?.urgent ? (
            <Tag tone="danger" label={`${formatCount(queue.urgent)} urgent`} />
          ) : undefined
        }
        onPress={() => router.push('/admin/cases')}
      />
      <ListRow
        icon="document-text-outline"
        title="Moderation log"
        onPress={() => router.push('/admin/decisions')}
      />
      <ListRow
        icon="trophy-outline"
        title="Challenges"
        onPress={() => router.push('/admin/challenges')}
      />
      <ListRow
        icon="people-outline"
        title="Circles"
        onPress={() => router.push('/admin/circles')}
      />
    </>
  );
}
