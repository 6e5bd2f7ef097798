import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';

export function HistoryButton(): ReactNode {
  return (
    <Button
      label="History"
      icon="list-outline"
      variant="soft"
      isSmall
      onPress={() => router.push('/history')}
    />
  );
}
