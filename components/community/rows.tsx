import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';

export function CommunityProfileRow(): ReactNode {
  return (
    <ListRow
      icon="people-outline"
      title="Community settings"
      onPress={() => router.push('/community/settings')}
    />
  );
}
