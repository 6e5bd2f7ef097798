import type { IconName } from '@/components/ui/Icon';

export const SYNC_BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'sync-outline',
    title: 'No more typing',
    detail: 'Glucose, steps, workouts, sleep, weight, blood pressure and resting heart rate.',
  },
  {
    icon: 'time-outline',
    title: 'Up to 90 days of history',
    detail: 'Then whatever is new, each time you open the app.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'You choose what to share',
    detail: 'Evenkeel only reads. Disconnect at any time.',
  },
];
