import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAllowance } from '@/api/aiCoach';
import { useMe } from '@/api/me';
import { Notice } from '@/components/ui/Notice';
import { formatTime } from '@/core/wording';

export function LimitNotice(): ReactNode {
  const { timezone } = useMe();
  const allowance = useAllowance();
  if (allowance?.left !== 0) return null;
  return (
    <Notice
      tone="accent"
      icon="hourglass-outline"
      text={`Your free messages renew at ${formatTime(allowance.renewsAt, timezone)}. Premium has no daily limit, and help with a low is always free.`}
      action={{ label: 'See Premium', onPress: () => router.push('/paywall') }}
    />
  );
}
