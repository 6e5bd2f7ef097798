import type { ReactNode } from 'react';
import { HealthPermissionStep } from '@/components/devices/HealthPermissionStep';

export { RecentEpisodes as TodayCards } from '@/components/alerts/RecentEpisodes';
export { DevicesRow as ProfileRows } from '@/components/devices/DevicesRow';
export { DeviceSyncing as AccountWrapper } from '@/components/devices/DeviceSyncing';
export { SyncProgress as TodayTop } from '@/components/devices/SyncProgress';

export function ProfileCards(): ReactNode {
  return null;
}
export function AdminRows(): ReactNode {
  return null;
}
export const onboardingSteps: ((props: { onDone: () => void }) => ReactNode)[] = [
  HealthPermissionStep,
];
