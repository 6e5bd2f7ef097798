import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommunityProfile } from '@/api/community';
import { useMe } from '@/api/me';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/context/clock';
import { formatDeadline } from '@/core/community/deadline';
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

/** Shows the member's mute while it lasts, in place of its children. */
export function UnlessMuted({ children }: { children?: ReactNode }): ReactNode {
  const mutedUntil = useCommunityProfile().data?.mutedUntil;
  const { timezone } = useMe();
  const now = useNow();
  if (!mutedUntil || mutedUntil <= now.toISOString()) return children;
  return (
    <Notice
      tone="warning"
      icon="volume-mute-outline"
      text={`You can post and comment again on ${formatDeadline(mutedUntil, timezone)}. Everything else works as usual.`}
    />
  );
}
