import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { History } from '@/components/history/History';
import { Screen } from '@/components/ui/Screen';

export default function HistoryRoute(): ReactNode {
  return (
    <Screen title="History" scrolls={false}>
      <History person={useMe()} />
    </Screen>
  );
}
