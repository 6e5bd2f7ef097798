import type { ReactNode } from 'react';
import { Queue } from '@/components/moderation/Queue';
import { Screen } from '@/components/ui/Screen';

export default function QueueRoute(): ReactNode {
  return (
    <Screen title="Report queue" scrolls={false}>
      <Queue />
    </Screen>
  );
}
