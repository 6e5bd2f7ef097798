import type { ReactNode } from 'react';

export { UnreadUpdates as TodayTop } from '@/components/community/notices';
export { ActiveChallenges as TodayCards } from '@/components/challenges/ActiveChallenges';
export { Badges as ProfileCards } from '@/components/challenges/Badges';
export {
  CommunityAdminRows as AdminRows,
  CommunityProfileRow as ProfileRows,
} from '@/components/community/rows';

/** Wraps every signed-in screen: providers, and work that runs in the background. */
export function AccountWrapper({ children }: { children: ReactNode }): ReactNode {
  return children;
}
