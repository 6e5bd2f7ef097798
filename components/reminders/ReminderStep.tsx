import type { ReactNode } from 'react';
import { useRequestPush } from '@/api/reminders';
import { PermissionStep } from '@/components/onboarding/PermissionStep';

export function ReminderStep({ onDone }: { onDone: () => void }): ReactNode {
  const request = useRequestPush();
  return (
    <PermissionStep
      title="Reminders"
      text="Evenkeel can remind you even when it is closed."
      points={[
        {
          icon: 'medkit-outline',
          title: 'When a dose is due',
          detail: 'Not if you have already marked it.',
        },
        {
          icon: 'time-outline',
          title: 'At your logging times',
          detail: 'Change them whenever you like, in Profile.',
        },
        {
          icon: 'lock-closed-outline',
          title: 'Discreet',
          detail: 'Your lock screen never names a medicine.',
        },
      ]}
      allow={{
        label: 'Allow notifications',
        onPress: () => request.mutate(undefined, { onSuccess: onDone }),
      }}
      onSkip={onDone}
      isBusy={request.isPending}
      error={request.error}
    />
  );
}
