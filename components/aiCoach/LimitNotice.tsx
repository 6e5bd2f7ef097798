import type { ReactNode } from 'react';
import { useAllowance } from '@/api/aiCoach';
import { useMe } from '@/api/me';
import { PremiumNotice } from '@/components/billing/PremiumNotice';
import { formatTime } from '@/core/wording';

export function LimitNotice(): ReactNode {
  const { timezone } = useMe();
  const allowance = useAllowance();
  if (allowance?.left !== 0) return null;
  return (
    <PremiumNotice
      text={`Your free messages renew at ${formatTime(allowance.renewsAt, timezone)}. Premium has no daily limit, and help with a low is always free.`}
    />
  );
}
