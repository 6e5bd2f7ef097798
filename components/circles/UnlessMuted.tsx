import type { ReactNode } from 'react';
import { useCommunityProfile } from '@/api/community';
import { useMe } from '@/api/me';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/context/clock';
import { formatDeadline } from '@/core/community/deadline';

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
