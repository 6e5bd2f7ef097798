import type { ReactNode } from 'react';
import { Updates } from '@/components/moderation/Updates';
import { Screen } from '@/components/ui/Screen';

export default function UpdatesRoute(): ReactNode {
  return (
    <Screen title="Updates" scrolls={false}>
      <Updates />
    </Screen>
  );
}
