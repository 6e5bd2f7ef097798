import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommunityProfile } from '@/api/community';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { plural } from '@/core/wording';

/** Shows only while moderators have news that the member has not read. */
export function UnreadUpdates(): ReactNode {
  const unread = useCommunityProfile().data?.unreadNotices ?? 0;
  if (unread === 0) return null;
  return (
    <Card isList>
      <ListRow
        icon="mail-unread-outline"
        tone="info"
        title={plural(unread, 'new update')}
        detail="From the community’s moderators"
        onPress={() => router.push('/community/updates')}
      />
    </Card>
  );
}
