import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { HistoryButton } from '@/components/history/HistoryButton';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Trends } from '@/components/trends/Trends';

export default function TrendsRoute(): ReactNode {
  return (
    <TabScreen title="Trends" accessory={<HistoryButton />}>
      <Trends person={useMe()} />
    </TabScreen>
  );
}
