import type { ReactNode } from 'react';
import { ModerationLog } from '@/components/moderation/ModerationLog';
import { Screen } from '@/components/ui/Screen';

export default function ModerationLogRoute(): ReactNode {
  return (
    <Screen title="Moderation log" scrolls={false}>
      <ModerationLog />
    </Screen>
  );
}
