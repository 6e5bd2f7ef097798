import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';

/** Says what needs Premium, and leads to the Paywall. */
export function PremiumNotice({ text }: { text: string }): ReactNode {
  return (
    <Notice
      tone="accent"
      icon="star-outline"
      text={text}
      action={{ label: 'See Premium', onPress: () => router.push('/paywall') }}
    />
  );
}
