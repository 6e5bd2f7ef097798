import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Trends } from '@/components/trends/Trends';
import { Button } from '@/components/ui/Button';

export default function TrendsRoute(): ReactNode {
  const history = (
    <Button
      label="History"
      icon="list-outline"
      variant="soft"
      isSmall
      onPress={() => router.push('/history')}
    />
  );
  return (
    <TabScreen title="Trends" accessory={history}>
      <Trends person={useMe()} />
    </TabScreen>
  );
}
